"""Who may call each route, and a valid request for it. Requests that remove something come last."""

from uuid import uuid4

from tests.api.filer import CARD, PASSWORD
from tests.api.transactions.client import BUSINESS_ID, SALES

USER_NAMES = {"anonymous", "filer", "otherFiler", "advisor", "unassignedAdvisor", "agent"}
SIGNED_IN = USER_NAMES - {"anonymous"}
FILERS = {"filer", "otherFiler"}
ADVISORS = {"advisor", "unassignedAdvisor"}
OWNER = {"filer"}
ADVISOR = {"advisor"}
READERS = OWNER | ADVISOR
AGENT = {"agent"}

# In place of a JSON body, a form with a file.
UPLOAD = "upload"

RETURN = "/returns/{tax_return_id}"
BUSINESS = RETURN + "/businesses/{business_id}"
DOCUMENT = "/documents/{document_id}"
CASE = "/advisor/returns/{tax_return_id}"
SUPPORT_CASE = "/support/returns/{tax_return_id}"
THREAD = "/threads/{thread_id}"
SUPPORT_THREAD = "/threads/{support_thread_id}"
ATTACHMENT = "/attachments/{message_id}"

ROW = {"businessId": BUSINESS_ID, "bookingDate": "2026-03-02", "grossCents": -40_00}
GROUP = {"counterpartyKey": "0" * 64, "isCredit": True}
LETTER = {"kind": "receipts", "senderLines": ["Erika"], "recipientLines": ["Finanzamt"], "text": "Anbei"}
REASON = {"reason": "Asked for in the thread"}


