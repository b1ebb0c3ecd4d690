import pytest

from remontada_dev.prepare_database import prepare_database
from tests.support.servers import LOOPBACK, reserve_closed_port


def test_unreachable_server_gives_one_line_without_the_password(monkeypatch):
    monkeypatch.setattr("sys.argv", ["prepare_database"])
    with reserve_closed_port() as port:
        monkeypatch.setenv("DATABASE_URL", f"postgresql://user:hunter2@{LOOPBACK}:{port}/padel")

        with pytest.raises(SystemExit) as exit_info:
            prepare_database()

    [line] = str(exit_info.value).splitlines()
    assert "set DATABASE_URL" in line
    assert "hunter2" not in line
