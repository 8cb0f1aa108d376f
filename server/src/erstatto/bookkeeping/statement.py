"""The income-surplus statement of one business, § 4 (3) EStG.

VAT is revenue when it is received and an expense when it is paid (H 9b EStH). Reverse-charge VAT moves no money until
it is paid to the tax office, so it has no line.
"""

from collections import Counter
from typing import cast, get_args

from erstatto.bookkeeping.allowances import (
    calculate_per_diems,
    calculate_premises_commute,
    calculate_private_car_allowance,
)
from erstatto.bookkeeping.assets import calculate_asset_years
from erstatto.bookkeeping.categories import VatTreatment
from erstatto.bookkeeping.notices import list_notices
from erstatto.bookkeeping.sums import VAT_PERCENTS, BookingSum, calculate_included_vat, is_deductible, is_revenue
from erstatto.tax import statutory_values as law
from erstatto.tax.answers.business import Business, VatAnswers
from erstatto.tax.answers.statements import (
    AssetYear,
    ExpenseLineKey,
    IncomeSurplusStatement,
    LineKey,
    MonthTotals,
    RevenueLineKey,
    StatementLine,
)
from erstatto.tax.money import divide_rounded
from erstatto.tax.work_expenses import calculate_home_office_allowance

Amounts = Counter[LineKey]


def get_line_key(total: BookingSum, vat: VatAnswers) -> LineKey:
    """Apart from sales, a category has the line of the same name."""
    if total.key.category != "sales":
        return cast(LineKey, total.key.category)
    if vat.charges_vat and total.key.vat_treatment in VAT_PERCENTS:
        return "taxableSales"
    return "exemptSales" if vat.status in ("regular", "exempt") else "smallBusinessSales"


def itemize_revenue(sums: list[BookingSum], vat: VatAnswers) -> Amounts:
    """The VAT comes out of a line's total at each rate, so that rounding does not add up over many sales."""
    gross_amounts = Counter[tuple[LineKey, VatTreatment]]()
    for total in filter(is_revenue, sums):
        gross_amounts[get_line_key(total, vat), total.key.vat_treatment] += total.gross_cents
    amounts = Amounts()
    for (key, vat_treatment), gross_cents in gross_amounts.items():
        vat_cents = calculate_included_vat(gross_cents, vat_treatment) if vat.charges_vat else 0
        amounts[key] += gross_cents - vat_cents
        amounts["vatReceived"] += vat_cents
    return amounts


def itemize_paid_expenses(sums: list[BookingSum], vat: VatAnswers) -> tuple[Amounts, Amounts]:
    """Return the deductible amounts and the others. Without a right to input VAT, a cost includes its VAT."""
    amounts, non_deductible_amounts = Amounts(), Amounts()
    for total in sums:
        if is_revenue(total):
            continue
        if not is_deductible(total, vat.charges_vat):
            non_deductible_amounts["gifts"] += total.gross_cents
            continue
        input_vat_cents = total.vat_cents if vat.charges_vat else 0
        amounts["inputVat"] += input_vat_cents
        if total.key.category != "assetPurchase":
            amounts[get_line_key(total, vat)] += total.gross_cents - input_vat_cents

    # § 4 (5) no. 2 EStG limits the cost of a meal, and § 15 (1a) UStG leaves its input VAT whole.
    meal_cents = amounts["meals"]
    amounts["meals"] = divide_rounded(meal_cents * law.DEDUCTIBLE_MEAL_PERCENT, 100)
    non_deductible_amounts["meals"] = meal_cents - amounts["meals"]
    return amounts, non_deductible_amounts


def itemize_assets(asset_years: list[AssetYear]) -> dict[LineKey, int]:
    return {
        "depreciation": sum(asset.deductible_cents for asset in asset_years if not asset.is_low_value),
        "lowValueAssets": sum(asset.deductible_cents for asset in asset_years if asset.is_low_value),
        "assetDisposal": sum(asset.disposal_cents for asset in asset_years),
    }


def itemize_allowances(business: Business, home_office_day_count: int, year: int) -> dict[LineKey, int]:
    return {
        "perDiem": calculate_per_diems(business),
        "homeOffice": calculate_home_office_allowance(home_office_day_count),
        "privateCar": calculate_private_car_allowance(business),
        "premisesCommute": calculate_premises_commute(business, year),
    }


def list_lines(keys: tuple[LineKey, ...], amounts: Amounts, non_deductible_amounts: Amounts) -> list[StatementLine]:
    return [
        StatementLine(key=key, amount_cents=amounts[key], non_deductible_cents=non_deductible_amounts[key])
        for key in keys
        if amounts[key] or non_deductible_amounts[key]
    ]


def calculate_month(sums: list[BookingSum], vat: VatAnswers, month: int) -> MonthTotals:
    month_sums = [total for total in sums if total.key.month == month]
    return MonthTotals(
        revenue_cents=itemize_revenue(month_sums, vat).total(),
        expense_cents=itemize_paid_expenses(month_sums, vat)[0].total(),
    )


def calculate_statement(
    business: Business, sums: list[BookingSum], vat: VatAnswers, home_office_day_count: int, year: int
) -> IncomeSurplusStatement:
    year_sums = [total for total in sums if total.key.month]
    asset_years = calculate_asset_years(business, year)
    revenue = itemize_revenue(year_sums, vat)
    expenses, non_deductible_amounts = itemize_paid_expenses(year_sums, vat)
    expenses.update(itemize_assets(list(asset_years.values())))
    expenses.update(itemize_allowances(business, home_office_day_count, year))
    has_months = business.record_keeping == "transactions"
    return IncomeSurplusStatement(
        revenue_cents=revenue.total(),
        expense_cents=expenses.total(),
        profit_cents=revenue.total() - expenses.total(),
        interest_cents=expenses["interest"],
        home_office_day_count=home_office_day_count,
        revenue_lines=list_lines(get_args(RevenueLineKey), revenue, Amounts()),
        expense_lines=list_lines(get_args(ExpenseLineKey), expenses, non_deductible_amounts),
        withdrawal_cents=business.withdrawal_cents or 0,
        # Using a private car for the business is a contribution in kind.
        contribution_cents=(business.contribution_cents or 0) + expenses["privateCar"],
        asset_years=asset_years,
        months=[calculate_month(year_sums, vat, month) for month in range(1, 13)] if has_months else [],
        transaction_count=sum(total.row_count for total in sums),
        notices=list_notices(business, year_sums, vat, year),
    )
