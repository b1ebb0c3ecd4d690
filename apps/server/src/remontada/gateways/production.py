from remontada.gateways.identity import PUBLIC_PROVIDER_URLS, OpenIdGateway
from remontada.gateways.mail import SmtpMailGateway
from remontada.gateways.protocols import Gateways
from remontada.gateways.settings import ProductionSettings
from remontada.gateways.storage import S3StorageGateway


def create_production_gateways(settings: ProductionSettings) -> Gateways:
    return Gateways(
        identity=OpenIdGateway(settings, PUBLIC_PROVIDER_URLS),
        mail=SmtpMailGateway(settings),
        storage=S3StorageGateway(settings),
    )
