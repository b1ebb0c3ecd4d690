from dataclasses import replace

import pytest

from remontada.gateways.identity import OpenIdGateway
from tests.support.identity_provider import LocalIdentityProvider, build_provider_urls
from tests.support.production import create_production_settings
from tests.support.servers import serve_application


@pytest.fixture(scope="session")
def running_provider():
    provider = LocalIdentityProvider()
    with serve_application(provider) as url:
        yield provider, url


@pytest.fixture
def identity_provider(running_provider, application, gateways):
    """Gives the application the production identity gateway, pointed at the local provider."""
    provider, url = running_provider
    provider.reset_state()
    identity = OpenIdGateway(create_production_settings(), build_provider_urls(url))
    application.state.gateways = replace(gateways, identity=identity)
    return provider
