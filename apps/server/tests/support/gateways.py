from remontada.gateways.protocols import GatewayUnavailableError
from remontada_dev.gateways import FakeIdentityGateway


class RecordingIdentityGateway(FakeIdentityGateway):
    def __init__(self):
        self.revoked_tokens = []
        self.is_revocation_available = True

    def revoke_apple_token(self, refresh_token):
        if not self.is_revocation_available:
            raise GatewayUnavailableError("Simulated Apple outage")
        self.revoked_tokens.append(refresh_token)


class MemoryMailGateway:
    def __init__(self):
        self.sent_emails = []
        self.is_available = True

    def send_email(self, email):
        if not self.is_available:
            raise GatewayUnavailableError("Simulated SMTP outage")
        self.sent_emails.append(email)


class MemoryStorageGateway:
    def __init__(self):
        self.objects = {}
        self.is_available = True

    def require_availability(self):
        if not self.is_available:
            raise GatewayUnavailableError("Simulated storage outage")

    def put_object(self, key, content, content_type):
        self.require_availability()
        self.objects[key] = content

    def get_object(self, key):
        self.require_availability()
        return self.objects.get(key)

    def delete_object(self, key):
        self.require_availability()
        self.objects.pop(key, None)
