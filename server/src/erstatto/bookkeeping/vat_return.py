"""The annual VAT return of one person, from the sums of all their businesses."""

from erstatto.bookkeeping.categories import VatTreatment
from erstatto.bookkeeping.sums import BookingSum, calculate_included_vat, is_deductible, is_revenue, sum_gross
from erstatto.tax import statutory_values as law
from erstatto.tax.answers.business import VatAnswers
from erstatto.tax.answers.statements import TaxedAmount, VatReturn
from erstatto.tax.money import divide_rounded, floor_to_euro, sum_cents

FOREIGN_TREATMENTS: tuple[VatTreatment, ...] = ("euBusiness", "nonEuBusiness")


def truncate_to_euro(cents: int) -> int:
    """The form takes a tax base without its cents. The tax is still that of the exact base."""
    return floor_to_euro(cents) if cents >= 0 else -floor_to_euro(-cents)


def subtract_opening(closing_cents: int | None, opening_cents: int | None) -> int:
    return (closing_cents or 0) - (opening_cents or 0)


def calculate_sales(sums: list[BookingSum], vat_treatment: VatTreatment, unpaid_change_cents: int) -> TaxedAmount:
    """unpaid_change_cents turns the payments received into the invoices issued, for the accrual method."""
    received_cents = sum_gross(sums, "sales", vat_treatment) + sum_gross(sums, "assetSale", vat_treatment)
    gross_cents = received_cents + unpaid_change_cents
    vat_cents = calculate_included_vat(gross_cents, vat_treatment)
    return TaxedAmount(base_cents=truncate_to_euro(gross_cents - vat_cents), vat_cents=vat_cents)


def calculate_reverse_charge_vat(price_cents: int) -> int:
    return divide_rounded(price_cents * law.STANDARD_VAT_PERCENT, 100)


def list_purchases(sums: list[BookingSum], vat_treatment: VatTreatment) -> list[BookingSum]:
    return [total for total in sums if not is_revenue(total) and total.key.vat_treatment == vat_treatment]


def calculate_purchases(sums: list[BookingSum], vat_treatment: VatTreatment) -> TaxedAmount:
    """§ 13b (5) UStG: the recipient owes the VAT on the private share too."""
    price_cents = sum(total.paid_cents for total in list_purchases(sums, vat_treatment))
    return TaxedAmount(base_cents=truncate_to_euro(price_cents), vat_cents=calculate_reverse_charge_vat(price_cents))


def calculate_input_vat(sums: list[BookingSum], vat: VatAnswers) -> int:
    """§ 15 (1) no. 1 UStG: it arises with the invoice, not with the payment."""
    paid_cents = sum(total.vat_cents for total in sums if not is_revenue(total) and is_deductible(total, True))
    return paid_cents + subtract_opening(vat.closing_input_vat_cents, vat.opening_input_vat_cents)


def calculate_regular_lines(sums: list[BookingSum], vat: VatAnswers) -> VatReturn:
    """Return the lines that only an owner who charges VAT fills in."""
    standard_change_cents = subtract_opening(vat.closing_standard_cents, vat.opening_standard_cents)
    reduced_change_cents = subtract_opening(vat.closing_reduced_cents, vat.opening_reduced_cents)
    return VatReturn(
        standard_sales=calculate_sales(sums, "standard", standard_change_cents),
        reduced_sales=calculate_sales(sums, "reduced", reduced_change_cents),
        exempt_sales_cents=calculate_sales(sums, "none", 0).base_cents,
        eu_business_sales_cents=calculate_sales(sums, "euBusiness", 0).base_cents,
        non_eu_business_sales_cents=calculate_sales(sums, "nonEuBusiness", 0).base_cents,
        input_vat_cents=calculate_input_vat(sums, vat),
        reverse_charge_input_vat_cents=sum(
            calculate_reverse_charge_vat(sum(total.gross_cents for total in list_purchases(sums, vat_treatment)))
            for vat_treatment in FOREIGN_TREATMENTS
        ),
    )


def calculate_vat_return(sums: list[BookingSum], vat: VatAnswers) -> VatReturn:
    """sums are those of the VAT year. vat must be without hidden answers."""
    lines = calculate_regular_lines(sums, vat) if vat.charges_vat else VatReturn()
    if vat.status == "exempt":
        lines.exempt_sales_cents = truncate_to_euro(sum_gross(sums, "sales"))
    lines.eu_purchases = calculate_purchases(sums, "euBusiness")
    lines.non_eu_purchases = calculate_purchases(sums, "nonEuBusiness")

    taxed_amounts = (lines.standard_sales, lines.reduced_sales, lines.eu_purchases, lines.non_eu_purchases)
    deducted_cents = sum_cents(lines.input_vat_cents, lines.reverse_charge_input_vat_cents)
    lines.annual_vat_cents = sum(amount.vat_cents for amount in taxed_amounts) - deducted_cents
    lines.advance_payment_cents = (vat.advance_payment_cents or 0) - (vat.advance_refund_cents or 0)
    lines.balance_cents = lines.annual_vat_cents - lines.advance_payment_cents
    return lines
