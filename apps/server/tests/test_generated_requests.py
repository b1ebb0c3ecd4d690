"""Requests generated from the OpenAPI document never produce a server error.

Each operation starts from a request that succeeds, so that a changed field reaches its service.
"""

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from tests.authorization.cases import CASES
from tests.authorization.policies import ALLOWED
from tests.authorization.requests import OPENAPI, ROUTES, build_request, send_request
from tests.authorization.scenario import Role, build_scenario
from tests.support.database import delete_all_rows

EXAMPLES_PER_OPERATION = 5
UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"
EXTREME_VALUES = (
    *("", " ", "a\x00b", "ab\ud800", "%_\\", "{name}", "x" * 3000, UNKNOWN_ID),
    *(-1, 2**31, 2**63, 10**30, 1e308, None, [], {}),
    *("2026-01-01T10:00:00", "0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"),
)


@pytest.fixture(scope="module")
def scenario(application, running_client):
    delete_all_rows(application.state.engine)
    return build_scenario(running_client, "public")


@pytest.fixture(scope="module")
def schema():
    return schemathesis.openapi.from_dict(OPENAPI)


def find_allowed_call(operation_id):
    """Return a case of the operation, and a role for which it succeeds."""
    return next(
        (case, role)
        for case in CASES
        for role in reversed(Role)
        if case.operation_id == operation_id and case.policy.get_statuses("public")[role] == ALLOWED
    )


def generate_fields(operation):
    """Return seeded examples of the operation's query and body, by location."""
    examples = []

    @settings(
        max_examples=EXAMPLES_PER_OPERATION,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy())
    def collect_example(example):
        body = example.body if isinstance(example.body, dict) else {}
        body = {name: value for name, value in body.items() if name != "file"}
        examples.append({"query": dict(example.query or {}), "body": body})

    if operation.query or operation.body:
        collect_example()
    return examples


def list_body_fields(operation_id):
    method, path, _ = ROUTES[operation_id]
    content = OPENAPI["paths"][path][method].get("requestBody", {}).get("content", {})
    schema_names = [media["schema"]["$ref"].rpartition("/")[2] for media in content.values()]
    schemas = OPENAPI["components"]["schemas"]
    return [field for name in schema_names for field in schemas[name]["properties"]]


def build_variations(operation_id, operation, valid_request):
    """Return the generated requests, and `valid_request` with each single field changed."""
    examples = generate_fields(operation)
    fields = [("query", parameter.name) for parameter in operation.query]
    fields += [("body", name) for name in list_body_fields(operation_id) if name != "file"]
    changes = [
        *((location, name, value) for location, name in fields for value in EXTREME_VALUES),
        *(("path", name, value) for name in valid_request["path"] for value in (UNKNOWN_ID, "\0")),
        *(
            (location, name, example[location][name])
            for location, name in fields
            for example in examples
            if name in example[location]
        ),
    ]
    requests = [valid_request | example for example in examples] + [
        valid_request | {location: valid_request[location] | {name: value}}
        for location, name, value in changes
    ]
    return {repr(request): request for request in requests}.values()


@pytest.mark.parametrize("operation_id", ROUTES)
def test_no_request_answers_with_a_server_error(running_client, scenario, schema, operation_id):
    method, path, _ = ROUTES[operation_id]
    case, role = find_allowed_call(operation_id)
    valid_request = build_request(scenario, case, role)
    assert send_request(running_client, scenario, case, role, valid_request).is_success

    for request in build_variations(operation_id, schema[path][method], valid_request):
        response = send_request(running_client, scenario, case, role, request)

        assert response.status_code < 500, request
