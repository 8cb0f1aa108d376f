"""§§ 10b, 10c and 34g EStG."""

import pytest

from tests.factories import calculate_line, create_couple_document, create_document, create_earner


def calculate_credit_and_deduction(document, paid_cents, year):
    document = document | {"deductions": {"partyDonationCents": paid_cents}}
    return calculate_line("taxCredits", document, year), calculate_line("specialExpenses", document, year)


@pytest.mark.parametrize(("paid_cents", "expected_cents"), [(20_00, 36_00), (500_00, 500_00), (9_000_00, 6_000_00)])
def test_donations_count_between_allowance_and_fifth_of_total_income(paid_cents, expected_cents):
    # Haufe HI7249881: a total income of 30,000 admits 6,000 of 9,000.
    document = create_document({"grossWageCents": 31_230_00}) | {"deductions": {"donationCents": paid_cents}}
    assert calculate_line("specialExpenses", document) == expected_cents


@pytest.mark.parametrize(
    ("year", "paid_cents", "expected_cents"),
    [
        (2025, 400_00, (200_00, 36_00)),
        (2025, 2_000_00, (825_00, 350_00)),  # thorsten-heinze.de
        (2025, 5_000_00, (825_00, 1_650_00)),
        (2026, 2_000_00, (1_000_00, 36_00)),
        (2026, 9_000_00, (1_650_00, 3_300_00)),
    ],
)
def test_party_donation_earns_credit_and_then_deduction(year, paid_cents, expected_cents):
    assert calculate_credit_and_deduction(create_document(), paid_cents, year) == expected_cents


def test_joint_assessment_doubles_both_party_donation_tiers():
    document = create_couple_document(create_earner(90_000_00), {})
    assert calculate_credit_and_deduction(document, 9_000_00, 2025) == (1_650_00, 3_300_00)
