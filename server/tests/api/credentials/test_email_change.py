import pytest

from tests.api.credentials.clients import (
    EMAIL,
    change_password,
    confirm_reset,
    create_wrong_code,
    log_in,
    read_code,
    request_reset,
)
from tests.api.filer import PASSWORD, Filer, get_error

NEW_EMAIL = "new@example.org"


def request_change(api_client, email=NEW_EMAIL, password=PASSWORD):
    return api_client.send_request("POST", "/me/email-change", {"email": email, "password": password})


def confirm_change(api_client, code):
    return api_client.send_request("POST", "/me/email-change/confirm", {"code": code})


@pytest.fixture
def code(filer, mail_outbox):
    request_change(filer)
    return read_code(mail_outbox)


def test_code_switches_address(app, filer, code):
    assert confirm_change(filer, code).json["email"] == NEW_EMAIL
    assert (log_in(app).status_code, log_in(app, NEW_EMAIL).status_code) == (401, 200)


def test_code_goes_to_new_address_and_notice_to_old_one(filer, code, mail_outbox):
    confirm_change(filer, code)
    assert [(mail.recipients, mail.subject) for mail in mail_outbox.messages] == [
        ([NEW_EMAIL], "Bestätige deine neue E-Mail-Adresse für Erstatto"),
        ([EMAIL], "Deine E-Mail-Adresse bei Erstatto wurde geändert"),
    ]


def test_request_needs_password(filer):
    assert get_error(request_change(filer, password="wrong")) == (422, "wrongPassword")


def test_current_address_is_refused(filer):
    assert get_error(request_change(filer, EMAIL.upper())) == (422, "emailUnchanged")


def test_wrong_code_keeps_address(filer, code):
    confirm_change(filer, create_wrong_code(code))
    assert filer.send_request("GET", "/me").json["email"] == EMAIL


def test_taken_address_is_revealed_by_right_code_only(app, filer, mail_outbox):
    Filer(app, NEW_EMAIL)
    assert request_change(filer).status_code == 204
    code = read_code(mail_outbox)
    assert get_error(confirm_change(filer, create_wrong_code(code))) == (422, "invalidCode")
    assert get_error(confirm_change(filer, code)) == (409, "emailTaken")


def test_code_does_not_reset_password(app, code):
    assert get_error(confirm_reset(app, code)) == (422, "invalidCode")


def test_password_change_cancels_request(filer, code):
    change_password(filer)
    assert get_error(confirm_change(filer, code)) == (422, "invalidCode")


def test_change_ends_reset_code_of_old_address(app, filer, code, mail_outbox):
    request_reset(app)
    reset_code = read_code(mail_outbox)
    confirm_change(filer, code)
    assert get_error(confirm_reset(app, reset_code, NEW_EMAIL)) == (422, "invalidCode")


def test_requests_are_limited_to_five(filer):
    assert [request_change(filer).status_code for _ in range(6)] == [204] * 5 + [429]
