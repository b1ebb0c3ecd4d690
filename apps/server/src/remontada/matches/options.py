"""Everything that the Log match and Schedule match forms need, so that they work offline."""

from collections.abc import Iterable, Sequence
from uuid import UUID

from sqlalchemy import String, and_, cast, select
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.clubs.summaries import load_club_summaries
from remontada.core.text import normalize_search_text
from remontada.friendships.queries import select_blocked_ids, select_friend_ids
from remontada.leagues.models import League, Membership, MembershipStatus, Season, SeasonStatus
from remontada.matches.lists import select_player_matches
from remontada.matches.models import RESULT_STATUSES, Match, MatchPlayer
from remontada.matches.schemas import LeagueOption, MatchOptions, MemberOption, PlayerOption
from remontada.matches.views import build_season_reference
from remontada.players.models import Player, PlayerKind
from remontada.players.summaries import load_player_summaries
from remontada.ratings.models import PlayerRating
from remontada.ratings.queries import RATING_OR_INITIAL, load_public_ratings
from remontada.ratings.scopes import RatingScope

RECENT_MATCH_COUNT = 10


def get_match_options(context: RequestContext) -> MatchOptions:
    session, viewer_id = context.session, context.player_id
    leagues = _load_league_options(session, viewer_id)
    recent_matches = session.scalars(
        select_player_matches(viewer_id)
        .where(Match.status.in_(RESULT_STATUSES))
        .order_by(MatchPlayer.played_at.desc())
        .limit(RECENT_MATCH_COUNT)
    ).all()
    player_ids = {viewer_id, *session.scalars(select_friend_ids(viewer_id))}
    player_ids |= {member.player_id for league in leagues for member in league.members}
    players = _load_player_options(context, player_ids, recent_matches)
    blocked_ids = set(session.scalars(select_blocked_ids(viewer_id)))

    home_club_id = session.scalar(select(Player.home_club_id).where(Player.id == viewer_id))
    recent_club_ids = _list_distinct_ids(match.club_id for match in recent_matches)
    club_ids = _list_distinct_ids([home_club_id, *recent_club_ids])
    clubs = load_club_summaries(session, club_ids)
    return MatchOptions(
        players=players,
        leagues=leagues,
        friendly_player_ids=[
            option.player.id
            for option in players
            if option.player.kind is PlayerKind.ACCOUNT and option.player.id not in blocked_ids
        ],
        clubs=[clubs[club_id] for club_id in club_ids],
        last_league_id=_choose_league_id(leagues, recent_matches),
        last_club_id=recent_club_ids[0] if recent_club_ids else home_club_id,
    )


def _list_distinct_ids(ids: Iterable[UUID | None]) -> list[UUID]:
    return [item_id for item_id in dict.fromkeys(ids) if item_id is not None]


def _choose_league_id(
    leagues: Sequence[LeagueOption], recent_matches: Sequence[Match]
) -> UUID | None:
    """Return the last match's context if it is still available, otherwise the first league."""
    context_ids = [*(league.id for league in leagues), None]
    if recent_matches and recent_matches[0].league_id in context_ids:
        return recent_matches[0].league_id
    return context_ids[0]


def _load_league_options(session: Session, viewer_id: UUID) -> list[LeagueOption]:
    leagues = {
        league.id: LeagueOption(
            id=league.id,
            name=league.name,
            category=league.category,
            active_season=build_season_reference(season),
            members=[],
        )
        for league, season in session.execute(
            select(League, Season)
            .join(Season, and_(Season.league_id == League.id, Season.status == SeasonStatus.ACTIVE))
            .join(Membership, Membership.league_id == League.id)
            .where(
                Membership.player_id == viewer_id,
                Membership.status == MembershipStatus.ACTIVE,
                League.deleted_at.is_(None),
            )
            .order_by(Membership.joined_at, League.id)
        )
    }
    members = session.execute(
        select(Membership.league_id, Membership.player_id, RATING_OR_INITIAL)
        .join(Season, Season.league_id == Membership.league_id)
        .outerjoin(
            PlayerRating,
            and_(
                PlayerRating.player_id == Membership.player_id,
                PlayerRating.scope == RatingScope.SEASON,
                PlayerRating.scope_ref == cast(Season.id, String),
            ),
        )
        .where(
            Season.id.in_([league.active_season.id for league in leagues.values()]),
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    for league_id, player_id, rating in members:
        leagues[league_id].members.append(MemberOption(player_id=player_id, season_rating=rating))
    return list(leagues.values())


def _load_player_options(
    context: RequestContext, player_ids: set[UUID], recent_matches: Sequence[Match]
) -> list[PlayerOption]:
    recent_ids = context.session.scalars(
        select(MatchPlayer.player_id)
        .where(MatchPlayer.match_id.in_([match.id for match in recent_matches]))
        .order_by(MatchPlayer.played_at.desc(), MatchPlayer.slot)
    )
    leading_ids = _list_distinct_ids([context.player_id, *recent_ids])
    positions = {player_id: index for index, player_id in enumerate(leading_ids)}
    summaries = sorted(
        load_player_summaries(context.session, player_ids, context.locale).values(),
        key=lambda player: (
            positions.get(player.id, len(positions)),
            normalize_search_text(player.display_name),
        ),
    )
    ratings = load_public_ratings(context.session, player_ids)
    return [
        PlayerOption(
            player=player,
            global_rating=ratings[player.id].global_rating,
            category_ratings=ratings[player.id].category_ratings,
            is_recent=player.id in positions and player.id != context.player_id,
        )
        for player in summaries
    ]
