"""In-memory gateways. They record what they receive, and the switches decide how they respond."""

import secrets
from threading import Lock

from erstatto.core.gateways import (
    CardDetails,
    Charge,
    FilingAcceptance,
    FilingOutcome,
    FilingRejection,
    GatewayUnavailableError,
    PaymentToken,
    RefundRefusedError,
    SepaMandate,
)
from erstatto_dev.elster_checks.validation import validate_filing
from erstatto_dev.switches import Switches

CARD_BRANDS_BY_FIRST_DIGIT = {"2": "Mastercard", "3": "American Express", "4": "Visa", "5": "Mastercard"}
RECEIPT_ALPHABET = "0123456789abcdefghijkmnopqrstuvwxyz"
REJECTION_CODE = "610001002"
REJECTED_FIELD_PATHS = ("/Vorsatz[1]/ID[1]",)
REJECTION_TEXT = (
    "Die angegebene Identifikationsnummer passt nicht zum Geburtsdatum. "
    "Bitte prüfen Sie beide Angaben und übermitteln Sie die Erklärung erneut."
)

# The payment method of a request that FakePaymentGateway accepts.
SAMPLE_CARD = {
    "type": "card",
    "holderName": "Erika Mustermann",
    "number": "4242424242424242",
    "expiryMonth": 12,
    "expiryYear": 2099,
    "securityCode": "123",
}


class FakePaymentGateway:
    def __init__(self, switches: Switches | None = None) -> None:
        self.switches = switches or Switches()
        self.charges_by_ref: dict[str, Charge] = {}
        self.refunded_cents_by_key: dict[str, int] = {}
        self._lock = Lock()

    def create_token(self, details: CardDetails | SepaMandate) -> PaymentToken:
        brand = (
            CARD_BRANDS_BY_FIRST_DIGIT.get(details.number[0], "Card") if isinstance(details, CardDetails) else "SEPA"
        )
        return PaymentToken(f"tok_{secrets.token_hex(8)}", brand)

    def create_charge(self, idempotency_key: str, token: str, amount_cents: int) -> Charge:
        return self.get_charge(f"ch_{idempotency_key}")

    def get_charge(self, provider_ref: str) -> Charge:
        with self._lock:
            charge = self.charges_by_ref.get(provider_ref)
            if charge is None or charge.state == "pending":
                charge = self.charges_by_ref[provider_ref] = Charge(self.switches.payment_outcome, provider_ref)
            return charge

    def create_refund(self, idempotency_key: str, provider_ref: str, amount_cents: int) -> str:
        if self.switches.payment_outcome == "pending":
            raise GatewayUnavailableError("payment_outcome=pending")
        if self.switches.is_refund_refused and idempotency_key not in self.refunded_cents_by_key:
            raise RefundRefusedError("is_refund_refused=True")
        self.refunded_cents_by_key.setdefault(idempotency_key, amount_cents)
        return f"re_{idempotency_key}"


def create_receipt_number() -> str:
    """The format of an ELSTER transfer ticket."""
    return "et008" + "".join(secrets.choice(RECEIPT_ALPHABET) for _ in range(27))


class FakeFilingGateway:
    def __init__(self, switches: Switches | None = None) -> None:
        self.switches = switches or Switches()
        self.received_payloads: list[str] = []
        self._outcomes_by_submission_id: dict[str, FilingOutcome] = {}

    def send_filing(self, submission_id: str, payload: str) -> FilingOutcome:
        if self.switches.filing_outcome == "unreachable":
            raise GatewayUnavailableError("filing_outcome=unreachable")
        self.received_payloads.append(payload)
        is_rejected = self.switches.filing_outcome == "rejected" or (
            self.switches.filing_outcome == "incomeTaxRejected" and "<DatenArt>ESt" in payload
        )
        outcome = validate_filing(payload) or (
            FilingRejection(REJECTION_TEXT, REJECTION_CODE, REJECTED_FIELD_PATHS)
            if is_rejected
            else FilingAcceptance(create_receipt_number())
        )
        self._outcomes_by_submission_id[submission_id] = outcome
        if self.switches.filing_outcome == "timeout":
            raise TimeoutError("filing_outcome=timeout")
        return outcome

    def find_outcome(self, submission_id: str) -> FilingOutcome | None:
        if self.switches.filing_outcome in ("unreachable", "timeout"):
            return None
        return self._outcomes_by_submission_id.get(submission_id)
