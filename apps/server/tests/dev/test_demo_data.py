from sqlalchemy import func, select

from remontada.players.models import Player
from remontada_dev.demo.scenario import load_demo_data
from tests.support.players import read_json, sign_in
from tests.support.replay_oracle import assert_ratings_match_replay


def test_demo_gives_the_main_player_a_consistent_home(client, session_factory, settings, gateways):
    with session_factory.begin() as session:
        load_demo_data(session, settings, gateways)

    home = read_json(sign_in(client, "Lucía Ortega").get("/home"))

    statuses = sorted(match["status"] for match in home["actionMatches"])
    assert statuses == ["disputed", "pending", "scheduled", "scheduled"]
    assert home["nextMatch"]["schedule"]["openSlotCount"] == 0
    assert_ratings_match_replay(session_factory)


def test_demo_gives_the_main_player_three_different_record_holders(
    client, session_factory, settings, gateways
):
    with session_factory.begin() as session:
        load_demo_data(session, settings, gateways)
    lucia = sign_in(client, "Lucía Ortega")

    statistics = read_json(lucia.get(f"/players/{lucia.id}/statistics"))

    record_kinds = ("bestPartner", "mostBeaten", "toughestOpponent")
    assert len({statistics[kind]["player"]["id"] for kind in record_kinds}) == 3


def test_database_with_a_player_is_left_unchanged(player, session_factory, settings, gateways):
    with session_factory.begin() as session:
        load_demo_data(session, settings, gateways)

        assert session.scalar(select(func.count()).select_from(Player)) == 1
