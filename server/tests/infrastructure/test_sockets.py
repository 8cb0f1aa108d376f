"""Redis carries events from the API instances and the worker to the socket process."""

from dataclasses import replace

import pytest

from tests.infrastructure.remote_clients import DISCONNECT, RemoteUser

pytestmark = pytest.mark.infrastructure


@pytest.fixture(params=[0, 1], ids=["first_instance", "second_instance"])
def api_url(request, deployment):
    return deployment.api_urls[request.param]


def test_message_of_filer_reaches_socket_of_agent(api_url, remote_filer, remote_agent, open_socket):
    socket = open_socket(remote_agent)

    replace(remote_filer, api_url=api_url).send_message(remote_filer.id, "Question")

    assert socket.receive_event() == ["threadChanged", {"threadId": remote_filer.id}]
    assert remote_agent.list_messages(remote_filer.id)[0]["body"] == "Question"


def test_message_of_agent_reaches_socket_of_filer(api_url, remote_filer, remote_agent, open_socket):
    socket = open_socket(remote_filer)
    remote_filer.send_message(remote_filer.id, "Question")  # An agent cannot write first.
    socket.receive_event()

    replace(remote_agent, api_url=api_url).send_message(remote_filer.id, "Answer")

    assert socket.receive_event() == ["threadChanged", {"threadId": remote_filer.id}]
    assert remote_filer.list_messages(remote_filer.id)[0]["body"] == "Answer"


def test_logout_disconnects_socket(api_url, remote_filer, open_socket):
    socket = open_socket(remote_filer)

    replace(remote_filer, api_url=api_url).send_request("POST", "/auth/logout")

    assert socket.receive_packet() == DISCONNECT


def test_socket_receives_no_event_of_another_filer(deployment, remote_filer, open_socket):
    other_filer = RemoteUser.sign_up(deployment.api_urls[0])
    socket = open_socket(remote_filer)

    other_filer.send_message(other_filer.id)
    remote_filer.send_message(remote_filer.id)

    assert socket.receive_event() == ["threadChanged", {"threadId": remote_filer.id}]


def test_worker_announces_outcome_of_filing(remote_filer, open_socket):
    tax_return = remote_filer.create_paid_return()
    socket = open_socket(remote_filer)

    remote_filer.submit_return(tax_return)

    # The API announces `submitting`, and the worker the sending and the acceptance.
    events = [socket.receive_event() for _ in range(3)]
    assert [(name, change["returnId"]) for name, change in events] == [("returnChanged", tax_return["id"])] * 3


def test_socket_count_can_exceed_database_connections(remote_filer, open_socket):
    sockets = [open_socket(remote_filer) for _ in range(10)]  # DATABASE_POOL_SIZE is 4.

    remote_filer.send_message(remote_filer.id)

    assert [socket.receive_event()[0] for socket in sockets] == ["threadChanged"] * 10
