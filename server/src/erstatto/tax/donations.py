"""Spenden, §§ 10b and 34g EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.business import list_businesses
from erstatto.tax.explanation import Details, cap_details, create_detail, drop_zero_details
from erstatto.tax.money import ceil_percent_to_euro, ceil_to_euro
from erstatto.tax.tax_unit import TaxUnit, calculate_cost_share, list_persons


def split_party_donations(unit: TaxUnit) -> tuple[int, int]:
    """Return the amount that earns the credit of § 34g EStG, and the amount above it that § 10b (2) deducts."""
    paid_cents = calculate_cost_share(unit, unit.deductions.party_donation_cents, unit.shares.donation_percent)
    tier_cents = unit.parameters.party_donation_tier_cents * len(unit.incomes)
    return min(paid_cents, tier_cents), min(max(0, paid_cents - tier_cents), tier_cents)


def sum_business_revenue(unit: TaxUnit) -> int:
    return sum(business.revenue_cents or 0 for person in list_persons(unit) for business in list_businesses(person))


def itemize_donations(unit: TaxUnit, total_income_cents: int) -> Details:
    """§ 10b EStG."""
    paid_cents = calculate_cost_share(unit, unit.deductions.donation_cents, unit.shares.donation_percent)
    maximum_cents = max(
        ceil_percent_to_euro(max(0, total_income_cents), law.DONATION_INCOME_PERCENT),
        ceil_to_euro(sum_business_revenue(unit) * law.DONATION_REVENUE_BASIS_POINTS // 10_000),
    )
    details = cap_details([create_detail("donations", paid_cents)], maximum_cents, "donationCap")
    return drop_zero_details([*details, create_detail("partyDonations", split_party_donations(unit)[1])])
