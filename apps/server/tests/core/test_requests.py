import json

import pytest

from remontada.core.localization import negotiate_locale
from tests.support.players import DEFAULT_PROFILE

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(
    ("header", "expected_locale"),
    [
        (None, "en"),
        ("es-ES", "es"),
        ("ca, es;q=0.8, en;q=0.5", "es"),
        ("es;q=0.2, en-GB", "en"),
        ("est, fr", "en"),
        ("es;q=0", "en"),
    ],
)
def test_locale_is_the_preferred_supported_language(header, expected_locale):
    assert negotiate_locale(header) == expected_locale


def test_unknown_route_answers_in_the_error_format(client):
    response = client.get("/unknown", headers={"Accept-Language": "es"})

    assert response.json() == {"code": "not_found", "message": "No lo hemos encontrado."}


def test_unsupported_method_keeps_its_status(client):
    assert client.post("/health").status_code == 405


@pytest.mark.parametrize(
    "content",
    [b"{", b"\xff", b"[]", b"[" * 50_000, b'{"level": NaN}', b'{"level": 1' + b"0" * 5000 + b"}"],
    ids=["truncated", "binary", "array", "nested", "nan", "huge integer"],
)
def test_malformed_body_is_a_client_error(player, content):
    response = player.put("/players/me", content=content, headers=JSON_HEADERS)

    assert response.status_code in (400, 422)
    assert response.json()["message"]


def test_unpaired_surrogate_answers_422(player):
    content = json.dumps(DEFAULT_PROFILE | {"displayName": "ab\ud800"})

    assert player.put("/players/me", content=content, headers=JSON_HEADERS).status_code == 422


@pytest.mark.parametrize("path", ["/clubs?query=a%00", "/photos/a%00"])
def test_nul_in_the_url_answers_422(player, path):
    assert player.get(path).status_code == 422


@pytest.mark.parametrize("is_chunked", [False, True])
def test_body_above_the_limit_answers_413_and_names_it(player, is_chunked):
    body = b" " * (64 * 1024 + 1)

    response = player.put(
        "/players/me", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert response.status_code == 413
    assert response.json()["message"] == "That’s too large to send. The limit is 64 KB."
