import time
from datetime import timedelta
from unittest.mock import Mock

import pytest
from kombu.exceptions import OperationalError
from sqlalchemy import select, text

from erstatto.core.database import db
from erstatto.models import VerificationCode
from erstatto.routes import credentials
from erstatto.services.staff import disable_staff_account
from erstatto.tasks import accounts as account_tasks
from tests.api.credentials.clients import (
    EMAIL,
    NEW_PASSWORD,
    add_device,
    change_password,
    confirm_reset,
    create_wrong_code,
    is_signed_in,
    log_in,
    read_code,
    request_reset,
)
from tests.api.filer import ApiClient, Filer, get_error, run_concurrently

UNKNOWN_EMAIL = "unknown@example.org"
INVALID_CODE = (422, "invalidCode")


@pytest.fixture
def code(app, filer, mail_outbox):
    request_reset(app)
    return read_code(mail_outbox)


def request_reset_during_mail_outage(app, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr("erstatto.core.mail.send_mail", Mock(side_effect=ConnectionRefusedError))
        request_reset(app)


def test_code_sets_password(app, code):
    confirm_reset(app, code)
    assert (log_in(app).status_code, log_in(app, password=NEW_PASSWORD).status_code) == (401, 200)


def test_reset_signs_in_and_ends_other_sessions(app, filer, code):
    new_device = ApiClient(app, confirm_reset(app, code).json)
    assert (is_signed_in(new_device), is_signed_in(filer)) == (True, False)


def test_reset_keeps_session_of_signed_in_caller(app, filer, code):
    other_device = add_device(app)
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    token = filer.send_request("POST", "/auth/password-reset/confirm", body).json["token"]
    assert (token, is_signed_in(filer), is_signed_in(other_device)) == (filer.token, True, False)


def test_reset_with_token_of_other_user_creates_session(app, filer, code):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    session = Filer(app, "other@example.org").send_request("POST", "/auth/password-reset/confirm", body).json
    assert ApiClient(app, session).send_request("GET", "/me").json["id"] == filer.id


@pytest.mark.parametrize("separator", ["", "-", "\u00a0"])
def test_code_is_accepted_as_pasted(app, code, separator):
    assert confirm_reset(app, f" {code.replace(' ', separator)}\n", " Filer@Example.org").status_code == 200


def test_code_works_once(app, code):
    status_codes = run_concurrently(lambda: confirm_reset(app, code).status_code, 4)
    assert sorted(status_codes) == [200, 422, 422, 422]


def test_code_expires_after_15_minutes(app, code, clock):
    clock.time += timedelta(minutes=15)
    assert get_error(confirm_reset(app, code)) == INVALID_CODE


def test_new_code_replaces_earlier_one(app, code):
    request_reset(app)
    assert get_error(confirm_reset(app, code)) == INVALID_CODE


def test_password_change_ends_code(app, filer, code):
    change_password(filer)
    assert get_error(confirm_reset(app, code)) == INVALID_CODE


def test_code_does_not_reset_other_account(app, code):
    Filer(app, "other@example.org")
    request_reset(app, "other@example.org")
    assert get_error(confirm_reset(app, code, "other@example.org")) == INVALID_CODE


def test_short_password_does_not_consume_code(app, code):
    confirm_reset(app, code, password="short")
    assert confirm_reset(app, code).status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status_code"), [(4, 200), (5, 422)])
def test_code_is_blocked_after_five_failures(app, code, failure_count, expected_status_code):
    run_concurrently(lambda: confirm_reset(app, create_wrong_code(code)), failure_count)
    assert confirm_reset(app, code).status_code == expected_status_code


def test_only_five_of_concurrent_guesses_are_compared(app, code):
    run_concurrently(lambda: confirm_reset(app, create_wrong_code(code)), 12)
    with app.app_context():
        assert db.session.scalar(select(VerificationCode.failure_count)) == 5


@pytest.mark.usefixtures("filer")
def test_unknown_address_gets_same_response_and_no_mail(app, mail_outbox):
    responses = [request_reset(app, email) for email in (EMAIL, UNKNOWN_EMAIL)]
    assert [(response.status_code, response.data) for response in responses] == [(204, b"")] * 2
    assert [mail.recipients for mail in mail_outbox.messages] == [[EMAIL]]


def test_unknown_address_and_wrong_code_get_same_error(app, code):
    assert confirm_reset(app, code, UNKNOWN_EMAIL).json == confirm_reset(app, create_wrong_code(code)).json


def test_refusal_of_unknown_address_takes_minimum_duration(app, monkeypatch):
    monkeypatch.setattr(credentials, "MIN_RESET_DURATION_SECONDS", 0.2)
    start_time = time.monotonic()
    confirm_reset(app, "00000000", UNKNOWN_EMAIL)
    assert time.monotonic() - start_time >= 0.2


@pytest.mark.usefixtures("filer")
@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_requests_are_limited_to_five_per_email(app, email):
    status_codes = [request_reset(app, spelling).status_code for spelling in [email, email.upper()] * 3]
    assert status_codes == [204] * 5 + [429]


def test_requests_are_limited_to_ten_per_client_address(app):
    assert [request_reset(app, f"user{index}@example.org").status_code for index in range(11)] == [204] * 10 + [429]


@pytest.mark.usefixtures("advisor")
def test_disabled_account_gets_no_code(app, mail_outbox):
    with app.app_context():
        disable_staff_account("advisor@example.org")
    request_reset(app, "advisor@example.org")
    assert mail_outbox.messages == []


@pytest.mark.usefixtures("advisor")
def test_disabled_account_cannot_use_earlier_code(app, mail_outbox):
    request_reset(app, "advisor@example.org")
    with app.app_context():
        disable_staff_account("advisor@example.org")
    assert get_error(confirm_reset(app, read_code(mail_outbox), "advisor@example.org")) == INVALID_CODE


def test_code_and_address_are_not_stored_in_clear(app, code):
    with app.app_context():
        row = db.session.execute(text("SELECT digits_hmac, encode(email, 'escape') FROM verification_codes")).one()
    assert [secret for secret in (code.replace(" ", ""), EMAIL) if secret in str(row)] == []


@pytest.mark.usefixtures("filer")
def test_periodic_task_sends_code_that_broker_lost(app, mail_outbox, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(account_tasks.send_account_mail, "delay", Mock(side_effect=OperationalError))
        request_reset(app)
    account_tasks.enqueue_account_mails()
    assert confirm_reset(app, read_code(mail_outbox)).status_code == 200


@pytest.mark.usefixtures("filer")
def test_periodic_task_sends_valid_code_after_mail_outage(app, mail_outbox, clock, monkeypatch):
    request_reset_during_mail_outage(app, monkeypatch)
    clock.time += timedelta(hours=1)
    account_tasks.enqueue_account_mails()
    assert confirm_reset(app, read_code(mail_outbox)).status_code == 200


@pytest.mark.usefixtures("filer")
def test_unsent_code_is_dropped_after_a_day(app, mail_outbox, clock, monkeypatch):
    request_reset_during_mail_outage(app, monkeypatch)
    clock.time += timedelta(hours=25)
    account_tasks.enqueue_account_mails()
    assert mail_outbox.messages == []


@pytest.mark.usefixtures("code")
def test_sent_mail_is_not_repeated(mail_outbox, clock):
    clock.time += timedelta(minutes=5)
    account_tasks.enqueue_account_mails()
    assert len(mail_outbox.messages) == 1
