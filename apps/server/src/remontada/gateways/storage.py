from collections.abc import Iterator
from contextlib import contextmanager

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from remontada.gateways.protocols import GatewayUnavailableError
from remontada.gateways.settings import ProductionSettings

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=5,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Several S3-compatible servers refuse the checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


@contextmanager
def translate_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise GatewayUnavailableError(f"S3 request failed: {error}") from error


class S3StorageGateway:
    def __init__(self, settings: ProductionSettings) -> None:
        self.bucket = settings.s3_bucket
        self.client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def put_object(self, key: str, content: bytes, content_type: str) -> None:
        with translate_s3_errors():
            self.client.put_object(
                Bucket=self.bucket, Key=key, Body=content, ContentType=content_type
            )

    def get_object(self, key: str) -> bytes | None:
        with translate_s3_errors():
            try:
                return self.client.get_object(Bucket=self.bucket, Key=key)["Body"].read()
            except self.client.exceptions.NoSuchKey:
                return None

    def delete_object(self, key: str) -> None:
        with translate_s3_errors():
            self.client.delete_object(Bucket=self.bucket, Key=key)
