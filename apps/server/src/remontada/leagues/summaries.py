"""Leagues as one viewer sees them. Callers check visibility."""

from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    String,
    and_,
    bindparam,
    case,
    cast,
    func,
    select,
)
from sqlalchemy.orm import Session, aliased

from remontada.auth.dependencies import RequestContext
from remontada.clubs.models import Club
from remontada.clubs.summaries import build_club_summary
from remontada.leagues.invites import build_invite_url
from remontada.leagues.memberships import needs_approval
from remontada.leagues.models import League, Membership, MembershipStatus, Season, SeasonStatus
from remontada.leagues.schemas import LeagueDetail, LeagueRole, LeagueSummary, SeasonView
from remontada.players.summaries import PlayerSummary, load_player_summaries
from remontada.ratings.models import PlayerRating
from remontada.ratings.scopes import RatingScope

SummaryStatement = Select[League, Season, Club, Membership, int, int, int | None]


def _count_memberships(status: MembershipStatus) -> ScalarSelect[int]:
    membership = aliased(Membership)
    return (
        select(func.count())
        .where(membership.league_id == League.id, membership.status == status)
        .correlate(League)
        .scalar_subquery()
    )


def _build_member_rating_join(
    membership: type[Membership], rating: type[PlayerRating]
) -> ColumnElement[bool]:
    return and_(
        membership.status == MembershipStatus.ACTIVE,
        rating.player_id == membership.player_id,
        rating.scope == RatingScope.SEASON,
        rating.scope_ref == cast(Season.id, String),
        rating.played > 0,
    )


def _build_viewer_rank() -> ColumnElement[int | None]:
    membership, rating = aliased(Membership), aliased(PlayerRating)
    higher_rated_count = (
        select(func.count())
        .select_from(membership)
        .join(rating, _build_member_rating_join(membership, rating))
        .where(membership.league_id == League.id, rating.rating > PlayerRating.rating)
        .correlate(League, Season, PlayerRating)
        .scalar_subquery()
    )
    return case((PlayerRating.rating.is_not(None), higher_rated_count + 1))


# Built once, because constructing it takes longer than running it. Membership is the viewer's.
LEAGUE_SUMMARIES_QUERY: SummaryStatement = (
    select(
        League,
        Season,
        Club,
        Membership,
        _count_memberships(MembershipStatus.ACTIVE),
        _count_memberships(MembershipStatus.PENDING),
        _build_viewer_rank(),
    )
    .select_from(League)
    .join(Season, and_(Season.league_id == League.id, Season.status == SeasonStatus.ACTIVE))
    .outerjoin(Club, Club.id == League.club_id)
    .outerjoin(
        Membership,
        and_(Membership.league_id == League.id, Membership.player_id == bindparam("viewer_id")),
    )
    .outerjoin(PlayerRating, _build_member_rating_join(Membership, PlayerRating))
    .where(League.deleted_at.is_(None))
)

_OWN_LEAGUES_QUERY = LEAGUE_SUMMARIES_QUERY.where(
    Membership.status == MembershipStatus.ACTIVE
).order_by(Membership.joined_at, League.id)


def load_league_summaries(
    session: Session, statement: SummaryStatement, *, viewer_id: UUID
) -> list[LeagueSummary]:
    summaries = []
    for row in session.execute(statement, {"viewer_id": viewer_id}):
        league, season, club, membership, member_count, request_count, rank = row
        role = _get_role(league, membership)
        summaries.append(
            LeagueSummary(
                id=league.id,
                name=league.name,
                category=league.category,
                visibility=league.visibility,
                requires_approval=league.requires_approval,
                club=build_club_summary(club) if club else None,
                active_season=build_season_view(season, champion=None),
                member_count=member_count,
                viewer_rank=rank,
                viewer_role=role,
                viewer_needs_approval=needs_approval(league, membership),
                join_request_count=request_count if role is LeagueRole.ADMIN else 0,
            )
        )
    return summaries


def list_own_leagues(session: Session, player_id: UUID) -> list[LeagueSummary]:
    return load_league_summaries(session, _OWN_LEAGUES_QUERY, viewer_id=player_id)


def build_league_detail(context: RequestContext, league: League) -> LeagueDetail:
    session, settings = context.session, context.settings
    [summary] = load_league_summaries(
        session, LEAGUE_SUMMARIES_QUERY.where(League.id == league.id), viewer_id=context.player_id
    )
    is_admin = summary.viewer_role is LeagueRole.ADMIN
    invite_code = league.invite_code if is_admin else None
    token = league.public_standings_token if is_admin else None
    return LeagueDetail(
        **dict(summary),
        admin_id=league.admin_id,
        admin=load_player_summaries(session, [league.admin_id], context.locale)[league.admin_id],
        invite_code=invite_code,
        invite_url=build_invite_url(settings, invite_code) if invite_code else None,
        public_standings_url=f"{settings.public_url}/standings/{token}" if token else None,
    )


def build_season_view(season: Season, *, champion: PlayerSummary | None) -> SeasonView:
    return SeasonView(
        id=season.id,
        name=season.name,
        number=season.number,
        status=season.status,
        started_at=season.started_at,
        ended_at=season.ended_at,
        champion=champion,
    )


def _get_role(league: League, membership: Membership | None) -> LeagueRole:
    if membership is None or membership.status is MembershipStatus.REMOVED:
        return LeagueRole.NONE
    if membership.status is MembershipStatus.PENDING:
        return LeagueRole.PENDING
    return LeagueRole.ADMIN if membership.player_id == league.admin_id else LeagueRole.MEMBER
