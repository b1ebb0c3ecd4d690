import httpx2
import pytest

from tests.support.clock import advance_time
from tests.support.servers import serve_application

SIGN_IN = {"provider": "google", "idToken": "dev:Lucía", "nonce": "nonce"}


@pytest.fixture(autouse=True)
def allow_one_sign_in(client, override_settings):
    override_settings(max_sign_ins_per_address_per_minute=1)


def sign_in_through_proxy(application, forwarded_addresses, *, trusted_proxies):
    with serve_application(application, forwarded_allow_ips=trusted_proxies) as url:
        return [
            httpx2.post(
                f"{url}/auth/session", json=SIGN_IN, headers={"X-Forwarded-For": address}
            ).status_code
            for address in forwarded_addresses
        ]


def test_rejected_sign_in_counts_towards_the_limit(client):
    assert client.post("/auth/session", json=SIGN_IN | {"idToken": "dev:"}).status_code == 401

    assert client.post("/auth/session", json=SIGN_IN).status_code == 429


def test_refusal_says_when_to_retry(client):
    client.post("/auth/session", json=SIGN_IN)

    response = client.post("/auth/session", json=SIGN_IN)

    assert 0 < int(response.headers["retry-after"]) <= 60


def test_limit_resets_after_its_window(client):
    client.post("/auth/session", json=SIGN_IN)

    with advance_time(seconds=61):
        assert client.post("/auth/session", json=SIGN_IN).status_code == 200


@pytest.mark.parametrize(
    ("forwarded_addresses", "expected_statuses"),
    [
        pytest.param(["192.0.2.1", "192.0.2.2"], [200, 200], id="separate clients"),
        pytest.param(["192.0.2.8, 192.0.2.1", "192.0.2.9, 192.0.2.1"], [200, 429], id="forged"),
        pytest.param(["2001:db8::1", "2001:db8::2"], [200, 429], id="one IPv6 prefix"),
        pytest.param(["::ffff:192.0.2.1", "::ffff:192.0.2.2"], [200, 200], id="mapped IPv4"),
    ],
)
def test_limit_follows_the_address_that_the_proxy_saw(
    application, forwarded_addresses, expected_statuses
):
    statuses = sign_in_through_proxy(application, forwarded_addresses, trusted_proxies="127.0.0.1")

    assert statuses == expected_statuses


def test_forwarded_header_from_an_untrusted_peer_is_ignored(application):
    statuses = sign_in_through_proxy(application, ["192.0.2.1", "192.0.2.2"], trusted_proxies=[])

    assert statuses == [200, 429]
