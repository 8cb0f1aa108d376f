from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StrictInt
from stdnum import luhn

from erstatto.models.payments import PaymentMethod, PaymentState, PaymentTiming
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


class PaymentResponse(CamelModel):
    id: UUID
    amount_cents: int
    timing: PaymentTiming
    state: PaymentState
    method: PaymentMethod
    provider_ref: str | None
    created_at: datetime
