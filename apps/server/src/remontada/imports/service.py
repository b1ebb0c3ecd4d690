"""Stores, lists and undoes imports. Writers hold the rating lock and the exclusive league lock."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, select, tuple_
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.core.pagination import CreationCursor, PageRequest
from remontada.guests.models import PlayerAlias
from remontada.guests.service import delete_unused_guests, insert_guests
from remontada.imports.bulk import insert_rows
from remontada.imports.errors import (
    ImportNotFoundError,
    ImportNotReadyError,
    ImportSeasonClosedError,
)
from remontada.imports.models import MatchImport
from remontada.imports.plan import ImportPlan, find_blocker
from remontada.imports.schemas import ImportPage, ImportSummary
from remontada.league_admin.seasons import freeze_standings
from remontada.leagues.memberships import publish_league_event
from remontada.leagues.models import League, Season, SeasonStatus
from remontada.leagues.seasons import create_past_season, get_active_season
from remontada.matches.models import InvitationResponse, Match, MatchPlayer, MatchStatus, Team
from remontada.matches.score import calculate_result
from remontada.notifications.events import EventType, RealtimeEvent
from remontada.ratings.engine import apply_matches, remove_matches
from remontada.ratings.replay import OrderKey, RatedMatch
from remontada.ratings.scopes import RatingScope, build_season_key


def store_import(context: RequestContext, *, league: League, plan: ImportPlan) -> ImportSummary:
    session, member_limit = context.session, context.settings.max_league_members
    if blocker := find_blocker(plan, locale=context.locale, member_limit=member_limit):
        raise ImportNotReadyError(reason=blocker)

    season = _get_target_season(session, league, plan)
    match_import = MatchImport(
        league_id=league.id,
        season_id=season.id,
        has_created_season=season.status is SeasonStatus.CLOSED,
        file_name=plan.upload.file_name,
        match_count=len(plan.new_rows),
        created_at=plan.planned_at,
    )
    session.add(match_import)
    insert_guests(session, league_id=league.id, names=plan.new_guest_names)
    player_ids = {player_id for row in plan.new_rows for player_id in row.player_ids}
    _insert_aliases(session, match_import, plan, player_ids)
    apply_matches(session, _insert_matches(session, league, match_import, plan))
    if match_import.has_created_season:
        freeze_standings(session, season=season, player_ids=player_ids)
    _publish_change(session, match_import)
    return _build_summary(match_import, season)


def list_imports(session: Session, *, league_id: UUID, page: PageRequest) -> ImportPage:
    statement = (
        select(MatchImport, Season)
        .join(Season, Season.id == MatchImport.season_id)
        .where(MatchImport.league_id == league_id)
        .order_by(MatchImport.created_at.desc(), MatchImport.id.desc())
        .limit(page.fetch_limit)
    )
    if cursor := page.decode_cursor(CreationCursor):
        position = tuple_(MatchImport.created_at, MatchImport.id)
        statement = statement.where(position < (cursor.created_at, cursor.id))
    items, next_cursor = page.split_rows(
        [_build_summary(*row) for row in session.execute(statement)],
        lambda summary: CreationCursor(created_at=summary.created_at, id=summary.id),
    )
    return ImportPage(items=items, next_cursor=next_cursor)


def undo_import(session: Session, *, league: League, import_id: UUID) -> None:
    """Remove the import's matches, and the season and the otherwise unused guests it created."""
    match_import = session.get(MatchImport, import_id)
    if match_import is None or match_import.league_id != league.id:
        raise ImportNotFoundError
    season = session.get_one(Season, match_import.season_id)
    if not _can_undo(match_import, season):
        raise ImportSeasonClosedError

    is_imported = Match.import_id == import_id
    remove_matches(session, session.scalars(select(Match.id).where(is_imported)).all())
    session.execute(delete(Match).where(is_imported))
    guest_ids = session.scalars(
        select(PlayerAlias.player_id).where(
            PlayerAlias.import_id == import_id, PlayerAlias.has_created_guest
        )
    ).all()
    _publish_change(session, match_import)
    session.execute(delete(MatchImport).where(MatchImport.id == import_id))
    if match_import.has_created_season:
        session.execute(delete(Season).where(Season.id == season.id))
    delete_unused_guests(session, guest_ids=guest_ids)


