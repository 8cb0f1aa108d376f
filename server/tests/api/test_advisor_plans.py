from erstatto.tasks import advisors as advisor_tasks
from tests.api.filer import SEPA, Filer, create_answers, get_error, get_progress
from tests.api.staff import Advisor, file_premium_return


def test_advisor_plan_needs_power_of_attorney(filer):
    tax_return = filer.create_planned_return(600_00)
    assert get_error(filer.select_plan(tax_return, "premium", hasPowerOfAttorney=False)) == (
        409,
        "powerOfAttorneyRequired",
    )


def test_filer_sees_name_of_assigned_advisor(filer, advisor):
    assert filer.create_planned_return(600_00, "premium")["advisorReview"]["advisorName"] == "Martina Musterfrau"


def test_advisor_plan_starts_in_review(filer, advisor):
    assert get_progress(filer.create_planned_return(400_00, "premium")) == ("inAdvisorReview", "awaitApproval")


def test_return_goes_to_advisor_with_fewest_open_returns(app, filer, advisor):
    filer.create_planned_return(600_00, "premium", year=2025)
    idle_advisor = Advisor(app, "idle@example.org")
    assert filer.create_planned_return(600_00, "premium")["advisorId"] == idle_advisor.id


def test_filed_return_does_not_count_as_open(app, filer, advisor):
    file_premium_return(Filer(app, "other@example.org"), advisor, 600_00)
    filer.create_planned_return(600_00, "premium", year=2025)
    Advisor(app, "second@example.org")
    filer.create_planned_return(600_00, "premium", year=2024)
    assert advisor.load_queue()["countsByState"] == {"advisorTurn": 1, "filerTurn": 0, "readyToFile": 0, "filed": 1}


def test_return_waits_visibly_without_advisor(filer):
    review = filer.create_planned_return(600_00, "premium")["advisorReview"]
    assert (review["advisorName"], review["queueState"]) == (None, "unassigned")


def test_new_advisor_receives_waiting_return(app, filer):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor = Advisor(app, "new@example.org")
    assert filer.get_return(tax_return)["advisorId"] == advisor.id


def test_selecting_same_plan_keeps_advisor(app, filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    Advisor(app, "idle@example.org")
    assert filer.select_plan(tax_return, "premium").json["advisorId"] == advisor.id


def test_late_compulsory_return_offers_advisor_plan_only(filer):
    answers = create_answers(600_00)
    answers["household"]["filingDutyTriggers"] = ["requestedByTaxOffice"]
    tax_return = filer.save_answers(filer.create_return(2025).json, answers).json
    assert [plan["id"] for plan in filer.list_rows(tax_return, "plans")] == ["premium"]


def test_leaving_plan_ends_access_of_advisor(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    filer.send_request("DELETE", f"/returns/{tax_return['id']}/plan")
    assert advisor.get_case(tax_return).status_code == 404


def test_switching_to_self_service_ends_access_of_advisor(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    filer.select_plan(tax_return, "standard")
    assert advisor.get_case(tax_return).status_code == 404


def test_plan_that_no_longer_fits_is_cleared_with_notice(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    changed = filer.save_answers(tax_return, create_answers(600_00) | {"incomeTypes": ["employment", "trade"]}).json
    assert (changed["advisorId"], changed["planNotice"]["kind"]) == (None, "noLongerAvailable")


def test_debit_in_progress_blocks_leaving_plan(filer, advisor, switches):
    tax_return = filer.create_planned_return(400_00, "premium")
    advisor.approve_return(tax_return)
    switches.payment_outcome = "pending"
    filer.pay_fee(tax_return, SEPA, 99_00)
    assert get_error(filer.send_request("DELETE", f"/returns/{tax_return['id']}/plan")) == (409, "paymentInProgress")


def test_filer_sees_reason_of_decline(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.post_action(tax_return, "decline", {"reason": "Interessenkonflikt"})
    declined = filer.get_return(tax_return)
    assert (declined["planNotice"]["reason"], declined["nextAction"]) == ("Interessenkonflikt", "choosePlan")


def test_decline_ends_access_of_advisor(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.post_action(tax_return, "decline", {"reason": "Interessenkonflikt"})
    assert advisor.get_case(tax_return).status_code == 404


def test_declined_return_is_not_assigned_to_same_advisor(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.post_action(tax_return, "decline", {"reason": "Interessenkonflikt"})
    filer.select_plan(tax_return, "premium")
    advisor_tasks.assign_waiting_returns()
    assert filer.get_return(tax_return)["advisorId"] is None


def test_filed_return_cannot_be_declined(filer, advisor):
    tax_return = file_premium_return(filer, advisor, 600_00)
    assert get_error(advisor.post_action(tax_return, "decline", {"reason": "Zu spät"})) == (409, "returnLocked")
