"""Sonstige Einkünfte: crypto sales (§ 23 EStG) and occasional services (§ 22 no. 3 EStG)."""

from dataclasses import dataclass

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.income import CryptoSale
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.unanswered import EMPTY_CRYPTO, EMPTY_LOSSES, EMPTY_SIDE_INCOME
from erstatto.tax.explanation import (
    Details,
    EstimateDetail,
    adjust_details,
    create_detail,
    drop_zero_details,
    sum_details,
)
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.year_table import YearParameters


@dataclass(frozen=True)
class RestrictedIncome:
    """Income whose losses offset only income of the same kind."""

    details: Details
    remaining_loss_cents: int


def is_within_holding_period(sale: CryptoSale) -> bool:
    """A sale on the anniversary of the purchase is still taxable, whatever the number of days is."""
    purchase_date, sale_date = sale.purchase_date, sale.sale_date
    if purchase_date is None or sale_date is None:
        return True
    anniversary = (purchase_date.year + 1, purchase_date.month, purchase_date.day)
    return (sale_date.year, sale_date.month, sale_date.day) <= anniversary


def itemize_crypto_sale(sale: CryptoSale) -> EstimateDetail:
    if not is_within_holding_period(sale):
        return create_detail("exemptCryptoSale", 0, {"label": sale.label or ""})
    gain_cents = (sale.proceeds_cents or 0) - (sale.cost_cents or 0) - (sale.fee_cents or 0)
    return create_detail("cryptoSale", gain_cents, {"label": sale.label or ""})


def restrict_income(details: Details, threshold_cents: int, carried_loss_cents: int) -> RestrictedIncome:
    """Apply the Freigrenze to the year's net amount, and only then the loss of earlier years."""
    net_cents = sum_details(details)
    carried_loss_cents = ceil_to_euro(carried_loss_cents)
    if net_cents < 0:
        return RestrictedIncome(adjust_details(details, 0, "restrictedLoss"), carried_loss_cents - net_cents)
    if net_cents < threshold_cents:
        exempt_details = adjust_details(details, 0, "belowThreshold", {"thresholdCents": threshold_cents})
        return RestrictedIncome(exempt_details, carried_loss_cents)
    used_cents = min(net_cents, carried_loss_cents)
    return RestrictedIncome(
        adjust_details(details, net_cents - used_cents, "carriedLoss"), carried_loss_cents - used_cents
    )


def offset_spouse_losses(own: RestrictedIncome, partner: RestrictedIncome) -> RestrictedIncome:
    """§ 26b EStG: in a joint return, each spouse's remaining loss offsets the other's income of the same kind."""
    income_cents = max(0, sum_details(own.details) - partner.remaining_loss_cents)
    remaining_cents = max(0, own.remaining_loss_cents - sum_details(partner.details))
    return RestrictedIncome(adjust_details(own.details, income_cents, "spouseLossOffset"), remaining_cents)


def calculate_crypto_income(person: Person, parameters: YearParameters) -> RestrictedIncome:
    crypto = person.crypto or EMPTY_CRYPTO
    report_details = [
        create_detail("cryptoGains", crypto.gain_cents or 0),
        create_detail("cryptoLosses", -(crypto.loss_cents or 0)),
    ]
    details = [*map(itemize_crypto_sale, (crypto.sales or {}).values()), *drop_zero_details(report_details)]
    details = adjust_details(details, floor_to_euro(sum_details(details)), "rounding")
    carried_loss_cents = (person.carried_losses or EMPTY_LOSSES).crypto_cents or 0
    return restrict_income(details, parameters.crypto_threshold_cents, carried_loss_cents)


def calculate_service_income(person: Person) -> RestrictedIncome:
    """Staking rewards share the threshold with all other occasional services."""
    side_income = person.side_income or EMPTY_SIDE_INCOME
    details = [
        create_detail("services", floor_to_euro(side_income.service_income_cents or 0)),
        create_detail("staking", floor_to_euro((person.crypto or EMPTY_CRYPTO).staking_cents or 0)),
        create_detail("serviceExpenses", -ceil_to_euro(side_income.service_expense_cents or 0)),
    ]
    carried_loss_cents = (person.carried_losses or EMPTY_LOSSES).service_cents or 0
    return restrict_income(drop_zero_details(details), law.SERVICE_THRESHOLD_CENTS, carried_loss_cents)
