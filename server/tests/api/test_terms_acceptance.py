import json
from datetime import date

from flask_migrate import downgrade, upgrade

from erstatto.core.database import db
from erstatto.services.accounts import create_user, find_user
from tests.api.filer import PASSWORD
from tests.api.full_account import create_export

EMAIL = "filer@example.org"


def sign_up(client, **fields):
    return client.post("/auth/signup", json={"email": EMAIL, "password": PASSWORD, **fields})


def load_acceptance(app):
    with app.app_context():
        user = find_user(EMAIL)
        return user.terms_accepted_at, user.terms_version


def test_signup_records_time_and_version(app, client, clock):
    sign_up(client, termsVersion="2027-01-10")
    assert load_acceptance(app) == (clock.time, date(2027, 1, 10))


def test_signup_without_version_records_time(app, client, clock):
    sign_up(client)
    assert load_acceptance(app) == (clock.time, None)


def test_signup_refuses_version_that_is_no_date(client):
    assert list(sign_up(client, termsVersion="latest").json["fieldErrors"]) == ["termsVersion"]


def test_staff_account_has_no_acceptance(app):
    with app.app_context():
        create_user(EMAIL, PASSWORD, "agent", "Alex")
    assert load_acceptance(app) == (None, None)


def test_export_has_acceptance(app, filer):
    with app.app_context():
        find_user(EMAIL).terms_version = date(2027, 1, 10)
        db.session.commit()
    [user] = json.loads(create_export(filer).read("data/users.json"))
    assert (user["termsAcceptedAt"], user["termsVersion"]) == ("2027-01-10T12:00:00Z", "2027-01-10")


def test_migration_keeps_existing_account(app, filer):
    account = filer.send_request("GET", "/me").json
    with app.app_context():
        downgrade(revision="0015")
        upgrade()
        db.engine.dispose()  # The pooled connections have prepared statements for the former columns.
    assert filer.send_request("GET", "/me").json == account
    assert load_acceptance(app) == (None, None)
