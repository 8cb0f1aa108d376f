"""Unterhaltsleistungen, § 33a (1) EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.household import SupportedPerson
from erstatto.tax.explanation import DetailValues, EstimateDetail, create_detail
from erstatto.tax.money import ceil_divide, ceil_to_euro, floor_to_euro
from erstatto.tax.tax_unit import TaxUnit, calculate_cost_share
from erstatto.tax.year_table import YearParameters


def get_country_percent(recipient: SupportedPerson) -> int:
    return law.MAINTENANCE_COUNTRY_PERCENTS[recipient.residence or "germany"]


def prorate_annual_amount(annual_cents: int, recipient: SupportedPerson, percent: int) -> int:
    """§ 33a (3) EStG: percent of annual_cents for the months of support."""
    return ceil_to_euro(ceil_divide(annual_cents * (recipient.month_count or 12) * percent, 12 * 100))


def calculate_maintenance_need(recipient: SupportedPerson, parameters: YearParameters) -> int:
    """The maximum before the recipient's own income."""
    annual_cents = parameters.tariff.basic_allowance_euro * 100
    basic_cents = prorate_annual_amount(annual_cents, recipient, get_country_percent(recipient))
    return basic_cents + ceil_to_euro(recipient.health_insurance_cents or 0)


def calculate_maintenance_maximum(recipient: SupportedPerson, parameters: YearParameters) -> int:
    """Benefits and grants share one allowance, which is not scaled by country."""
    benefit_cents, grant_cents = floor_to_euro(recipient.benefit_cents or 0), floor_to_euro(recipient.grant_cents or 0)
    allowance_cents = prorate_annual_amount(law.MAINTENANCE_BENEFIT_ALLOWANCE_CENTS, recipient, 100)
    income_cents = floor_to_euro(recipient.income_cents or 0) + max(0, benefit_cents - allowance_cents)
    exempt_cents = prorate_annual_amount(
        law.MAINTENANCE_INCOME_ALLOWANCE_CENTS, recipient, get_country_percent(recipient)
    )
    counted_cents = max(0, income_cents - exempt_cents) + max(0, grant_cents - max(0, allowance_cents - benefit_cents))
    return max(0, calculate_maintenance_need(recipient, parameters) - counted_cents)


def calculate_maintenance_payment(recipient: SupportedPerson, parameters: YearParameters) -> int:
    """For a member of the household, the maximum is presumed to have been spent (R 33a.1 EStR)."""
    if recipient.residence == "household":
        return calculate_maintenance_need(recipient, parameters)
    return ceil_to_euro(recipient.paid_cents or 0)


def itemize_maintenance(recipient: SupportedPerson, unit: TaxUnit) -> EstimateDetail:
    """§ 33a (1) sentence 7 EStG: everyone who paid shares the maximum in proportion to their payments."""
    values: DetailValues = {"label": recipient.label or ""}
    if recipient.is_eligible is False:
        return create_detail("ineligibleMaintenance", 0, values)
    maximum_cents = calculate_maintenance_maximum(recipient, unit.parameters)
    paid_cents = calculate_maintenance_payment(recipient, unit.parameters)
    if other_cents := floor_to_euro(recipient.other_support_cents or 0):
        maximum_cents = 100 * ceil_divide(maximum_cents // 100 * (paid_cents // 100), (paid_cents + other_cents) // 100)
    share_cents = calculate_cost_share(unit, min(paid_cents, maximum_cents), unit.shares.maintenance_percent)
    return create_detail("maintenance", share_cents, values | {"maximumCents": maximum_cents})
