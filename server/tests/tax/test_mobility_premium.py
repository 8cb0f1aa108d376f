"""§§ 101 and 105 EStG."""

import pytest

from tests.factories import calculate_line, create_couple_document, create_earner, create_items

# 150 days × 40 km: 900 for the first 20 km and 1,140 for the rest.
COMMUTES = create_items({"distanceKm": 40, "dayCount": 150, "usesCar": True})


@pytest.mark.parametrize(
    ("taxable_cents", "expected_cents"),
    [(9_000_00, 113_40), (11_284_00, 70_00), (11_712_00, 10_08), (11_713_00, 0), (11_784_00, 0)],
)
def test_premium_is_limited_to_shortfall_below_basic_allowance(taxable_cents, expected_cents):
    # Haufe HI2540356 for 9,000: 14% of 2,040 - 1,230. The others: 14% of 500, 72 and 71, with a minimum of 10.
    document = {"taxpayer": create_earner(taxable_cents + 2_076_00, commutes=COMMUTES)}
    assert calculate_line("mobilityPremium", document, 2024) == expected_cents


@pytest.mark.parametrize("year", [2025, 2026])
def test_premium_counts_only_from_21st_kilometre(year):
    # 14% of 1,140.
    document = {"taxpayer": create_earner(10_000_00, commutes=COMMUTES, homeOfficeDayCount=70)}
    assert calculate_line("mobilityPremium", document, year) == 159_60


@pytest.mark.parametrize(("spouse_wage_cents", "expected_cents"), [(10_000_00, 113_40), (40_000_00, 0)])
def test_spouses_compare_joint_income_with_doubled_allowance(spouse_wage_cents, expected_cents):
    document = create_couple_document(create_earner(10_000_00, commutes=COMMUTES), create_earner(spouse_wage_cents))
    assert calculate_line("mobilityPremium", document) == expected_cents


def test_premium_needs_actual_expenses_above_employee_allowance():
    # § 101 sentence 3 EStG: 25 km × 0.38 × 90 days and the fee of 300 are 1,155, which is below 1,230.
    taxpayer = create_earner(
        10_000_00,
        commutes=create_items({"distanceKm": 25, "dayCount": 90}),
        workExpenses=create_items({"category": "union", "amountCents": 300_00}),
    )
    assert calculate_line("mobilityPremium", {"taxpayer": taxpayer}, 2026) == 0
