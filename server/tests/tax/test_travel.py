"""§ 9 (1) nos. 4a, 5 and 5b and § 9 (4a) EStG. Examples are those of the BMF letter of 25 November 2020."""

import pytest

from tests.factories import calculate_document, create_document

THREE_DAY_TRIP = {"travelDayCount": 2, "fullDayCount": 1, "breakfastCount": 2, "mealCount": 2}


def calculate_expense_cents(year=2025, lines=None, **taxpayer):
    """Without a wage, no employee allowance hides the amount."""
    document = create_document({"grossWageCents": 0, **(lines or {})}, **taxpayer)
    return calculate_document(document, year).work_expense_cents


@pytest.mark.parametrize(
    ("trips", "expected_cents"),
    [
        (THREE_DAY_TRIP, 23_00),  # example 50: 22.40
        ({"partialDayCount": 1, "mealCount": 1}, 3_00),  # example 53: 2.80
        ({"partialDayCount": 1, "mealCount": 2}, 0),  # example 51
    ],
)
def test_provided_meals_reduce_per_diems(trips, expected_cents):
    assert calculate_expense_cents(businessTrips=trips) == expected_cents


@pytest.mark.parametrize(("subsidy_cents", "expected_cents"), [(12_00, 11_00), (56_00, 0)])
def test_tax_free_meal_subsidy_reduces_per_diems(subsidy_cents, expected_cents):
    # Example 54: 22.40 - 12.00 = 10.40.
    lines = {"mealSubsidyCents": subsidy_cents}
    assert calculate_expense_cents(lines=lines, businessTrips=THREE_DAY_TRIP) == expected_cents


def test_trip_costs_are_kilometres_and_receipts_less_reimbursement():
    # 1,000 × 0.30 + 400 - 150. The commuting rate of 2026 does not apply.
    trips = {"drivenKm": 1_000, "costCents": 400_00, "reimbursedCents": 150_00}
    assert calculate_expense_cents(2026, businessTrips=trips) == 550_00


@pytest.mark.parametrize(("year", "expected_cents"), [(2023, 800_00), (2024, 900_00)])
def test_night_in_vehicle_has_flat_rate(year, expected_cents):
    assert calculate_expense_cents(year, businessTrips={"vehicleNightCount": 100}) == expected_cents


@pytest.mark.parametrize(
    ("month_count", "lodging_cents", "expected_cents"),
    [(12, 12_060_00, 12_000_00), (12, 6_600_00, 6_600_00), (5, 6_000_00, 5_000_00)],
)
def test_second_home_is_capped_at_1000_a_month(month_count, lodging_cents, expected_cents):
    # Example 64: 6 × 990 + 6 × 1,020. Example 63: half of 1,100 a month.
    second_home = {"monthCount": month_count, "lodgingCents": lodging_cents}
    assert calculate_expense_cents(doubleHousehold=second_home) == expected_cents


def test_furniture_is_outside_lodging_cap():
    second_home = {"lodgingCents": 13_000_00, "furnitureCents": 2_000_00}
    assert calculate_expense_cents(doubleHousehold=second_home) == 14_000_00


def test_trips_home_are_outside_commute_cap():
    # (20 × 0.30 + 380 × 0.38) × 45.
    assert calculate_expense_cents(doubleHousehold={"distanceKm": 400, "tripCount": 45}) == 6_768_00


def test_employer_subsidy_reduces_double_household():
    # 6,000 + 10 × 14 + 20 × 28 - 2,000.
    second_home = {"lodgingCents": 6_000_00, "travelDayCount": 10, "fullDayCount": 20}
    lines = {"doubleHouseholdSubsidyCents": 2_000_00}
    assert calculate_expense_cents(lines=lines, doubleHousehold=second_home) == 4_700_00


def test_double_household_needs_main_household():
    assert calculate_expense_cents(doubleHousehold={"hasMainHousehold": False, "lodgingCents": 6_000_00}) == 0


@pytest.mark.parametrize(
    ("loading_date", "expected_cents"), [("2024-03-01", 886_00 + 2 * 590_00), ("2024-03-02", 964_00 + 2 * 643_00)]
)
def test_day_before_loading_decides_moving_allowance(loading_date, expected_cents):
    move = {"loadingDate": loading_date, "furtherPersonCount": 2}
    assert calculate_expense_cents(2024, workMove=move) == expected_cents


def test_mover_without_own_dwelling_has_reduced_allowance_beside_costs():
    move = {"loadingDate": "2025-05-05", "hasOwnDwelling": False, "costCents": 700_00}
    assert calculate_expense_cents(workMove=move) == 193_00 + 700_00


def test_reimbursement_beyond_trip_costs_reduces_per_diems():
    # 100 + 5 × 28 - 130.
    trips = {"costCents": 100_00, "reimbursedCents": 130_00, "fullDayCount": 5}
    assert calculate_expense_cents(businessTrips=trips) == 110_00


def test_each_calendar_month_of_second_home_counts_for_cap():
    # March to September are 7 calendar months.
    second_home = {"monthCount": 6, "startDate": "2025-03-15", "endDate": "2025-09-14", "lodgingCents": 9_000_00}
    assert calculate_expense_cents(doubleHousehold=second_home) == 7_000_00
