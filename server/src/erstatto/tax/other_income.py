"""Crypto sales (§ 23 EStG), occasional services (§ 22 no. 3) and part-time work for charities (§ 3 nos. 26, 26a)."""

from dataclasses import dataclass

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.income import Crypto, CryptoSale, Losses, SideIncome
from erstatto.tax.answers.person import Person
from erstatto.tax.explanation import Details, adjust_details, create_detail, drop_zero_details, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.year_table import YearParameters


@dataclass(frozen=True)
class RestrictedIncome:
    """Income whose losses offset only income of the same kind."""

    details: Details
    remaining_loss_cents: int


def is_within_holding_period(sale: CryptoSale) -> bool:
    """A sale on the anniversary of the purchase is still taxable, whatever the number of days is."""
    bought, sold = sale.purchase_date, sale.sale_date
    if bought is None or sold is None:
        return True
    return (sold.year, sold.month, sold.day) <= (bought.year + 1, bought.month, bought.day)


def itemize_crypto_sales(crypto: Crypto) -> Details:
    """The form takes each sale's proceeds, cost and fees in whole euros."""
    details = []
    rounded_cents = 0
    for sale in (crypto.sales or {}).values():
        proceeds_cents, cost_cents, fee_cents = sale.proceeds_cents or 0, sale.cost_cents or 0, sale.fee_cents or 0
        gain_cents = proceeds_cents - cost_cents - fee_cents
        if is_within_holding_period(sale):
            details.append(create_detail("cryptoSale", gain_cents, {"label": sale.label or ""}))
            rounded_cents += floor_to_euro(proceeds_cents) - ceil_to_euro(cost_cents) - ceil_to_euro(fee_cents)
        else:
            details.append(create_detail("exemptCryptoSale", 0, {"label": sale.label or ""}))
    return adjust_details(details, rounded_cents, "rounding")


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


def calculate_crypto_income(person: Person, parameters: YearParameters) -> RestrictedIncome:
    crypto = person.crypto or Crypto()
    report_details = [
        create_detail("cryptoGains", floor_to_euro(crypto.gain_cents or 0)),
        create_detail("cryptoLosses", -ceil_to_euro(crypto.loss_cents or 0)),
    ]
    details = itemize_crypto_sales(crypto) + drop_zero_details(report_details)
    carried_loss_cents = (person.carried_losses or Losses()).crypto_cents or 0
    return restrict_income(details, parameters.crypto_threshold_cents, carried_loss_cents)


def calculate_service_income(person: Person) -> RestrictedIncome:
    """Staking rewards share the threshold with all other occasional services."""
    side = person.side_income or SideIncome()
    details = [
        create_detail("services", floor_to_euro(side.service_income_cents or 0)),
        create_detail("staking", floor_to_euro((person.crypto or Crypto()).staking_cents or 0)),
        create_detail("serviceExpenses", -ceil_to_euro(side.service_expense_cents or 0)),
    ]
    carried_loss_cents = (person.carried_losses or Losses()).service_cents or 0
    return restrict_income(drop_zero_details(details), law.SERVICE_THRESHOLD_CENTS, carried_loss_cents)


def itemize_charity_work(
    key: str, receipt_cents: int | None, expense_cents: int | None, allowance_cents: int
) -> Details:
    """Expenses count only as far as they exceed the tax-free amount. No loss is claimed."""
    details = drop_zero_details([create_detail(key, floor_to_euro(receipt_cents or 0))])
    income_cents = sum_details(details)
    details = adjust_details(
        details, max(0, income_cents - allowance_cents), "charityAllowance", {"allowanceCents": allowance_cents}
    )
    deductible_cents = max(allowance_cents, ceil_to_euro(expense_cents or 0))
    return adjust_details(details, max(0, income_cents - deductible_cents), "charityExpenses")


def itemize_charity_income(person: Person, parameters: YearParameters) -> Details:
    side = person.side_income
    if side is None:
        return []
    return itemize_charity_work(
        "instructor", side.instructor_income_cents, side.instructor_expense_cents, parameters.instructor_allowance_cents
    ) + itemize_charity_work(
        "volunteer", side.volunteer_income_cents, side.volunteer_expense_cents, parameters.volunteer_allowance_cents
    )
