"""§ 46 (3) EStG and § 70 EStDV."""

import pytest

from tests.factories import calculate_line, create_couple_document, create_document, create_earner, create_items


def create_rentals(income_cents):
    return create_items({"rentCents": income_cents})


@pytest.mark.parametrize(
    ("income_cents", "expected_cents"), [(410_00, 410_00), (411_00, 409_00), (819_00, 1_00), (820_00, 0)]
)
def test_adjustment_phases_out_between_410_and_820(income_cents, expected_cents):
    assert calculate_line("hardshipAdjustment", create_document(rentals=create_rentals(income_cents))) == expected_cents


def test_adjustment_needs_wage():
    assert calculate_line("hardshipAdjustment", {"taxpayer": {"rentals": create_rentals(400_00)}}) == 0


def test_limits_do_not_double_for_spouses():
    # 820 - 2 × 400.
    earner = create_earner(40_000_00, rentals=create_rentals(400_00))
    assert calculate_line("hardshipAdjustment", create_couple_document(earner, earner)) == 20_00


def test_loss_of_other_income_type_is_netted_first():
    businesses = create_items({"kind": "selfEmployed", "expenseCents": 1_700_00})
    document = create_document(rentals=create_rentals(2_000_00), businesses=businesses)
    assert calculate_line("hardshipAdjustment", document) == 300_00


def test_old_age_relief_on_side_income_reduces_adjustment():
    # The cohort of 2023 has 14%: 400 - 56.
    document = create_document({"grossWageCents": 2_000_00}, birthDate="1958-06-30", rentals=create_rentals(400_00))
    assert calculate_line("hardshipAdjustment", document) == 344_00
