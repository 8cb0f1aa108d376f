from datetime import timedelta

import pytest

from erstatto.routes.json_bodies import MAX_JSON_BYTES
from erstatto.services.accounts import create_session, create_user
from tests.api.credentials.clients import log_in
from tests.api.filer import PASSWORD, get_error


def test_signup_creates_filer(filer):
    assert filer.send_request("GET", "/me").json["role"] == "filer"


def test_signup_refuses_role(client):
    response = client.post("/auth/signup", json={"email": "a@example.org", "password": PASSWORD, "role": "agent"})
    assert get_error(response) == (422, "invalidInput")


def test_signup_names_short_password(client):
    response = client.post("/auth/signup", json={"email": "a@example.org", "password": "short"})
    assert list(response.json["fieldErrors"]) == ["password"]


@pytest.mark.usefixtures("filer")
def test_signup_refuses_taken_email_in_other_case(client):
    response = client.post("/auth/signup", json={"email": "Filer@Example.org", "password": PASSWORD})
    assert get_error(response) == (409, "emailTaken")


@pytest.mark.usefixtures("filer")
def test_login_ignores_case_and_outer_spaces_of_email(app):
    assert log_in(app, " FILER@example.org ").json["user"]["email"] == "filer@example.org"


@pytest.mark.usefixtures("filer")
def test_wrong_password_and_unknown_email_get_same_response(app):
    assert log_in(app, password="wrong").json == log_in(app, "unknown@example.org").json


@pytest.mark.usefixtures("filer")
def test_login_is_limited_after_ten_failures(app):
    for _ in range(10):
        log_in(app, password="wrong")
    assert get_error(log_in(app, "Filer@example.org")) == (429, "rateLimited")


def test_oversized_login_is_not_treated_as_storage_outage(app, caplog):
    log_in(app, password="x" * MAX_JSON_BYTES)
    assert [record.message for record in caplog.records if record.name == "flask-limiter"] == []


@pytest.mark.usefixtures("filer")
def test_successful_logins_are_not_limited(app):
    assert {log_in(app).status_code for _ in range(11)} == {200}


def test_logout_revokes_token(filer):
    filer.send_request("POST", "/auth/logout")
    assert get_error(filer.send_request("GET", "/me")) == (401, "unauthorized")


def test_token_expires_after_30_days(filer, clock):
    clock.time += timedelta(days=30)
    assert get_error(filer.send_request("GET", "/me")) == (401, "unauthorized")


def test_staff_cannot_create_return(app, filer):
    with app.app_context():
        filer.token = create_session(create_user("agent@example.org", PASSWORD, "agent"))
    assert get_error(filer.create_return()) == (403, "forbidden")
