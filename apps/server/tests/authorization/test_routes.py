from itertools import product

import pytest

from tests.authorization.cases import CASES
from tests.authorization.policies import ALLOWED
from tests.authorization.requests import ROUTES, build_request, send_request
from tests.authorization.scenario import LEAGUE_NAME, Role, build_scenario
from tests.support.database import delete_all_rows


@pytest.fixture(scope="module", params=["private", "public"])
def scenario(request, application, running_client):
    delete_all_rows(application.state.engine)
    return build_scenario(running_client, request.param)


@pytest.fixture(scope="module")
def responses(running_client, scenario):
    """(case, role, response) for every case and role."""
    results = []
    for case, role in product(CASES, Role):
        request = build_request(scenario, case, role)
        results.append((case, role, send_request(running_client, scenario, case, role, request)))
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
