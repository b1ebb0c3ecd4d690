import pytest

from remontada.imports.errors import SecondTableError
from remontada.imports.parsing.roles import ColumnRole
from tests.support.imports import HEADER, build_csv, parse_file

NAMES = ["Inés", "Toño", "Ana Belén", "Óscar"]
RESULT = ("2026-03-17", NAMES, [(6, 3), (6, 4)])
PLAYERS = "Inés,Toño,Ana Belén,Óscar"
TEAMS = "Inés / Toño,Ana Belén / Óscar"
ROW = f"2026-03-17,{PLAYERS},6-3 6-4"


def assert_read_without_questions(content):
    parsed = parse_file(content)
    assert (parsed.results, parsed.open_questions) == ([RESULT], [])


@pytest.mark.parametrize(
    "header",
    [
        HEADER,
        "FECHA,JUGADOR 1,JUGADOR 2,JUGADOR 3,JUGADOR 4,RESULTADO",
        "playedOn,teamAPlayer1,teamAPlayer2,teamBPlayer1,teamBPlayer2,finalScore",
        "Día,J1,J2,J3,J4,Marcador",
        "Date (yyyy-mm-dd),A1,A2,B1,B2,Result",
        "Fecha,Drive 1,Revés 1,Drive 2,Revés 2,Sets",
        "Fecha,Jugador,Compañero,Rival 1,Rival 2,Resultado",
        "Fecha,Jugador 1,Jugador 2,Jugador 1,Jugador 2,Resultado",
        "Fecha,Pareja 1,,Pareja 2,,Resultado",
        "Fecha,Pareja A,,Pareja B,,Resultado\n,Jugador 1,Jugador 2,Jugador 1,Jugador 2,",
        "Fecha,Ganador 1,Ganador 2,Rival 1,Rival 2,Resultado",
        "Date,Winner 1,Winner 2,Loser 1,Loser 2,Score",
    ],
)
def test_headers_for_one_player_per_column(header):
    assert_read_without_questions(f"{header}\n{ROW}")


@pytest.mark.parametrize(
    ("header", "cells"),
    [
        ("Pareja 1,Pareja 2", TEAMS),
        ("Local,Visitante", "Inés y Toño,Ana Belén y Óscar"),
        ("Home,Away", "Inés and Toño,Ana Belén & Óscar"),
        ("Team 1,Team 2", "Inés - Toño,Ana Belén-Óscar"),
        ("Equipo A,Equipo B", '"Inés, Toño","Ana Belén\nÓscar"'),
        ("Ganadores,Perdedores", "Inés+Toño,Ana Belén+Óscar"),
        ("Team B,Team A", "Ana Belén / Óscar,Inés / Toño"),
        ("Partido", "Inés/Toño vs Ana Belén/Óscar"),
    ],
)
def test_several_players_in_one_cell(header, cells):
    assert_read_without_questions(f"Date,{header},Score\n2026-03-17,{cells},6-3 6-4")


@pytest.mark.parametrize(
    ("header", "cells"),
    [
        ("Set 1,Set 2,Set 3", "6-3,6-4,"),
        ("1er set,2º set,3er set", "6/3,6/4,-"),
        ("Set 2,Set 1", "6-4,6-3"),
        ("Resultado,,", "6-3,6-4,"),
        ("Resultado,Set 1,Set 2", "2-0,6-3,6-4"),
        ("Sets,Resultado", "2-0,6-3 6-4"),
        ("Set 1 A,Set 1 B,Set 2 A,Set 2 B,Set 3 A,Set 3 B", "6,3,6,4,,"),
        ("S1A,S1B,S2A,S2B,S3A,S3B", "6.0,3.0,6.0,4.0,0,0"),
        ("A set 1,A set 2,B set 1,B set 2", "6,6,3,4"),
        ("Set 1,,Set 2,,Set 3,", "6,3,6,4,,"),
        ("Sets A,Sets B,Set 1 local,Set 1 visitante,Set 2 local,Set 2 visitante", "2,0,6,3,6,4"),
    ],
)
def test_score_across_columns(header, cells):
    assert_read_without_questions(f"Date,Team A,Team B,{header}\n2026-03-17,{TEAMS},{cells}")


def test_super_tie_break_in_its_own_column():
    content = f"Team A,Team B,Set 1,Set 2,Súper tie-break\n{TEAMS},6-3,4-6,10-8"

    assert parse_file(content).rows[0].sets == ((6, 3), (4, 6), (1, 0))


def test_columns_in_any_order():
    header, row = (",".join(reversed(line.split(","))) for line in (HEADER, ROW))

    assert_read_without_questions(f"{header}\n{row}")


