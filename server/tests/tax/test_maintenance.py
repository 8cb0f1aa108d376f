"""§ 33a (1) EStG. The maximum for 2025 is 12,096."""

import pytest

from tests.factories import calculate_line, create_document, create_items


def calculate_maintenance_cents(recipient):
    document = create_document() | {"deductions": {"supportedPersons": create_items(recipient)}}
    return calculate_line("extraordinaryBurdens", document)


@pytest.mark.parametrize(
    ("residence", "expected_cents"),
    [("germany", 12_096_00), ("group2", 9_072_00), ("group3", 6_048_00), ("group4", 3_024_00)],
)
def test_maintenance_is_capped_by_country(residence, expected_cents):
    assert calculate_maintenance_cents({"paidCents": 15_000_00, "residence": residence}) == expected_cents


def test_maximum_maintenance_is_presumed_for_household_member():
    assert calculate_maintenance_cents({"residence": "household"}) == 12_096_00


def test_maintenance_of_ineligible_person_is_not_deducted():
    assert calculate_maintenance_cents({"paidCents": 5_000_00, "isEligible": False}) == 0


def test_maintenance_maximum_and_allowances_are_prorated():
    # H 33a.3 EStH 2025, April to September: 6,048 - (1,074 + 600 - 90 - 312).
    recipient = {"paidCents": 9_000_00, "monthCount": 6, "incomeCents": 1_074_00, "benefitCents": 600_00}
    assert calculate_maintenance_cents(recipient) == 4_776_00


def test_income_of_recipient_above_624_reduces_maintenance_maximum():
    # H 33a.3 EStH 2025: 12,096 - (3,400 - 1,230 - 624).
    assert calculate_maintenance_cents({"paidCents": 12_000_00, "incomeCents": 2_170_00}) == 10_550_00


def test_training_grant_reduces_maintenance_maximum_without_624():
    # § 33a (1) sentence 5 EStG: 12,096 - (6,000 - 180).
    assert calculate_maintenance_cents({"paidCents": 12_000_00, "grantCents": 6_000_00}) == 6_276_00


@pytest.mark.parametrize(("paid_cents", "expected_cents"), [(1_800_00, 1_800_00), (9_000_00, 5_888_00)])
def test_premiums_of_recipient_raise_maintenance_maximum(paid_cents, expected_cents):
    # H 33a.1 EStH 2025: 12,096 + 546 + 110 - (5,970 + 690 + 1,008 - 180 - 624).
    recipient = {"healthInsuranceCents": 656_00, "incomeCents": 6_660_00, "benefitCents": 1_008_00}
    assert calculate_maintenance_cents(recipient | {"paidCents": paid_cents}) == expected_cents


def test_maintenance_maximum_is_shared_in_proportion_to_the_payments():
    # § 33a (1) sentence 7 EStG: 12,096 × 12,000 / 16,000.
    assert calculate_maintenance_cents({"paidCents": 12_000_00, "otherSupportCents": 4_000_00}) == 9_072_00
