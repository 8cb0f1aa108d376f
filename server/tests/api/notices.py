"""Filed returns and their notices. The clock starts on 10 January 2027, the day of filing."""

from datetime import UTC, datetime

from tests.api.filer import PASSWORD, create_answers
from tests.api.filings import create_family, file_answers

LATER = datetime(2027, 1, 20, 12, tzinfo=UTC)
NOTICE_DATE = "2027-01-12"
# The sample's work expenses are 3,165. With 1,000 less, its tax is 7,003 instead of 6,691.
DENIED_EXPENSES = {"assessedRefundCents": 288_00, "noticeDate": NOTICE_DATE, "figures": {"workExpenses": 2_165_00}}


def file_sample(filer):
    return file_answers(filer, create_answers(600_00))


def file_family(filer, assessment_type):
    return file_answers(filer, create_family(assessment_type))


def save_notice(filer, tax_return, **fields):
    return filer.send_request("PUT", f"/returns/{tax_return['id']}/assessment", DENIED_EXPENSES | fields)


def renew_session(filer):
    """A session lasts 30 days, which is less than the period for an objection."""
    credentials = {"email": "filer@example.org", "password": PASSWORD}
    filer.token = filer.send_request("POST", "/auth/login", credentials).json["token"]