def list_requests(ids):
    """Return (method, path template, admitted users, body)."""
    refund = {"paymentId": ids["payment_id"], "amountCents": 1, "expectedRetainedCents": 0}
    resolution = {"submissionId": ids["submission_id"], "outcome": {"state": "queued"}}
    return [
        ("GET", "/health", USER_NAMES, None),
        ("GET", "/open", USER_NAMES, None),
        ("GET", "/operator", USER_NAMES, None),
        ("POST", "/auth/signup", USER_NAMES, {"email": "filer@example.org", "password": PASSWORD}),
        ("POST", "/auth/login", USER_NAMES, {"email": "filer@example.org", "password": PASSWORD}),
        ("POST", "/auth/password-reset", USER_NAMES, {"email": "unknown@example.org"}),
        ("POST", "/auth/password-reset/confirm", USER_NAMES, {"email": "unknown@example.org"}),
        ("GET", "/me", SIGNED_IN, None),
        ("PATCH", "/me", FILERS, {}),
        ("PUT", "/me/password", SIGNED_IN, {"currentPassword": "wrong", "newPassword": PASSWORD}),
        ("POST", "/me/email-change", SIGNED_IN, {"email": "new@example.org", "password": "wrong"}),
        ("POST", "/me/email-change/confirm", SIGNED_IN, {"code": "00000000"}),
        ("GET", "/me/devices", SIGNED_IN, None),
        ("PUT", "/me/language", SIGNED_IN, {"language": "de"}),
        ("GET", "/deadlines", SIGNED_IN, None),
        ("GET", "/me/export", FILERS, None),
        ("POST", "/me/export", FILERS, None),
        ("GET", "/me/export/archive", FILERS, None),
        ("GET", "/me/deletion", FILERS, None),
        ("GET", "/me/deletion/summary", FILERS, None),
        ("POST", "/me/deletion", FILERS, {"password": PASSWORD}),
        ("DELETE", "/me/deletion", FILERS, None),
        ("GET", "/returns", FILERS, None),
        ("POST", "/returns", FILERS, {"year": 2023, "incomeTypes": []}),
        ("GET", RETURN, OWNER, None),
        ("PUT", RETURN + "/answers", OWNER, {"revision": 0, "answers": {}}),
        ("GET", RETURN + "/timeline", OWNER, None),
        ("GET", RETURN + "/income-items", OWNER, None),
        ("GET", RETURN + "/access-log", OWNER, None),
        ("GET", RETURN + "/plans", OWNER, None),
        ("PUT", RETURN + "/plan", OWNER, {"planId": "standard"}),
        ("POST", RETURN + "/payments", OWNER, {"expectedAmountCents": 1, "method": CARD}),
        ("GET", RETURN + "/invoices", OWNER, None),
        ("GET", RETURN + "/invoices/{invoice_id}", OWNER, None),
        ("GET", "/tax-offices", SIGNED_IN, None),
        ("GET", RETURN + "/filings", READERS, None),
        ("GET", RETURN + "/pdf", READERS, None),
        ("POST", RETURN + "/submit", OWNER, {"filingHash": "", "hasConsent": True}),
        ("POST", RETURN + "/filing-checks", OWNER, None),
        ("POST", RETURN + "/review", OWNER, None),
        ("PUT", RETURN + "/assessment", OWNER, {"assessedRefundCents": 0}),
        ("GET", RETURN + "/letter-defaults", OWNER, None),
        ("POST", RETURN + "/letter-preview", OWNER, LETTER),
        ("POST", RETURN + "/letter-pdf", OWNER, LETTER),
        ("PUT", RETURN + "/notes/{note_id}/answer", OWNER, {"isAccepted": False}),
        ("GET", RETURN + "/documents", READERS, None),
        ("POST", RETURN + "/documents", OWNER, UPLOAD),
        ("GET", DOCUMENT, READERS, None),
        ("PATCH", DOCUMENT, OWNER, {}),
        ("GET", DOCUMENT + "/thumbnail", READERS, None),
        ("GET", DOCUMENT + "/pages/{page_number}", READERS, None),
        ("POST", DOCUMENT + "/recognition", OWNER, None),
        ("GET", DOCUMENT + "/recognition", READERS, None),
        ("GET", RETURN + "/statements", READERS, None),
        ("GET", BUSINESS + "/statement-pdf", READERS, None),
        ("GET", BUSINESS + "/transactions", READERS, None),
        ("GET", BUSINESS + "/transactions-csv", READERS, None),
        ("GET", BUSINESS + "/counterparties", OWNER, None),
        ("POST", BUSINESS + "/sort", OWNER, {"group": GROUP, "sorting": SALES}),
        ("POST", BUSINESS + "/confirm-suggestions", OWNER, {"groups": []}),
        ("POST", BUSINESS + "/unsort", OWNER, {"transactionIds": []}),
        ("GET", RETURN + "/transaction-counts", READERS, None),
        ("POST", RETURN + "/transactions", OWNER, ROW),
        ("GET", RETURN + "/transactions/{transaction_id}", READERS, None),
        ("PUT", RETURN + "/transactions/{transaction_id}", OWNER, ROW),
        ("GET", RETURN + "/transaction-imports", OWNER, None),
        ("POST", RETURN + "/transaction-imports/columns", OWNER, UPLOAD),
        ("POST", RETURN + "/transaction-imports/{import_id}/confirm", OWNER, {"businessId": BUSINESS_ID}),
        ("POST", RETURN + "/transaction-imports", OWNER, UPLOAD),
        ("GET", "/threads", FILERS | ADVISORS, None),
        ("GET", THREAD + "/messages", READERS, None),
        ("POST", THREAD + "/messages", READERS, {"id": str(uuid4()), "body": "Hello"}),
        ("POST", THREAD + "/attachments", READERS, UPLOAD),
        ("PUT", THREAD + "/read-position", READERS, {"sequenceNumber": 1}),
        ("GET", ATTACHMENT, READERS, None),
        ("GET", ATTACHMENT + "/thumbnail", READERS, None),
        ("GET", ATTACHMENT + "/pages/{page_number}", READERS, None),
        ("GET", SUPPORT_THREAD + "/messages", OWNER | AGENT, None),
        ("PUT", SUPPORT_THREAD + "/state", AGENT, {"state": "resolved", "messageCount": 1}),
        ("GET", SUPPORT_THREAD + "/returns", AGENT, None),
        ("GET", "/inbox", AGENT, None),
        ("GET", "/support/open-cases", AGENT, None),
        ("GET", "/support/advisors", AGENT, None),
        ("GET", SUPPORT_CASE, AGENT, None),
        ("POST", SUPPORT_CASE + "/refunds", AGENT, refund | REASON),
        ("PUT", SUPPORT_CASE + "/advisor", AGENT, {"advisorId": ids["advisor_id"]} | REASON),
        ("POST", SUPPORT_CASE + "/filing-outcome", AGENT, resolution | REASON),
        ("POST", SUPPORT_CASE + "/correction-permission", AGENT, REASON),
        ("POST", "/support/refused-refunds/{refund_id}/transfer", AGENT, {"reference": "Erstatto 1"}),
        ("GET", "/advisor/returns", ADVISORS, None),
        ("GET", CASE, ADVISOR, None),
        ("POST", CASE + "/notes", ADVISOR, {"kind": "comment", "text": "Hello"}),
        ("POST", CASE + "/notes/{note_id}/withdrawal", ADVISOR, None),
        ("POST", CASE + "/approval", ADVISOR, {"filingHash": ""}),
        ("POST", CASE + "/filing", ADVISOR, {"filingHash": ""}),
        ("POST", CASE + "/notice-confirmation", ADVISOR, {"assessedRefundCents": 0}),
        ("DELETE", RETURN + "/transactions/{transaction_id}", OWNER, None),
        ("DELETE", RETURN + "/transaction-imports/{import_id}", OWNER, None),
        ("DELETE", DOCUMENT, OWNER, None),
        ("POST", CASE + "/decline", ADVISOR, REASON),
        ("DELETE", RETURN + "/plan", OWNER, None),
        ("DELETE", RETURN, OWNER, None),
        ("DELETE", "/me/devices/{device_id}", SIGNED_IN, None),
        ("DELETE", "/me/devices", SIGNED_IN, None),
        ("POST", "/auth/logout", SIGNED_IN, None),
    ]
