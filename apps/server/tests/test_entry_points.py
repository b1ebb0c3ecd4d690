import json
import subprocess
import sys

import pytest
from pydantic import ValidationError

from remontada.gateways.settings import ProductionSettings
from remontada.jobs import JOBS, create_celery
from remontada_dev.settings import DevelopmentSettings
from tests.support.production import PRODUCTION_VALUES, create_production_settings


def run_python(code, values):
    environment = {
        name.upper(): value if isinstance(value, str) else json.dumps(value)
        for name, value in values.items()
    }
    command = [sys.executable, "-c", code]
    return subprocess.run(command, env=environment, capture_output=True, text=True, check=False)


def test_the_api_loads_with_complete_settings():
    result = run_python("import remontada.main", PRODUCTION_VALUES)

    assert result.returncode == 0, result.stderr


def test_the_worker_alone_resolves_every_foreign_key():
    code = "import remontada.worker; remontada.core.database.Base.metadata.sorted_tables"

    result = run_python(code, PRODUCTION_VALUES)

    assert result.returncode == 0, result.stderr


def test_refusal_names_the_setting_without_printing_secrets():
    result = run_python("import remontada.main", PRODUCTION_VALUES | {"encryption_key": ""})

    assert result.returncode == 1
    assert "encryption_key\n  Field required" in result.stderr
    assert PRODUCTION_VALUES["secret_key"][:8] not in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("secret_key", "short"),
        ("secret_key", "a" * 64),
        ("secret_key", "change-me-to-a-long-random-value-before-launch"),
        ("secret_key", DevelopmentSettings.model_fields["secret_key"].default),
        ("encryption_key", DevelopmentSettings.model_fields["encryption_key"].default),
        ("google_client_secret", "<secret>"),
        ("s3_secret_access_key", "changeme"),
        ("apple_private_key", "not a key"),
        ("public_url", "http://remontada.test"),
    ],
)
def test_production_refuses_a_placeholder(name, value):
    with pytest.raises(ValidationError, match=name):
        create_production_settings(**{name: value})


def test_no_production_secret_has_a_default():
    secret_fields = [
        field
        for field in ProductionSettings.model_fields.values()
        if "SecretStr" in str(field.annotation)
    ]

    assert {field.default for field in secret_fields if not field.is_required()} == {None}


def test_beat_schedules_every_job_and_each_one_runs(engine, settings, gateways):
    celery = create_celery(settings, gateways)

    states = [
        celery.tasks[entry["task"]].apply(entry["args"]).state
        for entry in celery.conf.beat_schedule.values()
    ]

    assert states == ["SUCCESS"] * len(JOBS)
