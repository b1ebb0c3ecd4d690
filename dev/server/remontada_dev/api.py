"""The development API: `uvicorn remontada_dev.api:application`."""

from starlette.middleware.cors import CORSMiddleware
from structlog.dev import ConsoleRenderer

from remontada.application import create_application
from remontada.core.interpreter import tune_interpreter
from remontada.core.logging import configure_logging
from remontada_dev.gateways import create_fake_gateways
from remontada_dev.settings import DevelopmentSettings

settings = DevelopmentSettings()
configure_logging(settings.log_level, ConsoleRenderer(colors=False))

# The browser preview runs on another origin. Wrapping from outside also covers 500 responses.
application = CORSMiddleware(
    create_application(settings, create_fake_gateways(settings)),
    allow_origins=["*"],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Content-Disposition", "Retry-After"],
)
tune_interpreter()
