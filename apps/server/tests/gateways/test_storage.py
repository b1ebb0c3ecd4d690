import pytest
from moto.server import ThreadedMotoServer

from remontada.gateways.protocols import GatewayUnavailableError
from remontada.gateways.storage import S3StorageGateway
from tests.support.production import create_production_settings
from tests.support.servers import LOOPBACK, reserve_closed_port


def create_gateway(port):
    return S3StorageGateway(create_production_settings(s3_endpoint_url=f"http://{LOOPBACK}:{port}"))


@pytest.fixture(scope="module")
def gateway():
    server = ThreadedMotoServer(LOOPBACK, port=0, verbose=False)
    server.start()
    gateway = create_gateway(server.get_host_and_port()[1])
    gateway.client.create_bucket(Bucket=gateway.bucket)
    yield gateway
    server.stop()


def test_stored_object_is_returned(gateway):
    gateway.put_object("stored.jpg", b"\xff\xd8", "image/jpeg")

    assert gateway.get_object("stored.jpg") == b"\xff\xd8"


def test_deletion_can_be_repeated(gateway):
    gateway.put_object("deleted.jpg", b"\xff\xd8", "image/jpeg")

    gateway.delete_object("deleted.jpg")
    gateway.delete_object("deleted.jpg")

    assert gateway.get_object("deleted.jpg") is None


def test_unreachable_server_is_an_outage():
    with reserve_closed_port() as port, pytest.raises(GatewayUnavailableError):
        create_gateway(port).get_object("stored.jpg")
