"""The parts of the answers that the server derives with erstatto.bookkeeping. It discards what a client sends here.

The fields that a page of the catalog shows are optional, like any answer.
"""

from typing import Literal

from erstatto.tax.answers.value_types import Items, Options
from erstatto.tax.camel_model import CamelModel

# Both in the order of Anlage EÜR.
RevenueLineKey = Literal[
    "smallBusinessSales", "taxableSales", "exemptSales", "otherRevenue", "vatReceived", "vatRefund", "assetSale"
]
ExpenseLineKey = Literal[
    "goods",
    "subcontractors",
    "wages",
    "depreciation",
    "lowValueAssets",
    "assetDisposal",
    "rent",
    "phone",
    "accommodation",
    "training",
    "advice",
    "feesAndInsurance",
    "software",
    "supplies",
    "advertising",
    "interest",
    "inputVat",
    "vatPayment",
    "otherExpense",
    "gifts",
    "meals",
    "perDiem",
    "homeOffice",
    "transport",
    "privateCar",
    "premisesCommute",
]
LineKey = Literal[RevenueLineKey, ExpenseLineKey]
# Entries that are probably mistaken. They do not stop the filing.
StatementNotice = Literal[
    "largeLowValueAsset",
    "unregisteredAsset",
    "saleWithoutDisposal",
    "mixedExemptSales",
    "vatPaidInJanuary",
    "lastVatPaymentMissing",
]
VatStatusReason = Literal[
    "withinLimits",
    "firstYear",
    "aboveForecast",
    "exemptSalesOnly",
    "previousTurnoverAboveLimit",
    "turnoverAboveLimit",
    "regularTaxation",
    # No longer derived. Stored summaries of owners who charge VAT have this or one of the two limit reasons.
    "waived",
]


class StatementLine(CamelModel):
    key: LineKey
    amount_cents: int
    # Meals and gifts: the part that amount_cents leaves out.
    non_deductible_cents: int = 0


class MonthTotals(CamelModel):
    revenue_cents: int
    expense_cents: int


class AssetYear(CamelModel):
    """One row of Anlage AVEÜR. The opening value of an asset bought during the year is its cost."""

    useful_life_year_count: int
    is_low_value: bool
    opening_value_cents: int
    depreciation_cents: int
    disposal_cents: int
    closing_value_cents: int
    # The business share of depreciation_cents.
    deductible_cents: int


class IncomeSurplusStatement(CamelModel):
    """Einnahmenüberschussrechnung, § 4 (3) EStG."""

    revenue_cents: int | None = None
    expense_cents: int | None = None
    profit_cents: int | None = None
    # The line of that name, for the catalog's conditions.
    interest_cents: int = 0
    # The days that this business takes of its owner's yearly maximum.
    home_office_day_count: int = 0
    revenue_lines: Options[StatementLine] = []
    expense_lines: Options[StatementLine] = []
    withdrawal_cents: int = 0
    contribution_cents: int = 0
    asset_years: Items[AssetYear] = {}
    # What the transactions add to the statement, from January to December. Empty for typed totals.
    months: Options[MonthTotals] = []
    transaction_count: int = 0
    notices: Options[StatementNotice] = []


class TaxedAmount(CamelModel):
    """The form takes base_cents in whole euros."""

    base_cents: int = 0
    vat_cents: int = 0


class VatReturn(CamelModel):
    """Umsatzsteuererklärung, § 18 (3) UStG."""

    standard_sales: TaxedAmount = TaxedAmount()
    reduced_sales: TaxedAmount = TaxedAmount()
    exempt_sales_cents: int = 0
    eu_business_sales_cents: int = 0
    non_eu_business_sales_cents: int = 0
    eu_purchases: TaxedAmount = TaxedAmount()
    non_eu_purchases: TaxedAmount = TaxedAmount()
    input_vat_cents: int = 0
    reverse_charge_input_vat_cents: int = 0
    # The VAT of the year, less advance_payment_cents, is balance_cents. A negative balance is a refund.
    annual_vat_cents: int | None = None
    advance_payment_cents: int = 0
    balance_cents: int | None = None


class VatSummary(CamelModel):
    """A person's VAT status, and the return if one is due."""

    reason: VatStatusReason | None = None
    # The Gesamtumsatz of § 19 UStG, and the small-business limits for it and for that of the previous year.
    turnover_cents: int = 0
    limit_cents: int = 0
    previous_limit_cents: int = 0
    # The user charged no VAT although the small-business rule had ended.
    block_reason: Literal["smallBusinessLimit"] | None = None
    vat_return: VatReturn | None = None
