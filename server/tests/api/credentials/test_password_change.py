import pytest

from erstatto.core.errors import ApiError
from erstatto.services import accounts
from tests.api.credentials.clients import EMAIL, NEW_PASSWORD, add_device, change_password, is_signed_in, log_in
from tests.api.filer import PASSWORD, get_error, run_concurrently


def test_new_password_replaces_old_one(app, filer):
    change_password(filer)
    assert (log_in(app).status_code, log_in(app, password=NEW_PASSWORD).status_code) == (401, 200)


def test_wrong_current_password_is_not_unauthorized(filer):
    assert get_error(change_password(filer, "wrong")) == (422, "wrongPassword")


def test_short_new_password_is_refused(filer):
    assert list(change_password(filer, new_password="short").json["fieldErrors"]) == ["newPassword"]


def test_change_ends_other_sessions_only(app, filer):
    other_device = add_device(app)
    change_password(filer)
    assert (is_signed_in(filer), is_signed_in(other_device)) == (True, False)


def test_change_is_announced_in_language_of_user(filer, mail_outbox):
    filer.send_request("PUT", "/me/language", {"language": "en"})
    change_password(filer)
    [mail] = mail_outbox.messages
    assert (mail.recipients, mail.subject) == ([EMAIL], "Your Erstatto password was changed")


def test_concurrent_guesses_are_limited_to_ten(filer):
    status_codes = run_concurrently(lambda: change_password(filer, "wrong").status_code, 12)
    assert sorted(status_codes) == [422] * 10 + [429] * 2


def test_login_that_checked_old_password_during_change_gets_no_session(app, filer):
    with app.app_context():
        user = accounts.authenticate_user(EMAIL, PASSWORD)
        with app.app_context():
            change_password(filer)
        with pytest.raises(ApiError, match="do not match"):
            accounts.create_session(user)
