"""The notifications and realtime events of a result."""

from tests.support.matches import build_result, dispute_match, log_match
from tests.support.players import read_json
from tests.support.scheduling import list_unread_kinds, schedule_match
from tests.support.sockets import get_event_types, record_events


def list_unread_kinds_by_member(league):
    return [list_unread_kinds(member) for member in league.members]


def test_pending_match_notifies_the_opponents(league, pending_match):
    assert list_unread_kinds_by_member(league) == [[], [], ["match_pending"], ["match_pending"]]


def test_confirmation_replaces_the_request_to_confirm(league, confirmed_match):
    notified = ["match_confirmed"]

    assert list_unread_kinds_by_member(league) == [notified, notified, [], notified]


def test_dispute_notifies_the_logger(league, pending_match):
    dispute_match(league.members[2], pending_match)

    assert list_unread_kinds(league.admin) == ["match_disputed"]


def test_deletion_replaces_the_request_to_confirm(league, pending_match):
    read_json(league.admin.delete(f"/matches/{pending_match['id']}"))

    assert list_unread_kinds(league.members[2]) == ["match_deleted"]


def test_deletion_reaches_a_member_who_did_not_play(league, confirmed_match, player):
    with record_events(league.add_member(player)) as events:
        read_json(league.admin.delete(f"/matches/{confirmed_match['id']}"))

    assert "match.deleted" in get_event_types(events)


def test_player_replaced_in_a_resubmission_is_told(league, player):
    match = log_match(league.members)
    result = build_result([*league.members[:3], league.add_member(player)], revision=1)

    with record_events(league.members[3]) as events:
        read_json(league.admin.put(f"/matches/{match['id']}", result))

    assert "match.deleted" in get_event_types(events)


def test_league_is_told_when_its_scheduled_match_is_logged_as_a_friendly(league, player):
    match = schedule_match(league.members, league=league)

    with record_events(league.add_member(player)) as events:
        log_match(league.members[:4], id=match["id"])

    assert "match.deleted" in get_event_types(events)
