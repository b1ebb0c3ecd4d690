from urllib.parse import parse_qsl, urldefrag

import jwt
import pytest
from sqlalchemy import select

from remontada.auth.identities import delete_identities
from remontada.auth.models import Identity
from remontada.auth.refresh_tokens import revoke_refresh_tokens
from tests.support.identity_provider import NONCE, issue_id_token
from tests.support.players import read_json
from tests.support.production import APPLE_TEAM_KEY

AUTHORIZATION = {"code": "code-1", "state": "state-1"}


def read_fragment(response):
    return_url, fragment = urldefrag(response.headers["location"])
    assert (response.status_code, return_url) == (303, "https://remontada.test/auth/return")
    return dict(parse_qsl(fragment))


@pytest.fixture
def apple_player_id(client, identity_provider):
    id_token = issue_id_token("apple")
    identity_provider.token_response = {"id_token": id_token, "refresh_token": "refresh-1"}
    read_fragment(client.post("/auth/apple/callback", data=AUTHORIZATION))
    body = {"provider": "apple", "idToken": id_token, "nonce": NONCE}
    return read_json(client.post("/auth/session", json=body))["player"]["id"]


def test_callback_returns_the_id_token_and_state_to_the_app(client, identity_provider):
    identity_provider.token_response = {"id_token": "id-1", "access_token": "access-1"}

    response = client.get("/auth/google/callback", params=AUTHORIZATION)

    assert read_fragment(response) == {"id_token": "id-1", "state": "state-1"}


def test_code_is_exchanged_with_the_registered_redirect_uri(client, identity_provider):
    client.get("/auth/google/callback", params=AUTHORIZATION)

    form = identity_provider.forms_by_path["/google_exchange"]
    assert form["code"] == "code-1"
    assert form["redirect_uri"] == "https://remontada.test/auth/google/callback"


def test_apple_client_secret_is_signed_with_the_team_key(client, identity_provider):
    client.post("/auth/apple/callback", data=AUTHORIZATION)

    claims = jwt.decode(
        identity_provider.forms_by_path["/apple_exchange"]["client_secret"],
        jwt.Key.load(APPLE_TEAM_KEY.public_key(), "ES256"),
        audience="https://appleid.apple.com",
    )
    assert (claims["iss"], claims["sub"]) == ("TEAM123456", "apple-client")


def test_provider_error_is_forwarded_to_the_app(client):
    cancellation = {"error": "user_cancelled_authorize", "state": "a&id_token=b"}

    assert read_fragment(client.post("/auth/apple/callback", data=cancellation)) == cancellation


@pytest.mark.parametrize(
    ("status_code", "expected_error"),
    [
        (400, "invalid_grant"),
        (429, "temporarily_unavailable"),
        (503, "temporarily_unavailable"),
        (200, "temporarily_unavailable"),
    ],
)
def test_failed_exchange_returns_an_error_to_the_app(
    client, identity_provider, status_code, expected_error
):
    identity_provider.status_code = status_code

    response = client.get("/auth/google/callback", params=AUTHORIZATION)

    assert read_fragment(response) == {"error": expected_error, "state": "state-1"}


def test_apple_refresh_token_is_stored_encrypted(apple_player_id, session_factory):
    with session_factory() as session:
        stored_token = session.scalars(select(Identity.encrypted_refresh_token)).one()

    assert stored_token is not None
    assert "refresh-1" not in stored_token


def test_stored_refresh_token_can_be_revoked(
    apple_player_id, identity_provider, application, session_factory, settings
):
    with session_factory.begin() as session:
        encrypted_tokens = delete_identities(session, apple_player_id)

    revoke_refresh_tokens(settings, application.state.gateways, encrypted_tokens)

    assert identity_provider.forms_by_path["/apple_revocation"]["token"] == "refresh-1"
