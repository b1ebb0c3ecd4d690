import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select, tuple_, union_all
from sqlalchemy.orm import Session

from remontada.auth.dependencies import RequestContext
from remontada.clubs.summaries import load_club_summaries
from remontada.core.pagination import Cursor, PageRequest
from remontada.core.text import build_contains_pattern, escape_like_text, normalize_search_text
from remontada.friendships.models import Block, Friendship, FriendshipStatus
from remontada.friendships.queries import (
    load_friendship_states,
    select_blocked_ids,
    select_friend_ids,
)
from remontada.friendships.schemas import BlockedPlayerPage, PlayerListItem, PlayerPage
from remontada.players.models import HAS_RARE_CHARACTER, RARE_CHARACTER_PATTERN, Player, PlayerKind
from remontada.players.summaries import build_player_summary
from remontada.ratings.queries import load_public_ratings

TRIGRAM_LENGTH = 3


class NameCursor(Cursor):
    search_name: str
    id: UUID


def fetch_player_page(
    session: Session, *filters: ColumnElement[bool], page: PageRequest
) -> tuple[list[Player], str | None]:
    """Return one page of the players that match `filters`, by name, and the next cursor."""
    cursor = page.decode_cursor(NameCursor)
    players = _fetch_players(session, *filters, after=cursor, limit=page.fetch_limit)
    return page.split_rows(players, _build_cursor)


def search_players(context: RequestContext, *, query: str, page: PageRequest) -> PlayerPage:
    """List the other accounts whose name matches every word of `query`, except blocked ones.

    Names that start with `query` come first. They are also one index range, so a common first
    name costs the same wherever it sorts.
    """
    prefix = normalize_search_text(query)
    if not prefix:
        return PlayerPage(items=[], next_cursor=None)
    has_prefix = Player.search_name.like(f"{escape_like_text(prefix)}%")
    is_searchable = and_(
        Player.kind == PlayerKind.ACCOUNT,
        Player.id != context.player_id,
        Player.id.not_in(select_blocked_ids(context.player_id)),
    )
    cursor = page.decode_cursor(NameCursor)
    players: list[Player] = []
    if cursor is None or cursor.search_name.startswith(prefix):
        players = _fetch_players(
            context.session, is_searchable, has_prefix, after=cursor, limit=page.fetch_limit
        )
        cursor = None
    if missing_count := page.fetch_limit - len(players):
        word_filters = map(_build_word_filter, prefix.split())
        players += _fetch_players(
            context.session,
            is_searchable,
            ~has_prefix,
            *word_filters,
            after=cursor,
            limit=missing_count,
        )
    players, next_cursor = page.split_rows(players, _build_cursor)
    return PlayerPage(items=_build_list_items(context, players), next_cursor=next_cursor)


def list_friends(context: RequestContext, *, page: PageRequest) -> PlayerPage:
    is_friend = Player.id.in_(select_friend_ids(context.player_id))
    return _build_player_page(context, is_friend, page=page)


def list_friend_requests(context: RequestContext, *, page: PageRequest) -> PlayerPage:
    is_pending = Friendship.status == FriendshipStatus.PENDING
    player_ids = union_all(
        select(Friendship.requester_id).where(
            Friendship.addressee_id == context.player_id, is_pending
        ),
        select(Friendship.addressee_id).where(
            Friendship.requester_id == context.player_id, is_pending
        ),
    )
    return _build_player_page(context, Player.id.in_(player_ids), page=page)


def list_incoming_requests(context: RequestContext, *, limit: int) -> list[PlayerListItem]:
    """The players behind the newest `limit` requests that await the viewer's answer."""
    players = context.session.scalars(
        select(Player)
        .join(Friendship, Friendship.requester_id == Player.id)
        .where(
            Friendship.addressee_id == context.player_id,
            Friendship.status == FriendshipStatus.PENDING,
        )
        .order_by(Friendship.created_at.desc())
        .limit(limit)
    ).all()
    return _build_list_items(context, players)


def list_blocks(context: RequestContext, *, page: PageRequest) -> BlockedPlayerPage:
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == context.player_id)
    players, next_cursor = fetch_player_page(context.session, Player.id.in_(blocked_ids), page=page)
    items = [build_player_summary(player, context.locale) for player in players]
    return BlockedPlayerPage(items=items, next_cursor=next_cursor)


def _fetch_players(
    session: Session, *filters: ColumnElement[bool], after: NameCursor | None, limit: int
) -> list[Player]:
    sort_key = (Player.search_name, Player.id)
    statement = select(Player).where(*filters).order_by(*sort_key).limit(limit)
    if after is not None:
        statement = statement.where(tuple_(*sort_key) > (after.search_name, after.id))
    return list(session.scalars(statement))


def _build_cursor(player: Player) -> NameCursor:
    return NameCursor(search_name=player.search_name, id=player.id)


def _build_word_filter(word: str) -> ColumnElement[bool]:
    # '%li%' has no trigram and would scan every player. At the start of a word it has two, so
    # a short query matches there only.
    if len(word) < TRIGRAM_LENGTH and word.isalnum():
        return or_(Player.search_name.like(f"{word}%"), Player.search_name.like(f"% {word}%"))
    contains_word = Player.search_name.like(build_contains_pattern(word))
    # Punctuation has no trigram either, but few names have any, and a partial index lists them.
    if re.search(RARE_CHARACTER_PATTERN, word):
        return and_(contains_word, HAS_RARE_CHARACTER)
    return contains_word


def _build_player_page(
    context: RequestContext, is_listed: ColumnElement[bool], *, page: PageRequest
) -> PlayerPage:
    players, next_cursor = fetch_player_page(context.session, is_listed, page=page)
    return PlayerPage(items=_build_list_items(context, players), next_cursor=next_cursor)


def _build_list_items(context: RequestContext, players: Sequence[Player]) -> list[PlayerListItem]:
    if not players:
        return []
    player_ids = [player.id for player in players]
    ratings = load_public_ratings(context.session, player_ids)
    clubs = load_club_summaries(context.session, [player.home_club_id for player in players])
    states = load_friendship_states(
        context.session, viewer_id=context.player_id, player_ids=player_ids
    )
    return [
        PlayerListItem(
            **dict(build_player_summary(player, context.locale)),
            level=player.level,
            club_name=clubs[player.home_club_id].name if player.home_club_id in clubs else None,
            global_rating=ratings[player.id].global_rating,
            category_ratings=ratings[player.id].category_ratings,
            friendship=states[player.id],
        )
        for player in players
    ]
