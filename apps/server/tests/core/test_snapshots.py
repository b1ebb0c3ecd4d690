"""A read answers from one snapshot, whatever commits between its queries."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from itertools import count

from sqlalchemy import event

from tests.support.imports import build_csv, import_file, undo_import
from tests.support.players import read_json

# The first query checks the session, and the second finds the request's subject.
QUERY_NUMBER = 3


@contextmanager
def interrupt_next_request(engine, send_request):
    """Complete `send_request` just before query QUERY_NUMBER of the block's request."""
    query_numbers = count(1)

    def run_interruption(**_arguments):
        if next(query_numbers) == QUERY_NUMBER:
            with ThreadPoolExecutor(1) as executor:
                read_json(executor.submit(send_request).result())

    event.listen(engine, "before_cursor_execute", run_interruption, named=True)
    try:
        yield
    finally:
        event.remove(engine, "before_cursor_execute", run_interruption)


def test_league_is_read_whole_while_it_is_deleted(league, engine):
    with interrupt_next_request(engine, lambda: league.admin.delete(league.path)):
        response = league.admin.get(league.path)

    assert read_json(response)["memberCount"] == 4


def test_match_is_read_whole_while_its_import_is_undone(league, engine):
    summary = import_file(league, build_csv("2024-03-17,Ana,Bruno,Carla,Toño,6-1"))
    [match] = read_json(league.admin.get("/matches"))["items"]

    with interrupt_next_request(engine, lambda: undo_import(league, summary)):
        response = league.admin.get(f"/matches/{match['id']}")

    assert read_json(response)["teamB"][1]["displayName"] == "Toño"
