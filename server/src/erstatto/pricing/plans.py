"""The price table. All amounts include VAT."""

from dataclasses import dataclass
from typing import Literal

PlanId = Literal["standard", "premium", "bizStandard", "bizPremium"]
FilerType = Literal["employee", "business"]
FeeModel = Literal["fixed", "percentOfRefund", "quoted"]
Complexity = Literal["vatReturn", "rental", "investments", "foreign", "secondBusiness"]


@dataclass(frozen=True)
class Plan:
    id: PlanId
    filer_type: FilerType
    fee_model: FeeModel
    has_advisor: bool
    base_cents: int = 0
    percent: int | None = None
    min_cents: int | None = None


@dataclass(frozen=True)
class VolumeSurcharge:
    """The first batch is included, and each further started batch costs price_cents."""

    batch_size: int
    price_cents: int


PLANS: dict[PlanId, Plan] = {
    "standard": Plan("standard", "employee", "fixed", has_advisor=False, base_cents=39_99),
    "premium": Plan("premium", "employee", "percentOfRefund", has_advisor=True, percent=19, min_cents=99_00),
    "bizStandard": Plan("bizStandard", "business", "fixed", has_advisor=False, base_cents=89_90),
    "bizPremium": Plan("bizPremium", "business", "quoted", has_advisor=True, base_cents=219_00),
}

# The surcharges of a quoted plan.
DOCUMENT_SURCHARGE = VolumeSurcharge(batch_size=25, price_cents=10_00)
TRANSACTION_SURCHARGE = VolumeSurcharge(batch_size=100, price_cents=20_00)
# Only the highest threshold that the revenue exceeds counts.
SURCHARGE_CENTS_BY_REVENUE_THRESHOLD = {50_000_00: 40_00, 100_000_00: 100_00, 250_000_00: 200_00}
COMPLEXITY_SURCHARGE_CENTS = 40_00

VAT_PERCENT = 19


def get_filer_type(income_types: list[str]) -> FilerType:
    return "business" if {"selfEmployed", "trade"} & set(income_types) else "employee"


def list_selectable_plans(filer_type: FilerType, is_past_deadline: bool) -> list[Plan]:
    return [p for p in PLANS.values() if p.filer_type == filer_type and (p.has_advisor or not is_past_deadline)]


def get_min_advisor_fee(filer_type: FilerType) -> int:
    return min(plan.min_cents or plan.base_cents for plan in list_selectable_plans(filer_type, is_past_deadline=True))
