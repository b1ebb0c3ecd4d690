from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from remontada.core.clock import get_current_time
from tests.support.clock import advance_time
from tests.support.leagues import create_friendship
from tests.support.matches import log_match
from tests.support.players import read_json, sign_in
from tests.support.scheduling import (
    acknowledge_reminders,
    answer_match,
    list_fire_times,
    list_unread_kinds,
    schedule_match,
    update_schedule,
)
from tests.support.sockets import get_event_types, record_events

IN_70_MINUTES = timedelta(minutes=70)


@pytest.fixture
def invitee(player, create_player):
    friend = create_player("Marco")
    create_friendship(player, friend)
    return friend


@pytest.fixture
def match(player, invitee):
    """A friendly in 70 minutes. Only the organiser, `player`, receives email."""
    invitee.patch("/players/me/settings", {"emailEnabled": False})
    return schedule_match([player, invitee], starts_in=IN_70_MINUTES)


def list_lead_times(player, match):
    scheduled_at = datetime.fromisoformat(match["scheduledAt"])
    return [(scheduled_at - fire_at) / timedelta(minutes=1) for fire_at in list_fire_times(player)]


def test_reminder_is_due_10_minutes_after_scheduling_70_minutes_ahead(player, invitee):
    now = get_current_time().replace(microsecond=0)

    with time_machine.travel(now, tick=False):
        schedule_match([player, invitee], starts_in=IN_70_MINUTES)

    assert list_fire_times(player) == [now + timedelta(minutes=10)]


@pytest.mark.parametrize(("minutes", "is_sent"), [(9, False), (10, True)])
def test_reminder_is_sent_after_10_minutes_and_not_before(
    player, match, poll_mail, minutes, is_sent
):
    poll_mail(minutes=minutes)

    assert ("match_reminder" in list_unread_kinds(player)) is is_sent


def test_invitee_has_a_reminder_before_answering(invitee, match):
    assert list_lead_times(invitee, match) == [60]


def test_scheduling_pushes_the_fire_time(player, invitee):
    with record_events(invitee) as events:
        schedule_match([player, invitee])

    [fire_at] = [event["fireAt"] for event in events if event["type"] == "reminder.schedule"]
    assert [datetime.fromisoformat(fire_at)] == list_fire_times(invitee)


def test_cancelling_pushes_the_cancellation(player, invitee, match):
    with record_events(invitee) as events:
        player.delete(f"/matches/{match['id']}")

    assert "reminder.cancel" in get_event_types(events)


def test_passed_lead_time_schedules_no_reminder(player, invitee, poll_mail):
    schedule_match([player, invitee], starts_in=timedelta(minutes=50))

    assert poll_mail(minutes=1) == []


def test_shorter_lead_time_schedules_a_reminder_that_had_none(player, invitee):
    match = schedule_match([player, invitee], starts_in=timedelta(minutes=50))

    player.patch("/players/me/settings", {"reminderMinutes": 15})

    assert list_lead_times(player, match) == [15]


def test_longer_lead_time_that_has_passed_removes_the_reminder(player, match):
    player.patch("/players/me/settings", {"reminderMinutes": 1440})

    assert list_fire_times(player) == []


def test_turning_notifications_off_removes_reminders(player, match):
    player.patch("/players/me/settings", {"notificationsEnabled": False})

    assert list_fire_times(player) == []


def test_turning_notifications_on_restores_reminders(player, match):
    player.patch("/players/me/settings", {"notificationsEnabled": False})

    player.patch("/players/me/settings", {"notificationsEnabled": True})

    assert list_lead_times(player, match) == [60]


def test_reminder_follows_rescheduling(player, invitee, match):
    new_time = (get_current_time() + timedelta(days=2)).isoformat()

    response = update_schedule(player, match, [player, invitee], scheduledAt=new_time)

    assert list_lead_times(invitee, read_json(response)) == [60]


def test_declining_removes_the_reminder(invitee, match):
    answer_match(invitee, match, "decline")

    assert list_fire_times(invitee) == []


def test_replaced_player_loses_the_reminder(player, invitee, match):
    update_schedule(player, match, [player])

    assert list_fire_times(invitee) == []


def test_cancelling_removes_the_reminder(player, invitee, match):
    player.delete(f"/matches/{match['id']}")

    assert list_fire_times(invitee) == []


def test_converting_removes_the_reminder(league):
    match = schedule_match(league.members)

    log_match(league.members, id=match["id"])

    assert list_fire_times(league.admin) == []


def test_lead_time_is_elapsed_time_across_a_daylight_saving_change(player, invitee):
    player.patch("/players/me/settings", {"reminderMinutes": 1440})
    # Madrid moves from UTC+1 to UTC+2 on 28 March 2027.
    with time_machine.travel(datetime(2027, 3, 20, tzinfo=UTC)):
        organiser = sign_in(player.client, player.name)
        schedule_match([organiser, invitee], scheduledAt="2027-03-28T10:00:00+02:00")

        assert list_fire_times(organiser) == [datetime.fromisoformat("2027-03-27T09:00:00+01:00")]


def test_unacknowledged_reminder_is_emailed_once(match, poll_mail):
    poll_mail(minutes=10)

    assert [email.subject for email in poll_mail(minutes=11)] == ["Your match is coming up"]


def test_acknowledged_reminder_is_not_emailed(player, match, poll_mail):
    acknowledge_reminders(player)

    assert poll_mail(minutes=10) == []


def test_acknowledgement_survives_another_players_answer(player, invitee, match, poll_mail):
    acknowledge_reminders(player)

    answer_match(invitee, match, "accept")

    assert poll_mail(minutes=10) == []


def test_acknowledgement_of_an_outdated_time_is_ignored(player, match, poll_mail):
    outdated_reminders = read_json(player.get("/reminders"))["items"]
    player.patch("/players/me/settings", {"reminderMinutes": 15})

    read_json(player.post("/reminders/acknowledge", {"reminders": outdated_reminders}))

    assert len(poll_mail(minutes=55)) == 1


def test_changed_fire_time_needs_a_new_acknowledgement(player, match, poll_mail):
    acknowledge_reminders(player)

    player.patch("/players/me/settings", {"reminderMinutes": 15})

    assert len(poll_mail(minutes=55)) == 1


def test_sign_out_withdraws_the_acknowledgement(player, match, poll_mail):
    acknowledge_reminders(player)

    player.delete("/auth/session")

    assert len(poll_mail(minutes=10)) == 1


def test_omitted_reminder_loses_its_acknowledgement(player, match, poll_mail):
    acknowledge_reminders(player)

    read_json(player.post("/reminders/acknowledge", {"reminders": []}))

    assert len(poll_mail(minutes=10)) == 1


def test_reminder_is_not_sent_after_the_match_has_started(player, match, poll_mail):
    poll_mail(minutes=71)

    assert "match_reminder" not in list_unread_kinds(player)


def test_fired_reminder_is_not_listed(player, match):
    with advance_time(minutes=11):
        assert list_fire_times(player) == []
