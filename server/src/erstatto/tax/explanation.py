"""The estimate and its explanation. Each rule returns details, and every total is the sum of its details."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal

from pydantic import with_config

from erstatto.tax.answers.person import PersonRole
from erstatto.tax.camel_model import CamelModel

LineKey = Literal[
    "grossIncome",
    "workExpenses",
    "businessIncome",
    "rentalIncome",
    "cryptoIncome",
    "sideIncome",
    "capitalIncome",
    "oldAgeRelief",
    "singleParentRelief",
    "lossTransfer",
    "lossDeduction",
    "provisionExpenses",
    "riester",
    "specialExpenses",
    "extraordinaryBurdens",
    "excessRefund",
    "childAllowances",
    "hardshipAdjustment",
    "unusedDeductions",
    "taxableIncome",
    "incomeTax",
    "taxCredits",
    "capitalTax",
    "benefitOffset",
    "soli",
    "churchTax",
    "taxDue",
    "withheld",
    "mobilityPremium",
    "result",
]
DetailValues = dict[str, int | str]


# Details and lines are dataclasses: one estimate creates about a hundred, and a model would validate each.
@with_config(CamelModel.model_config)
@dataclass(slots=True)
class EstimateDetail:
    """One term of a line. The app words it from key and values. For spouses, values["person"] names whose it is."""

    key: str
    amount_cents: int
    values: DetailValues


@with_config(CamelModel.model_config)
@dataclass(slots=True)
class EstimateLine:
    """amount_cents is the sum of the details, negated for a deduction. Totals have no statute and no details."""

    key: LineKey
    amount_cents: int
    statute: str | None
    details: list[EstimateDetail]


class LossBalances(CamelModel):
    """The fields of the answers' Losses. A sum of several losses can exceed the limit of one answer."""

    general_cents: int
    share_cents: int
    capital_cents: int
    crypto_cents: int
    service_cents: int


class Estimate(CamelModel):
    """With individual assessment, each amount is the sum of both spouses' returns."""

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
    # Levied by the municipality, and not part of result_cents.
    trade_tax_cents: int = 0
    # The year's own loss that moves to other years, § 10d EStG.
    loss_cents: int = 0
    # The balances at the end of the year, before any carry-back.
    remaining_losses: dict[PersonRole, LossBalances] = {}
    # Empty unless spouses are assessed individually.
    individual_results_cents: dict[PersonRole, int] = {}


Details = list[EstimateDetail]
DetailsByLine = dict[LineKey, Details]


def create_detail(key: str, amount_cents: int, values: DetailValues | None = None) -> EstimateDetail:
    return EstimateDetail(key, amount_cents, values or {})


def sum_details(details: Details) -> int:
    # The engine's sums have a few terms each, for which a loop takes a third of the time of a generator.
    total_cents = 0
    for detail in details:
        total_cents += detail.amount_cents
    return total_cents


def itemize_amount(key: str, amount_cents: int, values: DetailValues | None = None) -> Details:
    """Return one detail, or none for an amount of zero."""
    return [create_detail(key, amount_cents, values)] if amount_cents else []


def drop_zero_details(details: Details) -> Details:
    return [detail for detail in details if detail.amount_cents != 0]


def adjust_details(details: Details, target_cents: int, key: str, values: DetailValues | None = None) -> Details:
    """Append the detail that brings the sum to target_cents (a cap, minimum or rounding), unless it would be zero."""
    difference_cents = target_cents - sum_details(details)
    return [*details, create_detail(key, difference_cents, values)] if difference_cents else details


def cap_details(details: Details, maximum_cents: int, key: str) -> Details:
    return adjust_details(details, min(sum_details(details), maximum_cents), key, {"maximumCents": maximum_cents})


def subtract_from_details(details: Details, amount_cents: int, key: str) -> Details:
    """Append a reduction of amount_cents that takes the sum down to zero at most."""
    return adjust_details(details, max(0, sum_details(details) - amount_cents), key)


def assign_details(details: Details, role: PersonRole) -> Details:
    return [create_detail(detail.key, detail.amount_cents, detail.values | {"person": role}) for detail in details]


def join_details(details_by_role: dict[PersonRole, Details]) -> Details:
    """Concatenate the details of one or two persons. With two, each detail names its person."""
    if len(details_by_role) == 1:
        return next(iter(details_by_role.values()))
    return [detail for role, details in details_by_role.items() for detail in assign_details(details, role)]
