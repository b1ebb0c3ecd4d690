import pytest

from remontada.emails.jobs import run_reminders_and_emails
from tests.support.clock import advance_time


@pytest.fixture
def poll_mail(run_job, gateways):
    """`poll_mail(minutes=30)` runs the mail job that far ahead and returns all sent mail."""

    def run_poll(**duration):
        with advance_time(**duration):
            run_job(run_reminders_and_emails)
        return gateways.mail.sent_emails

    return run_poll
