import pytest

from faults.clients import RetryingClient
from faults.deployment import start_deployment
from faults.injection import FAULTS
from faults.scenario import Scenario
from remontada_dev.settings import REPOSITORY_DIRECTORY


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    with pytest.MonkeyPatch.context() as monkeypatch:
        monkeypatch.setenv("PYTHONPATH", str(REPOSITORY_DIRECTORY / "dev/server"))
        with start_deployment(tmp_path_factory.mktemp("faults")) as running_deployment:
            yield running_deployment


@pytest.fixture(scope="module", params=FAULTS)
def scenario(request, deployment):
    """A league that has been through one fault. Its writers have stopped; its sockets are open."""
    with RetryingClient(deployment) as client:
        running_scenario = Scenario(deployment, client, request.param)
        with running_scenario.connect_sockets():
            with running_scenario.run_workload():
                FAULTS[request.param](running_scenario)
            running_scenario.wait_for_jobs()
            yield running_scenario
