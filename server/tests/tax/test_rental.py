"""§§ 6 (1) no. 1a, 7 (4) and 21 EStG."""

import pytest

from tests.factories import calculate_document, calculate_line, create_couple_document, create_document, create_items

BUILDING = {"buildingCostCents": 200_000_00, "completionYear": 1990, "purchaseDate": "2015-01-01"}


def calculate_rental_income(*rentals, year=2025):
    return calculate_line("rentalIncome", create_document(rentals=create_items(*rentals)), year)


def test_income_is_receipts_less_costs():
    receipts = {"rentCents": 9_600_00, "serviceChargeCents": 2_400_00}
    costs = {"interestCents": 3_000_00, "repairCents": 500_00, "expenseCents": 2_600_00, "depreciationCents": 4_000_00}
    assert calculate_rental_income(receipts | costs) == 1_900_00


def test_loss_of_one_property_offsets_another_and_wage():
    document = create_document(rentals=create_items({"rentCents": 2_000_00}, {"interestCents": 5_000_00}))
    assert calculate_document(document).total_income_cents == 48_770_00 - 3_000_00


@pytest.mark.parametrize(
    ("completion_year", "expected_cents"), [(1924, 5_000_00), (1925, 4_000_00), (2022, 4_000_00), (2023, 6_000_00)]
)
def test_depreciation_rate_follows_completion_year(completion_year, expected_cents):
    building = BUILDING | {"completionYear": completion_year, "purchaseDate": "2024-01-01"}
    assert calculate_rental_income(building) == -expected_cents


@pytest.mark.parametrize(("year", "expected_cents"), [(2023, 1_000_00), (2024, 4_000_00)])
def test_depreciation_starts_with_month_of_purchase(year, expected_cents):
    # steuertipps.de: 200,000 at 2% from October, here in 2023.
    assert calculate_rental_income(BUILDING | {"purchaseDate": "2023-10-31"}, year=year) == -expected_cents


@pytest.mark.parametrize(("purchase_date", "expected_cents"), [("1975-04-01", 1_000_00), ("1974-04-01", 0)])
def test_depreciation_ends_after_50_years(purchase_date, expected_cents):
    building = BUILDING | {"completionYear": 1960, "purchaseDate": purchase_date}
    assert calculate_rental_income(building) == -expected_cents


def test_unfinished_building_is_not_depreciated():
    # § 7 (4) EStG and R 7.4 (1) EStR: depreciation starts with completion at the earliest.
    assert calculate_rental_income(BUILDING | {"completionYear": 2026, "purchaseDate": "2024-05-01"}) == 0


def test_reduced_rent_limits_costs_in_proportion():
    # Instructions for Anlage V 2025: 5,040 is 40% of 12,600, so 1,968 of 4,920 count.
    rental = {"rentCents": 3_240_00, "serviceChargeCents": 1_800_00, "marketRentCents": 12_600_00}
    assert calculate_rental_income(rental | {"depreciationCents": 3_000_00, "expenseCents": 1_920_00}) == 3_072_00


@pytest.mark.parametrize(
    ("rent_cents", "expects_surplus", "deductible_cents"),
    [(6_600_00, False, 1_000_00), (6_500_00, False, 650_00), (5_000_00, True, 1_000_00), (4_900_00, True, 490_00)],
)
def test_full_costs_need_66_percent_or_50_percent_with_forecast(rent_cents, expects_surplus, deductible_cents):
    rental = {"rentCents": rent_cents, "marketRentCents": 10_000_00, "expectsSurplus": expects_surplus}
    assert calculate_rental_income(rental | {"expenseCents": 1_000_00}) == rent_cents - deductible_cents


@pytest.mark.parametrize(("repair_cents", "expected_cents"), [(35_700_00, 39_700_00), (35_800_00, 4_716_00)])
def test_early_repairs_above_15_percent_are_depreciated(repair_cents, expected_cents):
    # The limit is 30,000 net, or 35,700 with VAT. Above it: (200,000 + 35,800) × 2%.
    building = BUILDING | {"purchaseDate": "2024-01-01", "repairCents": repair_cents}
    assert calculate_rental_income(building) == -expected_cents


@pytest.mark.parametrize(("purchase_date", "expected_cents"), [("2022-12-31", 5_000_00), ("2021-12-31", 54_000_00)])
def test_repair_limit_lasts_three_years_from_day_of_purchase(purchase_date, expected_cents):
    # After a purchase on 31 December 2022, all of 2025 is within the period: (200,000 + 50,000) × 2%.
    building = BUILDING | {"purchaseDate": purchase_date, "repairCents": 50_000_00}
    assert calculate_rental_income(building) == -expected_cents


def test_spouses_divide_income_by_ownership():
    # Each has 30,036 - 36, which is taxed at 4,303.
    rentals = create_items({"rentCents": 60_072_00, "partnerSharePercent": 50})
    document = create_couple_document({"rentals": rentals}, {}, assessmentType="individual")
    assert calculate_document(document).individual_results_cents == {"taxpayer": -4_303_00, "spouse": -4_303_00}


def test_reduction_is_percentage_with_two_decimals():
    # Line 87 of Anlage V takes 66.67%, which leaves 33.33% of 30,000.
    rental = {"rentCents": 4_000_00, "marketRentCents": 12_000_00, "expenseCents": 30_000_00}
    assert calculate_rental_income(rental) == 4_000_00 - 9_999_00
