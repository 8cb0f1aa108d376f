"""A tax notice (Steuerbescheid) as the filer has typed it, and its comparison with the filed estimate."""

from datetime import date
from typing import Literal

from pydantic import Field

from erstatto.tax.answers.person import PersonRole
from erstatto.tax.camel_model import CamelModel

# The lines of a notice, in the order of its calculation.
FigureKey = Literal[
    "businessIncome",
    "grossWage",
    "workExpenses",
    "spouseGrossWage",
    "spouseWorkExpenses",
    "capitalIncome",
    "rentalIncome",
    "otherIncome",
    "oldAgeRelief",
    "singleParentRelief",
    "totalIncome",
    "lossDeduction",
    "provisionExpenses",
    "riester",
    "specialExpenses",
    "extraordinaryBurdens",
    "excessRefund",
    "hardshipAdjustment",
    "childAllowances",
    "taxableIncome",
    "tariffTax",
    "taxCredits",
    "capitalTax",
    "benefitOffset",
    "incomeTax",
    "soli",
    "churchTax",
    "withheldWageTax",
    "withheldCapitalTax",
    "withheldSoli",
    "withheldChurchTax",
    "advancePayments",
    "mobilityPremium",
]
# In cents. A deduction is positive.
Figures = dict[FigureKey, int]
Verdict = Literal["matches", "better", "worse", "lossReduced", "lossUnchecked"]


class TaxNotice(CamelModel):
    role: PersonRole | None = Field(description="The spouse whose notice it is. Null unless assessed individually.")
    refund_cents: int = Field(description="Negative for a payment due.")
    notice_date: date | None
    is_posted_abroad: bool
    figures: Figures


class FiledLine(CamelModel):
    key: FigureKey
    term: str = Field(description="The German wording on the notice.")
    filed_cents: int
    can_be_negative: bool


class Difference(CamelModel):
    """A line that the lines above it do not account for."""

    key: FigureKey
    expected_cents: int = Field(description="The filed amount, moved by the differences above this line.")
    notice_cents: int
    tax_effect_cents: int = Field(description="The change of the refund. Negative if the difference costs money.")
    loss_effect_cents: int = Field(description="The change of the loss that moves to other years.")
    is_objectionable: bool = Field(description="To the filer's disadvantage, and more than a rounding difference.")


class Comparison(CamelModel):
    """The tax effects and unexplained_cents add up to the notice's refund less filed_refund_cents."""

    verdict: Verdict
    filed_refund_cents: int
    lines: list[FiledLine]
    differences: list[Difference]
    unexplained_cents: int
    inconsistent_keys: list[Literal[FigureKey, "result"]] = Field(
        description="The totals that contradict the figures typed above them."
    )


class CheckedNotice(TaxNotice):
    objection_due_date: date | None
    comparison: Comparison
