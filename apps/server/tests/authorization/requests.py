"""Turns a case into a request, and sends it without changing the scenario."""

import json
from contextlib import contextmanager, nullcontext
from pathlib import Path
from urllib.parse import quote, urlencode

from sqlalchemy.orm import sessionmaker

OPENAPI = json.loads((Path(__file__).parents[2] / "openapi.json").read_text(encoding="utf-8"))
ROUTES = {
    operation["operationId"]: (method, path, operation["responses"])
    for path, operations in OPENAPI["paths"].items()
    for method, operation in operations.items()
}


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


def build_request(scenario, case, role):
    """Return the values of the case's request, by location."""
    _, path, _ = ROUTES[case.operation_id]
    parameters = {name: scenario.values[key] for name, key in case.parameters.items()}
    values = scenario.values | parameters
    player = scenario.callers.get(role, scenario.member)
    return {
        "path": {name: value for name, value in values.items() if f"{{{name}}}" in path},
        "query": {name: value for name, value in parameters.items() if f"{{{name}}}" not in path},
        "body": case.body(scenario, player) if callable(case.body) else case.body or {},
    }


def send_request(client, scenario, case, role, request):
    method, path, _ = ROUTES[case.operation_id]
    path_values = {name: quote(str(value)) for name, value in request["path"].items()}
    query = {name: value for name, value in request["query"].items() if value is not None}
    url = f"{path.format_map(path_values)}?{urlencode(query, errors='surrogatepass')}"
    # Encoded here, because the client refuses to encode an unpaired surrogate.
    if case.file:
        form = {name: json.dumps(value) for name, value in request["body"].items()}
        options = {"data": form, "files": {"file": ("upload", case.file)}}
    else:
        headers = {"Content-Type": "application/json"}
        options = {"content": json.dumps(request["body"]), "headers": headers}
    # A GET changes nothing, and sets an isolation level, which a savepoint cannot have.
    with nullcontext() if method == "get" else roll_back_changes(client.app):
        return scenario.callers.get(role, client).request(method, url, **options)
