"""What an import would store. The preview shows a plan, and the import writes the same plan."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, time
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select

from remontada.auth.dependencies import RequestContext
from remontada.core.clock import get_current_time
from remontada.core.localization import Locale, LocalizedText
from remontada.exports.results import load_results
from remontada.exports.roster import RosterEntry, load_roster
from remontada.imports.errors import TooManyNamesError
from remontada.imports.names import NameResolver, ResolvedName, load_aliases
from remontada.imports.parsing.row_errors import RowError, RowErrorCode
from remontada.imports.parsing.rows import ParsedRow
from remontada.imports.schemas import ImportRowStatus
from remontada.imports.upload import ParsedUpload
from remontada.leagues.memberships import list_member_ids
from remontada.leagues.models import Season
from remontada.matches.models import RESULT_STATUSES, Match
from remontada.matches.score import SetGames
from remontada.ratings.elo import TEAM_SIZE

# Noon keeps the calendar date for viewers in nearly every other time zone.
IMPORTED_MATCH_TIME = time(12)

_UNANSWERED_QUESTION = LocalizedText(
    en="Answer the questions about this file first.",
    es="Responde primero a las preguntas sobre el archivo.",
)
_UNRESOLVED_NAME = LocalizedText(
    en="Choose who “{name}” is first.", es="Elige primero quién es «{name}»."
)
_ALREADY_IMPORTED = LocalizedText(
    en="The league already has every valid match in this file.",
    es="La liga ya tiene todos los partidos válidos de este archivo.",
)
_NO_VALID_ROW = LocalizedText(
    en="No row can be imported. Check the columns and the refused rows.",
    es="No se puede importar ninguna fila. Revisa las columnas y las filas con error.",
)

# A date, the four players and the score, the same for either order of teams and partners.
_ResultKey = tuple[date | None, tuple[UUID, ...], tuple[SetGames, ...]]


@dataclass(slots=True)
class PlannedRow:
    source: ParsedRow
    names: list[ResolvedName]
    status: ImportRowStatus
    error: RowError | None

    @property
    def player_ids(self) -> list[UUID]:
        return [name.player_id for name in self.names]


@dataclass(frozen=True)
class ImportPlan:
    upload: ParsedUpload
    roster: dict[UUID, RosterEntry]
    member_ids: set[UUID]
    names: dict[str, ResolvedName]
    rows: list[PlannedRow]
    new_rows: list[PlannedRow]
    new_guest_names: dict[UUID, str]
    planned_at: datetime

    def calculate_played_at(self, row: PlannedRow) -> datetime:
        if row.source.played_on is None:
            return self.planned_at
        noon = datetime.combine(row.source.played_on, IMPORTED_MATCH_TIME, self.upload.time_zone)
        return min(noon, self.planned_at)


def build_plan(context: RequestContext, *, league_id: UUID, upload: ParsedUpload) -> ImportPlan:
    session, member_limit = context.session, context.settings.max_league_members
    roster = load_roster(session, league_id=league_id, locale=context.locale)
    resolver = NameResolver(
        roster=roster,
        aliases=load_aliases(session, league_id=league_id),
        choices=upload.options.name_choices,
        locale=context.locale,
    )
    stored_counts = _count_stored_results(context, league_id, upload.time_zone)
    rows = [_plan_row(row, resolver, stored_counts) for row in upload.spreadsheet.rows]
    # Nicknames can be merged, so a file may hold more names than the league has room for.
    if len(resolver.resolved_names) > len(roster) + 2 * member_limit:
        raise TooManyNamesError(limit=member_limit)

    new_rows = [row for row in rows if row.status is ImportRowStatus.NEW]
    new_guest_names: dict[UUID, str] = {}
    for name in (name for row in new_rows for name in row.names):
        if name.guest_name:
            new_guest_names.setdefault(name.player_id, name.guest_name)
    return ImportPlan(
        upload=upload,
        roster=roster,
        member_ids=set(list_member_ids(session, league_id=league_id)),
        names=resolver.resolved_names,
        rows=rows,
        new_rows=new_rows,
        new_guest_names=new_guest_names,
        planned_at=get_current_time(),
    )


def find_blocker(plan: ImportPlan, *, locale: Locale, member_limit: int) -> str | None:
    """Return what the admin must do before the plan can be stored, if anything."""
    if role_problem := plan.upload.spreadsheet.role_problem:
        return role_problem.format_text(locale)
    if any(question.answer is None for question in plan.upload.questions):
        return _UNANSWERED_QUESTION.format_text(locale)
    if unresolved := next((name for name in plan.names.values() if name.error), None):
        return _UNRESOLVED_NAME.format_text(locale, name=unresolved.first_spelling)
    if not plan.new_rows:
        has_duplicates = any(row.status is ImportRowStatus.DUPLICATE for row in plan.rows)
        return (_ALREADY_IMPORTED if has_duplicates else _NO_VALID_ROW).format_text(locale)
    if len(plan.member_ids) + len(plan.new_guest_names) > member_limit:
        return TooManyNamesError(limit=member_limit).format_message(locale)
    return None


def _plan_row(
    row: ParsedRow, resolver: NameResolver, stored_counts: Counter[_ResultKey]
) -> PlannedRow:
    if row.error is not None:
        return PlannedRow(row, [], ImportRowStatus.REFUSED, row.error)
    names = [resolver.resolve_name(spelling) for spelling in row.names]
    player_ids = [name.player_id for name in names]
    for name in names:
        if player_ids.count(name.player_id) > 1:
            error = RowError(RowErrorCode.REPEATED_PLAYER, name.first_spelling)
            return PlannedRow(row, names, ImportRowStatus.REFUSED, error)
    key = _build_result_key(row.played_on, player_ids, row.sets)
    if stored_counts[key] > 0:
        # Each stored match cancels one row only, so that rematches are kept.
        stored_counts[key] -= 1
        return PlannedRow(row, names, ImportRowStatus.DUPLICATE, None)
    return PlannedRow(row, names, ImportRowStatus.NEW, None)


def _count_stored_results(
    context: RequestContext, league_id: UUID, time_zone: ZoneInfo
) -> Counter[_ResultKey]:
    season_ids = select(Season.id).where(Season.league_id == league_id)
    results = load_results(
        context.session, Match.season_id.in_(season_ids), Match.status.in_(RESULT_STATUSES)
    )
    return Counter(
        _build_result_key(
            result.played_at.astimezone(time_zone).date(), result.player_ids, result.sets
        )
        for result in results
    )


def _build_result_key(
    played_on: date | None, player_ids: Sequence[UUID], sets: tuple[SetGames, ...]
) -> _ResultKey:
    team_a, team_b = sorted(player_ids[:TEAM_SIZE]), sorted(player_ids[TEAM_SIZE:])
    if team_a < team_b:
        return played_on, (*team_a, *team_b), sets
    return played_on, (*team_b, *team_a), tuple((games_b, games_a) for games_a, games_b in sets)