def test_unrelated_columns_are_ignored():
    assert_read_without_questions(f"Nº,Pista,Hora,{HEADER},Notas\n1,Central,19:30,{ROW},Lluvia")


def test_titles_notes_totals_and_repeated_headers_are_skipped():
    assert_read_without_questions(
        f"Liga 2026\n\n{HEADER}\nJornada 1\n{ROW}\n,,,,,\n{HEADER}\nTotal,,,,,19"
    )


def test_hyphenated_name_survives_an_explicit_separator():
    content = "Team A,Team B,Score\nJean-Luc / Ana,Bea y Pérez-Gil,6-1"

    assert parse_file(content).rows[0].names == ["Jean-Luc", "Ana", "Bea", "Pérez-Gil"]


@pytest.mark.parametrize(
    "content",
    [
        ROW,
        f"Datum,Spieler 1,Spieler 2,Spieler 3,Spieler 4,Ergebnis\n{ROW}",
        f"Fecha,Jugador 1A,Jugador 2A,Jugador 1B,Jugador 2B,Resultado\n{ROW}",
        f"Jornada,Pareja 1,Pareja 2,Resultado\n2026-03-17,{TEAMS},6-3 6-4",
    ],
)
def test_guessed_columns_need_confirmation(content):
    parsed = parse_file(content)

    assert (parsed.results, parsed.open_questions) == ([RESULT], ["columns"])


@pytest.mark.parametrize(
    ("header", "cells"),
    [
        ("Set 1,Set 2 jugado", "6-3,6-4"),
        ("Set 1,Set 2,Set 3,Set 4", "6-3,3-6,6-4,2-6"),
        ("Set 1,Set 2,Tie break", "6-3,3-6,10-4"),
        ("Pareja ganadora,Pareja perdedora,Resultado", f"{TEAMS},6-3"),
    ],
)
def test_relevant_column_is_not_ignored_without_confirmation(header, cells):
    content = f"Fecha,Pareja 1,Pareja 2,{header}\n2026-03-17,{TEAMS},{cells}"

    assert parse_file(content).open_questions == ["columns"]


def test_chosen_roles_replace_the_detected_ones():
    roles = {0: ColumnRole.TEAM_B, 1: ColumnRole.TEAM_A, 2: ColumnRole.SCORE}

    parsed = parse_file(f"Team A,Team B,Score\n{TEAMS},6-1", roles=roles)

    assert parsed.rows[0].names == ["Ana Belén", "Óscar", "Inés", "Toño"]


@pytest.mark.parametrize(
    "content",
    [
        "Player,Played,Won\nAna,4,3",
        "Pareja,Set 1,Set 2\nAna / Bea,6,6\nCelia / Dani,3,4",
        f"Team A,Team B\n{TEAMS}",
    ],
)
def test_table_without_whole_matches_gives_no_rows(content):
    parsed = parse_file(content)

    assert parsed.role_problem is not None
    assert parsed.rows == []


def test_second_table_with_other_columns_is_refused():
    content = build_csv(ROW, "Date,Score,Player 1,Player 2,Player 3,Player 4")

    with pytest.raises(SecondTableError):
        parse_file(content)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (build_csv("2026-03-17,Ana,,Celia,Dani,6-1"), "missing_player"),
        (build_csv("2026-03-17,Ana,#REF!,Celia,Dani,6-1"), "missing_player"),
        (build_csv(f"2026-03-17,{PLAYERS},"), "missing_score"),
        ("Team A,Team B,Score\nJean-Luc-Ana,Bea/Celia,6-1", "unreadable_team"),
        (f"Team A,Team B,Set 1 A,Set 1 B,Set 2 A,Set 2 B\n{TEAMS},6,1,6,", "missing_score"),
        (f"Team A,Team B,Score,Notes\n{TEAMS},6-3, 4-6, 2-6,", "split_score"),
        (f"Team A,Team B,Score,Winner\n{TEAMS},6-3 6-4,B", "winner_mismatch"),
        (f"Team A,Team B,Score,Winner\n{TEAMS},6-3 6-4,Óscar y Ana Belén", "winner_mismatch"),
        (f"Winners,Losers,Score\n{TEAMS},3-6 4-6", "winner_mismatch"),
    ],
)
def test_refusal_names_its_cause(content, expected_code):
    assert parse_file(content).results == [expected_code]


def test_unquoted_commas_at_the_end_of_a_score_are_read_as_its_sets():
    assert_read_without_questions(build_csv(f"2026-03-17,{PLAYERS},6-3, 6-4"))


@pytest.mark.parametrize("delimiter", [";", " "])
def test_row_with_another_delimiter_is_refused_rather_than_skipped(delimiter):
    content = build_csv(ROW, ROW, ROW.replace(",", delimiter))

    assert parse_file(content).results[2] == "missing_player"
