from collections import Counter, defaultdict
from collections.abc import Iterator
from uuid import UUID

from remontada.auth.dependencies import RequestContext
from remontada.core.localization import Locale
from remontada.core.text import normalize_search_text
from remontada.exports.results import StoredResult, load_season_results
from remontada.imports.parsing.questions import Question
from remontada.imports.parsing.roles import ColumnRole
from remontada.imports.parsing.words import split_words
from remontada.imports.plan import ImportPlan, PlannedRow, find_blocker
from remontada.imports.schemas import (
    ImportChoice,
    ImportColumn,
    ImportName,
    ImportPreview,
    ImportQuestion,
    ImportRow,
    ImportRowStatus,
    ImportStanding,
)
from remontada.leagues.seasons import get_active_season
from remontada.matches.schemas import SetScore
from remontada.matches.score import calculate_result
from remontada.ratings.elo import TEAM_SIZE
from remontada.ratings.replay import simulate_season

COLUMN_SAMPLE_COUNT = 3
MAX_SUGGESTION_COUNT = 3
# Enough to suggest "Lucía" for "Luci", and "Fernando" for "Fer".
SUGGESTION_PREFIX_LENGTH = 3


def build_preview(context: RequestContext, *, league_id: UUID, plan: ImportPlan) -> ImportPreview:
    locale, spreadsheet = context.locale, plan.upload.spreadsheet
    status_counts = Counter(row.status for row in plan.rows)
    dates = [row.source.played_on for row in plan.new_rows if row.source.played_on]
    players = [entry.player for entry in plan.roster.values()]
    return ImportPreview(
        blocker=find_blocker(plan, locale=locale, member_limit=context.settings.max_league_members),
        questions=[_build_question(question) for question in plan.upload.questions],
        columns=[
            ImportColumn(
                index=column.index,
                header=column.header,
                samples=column.samples[:COLUMN_SAMPLE_COUNT],
                role=spreadsheet.roles.get(column.index, ColumnRole.IGNORED),
            )
            for column in spreadsheet.columns
        ],
        column_error=spreadsheet.role_problem.format_text(locale)
        if spreadsheet.role_problem
        else None,
        new_match_count=status_counts[ImportRowStatus.NEW],
        duplicate_count=status_counts[ImportRowStatus.DUPLICATE],
        refused_count=status_counts[ImportRowStatus.REFUSED],
        new_guest_count=len(plan.new_guest_names),
        first_played_on=min(dates, default=None),
        last_played_on=max(dates, default=None),
        names=_build_names(plan),
        players=sorted(players, key=lambda player: normalize_search_text(player.display_name)),
        rows=[_build_row(row, locale) for row in _select_rows(plan)],
        standings=_build_standings(context, league_id, plan),
    )


def _build_question(question: Question) -> ImportQuestion:
    return ImportQuestion(
        kind=question.kind,
        message=question.message,
        choices=[
            ImportChoice(value=value, label=label) for value, label in question.choices.items()
        ],
        answer=question.answer,
    )


def _build_names(plan: ImportPlan) -> list[ImportName]:
    row_counts = Counter(name.first_spelling for row in plan.rows for name in row.names)
    member_ids_by_prefix: dict[str, list[UUID]] = defaultdict(list)
    for player_id, entry in plan.roster.items():
        for prefix in _get_word_prefixes(entry.player.display_name):
            member_ids_by_prefix[prefix].append(player_id)

    names: list[ImportName] = []
    for _, name in sorted(plan.names.items()):
        matched_entry = plan.roster.get(name.player_id)
        shared_prefix_counts = Counter(
            player_id
            for prefix in ([] if matched_entry else _get_word_prefixes(name.first_spelling))
            for player_id in member_ids_by_prefix[prefix]
        )
        suggestions = shared_prefix_counts.most_common(MAX_SUGGESTION_COUNT)
        names.append(
            ImportName(
                name=name.first_spelling,
                row_count=row_counts[name.first_spelling],
                player=matched_entry.player if matched_entry else None,
                guest_name=plan.new_guest_names.get(name.player_id, name.guest_name),
                error=name.error,
                suggested_player_ids=[player_id for player_id, _ in suggestions],
            )
        )
    return names


def _get_word_prefixes(name: str) -> list[str]:
    return sorted({word[:SUGGESTION_PREFIX_LENGTH] for word in split_words(name) if word.isalpha()})


def _select_rows(plan: ImportPlan) -> Iterator[PlannedRow]:
    row_limit = plan.upload.options.row_limit
    remaining_count = len(plan.rows) if row_limit is None else row_limit
    for row in plan.rows:
        if row.error is not None:
            yield row
        elif remaining_count > 0:
            remaining_count -= 1
            yield row


def _build_row(row: PlannedRow, locale: Locale) -> ImportRow:
    names = [name.first_spelling for name in row.names] or row.source.names
    return ImportRow(
        line_number=row.source.line_number,
        status=row.status,
        played_on=row.source.played_on,
        team_a=names[:TEAM_SIZE],
        team_b=names[TEAM_SIZE:],
        sets=[SetScore(a=games_a, b=games_b) for games_a, games_b in row.source.sets],
        error=row.error.format_message(locale) if row.error else None,
        error_code=row.error.code if row.error else None,
    )


def _build_standings(
    context: RequestContext, league_id: UUID, plan: ImportPlan
) -> list[ImportStanding]:
    """Return the ranked rows that the target season would have after the import."""
    results: list[StoredResult] = []
    hidden_ids: set[UUID] = set()
    if plan.upload.options.past_season_name is None:
        season = get_active_season(context.session, league_id=league_id)
        results = load_season_results(context.session, season_id=season.id)
        hidden_ids = plan.roster.keys() - plan.member_ids
    results += [
        StoredResult(plan.calculate_played_at(row), row.player_ids, row.source.sets)
        for row in plan.new_rows
    ]
    # The sort is stable, and new rows are created last, so this is the replay order.
    results.sort(key=lambda result: result.played_at)
    totals = simulate_season(
        (result.player_ids, calculate_result(result.sets)) for result in results
    )

    names = (
        {name.player_id: name.first_spelling for name in plan.names.values()}
        | plan.new_guest_names
        | {player_id: entry.player.display_name for player_id, entry in plan.roster.items()}
    )
    ordered_ids = sorted(
        (totals.keys() & names.keys()) - hidden_ids,
        key=lambda player_id: (
            -totals[player_id].rating,
            -totals[player_id].won,
            -totals[player_id].game_difference,
            normalize_search_text(names[player_id]),
        ),
    )
    ranks_by_rating: dict[int, int] = {}
    return [
        ImportStanding(
            rank=ranks_by_rating.setdefault(totals[player_id].rating, position),
            name=names[player_id],
            player=plan.roster[player_id].player if player_id in plan.roster else None,
            rating=totals[player_id].rating,
            played=totals[player_id].played,
            won=totals[player_id].won,
            game_difference=totals[player_id].game_difference,
        )
        for position, player_id in enumerate(ordered_ids, start=1)
    ]
