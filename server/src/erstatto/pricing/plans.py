"""The price table. All amounts include VAT."""

from dataclasses import dataclass
from typing import Literal

PlanId = Literal["standard", "premium", "bizStandard", "bizPremium"]
FilerType = Literal["employee", "business"]
FeeModel = Literal["fixed", "percentOfRefund", "quoted"]


@dataclass(frozen=True)
class Plan:
    id: PlanId
    filer_type: FilerType
    fee_model: FeeModel
    has_advisor: bool
    base_cents: int = 0
    percent: int | None = None
    min_cents: int | None = None


PLANS: dict[PlanId, Plan] = {
    "standard": Plan("standard", "employee", "fixed", has_advisor=False, base_cents=39_99),
    "premium": Plan("premium", "employee", "percentOfRefund", has_advisor=True, percent=19, min_cents=99_00),
    "bizStandard": Plan("bizStandard", "business", "fixed", has_advisor=False, base_cents=89_90),
    "bizPremium": Plan("bizPremium", "business", "quoted", has_advisor=True, base_cents=219_00),
}

# The plans whose workflow exists. The others are priced but cannot be selected.
OFFERED_PLAN_IDS: tuple[PlanId, ...] = ("standard",)


def get_filer_type(income_types: list[str]) -> FilerType:
    return "business" if {"selfEmployed", "trade"} & set(income_types) else "employee"


def calculate_fee(plan: Plan, result_cents: int) -> int:
    """Return the fee in cents. A share of the refund is rounded half up."""
    share_cents = (max(0, result_cents) * (plan.percent or 0) + 50) // 100
    return max(plan.base_cents + share_cents, plan.min_cents or 0)


def list_selectable_plans(filer_type: FilerType, is_past_deadline: bool) -> list[Plan]:
    offered_plans = [PLANS[plan_id] for plan_id in OFFERED_PLAN_IDS]
    return [p for p in offered_plans if p.filer_type == filer_type and (p.has_advisor or not is_past_deadline)]
