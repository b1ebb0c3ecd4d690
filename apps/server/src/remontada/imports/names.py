"""Decides which player each name in a file stands for."""

from collections import defaultdict
from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import Session

from remontada.core.errors import InvalidValueError
from remontada.core.localization import Locale, LocalizedText
from remontada.core.text import DISPLAY_NAME_RULE, normalize_search_text
from remontada.exports.roster import RosterEntry
from remontada.guests.errors import GuestNameTakenError
from remontada.guests.models import PlayerAlias
from remontada.imports.errors import ImportPlayerNotFoundError
from remontada.imports.models import MatchImport
from remontada.imports.schemas import ImportNameChoice

_AMBIGUOUS_NAME = LocalizedText(
    en="Several players in the league have this name. Choose one.",
    es="Hay varios jugadores de la liga con este nombre. Elige uno.",
)


@dataclass
class ResolvedName:
    """`player_id` is a fresh id unless the name is that of an existing player."""

    first_spelling: str
    player_id: UUID
    guest_name: str | None = None
    error: str | None = None


def load_aliases(session: Session, *, league_id: UUID) -> dict[str, UUID]:
    """Return the player that each name stood for in the latest import that used it."""
    rows = session.execute(
        select(PlayerAlias.search_name, PlayerAlias.player_id)
        .join(MatchImport, MatchImport.id == PlayerAlias.import_id)
        .where(MatchImport.league_id == league_id)
        .order_by(MatchImport.created_at)
    )
    return {row.search_name: row.player_id for row in rows}


class NameResolver:
    """Tries the admin's choice, earlier imports and the league's names, then makes a guest."""

    def __init__(
        self,
        *,
        roster: Mapping[UUID, RosterEntry],
        aliases: Mapping[str, UUID],
        choices: Iterable[ImportNameChoice],
        locale: Locale,
    ) -> None:
        self._roster = roster
        self._locale = locale
        self._choices = {normalize_search_text(choice.name): choice for choice in choices}
        self._display_names = {
            normalize_search_text(entry.player.display_name) for entry in roster.values()
        }
        self._known_ids = {
            normalize_search_text(entry.unique_name): player_id
            for player_id, entry in roster.items()
        } | {name: player_id for name, player_id in aliases.items() if player_id in roster}
        self._guest_ids: dict[str, UUID] = defaultdict(uuid4)
        self._names_by_spelling: dict[str, ResolvedName] = {}
        # Keyed by the normalised name, in order of first appearance.
        self.resolved_names: dict[str, ResolvedName] = {}

    def resolve_name(self, spelling: str) -> ResolvedName:
        if spelling not in self._names_by_spelling:
            search_name = normalize_search_text(spelling)
            if search_name not in self.resolved_names:
                self.resolved_names[search_name] = self._find_player(spelling, search_name)
            self._names_by_spelling[spelling] = self.resolved_names[search_name]
        return self._names_by_spelling[spelling]

    def _find_player(self, spelling: str, search_name: str) -> ResolvedName:
        choice = self._choices.get(search_name)
        if choice and choice.player_id:
            if choice.player_id not in self._roster:
                raise ImportPlayerNotFoundError(name=spelling)
            return ResolvedName(spelling, choice.player_id)
        if choice and choice.guest_name:
            return self._plan_guest(spelling, choice.guest_name)
        if search_name in self._known_ids:
            return ResolvedName(spelling, self._known_ids[search_name])
        if search_name in self._display_names:
            return ResolvedName(spelling, uuid4(), error=_AMBIGUOUS_NAME.format_text(self._locale))
        return self._plan_guest(spelling, spelling)

    def _plan_guest(self, spelling: str, guest_name: str) -> ResolvedName:
        search_name = normalize_search_text(guest_name)
        if search_name in self._display_names:
            error = GuestNameTakenError().format_message(self._locale)
            return ResolvedName(spelling, uuid4(), error=error)
        try:
            valid_name = DISPLAY_NAME_RULE.normalize_text(guest_name)
        except InvalidValueError as invalid:
            error = invalid.message.format_text(self._locale, **invalid.values)
            return ResolvedName(spelling, uuid4(), error=error)
        return ResolvedName(spelling, self._guest_ids[search_name], guest_name=valid_name)
