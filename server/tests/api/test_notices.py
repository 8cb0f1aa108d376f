from datetime import UTC, datetime

import pytest
from sqlalchemy import text

from erstatto.core.database import db
from tests.api.filer import Filer, get_error, get_progress, load_household
from tests.api.filings import file_answers
from tests.api.messages.clients import ThreadClient
from tests.api.notices import LATER, file_family, file_sample, renew_session, save_notice
from tests.api.staff import file_premium_return, get_queue_state


@pytest.fixture
def filed_return(filer, clock):
    tax_return = file_sample(filer)
    clock.time = LATER
    return tax_return


@pytest.fixture
def individual_return(filer, clock):
    tax_return = file_family(filer, "individual")
    clock.time = LATER
    return tax_return


@pytest.fixture
def advised_return(filer, advisor, clock):
    tax_return = file_premium_return(filer, advisor, 600_00)
    clock.time = LATER
    return tax_return


def list_reported_notices(advisor, tax_return):
    messages = advisor.send_request("GET", f"/threads/{tax_return['id']}/messages").json["messages"]
    return [message["notice"] for message in messages if message["kind"] == "notice"]


def test_notice_is_compared_with_filed_estimate(filer, filed_return):
    [notice] = save_notice(filer, filed_return).json["notices"]
    [difference] = notice["comparison"]["differences"]
    assert (difference["key"], difference["taxEffectCents"]) == ("workExpenses", -312_00)


def test_notice_bills_fee(filer, filed_return):
    assert get_progress(save_notice(filer, filed_return).json) == ("assessed", "pay")


def test_notice_date_gives_objection_due_date(filer, filed_return):
    save_notice(filer, filed_return)
    assert filer.get_return(filed_return)["objectionDueDate"] == "2027-02-18"


def test_notice_posted_abroad_has_longer_period(filer, filed_return):
    assert save_notice(filer, filed_return, isPostedAbroad=True).json["objectionDueDate"] == "2027-03-12"


@pytest.mark.parametrize(
    ("address", "expected"),
    [({}, "2027-05-28"), ({"postalCode": "20095", "city": "Hamburg"}, "2027-05-27")],
    ids=["office and filer in NW", "filer has moved to HH"],
)
def test_corpus_christi_counts_only_if_filer_lives_in_state_of_office(app, clock, address, expected):
    clock.time = datetime(2027, 4, 23, 12, tzinfo=UTC)
    filer, answers = Filer(app, "april@example.org"), load_household("family")
    answers["address"] |= address
    assert (
        save_notice(filer, file_answers(filer, answers), noticeDate="2027-04-23").json["objectionDueDate"] == expected
    )


def test_result_alone_has_no_due_date(filer, filed_return):
    assert filer.save_assessment(filed_return, 600_00).json["objectionDueDate"] is None


def test_corrected_result_keeps_date_and_figures(filer, filed_return):
    save_notice(filer, filed_return)
    [notice] = filer.save_assessment(filed_return, 300_00).json["notices"]
    assert (notice["noticeDate"], notice["figures"]) == ("2027-01-12", {"workExpenses": 2_165_00})


def test_null_clears_date(filer, filed_return):
    save_notice(filer, filed_return)
    assert save_notice(filer, filed_return, noticeDate=None).json["objectionDueDate"] is None


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"noticeDate": "2027-01-21"}, "noticeDateInFuture"),
        ({"noticeDate": "2027-01-09"}, "noticeDateBeforeFiling"),
        ({"figures": {"grossWage": -1}}, "invalidInput"),
        ({"figures": {"unknownLine": 1}}, "invalidInput"),
        ({"role": "spouse"}, "invalidInput"),
    ],
)
def test_invalid_notice_is_refused_and_bills_nothing(filer, filed_return, fields, expected_code):
    assert get_error(save_notice(filer, filed_return, **fields)) == (422, expected_code)
    assert filer.get_return(filed_return)["status"] == "submitted"


def test_notice_of_today_in_berlin_is_accepted(filer, filed_return, clock):
    clock.time = datetime(2027, 1, 20, 23, 30, tzinfo=UTC)
    assert save_notice(filer, filed_return, noticeDate="2027-01-21").status_code == 200


def test_figures_can_change_during_payment(filer, filed_return, switches):
    filer.save_assessment(filed_return, 288_00)
    switches.payment_outcome = "pending"
    filer.pay_fee(filed_return)
    assert save_notice(filer, filed_return).status_code == 200


