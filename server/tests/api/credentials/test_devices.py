from datetime import datetime, timedelta

from sqlalchemy import func, select, update

from erstatto.core.database import db
from erstatto.models import LoginSession
from erstatto.services import accounts
from tests.api.credentials.clients import add_device, is_signed_in
from tests.api.filer import Filer
from tests.api.full_account import read_exported_rows
from tests.factories import NOW


def list_devices(api_client):
    return api_client.send_request("GET", "/me/devices").json


def get_current_device(api_client):
    return next(device for device in list_devices(api_client) if device["isCurrent"])


def test_list_names_own_devices_and_marks_current_one(app, filer, clock):
    Filer(app, "other@example.org")
    clock.time += timedelta(minutes=1)
    add_device(app, deviceName="Pixel 9")
    devices = [(device["name"], device["isCurrent"]) for device in list_devices(filer)]
    assert devices == [("Pixel 9", False), (None, True)]


def test_list_leaves_out_expired_session(app, filer, clock):
    clock.time += timedelta(days=30)
    assert len(list_devices(add_device(app))) == 1


def test_expired_sessions_beyond_one_batch_are_left_to_next_run(app, filer, clock, monkeypatch):
    monkeypatch.setattr(accounts, "EXPIRY_BATCH_SIZE", 1)
    add_device(app)
    clock.time += accounts.SESSION_LIFETIME
    session_counts = []
    with app.app_context():
        for _ in range(2):
            accounts.delete_expired_sessions()
            session_counts.append(db.session.scalar(select(func.count(LoginSession.id))))
    assert session_counts == [1, 0]


def test_list_holds_session_without_recorded_use(app, filer):
    add_device(app)
    with app.app_context():
        db.session.execute(update(LoginSession).values(last_used_at=None))
        db.session.commit()
    assert list_devices(filer)[1]["lastUsedAt"] is None


def test_use_is_not_recorded_within_ten_minutes(filer, clock):
    clock.time += timedelta(minutes=9)
    assert datetime.fromisoformat(get_current_device(filer)["lastUsedAt"]) == NOW


def test_use_is_recorded_after_ten_minutes(filer, clock):
    clock.time += timedelta(minutes=10)
    assert datetime.fromisoformat(get_current_device(filer)["lastUsedAt"]) == clock.time


def test_one_device_is_signed_out(app, filer):
    lost_device, kept_device = add_device(app), add_device(app)
    filer.send_request("DELETE", f"/me/devices/{get_current_device(lost_device)['id']}")
    assert (is_signed_in(lost_device), is_signed_in(kept_device)) == (False, True)


def test_all_other_devices_are_signed_out(app, filer):
    other_device = add_device(app)
    filer.send_request("DELETE", "/me/devices")
    assert (is_signed_in(filer), is_signed_in(other_device)) == (True, False)


def test_device_of_other_user_stays_signed_in(app, filer):
    Filer(app, "other@example.org").send_request("DELETE", f"/me/devices/{get_current_device(filer)['id']}")
    assert is_signed_in(filer)


def test_export_holds_devices(app, filer):
    add_device(app, deviceName="Pixel 9")
    assert {row.get("deviceName") for row in read_exported_rows(filer, "login_sessions")} == {None, "Pixel 9"}
