"""§§ 4 (3) and (5), 9b and 11 EStG."""

import pytest

from tests.bookkeeping.factories import REGULAR, SMALL_BUSINESS, create_booking, derive_statement, get_lines

SALE = create_booking("sales", 1_190_00, "standard")


def create_gift(gross_cents, **attributes):
    return create_booking("gifts", -gross_cents, "standard", **attributes)


def test_vat_received_is_revenue():
    statement = derive_statement(REGULAR, SALE, create_booking("sales", 107_00, "reduced"))
    assert get_lines(statement) == {"taxableSales": 1_100_00, "vatReceived": 197_00}


def test_vat_settled_with_tax_office_counts_when_paid():
    statement = derive_statement(REGULAR, create_booking("vatPayment", -500_00), create_booking("vatRefund", 80_00))
    assert statement.profit_cents == -420_00


def test_rounding_error_does_not_accumulate_over_many_small_sales():
    # 1,190 × 0.99 holds 188.10 of VAT, whereas 1,190 × 0.16 is 190.40.
    statement = derive_statement(REGULAR, *[create_booking("sales", 99, "standard")] * 1_190)
    assert get_lines(statement)["vatReceived"] == 188_10


def test_small_business_records_purchase_gross():
    # nicolettas-muggelbude/RechnungsFee#397
    statement = derive_statement(SMALL_BUSINESS, create_booking("supplies", -119_00, "standard"))
    assert get_lines(statement) == {"supplies": 119_00}


def test_small_business_sale_includes_no_vat():
    assert get_lines(derive_statement(SMALL_BUSINESS, SALE)) == {"smallBusinessSales": 1_190_00}


def test_meal_limit_does_not_reduce_input_vat():
    # nicolettas-muggelbude/RechnungsFee#214
    statement = derive_statement(REGULAR, create_booking("meals", -119_00, "standard"))
    assert get_lines(statement) == {"meals": 70_00, "inputVat": 19_00}


def test_meal_of_small_business_is_limited_with_its_vat():
    [line] = derive_statement(SMALL_BUSINESS, create_booking("meals", -119_00, "standard")).expense_lines
    assert (line.amount_cents, line.non_deductible_cents) == (83_30, 35_70)


@pytest.mark.parametrize("vat", [REGULAR, SMALL_BUSINESS])
def test_reverse_charge_purchase_lowers_profit_by_its_price(vat):
    # nicolettas-muggelbude/RechnungsFee#307
    assert derive_statement(vat, create_booking("software", -100_00, "euBusiness")).profit_cents == -100_00


def test_business_share_applies_to_cost_and_input_vat():
    statement = derive_statement(REGULAR, create_booking("phone", -59_50, "standard", business_share_percent=60))
    assert get_lines(statement) == {"phone": 30_00, "inputVat": 5_70}


def test_refund_cancels_its_purchase():
    bookings = [create_booking("goods", cents, "standard", business_share_percent=50) for cents in (-10_01, 10_01)]
    assert get_lines(derive_statement(REGULAR, *bookings)) == {}


@pytest.mark.parametrize("category", ["private", "neutral"])
def test_row_that_is_neither_revenue_nor_expense_does_not_count(category):
    statement = derive_statement(REGULAR, SALE, create_booking(category, -500_00))
    assert (statement.profit_cents, statement.transaction_count) == (1_190_00, 1)


@pytest.mark.parametrize(
    ("vat", "expected_lines"), [(REGULAR, {"gifts": 34_00, "inputVat": 6_46}), (SMALL_BUSINESS, {"gifts": 0})]
)
def test_gift_limit_is_net_only_with_input_vat(vat, expected_lines):
    # The example of H 9b EStH: 40.46 including 6.46 of VAT, against a limit of 35.
    gift = create_gift(40_46, booking_date="2023-06-15")
    assert get_lines(derive_statement(vat, gift, year=2023)) == expected_lines


@pytest.mark.parametrize(("gross_cents", "expected_cents"), [(59_50, 59_50), (59_52, 0)])
def test_gift_above_50_euros_loses_cost_and_input_vat(gross_cents, expected_cents):
    assert derive_statement(REGULAR, create_gift(gross_cents)).expense_cents == expected_cents


def test_refund_of_gift_above_limit_is_no_income():
    # § 4 (5) no. 1 EStG kept the gift out of the profit.
    assert derive_statement(REGULAR, create_gift(119_00), create_gift(-119_00)).profit_cents == 0


