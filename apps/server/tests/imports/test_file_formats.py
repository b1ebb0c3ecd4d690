import io
import tracemalloc
from contextlib import suppress
from datetime import date
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from remontada.core.errors import ApiError
from remontada.imports import errors
from remontada.matches.score import find_score_error
from tests.support.imports import HEADER, build_csv, build_workbook, parse_file

NAMES = ["Inés", "Toño", "Ana Belén", "Óscar"]
RESULT = ("2026-03-17", NAMES, [(6, 3), (6, 4)])
ROW = f"2026-03-17,{','.join(NAMES)},6-3 6-4"
SHEET = [HEADER.split(","), [date(2026, 3, 17), *NAMES, "6-3 6-4"]]
SHEET_PART = "xl/worksheets/sheet1.xml"


def replace_part(workbook, part_name, rewrite):
    output = io.BytesIO()
    with ZipFile(io.BytesIO(workbook)) as source, ZipFile(output, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            content = source.read(name)
            target.writestr(name, rewrite(content) if name == part_name else content)
    return output.getvalue()


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
def test_encodings(encoding):
    assert parse_file(build_csv(ROW).encode(encoding)).results == [RESULT]


@pytest.mark.parametrize("delimiter", [";", "\t", "|", " ; "])
def test_delimiters(delimiter):
    content = build_csv(ROW).replace(",", delimiter).replace("6-3 6-4", "6-3, 6-4")

    assert parse_file(content).results == [RESULT]


@pytest.mark.parametrize("line_ending", ["\r\n", "\r"])
def test_line_endings(line_ending):
    assert parse_file(build_csv(ROW).replace("\n", line_ending)).results == [RESULT]


def test_invisible_characters_and_decomposed_accents_are_cleaned():
    row = ROW.replace("Inés", "\u200bIne\u0301s ").replace("Ana Belén", "Ana\xa0 Belén")

    assert parse_file(build_csv(row)).results == [RESULT]


def test_line_numbers_count_blank_lines_and_multiline_cells():
    content = f'{HEADER},notes\n\n{ROW},"two\nlines"\n{ROW}'

    assert [row.line_number for row in parse_file(content).rows] == [3, 5]


def test_unclosed_quote_is_refused_with_its_line():
    with pytest.raises(errors.UnclosedQuoteError) as refusal:
        parse_file(f'{HEADER},notes\n{ROW},"rain\n{ROW},\n')

    assert refusal.value.values == {"line_number": 2}


@pytest.mark.parametrize("content", ["", "\n\n", HEADER])
def test_file_without_rows_is_refused(content):
    with pytest.raises(errors.EmptyFileError):
        parse_file(content)


@pytest.mark.parametrize(
    "content",
    [
        b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1" + bytes(range(256)),
        b"\x89PNG\r\n\x1a\n" + bytes(range(255, 0, -1)),
        b"PK\x03\x04 truncated",
    ],
)
def test_other_file_types_are_refused(content):
    with pytest.raises(errors.UnreadableFileError):
        parse_file(content)


def test_rows_beyond_the_limit_are_refused():
    with pytest.raises(errors.TooManyRowsError):
        parse_file(build_csv(ROW, ROW, ROW), row_limit=2)


def test_workbook_with_date_cells():
    assert parse_file(build_workbook(Results=SHEET)).results == [RESULT]


def test_workbook_score_that_became_a_date_is_refused():
    sheet = [*SHEET, [date(2026, 3, 17), *NAMES, date(2026, 3, 6)]]

    assert parse_file(build_workbook(Results=sheet)).results == [RESULT, "score_is_date"]


def test_only_sheet_with_results_is_chosen():
    parsed = parse_file(build_workbook(Table=[["Player", "Points"], ["Ana", 3]], Results=SHEET))

    assert (parsed.results, parsed.open_questions) == ([RESULT], [])


def test_several_sheets_with_results_wait_for_an_answer():
    assert parse_file(build_workbook(Spring=SHEET, Autumn=SHEET)).open_questions == ["sheet"]


def test_answer_selects_the_sheet():
    workbook = build_workbook(Spring=SHEET, Autumn=[*SHEET, SHEET[1]])

    assert len(parse_file(workbook, sheet="Autumn").rows) == 2


def test_workbook_with_wrong_stored_dimensions_is_read_whole():
    workbook = replace_part(
        build_workbook(Results=SHEET), SHEET_PART, lambda xml: xml.replace(b"A1:F2", b"A1:A1")
    )

    assert parse_file(workbook).results == [RESULT]


@pytest.mark.parametrize(
    ("part_name", "marker", "filler", "filler_count"),
    [
        (SHEET_PART, b"</sheetData>", b" ", 30_000_000),
        (SHEET_PART, b"</row>", b"<c/>", 600_000),
        ("xl/styles.xml", b"</cellXfs>", b"<xf/>", 60_000),
    ],
)
def test_highly_compressed_workbook_is_refused_with_bounded_memory(
    part_name, marker, filler, filler_count
):
    workbook = replace_part(
        build_workbook(Results=SHEET),
        part_name,
        lambda xml: xml.replace(marker, filler * filler_count + marker),
    )

    tracemalloc.start()
    with pytest.raises(errors.WorkbookTooLargeError):
        parse_file(workbook)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < 20_000_000


def test_workbook_with_xml_entities_is_refused():
    entities = b'<!DOCTYPE worksheet [<!ENTITY name "Ana">]><worksheet'
    workbook = replace_part(
        build_workbook(Results=SHEET), SHEET_PART, lambda xml: xml.replace(b"<worksheet", entities)
    )

    with pytest.raises(errors.UnreadableFileError):
        parse_file(workbook)


def assert_valid_or_refused(content):
    with suppress(ApiError):
        for row in parse_file(content).rows:
            assert row.error or (len(row.names), find_score_error(row.sets)) == (4, None)


CELLS = st.text(max_size=6) | st.sampled_from(
    [
        *HEADER.split(","),
        *ROW.split(","),
        *["", "", "Pareja 1", "Pareja 2", "Set 1", "Set 2 B", "Winner", "Partido", "STB", "A"],
        *["Ana/Bea", "Ana/Bea vs Celia/Dani", "6", "7", "0/0/00", "1/2", "30 feb", "99999", '"'],
    ]
)


@given(st.lists(st.lists(CELLS, max_size=8), max_size=5), st.sampled_from([HEADER, "", ROW]))
def test_any_table_gives_valid_rows_or_refusals(rows, first_line):
    assert_valid_or_refused("\n".join([first_line, *(",".join(row) for row in rows)]))


@given(st.sampled_from([build_csv(ROW).encode(), build_workbook(Results=SHEET)]), st.data())
def test_any_corruption_gives_valid_rows_or_refusals(content, data):
    position = int(data.draw(st.floats(0, 1)) * len(content))
    inserted = data.draw(st.binary(min_size=1, max_size=8))

    assert_valid_or_refused(content[:position] + inserted + content[position + len(inserted) :])
