"""§§ 12, 13b, 15, 16 and 18 UStG."""

import pytest

from erstatto.tax.answers.statements import TaxedAmount
from tests.bookkeeping.factories import REGULAR, SMALL_BUSINESS, create_booking, derive_vat_return

SALE = create_booking("sales", 11_900_00, "standard")


def test_balance_is_output_vat_less_input_vat_and_advance_payments():
    vat_return = derive_vat_return(
        REGULAR | {"advancePaymentCents": 1_500_00, "advanceRefundCents": 100_00},
        SALE,
        create_booking("sales", 1_070_00, "reduced"),
        create_booking("goods", -2_380_00, "standard"),
    )
    assert vat_return.balance_cents == 1_900_00 + 70_00 - 380_00 - 1_400_00


def test_input_vat_above_output_vat_is_refunded():
    assert derive_vat_return(REGULAR, create_booking("assetPurchase", -5_950_00, "standard")).balance_cents == -950_00


def test_payment_to_tax_office_is_no_advance_payment_by_itself():
    # It may settle another year. What counts is what the advance returns declared.
    assert derive_vat_return(REGULAR, SALE, create_booking("vatPayment", -900_00)).balance_cents == 1_900_00


def test_base_is_rounded_down_after_tax_is_calculated():
    # 100.99 and 19% of it.
    vat_return = derive_vat_return(REGULAR, create_booking("sales", 120_18, "standard"))
    assert vat_return.standard_sales == TaxedAmount(base_cents=100_00, vat_cents=19_19)


def test_sale_of_asset_is_taxed():
    assert derive_vat_return(REGULAR, create_booking("assetSale", 595_00, "standard")).balance_cents == 95_00


def test_exempt_sales_and_services_abroad_are_reported_without_tax():
    amounts = {"none": 100_00, "euBusiness": 200_00, "nonEuBusiness": 300_00}
    vat_return = derive_vat_return(REGULAR, *(create_booking("sales", cents, key) for key, cents in amounts.items()))
    reported = (
        vat_return.exempt_sales_cents,
        vat_return.eu_business_sales_cents,
        vat_return.non_eu_business_sales_cents,
    )
    assert (reported, vat_return.balance_cents) == ((100_00, 200_00, 300_00), 0)


def test_reverse_charge_is_owed_and_deducted():
    vat_return = derive_vat_return(REGULAR, create_booking("software", -100_00, "euBusiness"))
    assert (vat_return.eu_purchases.vat_cents, vat_return.reverse_charge_input_vat_cents, vat_return.balance_cents) == (
        19_00,
        19_00,
        0,
    )


def test_reverse_charge_on_private_share_is_not_deducted():
    purchase = create_booking("software", -100_00, "nonEuBusiness", business_share_percent=60)
    assert derive_vat_return(REGULAR, purchase).balance_cents == 19_00 - 11_40


def test_small_business_owes_reverse_charge_without_deduction():
    purchases = [create_booking("advertising", -100_00, "euBusiness"), create_booking("goods", -119_00, "standard")]
    assert derive_vat_return(SMALL_BUSINESS, SALE, *purchases).balance_cents == 19_00


def test_small_business_deducts_advance_payments_on_reverse_charge():
    purchase = create_booking("advertising", -100_00, "euBusiness")
    assert derive_vat_return(SMALL_BUSINESS | {"advancePaymentCents": 10_00}, purchase).balance_cents == 9_00


def test_meal_gives_whole_input_vat():
    # nicolettas-muggelbude/RechnungsFee#214
    assert derive_vat_return(REGULAR, create_booking("meals", -119_00, "standard")).input_vat_cents == 19_00


@pytest.mark.parametrize(
    ("category", "share_percent", "expected_cents"),
    [("lowValueAssets", 9, 0), ("assetPurchase", 9, 0), ("lowValueAssets", 10, 9_50), ("phone", 9, 8_55)],
)
def test_only_equipment_used_below_10_percent_gives_no_input_vat(category, share_percent, expected_cents):
    purchase = create_booking(category, -595_00, "standard", business_share_percent=share_percent)
    assert derive_vat_return(REGULAR, purchase).input_vat_cents == expected_cents


def test_gift_above_limit_gives_no_input_vat():
    assert derive_vat_return(REGULAR, create_booking("gifts", -119_00, "standard")).input_vat_cents == 0


def test_ten_day_rule_does_not_move_vat():
    for_previous_year = create_booking("sales", 119_00, "standard", "2025-01-05", is_for_adjacent_year=True)
    paid_next_year = create_booking("sales", 238_00, "standard", "2026-01-05", is_for_adjacent_year=True)
    assert derive_vat_return(REGULAR, for_previous_year, paid_next_year).balance_cents == 19_00


def test_accrual_method_taxes_invoices_instead_of_payments():
    vat = REGULAR | {"method": "accrual", "openingStandardCents": 1_190_00, "closingStandardCents": 3_570_00}
    assert derive_vat_return(vat, SALE).standard_sales == TaxedAmount(base_cents=12_000_00, vat_cents=2_280_00)


def test_cash_method_ignores_unpaid_sales():
    assert derive_vat_return(REGULAR | {"closingStandardCents": 3_570_00}, SALE).balance_cents == 1_900_00


def test_input_vat_follows_invoice_date():
    vat = REGULAR | {"openingInputVatCents": 19_00, "closingInputVatCents": 57_00}
    assert derive_vat_return(vat, create_booking("goods", -119_00, "standard")).input_vat_cents == 57_00
