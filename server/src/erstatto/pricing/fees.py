"""A plan's fee as the sum of lines that the app can explain."""

from dataclasses import dataclass
from math import ceil
from typing import Literal

from erstatto.pricing import plans
from erstatto.pricing.plans import Complexity, Plan, VolumeSurcharge
from erstatto.tax.camel_model import CamelModel

FeeLineKind = Literal[
    "base", "share", "minimum", "documents", "transactions", "revenue", Complexity, "prepaidLimit", "goodwill"
]


class FeeLine(CamelModel):
    kind: FeeLineKind
    amount_cents: int
    # The refund of a share, the minimum fee, the exceeded revenue threshold, or the price of a batch.
    basis_cents: int | None = None
    percent: int | None = None
    item_count: int | None = None
    batch_size: int | None = None


class Fee(CamelModel):
    total_cents: int
    lines: list[FeeLine]


class QuoteFactors(CamelModel):
    """What the answers contribute to a quote."""

    revenue_cents: int = 0
    complexities: list[Complexity] = []


@dataclass(frozen=True)
class FeeBasis:
    result_cents: int
    factors: QuoteFactors
    document_count: int = 0
    transaction_count: int = 0


def create_fee(lines: list[FeeLine]) -> Fee:
    return Fee(total_cents=sum(line.amount_cents for line in lines), lines=lines)


def list_share_lines(percent: int, min_cents: int, result_cents: int) -> list[FeeLine]:
    """The share is rounded half up."""
    refund_cents = max(0, result_cents)
    share_cents = (refund_cents * percent + 50) // 100
    lines = [FeeLine(kind="share", amount_cents=share_cents, basis_cents=refund_cents, percent=percent)]
    if share_cents < min_cents:
        lines.append(FeeLine(kind="minimum", amount_cents=min_cents - share_cents, basis_cents=min_cents))
    return lines


def create_volume_line(kind: FeeLineKind, item_count: int, surcharge: VolumeSurcharge) -> FeeLine:
    further_batch_count = max(0, ceil(item_count / surcharge.batch_size) - 1)
    return FeeLine(
        kind=kind,
        amount_cents=further_batch_count * surcharge.price_cents,
        basis_cents=surcharge.price_cents,
        item_count=item_count,
        batch_size=surcharge.batch_size,
    )


def list_surcharge_lines(basis: FeeBasis) -> list[FeeLine]:
    revenue_lines = [
        FeeLine(kind="revenue", amount_cents=surcharge_cents, basis_cents=threshold_cents)
        for threshold_cents, surcharge_cents in sorted(plans.SURCHARGE_CENTS_BY_REVENUE_THRESHOLD.items())
        if basis.factors.revenue_cents > threshold_cents
    ]
    lines = [
        create_volume_line("documents", basis.document_count, plans.DOCUMENT_SURCHARGE),
        create_volume_line("transactions", basis.transaction_count, plans.TRANSACTION_SURCHARGE),
        *revenue_lines[-1:],
        *(FeeLine(kind=kind, amount_cents=plans.COMPLEXITY_SURCHARGE_CENTS) for kind in basis.factors.complexities),
    ]
    return [line for line in lines if line.amount_cents]


def calculate_fee(plan: Plan, basis: FeeBasis) -> Fee:
    if plan.fee_model == "percentOfRefund":
        return create_fee(list_share_lines(plan.percent or 0, plan.min_cents or 0, basis.result_cents))
    surcharge_lines = list_surcharge_lines(basis) if plan.fee_model == "quoted" else []
    return create_fee([FeeLine(kind="base", amount_cents=plan.base_cents), *surcharge_lines])


def reduce_fee(fee: Fee, kind: FeeLineKind, reduction_cents: int) -> Fee:
    """The total stays at zero or more."""
    amount_cents = min(reduction_cents, fee.total_cents)
    return create_fee([*fee.lines, FeeLine(kind=kind, amount_cents=-amount_cents)]) if amount_cents > 0 else fee


def calculate_included_vat(gross_cents: int) -> int:
    """Rounded half up."""
    gross_percent = 100 + plans.VAT_PERCENT
    return (2 * gross_cents * plans.VAT_PERCENT + gross_percent) // (2 * gross_percent)
