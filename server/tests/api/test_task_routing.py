import pytest

from erstatto.services.transmission import SENDING_TIMEOUT
from erstatto.tasks.routing import LONG_TASK_NAMES, LONG_TIME_LIMIT_SECONDS


@pytest.fixture
def celery(app):
    celery = app.extensions["celery"]
    celery.loader.import_default_modules()
    return celery


@pytest.mark.parametrize(
    ("name", "expected_queue_name"),
    [
        ("payments.settle_payment", "gateways"),
        ("payments.settle_refund", "gateways"),
        ("deletions.settle_detached_refund", "gateways"),
        ("submissions.process_submission", "gateways"),
        ("submissions.enqueue_open_submissions", "gateways"),
        ("documents.run_recognition", "files"),
        ("data_exports.build_export", "files"),
        ("accounts.send_account_mail", "celery"),
    ],
)
def test_task_goes_to_queue_of_its_kind(celery, name, expected_queue_name):
    task = celery.tasks[f"erstatto.tasks.{name}"]
    assert celery.amqp.router.route({}, task.name)["queue"].name == expected_queue_name


def test_check_of_old_debit_has_lowest_priority(celery):
    route = celery.amqp.router.route({}, celery.tasks["erstatto.tasks.payments.check_debit"].name)
    assert (route["queue"].name, route["priority"]) == ("gateways", 9)


def test_periodic_task_expires_when_next_run_is_due(celery):
    entries = celery.conf.beat_schedule.values()
    assert [entry["options"]["expires"] for entry in entries] == [entry["schedule"] for entry in entries]


def test_filing_task_is_killed_before_its_outcome_counts_as_unknown(celery):
    task = celery.tasks["erstatto.tasks.submissions.process_submission"]
    assert (task.time_limit or celery.conf.task_time_limit) < SENDING_TIMEOUT.total_seconds()


@pytest.mark.parametrize("name", LONG_TASK_NAMES)
def test_long_task_has_long_time_limit(celery, name):
    assert celery.tasks[f"erstatto.tasks.{name}"].time_limit == LONG_TIME_LIMIT_SECONDS
