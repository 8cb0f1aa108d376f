"""Returns in the states that the routes need, each of another filer."""

from dataclasses import dataclass
from uuid import uuid4

from tests.api.credentials.clients import read_code, request_reset
from tests.api.documents import DocumentClient
from tests.api.filer import CARD, PASSWORD, Filer, load_household
from tests.api.messages.clients import ThreadClient
from tests.api.notices import save_notice
from tests.api.staff import file_premium_return
from tests.api.transactions.client import BUSINESS_ID, PHONE_ROW, SALE_ROW, SALES, TransactionClient, select_group
from tests.factories import NOW

NOTICE_DATE = NOW.date().isoformat()
DEFAULT_SCENARIO = "inReview"
# The operations that cannot succeed in DEFAULT_SCENARIO.
SCENARIOS_BY_OPERATION = {
    "POST /auth/password-reset/confirm": "awaitingPayment",
    "POST /returns/{tax_return_id}/payments": "awaitingPayment",
    "PUT /returns/{tax_return_id}/plan": "awaitingPayment",
    "POST /returns/{tax_return_id}/submit": "consented",
    "POST /advisor/returns/{tax_return_id}/approval": "consented",
    "POST /advisor/returns/{tax_return_id}/filing": "consented",
    "GET /returns/{tax_return_id}/invoices/{invoice_id}": "unknownOutcome",
    "POST /support/returns/{tax_return_id}/refunds": "unknownOutcome",
    "POST /support/returns/{tax_return_id}/filing-outcome": "unknownOutcome",
    "POST /support/refused-refunds/{refund_id}/transfer": "unknownOutcome",
    "GET /returns/{tax_return_id}/pdf": "assessed",
    "PUT /returns/{tax_return_id}/assessment": "assessed",
    "GET /returns/{tax_return_id}/letter-defaults": "assessed",
    "POST /returns/{tax_return_id}/letter-preview": "assessed",
    "POST /returns/{tax_return_id}/letter-pdf": "assessed",
    "POST /advisor/returns/{tax_return_id}/notice-confirmation": "assessed",
}


@dataclass
class Scenario:
    """values holds what no generator can guess, by the name of a path parameter or of a field of a body."""

    filer: Filer
    values: dict


def describe_return(filer, tax_return, **values):
    tax_return = filer.get_return(tax_return)
    email = filer.send_request("GET", "/me").json["email"]
    common_values = {
        "tax_return_id": tax_return["id"],
        "thread_id": tax_return["id"],
        "support_thread_id": filer.id,
        "email": email,
        "password": PASSWORD,
        "currentPassword": PASSWORD,
        "year": 2024,
        "revision": tax_return["revision"],
        "filingHash": tax_return["filingHash"],
        "advisorId": tax_return["advisorId"],
        "expectedAmountCents": tax_return["balanceCents"],
        "method": CARD,
    }
    return Scenario(filer, common_values | values)


def create_return_in_review(filer, advisor, mail_outbox):
    books = TransactionClient(filer)
    tax_return = filer.save_answers(books.tax_return, load_household("freelancer")).json
    filer.select_plan(tax_return, "bizPremium", expectedFeeCents=filer.list_rows(tax_return, "plans")[-1]["feeCents"])
    books.import_rows(SALE_ROW)
    documents = DocumentClient(filer, tax_return)
    document = documents.upload_file().json
    documents.send_request("POST", document, "/recognition")
    ThreadClient(filer, filer.id).send_message(returnId=tax_return["id"])
    filer.send_request("POST", "/me/export")
    filer.send_request("POST", "/me/email-change", {"email": "new@example.org", "password": PASSWORD})
    return describe_return(
        filer,
        tax_return,
        code=read_code(mail_outbox),
        business_id=BUSINESS_ID,
        document_id=document["id"],
        page_number=1,
        device_id=str(uuid4()),
        note_id=advisor.create_note(tax_return, "documentRequest")["id"],
        message_id=ThreadClient(filer, tax_return["id"]).send_file().json["id"],
        transaction_id=books.create_row().json["transaction"]["id"],
        import_id=books.preview_rows(PHONE_ROW)["id"],
        businessId=BUSINESS_ID,
        bookingDate="2026-03-02",
        group=select_group(books.get_group("Nordlicht", is_credit=True)),
        sorting=SALES,
        messageCount=1,
    )


def create_return_awaiting_payment(filer, mail_outbox):
    scenario = describe_return(filer, filer.create_planned_return(400_00), planId="standard")
    request_reset(filer.app, scenario.values["email"])
    scenario.values["code"] = read_code(mail_outbox)
    return scenario


def create_consented_return(filer, advisor):
    tax_return = filer.create_planned_return(600_00, "premium")
    advisor.approve_return(tax_return)
    filer.submit_return(tax_return)
    return describe_return(filer, tax_return)


def create_return_with_unknown_outcome(filer, agent, switches):
    tax_return = filer.create_planned_return(400_00)
    filer.pay_fee(tax_return)
    switches.filing_outcome = "timeout"
    filer.submit_return(tax_return)
    switches.filing_outcome = "accepted"
    switches.is_refund_refused = True
    agent.refund_payment(tax_return, filer.get_return(tax_return)["payments"][0], 1_00)
    switches.is_refund_refused = False
    open_cases = agent.send_request("GET", "/support/open-cases").json
    case = agent.get_case(tax_return)
    return describe_return(
        filer,
        tax_return,
        invoice_id=filer.list_rows(tax_return, "invoices")[0]["id"],
        refund_id=next(row["id"] for row in open_cases if row["problem"] == "refundRefused"),
        paymentId=case["payments"][0]["id"],
        expectedRetainedCents=case["payments"][0]["retainedCents"],
        submissionId=case["submissions"][0]["id"],
    )


def create_assessed_return(filer, advisor):
    tax_return = file_premium_return(filer, advisor, 600_00)
    refund_cents = save_notice(filer, tax_return, noticeDate=NOTICE_DATE).json["assessedRefundCents"]
    return describe_return(filer, tax_return, assessedRefundCents=refund_cents, noticeDate=NOTICE_DATE)


def create_scenarios(app, advisor, agent, switches, mail_outbox):
    filers = (Filer(app, f"filer{index}@example.org") for index in range(5))
    return {
        "inReview": create_return_in_review(next(filers), advisor, mail_outbox),
        "awaitingPayment": create_return_awaiting_payment(next(filers), mail_outbox),
        "consented": create_consented_return(next(filers), advisor),
        "unknownOutcome": create_return_with_unknown_outcome(next(filers), agent, switches),
        "assessed": create_assessed_return(next(filers), advisor),
    }


def get_fitting_scenario(scenarios, operation):
    return scenarios[SCENARIOS_BY_OPERATION.get(operation.label, DEFAULT_SCENARIO)]
