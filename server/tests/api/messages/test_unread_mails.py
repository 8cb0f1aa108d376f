from datetime import timedelta
from smtplib import SMTPRecipientsRefused

import pytest

from erstatto.services.threads import UNREAD_MAIL_DELAY
from erstatto.tasks.messages import enqueue_unread_mails
from tests.api.filer import run_concurrently
from tests.api.messages.clients import StaffClient, set_advisor


@pytest.fixture
def run_job(app, clock, mail_outbox):
    """Advance the clock, run the periodic task, and return the recipients of all mails so far."""

    def run(delay=UNREAD_MAIL_DELAY):
        clock.time += delay
        with app.app_context():
            enqueue_unread_mails()
        return [address for mail in mail_outbox.messages for address in mail.recipients]

    return run


def test_mail_waits_for_delay(advisor_to_filer, run_job):
    advisor_to_filer.send_message()
    assert run_job(UNREAD_MAIL_DELAY - timedelta(seconds=1)) == []
    assert run_job(timedelta(seconds=1)) == ["filer@example.org"]


def test_message_read_in_time_causes_no_mail(filer_to_advisor, advisor_to_filer, run_job):
    advisor_to_filer.send_message()
    filer_to_advisor.mark_read(1)
    assert run_job() == []


def test_further_unread_message_causes_no_second_mail(advisor_to_filer, run_job):
    advisor_to_filer.send_message()
    run_job()
    advisor_to_filer.send_message()
    assert run_job() == ["filer@example.org"]


def test_message_after_reading_causes_new_mail(filer_to_advisor, advisor_to_filer, run_job):
    advisor_to_filer.send_message()
    run_job()
    filer_to_advisor.mark_read(1)
    advisor_to_filer.send_message()
    assert run_job() == ["filer@example.org"] * 2


def test_concurrent_jobs_send_one_mail(clock, advisor_to_filer, run_job):
    advisor_to_filer.send_message()
    clock.time += UNREAD_MAIL_DELAY
    run_concurrently(lambda: run_job(timedelta()), request_count=5)
    assert run_job() == ["filer@example.org"]


def test_mail_holds_no_text_name_or_year(advisor_to_filer, run_job, mail_outbox):
    advisor_to_filer.send_message("Scheidungskosten")
    run_job()
    [mail] = mail_outbox.messages
    text, _ = mail.body.split("Dein Erstatto-Team")  # The signature names the operator.
    assert [word for word in ("Scheidung", "Muster", "2026") if word in mail.subject + text] == []


def test_support_message_is_mailed_to_agents_only(agent, advisor, filer_to_support, run_job):
    filer_to_support.send_message()
    assert run_job() == [agent.email]


def test_successor_is_mailed_about_message_that_is_still_unread(app, return_id, advisor, filer_to_advisor, run_job):
    filer_to_advisor.send_message()
    run_job()
    successor = StaffClient(app, "advisor", "Successor")
    set_advisor(app, return_id, successor)
    assert run_job() == [advisor.email, successor.email]


@pytest.mark.parametrize(
    ("error", "expected_recipients"),
    [
        (ConnectionRefusedError(), ["filer@example.org"]),
        (SMTPRecipientsRefused({"filer@example.org": (450, b"try again")}), ["filer@example.org"]),
        (SMTPRecipientsRefused({"filer@example.org": (550, b"no such user")}), []),
    ],
)
def test_mail_is_sent_later_after_temporary_failure(advisor_to_filer, run_job, monkeypatch, error, expected_recipients):
    def raise_error(*args, **kwargs):
        raise error

    advisor_to_filer.send_message()
    with monkeypatch.context() as patch:
        patch.setattr("erstatto.core.mail.send_mail", raise_error)
        assert run_job() == []
    assert run_job() == expected_recipients
