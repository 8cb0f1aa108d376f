"""§ 22 no. 3 and § 3 nos. 26 and 26a EStG."""

import pytest

from tests.factories import calculate_document, calculate_line, create_document


def calculate_side_income(year=2025, **side_income):
    return calculate_line("sideIncome", create_document(sideIncome=side_income), year)


@pytest.mark.parametrize(("expense_cents", "expected_cents"), [(45_00, 0), (44_00, 256_00)])
def test_net_service_income_from_256_is_taxed_in_full(expense_cents, expected_cents):
    assert calculate_side_income(serviceIncomeCents=300_00, serviceExpenseCents=expense_cents) == expected_cents


@pytest.mark.parametrize(("service_cents", "expected_cents"), [(0, 0), (100_00, 300_00)])
def test_staking_shares_threshold_with_services(service_cents, expected_cents):
    document = create_document(crypto={"stakingCents": 200_00}, sideIncome={"serviceIncomeCents": service_cents})
    assert calculate_line("sideIncome", document) == expected_cents


def test_crypto_loss_does_not_offset_staking():
    assert calculate_line("sideIncome", create_document(crypto={"stakingCents": 900_00, "lossCents": 900_00})) == 900_00


def test_service_loss_is_carried_forward():
    estimate = calculate_document(create_document(sideIncome={"serviceExpenseCents": 500_00}))
    assert estimate.remaining_losses["taxpayer"].service_cents == 500_00


def test_service_loss_does_not_offset_wage():
    estimate = calculate_document(create_document(sideIncome={"serviceExpenseCents": 500_00}))
    assert estimate.total_income_cents == 48_770_00


@pytest.mark.parametrize(
    ("field_name", "year", "expected_cents"),
    [
        ("instructorIncomeCents", 2025, 1_000_00),
        ("instructorIncomeCents", 2026, 700_00),
        ("volunteerIncomeCents", 2025, 3_160_00),
        ("volunteerIncomeCents", 2026, 3_040_00),
    ],
)
def test_charity_work_is_taxed_above_allowance(field_name, year, expected_cents):
    assert calculate_side_income(year, **{field_name: 4_000_00}) == expected_cents


@pytest.mark.parametrize(("expense_cents", "expected_cents"), [(2_500_00, 2_000_00), (3_400_00, 1_600_00)])
def test_instructor_expenses_count_only_above_allowance(expense_cents, expected_cents):
    assert calculate_side_income(instructorIncomeCents=5_000_00, instructorExpenseCents=expense_cents) == expected_cents
