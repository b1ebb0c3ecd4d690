"""Requests generated from the OpenAPI document never produce a server error."""

import json
from urllib.parse import urlencode

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from remontada.application import create_api
from tests.support.guests import add_guest
from tests.support.matches import build_result
from tests.support.scheduling import schedule_match

EXAMPLES_PER_OPERATION = 5

OPERATIONS = [
    result.ok()
    for result in schemathesis.openapi.from_dict(create_api().openapi()).get_all_operations()
]

EXTREME_VALUES = (
    *("", " ", "a\x00b", "ab\ud800", "%_\\", "{name}", "x" * 3000),
    *(-1, 2**31, 2**63, 10**30, 1e308, None, [], {}),
    *("2026-01-01T10:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"),
    "00000000-0000-4000-8000-000000000000",
)


@pytest.fixture
def valid_values(league, pending_match):
    """Values by field name that exist in the database, so that requests pass their lookups."""
    scheduled_match = schedule_match(league.members[:3], league=league)
    result = build_result(league.members, season_id=league.season_id, days_ago=1)
    del result["id"]
    return result | {
        "leagueId": league.id,
        "matchId": pending_match["id"],
        "scheduledMatchId": scheduled_match["id"],
        "playerId": league.members[1].id,
        "playerIds": [member.id for member in league.members],
        "guestId": add_guest(league, "Toni"),
        "inviteCode": league.invite_code,
        "revision": pending_match["revision"],
        "scheduledAt": scheduled_match["scheduledAt"],
        "clubId": None,
        "homeClubId": None,
        "cursor": None,
        "limit": 2,
    }


def generate_requests(operation):
    requests = []

    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy())
    def collect_request(case):
        is_json = case.media_type == "application/json"
        requests.append(
            {
                "path": dict(case.path_parameters or {}),
                "query": dict(case.query or {}),
                "body": case.body if is_json else {},
            }
        )

    collect_request()
    return requests


def insert_valid_values(request, valid_values):
    return {
        location: {name: valid_values.get(name, value) for name, value in values.items()}
        for location, values in request.items()
    }


def insert_extreme_values(operation, request):
    """Return a copy of `request` for each query or body field and each extreme value."""
    names_by_location = {
        "query": [parameter.name for parameter in operation.query],
        "body": list(request["body"]),
    }
    return [
        request | {location: request[location] | {name: value}}
        for location, names in names_by_location.items()
        for name in names
        for value in EXTREME_VALUES
    ]


def send_request(player, operation, request):
    query = {name: value for name, value in request["query"].items() if value is not None}
    return player.request(
        operation.method,
        f"{operation.path.format(**request['path'])}?{urlencode(query, errors='surrogatepass')}",
        content=json.dumps(request["body"]),
        headers={"Content-Type": "application/json"},
    )


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_no_request_answers_with_a_server_error(operation, league, valid_values):
    if operation.path.startswith("/scheduled-matches"):
        valid_values["matchId"] = valid_values["scheduledMatchId"]
    generated_requests = generate_requests(operation)
    valid_requests = [insert_valid_values(request, valid_values) for request in generated_requests]
    fullest_request = max(valid_requests, key=lambda request: len(request["body"]))
    extreme_requests = insert_extreme_values(operation, fullest_request)

    for request in [*generated_requests, *extreme_requests, *valid_requests]:
        assert send_request(league.admin, operation, request).status_code < 500, request