def test_gifts_for_one_recipient_add_up():
    gifts = [create_gift(30_00, gift_recipient=name) for name in ("Anna Berg", " anna  BERG", "Jo Roth")]
    [line] = derive_statement(SMALL_BUSINESS, *gifts).expense_lines
    assert (line.amount_cents, line.non_deductible_cents) == (30_00, 60_00)


def test_gift_for_several_recipients_is_divided():
    assert derive_statement(SMALL_BUSINESS, create_gift(500_00, gift_recipient_count=10)).expense_cents == 500_00


@pytest.mark.parametrize(
    ("booking_date", "is_for_adjacent_year", "expected_cents"),
    [
        ("2026-01-10", True, 300_00),
        ("2026-01-10", False, 0),
        ("2024-12-28", True, 300_00),
        ("2025-01-05", True, 0),
        ("2025-12-28", True, 0),
        ("2025-12-28", False, 300_00),
    ],
)
def test_ten_day_rule_moves_recurring_payment(booking_date, is_for_adjacent_year, expected_cents):
    payment = create_booking("vatPayment", -300_00, "none", booking_date, is_for_adjacent_year=is_for_adjacent_year)
    assert derive_statement(REGULAR, SALE, payment).expense_cents == expected_cents


def test_months_add_up_to_paid_amounts():
    rent = create_booking("rent", -400_00, "none", "2026-01-03", is_for_adjacent_year=True)
    months = derive_statement(REGULAR, SALE, rent).months
    assert [(month.revenue_cents, month.expense_cents) for month in months] == [
        *[(0, 0)] * 5,
        (1_190_00, 0),
        *[(0, 0)] * 5,
        (0, 400_00),
    ]


def test_private_car_is_expense_and_contribution():
    statement = derive_statement(REGULAR, SALE, topics=["privateCar"], drivenKm=1_234)
    assert (get_lines(statement)["privateCar"], statement.contribution_cents) == (370_20, 370_20)


def test_trip_days_give_per_diems():
    statement = derive_statement(REGULAR, SALE, topics=["tripDays"], partialTripDayCount=4, fullTripDayCount=3)
    assert get_lines(statement)["perDiem"] == 4 * 14_00 + 3 * 28_00


@pytest.mark.parametrize(("uses_car", "expected_cents"), [(True, 5_760_00), (False, 4_500_00)])
def test_commute_to_premises_is_capped_without_car(uses_car, expected_cents):
    # (20 × 0.30 + 60 × 0.38) × 200
    commute = {"commuteDistanceKm": 80, "commuteDayCount": 200, "commutesByCar": uses_car}
    statement = derive_statement(REGULAR, SALE, topics=["premisesCommute"], **commute)
    assert get_lines(statement)["premisesCommute"] == expected_cents


def test_answer_of_deselected_topic_does_not_count():
    assert derive_statement(REGULAR, SALE, topics=[], drivenKm=1_000).expense_cents == 0


@pytest.mark.parametrize(
    ("booking", "expected_notices"),
    [
        (create_booking("lowValueAssets", -952_00, "standard"), []),
        (create_booking("lowValueAssets", -952_01, "standard"), ["largeLowValueAsset"]),
        (create_booking("assetPurchase", -2_380_00, "standard"), ["unregisteredAsset"]),
        (create_booking("sales", 500_00, "none"), ["mixedExemptSales"]),
    ],
)
def test_notices_name_implausible_entries(booking, expected_notices):
    assert derive_statement(REGULAR, booking).notices == expected_notices


@pytest.mark.parametrize(
    ("payments", "expected_notices"),
    [
        ([("2025-01-08", False), ("2026-01-08", True)], ["vatPaidInJanuary"]),
        ([("2025-01-14", False), ("2026-01-08", True)], ["vatPaidInJanuary"]),
        ([("2025-01-08", True), ("2025-10-10", False)], ["lastVatPaymentMissing"]),
        ([("2025-01-08", True), ("2025-10-10", False), ("2026-01-08", True)], []),
    ],
)
def test_notices_name_vat_payments_around_new_year(payments, expected_notices):
    # § 11 (2) EStG: the advance payment due on 10 January belongs to the old year, also if it is debited later.
    bookings = [
        create_booking("vatPayment", -900_00, "none", booking_date, is_for_adjacent_year=is_for_adjacent_year)
        for booking_date, is_for_adjacent_year in payments
    ]
    assert derive_statement(REGULAR, *bookings).notices == expected_notices


def test_typed_vat_payment_gives_no_notice():
    totals = {"recordKeeping": "totals", "sales": {"standardCents": 0}, "expenseCents": 0, "vatPaymentCents": 900_00}
    assert derive_statement(REGULAR, **totals).notices == []
