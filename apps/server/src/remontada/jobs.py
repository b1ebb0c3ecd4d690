"""The background jobs. Their state is in PostgreSQL; Redis carries only the signal to poll."""

from collections.abc import Callable
from datetime import timedelta

from celery import Celery, signals

from remontada.auth.cleanup import run_expired_row_cleanup
from remontada.core.database import SessionFactory, create_database_engine, create_session_factory
from remontada.core.settings import Settings
from remontada.emails.jobs import run_reminders_and_emails
from remontada.gateways.protocols import Gateways
from remontada.matches.jobs import run_auto_confirmation
from remontada.notifications.jobs import run_notification_cleanup
from remontada.players.photos import run_photo_deletion

Job = Callable[[SessionFactory, Settings, Gateways], object]

# Each job must be safe to repeat, and to run on two workers at once.
JOBS: list[Job] = [
    run_expired_row_cleanup,
    run_photo_deletion,
    run_reminders_and_emails,
    run_notification_cleanup,
    run_auto_confirmation,
]


def keep_logging_configuration(**_signal_arguments: object) -> None:
    """Celery replaces the root logger's handlers unless setup_logging has a receiver."""


def create_celery(settings: Settings, gateways: Gateways) -> Celery:
    session_factory = create_session_factory(create_database_engine(settings))
    jobs_by_name = {job.__name__: job for job in JOBS}
    interval = timedelta(seconds=settings.job_interval_seconds)
    celery = Celery("remontada", broker=settings.redis_url)
    signals.setup_logging.connect(keep_logging_configuration)

    @celery.task(name="run_job", shared=False, ignore_result=True)
    def run_job(job_name: str) -> None:
        jobs_by_name[job_name](session_factory, settings, gateways)

    celery.conf.update(
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        worker_prefetch_multiplier=1,
        beat_schedule={
            job_name: {
                "task": run_job.name,
                "args": [job_name],
                "schedule": interval,
                # The next poll does the same work, so a backlog of polls is discarded.
                "options": {"expires": interval.total_seconds()},
            }
            for job_name in jobs_by_name
        },
    )
    return celery
