"""Everyone whom a league's spreadsheets can name, each under a name of their own."""

from collections import Counter
from dataclasses import dataclass
from itertools import count
from uuid import UUID

from sqlalchemy import select, union
from sqlalchemy.orm import Session

from remontada.core.localization import Locale
from remontada.core.text import DISPLAY_NAME_RULE, normalize_search_text
from remontada.leagues.memberships import select_member_ids
from remontada.leagues.models import Season, SeasonMember
from remontada.matches.models import Match, MatchPlayer
from remontada.players.models import Player
from remontada.players.summaries import (
    PLAYER_SUMMARY_COLUMNS,
    PlayerSummary,
    build_player_summary,
)


@dataclass(frozen=True)
class RosterEntry:
    player: PlayerSummary
    # The display name, numbered as "Ana (2)" if it would otherwise merge with another on import.
    unique_name: str


def load_roster(session: Session, *, league_id: UUID, locale: Locale) -> dict[UUID, RosterEntry]:
    """Return the members, and those who left matches or standings behind, oldest first."""
    player_ids = union(
        select_member_ids(league_id),
        select(SeasonMember.player_id).join(Season).where(Season.league_id == league_id),
        select(MatchPlayer.player_id)
        .join(Match, Match.id == MatchPlayer.match_id)
        .join(Season, Season.id == Match.season_id)
        .where(Season.league_id == league_id),
    )
    rows = session.execute(
        select(*PLAYER_SUMMARY_COLUMNS)
        .where(Player.id.in_(player_ids))
        .order_by(Player.created_at, Player.id)
    )
    players = [build_player_summary(row, locale) for row in rows]
    unique_names = number_duplicate_names([player.display_name for player in players])
    return {
        player.id: RosterEntry(player, unique_name)
        for player, unique_name in zip(players, unique_names, strict=True)
    }


def number_duplicate_names(names: list[str]) -> list[str]:
    """Number every name that equals another in all but case, accents and spacing."""
    name_counts = Counter(normalize_search_text(name) for name in names)
    numbers = {search_name: count(1) for search_name in name_counts}
    taken_names = set(name_counts)
    unique_names: list[str] = []
    for name in names:
        search_name = normalize_search_text(name)
        unique_name = name
        while name_counts[search_name] > 1 and normalize_search_text(unique_name) in taken_names:
            suffix = f" ({next(numbers[search_name])})"
            # The result must still be a valid guest name.
            unique_name = name[: DISPLAY_NAME_RULE.max_length - len(suffix)].rstrip() + suffix
        taken_names.add(normalize_search_text(unique_name))
        unique_names.append(unique_name)
    return unique_names
