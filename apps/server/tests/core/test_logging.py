import json
import logging

import pytest
import structlog

from remontada.core.logging import configure_logging


@pytest.fixture
def capture_logs(capsys, monkeypatch):
    """Returns a function that runs an action under the production logging configuration."""
    root_logger = logging.getLogger()
    previous_level = root_logger.level
    monkeypatch.setattr(root_logger, "handlers", [])

    def run_and_capture(action):
        configure_logging("INFO", structlog.processors.JSONRenderer())
        result = action()
        return result, [json.loads(line) for line in capsys.readouterr().out.splitlines()]

    yield run_and_capture
    root_logger.setLevel(previous_level)


def find_request_record(records):
    return next(record for record in records if record["event"] == "request")


def test_request_is_logged_with_the_id_in_its_response(client, capture_logs):
    response, records = capture_logs(lambda: client.get("/health"))

    assert find_request_record(records)["request_id"] == response.headers["x-request-id"]


def test_request_is_logged_by_route_template(client, capture_logs):
    _, records = capture_logs(lambda: client.get("/photos/private-key?query=private"))

    record = find_request_record(records)
    assert (record["route"], record["status"]) == ("/photos/{key}", 404)
    assert "private" not in json.dumps(record)


@pytest.mark.parametrize(
    ("message", "secret"),
    [
        ('"WebSocket /ws?token=abc.def" [accepted]', "abc.def"),
        ("GET /join/K7M2Q9XD", "K7M2Q9XD"),
        ("Bearer eyJhbGciOiJ9.eyJzdWIi.c2ln", "eyJzdWIi"),
        ("550 <lucia+padel@example.com> unknown", "lucia"),
        ("duplicate key\nDETAIL:  Key (invite_code)=(K7M2Q9XD) already exists.", "K7M2Q9XD"),
    ],
)
def test_library_messages_and_tracebacks_are_redacted(capture_logs, message, secret):
    library_logger = logging.getLogger("uvicorn.error")

    _, [record] = capture_logs(lambda: library_logger.error(message, exc_info=OSError(message)))

    assert "[redacted]" in record["exception"]
    assert secret not in json.dumps(record)
