import pytest

from erstatto.pricing.plans import PLANS, calculate_fee, list_selectable_plans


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
    assert calculate_fee(PLANS[plan_id], result_cents) == expected_cents


def test_standard_plan_is_hidden_from_business_filers():
    assert PLANS["standard"] not in list_selectable_plans("business", is_past_deadline=False)
