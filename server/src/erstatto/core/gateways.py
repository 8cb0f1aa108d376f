"""The interfaces to the payment provider and the tax administration. The operator supplies both adapters."""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from typing import Literal, Protocol


class GatewayUnavailableError(Exception):
    """The request provably did not reach the remote system. Any other exception leaves the outcome unknown."""


class PaymentMethodRefusedError(Exception):
    """The provider does not accept this card or account."""


class RefundRefusedError(Exception):
    """The provider has not made this refund and never will, as for a closed account."""


class GatewayCallError(Exception):
    """A gateway call failed with an unknown outcome."""


@contextmanager
def redact_gateway_errors() -> Iterator[None]:
    """An adapter's exception may quote card data or the payload, so only its type is passed on to the logs."""
    try:
        yield
    except (GatewayUnavailableError, PaymentMethodRefusedError, RefundRefusedError) as error:
        raise type(error) from None
    except Exception as error:
        raise GatewayCallError(f"the adapter raised {type(error).__name__}") from None


@dataclass(frozen=True)
class CardDetails:
    holder_name: str = field(repr=False)
    number: str = field(repr=False)
    expiry_month: int = field(repr=False)
    expiry_year: int = field(repr=False)
    security_code: str = field(repr=False)


@dataclass(frozen=True)
class SepaMandate:
    holder_name: str = field(repr=False)
    iban: str = field(repr=False)
    reference: str


@dataclass(frozen=True)
class PaymentToken:
    value: str
    brand: str


@dataclass(frozen=True)
class Charge:
    state: Literal["paid", "failed", "pending"]
    provider_ref: str


class PaymentGateway(Protocol):
    def create_token(self, details: CardDetails | SepaMandate) -> PaymentToken: ...

    def create_charge(self, idempotency_key: str, token: str, amount_cents: int) -> Charge:
        """Charge at most once per idempotency_key. A repeated call returns the first call's charge.

        Return a failed charge for a definite refusal. After an exception, the call is repeated until it returns.
        """
        ...

    def get_charge(self, provider_ref: str) -> Charge:
        """A paid direct debit becomes failed when the bank returns it. A refund does not change the state."""
        ...

    def create_refund(self, idempotency_key: str, provider_ref: str, amount_cents: int) -> str:
        """Refund part of the charge at provider_ref, at most once per idempotency_key. Return the refund's reference.

        Raise RefundRefusedError for a permanent refusal. After any other exception, the call is repeated.
        """
        ...


@dataclass(frozen=True)
class FilingAcceptance:
    receipt_number: str


@dataclass(frozen=True)
class FilingRejection:
    error_text: str
    # Support agents see the code and not the text, which can quote the return.
    error_code: str
    # ERiC's Feldidentifikator of each violated rule, such as /ESt1A[1]/Allg[1]/A[1]/E0100401[1].
    field_paths: tuple[str, ...] = ()


FilingOutcome = FilingAcceptance | FilingRejection


class FilingGateway(Protocol):
    def send_filing(self, submission_id: str, payload: str) -> FilingOutcome:
        """Not idempotent: two calls file twice."""
        ...

    def find_outcome(self, submission_id: str) -> FilingOutcome | None:
        """Return the outcome of an earlier send_filing call, or None if there was none or it cannot be determined.

        It is called before each send_filing, and an exception postpones that call.
        """
        ...
