"""Income from investment funds without German withholding, §§ 16 to 20 InvStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.income import Fund
from erstatto.tax.explanation import Details, adjust_details, create_detail, drop_zero_details, sum_details
from erstatto.tax.money import floor_to_euro
from erstatto.tax.year_table import YearParameters


def calculate_advance_lump_sum(fund: Fund, parameters: YearParameters) -> int:
    """Vorabpauschale, § 18 InvStG. That of the previous year counts as received on this year's first working day."""
    start_cents = fund.previous_start_value_cents or 0
    distribution_cents = fund.previous_distribution_cents or 0
    base_yield_cents = start_cents * parameters.fund_base_rate_basis_points * law.FUND_BASE_YIELD_PERCENT // 1_000_000
    increase_cents = (fund.previous_end_value_cents or 0) - start_cents + distribution_cents
    annual_cents = max(0, min(base_yield_cents, increase_cents) - distribution_cents)
    return annual_cents * (13 - (fund.purchase_month or 1)) // 12


def itemize_fund(fund: Fund, parameters: YearParameters) -> Details:
    label = fund.label or ""
    gain_cents = (fund.proceeds_cents or 0) - (fund.cost_cents or 0) - (fund.taxed_advance_cents or 0)
    return drop_zero_details(
        [
            create_detail("fundDistributions", floor_to_euro(fund.distribution_cents or 0), {"label": label}),
            create_detail("fundAdvance", floor_to_euro(calculate_advance_lump_sum(fund, parameters)), {"label": label}),
            create_detail("fundSale", floor_to_euro(gain_cents), {"label": label}),
        ]
    )


def itemize_funds(funds: list[Fund], parameters: YearParameters) -> Details:
    """The Teilfreistellung applies to the sum of each fund type, and to losses as well."""
    details = []
    for fund_type, percent in law.FUND_EXEMPTION_PERCENTS.items():
        own_funds = [fund for fund in funds if (fund.fund_type or "other") == fund_type]
        own_details = [detail for fund in own_funds for detail in itemize_fund(fund, parameters)]
        taxable_cents = floor_to_euro(sum_details(own_details) * (100 - percent) // 100)
        details += adjust_details(own_details, taxable_cents, "fundExemption", {"percent": percent})
    return details
