from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import func, select, tuple_

from remontada.auth.dependencies import RequestContext
from remontada.core.pagination import CreationCursor, PageRequest
from remontada.core.text import build_contains_pattern
from remontada.friendships.lists import fetch_player_page
from remontada.guests.claims import has_results, select_claims
from remontada.guests.models import GuestClaim
from remontada.guests.schemas import Guest, GuestClaimPage, GuestClaimView, GuestPage
from remontada.guests.service import build_guest_filter
from remontada.matches.models import Match, MatchPlayer, MatchStatus
from remontada.players.models import Player
from remontada.players.summaries import build_player_summary, load_player_summaries


def list_guests(
    context: RequestContext, *, league_id: UUID, query: str, page: PageRequest
) -> GuestPage:
    session = context.session
    guests, next_cursor = fetch_player_page(
        session,
        build_guest_filter(league_id),
        Player.search_name.like(build_contains_pattern(query)),
        page=page,
    )
    own_claims = session.scalars(
        select_claims(league_id).where(GuestClaim.claimant_id == context.player_id)
    ).all()
    return GuestPage(
        items=build_guests(context, guests),
        next_cursor=next_cursor,
        can_claim=not has_results(session, league_id=league_id, player_id=context.player_id),
        viewer_claim=next(iter(build_claim_views(context, own_claims)), None),
    )


def list_claims(context: RequestContext, *, league_id: UUID, page: PageRequest) -> GuestClaimPage:
    statement = (
        select_claims(league_id)
        .order_by(GuestClaim.created_at, GuestClaim.id)
        .limit(page.fetch_limit)
    )
    if cursor := page.decode_cursor(CreationCursor):
        position = tuple_(GuestClaim.created_at, GuestClaim.id)
        statement = statement.where(position > (cursor.created_at, cursor.id))
    claims, next_cursor = page.split_rows(
        context.session.scalars(statement).all(),
        lambda claim: CreationCursor(created_at=claim.created_at, id=claim.id),
    )
    return GuestClaimPage(items=build_claim_views(context, claims), next_cursor=next_cursor)


def build_guests(context: RequestContext, guests: Sequence[Player]) -> list[Guest]:
    match_counts = _count_matches(context, [guest.id for guest in guests])
    return [
        Guest(
            player=build_player_summary(guest, context.locale), match_count=match_counts[guest.id]
        )
        for guest in guests
    ]


def build_claim_views(
    context: RequestContext, claims: Sequence[GuestClaim]
) -> list[GuestClaimView]:
    if not claims:
        return []
    guest_ids = [claim.guest_id for claim in claims]
    match_counts = _count_matches(context, guest_ids)
    players = load_player_summaries(
        context.session, [*guest_ids, *(claim.claimant_id for claim in claims)], context.locale
    )
    return [
        GuestClaimView(
            id=claim.id,
            guest=Guest(player=players[claim.guest_id], match_count=match_counts[claim.guest_id]),
            claimant=players[claim.claimant_id],
            created_at=claim.created_at,
        )
        for claim in claims
    ]


def _count_matches(context: RequestContext, guest_ids: Collection[UUID]) -> dict[UUID, int]:
    rows = context.session.execute(
        select(MatchPlayer.player_id, func.count().label("match_count"))
        .join(Match, Match.id == MatchPlayer.match_id)
        .where(MatchPlayer.player_id.in_(guest_ids), Match.status == MatchStatus.CONFIRMED)
        .group_by(MatchPlayer.player_id)
    )
    return dict.fromkeys(guest_ids, 0) | {row.player_id: row.match_count for row in rows}
