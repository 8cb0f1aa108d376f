"""Filed returns and their notices. The clock starts on 10 January 2027, the day of filing."""

from datetime import UTC, datetime

from tests.api.filer import PASSWORD, create_answers, load_household

LATER = datetime(2027, 1, 20, 12, tzinfo=UTC)
NOTICE_DATE = "2027-01-12"
# The sample's work expenses are 3,165. With 1,000 less, its tax is 7,003 instead of 6,691.
DENIED_EXPENSES = {"assessedRefundCents": 288_00, "noticeDate": NOTICE_DATE, "figures": {"workExpenses": 2_165_00}}


def file_answers(filer, answers):
    tax_return = filer.select_plan(filer.save_answers(filer.create_return().json, answers).json).json
    if tax_return["prepayRequired"]:
        filer.pay_fee(tax_return)
    filer.submit_return(tax_return, has_spouse_consent=True)
    return filer.get_return(tax_return)


def file_sample(filer):
    return file_answers(filer, create_answers(600_00))


def file_family(filer, assessment_type):
    answers = load_household("family")
    answers["household"]["assessmentType"] = assessment_type
    answers["taxpayerShares"] = dict.fromkeys(["childCostPercent", "householdServicePercent", "donationPercent"], 50)
    return file_answers(filer, answers)


def save_notice(filer, tax_return, **fields):
    return filer.send_request("PUT", f"/returns/{tax_return['id']}/assessment", DENIED_EXPENSES | fields)


def renew_session(filer):
    """A session lasts 30 days, which is less than the period for an objection."""
    credentials = {"email": "filer@example.org", "password": PASSWORD}
    filer.token = filer.send_request("POST", "/auth/login", credentials).json["token"]
