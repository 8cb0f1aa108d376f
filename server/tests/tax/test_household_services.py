"""§ 35a EStG."""

import pytest

from tests.factories import calculate_document, calculate_line, create_couple_document, create_document, create_earner


@pytest.mark.parametrize(
    ("field_name", "paid_cents", "expected_cents"),
    [
        ("householdMiniJobCents", 2_000_00, 400_00),
        ("householdMiniJobCents", 2_600_00, 510_00),
        ("householdServiceCents", 19_000_00, 3_800_00),
        ("householdServiceCents", 21_000_00, 4_000_00),
        ("craftsmanLaborCents", 5_000_00, 1_000_00),
        ("craftsmanLaborCents", 6_100_00, 1_200_00),
    ],
)
def test_credit_is_20_percent_up_to_cap(field_name, paid_cents, expected_cents):
    assert calculate_line("taxCredits", create_document() | {"deductions": {field_name: paid_cents}}) == expected_cents


def test_caps_are_independent():
    # BMF letter of 9 November 2016, example 9: 510 + 900.
    document = create_document() | {"deductions": {"householdMiniJobCents": 2_800_00, "craftsmanLaborCents": 4_500_00}}
    assert calculate_line("taxCredits", document) == 1_410_00


def test_cap_does_not_double_for_spouses():
    document = create_couple_document(create_earner(90_000_00), {}) | {"deductions": {"craftsmanLaborCents": 12_000_00}}
    assert calculate_line("taxCredits", document) == 1_200_00


def test_credit_stops_at_zero_tax():
    # The tax on 15,000 is 485.
    document = create_document({"grossWageCents": 16_266_00}) | {"deductions": {"craftsmanLaborCents": 6_000_00}}
    assert calculate_document(document).result_cents == 0
