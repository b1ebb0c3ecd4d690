"""The development jobs: `celery --app remontada_dev.worker worker --beat`."""

from structlog.dev import ConsoleRenderer

from remontada.core.logging import configure_logging
from remontada.jobs import create_celery
from remontada_dev.gateways import create_fake_gateways
from remontada_dev.settings import DevelopmentSettings

settings = DevelopmentSettings()
configure_logging(settings.log_level, ConsoleRenderer(colors=False))
celery = create_celery(settings, create_fake_gateways(settings))
# Beat would otherwise write its state file into the working directory.
celery.conf.beat_scheduler = "celery.beat:Scheduler"
