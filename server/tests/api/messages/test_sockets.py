from datetime import datetime, timedelta
from uuid import UUID, uuid4

import pytest
from sqlalchemy import func, select

from erstatto.core.database import db
from erstatto.core.dependencies import EXTENSION_NAME
from erstatto.core.realtime import get_user_room, queue_event
from erstatto.models import SessionSocket
from erstatto.services import accounts
from tests.api.filer import PASSWORD, Filer, create_answers
from tests.api.sockets import connect_socket, list_events


@pytest.fixture
def socket(app, filer):
    return connect_socket(app, {"token": filer.token})


@pytest.fixture
def user_id(filer):
    return UUID(filer.send_request("GET", "/me").json["id"])


@pytest.fixture
def second_socket(app, client, filer):
    token = client.post("/auth/login", json={"email": "filer@example.org", "password": PASSWORD}).json["token"]
    return connect_socket(app, {"token": token})


@pytest.mark.parametrize("auth", [None, {}, {"token": "unknown"}, {"token": 1}, {"token": "\ud800"}, ["token"]])
def test_socket_without_valid_token_is_refused(app, auth):
    assert not connect_socket(app, auth).is_connected()


def test_socket_with_expired_token_is_refused(app, filer, clock):
    clock.time += accounts.SESSION_LIFETIME
    assert not connect_socket(app, {"token": filer.token}).is_connected()


def test_change_to_return_reaches_its_filer(filer, socket):
    tax_return = filer.save_answers(filer.create_return().json, create_answers(400_00)).json
    updated_at = datetime.fromisoformat(tax_return["updatedAt"]).isoformat()
    assert list_events(socket) == [("returnChanged", {"returnId": tax_return["id"], "updatedAt": updated_at})]


def test_updated_at_rises_when_clock_is_behind(filer, clock):
    created = filer.create_return().json
    clock.time -= timedelta(seconds=5)
    saved = filer.save_answers(created, {}).json
    assert datetime.fromisoformat(saved["updatedAt"]) > datetime.fromisoformat(created["updatedAt"])


def test_server_handles_no_client_event(app):
    handlers = app.extensions[EXTENSION_NAME].socket_server.server.handlers
    assert {namespace: set(events) for namespace, events in handlers.items()} == {"/": {"connect", "disconnect"}}


def test_socket_cannot_name_room_of_other_user(app, filer, user_id):
    room = get_user_room(user_id)
    other_socket = connect_socket(app, {"token": Filer(app, "other@example.org").token, "room": room})
    other_socket.emit("join", room)
    filer.create_planned_return(400_00)
    assert list_events(other_socket) == []


def test_event_waits_for_commit(app, socket, user_id):
    with app.app_context():
        queue_event(user_id, "returnChanged", uuid4())
        with db.session.begin_nested():
            db.session.execute(select(1))
        assert list_events(socket) == []
        db.session.commit()
    assert len(list_events(socket)) == 1


def test_rollback_drops_event(app, socket, user_id):
    with app.app_context():
        queue_event(user_id, "returnChanged", uuid4())
        db.session.rollback()
        db.session.commit()
    assert list_events(socket) == []


def test_request_succeeds_when_emit_fails(app, filer, monkeypatch):
    def raise_error(*args, **kwargs):
        raise ConnectionError

    monkeypatch.setattr(app.extensions[EXTENSION_NAME].socket_server, "emit", raise_error)
    assert filer.save_answers(filer.create_return().json, create_answers(400_00)).status_code == 200


def test_logout_disconnects_sockets_of_that_session_only(filer, socket, second_socket):
    filer.send_request("POST", "/auth/logout")
    assert (socket.is_connected(), second_socket.is_connected()) == (False, True)


def test_logout_with_open_socket_logs_no_error(filer, socket, caplog):
    filer.send_request("POST", "/auth/logout")
    assert caplog.records == []


@pytest.mark.parametrize(("remaining_seconds", "is_connected"), [(1, True), (0, False)])
def test_socket_ends_when_session_expires(app, socket, clock, remaining_seconds, is_connected):
    clock.time += accounts.SESSION_LIFETIME - timedelta(seconds=remaining_seconds)
    with app.app_context():
        accounts.delete_expired_sessions()
    assert socket.is_connected() == is_connected


def test_revoke_all_sessions_ends_every_socket_and_token(app, filer, socket, second_socket):
    with app.app_context():
        accounts.revoke_all_sessions(accounts.find_user("filer@example.org"))
    assert (socket.is_connected(), second_socket.is_connected()) == (False, False)
    assert filer.send_request("GET", "/me").status_code == 401


def test_closed_socket_leaves_no_row(app, socket):
    socket.disconnect()
    with app.app_context():
        assert db.session.scalar(select(func.count()).select_from(SessionSocket)) == 0


def test_socket_is_refused_when_database_fails(app, filer, monkeypatch):
    def raise_error(token):
        raise OSError

    monkeypatch.setattr(accounts, "find_session", raise_error)
    assert not connect_socket(app, {"token": filer.token}).is_connected()
