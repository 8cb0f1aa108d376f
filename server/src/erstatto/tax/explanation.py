"""The estimate and its explanation. Each rule returns details, and every total is the sum of its details."""

from datetime import datetime
from typing import Literal

from erstatto.tax.camel_model import CamelModel

LineKey = Literal[
    "grossIncome",
    "workExpenses",
    "oldAgeRelief",
    "provisionExpenses",
    "specialExpenses",
    "excessRefund",
    "unusedDeductions",
    "taxableIncome",
    "incomeTax",
    "soli",
    "churchTax",
    "taxDue",
    "withheld",
    "result",
]


class EstimateDetail(CamelModel):
    """One term of a line. The app words it from key and values."""

    key: str
    amount_cents: int
    values: dict[str, int | str]


class EstimateLine(CamelModel):
    """amount_cents is negative for a deduction. Totals have no statute and no details."""

    key: LineKey
    amount_cents: int
    statute: str | None
    details: list[EstimateDetail]


class Estimate(CamelModel):
    total_income_cents: int
    work_expense_cents: int
    provision_expense_cents: int
    extraordinary_burden_cents: int
    taxable_income_cents: int
    tariff_tax_cents: int
    income_tax_cents: int
    soli_cents: int
    church_tax_cents: int
    withheld_cents: int
    result_cents: int
    computed_at: datetime
    lines: list[EstimateLine]


def create_detail(key: str, amount_cents: int, values: dict[str, int | str] | None = None) -> EstimateDetail:
    return EstimateDetail(key=key, amount_cents=amount_cents, values=values or {})


def sum_details(details: list[EstimateDetail]) -> int:
    return sum(detail.amount_cents for detail in details)


def drop_zero_details(details: list[EstimateDetail]) -> list[EstimateDetail]:
    return [detail for detail in details if detail.amount_cents != 0]


def adjust_details(
    details: list[EstimateDetail], target_cents: int, key: str, values: dict[str, int | str] | None = None
) -> list[EstimateDetail]:
    """Append the detail that brings the sum to target_cents (a cap, minimum or rounding), unless it would be zero."""
    difference_cents = target_cents - sum_details(details)
    return [*details, create_detail(key, difference_cents, values)] if difference_cents else details
