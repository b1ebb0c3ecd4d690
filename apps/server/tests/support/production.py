from secrets import token_hex

from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec

from remontada.gateways.settings import ProductionSettings

APPLE_TEAM_KEY = ec.generate_private_key(ec.SECP256R1())

PRODUCTION_VALUES = {
    "database_url": "postgresql://remontada@127.0.0.1/unused",
    "redis_url": "redis://127.0.0.1/0",
    "public_url": "https://remontada.test",
    "secret_key": token_hex(32),
    "encryption_key": token_hex(32),
    "contact_email": "hello@example.com",
    "operator_name": "Remontada SL",
    "apple_team_id": "TEAM123456",
    "android_certificate_fingerprints": ["AA:BB"],
    "google_client_id": "google-client",
    "google_client_secret": token_hex(16),
    "apple_client_id": "apple-client",
    "apple_key_id": "KEY1234567",
    "apple_private_key": APPLE_TEAM_KEY.private_bytes(
        serialization.Encoding.PEM, serialization.PrivateFormat.PKCS8, serialization.NoEncryption()
    ).decode(),
    "smtp_host": "127.0.0.1",
    "smtp_security": "none",
    "smtp_sender": "no-reply@example.com",
    "s3_endpoint_url": "http://127.0.0.1",
    "s3_bucket": "photos",
    "s3_access_key_id": "access-key",
    "s3_secret_access_key": token_hex(16),
}


def create_production_settings(**overrides):
    return ProductionSettings(**PRODUCTION_VALUES | overrides)
