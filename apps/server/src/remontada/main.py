"""The production API: `uvicorn remontada.main:application`."""

from structlog.processors import JSONRenderer

from remontada.application import create_application
from remontada.core.interpreter import tune_interpreter
from remontada.core.logging import configure_logging
from remontada.gateways.production import create_production_gateways
from remontada.gateways.settings import ProductionSettings

settings = ProductionSettings()
configure_logging(settings.log_level, JSONRenderer())
application = create_application(settings, create_production_gateways(settings))
tune_interpreter()
