"""Signed-in API clients of advisors and agents."""

from erstatto.schemas.accounts import StaffAccount
from erstatto.services.staff import create_staff_account
from tests.api.filer import PASSWORD, ApiClient

WAGE_TAX_PATH = "taxpayer.employments.item1.wageTaxCents"


def sign_in_staff(app, role, email, name):
    with app.app_context():
        create_staff_account(StaffAccount(role=role, email=email, name=name, password=PASSWORD))
    return app.test_client().post("/auth/login", json={"email": email, "password": PASSWORD}).json


class Advisor(ApiClient):
    def __init__(self, app, email, name="Martina Musterfrau"):
        super().__init__(app, sign_in_staff(app, "advisor", email, name))

    def load_queue(self, query=""):
        return self.send_request("GET", f"/advisor/returns?{query}").json

    def get_case(self, tax_return):
        return self.send_request("GET", f"/advisor/returns/{tax_return['id']}")

    def post_action(self, tax_return, action, body=None):
        return self.send_request("POST", f"/advisor/returns/{tax_return['id']}/{action}", body)

    def post_note(self, tax_return, kind, **fields):
        return self.post_action(tax_return, "notes", {"kind": kind, "text": "Bitte prüfen"} | fields)

    def create_note(self, tax_return, kind, **fields):
        return self.post_note(tax_return, kind, **fields).json["taxReturn"]["advisorReview"]["notes"][-1]

    def approve_return(self, tax_return):
        return self.post_action(tax_return, "approval", {"filingHash": tax_return["filingHash"]})

    def file_return(self, tax_return):
        return self.post_action(tax_return, "filing", {"filingHash": tax_return["filingHash"]})

    def confirm_notice(self, tax_return, refund_cents):
        return self.post_action(tax_return, "notice-confirmation", {"assessedRefundCents": refund_cents})


class Agent(ApiClient):
    def __init__(self, app, email):
        super().__init__(app, sign_in_staff(app, "agent", email, "Max Mustermann"))

    def get_case(self, tax_return):
        return self.send_request("GET", f"/support/returns/{tax_return['id']}").json

    def send_action(self, method, tax_return, action, **fields):
        body = {"reason": "Asked for in the thread"} | fields
        return self.send_request(method, f"/support/returns/{tax_return['id']}/{action}", body)

    def refund_payment(self, tax_return, payment, amount_cents):
        fields = {
            "paymentId": payment["id"],
            "amountCents": amount_cents,
            "expectedRetainedCents": payment["retainedCents"],
        }
        return self.send_action("POST", tax_return, "refunds", **fields)


def file_premium_return(filer, advisor, refund_cents):
    """Take a return through approval, any prepayment and consent to `submitted`."""
    tax_return = filer.create_planned_return(refund_cents, "premium")
    advisor.approve_return(tax_return)
    filer.pay_fee(tax_return, amount_cents=tax_return["balanceCents"])
    filer.submit_return(tax_return)
    advisor.file_return(tax_return)
    return filer.get_return(tax_return)


def get_queue_state(filer, tax_return):
    return filer.get_return(tax_return)["advisorReview"]["queueState"]
