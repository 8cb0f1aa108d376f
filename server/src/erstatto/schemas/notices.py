from datetime import date
from typing import Self

from pydantic import Field, StrictBool, model_validator

from erstatto.notice.figures import SIGNED_KEYS
from erstatto.notice.models import FigureKey
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.answers.value_types import SignedCents
from erstatto.tax.camel_model import CamelModel


class AssessmentRequest(CamelModel):
    """One tax notice. noticeDate, isPostedAbroad and figures keep their stored values if they are left out."""

    assessed_refund_cents: SignedCents = Field(description="Negative for a payment due.")
    role: PersonRole | None = Field(
        None, description="With individual assessment, the spouse whose notice it is. Without it, the sum of both."
    )
    notice_date: date | None = None
    is_posted_abroad: StrictBool = False
    figures: dict[FigureKey, SignedCents] = Field({}, description="Negative only for a loss. A deduction is positive.")

    @model_validator(mode="after")
    def check_signs(self) -> Self:
        for key, cents in self.figures.items():
            if cents < 0 and key not in (*SIGNED_KEYS, "totalIncome"):
                raise ValueError(f"figures.{key} must not be negative")
        return self
