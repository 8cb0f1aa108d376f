"""A signed-in API client with shortcuts for the steps of a return."""

from concurrent.futures import ThreadPoolExecutor

from erstatto_dev.seed import load_sample_answers

PASSWORD = "correct horse battery"
CARD = {
    "type": "card",
    "holderName": "Erika Mustermann",
    "number": "4242424242424242",
    "expiryMonth": 12,
    "expiryYear": 2030,
    "securityCode": "123",
}
SEPA = {"type": "sepa", "holderName": "Erika Mustermann", "iban": "DE89370400440532013000", "isMandateAccepted": True}
SAMPLE_TAX_DUE_2026_CENTS = 6_691_00


def create_answers(refund_cents):
    """Return complete answers that give refund_cents in 2026."""
    answers = load_sample_answers()
    answers["taxpayer"]["employments"]["item1"]["wageTaxCents"] = SAMPLE_TAX_DUE_2026_CENTS + refund_cents
    return answers


def run_concurrently(action, request_count=10):
    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(lambda _: action(), range(request_count)))


def get_error(response):
    return response.status_code, response.json["code"]


class Filer:
    def __init__(self, app, email):
        self.app = app
        self.token = app.test_client().post("/auth/signup", json={"email": email, "password": PASSWORD}).json["token"]

    def send_request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.app.test_client().open(path, method=method, json=body, headers=headers)

    def create_return(self, year=2026, income_types=("employment",)):
        return self.send_request("POST", "/returns", {"year": year, "incomeTypes": income_types})

    def get_return(self, tax_return):
        return self.send_request("GET", f"/returns/{tax_return['id']}").json

    def save_answers(self, tax_return, answers):
        body = {"revision": tax_return["revision"], "answers": answers}
        return self.send_request("PUT", f"/returns/{tax_return['id']}/answers", body)

    def select_plan(self, tax_return, plan_id="standard"):
        return self.send_request("PUT", f"/returns/{tax_return['id']}/plan", {"planId": plan_id})

    def create_planned_return(self, refund_cents):
        tax_return = self.save_answers(self.create_return().json, create_answers(refund_cents)).json
        return self.select_plan(tax_return).json

    def pay_fee(self, tax_return, method=CARD, amount_cents=39_99):
        body = {"expectedAmountCents": amount_cents, "method": method}
        return self.send_request("POST", f"/returns/{tax_return['id']}/payments", body)

    def submit_return(self, tax_return, has_spouse_consent=False):
        body = {"filingHash": tax_return["filingHash"], "hasConsent": True, "hasSpouseConsent": has_spouse_consent}
        return self.send_request("POST", f"/returns/{tax_return['id']}/submit", body)
