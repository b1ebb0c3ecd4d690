"""One league under the workload, with socket clients and jobs that are about to be due."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from sqlalchemy import exists, or_, select, update

from faults.clients import SocketClient
from faults.workload import WRITER_COUNT, Workload
from remontada.core.clock import get_current_time
from remontada.matches.models import Match
from remontada.notifications.models import Notification
from remontada.outbox.models import QueuedEmail
from remontada.reminders.models import Reminder
from tests.support.concurrency import wait_until
from tests.support.leagues import create_league
from tests.support.matches import log_match
from tests.support.players import register_player
from tests.support.scheduling import schedule_match

MEMBER_COUNT = 8
SOCKET_CLIENT_COUNT = 4
OVERDUE_MATCH_COUNT = 5


class Scenario:
    def __init__(self, deployment, client, name):
        self.deployment = deployment
        self.client = client
        self.name = name
        admin, *members = (
            register_player(client, f"{name} {number}") for number in range(MEMBER_COUNT)
        )
        self.league = create_league(admin, members)
        self.players = self.league.members[:4]
        self.workload = Workload(self.league)
        self.socket_clients = [
            SocketClient(member, self.league.season_id) for member in members[:SOCKET_CLIENT_COUNT]
        ]
        self.overdue_matches = [self.log_match() for _ in range(OVERDUE_MATCH_COUNT)]
        self.scheduled_match = schedule_match(self.players, league=self.league)

    def log_match(self):
        """Log a result that the scenario, not the workload, gets confirmed."""
        match = log_match(self.players, season_id=self.league.season_id, allowDuplicate=True)
        self.workload.expected_statuses[match["id"]] = "confirmed"
        return match

    def make_jobs_due(self):
        now = get_current_time()
        overdue_ids = [match["id"] for match in self.overdue_matches]
        with self.deployment.session_factory.begin() as session:
            session.execute(
                update(Match).where(Match.id.in_(overdue_ids)).values(auto_confirms_at=now)
            )
            session.execute(
                update(Reminder)
                .where(Reminder.match_id == self.scheduled_match["id"])
                .values(fire_at=now)
            )

    def wait_for_jobs(self):
        wait_until(lambda: not self.has_overdue_jobs(), "no job is overdue")

    def has_overdue_jobs(self):
        now = get_current_time()
        is_overdue = or_(
            exists().where(Match.auto_confirms_at <= now),
            exists().where(Reminder.fire_at <= now, ~Reminder.sent),
            exists().where(Notification.email_due_at <= now),
            exists().where(QueuedEmail.next_attempt_at <= now),
        )
        with self.deployment.session_factory() as session:
            return session.scalar(select(is_overdue))

    @contextmanager
    def connect_sockets(self):
        with ThreadPoolExecutor(SOCKET_CLIENT_COUNT) as executor:
            futures = [executor.submit(client.follow_events) for client in self.socket_clients]
            try:
                wait_until(
                    lambda: all(client.resync_count for client in self.socket_clients),
                    "every socket is connected",
                )
                yield
            finally:
                for client in self.socket_clients:
                    client.stop_event.set()
        for future in futures:
            future.result()

    @contextmanager
    def run_workload(self):
        """Write results before, during and after the block."""
        with ThreadPoolExecutor(WRITER_COUNT) as executor:
            futures = [
                executor.submit(self.workload.write_results, f"{self.name} {index}")
                for index in range(WRITER_COUNT)
            ]
            try:
                self.workload.wait_for_progress()
                yield
                self.workload.wait_for_progress()
            finally:
                self.workload.stop_event.set()
                for future in futures:
                    future.result()
