"""Builds the API's view of matches, with two queries for any number of them."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.orm import Session, load_only

from remontada.auth.dependencies import RequestContext
from remontada.clubs.models import Club
from remontada.clubs.summaries import build_club_summary
from remontada.core.statements import VIEWER_ID, build_ids_filter
from remontada.leagues.access import build_league_visible_filter, build_member_filter
from remontada.leagues.models import League, Season, SeasonStatus
from remontada.leagues.schemas import LeagueReference
from remontada.matches.models import InvitationResponse, Match, MatchKind, MatchPlayer, MatchStatus
from remontada.matches.permissions import MatchAccess, list_actions
from remontada.matches.rating import build_rated_match, choose_scopes
from remontada.matches.schemas import (
    MatchDetail,
    MatchParticipant,
    MatchSchedule,
    MatchView,
    SeasonReference,
    SetScore,
)
from remontada.players.models import Player
from remontada.players.summaries import (
    PLAYER_SUMMARY_COLUMNS,
    PlayerSummary,
    build_player_summary,
    load_player_summaries,
)
from remontada.ratings.elo import is_team_a_slot
from remontada.ratings.explanations import load_scope_ratings, project_scope_ratings
from remontada.ratings.models import RatingChange
from remontada.ratings.schemas import ScopeRating
from remontada.ratings.scopes import RatingScope

_VIEWER_DELTA = (
    select(RatingChange.delta)
    .where(RatingChange.match_id == Match.id, RatingChange.player_id == VIEWER_ID)
    .order_by(RatingChange.scope != RatingScope.GLOBAL)
    .limit(1)
    .scalar_subquery()
)

_RELATED_ROWS_QUERY = (
    select(Match.id, League, Season, Club, build_member_filter(League.id, VIEWER_ID), _VIEWER_DELTA)
    .select_from(Match)
    .outerjoin(League, and_(League.id == Match.league_id, build_league_visible_filter(VIEWER_ID)))
    .outerjoin(Season, Season.id == Match.season_id)
    .outerjoin(Club, Club.id == Match.club_id)
    .where(build_ids_filter(Match.id, "match_ids"))
    .options(
        load_only(League.name, League.admin_id),
        load_only(Season.name, Season.status),
        load_only(Club.name, Club.city, Club.country),
    )
)

_LINEUPS_QUERY = (
    select(MatchPlayer.match_id, MatchPlayer.slot, MatchPlayer.response, *PLAYER_SUMMARY_COLUMNS)
    .join(Player, Player.id == MatchPlayer.player_id)
    .where(build_ids_filter(MatchPlayer.match_id, "match_ids"))
    .order_by(MatchPlayer.slot)
)


class _LineupEntry(NamedTuple):
    player_id: UUID
    slot: int
    response: InvitationResponse


class _RelatedRows(NamedTuple):
    # None also when the viewer may not see the league.
    league: League | None
    season: Season | None
    club: Club | None
    is_league_member: bool
    viewer_delta: int | None


def build_match_views(context: RequestContext, matches: Sequence[Match]) -> list[MatchView]:
    """Return one view per match, in order. The caller has checked that the viewer may see them."""
    return [view for view, _ in _build_views(context, matches)]


def build_match_detail(context: RequestContext, match: Match) -> MatchDetail:
    [(view, access)] = _build_views(context, [match])
    scope_ratings = [
        scope_rating
        for scope_rating in _load_match_ratings(context.session, access)
        # Season ratings are part of the league's standings.
        if scope_rating.scope is not RatingScope.SEASON or view.league is not None
    ]
    return MatchDetail(**dict(view), rating_scopes=scope_ratings)


def build_season_reference(season: Season) -> SeasonReference:
    return SeasonReference(id=season.id, name=season.name, status=season.status)


def _load_match_ratings(session: Session, access: MatchAccess) -> list[ScopeRating]:
    match = access.match
    if match.status is MatchStatus.CONFIRMED:
        return load_scope_ratings(session, match.id)
    if match.status is MatchStatus.PENDING:
        scopes = choose_scopes(match, is_season_closed=access.is_season_closed)
        return project_scope_ratings(session, build_rated_match(match, access.player_ids, scopes))
    return []


def _build_views(
    context: RequestContext, matches: Sequence[Match]
) -> list[tuple[MatchView, MatchAccess]]:
    if not matches:
        return []
    session, viewer_id = context.session, context.player_id
    parameters = {"match_ids": [match.id for match in matches], "viewer_id": viewer_id}
    related_rows_by_id = {
        row[0]: _RelatedRows._make(row[1:])
        for row in session.execute(_RELATED_ROWS_QUERY, parameters)
    }
    lineups: dict[UUID, list[_LineupEntry]] = defaultdict(list)
    players: dict[UUID, PlayerSummary] = {}
    for row in session.connection().execute(_LINEUPS_QUERY, parameters).all():
        match_id, slot, response, player_id = row[:4]
        lineups[match_id].append(_LineupEntry(player_id, slot, response))
        if player_id not in players:
            players[player_id] = build_player_summary(row, context.locale)
    # This queries only for an organiser or logger who does not play, such as an importing admin.
    author_ids = {match.organiser_id for match in matches}
    author_ids |= {match.logged_by_id for match in matches}
    players |= load_player_summaries(session, author_ids - players.keys(), context.locale)

    views = []
    for match in matches:
        related_rows = related_rows_by_id[match.id]
        league, season = related_rows.league, related_rows.season
        access = MatchAccess(
            match=match,
            lineup=lineups[match.id],
            player_id=viewer_id,
            is_league_admin=league is not None and league.admin_id == viewer_id,
            is_season_closed=season is not None and season.status is SeasonStatus.CLOSED,
        )
        views.append((_build_view(access, related_rows, players), access))
    return views


def _build_view(
    access: MatchAccess, related_rows: _RelatedRows, players: Mapping[UUID, PlayerSummary]
) -> MatchView:
    match = access.match
    league, season, club = related_rows.league, related_rows.season, related_rows.club
    playing = [row for row in access.lineup if row.response is not InvitationResponse.DECLINED]
    may_read_reason = access.is_playing or access.is_league_admin
    return MatchView(
        id=match.id,
        kind=MatchKind.LEAGUE if match.league_id else MatchKind.FRIENDLY,
        status=match.status,
        revision=match.revision,
        league=LeagueReference(id=league.id, name=league.name) if league else None,
        season=build_season_reference(season) if league and season else None,
        category=match.category,
        club=build_club_summary(club) if club else None,
        team_a=[players[row.player_id] for row in playing if is_team_a_slot(row.slot)],
        team_b=[players[row.player_id] for row in playing if not is_team_a_slot(row.slot)],
        sets=[SetScore(a=games_a, b=games_b) for games_a, games_b in match.sets],
        winner=match.winner,
        played_at=match.played_at,
        scheduled_at=match.scheduled_at,
        logged_by=players[match.logged_by_id] if match.logged_by_id else None,
        confirmed_by=players[match.confirmed_by_id] if match.confirmed_by_id else None,
        disputed_by=players[match.disputed_by_id] if match.disputed_by_id else None,
        dispute_reason=match.dispute_reason if may_read_reason else None,
        auto_confirms_at=match.auto_confirms_at,
        is_auto_confirmed=match.is_auto_confirmed,
        is_imported=match.import_id is not None,
        counted_scopes=[RatingScope(scope) for scope in match.counted_scopes],
        viewer_delta=related_rows.viewer_delta,
        schedule=_build_schedule(access, players),
        actions=list_actions(access, is_league_member=related_rows.is_league_member),
    )


def _build_schedule(
    access: MatchAccess, players: Mapping[UUID, PlayerSummary]
) -> MatchSchedule | None:
    if access.match.organiser_id is None or access.match.played_at is not None:
        return None
    return MatchSchedule(
        organiser=players[access.match.organiser_id],
        participants=[
            MatchParticipant(player=players[row.player_id], slot=row.slot, response=row.response)
            for row in access.lineup
        ],
        open_slot_count=access.open_slot_count,
        viewer_response=access.response,
    )
