from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from time import monotonic, sleep

from sqlalchemy import text

WAIT_TIMEOUT_SECONDS = 90
POLL_INTERVAL_SECONDS = 0.05

BLOCKED_BACKEND_QUERY = text(
    "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


def wait_until(is_done, description):
    deadline = monotonic() + WAIT_TIMEOUT_SECONDS
    while not is_done():
        if monotonic() > deadline:
            raise TimeoutError(f"Waited {WAIT_TIMEOUT_SECONDS} s until {description}")
        sleep(POLL_INTERVAL_SECONDS)


def run_concurrently(*actions):
    barrier = Barrier(len(actions))

    def run_action(action):
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


def commit_during_request(session, send_request, before_commit=lambda: None):
    """Commit `session` once the request waits for one of its locks, and return the response."""
    with ThreadPoolExecutor(1) as executor:
        response = executor.submit(send_request)
        try:
            wait_until(
                lambda: response.done() or session.scalar(BLOCKED_BACKEND_QUERY),
                "the request waits for a lock",
            )
            before_commit()
        finally:
            session.commit()
        return response.result()
