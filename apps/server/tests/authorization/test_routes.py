import json
from contextlib import contextmanager
from itertools import product
from pathlib import Path

import pytest
from sqlalchemy.orm import sessionmaker

from tests.authorization.cases import CASES
from tests.authorization.policies import ALLOWED
from tests.authorization.scenario import LEAGUE_NAME, Role, build_scenario
from tests.support.database import delete_all_rows

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
ROUTES = {
    operation["operationId"]: (method, path, operation["responses"])
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


@pytest.fixture(scope="module", params=["private", "public"])
def scenario(request, application, running_client):
    delete_all_rows(application.state.engine)
    return build_scenario(running_client, request.param)


@contextmanager
def roll_back_changes(application):
    """Turn the application's commits into savepoints, so that each caller meets the same state."""
    original_factory = application.state.session_factory
    with application.state.engine.connect() as connection:
        connection.begin()
        application.state.session_factory = sessionmaker(
            connection, expire_on_commit=False, join_transaction_mode="create_savepoint"
        )
        try:
            yield
        finally:
            application.state.session_factory = original_factory


def send_request(client, scenario, case, role):
    method, path, _ = ROUTES[case.operation_id]
    parameters = {name: scenario.values[key] for name, key in case.parameters.items()}
    player = scenario.callers.get(role)
    body = case.body(scenario, player or scenario.member) if callable(case.body) else case.body
    return (player or client).request(
        method,
        path.format_map(scenario.values | parameters),
        params={name: value for name, value in parameters.items() if f"{{{name}}}" not in path},
        json=body,
        files={"file": ("upload", case.file)} if case.file else None,
    )


@pytest.fixture(scope="module")
def responses(application, running_client, scenario):
    """(case, role, response) for every case and role."""
    results = []
    for case, role in product(CASES, Role):
        with roll_back_changes(application):
            results.append((case, role, send_request(running_client, scenario, case, role)))
    return results


def list_exposures(responses, text):
    """Return the (operation id, role) pairs whose response contains `text`."""
    return {
        (case.operation_id, role) for case, role, response in responses if text in response.text
    }


def test_every_operation_has_a_case():
    assert {case.operation_id for case in CASES} == set(ROUTES)


@pytest.mark.parametrize("tested_case", CASES, ids=lambda case: case.operation_id)
def test_each_role_gets_its_status(scenario, responses, tested_case):
    statuses = {
        role: ALLOWED if response.is_success else response.status_code
        for case, role, response in responses
        if case is tested_case
    }

    assert statuses == tested_case.policy.get_statuses(scenario.visibility)


def test_every_status_is_declared(responses):
    undeclared = {
        (case.operation_id, response.status_code)
        for case, _, response in responses
        if str(response.status_code) not in ROUTES[case.operation_id][2]
    }

    assert undeclared == set()


def test_only_the_admin_sees_the_invite_code(scenario, responses):
    exposures = list_exposures(responses, scenario.league.invite_code)

    assert {role for _, role in exposures} == {Role.ADMIN}


def test_nobody_sees_another_players_email_address(responses):
    assert list_exposures(responses, "player.0@") == set()


@pytest.mark.parametrize("scenario", ["private"], indirect=True)
def test_outsiders_learn_a_private_leagues_name_only_from_its_code(scenario, responses):
    operation_ids = {
        operation_id
        for operation_id, role in list_exposures(responses, LEAGUE_NAME)
        if role in (Role.NON_MEMBER, Role.REMOVED)
    }

    assert operation_ids == {"preview_invite", "join_league_by_code"}
