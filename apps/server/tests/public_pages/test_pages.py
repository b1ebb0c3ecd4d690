import re

import pytest

from tests.support.guests import add_guest
from tests.support.leagues import create_league
from tests.support.matches import play_match
from tests.support.players import read_json

MARKUP = '"><script>x</script>'


def enable_standings_page(league):
    return read_json(league.admin.put(f"{league.path}/public-standings"))["publicStandingsUrl"]


def test_invite_page_shows_the_league_code_and_stores(client, league, override_settings):
    override_settings(
        app_store_url="https://apple.test/app", play_store_url="https://play.test/app"
    )

    html = client.get(f"/join/{league.invite_code.lower()}").text

    for expected in ("Thursday Crew", league.invite_code, "apple.test/app", "play.test/app"):
        assert expected in html


def test_invite_page_escapes_the_league_name(client, player):
    league = create_league(player, name=MARKUP)

    assert "<script>" not in client.get(f"/join/{league.invite_code}").text


def test_unknown_invite_has_its_own_page(client):
    response = client.get("/join/AAAAAAAA")

    assert (response.status_code, "Code not found" in response.text) == (404, True)


def test_failed_invite_pages_are_limited_per_address(client, league, override_settings):
    override_settings(max_failed_invites_per_address_per_hour=1)
    client.get("/join/AAAAAAAA")

    response = client.get(f"/join/{league.invite_code}")

    assert (response.status_code, "limit is 1 an hour" in response.text) == (429, True)


def test_standings_page_lists_the_active_season(client, league):
    play_match(league.members, season_id=league.season_id)

    html = client.get(enable_standings_page(league)).text

    assert re.findall(r'class="rating">(\d+)', html) == ["1219", "1219", "1181", "1181"]


def test_standings_page_escapes_player_names(client, league):
    add_guest(league, MARKUP)

    assert "<script>" not in client.get(enable_standings_page(league)).text


def test_secret_pages_are_not_indexed_or_cached(client, league):
    for url in (enable_standings_page(league), f"/join/{league.invite_code}"):
        headers = client.get(url).headers

        assert "noindex" in headers["x-robots-tag"]
        assert headers["cache-control"] == "no-store"


def test_revoked_standings_page_is_gone(client, league):
    url = enable_standings_page(league)

    read_json(league.admin.delete(f"{league.path}/public-standings"))

    assert client.get(url).status_code == 404


def test_standings_page_of_a_deleted_league_is_gone(client, league):
    url = enable_standings_page(league)

    read_json(league.admin.delete(league.path))

    assert client.get(url).status_code == 404


@pytest.mark.parametrize("language", ["en", "es"])
@pytest.mark.parametrize("path", ["/privacy", "/terms", "/delete-account", "/contact"])
def test_document_gives_the_contact_address_in_each_language(client, settings, path, language):
    html = client.get(path, params={"lang": language}).text

    assert f'<html lang="{language}">' in html
    assert f"mailto:{settings.contact_email}" in html


def test_unknown_language_falls_back_to_the_browsers(client):
    response = client.get("/privacy?lang=xx", headers={"Accept-Language": "es-ES"})

    assert "Política de privacidad" in response.text


def test_sign_in_fallback_never_forwards_the_token(client):
    html = client.get("/auth/return").text

    assert "Go back to the app" in html
    assert "<script" not in html
    assert "remontada://" not in html


@pytest.mark.parametrize(
    ("name", "expected_type"),
    [("pages.css", "text/css"), ("montserrat.woff2", "font/woff2"), ("ball.svg", "image/svg+xml")],
)
def test_asset_is_served_with_its_type(client, name, expected_type):
    assert client.get(f"/page-assets/{name}").headers["content-type"].startswith(expected_type)
