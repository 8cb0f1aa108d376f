from datetime import timedelta

import pytest

from erstatto.services import advisor_queue
from tests.api.filer import Filer, create_answers
from tests.api.notices import save_notice
from tests.api.staff import Advisor, file_premium_return, get_queue_state


def create_named_return(filer, year, last_name):
    answers = create_answers(600_00)
    answers["taxpayer"]["lastName"] = last_name
    return filer.select_plan(filer.save_answers(filer.create_return(year).json, answers).json, "premium").json


def list_ids(page):
    return [entry["id"] for entry in page["entries"]]


def test_earlier_deadline_comes_first(filer, advisor):
    later, earlier = (filer.create_planned_return(600_00, "premium", year) for year in (2026, 2024))
    assert list_ids(advisor.load_queue()) == [earlier["id"], later["id"]]


def test_longer_wait_comes_first_at_equal_deadline(app, filer, advisor, clock):
    first = filer.create_planned_return(600_00, "premium")
    clock.time += timedelta(hours=1)
    second = Filer(app, "other@example.org").create_planned_return(600_00, "premium")
    assert list_ids(advisor.load_queue()) == [first["id"], second["id"]]


def test_edit_does_not_restart_waiting_time(filer, advisor, clock):
    tax_return = filer.create_planned_return(600_00, "premium")
    clock.time += timedelta(days=3)
    changed_review = filer.change_refund(tax_return, 700_00)["advisorReview"]
    assert changed_review["queueStateSince"] == tax_return["advisorReview"]["queueStateSince"]


def test_queue_omits_returns_of_other_advisors(app, filer, advisor):
    filer.create_planned_return(600_00, "premium")
    assert Advisor(app, "other@example.org").load_queue()["entries"] == []


def test_search_ignores_case_and_accents(filer, advisor):
    expected = create_named_return(filer, 2025, "Müller")
    create_named_return(filer, 2026, "Schmidt")
    assert list_ids(advisor.load_queue("search=MULLER")) == [expected["id"]]


def test_search_counts_matches_of_each_state(filer, advisor):
    advisor.post_note(create_named_return(filer, 2025, "Müller"), "documentRequest")
    create_named_return(filer, 2026, "Schmidt")
    counts = advisor.load_queue("search=2025")["countsByState"]
    assert counts == {"advisorTurn": 0, "filerTurn": 1, "readyToFile": 0, "filed": 0}


def test_pages_list_each_return_once(filer, advisor, monkeypatch):
    monkeypatch.setattr(advisor_queue, "QUEUE_PAGE_SIZE", 2)
    expected_ids = [filer.create_planned_return(600_00, "premium", year)["id"] for year in (2024, 2025, 2026)]
    first_page = advisor.load_queue()
    last_page = advisor.load_queue(f"offset={first_page['nextOffset']}")
    assert (list_ids(first_page) + list_ids(last_page), last_page["nextOffset"]) == (expected_ids, None)


def test_answered_task_returns_turn_to_advisor(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    filer.answer_note(tax_return, advisor.create_note(tax_return, "documentRequest"), False)
    assert get_queue_state(filer, tax_return) == "advisorTurn"


def test_approved_return_waits_for_filer(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.approve_return(tax_return)
    assert get_queue_state(filer, tax_return) == "filerTurn"


def test_consented_return_is_ready_to_file(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.approve_return(tax_return)
    filer.submit_return(tax_return)
    assert list_ids(advisor.load_queue("state=readyToFile")) == [tax_return["id"]]


@pytest.fixture
def filed_return(filer, advisor):
    return file_premium_return(filer, advisor, 600_00)


def test_entry_marks_objection_due_date(filer, advisor, filed_return):
    save_notice(filer, filed_return, noticeDate=filed_return["updatedAt"][:10])
    assert advisor.load_queue()["entries"][0]["hasObjectionDueDate"]


def test_undated_notice_gives_no_objection_due_date(filer, advisor, filed_return):
    filer.save_assessment(filed_return, 100_00)
    assert not advisor.load_queue()["entries"][0]["hasObjectionDueDate"]


def test_request_for_worse_notice_waits_for_filer(filer, advisor, filed_return):
    filer.save_assessment(filed_return, 100_00)
    advisor.create_note(filed_return, "documentRequest")
    assert get_queue_state(filer, filed_return) == "filerTurn"


def test_answered_request_returns_worse_notice_to_advisor(filer, advisor, filed_return):
    filer.save_assessment(filed_return, 100_00)
    filer.answer_note(filed_return, advisor.create_note(filed_return, "documentRequest"), False)
    assert get_queue_state(filer, filed_return) == "advisorTurn"
