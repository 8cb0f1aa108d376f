"""Turns typed yearly totals into the sums that transactions give, so that the statements have one input."""

from typing import get_args

from erstatto.bookkeeping.categories import Category, VatTreatment
from erstatto.bookkeeping.sums import VAT_PERCENTS, BookingSum, SumKey
from erstatto.tax.answers.business import Business, ExpenseTotals, SalesTotals, TotalCategory
from erstatto.tax.money import divide_rounded

# A total has no date. Any month puts it on the statement.
TOTALS_MONTH = 12


def create_sum(category: Category, net_cents: int | None, vat_treatment: VatTreatment = "none") -> BookingSum:
    vat_cents = divide_rounded((net_cents or 0) * VAT_PERCENTS.get(vat_treatment, 0), 100)
    key = SumKey(category, vat_treatment, TOTALS_MONTH, is_in_vat_year=True, gift_size="within")
    return BookingSum(key=key, gross_cents=(net_cents or 0) + vat_cents, vat_cents=vat_cents)


def create_input_vat_sum(vat_cents: int) -> BookingSum:
    key = SumKey("otherExpense", "standard", TOTALS_MONTH, is_in_vat_year=True, gift_size="within")
    return BookingSum(key=key, gross_cents=vat_cents, vat_cents=vat_cents)


def create_reverse_charge_sum(price_cents: int, vat_treatment: VatTreatment) -> BookingSum:
    """The price is among the typed expenses already, so the sum has no month on the statement."""
    key = SumKey("otherExpense", vat_treatment, month=None, is_in_vat_year=True, gift_size="within")
    return BookingSum(key=key, paid_cents=price_cents, gross_cents=price_cents)


def has_typed_totals(business: Business, charges_vat: bool) -> bool:
    sales_cents = (business.sales or SalesTotals()).standard_cents if charges_vat else business.revenue_cents
    return sales_cents is not None and business.expense_cents is not None


def list_taxable_sums(business: Business) -> list[BookingSum]:
    sales = business.sales or SalesTotals()
    return [
        create_sum("sales", sales.standard_cents, "standard"),
        create_sum("sales", sales.reduced_cents, "reduced"),
        create_sum("sales", sales.exempt_cents),
        create_sum("sales", sales.eu_business_cents, "euBusiness"),
        create_sum("sales", sales.non_eu_business_cents, "nonEuBusiness"),
        create_sum("assetSale", business.asset_sale_cents, "standard"),
        create_input_vat_sum(business.input_vat_cents or 0),
    ]


def list_untaxed_sums(business: Business) -> list[BookingSum]:
    """A small business reports no sales by treatment, so one that is outside the turnover serves all excluded sales."""
    excluded_cents = min(business.excluded_sales_cents or 0, business.revenue_cents or 0)
    return [
        create_sum("sales", (business.revenue_cents or 0) - excluded_cents),
        create_sum("sales", excluded_cents, "nonEuBusiness"),
        create_sum("assetSale", business.asset_sale_cents),
    ]


def list_typed_sums(business: Business, charges_vat: bool) -> list[BookingSum]:
    expenses = (business.expenses or ExpenseTotals()).model_dump()
    return [
        *(list_taxable_sums(business) if charges_vat else list_untaxed_sums(business)),
        create_sum("otherRevenue", business.other_revenue_cents),
        create_sum("vatRefund", business.vat_refund_cents),
        *(create_sum(category, expenses[f"{category}Cents"]) for category in get_args(TotalCategory)),
        create_sum("otherExpense", business.expense_cents),
        create_sum("vatPayment", business.vat_payment_cents),
        create_reverse_charge_sum(business.eu_purchase_cents or 0, "euBusiness"),
        create_reverse_charge_sum(business.non_eu_purchase_cents or 0, "nonEuBusiness"),
    ]
