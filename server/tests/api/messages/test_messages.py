from uuid import UUID, uuid4

import pytest

from erstatto.core.database import db
from erstatto.services.accounts import find_user
from erstatto.services.messages import add_advisor_thread_message
from erstatto.services.return_access import lock_tax_return_for_task
from tests.api.filer import Filer, get_error, run_concurrently
from tests.api.messages.clients import StaffClient, ThreadClient, get_user_id, list_accesses, set_advisor
from tests.api.test_storage import dump_database


def list_numbers(messages):
    return [message["sequenceNumber"] for message in messages]


def test_filer_without_return_reaches_support(filer_to_support, agent_to_filer):
    filer_to_support.send_message("  Wo finde ich die Steuer-ID? 🙂\n")
    assert [message["body"] for message in agent_to_filer.list_messages()] == ["Wo finde ich die Steuer-ID? 🙂"]


def test_reply_names_agent(filer_to_support, agent_to_filer):
    filer_to_support.send_message()
    agent_to_filer.send_message()
    assert [message["senderName"] for message in filer_to_support.list_messages()] == ["Max Mustermann", None]


@pytest.mark.parametrize(("body", "status_code"), [("ş" * 5000, 201), ("a" * 5001, 422), (" \n ", 422), ("a\0b", 201)])
def test_body_has_1_to_5000_characters(filer_to_support, body, status_code):
    assert filer_to_support.send_message(body).status_code == status_code


def test_client_cannot_choose_kind(filer_to_advisor):
    assert filer_to_advisor.send_message(kind="approval").status_code == 422


def test_concurrent_requests_with_same_id_store_one_message(filer_to_support):
    message_id = str(uuid4())
    responses = run_concurrently(lambda: filer_to_support.send_message(id=message_id))
    assert {response.status_code for response in responses} == {201}
    assert len(filer_to_support.list_messages()) == 1


def test_concurrent_messages_are_numbered_and_counted_without_gaps(filer_to_advisor, advisor_to_filer):
    run_concurrently(filer_to_advisor.send_message)
    assert list_numbers(advisor_to_filer.list_messages()) == list(range(10, 0, -1))
    assert advisor_to_filer.get_thread()["unreadCount"] == 10


def test_id_of_other_users_message_is_refused(app, filer_to_support):
    message_id = filer_to_support.send_message().json["id"]
    other_filer = Filer(app, "other@example.org")
    response = ThreadClient(other_filer, get_user_id(other_filer)).send_message(id=message_id)
    assert get_error(response) == (409, "invalidInput")


def test_61st_message_in_a_minute_is_refused(filer_to_support):
    status_codes = [filer_to_support.send_message().status_code for _ in range(61)]
    assert status_codes == [201] * 60 + [429]


def test_history_is_paged_in_both_directions(filer_to_support):
    for _ in range(33):
        filer_to_support.send_message()
    assert list_numbers(filer_to_support.list_messages()) == list(range(33, 3, -1))
    assert list_numbers(filer_to_support.list_messages("?before=4")) == [3, 2, 1]
    assert list_numbers(filer_to_support.list_messages("?after=31")) == [33, 32]


@pytest.mark.parametrize("query", ["?before=0", "?after=-1", "?after=99999999999", "?before=x"])
def test_invalid_page_is_refused(filer_to_support, query):
    assert filer_to_support.send_request("GET", f"/messages{query}").status_code == 422


def test_reading_leaves_later_messages_unread(filer_to_advisor, advisor_to_filer):
    advisor_to_filer.send_message()
    filer_to_advisor.send_message()
    advisor_to_filer.send_message()
    filer_to_advisor.mark_read(1)
    assert filer_to_advisor.get_thread()["unreadCount"] == 1
    assert advisor_to_filer.get_thread()["partnerReadSequenceNumber"] == 1


def test_read_position_stays_within_existing_messages_and_never_moves_back(filer_to_advisor, advisor_to_filer):
    advisor_to_filer.send_message()
    filer_to_advisor.mark_read(100)
    filer_to_advisor.mark_read(0)
    assert filer_to_advisor.get_thread()["readSequenceNumber"] == 1


def test_message_to_support_can_be_about_own_return(filer_to_support, return_id):
    message = filer_to_support.send_message(returnId=return_id).json
    assert (message["returnId"], message["returnYear"]) == (return_id, 2026)


def test_message_cannot_be_about_return_of_other_user(app, filer_to_support):
    other_return_id = Filer(app, "other@example.org").create_return().json["id"]
    assert filer_to_support.send_message(returnId=other_return_id).status_code == 404


def test_advisor_note_creates_thread_and_names_answer(app, filer, advisor, return_id):
    with app.app_context():
        tax_return = lock_tax_return_for_task(UUID(return_id))
        add_advisor_thread_message(tax_return, find_user(advisor.email), "proposal", "", "taxpayer.birthDate")
        add_advisor_thread_message(tax_return, find_user(advisor.email), "approval", "")
        db.session.commit()
    messages = ThreadClient(filer, return_id).list_messages()
    assert [(m["kind"], m["answerPath"]) for m in messages] == [("approval", None), ("proposal", "taxpayer.birthDate")]


def test_successor_reads_history_and_former_advisor_does_not(app, return_id, advisor_to_filer):
    advisor_to_filer.send_message()
    successor = StaffClient(app, "advisor", "Successor")
    set_advisor(app, return_id, successor)
    assert len(ThreadClient(successor, return_id).list_messages()) == 1
    assert advisor_to_filer.send_request("GET", "/messages").status_code == 404


def test_filer_without_advisor_reads_but_cannot_write(app, return_id, filer_to_advisor):
    filer_to_advisor.send_message()
    set_advisor(app, return_id, None)
    assert len(filer_to_advisor.list_messages()) == 1
    assert get_error(filer_to_advisor.send_message()) == (409, "noAdvisor")


def test_repeated_message_is_confirmed_after_advisor_has_left(app, return_id, filer_to_advisor):
    message = filer_to_advisor.send_message().json
    set_advisor(app, return_id, None)
    assert filer_to_advisor.send_message(id=message["id"]).json == message


def test_advisor_reading_is_logged_and_filer_reading_is_not(app, return_id, filer_to_advisor, advisor_to_filer):
    filer_to_advisor.send_message()
    filer_to_advisor.list_messages()
    advisor_to_filer.list_messages()
    assert list_accesses(app) == [(return_id, "viewMessages")]


def test_agent_reading_is_logged_for_return_that_message_is_about(app, return_id, filer_to_support, agent_to_filer):
    filer_to_support.send_message()
    filer_to_support.send_message(returnId=return_id)
    agent_to_filer.list_messages()
    assert list_accesses(app) == [(return_id, "viewMessages")]


def test_database_holds_no_message_text_or_file_name(app, filer_to_support):
    assert filer_to_support.send_file(body="Scheidungskosten", name="Scheidungsurteil").status_code == 201
    assert "Scheidung" not in dump_database(app)
