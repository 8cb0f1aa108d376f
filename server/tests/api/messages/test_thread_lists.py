from datetime import timedelta

import pytest

from erstatto.services import thread_lists
from tests.api.filer import Filer, get_error
from tests.api.messages.clients import ThreadClient, get_user_id, list_accesses


def list_ids(response):
    return [thread["id"] for thread in response.json["threads"]]


def open_support_thread(app, email):
    filer = Filer(app, email)
    thread = ThreadClient(filer, get_user_id(filer))
    thread.send_message()
    return thread


def test_filer_list_has_latest_thread_first_with_preview(clock, filer, filer_to_support, advisor_to_filer):
    clock.time += timedelta(minutes=1)
    advisor_to_filer.send_message("Two\nlines")
    body = filer.send_request("GET", "/threads").json
    assert [(thread["kind"], thread["partnerName"]) for thread in body["threads"]] == [
        ("advisor", "Martina Musterfrau"),
        ("support", None),
    ]
    assert (body["threads"][0]["lastMessage"]["excerpt"], body["unreadCount"]) == ("Two lines", 1)


def test_advisor_list_names_filer_and_omits_support_threads(advisor, filer_to_advisor, filer_to_support):
    filer_to_support.send_message()
    body = advisor.send_request("GET", "/threads").json
    assert ([thread["partnerName"] for thread in body["threads"]], body["unreadCount"]) == (["Erika Mustermann"], 0)


def test_inbox_shows_email_and_omits_advisor_threads(agent, filer_to_advisor, filer_to_support):
    filer_to_advisor.send_message()
    filer_to_support.send_message()
    threads = agent.send_request("GET", "/inbox").json["threads"]
    assert [thread["partnerName"] for thread in threads] == ["filer@example.org"]


def test_agent_writes_to_filer_who_has_not_written(filer_to_support, agent_to_filer):
    agent_to_filer.send_message("Which account should we pay to?")
    assert [message["body"] for message in filer_to_support.list_messages()] == ["Which account should we pay to?"]


def test_thread_without_messages_takes_no_state(agent_to_filer):
    assert agent_to_filer.change_state("open", 0).status_code == 409


def test_reply_moves_thread_to_waiting(agent, filer_to_support, agent_to_filer):
    filer_to_support.send_message()
    agent_to_filer.send_message()
    response = agent.send_request("GET", "/inbox?state=waiting")
    assert list_ids(response) == [agent_to_filer.id]
    assert response.json["counts"] == {"open": 0, "waiting": 1}


def test_message_of_filer_reopens_resolved_thread(filer_to_support, agent_to_filer):
    filer_to_support.send_message()
    agent_to_filer.change_state("resolved", message_count=1)
    assert agent_to_filer.get_thread()["state"] == "resolved"
    filer_to_support.send_message()
    assert agent_to_filer.get_thread()["state"] == "open"


def test_thread_is_not_resolved_over_unseen_message(filer_to_support, agent_to_filer):
    filer_to_support.send_message()
    filer_to_support.send_message()
    assert get_error(agent_to_filer.change_state("resolved", message_count=1)) == (409, "threadChanged")


def test_second_message_keeps_position_in_open_inbox(app, clock, agent, filer_to_support):
    filer_to_support.send_message()
    clock.time += timedelta(minutes=1)
    later_thread = open_support_thread(app, "other@example.org")
    clock.time += timedelta(minutes=1)
    filer_to_support.send_message()
    assert list_ids(agent.send_request("GET", "/inbox")) == [filer_to_support.id, later_thread.id]


@pytest.mark.parametrize("state", ["open", "resolved"])
def test_inbox_pages_hold_each_thread_once_when_times_are_equal(app, agent, monkeypatch, state):
    monkeypatch.setattr(thread_lists, "THREAD_PAGE_SIZE", 2)
    thread_ids = [open_support_thread(app, f"filer{index}@example.org").id for index in range(3)]
    for thread_id in thread_ids:
        ThreadClient(agent, thread_id).change_state(state, message_count=1)
    first_page = agent.send_request("GET", f"/inbox?state={state}")
    second_page = agent.send_request("GET", f"/inbox?state={state}&cursor={first_page.json['nextCursor']}")
    assert sorted(list_ids(first_page) + list_ids(second_page)) == sorted(thread_ids)
    assert second_page.json["nextCursor"] is None


@pytest.mark.parametrize("query", ["?cursor=x", "?cursor=20270110T120000000000_x", "?state=closed"])
def test_invalid_inbox_query_is_refused(agent, query):
    assert get_error(agent.send_request("GET", f"/inbox{query}")) == (422, "invalidInput")


def test_agent_sees_year_and_status_of_returns_and_is_logged(app, return_id, filer_to_support, agent_to_filer):
    filer_to_support.send_message()
    expected_returns = [{"id": return_id, "year": 2026, "status": "ready", "nextAction": "choosePlan"}]
    assert agent_to_filer.send_request("GET", "/returns").json == expected_returns
    assert list_accesses(app) == [(return_id, "viewStatus")]
