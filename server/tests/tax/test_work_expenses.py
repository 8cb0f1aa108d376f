"""Expected values follow from §§ 7, 9 and 9a EStG by the arithmetic in each comment."""

import pytest

from tests.factories import calculate_document, create_document

# 30 km × 220 days in 2025: (20 × 0.30 + 10 × 0.38) × 220 = 2,156.
COMMUTE = {"distanceKm": 30, "dayCount": 220, "usesCar": True}
# 80 km × 220 days in 2025: (20 × 0.30 + 60 × 0.38) × 220 = 6,336.
LONG_COMMUTE = {"distanceKm": 80, "dayCount": 220}


def calculate_work_expense_cents(year=2025, employment=None, **taxpayer):
    return calculate_document(create_document(employment, **taxpayer), year).work_expense_cents


def calculate_equipment_cents(**expense):
    work_expenses = {"item": {"category": "equipment", **expense}}
    return calculate_work_expense_cents(commutes={"c": COMMUTE}, workExpenses=work_expenses) - 2_156_00


def test_expenses_below_allowance_change_nothing():
    assert calculate_work_expense_cents(homeOfficeDayCount=100) == 1_230_00


def test_allowance_is_limited_to_wage():
    assert calculate_work_expense_cents(employment={"grossWageCents": 800_00}) == 800_00


def test_allowance_is_granted_once_for_several_employers():
    employments = {"a": {"grossWageCents": 20_000_00}, "b": {"grossWageCents": 9_000_00}}
    assert calculate_work_expense_cents(employments=employments) == 1_230_00


def test_commute_without_car_is_capped():
    assert calculate_work_expense_cents(commutes={"c": LONG_COMMUTE | {"usesCar": False}}) == 4_500_00


def test_commute_by_car_is_not_capped():
    assert calculate_work_expense_cents(commutes={"c": LONG_COMMUTE | {"usesCar": True}}) == 6_336_00


def test_tickets_replace_lower_commute_allowance():
    assert calculate_work_expense_cents(commutes={"c": LONG_COMMUTE | {"ticketCents": 4_899_10}}) == 4_900_00


def test_employer_subsidies_reduce_commute_allowance():
    employment = {
        "grossWageCents": 50_000_00,
        "taxFreeCommuteSubsidyCents": 500_00,
        "flatTaxedCommuteSubsidyCents": 100_00,
    }
    assert calculate_work_expense_cents(employment=employment, commutes={"c": COMMUTE}) == 2_156_00 - 600_00


def test_commute_subsidy_does_not_reduce_other_expenses():
    employment = {"grossWageCents": 50_000_00, "taxFreeCommuteSubsidyCents": 588_00}
    assert calculate_work_expense_cents(employment=employment, homeOfficeDayCount=210) == 1_260_00


def test_union_fee_is_within_allowance_until_2025():
    union_fee = {"category": "union", "amountCents": 300_00}
    assert calculate_work_expense_cents(2025, workExpenses={"u": union_fee}) == 1_230_00


def test_union_fee_is_added_to_allowance_from_2026():
    union_fee = {"category": "union", "amountCents": 300_00}
    assert calculate_work_expense_cents(2026, workExpenses={"u": union_fee}) == 1_530_00


def test_equipment_at_low_value_limit_is_deducted_at_once():
    assert calculate_equipment_cents(amountCents=952_00, equipmentKind="furniture") == 952_00


def test_computer_is_deducted_at_once_at_any_price():
    assert calculate_equipment_cents(amountCents=3_000_00, equipmentKind="computer") == 3_000_00


def test_furniture_is_depreciated_from_month_of_purchase():
    # 1,560 / 13 years × 3 months / 12 = 30.
    assert (
        calculate_equipment_cents(amountCents=1_560_00, equipmentKind="furniture", purchaseDate="2025-10-31") == 30_00
    )


def test_last_year_of_depreciation_takes_remaining_months():
    # Bought in April 2020 with 5 years: January to March 2025 remain. 1,200 / 60 × 3 = 60.
    assert calculate_equipment_cents(amountCents=1_200_00, equipmentKind="phone", purchaseDate="2020-04-15") == 60_00


def test_low_value_limit_applies_before_work_share():
    # 1,200 / 5 years × 50% = 120, although half the price is below 952.
    expense = {"amountCents": 1_200_00, "equipmentKind": "phone", "purchaseDate": "2025-01-02", "workSharePercent": 50}
    assert calculate_equipment_cents(**expense) == 120_00


@pytest.mark.parametrize(("distance_km", "expected_cents"), [(70, 5_500_00), (100, 7_008_00)])
def test_park_and_ride_caps_only_part_without_car(distance_km, expected_cents):
    # 30 km by car: 30 × 0.38 × 220 = 2,508. The other 40 km give 2,992, and 70 km give 5,500, capped at 4,500.
    commute = {"distanceKm": distance_km, "carDistanceKm": 30, "dayCount": 220}
    assert calculate_work_expense_cents(commutes={"c": commute}) == expected_cents


def test_cap_without_car_applies_once_for_all_commutes():
    half_year = LONG_COMMUTE | {"dayCount": 110}
    assert calculate_work_expense_cents(commutes={"a": half_year, "b": half_year}) == 4_500_00


@pytest.mark.parametrize(
    ("degree", "marks", "expected_cents"),
    [(60, [], 2_156_00), (70, [], 3_960_00), (40, ["walking"], 2_156_00), (50, ["walking"], 3_960_00)],
)
def test_disabled_commuter_deducts_kilometres_driven(degree, marks, expected_cents):
    # 2 × 30 km × 0.30 × 220.
    taxpayer = {"disabilityDegree": degree, "disabilityMarks": marks, "commutes": {"c": COMMUTE}}
    assert calculate_work_expense_cents(**taxpayer) == expected_cents


@pytest.mark.parametrize(("ticket_cents", "expected_cents"), [(2_880_00, 5_922_00), (5_000_00, 7_244_00)])
def test_disabled_commuter_takes_either_allowance_or_actual_costs(ticket_cents, expected_cents):
    # BMF letter of 18 November 2021, example 12, at the rates of 2025. BFH VI R 77/06 forbids a combination.
    # Allowance: 17 × 0.38 × 220 + 4,500 = 5,921.20.
    # Actual costs: 2 × 17 × 0.30 × 220 = 2,244, and the tickets.
    commute = {"distanceKm": 99, "carDistanceKm": 17, "dayCount": 220, "ticketCents": ticket_cents}
    actual_cents = calculate_work_expense_cents(disabilityDegree=90, commutes={"c": commute})
    assert actual_cents == expected_cents


def test_tickets_are_rounded_up_per_commute():
    commute = {"distanceKm": 2, "dayCount": 100, "ticketCents": 700_10}
    assert calculate_work_expense_cents(commutes={"a": commute, "b": commute}) == 2 * 701_00
