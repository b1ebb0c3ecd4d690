from time import monotonic, time

import jwt
import pytest

from tests.support.identity_provider import NONCE, issue_id_token
from tests.support.players import read_json

pytestmark = pytest.mark.usefixtures("identity_provider")


@pytest.fixture(params=["apple", "google"])
def provider(request):
    return request.param


@pytest.fixture
def post_token(client, provider):
    def send_request(id_token=None, *, nonce=NONCE, provider=provider, **claims):
        id_token = id_token or issue_id_token(provider, raw_nonce=nonce, **claims)
        body = {"provider": provider, "idToken": id_token, "nonce": nonce}
        return client.post("/auth/session", json=body)

    return send_request


@pytest.fixture
def pass_refresh_cooldown(monkeypatch):
    return lambda: monkeypatch.setattr("time.monotonic", lambda: monotonic() + 31)


def test_valid_token_signs_in_with_the_verified_email(post_token):
    assert read_json(post_token())["player"]["email"] == "lucia@example.com"


@pytest.mark.parametrize("email_verified", [False, "false", None])
def test_unverified_email_is_not_stored(post_token, email_verified):
    assert read_json(post_token(email_verified=email_verified))["player"]["email"] is None


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "another-app"},
        {"aud": None},
        {"iss": "https://issuer.test"},
        {"exp": None},
        {"sub": ""},
        {"key_id": "unpublished"},
        {"signing_key_id": "unpublished"},
    ],
    ids=str,
)
def test_token_with_an_invalid_claim_or_key_is_rejected(post_token, claims):
    response = post_token(**claims)

    assert (response.status_code, response.json()["code"]) == (401, "sign_in_rejected")


def test_expired_token_is_rejected(post_token):
    assert post_token(iat=int(time()) - 900, exp=int(time()) - 120).status_code == 401


def test_small_clock_skew_is_tolerated(post_token):
    assert post_token(iat=int(time()) + 30).status_code == 200


@pytest.mark.parametrize("id_token", ["not-a-jwt", "a.b.c", "dev:Lucía"])
def test_malformed_token_is_rejected(post_token, id_token):
    assert post_token(id_token).status_code == 401


@pytest.mark.parametrize(
    ("algorithm", "key"), [("none", None), ("HS256", jwt.Key.load("k" * 32, "HS256"))]
)
def test_token_with_another_algorithm_is_rejected(post_token, provider, algorithm, key):
    claims = jwt.decode(issue_id_token(provider), options={"verify_signature": False})

    assert post_token(jwt.encode(claims, key, algorithm, {"kid": "first"})).status_code == 401


def test_nonce_claim_cannot_stand_in_for_the_nonce(post_token, provider):
    id_token = issue_id_token(provider)
    nonce_claim = jwt.decode(id_token, options={"verify_signature": False})["nonce"]

    assert post_token(id_token, nonce=nonce_claim).status_code == 401


def test_replayed_nonce_is_rejected(post_token):
    read_json(post_token())

    assert post_token().status_code == 401


def test_same_subject_returns_the_same_player(post_token):
    first, second = read_json(post_token(nonce="1")), read_json(post_token(nonce="2"))

    assert first["player"]["id"] == second["player"]["id"]


def test_providers_are_not_merged_by_email_or_subject(post_token):
    apple = read_json(post_token(nonce="1", provider="apple"))
    google = read_json(post_token(nonce="2", provider="google"))

    assert apple["player"]["id"] != google["player"]["id"]


def test_keys_are_downloaded_once(post_token, identity_provider):
    read_json(post_token(nonce="1"))
    read_json(post_token(nonce="2"))

    assert identity_provider.key_request_count == 1


def test_rotated_key_is_picked_up(post_token, identity_provider, pass_refresh_cooldown):
    read_json(post_token(nonce="1"))
    identity_provider.key_ids = ["second"]
    pass_refresh_cooldown()

    assert post_token(nonce="2", key_id="second").status_code == 200


def test_provider_outage_answers_503(post_token, identity_provider):
    identity_provider.status_code = 500

    response = post_token()

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")


def test_empty_key_set_answers_503(post_token, identity_provider):
    identity_provider.key_ids = []

    assert post_token().status_code == 503


def test_cached_keys_outlast_an_outage(post_token, identity_provider):
    read_json(post_token(nonce="1"))
    identity_provider.status_code = 500

    assert post_token(nonce="2").status_code == 200
