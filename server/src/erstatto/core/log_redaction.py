"""Keeps personal data out of the logs of the production processes, whichever library writes them.

The text of an exception can quote a row, an input or an address, so a log shows its type, code and frames only.
"""

import logging
import re
import traceback
from collections.abc import Iterator
from typing import Any

ACCESS_LOGGER_NAMES = ("gunicorn.access", "gunicorn.error", "werkzeug")
TASK_LOGGER_NAME = "celery.app.trace"
# Below ERROR, these name a client's address and the letters of a text that the font lacks.
ERROR_ONLY_LOGGER_NAMES = ("flask-limiter", "fpdf")
# Those of OSError, psycopg and smtplib.
CODE_ATTRIBUTE_NAMES = ("errno", "sqlstate", "smtp_code")
QUERY_STRING_PATTERN = re.compile(r"\?\S+")


def describe_error(error: BaseException) -> str:
    codes = [f"{name}={code}" for name in CODE_ATTRIBUTE_NAMES if (code := getattr(error, name, None))]
    return " ".join([f"{type(error).__module__}.{type(error).__qualname__}", *codes])


def iterate_causes(error: BaseException | None) -> Iterator[BaseException]:
    seen_ids = set()
    while error is not None and id(error) not in seen_ids:
        seen_ids.add(id(error))
        yield error
        error = error.__cause__ or error.__context__


def format_error(error: BaseException) -> str:
    return "Caused by ".join(
        f"{describe_error(cause)}\n{''.join(traceback.format_tb(cause.__traceback__))}"
        for cause in iterate_causes(error)
    )


class RedactedLogRecord(logging.LogRecord):
    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        if self.exc_info and self.exc_info[1]:
            self.exc_text = format_error(self.exc_info[1])
            self.exc_info = None
        if self.name == TASK_LOGGER_NAME and isinstance(self.args, dict):
            self.args.update(exc="see below", traceback="")

    def getMessage(self) -> str:  # noqa: N802  # The name is that of logging.LogRecord.
        message = super().getMessage()
        return QUERY_STRING_PATTERN.sub("", message) if self.name in ACCESS_LOGGER_NAMES else message


def redact_logs() -> None:
    logging.setLogRecordFactory(RedactedLogRecord)
    for name in ERROR_ONLY_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.ERROR)
