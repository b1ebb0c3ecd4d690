from remontada.auth.dependencies import RequestContext
from remontada.exports.csv_format import CsvRow
from remontada.exports.results import get_time_zone, load_season_results
from remontada.exports.roster import load_roster
from remontada.leagues.models import Season
from remontada.matches.score import format_score
from remontada.rankings.standings import load_all_standings

MATCH_HEADER = (
    "date",
    "team_a_player_1",
    "team_a_player_2",
    "team_b_player_1",
    "team_b_player_2",
    "score",
)
STANDINGS_HEADER = ("rank", "player", "rating", "played", "won", "lost", "game_difference")


def build_match_rows(context: RequestContext, season: Season) -> list[CsvRow]:
    """The rows are in replay order, so that importing them gives the same standings."""
    session = context.session
    # Results first: a player in a match confirmed between the queries is then in the roster.
    results = load_season_results(session, season_id=season.id)
    roster = load_roster(session, league_id=season.league_id, locale=context.locale)
    time_zone = get_time_zone(session, player_id=context.player_id)
    return [
        MATCH_HEADER,
        *(
            (
                result.played_at.astimezone(time_zone).date().isoformat(),
                *(roster[player_id].unique_name for player_id in result.player_ids),
                format_score(result.sets),
            )
            for result in results
        ),
    ]


def build_standings_rows(context: RequestContext, season: Season) -> list[CsvRow]:
    standings = load_all_standings(context.session, season=season, locale=context.locale)
    roster = load_roster(context.session, league_id=season.league_id, locale=context.locale)
    return [
        STANDINGS_HEADER,
        *(
            (
                row.rank,
                roster[row.player.id].unique_name,
                row.rating,
                row.played,
                row.won,
                row.played - row.won,
                row.game_difference,
            )
            for row in standings
            if row.player.id in roster
        ),
    ]
