"""Einkünfte aus Kapitalvermögen, § 20 EStG. Spouses who are assessed jointly share losses and the saver allowance."""

from collections.abc import Callable
from dataclasses import dataclass

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.unanswered import EMPTY_BROKER_TOTALS, EMPTY_CAPITAL, EMPTY_LOSSES
from erstatto.tax.explanation import Details, adjust_details, create_detail, drop_zero_details, sum_details
from erstatto.tax.funds import itemize_funds
from erstatto.tax.money import allocate_euros, ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.year_table import YearParameters


@dataclass(frozen=True)
class CapitalReceipts:
    """One person's year. The details add up to share_cents + other_cents, each of which is negative for a net loss."""

    details: Details
    share_cents: int
    other_cents: int
    carried_share_cents: int
    carried_other_cents: int
    foreign_tax_cents: int


@dataclass(frozen=True)
class CapitalIncome:
    """The details add up to the person's taxable capital income."""

    details: Details
    foreign_tax_cents: int
    remaining_share_loss_cents: int
    remaining_other_loss_cents: int


def calculate_capital_receipts(person: Person, parameters: YearParameters) -> CapitalReceipts:
    capital = person.capital or EMPTY_CAPITAL
    broker = capital.broker or EMPTY_BROKER_TOTALS
    share_loss_cents = ceil_to_euro(sum_cents(capital.share_loss_cents, broker.share_loss_cents))
    broker_share_gain_cents = floor_to_euro(broker.share_gain_cents or 0)
    details = drop_zero_details(
        [
            create_detail("bankIncome", floor_to_euro(capital.income_cents or 0)),
            create_detail("brokerInterest", floor_to_euro(broker.interest_cents or 0)),
            create_detail("brokerDividends", floor_to_euro(broker.dividend_cents or 0)),
            create_detail("brokerShareGains", broker_share_gain_cents),
            create_detail("brokerOtherGains", floor_to_euro(broker.other_gain_cents or 0)),
            *itemize_funds(list((capital.funds or {}).values()), parameters),
            create_detail("shareLosses", -share_loss_cents),
            create_detail("capitalLosses", -ceil_to_euro(sum_cents(capital.other_loss_cents, broker.other_loss_cents))),
        ]
    )
    share_cents = floor_to_euro(capital.share_gain_cents or 0) + broker_share_gain_cents - share_loss_cents
    treaty_maximum_cents = (broker.dividend_cents or 0) * law.TREATY_DIVIDEND_TAX_PERCENT // 100
    foreign_tax_cents = sum_cents(
        capital.credited_foreign_tax_cents,
        capital.creditable_foreign_tax_cents,
        min(broker.dividend_tax_cents or 0, treaty_maximum_cents),
    )
    carried = person.carried_losses or EMPTY_LOSSES
    return CapitalReceipts(
        details=details,
        share_cents=share_cents,
        other_cents=sum_details(details) - share_cents,
        carried_share_cents=ceil_to_euro(carried.share_cents or 0),
        carried_other_cents=ceil_to_euro(carried.capital_cents or 0),
        foreign_tax_cents=foreign_tax_cents,
    )


@dataclass(frozen=True)
class LossOffset:
    after_current_losses_cents: int
    after_carried_losses_cents: int
    remaining_share_loss_cents: int
    remaining_other_loss_cents: int


def offset_losses(receipts: list[CapitalReceipts]) -> LossOffset:
    """§ 20 (6) EStG: share losses offset share gains only, and this year's losses go before carried ones."""
    share_cents = sum(own.share_cents for own in receipts)
    carried_share_cents = sum(own.carried_share_cents for own in receipts)
    carried_other_cents = sum(own.carried_other_cents for own in receipts)
    net_cents = max(0, share_cents) + sum(own.other_cents for own in receipts)
    income_cents = max(0, net_cents)
    used_share_cents = min(carried_share_cents, max(0, share_cents), income_cents)
    used_other_cents = min(carried_other_cents, income_cents - used_share_cents)
    return LossOffset(
        after_current_losses_cents=income_cents,
        after_carried_losses_cents=income_cents - used_share_cents - used_other_cents,
        remaining_share_loss_cents=carried_share_cents - used_share_cents + max(0, -share_cents),
        remaining_other_loss_cents=carried_other_cents - used_other_cents + max(0, -net_cents),
    )


def allocate_saver_allowance(incomes_cents: list[int]) -> list[int]:
    """§ 20 (9) EStG: what one spouse cannot use passes to the other."""
    unused_cents = sum(max(0, law.SAVER_ALLOWANCE_CENTS - cents) for cents in incomes_cents)
    return [min(cents, law.SAVER_ALLOWANCE_CENTS + unused_cents) for cents in incomes_cents]


def calculate_capital_incomes(persons: list[Person], parameters: YearParameters) -> list[CapitalIncome]:
    """Losses are offset for all persons together. The result is allocated by each person's separate result."""
    receipts = [calculate_capital_receipts(person, parameters) for person in persons]
    separate_offsets = [offset_losses([own]) for own in receipts]
    joint_offset = offset_losses(receipts)

    def allocate_joint_amount(
        get_cents: Callable[[LossOffset], int], fallback_weights: list[int] | None = None
    ) -> list[int]:
        weights = [get_cents(offset) for offset in separate_offsets]
        return allocate_euros(get_cents(joint_offset), weights if any(weights) else fallback_weights or weights)

    # The joint offset can leave a loss where no separate offset does. It is then allocated by the losses incurred.
    share_weights = [own.carried_share_cents + max(0, -own.share_cents) for own in receipts]
    other_weights = [own.carried_other_cents + max(0, -own.other_cents) for own in receipts]
    current_cents = allocate_joint_amount(lambda offset: offset.after_current_losses_cents)
    net_cents = allocate_joint_amount(lambda offset: offset.after_carried_losses_cents)
    share_losses_cents = allocate_joint_amount(lambda offset: offset.remaining_share_loss_cents, share_weights)
    other_losses_cents = allocate_joint_amount(lambda offset: offset.remaining_other_loss_cents, other_weights)
    allowances_cents = allocate_saver_allowance(net_cents)
    incomes = []
    for index, own in enumerate(receipts):
        details = adjust_details(own.details, separate_offsets[index].after_current_losses_cents, "restrictedLoss")
        details = adjust_details(details, current_cents[index], "spouseLossOffset")
        details = adjust_details(details, net_cents[index], "carriedLoss")
        details = adjust_details(details, net_cents[index] - allowances_cents[index], "saverAllowance")
        incomes.append(
            CapitalIncome(details, own.foreign_tax_cents, share_losses_cents[index], other_losses_cents[index])
        )
    return incomes
