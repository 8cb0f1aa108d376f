"""§ 11 GewStG and § 35 EStG."""

import pytest

from tests.factories import calculate_document, calculate_line, create_couple_document, create_earner, create_items


def create_trade(profit_cents, rate_percent=400):
    return {"kind": "trade", "revenueCents": profit_cents, "tradeTaxRatePercent": rate_percent}


def create_trader(*businesses, **person):
    return {"taxpayer": {"businesses": create_items(*businesses), **person}}


@pytest.mark.parametrize(
    ("profit_cents", "rate_percent", "expected_cents"),
    [
        (24_599_00, 400, 0),
        (24_600_00, 400, 12_00),  # 3.50 becomes 3
        (40_070_00, 450, 2_439_00),  # 15,500 × 3.5% becomes 542
        (50_099_00, 400, 3_568_00),  # nicolettas-muggelbude/RechnungsFee#183: 25,500 × 3.5% becomes 892
    ],
)
def test_trade_income_is_rounded_down_to_100_before_allowance(profit_cents, rate_percent, expected_cents):
    assert calculate_document(create_trader(create_trade(profit_cents, rate_percent))).trade_tax_cents == expected_cents


def test_freelancer_owes_no_trade_tax():
    assert calculate_document(create_trader({"kind": "selfEmployed", "revenueCents": 90_000_00})).trade_tax_cents == 0


def test_allowance_applies_per_trade():
    assert calculate_document(create_trader(create_trade(20_000_00), create_trade(20_000_00))).trade_tax_cents == 0


@pytest.mark.parametrize(("rate_percent", "expected_cents"), [(450, 2_168_00), (300, 1_626_00)])
def test_credit_is_four_base_amounts_and_at_most_trade_tax(rate_percent, expected_cents):
    # The base amount is 542.
    assert calculate_line("taxCredits", create_trader(create_trade(40_070_00, rate_percent))) == expected_cents


def test_credit_is_limited_to_tax_on_trade_income():
    # 60,000 + 60,000 - 79,928 - 72 is taxed at 3,278, half of it on the trade. Four base amounts are 4,968.
    spouse = create_earner(61_230_00, rentals=create_items({"interestCents": 79_928_00}))
    document = create_couple_document({"businesses": create_items(create_trade(60_000_00))}, spouse)
    assert calculate_line("taxCredits", document) == 1_639_00


def test_credit_does_not_lower_church_tax():
    # § 51a (2) sentence 3 EStG: 7,320 × 9%.
    assert calculate_document(create_trader(create_trade(40_036_00), religion="catholic")).church_tax_cents == 658_80


def test_credit_lowers_soli():
    # The tax on 100,000 is 31,088, less 4 × 2,642. (20,520 - 19,950) × 11.9%.
    assert calculate_document(create_trader(create_trade(100_036_00))).soli_cents == 67_83


def test_advance_payments_are_credited():
    # nicolettas-muggelbude/RechnungsFee#183: 8,000 + 100 - 7,320.
    document = create_trader({"kind": "selfEmployed", "revenueCents": 40_036_00})
    document["advanceTaxPayments"] = {"incomeTaxCents": 8_000_00, "soliCents": 100_00}
    assert calculate_document(document).result_cents == 780_00


def test_advance_church_tax_is_special_expense():
    document = create_trader(create_trade(40_036_00)) | {"advanceTaxPayments": {"churchTaxCents": 600_00}}
    assert calculate_line("specialExpenses", document) == 600_00
