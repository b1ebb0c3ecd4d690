from collections.abc import Iterable
from typing import Protocol
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from remontada.core.localization import Locale, LocalizedText
from remontada.core.schemas import ApiModel
from remontada.core.statements import build_ids_filter
from remontada.players.models import Player, PlayerKind

FORMER_PLAYER_NAME = LocalizedText(en="Former player", es="Exjugador")
UNNAMED_PLAYER_NAME = LocalizedText(en="New player", es="Nuevo jugador")

PLAYER_SUMMARY_COLUMNS = (Player.id, Player.kind, Player.display_name, Player.photo_key)

SUMMARIES_QUERY = select(*PLAYER_SUMMARY_COLUMNS).where(build_ids_filter(Player.id, "player_ids"))


class PlayerSummary(ApiModel):
    id: UUID
    display_name: str
    photo_url: str | None
    kind: PlayerKind


class PlayerSummarySource(Protocol):
    """A Player, or a row that includes PLAYER_SUMMARY_COLUMNS."""

    @property
    def id(self) -> UUID: ...
    @property
    def kind(self) -> PlayerKind: ...
    @property
    def display_name(self) -> str | None: ...
    @property
    def photo_key(self) -> str | None: ...


def build_photo_url(photo_key: str | None) -> str | None:
    """Return a path relative to the API's address."""
    return f"/photos/{photo_key}" if photo_key else None


def format_player_name(display_name: str | None, kind: PlayerKind, locale: Locale) -> str:
    if kind == PlayerKind.FORMER:
        return FORMER_PLAYER_NAME.format_text(locale)
    return display_name or UNNAMED_PLAYER_NAME.format_text(locale)


def build_player_fields(player: PlayerSummarySource, locale: Locale) -> dict[str, object]:
    """Return the fields of a PlayerSummary, for a model that validates many of them at once."""
    return {
        "id": player.id,
        "display_name": format_player_name(player.display_name, player.kind, locale),
        "photo_url": build_photo_url(player.photo_key),
        "kind": player.kind,
    }


def build_player_summary(player: PlayerSummarySource, locale: Locale) -> PlayerSummary:
    return PlayerSummary.model_validate(build_player_fields(player, locale))


def load_player_summaries(
    session: Session, player_ids: Iterable[UUID | None], locale: Locale
) -> dict[UUID, PlayerSummary]:
    distinct_ids = {player_id for player_id in player_ids if player_id is not None}
    if not distinct_ids:
        return {}
    rows = session.execute(SUMMARIES_QUERY, {"player_ids": list(distinct_ids)})
    return {row.id: build_player_summary(row, locale) for row in rows}
