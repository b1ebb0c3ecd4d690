from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from remontada.core.clock import get_current_time
from remontada.emails.jobs import run_reminders_and_emails
from remontada.emails.texts import MATCH_MESSAGES
from remontada.notifications.service import EMAILED_KINDS
from tests.support.clock import advance_time
from tests.support.concurrency import run_concurrently
from tests.support.leagues import create_friendship
from tests.support.matches import confirm_match, log_match
from tests.support.scheduling import answer_match, schedule_match, update_schedule


@pytest.fixture
def create_pair(create_player):
    """Return an organiser and Marco, their friend. `options` apply to Marco."""

    def create(organiser_name="Ana", **options):
        pair = [create_player(organiser_name), create_player("Marco", **options)]
        create_friendship(*pair)
        return pair

    return create


def get_subjects(emails):
    return [email.subject for email in emails]


def test_every_emailed_kind_has_a_text():
    assert EMAILED_KINDS.issubset(MATCH_MESSAGES)


@pytest.mark.parametrize(
    ("minutes", "expected_recipients"), [(29, []), (30, ["marco@example.com"])]
)
def test_invitation_is_emailed_after_30_minutes(
    create_pair, poll_mail, minutes, expected_recipients
):
    schedule_match(create_pair())

    assert [email.recipient for email in poll_mail(minutes=minutes)] == expected_recipients


def test_read_invitation_is_not_emailed(create_pair, poll_mail):
    pair = create_pair()
    schedule_match(pair)

    pair[1].post("/notifications/read", {})

    assert poll_mail(minutes=30) == []


def test_email_setting_stops_email(create_pair, poll_mail):
    pair = create_pair()
    schedule_match(pair)

    pair[1].patch("/players/me/settings", {"emailEnabled": False})

    assert poll_mail(minutes=30) == []


def test_invitation_to_a_match_that_has_started_is_not_emailed(create_pair, poll_mail):
    schedule_match(create_pair(), starts_in=timedelta(minutes=20))

    assert poll_mail(minutes=30) == []


def test_cancellation_replaces_the_unread_invitation(create_pair, poll_mail):
    pair = create_pair()
    match = schedule_match(pair)

    pair[0].delete(f"/matches/{match['id']}")

    assert get_subjects(poll_mail(minutes=30)) == ["Your match is cancelled"]


def test_two_changes_send_one_email(create_pair, poll_mail):
    pair = create_pair()
    match = schedule_match(pair)
    answer_match(pair[1], match, "accept")

    for days in (2, 3):
        new_time = (get_current_time() + timedelta(days=days)).isoformat()
        update_schedule(pair[0], match, pair, scheduledAt=new_time)

    assert get_subjects(poll_mail(minutes=30)) == ["Your match has changed"]


def test_replaced_player_is_told(create_pair, poll_mail):
    pair = create_pair()

    update_schedule(pair[0], schedule_match(pair), pair[:1])

    assert get_subjects(poll_mail(minutes=30)) == ["You’re no longer in this match"]


def test_pending_result_is_emailed_to_the_opponents(league, poll_mail):
    log_match(league.members)

    recipients = sorted(email.recipient for email in poll_mail(minutes=30))

    assert recipients == ["carla@example.com", "diego@example.com"]


def test_result_email_shows_the_teams_and_score(league, poll_mail):
    log_match(league.members, "6-3 6-4")

    text_body = poll_mail(minutes=30)[0].text_body

    assert "Team A: Ana / Bruno\nTeam B: Carla / Diego\nScore: 6-3 6-4\n" in text_body


def test_result_that_a_partner_confirmed_is_not_emailed(league, poll_mail):
    confirm_match(league.members[2], log_match(league.members))

    assert poll_mail(minutes=30) == []


def test_email_is_in_the_recipients_language(create_pair, poll_mail):
    schedule_match(create_pair(locale="es"))

    assert get_subjects(poll_mail(minutes=30)) == ["Ana te invita a un partido"]


# Madrid changes to summer time on 28 March 2027; the email is written before that.
@pytest.mark.parametrize(
    ("locale", "time_zone", "expected_line"),
    [
        ("es", "Europe/Madrid", "Cuándo: domingo, 28 de marzo, 19:30"),
        ("en", "Europe/Madrid", "When: Sunday 28 March, 19:30"),
        ("en", "Pacific/Auckland", "When: Monday 29 March, 06:30"),
    ],
)
def test_time_is_local_on_the_match_day(create_pair, poll_mail, locale, time_zone, expected_line):
    with time_machine.travel(datetime(2027, 3, 26, tzinfo=UTC)):
        pair = create_pair(locale=locale, time_zone=time_zone)
        schedule_match(pair, scheduledAt="2027-03-28T17:30:00Z")

        [email] = poll_mail(minutes=30)

    assert expected_line in email.text_body.splitlines()


def test_name_is_escaped_in_html_and_literal_in_text(create_pair, poll_mail):
    schedule_match(create_pair("<b>{{ 7*7 }}</b> {x}"))

    [email] = poll_mail(minutes=30)

    assert "<b>" not in email.html_body
    assert "<b>{{ 7*7 }}</b> {x} invited you" in email.text_body


def test_action_link_opens_the_match_in_the_app(client, create_pair, poll_mail):
    match = schedule_match(create_pair())
    [email] = poll_mail(minutes=30)
    [line] = [line for line in email.text_body.splitlines() if line.startswith("Open the match")]

    response = client.get(line.split()[-1])

    assert response.headers["location"] == f"remontada://matches/{match['id']}"


def test_two_workers_send_each_email_once(league, run_job, gateways):
    for _ in range(3):
        schedule_match(league.members, starts_in=timedelta(minutes=80))

    with advance_time(minutes=30):
        run_concurrently(*[lambda: run_job(run_reminders_and_emails)] * 2)

    # Each match has three invitations and four reminders.
    assert len(gateways.mail.sent_emails) == 21


def test_unsubscribe_page_changes_nothing(client, create_pair, poll_mail):
    pair = create_pair()
    schedule_match(pair)
    [email] = poll_mail(minutes=30)

    page = client.get(email.headers["List-Unsubscribe"].strip("<>"))

    assert '<form method="post"' in page.text
    assert pair[1].get_profile()["emailEnabled"] is True


def test_one_click_unsubscribe_turns_email_off(client, create_pair, poll_mail):
    pair = create_pair()
    schedule_match(pair)
    [email] = poll_mail(minutes=30)

    client.post(
        email.headers["List-Unsubscribe"].strip("<>"),
        content=email.headers["List-Unsubscribe-Post"],
    )

    assert pair[1].get_profile()["emailEnabled"] is False


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_session_token_is_not_an_unsubscribe_token(client, player, method):
    response = client.request(
        method, "/unsubscribe", params={"token": player.token}, headers={"Accept-Language": "es"}
    )

    assert (response.status_code, "Este enlace no funciona" in response.text) == (404, True)
