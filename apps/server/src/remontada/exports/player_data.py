"""A player's own data: one CSV file with a titled table per subject."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Executable, case, func, or_, select
from sqlalchemy.orm import aliased

from remontada.auth.dependencies import RequestContext
from remontada.auth.models import Identity
from remontada.clubs.models import Club
from remontada.exports.csv_format import CsvRow
from remontada.exports.seasons import MATCH_HEADER
from remontada.friendships.models import Block, Friendship
from remontada.leagues.access import build_league_visible_filter
from remontada.leagues.models import League, Membership
from remontada.matches.models import (
    RESULT_STATUSES,
    InvitationResponse,
    Match,
    MatchPlayer,
    MatchStatus,
)
from remontada.matches.score import format_score
from remontada.moderation.models import Report
from remontada.players.models import Player
from remontada.players.summaries import build_photo_url, load_player_summaries
from remontada.ratings.elo import SLOT_COUNT
from remontada.ratings.models import PlayerRating, RatingChange
from remontada.ratings.scopes import GLOBAL_SCOPE_KEY


def build_player_data_rows(context: RequestContext) -> list[CsvRow]:
    tables = {
        name: _run_query(context, statement)
        for name, statement in _build_queries(context.player_id).items()
    }
    tables["photo"] = _build_photo_rows(context)
    tables["matches"] = _build_match_rows(context)
    return [row for name, table in tables.items() for row in ([f"[{name}]"], *table, [])]


def _build_queries(player_id: UUID) -> dict[str, Executable]:
    is_requester = Friendship.requester_id == player_id
    friend_id = case((is_requester, Friendship.addressee_id), else_=Friendship.requester_id)
    return {
        "profile": select(
            Player.id,
            Player.display_name,
            Player.email,
            Player.level,
            Player.hand,
            Player.style,
            Club.name.label("home_club"),
            Player.locale,
            Player.time_zone,
            Player.reminder_minutes,
            Player.notifications_enabled,
            Player.email_enabled,
            Player.created_at,
        )
        .outerjoin(Club, Club.id == Player.home_club_id)
        .where(Player.id == player_id),
        "sign_in": select(Identity.provider, Identity.subject).where(
            Identity.player_id == player_id
        ),
        "ratings": select(
            PlayerRating.scope,
            PlayerRating.scope_ref,
            PlayerRating.rating,
            PlayerRating.played,
            PlayerRating.won,
        )
        .where(PlayerRating.player_id == player_id)
        .order_by(PlayerRating.scope, PlayerRating.scope_ref),
        "leagues": select(League.name, Membership.status, Membership.joined_at)
        .join(Membership, Membership.league_id == League.id)
        .where(Membership.player_id == player_id, build_league_visible_filter(player_id))
        .order_by(Membership.joined_at),
        "friends": select(Player.display_name, Friendship.status, Friendship.created_at)
        .join(Friendship, friend_id == Player.id)
        .where(or_(is_requester, Friendship.addressee_id == player_id))
        .order_by(Friendship.created_at),
        "blocked_players": select(Player.display_name, Block.created_at)
        .join(Block, Block.blocked_id == Player.id)
        .where(Block.blocker_id == player_id)
        .order_by(Block.created_at),
        "reports": select(Report.target_type, Report.reason, Report.comment, Report.created_at)
        .where(Report.reporter_id == player_id)
        .order_by(Report.created_at),
    }


def _run_query(context: RequestContext, statement: Executable) -> list[CsvRow]:
    result = context.session.execute(statement)
    return [list(result.keys()), *(_format_values(row) for row in result)]


def _format_values(values: Iterable[object]) -> CsvRow:
    return [_format_value(value) for value in values]


def _format_value(value: object) -> str | int | float | None:
    if isinstance(value, datetime):
        return value.isoformat(timespec="seconds")
    return value if value is None or isinstance(value, int | float) else str(value)


def _build_photo_rows(context: RequestContext) -> list[CsvRow]:
    path = build_photo_url(context.session.get_one(Player, context.player_id).photo_key)
    return [["url"], *([[context.settings.public_url + path]] if path else [])]


def _build_match_rows(context: RequestContext) -> list[CsvRow]:
    global_delta = (
        select(RatingChange.delta)
        .where(
            RatingChange.match_id == Match.id,
            RatingChange.scope == GLOBAL_SCOPE_KEY.scope,
            RatingChange.player_id == context.player_id,
        )
        .scalar_subquery()
    )
    slot = aliased(MatchPlayer)
    player_ids_by_slot = (
        select(func.jsonb_object_agg(slot.slot, slot.player_id))
        .where(slot.match_id == Match.id, slot.response != InvitationResponse.DECLINED)
        .scalar_subquery()
    )
    rows = context.session.execute(
        select(Match, player_ids_by_slot, Club.name, global_delta)
        .join(MatchPlayer, MatchPlayer.match_id == Match.id)
        .outerjoin(Club, Club.id == Match.club_id)
        .where(
            MatchPlayer.player_id == context.player_id,
            Match.status.in_([MatchStatus.SCHEDULED, *RESULT_STATUSES]),
        )
        .order_by(Match.played_at, Match.scheduled_at, Match.created_at)
    ).all()
    all_player_ids = (UUID(player_id) for _, lineup, _, _ in rows for player_id in lineup.values())
    players = load_player_summaries(context.session, all_player_ids, context.locale)
    table: list[CsvRow] = [(*MATCH_HEADER, "status", "club", "global_rating_change")]
    for match, lineup, club_name, delta in rows:
        names = [""] * SLOT_COUNT
        for slot_index, player_id in lineup.items():
            names[int(slot_index)] = players[UUID(player_id)].display_name
        time = match.played_at or match.scheduled_at
        score = format_score(match.get_score())
        table.append(_format_values([time, *names, score, match.status, club_name, delta]))
    return table
