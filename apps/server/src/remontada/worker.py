"""The production jobs: `celery --app remontada.worker worker` and `... beat`."""

from structlog.processors import JSONRenderer

from remontada.core.logging import configure_logging
from remontada.gateways.production import create_production_gateways
from remontada.gateways.settings import ProductionSettings
from remontada.jobs import create_celery

settings = ProductionSettings()
configure_logging(settings.log_level, JSONRenderer())
celery = create_celery(settings, create_production_gateways(settings))
