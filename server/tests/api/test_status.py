from datetime import UTC, datetime

from tests.api.filer import PASSWORD, create_answers, get_error, get_progress


def create_compulsory_answers(refund_cents=400_00):
    answers = create_answers(refund_cents)
    answers["household"]["filingDutyTriggers"] = ["requestedByTaxOffice"]
    return answers


def advance_past_2026_deadline(filer, client, clock):
    clock.time = datetime(2027, 8, 3, 12, tzinfo=UTC)
    filer.token = client.post("/auth/login", json={"email": "filer@example.org", "password": PASSWORD}).json["token"]


def test_new_return_is_draft(filer):
    assert get_progress(filer.create_return().json) == ("draft", "answerQuestions")


def test_complete_return_is_ready(filer):
    tax_return = filer.save_answers(filer.create_return().json, create_answers(400_00)).json
    assert get_progress(tax_return) == ("ready", "choosePlan")


def test_low_refund_needs_prepayment(filer):
    tax_return = filer.create_planned_return(400_00)
    assert (tax_return["prepayReasons"], *get_progress(tax_return)) == (["lowRefund"], "awaitingPayment", "pay")


def test_crypto_income_needs_prepayment_despite_refund_of_1000(filer):
    tax_return = filer.create_planned_return(1_000_00)
    answers = tax_return["answers"] | {"incomeTypes": ["employment", "crypto"]}
    answers["taxpayer"]["crypto"] = {"gainCents": 500_00, "lossCents": 0}
    assert filer.save_answers(tax_return, answers).json["prepayReasons"] == ["crypto"]


def test_refund_of_522_needs_no_prepayment(filer):
    assert get_progress(filer.create_planned_return(522_00)) == ("ready", "submit")


def test_removing_answer_returns_to_draft(filer):
    answers = create_answers(600_00)
    del answers["bankAccount"]
    assert filer.save_answers(filer.create_planned_return(600_00), answers).json["status"] == "draft"


def test_business_income_clears_standard_plan(filer):
    answers = create_answers(600_00) | {"incomeTypes": ["employment", "trade"]}
    assert filer.save_answers(filer.create_planned_return(600_00), answers).json["planId"] is None


def test_incomplete_return_cannot_select_plan(filer):
    assert get_error(filer.select_plan(filer.create_return().json)) == (409, "returnIncomplete")


def test_late_compulsory_return_cannot_select_self_service_plan(filer):
    tax_return = filer.save_answers(filer.create_return(2025).json, create_compulsory_answers()).json
    assert tax_return["isPastDeadline"]
    assert get_error(filer.select_plan(tax_return)) == (409, "planUnavailable")


def test_carried_loss_alone_keeps_self_service_plan_after_deadline(filer):
    answers = create_answers(400_00)
    answers["household"]["topics"] = ["carriedLosses"]
    answers["taxpayer"]["carriedLosses"] = {
        "generalCents": 632_00,
        "shareCents": 0,
        "capitalCents": 0,
        "cryptoCents": 0,
        "serviceCents": 0,
    }
    tax_return = filer.save_answers(filer.create_return(2025).json, answers).json
    assert tax_return["filingDutyReasons"] == ["carriedLoss"]
    assert filer.select_plan(tax_return).json["planId"] == "standard"


def test_voluntary_return_keeps_self_service_plan_for_four_years(filer):
    tax_return = filer.save_answers(filer.create_return(2023).json, create_answers(400_00)).json
    plans = filer.send_request("GET", f"/returns/{tax_return['id']}/plans").json
    assert [(plan["id"], plan["feeCents"]) for plan in plans][:1] == [("standard", 39_99)]


def test_unpaid_plan_lapses_at_deadline(filer, client, clock):
    tax_return = filer.save_answers(filer.create_planned_return(400_00), create_compulsory_answers()).json
    advance_past_2026_deadline(filer, client, clock)
    assert get_error(filer.pay_fee(tax_return)) == (409, "planUnavailable")


def test_plan_paid_before_deadline_stays_valid(filer, client, clock):
    tax_return = filer.save_answers(filer.create_planned_return(400_00), create_compulsory_answers()).json
    filer.pay_fee(tax_return)
    advance_past_2026_deadline(filer, client, clock)
    assert filer.submit_return(tax_return).status_code == 200


def test_timeline_records_each_status_and_payment(filer):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return)
    filer.submit_return(tax_return)

    events = filer.send_request("GET", f"/returns/{tax_return['id']}/timeline").json

    assert [e["kind"] for e in events] == ["draft", "ready", "awaitingPayment", "paid", "submitting", "submitted"]


def test_lapsed_plan_leads_back_to_plan_choice(filer, client, clock):
    tax_return = filer.save_answers(filer.create_planned_return(400_00), create_compulsory_answers()).json
    advance_past_2026_deadline(filer, client, clock)
    late_return = filer.get_return(tax_return)
    assert (late_return["planId"], late_return["nextAction"]) == (None, "choosePlan")
