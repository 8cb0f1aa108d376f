from datetime import timedelta
from unittest.mock import Mock

import pytest

from erstatto.services import reminders
from erstatto.tasks import reminders as reminder_tasks
from tests.factories import NOW


@pytest.fixture
def filed_return(filer):
    return filer.submit_return(filer.create_planned_return(600_00)).json


def list_reminder_weeks(clock, mail_outbox):
    weeks = []
    for week in range(1, 30):
        clock.time = NOW + timedelta(weeks=week)
        reminder_tasks.enqueue_due_reminders()
        weeks += [week] * len(mail_outbox.messages)
        mail_outbox.messages.clear()
    return weeks


def test_reminders_follow_8_12_and_16_weeks_after_filing(filed_return, clock, mail_outbox):
    assert list_reminder_weeks(clock, mail_outbox) == [8, 12, 16]


def test_entered_result_stops_reminders(filer, filed_return, clock, mail_outbox):
    filer.save_assessment(filed_return, 600_00)
    assert list_reminder_weeks(clock, mail_outbox) == []


def test_refused_reminder_is_sent_later(filed_return, clock, mail_outbox, monkeypatch):
    clock.time = NOW + timedelta(weeks=8)
    with monkeypatch.context() as patch:
        patch.setattr(reminders, "send_mail", Mock(side_effect=OSError))
        reminder_tasks.enqueue_due_reminders()

    clock.time += timedelta(hours=1)
    reminder_tasks.enqueue_due_reminders()

    assert len(mail_outbox.messages) == 1
