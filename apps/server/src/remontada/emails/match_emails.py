"""The content of an email about a match, as the match is when the email is due."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from remontada.clubs.summaries import load_club_summary
from remontada.core.localization import Locale, LocalizedText
from remontada.core.settings import Settings
from remontada.emails import texts
from remontada.emails.rendering import EmailContent, format_local_time
from remontada.leagues.access import build_league_visible_filter
from remontada.leagues.models import League
from remontada.matches.access import load_lineup
from remontada.matches.models import Match
from remontada.matches.score import format_score
from remontada.notifications.models import Notification, NotificationKind
from remontada.players.models import Player
from remontada.players.summaries import load_player_summaries
from remontada.ratings.elo import SLOT_COUNT, TEAM_SIZE
from remontada.scheduling.lineup import filter_attending

Detail = tuple[LocalizedText, str | None]


def build_match_content(
    session: Session,
    settings: Settings,
    notification: Notification,
    match: Match,
    recipient: Player,
) -> EmailContent:
    locale = recipient.locale
    actors = load_player_summaries(session, [notification.actor_id], locale)
    actor_name = actors[notification.actor_id].display_name if notification.actor_id else ""
    details = _describe_event(session, match, recipient)
    # A replaced player may no longer see who plays, nor open a friendly.
    is_replaced = notification.kind is NotificationKind.MATCH_REPLACED
    if not is_replaced:
        details += _describe_teams(session, match, locale)
    action = texts.OPEN_APP_ACTION if is_replaced else texts.OPEN_MATCH_ACTION
    action_path = "/open" if is_replaced else f"/open?match={match.id}"
    text = texts.MATCH_MESSAGES[notification.kind]
    return EmailContent(
        title=text.title.format_text(locale, actor=actor_name),
        body=text.body.format_text(locale, actor=actor_name),
        details=[(label.format_text(locale), value) for label, value in details if value],
        action_label=action.format_text(locale),
        action_url=settings.public_url + action_path,
        reason=texts.PLAYER_REASON.format_text(locale),
    )


def _describe_event(session: Session, match: Match, recipient: Player) -> list[Detail]:
    instant = match.played_at or match.scheduled_at or match.created_at
    local_time = format_local_time(instant, locale=recipient.locale, time_zone=recipient.time_zone)
    club = load_club_summary(session, match.club_id)
    league_name = session.scalar(
        select(League.name).where(
            League.id == match.league_id, build_league_visible_filter(recipient.id)
        )
    )
    return [
        (texts.WHEN_LABEL, local_time),
        (texts.CLUB_LABEL, club.name if club else None),
        (texts.LEAGUE_LABEL, league_name),
    ]


def _describe_teams(session: Session, match: Match, locale: Locale) -> list[Detail]:
    lineup = filter_attending(load_lineup(session, match.id))
    players = load_player_summaries(session, [entry.player_id for entry in lineup], locale)
    names = [texts.OPEN_SLOT.format_text(locale)] * SLOT_COUNT
    for entry in lineup:
        names[entry.slot] = players[entry.player_id].display_name
    return [
        (texts.TEAM_A_LABEL, " / ".join(names[:TEAM_SIZE])),
        (texts.TEAM_B_LABEL, " / ".join(names[TEAM_SIZE:])),
        (texts.SCORE_LABEL, format_score(match.get_score())),
    ]
