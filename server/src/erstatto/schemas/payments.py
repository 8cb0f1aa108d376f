from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, RootModel, StrictInt
from stdnum import luhn

from erstatto.models.invoices import InvoiceKind
from erstatto.models.payments import PaymentMethod, PaymentState, PaymentTiming, RefundState
from erstatto.tax.answers.value_types import Text
from erstatto.tax.camel_model import CamelModel
from erstatto.tax.identifiers import Iban


class CardInput(CamelModel):
    type: Literal["card"]
    holder_name: Text
    number: Annotated[str, Field(pattern=r"^[0-9]{12,19}$"), AfterValidator(luhn.validate)]
    expiry_month: Annotated[int, Field(ge=1, le=12)]
    expiry_year: Annotated[int, Field(ge=2000, le=2100)]
    security_code: Annotated[str, Field(pattern=r"^[0-9]{3,4}$")]


class SepaInput(CamelModel):
    type: Literal["sepa"]
    holder_name: Text
    iban: Iban
    is_mandate_accepted: Literal[True]


class CreatePaymentRequest(CamelModel):
    expected_amount_cents: StrictInt
    method: CardInput | SepaInput


class RefundResponse(CamelModel):
    amount_cents: int
    state: RefundState
    created_at: datetime


class PaymentResponse(CamelModel):
    id: UUID
    amount_cents: int
    timing: PaymentTiming
    state: PaymentState
    method: PaymentMethod | None = Field(description="Null while a billed fee waits for the filer to pay it.")
    provider_ref: str | None
    refunds: list[RefundResponse]
    retained_cents: int
    created_at: datetime


class InvoiceResponse(CamelModel):
    id: int
    kind: InvoiceKind
    number: str
    issue_date: date
    gross_cents: int


class InvoiceList(RootModel[list[InvoiceResponse]]):
    pass