def test_notice_is_encrypted(app, filer, advised_return):
    save_notice(filer, advised_return)
    with app.app_context():
        query = "SELECT notices FROM tax_returns UNION SELECT notice FROM messages WHERE notice IS NOT NULL"
        values = db.session.scalars(text(query)).all()
    assert [b"workExpenses" in bytes(value) for value in values] == [False, False]


def test_first_of_two_notices_starts_period_and_bills_nothing(filer, individual_return):
    saved_return = save_notice(filer, individual_return, role="spouse").json
    assert (saved_return["status"], saved_return["objectionDueDate"]) == ("submitted", "2027-02-18")


def test_two_notices_add_up_to_result(filer, individual_return):
    save_notice(filer, individual_return, role="spouse", assessedRefundCents=3_000_00)
    saved_return = save_notice(filer, individual_return, role="taxpayer", assessedRefundCents=-1_000_00).json
    assert (saved_return["status"], saved_return["assessedRefundCents"]) == ("assessed", 2_000_00)


def test_due_date_moves_to_second_notice_once_first_has_passed(filer, individual_return, clock):
    save_notice(filer, individual_return, role="spouse")
    clock.time = datetime(2027, 2, 8, 12, tzinfo=UTC)
    save_notice(filer, individual_return, role="taxpayer", noticeDate="2027-02-08")
    assert filer.get_return(individual_return)["objectionDueDate"] == "2027-02-18"
    clock.time = datetime(2027, 2, 19, 12, tzinfo=UTC)
    renew_session(filer)
    assert filer.get_return(individual_return)["objectionDueDate"] == "2027-03-12"


def test_sum_alone_is_accepted_for_individual_assessment(filer, individual_return):
    assert filer.save_assessment(individual_return, 2_000_00).json["status"] == "assessed"


def test_sum_is_refused_once_one_notice_is_stored(filer, individual_return):
    save_notice(filer, individual_return, role="spouse")
    assert get_error(filer.save_assessment(individual_return, 2_000_00)) == (422, "invalidInput")


def test_difference_goes_to_advisor_once(filer, advisor, advised_return):
    save_notice(filer, advised_return)
    save_notice(filer, advised_return)
    [notice] = list_reported_notices(advisor, advised_return)
    assert notice["comparison"]["differences"][0]["taxEffectCents"] == -312_00


def test_matching_notice_is_not_reported(filer, advisor, advised_return):
    filer.save_assessment(advised_return, 600_00)
    assert list_reported_notices(advisor, advised_return) == []


def test_correction_that_removes_difference_is_reported(filer, advisor, advised_return):
    filer.save_assessment(advised_return, 60_00)
    filer.save_assessment(advised_return, 600_00)
    verdicts = [notice["comparison"]["verdict"] for notice in list_reported_notices(advisor, advised_return)]
    assert verdicts == ["matches", "worse"]


def test_case_shows_notice(filer, advisor, advised_return):
    save_notice(filer, advised_return)
    assert advisor.get_case(advised_return).json["taxReturn"]["notices"][0]["objectionDueDate"] == "2027-02-18"


def test_worse_notice_is_advisors_turn(filer, advisor, advised_return):
    save_notice(filer, advised_return)
    assert [entry["id"] for entry in advisor.load_queue()["entries"]] == [advised_return["id"]]


def test_worse_notice_is_queued_by_objection_due_date(filer, advisor, advised_return):
    save_notice(filer, advised_return)
    assert advisor.load_queue()["entries"][0]["dueDate"] == "2027-02-18"


def test_better_notice_is_not_advisors_turn(filer, advised_return):
    filer.save_assessment(advised_return, 900_00)
    assert get_queue_state(filer, advised_return) == "filed"


def test_advisors_reply_ends_turn(filer, advisor, advised_return):
    save_notice(filer, advised_return)
    ThreadClient(advisor, advised_return["id"]).send_message("I will object")
    assert get_queue_state(filer, advised_return) == "filed"


def test_filers_message_does_not_end_advisors_turn(filer, advised_return):
    save_notice(filer, advised_return)
    ThreadClient(filer, advised_return["id"]).send_message("What now?")
    filer.pay_fee(advised_return, amount_cents=99_00)
    assert get_queue_state(filer, advised_return) == "advisorTurn"


def test_changed_notice_is_advisors_turn_again(filer, advisor, advised_return):
    save_notice(filer, advised_return)
    ThreadClient(advisor, advised_return["id"]).send_message("I will object")
    save_notice(filer, advised_return, assessedRefundCents=100_00)
    assert get_queue_state(filer, advised_return) == "advisorTurn"
