"""Tries every route and socket event of messages as each kind of user. A new route fails here until it is listed."""

from unittest.mock import ANY
from uuid import uuid4

import pytest

from tests.api.filer import Filer
from tests.api.messages.clients import StaffClient, ThreadClient, set_advisor
from tests.api.sockets import connect_socket, list_events

THREAD = "/threads/<uuid:thread_id>"
ATTACHMENT = "/attachments/<uuid:message_id>"
PARTICIPANT_ROUTES = [
    ("GET", f"{THREAD}/messages"),
    ("POST", f"{THREAD}/messages"),
    ("POST", f"{THREAD}/attachments"),
    ("PUT", f"{THREAD}/read-position"),
    ("GET", ATTACHMENT),
    ("GET", f"{ATTACHMENT}/thumbnail"),
    ("GET", f"{ATTACHMENT}/pages/<int:page_number>"),
]
AGENT_ROUTES = [("PUT", f"{THREAD}/state"), ("GET", f"{THREAD}/returns")]
LIST_ROUTES = [("GET", "/threads"), ("GET", "/inbox")]
PARTICIPANTS = {"support": {"filer", "agent"}, "advisor": {"filer", "advisor"}}


@pytest.fixture
def clients(app, filer, advisor, agent):
    anonymous = Filer(app, "signed-out@example.org")
    anonymous.token = ""
    return {
        "anonymous": anonymous,
        "filer": filer,
        "otherFiler": Filer(app, "other@example.org"),
        "advisor": advisor,
        "unassignedAdvisor": StaffClient(app, "advisor", "Unassigned"),
        "agent": agent,
    }


@pytest.fixture
def threads(filer_to_support, filer_to_advisor):
    return {"support": filer_to_support, "advisor": filer_to_advisor}


def get_status_code(client, route, message):
    method, rule = route
    if rule.endswith("/attachments"):
        return ThreadClient(client, message["threadId"]).send_file().status_code
    path = rule.replace("<uuid:thread_id>", message["threadId"]).replace("<uuid:message_id>", message["id"])
    bodies = {
        "messages": {"id": str(uuid4()), "body": "Hello"},
        "read-position": {"sequenceNumber": 1},
        "state": {"state": "resolved", "messageCount": 1},
    }
    body = bodies.get(rule.rpartition("/")[2]) if method != "GET" else None
    return client.send_request(method, path.replace("<int:page_number>", "1"), body).status_code


def list_admitted_users(clients, route, message):
    status_codes = {name: get_status_code(client, route, message) for name, client in clients.items()}
    assert status_codes["anonymous"] == 401
    assert set(status_codes.values()) <= {200, 201, 204, 401, 403, 404}
    return {name for name, status_code in status_codes.items() if status_code < 300}


def test_every_route_is_listed(app):
    rules = [rule for rule in app.url_map.iter_rules() if rule.endpoint.startswith(("threads.", "messages."))]
    routes = {(method, rule.rule) for rule in rules for method in rule.methods - {"HEAD", "OPTIONS"}}
    assert routes == {*PARTICIPANT_ROUTES, *AGENT_ROUTES, *LIST_ROUTES}


@pytest.mark.parametrize("kind", ["support", "advisor"])
def test_routes_admit_participants_only(clients, threads, kind):
    message = threads[kind].send_file().json
    admitted_users = {route: list_admitted_users(clients, route, message) for route in PARTICIPANT_ROUTES}
    assert admitted_users == dict.fromkeys(PARTICIPANT_ROUTES, PARTICIPANTS[kind])


@pytest.mark.parametrize(("kind", "expected_users"), [("support", {"agent"}), ("advisor", set())])
def test_agent_routes_admit_agents_to_support_threads_only(clients, threads, kind, expected_users):
    message = threads[kind].send_message().json
    admitted_users = {route: list_admitted_users(clients, route, message) for route in AGENT_ROUTES}
    assert admitted_users == dict.fromkeys(AGENT_ROUTES, expected_users)


@pytest.mark.parametrize("kind", ["support", "advisor"])
def test_lists_show_thread_to_participants_only(clients, threads, kind):
    threads[kind].send_message()
    readers = {
        name
        for name, client in clients.items()
        for method, path in LIST_ROUTES
        if threads[kind].id in client.send_request(method, path).text
    }
    assert readers == PARTICIPANTS[kind]


def collect_events(app, clients, action):
    """Return the events that action causes, by the name of each user who gets any."""
    sockets = {name: connect_socket(app, {"token": client.token}) for name, client in clients.items()}
    action()
    events = {name: list_events(socket) for name, socket in sockets.items() if socket.is_connected()}
    return {name: user_events for name, user_events in events.items() if user_events}


@pytest.mark.parametrize("kind", ["support", "advisor"])
def test_thread_event_reaches_participants_only(app, clients, threads, kind):
    expected_events = [("threadChanged", {"threadId": threads[kind].id})]
    events = collect_events(app, clients, threads[kind].send_message)
    assert events == dict.fromkeys(PARTICIPANTS[kind], expected_events)


def test_return_event_reaches_filer_and_assigned_advisor_only(app, clients, filer, return_id, filer_to_advisor):
    events = collect_events(app, clients, lambda: filer.send_request("POST", f"/returns/{return_id}/review"))
    expected_events = [("returnChanged", {"returnId": return_id, "updatedAt": ANY})]
    assert events == {"filer": expected_events, "advisor": expected_events}


def test_connected_former_advisor_gets_no_further_event(app, advisor, return_id, filer_to_advisor):
    socket = connect_socket(app, {"token": advisor.token})
    set_advisor(app, return_id, StaffClient(app, "advisor", "Successor"))
    filer_to_advisor.send_message()
    assert list_events(socket) == []
