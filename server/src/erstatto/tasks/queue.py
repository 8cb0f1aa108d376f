import logging
from typing import Any
from uuid import UUID

from celery import Celery, Task
from flask import Flask
from kombu.exceptions import OperationalError

from erstatto.core.redis_options import REDIS_TIMEOUT_OPTIONS
from erstatto.settings import Settings
from erstatto.tasks.routing import ROUTING_OPTIONS

logger = logging.getLogger(__name__)

CLEANUP_INTERVAL_SECONDS = 3600
DEBIT_CHECK_INTERVAL_SECONDS = 6 * 3600
TASK_MODULE_NAMES = (
    "accounts",
    "advisors",
    "data_exports",
    "deletions",
    "documents",
    "messages",
    "payments",
    "reminders",
    "submissions",
    "transaction_imports",
)


def create_celery(app: Flask, settings: Settings) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic in the stubs only.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery = Celery(app.name, broker=settings.broker_url, task_cls=AppContextTask)
    celery.conf.update(
        imports=[f"erstatto.tasks.{name}" for name in TASK_MODULE_NAMES],
        task_ignore_result=True,
        # A request makes one attempt to reach the broker. The worker and beat reconnect without a limit.
        task_publish_retry=False,
        broker_transport_options={**REDIS_TIMEOUT_OPTIONS, "max_retries": 0},
        broker_connection_max_retries=None,
        **ROUTING_OPTIONS,
        beat_schedule={
            # A run that is still waiting when the next one is due is discarded, so that a backlog does not multiply.
            name: {"task": f"erstatto.tasks.{name}", "schedule": interval, "options": {"expires": interval}}
            for name, interval in {
                "accounts.delete_expired_sessions": settings.recovery_interval_seconds,
                "accounts.enqueue_account_mails": settings.recovery_interval_seconds,
                "advisors.assign_waiting_returns": settings.recovery_interval_seconds,
                "data_exports.delete_orphaned_objects": CLEANUP_INTERVAL_SECONDS,
                "data_exports.recover_exports": settings.recovery_interval_seconds,
                "deletions.delete_expired_records": CLEANUP_INTERVAL_SECONDS,
                "deletions.enqueue_detached_refunds": settings.recovery_interval_seconds,
                "deletions.enqueue_due_erasures": settings.recovery_interval_seconds,
                "documents.delete_orphaned_objects": CLEANUP_INTERVAL_SECONDS,
                "documents.recover_recognitions": settings.recovery_interval_seconds,
                "messages.delete_orphaned_objects": CLEANUP_INTERVAL_SECONDS,
                "messages.enqueue_unread_mails": settings.recovery_interval_seconds,
                "payments.enqueue_pending_payments": settings.recovery_interval_seconds,
                "payments.enqueue_pending_refunds": settings.recovery_interval_seconds,
                "payments.enqueue_returnable_debits": DEBIT_CHECK_INTERVAL_SECONDS,
                "reminders.enqueue_due_reminders": settings.recovery_interval_seconds,
                "submissions.enqueue_open_submissions": settings.recovery_interval_seconds,
                "transaction_imports.delete_unused_imports": CLEANUP_INTERVAL_SECONDS,
            }.items()
        },
    )
    celery.set_default()
    return celery


def enqueue_task(task: "Task[[UUID], None]", *row_ids: UUID) -> None:
    """Call this after the commit. If the broker is down, a periodic task finds the work from its rows."""
    try:
        for row_id in row_ids:
            task.delay(row_id)
    except OperationalError:
        logger.exception("could not enqueue task=%s for row_id=%s", task.name, row_id)
