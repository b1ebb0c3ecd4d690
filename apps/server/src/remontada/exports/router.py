import re
from collections.abc import Iterable
from uuid import UUID

from fastapi import APIRouter, Response

from remontada.auth.dependencies import Caller
from remontada.core.errors import declare_errors
from remontada.core.text import normalize_search_text
from remontada.exports.csv_format import CsvRow, encode_csv
from remontada.exports.player_data import build_player_data_rows
from remontada.exports.seasons import build_match_rows, build_standings_rows
from remontada.leagues.access import get_visible_season
from remontada.leagues.errors import SeasonNotFoundError

router = APIRouter(tags=["exports"])

CSV_RESPONSES: dict[int | str, dict[str, object]] = {
    200: {"content": {"text/csv": {"schema": {"type": "string"}}}}
}
SEASON_CSV_RESPONSES = CSV_RESPONSES | declare_errors(SeasonNotFoundError)


def build_csv_response(rows: Iterable[CsvRow], *, title: str) -> Response:
    # Only ASCII letters and digits of the league's and season's names reach the header.
    file_name = "-".join(re.findall("[a-z0-9]+", normalize_search_text(title)))
    headers = {"Content-Disposition": f'attachment; filename="{file_name}.csv"'}
    return Response(encode_csv(rows), media_type="text/csv", headers=headers)


@router.get("/players/me/export", response_class=Response, responses=CSV_RESPONSES)
def export_own_data(caller: Caller) -> Response:
    with caller.begin() as context:
        return build_csv_response(build_player_data_rows(context), title="remontada data")


@router.get(
    "/seasons/{season_id}/exports/matches", response_class=Response, responses=SEASON_CSV_RESPONSES
)
def export_season_matches(season_id: UUID, caller: Caller) -> Response:
    with caller.begin() as context:
        season, league = get_visible_season(
            context.session, season_id=season_id, player_id=context.player_id
        )
        rows = build_match_rows(context, season)
    return build_csv_response(rows, title=f"{league.name} {season.name} matches")


@router.get(
    "/seasons/{season_id}/exports/standings",
    response_class=Response,
    responses=SEASON_CSV_RESPONSES,
)
def export_season_standings(season_id: UUID, caller: Caller) -> Response:
    with caller.begin() as context:
        season, league = get_visible_season(
            context.session, season_id=season_id, player_id=context.player_id
        )
        rows = build_standings_rows(context, season)
    return build_csv_response(rows, title=f"{league.name} {season.name} standings")
