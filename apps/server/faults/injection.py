"""The faults. Each one also makes the scenario's jobs due, at the worst moment for it."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from time import sleep
from uuid import UUID, uuid4

from sqlalchemy import func, select, text

from faults.deployment import CELERY_NAME
from faults.processes import JOB_INTERVAL_SECONDS
from remontada.matches import confirmation
from remontada.notifications import listener
from remontada.notifications.events import (
    NOTIFY_CHANNEL,
    DeliverEvent,
    EventType,
    RealtimeEvent,
)
from remontada.notifications.hub import MAX_QUEUED_MESSAGES
from remontada.notifications.models import Notification
from remontada.notifications.router import SEND_TIMEOUT_SECONDS
from tests.support.concurrency import wait_until
from tests.support.matches import confirm_match

OUTAGE_SECONDS = 3 * JOB_INTERVAL_SECONDS
# Each batch fits in a socket's queue. Together they exceed the kernel's send buffer.
PING_BATCH_COUNT = 800
PING_BATCH_SIZE = MAX_QUEUED_MESSAGES // 2

NOTIFY_QUERY = text("SELECT pg_notify(:channel, unnest(CAST(:payloads AS text[])))")
TERMINATE_QUERY = text(
    "SELECT pg_terminate_backend(pid, 500) FROM pg_stat_activity WHERE application_name = :name"
)
BLOCKED_WRITER_QUERY = text("""
    SELECT application_name FROM pg_stat_activity JOIN pg_locks USING (pid)
    WHERE :blocker_pid = ANY(pg_blocking_pids(pid))
      AND relation = 'rating_change'::regclass AND mode = 'RowExclusiveLock'
""")


@contextmanager
def pause_confirmation(deployment, matches):
    """Stop a confirmation of `matches` after its rating writes, by locking their notifications.

    Yields a function that waits for that moment, and returns the name of the paused process.
    """
    match_ids = [match["id"] for match in matches]
    with deployment.session_factory.begin() as session:
        session.execute(
            select(Notification).where(Notification.match_id.in_(match_ids)).with_for_update()
        )
        parameters = {"blocker_pid": session.scalar(select(func.pg_backend_pid()))}

        def find_paused_process():
            with deployment.session_factory() as observer:
                return observer.scalar(BLOCKED_WRITER_QUERY, parameters)

        def wait_for_pause():
            wait_until(find_paused_process, "a confirmation has written its ratings")
            return find_paused_process()

        yield wait_for_pause


def kill_api_worker(scenario):
    deployment, match = scenario.deployment, scenario.log_match()
    with ThreadPoolExecutor(1) as executor:
        with pause_confirmation(deployment, [match]) as wait_for_pause:
            response = executor.submit(confirm_match, scenario.players[2], match)
            worker_name = wait_for_pause()
            scenario.make_jobs_due()
            deployment.kill_api_worker(worker_name)
        response.result()
    deployment.start_api_worker(worker_name)


def kill_celery_worker(scenario):
    deployment = scenario.deployment
    with pause_confirmation(deployment, scenario.overdue_matches) as wait_for_pause:
        scenario.make_jobs_due()
        assert wait_for_pause() == CELERY_NAME
        deployment.celery.kill()
    deployment.celery.start()


def restart_postgres(scenario):
    scenario.make_jobs_due()
    with scenario.deployment.postgres.simulate_outage():
        sleep(OUTAGE_SECONDS)


def disconnect_listeners(scenario):
    """Lose an event for certain. A restart of PostgreSQL loses one only by chance."""
    match = scenario.log_match()
    scenario.make_jobs_due()
    scenario.workload.wait_for_progress()
    with scenario.deployment.session_factory.begin() as session:
        confirmation.confirm_match(
            session,
            match_id=UUID(match["id"]),
            player_id=UUID(scenario.players[2].id),
            revision=match["revision"],
        )
        session.execute(TERMINATE_QUERY, {"name": listener.APPLICATION_NAME})


def restart_redis(scenario):
    with scenario.deployment.redis.simulate_outage():
        scenario.make_jobs_due()
        scenario.workload.wait_for_progress()
        sleep(OUTAGE_SECONDS)


def stall_socket_client(scenario):
    client = scenario.socket_clients[0]
    client.is_stalled = True
    scenario.make_jobs_due()
    send_pings(scenario.deployment, client.player)
    scenario.workload.wait_for_progress()
    sleep(SEND_TIMEOUT_SECONDS)
    resync_count = client.resync_count
    client.is_stalled = False
    wait_until(lambda: client.resync_count > resync_count, "the stalled client resyncs")


def send_pings(deployment, player):
    with deployment.engine.connect() as connection:
        for _ in range(PING_BATCH_COUNT):
            payloads = [build_ping_payload(player) for _ in range(PING_BATCH_SIZE)]
            connection.execute(NOTIFY_QUERY, {"channel": NOTIFY_CHANNEL, "payloads": payloads})
            connection.commit()


def build_ping_payload(player):
    # The ids differ because NOTIFY drops a payload that repeats within a transaction.
    event = RealtimeEvent(type=EventType.PING, league_id=uuid4(), player_id=uuid4())
    return DeliverEvent(event=event, player_ids=[player.id]).model_dump_json(by_alias=True)


FAULTS = {
    "API kill": kill_api_worker,
    "Celery kill": kill_celery_worker,
    "PostgreSQL restart": restart_postgres,
    "Listener disconnect": disconnect_listeners,
    "Redis restart": restart_redis,
    "Socket stall": stall_socket_client,
}
