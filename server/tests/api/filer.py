"""A signed-in API client with shortcuts for the steps of a return."""

import json
from concurrent.futures import ThreadPoolExecutor

from erstatto_dev.seed import DEV_DIRECTORY, load_sample_answers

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


def load_household(name):
    return json.loads((DEV_DIRECTORY / "households" / f"{name}.json").read_text(encoding="utf-8"))


def run_concurrently(action, request_count=10):
    with ThreadPoolExecutor(request_count) as executor:
        return list(executor.map(lambda _: action(), range(request_count)))


def get_error(response):
    return response.status_code, response.json["code"]


def get_progress(tax_return):
    return tax_return["status"], tax_return["nextAction"]


class ApiClient:
    def __init__(self, app, session):
        self.app = app
        self.token = session["token"]
        self.id = session["user"]["id"]

    def send_request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.app.test_client().open(path, method=method, json=body, headers=headers)


class Filer(ApiClient):
    def __init__(self, app, email):
        super().__init__(app, app.test_client().post("/auth/signup", json={"email": email, "password": PASSWORD}).json)

    def create_return(self, year=2026, income_types=("employment",)):
        return self.send_request("POST", "/returns", {"year": year, "incomeTypes": income_types})

    def get_return(self, tax_return):
        return self.send_request("GET", f"/returns/{tax_return['id']}").json

    def delete_return(self, tax_return):
        return self.send_request("DELETE", f"/returns/{tax_return['id']}")

    def save_answers(self, tax_return, answers):
        body = {"revision": tax_return["revision"], "answers": answers}
        return self.send_request("PUT", f"/returns/{tax_return['id']}/answers", body)

    def select_plan(self, tax_return, plan_id="standard", **fields):
        body = {"planId": plan_id, "hasPowerOfAttorney": True} | fields
        return self.send_request("PUT", f"/returns/{tax_return['id']}/plan", body)

    def create_planned_return(self, refund_cents, plan_id="standard", year=2026):
        tax_return = self.save_answers(self.create_return(year).json, create_answers(refund_cents)).json
        return self.select_plan(tax_return, plan_id).json

    def change_refund(self, tax_return, refund_cents):
        return self.save_answers(self.get_return(tax_return), create_answers(refund_cents)).json

    def answer_note(self, tax_return, note, is_accepted):
        path = f"/returns/{tax_return['id']}/notes/{note['id']}/answer"
        return self.send_request("PUT", path, {"isAccepted": is_accepted})

    def save_assessment(self, tax_return, refund_cents):
        body = {"assessedRefundCents": refund_cents}
        return self.send_request("PUT", f"/returns/{tax_return['id']}/assessment", body)

    def list_rows(self, tax_return, resource):
        return self.send_request("GET", f"/returns/{tax_return['id']}/{resource}").json

    def pay_fee(self, tax_return, method=CARD, amount_cents=39_99):
        body = {"expectedAmountCents": amount_cents, "method": method}
        return self.send_request("POST", f"/returns/{tax_return['id']}/payments", body)

    def submit_return(self, tax_return, has_spouse_consent=False):
        body = {"filingHash": tax_return["filingHash"], "hasConsent": True, "hasSpouseConsent": has_spouse_consent}
        return self.send_request("POST", f"/returns/{tax_return['id']}/submit", body)