def _get_target_season(session: Session, league: League, plan: ImportPlan) -> Season:
    name = plan.upload.options.past_season_name
    if name is None:
        return get_active_season(session, league_id=league.id)
    times = [plan.calculate_played_at(row) for row in plan.new_rows]
    return create_past_season(
        session, league_id=league.id, name=name, started_at=min(times), ended_at=max(times)
    )


def _insert_aliases(
    session: Session, match_import: MatchImport, plan: ImportPlan, player_ids: set[UUID]
) -> None:
    session.execute(
        insert(PlayerAlias),
        [
            {
                "import_id": match_import.id,
                "search_name": search_name,
                "player_id": name.player_id,
                "has_created_guest": name.player_id in plan.new_guest_names,
            }
            for search_name, name in plan.names.items()
            if name.player_id in player_ids
        ],
    )


def _insert_matches(
    session: Session, league: League, match_import: MatchImport, plan: ImportPlan
) -> list[RatedMatch]:
    scope_keys = [build_season_key(match_import.season_id)]
    rated_matches = [
        RatedMatch(
            # A strictly increasing created_at replays the matches of one day in the file's order.
            order_key=OrderKey(
                played_at=plan.calculate_played_at(row),
                created_at=plan.planned_at + timedelta(microseconds=index),
                match_id=uuid4(),
            ),
            player_ids=row.player_ids,
            result=calculate_result(row.source.sets),
            scope_keys=scope_keys,
        )
        for index, row in enumerate(plan.new_rows)
    ]
    shared_values = {
        "status": MatchStatus.CONFIRMED,
        "revision": 1,
        "league_id": league.id,
        "season_id": match_import.season_id,
        "category": league.category,
        "import_id": match_import.id,
        "confirmed_at": plan.planned_at,
        "is_auto_confirmed": False,
        # No opponent has confirmed these results, so they stay out of the public rankings.
        "counted_scopes": [RatingScope.SEASON],
    }
    match_rows = (
        {
            **shared_values,
            "id": match.order_key.match_id,
            "played_at": match.order_key.played_at,
            "created_at": match.order_key.created_at,
            "sets": row.source.sets,
            "winner": Team.A if match.result.is_team_a_winner else Team.B,
            "game_difference": match.result.game_difference,
        }
        for match, row in zip(rated_matches, plan.new_rows, strict=True)
    )
    slot_rows = (
        {
            "match_id": match.order_key.match_id,
            "slot": slot,
            "player_id": player_id,
            "response": InvitationResponse.ACCEPTED,
            "played_at": match.order_key.played_at,
        }
        for match in rated_matches
        for slot, player_id in enumerate(match.player_ids)
    )
    insert_rows(session, Match, match_rows)
    insert_rows(session, MatchPlayer, slot_rows)
    return rated_matches


def _publish_change(session: Session, match_import: MatchImport) -> None:
    event = RealtimeEvent(
        type=EventType.LEAGUE_CHANGED,
        league_id=match_import.league_id,
        season_id=match_import.season_id,
    )
    publish_league_event(session, league_id=match_import.league_id, event=event)


def _can_undo(match_import: MatchImport, season: Season) -> bool:
    """A closed season is never re-rated, but one that the import created can go as a whole."""
    return match_import.has_created_season or season.status is SeasonStatus.ACTIVE


def _build_summary(match_import: MatchImport, season: Season) -> ImportSummary:
    return ImportSummary(
        id=match_import.id,
        file_name=match_import.file_name,
        season_id=season.id,
        season_name=season.name,
        has_created_season=match_import.has_created_season,
        match_count=match_import.match_count,
        created_at=match_import.created_at,
        can_undo=_can_undo(match_import, season),
    )
