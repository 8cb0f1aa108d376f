"""No log line and no error response holds what a user typed."""

import logging
from smtplib import SMTPRecipientsRefused
from uuid import uuid4

import pytest
from gunicorn.config import Config
from gunicorn.glogging import SafeAtoms
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import text

from erstatto.core.database import db
from erstatto.core.log_redaction import redact_logs
from erstatto.core.pdf import create_pdf
from erstatto.services import reminders, tax_returns
from erstatto.settings import Settings
from erstatto.tasks.reminders import send_reminder
from tests.api.filer import CARD, PASSWORD

# Built at run time, because a traceback quotes source lines.
SECRET = "mustermann"[::-1]


@pytest.fixture(autouse=True)
def redacted_logs(caplog):
    caplog.set_level(logging.INFO)
    redact_logs()
    yield
    logging.setLogRecordFactory(logging.LogRecord)


def raise_validation_error(*_):
    TypeAdapter(int).validate_python(SECRET)


def raise_database_error(*_):
    db.session.execute(text("SELECT CAST(CAST(:value AS text) AS integer)"), {"value": SECRET})


def raise_mail_error(*_):
    raise SMTPRecipientsRefused({f"{SECRET}@example.org": (550, b"unknown user")})


FAILURES = [
    (raise_validation_error, "ValidationError"),
    (raise_database_error, "InvalidTextRepresentation sqlstate=22P02"),
    (raise_mail_error, "SMTPRecipientsRefused"),
]


@pytest.mark.parametrize(("raise_error", "expected_text"), FAILURES)
def test_failed_request_logs_type_and_frames_only(filer, monkeypatch, caplog, raise_error, expected_text):
    monkeypatch.setattr(tax_returns, "list_tax_returns", raise_error)
    response = filer.send_request("GET", f"/returns?search={SECRET}")
    assert expected_text in caplog.text
    assert f"in {raise_error.__name__}" in caplog.text
    assert [value for value in (SECRET, filer.token) if value in caplog.text + response.text] == []


@pytest.mark.parametrize(("raise_error", "expected_text"), FAILURES)
def test_failed_task_logs_type_and_frames_only(monkeypatch, caplog, raise_error, expected_text):
    monkeypatch.setattr(reminders, "send_reminder", raise_error)
    send_reminder.delay(uuid4())
    assert expected_text.partition(" ")[0] in caplog.text
    assert SECRET not in caplog.text + repr([vars(record) for record in caplog.records])


def test_access_log_omits_query_string(caplog):
    atoms = SafeAtoms({"r": f"GET /transactions?search={SECRET} HTTP/1.1", "s": "200"})
    logging.getLogger("gunicorn.access").info(Config().access_log_format, atoms)
    assert '"GET /transactions HTTP/1.1" 200' in caplog.text


def test_rate_limit_logs_no_address(client, caplog):
    body = {"email": "nobody@example.org", "password": PASSWORD}
    assert [client.post("/auth/login", json=body).status_code for _ in range(11)][-1] == 429
    assert caplog.text == ""


def test_pdf_logs_no_letter_of_name(caplog):
    create_pdf("王").output()
    assert "王" not in caplog.text


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/login", {"email": "§@§.de", "password": "§" * 201}),
        ("/returns", {"year": "§", "incomeTypes": ["§"]}),
        ("/returns/{id}/payments", {"expectedAmountCents": "§", "method": CARD | {"type": "§", "number": "§"}}),
        ("/threads/{id}/messages", {"id": "§", "body": "§" * 5001}),
    ],
)
def test_validation_error_quotes_no_input(filer, path, body):
    response = filer.send_request("POST", path.format(id=filer.create_return().json["id"]), body)
    assert len(response.json["fieldErrors"]) >= 2
    assert "§" not in repr(response.json)


def test_missing_setting_quotes_no_other_setting():
    with pytest.raises(ValidationError) as error:
        Settings(database_url=SECRET)
    assert SECRET not in str(error.value)
