import pytest

from erstatto.pricing.fees import FeeBasis, QuoteFactors, calculate_fee, calculate_included_vat
from erstatto.pricing.plans import PLANS


def calculate_quote(document_count=0, transaction_count=0, **factors):
    return calculate_fee(PLANS["bizPremium"], FeeBasis(0, QuoteFactors(**factors), document_count, transaction_count))


@pytest.mark.parametrize(
    ("plan_id", "result_cents", "expected_cents"),
    [
        ("standard", 2_000_00, 39_99),
        ("bizStandard", -500_00, 89_90),
        ("premium", 300_00, 99_00),
        ("premium", 2_000_00, 380_00),
        ("premium", 1_000_50, 190_10),
    ],
)
def test_fee_follows_price_table(plan_id, result_cents, expected_cents):
    assert calculate_fee(PLANS[plan_id], FeeBasis(result_cents, QuoteFactors())).total_cents == expected_cents


def test_minimum_fee_is_shown_as_share_plus_difference():
    lines = calculate_fee(PLANS["premium"], FeeBasis(300_00, QuoteFactors())).lines
    assert [(line.kind, line.amount_cents) for line in lines] == [("share", 57_00), ("minimum", 42_00)]


@pytest.mark.parametrize(("document_count", "expected_cents"), [(0, 219_00), (25, 219_00), (26, 229_00), (51, 239_00)])
def test_quote_rises_per_started_25_documents_above_25(document_count, expected_cents):
    assert calculate_quote(document_count=document_count).total_cents == expected_cents


@pytest.mark.parametrize(("transaction_count", "expected_cents"), [(100, 219_00), (101, 239_00), (300, 259_00)])
def test_quote_rises_per_started_100_transactions_above_100(transaction_count, expected_cents):
    assert calculate_quote(transaction_count=transaction_count).total_cents == expected_cents


@pytest.mark.parametrize(
    ("revenue_cents", "expected_cents"),
    [(50_000_00, 219_00), (50_000_01, 259_00), (100_000_01, 319_00), (250_000_01, 419_00)],
)
def test_quote_rises_with_highest_exceeded_revenue_threshold(revenue_cents, expected_cents):
    assert calculate_quote(revenue_cents=revenue_cents).total_cents == expected_cents


def test_quote_itemizes_each_complexity():
    lines = calculate_quote(complexities=["vatReturn", "rental"]).lines
    assert [(line.kind, line.amount_cents) for line in lines] == [
        ("base", 219_00),
        ("vatReturn", 40_00),
        ("rental", 40_00),
    ]


@pytest.mark.parametrize(("gross_cents", "expected_cents"), [(119_00, 19_00), (39_99, 6_38), (99_00, 15_81)])
def test_included_vat_is_19_of_119_parts(gross_cents, expected_cents):
    assert calculate_included_vat(gross_cents) == expected_cents
