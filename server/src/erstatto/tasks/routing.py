"""The queue and the time limit of each task. A worker that is started without --queues serves all queues."""

from kombu import Queue

# Celery's default queue holds the mails and the maintenance tasks.
DEFAULT_QUEUE_NAME = "celery"
# A periodic task shares the queue that it fills, so that it adds no duplicates to a backlog.
TASK_PATTERNS_BY_QUEUE_NAME = {
    "gateways": ("payments.*", "submissions.*", "deletions.*_detached_refund*"),
    "files": ("documents.*", "data_exports.*", "messages.delete_orphaned_objects"),
}
QUEUE_NAMES = (*TASK_PATTERNS_BY_QUEUE_NAME, DEFAULT_QUEUE_NAME)
# Redis delivers 0, the default, first.
LOWEST_PRIORITY = 9

# Below transmission.SENDING_TIMEOUT, so that no call is still sending a filing that an agent may queue again.
TIME_LIMIT_SECONDS = 300
LONG_TIME_LIMIT_SECONDS = 3600
LONG_TASK_NAMES = (
    "data_exports.build_export",
    "data_exports.delete_orphaned_objects",
    "documents.delete_orphaned_objects",
    "messages.delete_orphaned_objects",
)

ROUTING_OPTIONS = {
    "task_default_queue": DEFAULT_QUEUE_NAME,
    "task_queues": [Queue(name, routing_key=name) for name in QUEUE_NAMES],
    "task_routes": {
        f"erstatto.tasks.{pattern}": {"queue": queue_name}
        for queue_name, patterns in TASK_PATTERNS_BY_QUEUE_NAME.items()
        for pattern in patterns
    }
    | {"erstatto.tasks.payments.check_debit": {"queue": "gateways", "priority": LOWEST_PRIORITY}},
    "task_time_limit": TIME_LIMIT_SECONDS,
    "task_annotations": {f"erstatto.tasks.{name}": {"time_limit": LONG_TIME_LIMIT_SECONDS} for name in LONG_TASK_NAMES},
    # A busy worker leaves the waiting tasks to the others.
    "worker_prefetch_multiplier": 1,
}
