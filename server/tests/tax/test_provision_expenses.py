"""Expected values follow from § 10 EStG by the arithmetic in each comment."""

import pytest

from tests.factories import (
    calculate_document,
    calculate_line,
    create_couple_document,
    create_document,
    create_earner,
    create_items,
)


def calculate_provision_cents(insurance=None, **lines):
    document = create_document({"grossWageCents": 50_000_00, **lines}, insurance=insurance)
    return calculate_document(document).provision_expense_cents


def test_employer_pension_share_is_not_deducted():
    assert calculate_provision_cents(pensionEmployeeCents=4_650_00, pensionEmployerCents=4_650_00) == 4_650_00


def test_employer_pension_share_counts_against_maximum():
    # 29,344 - 8,000.
    lines = {"pensionEmployeeCents": 8_000_00, "pensionEmployerCents": 8_000_00}
    assert calculate_provision_cents({"basicPensionCents": 20_000_00}, **lines) == 21_344_00


def test_statutory_health_is_reduced_for_sick_pay():
    # 4,393.20 becomes 4,394, less 175.
    assert calculate_provision_cents(healthInsuranceCents=4_393_20) == 4_219_00


def test_subsidy_is_subtracted_before_sick_pay_reduction():
    # (10,000 - 5,000) × 96%.
    assert calculate_provision_cents(healthInsuranceCents=10_000_00, statutoryHealthSubsidyCents=5_000_00) == 4_800_00


def test_private_premiums_are_not_reduced_for_sick_pay():
    # 6,000 - 500 - 3,000 + 900 - 450.
    insurance = {"basicHealthCents": 6_000_00, "healthRefundCents": 500_00, "careCents": 900_00}
    assert calculate_provision_cents(insurance, privateHealthSubsidyCents=3_000_00, careSubsidyCents=450_00) == 2_950_00


def test_self_paid_statutory_health_is_reduced_for_sick_pay():
    # (10,000 - 5,000) × 96%.
    insurance = {"healthInsuranceType": "statutoryWithSickPay", "basicHealthCents": 10_000_00}
    assert calculate_provision_cents(insurance, statutoryHealthSubsidyCents=5_000_00) == 4_800_00


def test_other_insurance_counts_up_to_cap_of_1900():
    # Basic cover is 1,440 + 300. The other 60 + 200 + 400 exceed the remaining 160.
    lines = {"healthInsuranceCents": 1_500_00, "careInsuranceCents": 300_00, "unemploymentInsuranceCents": 200_00}
    assert calculate_provision_cents({"otherInsuranceCents": 400_00}, **lines) == 1_900_00


@pytest.mark.parametrize(
    ("year", "expected_cents"), [(2023, 26_528_00), (2024, 27_566_00), (2025, 29_344_00), (2026, 30_826_00)]
)
def test_basic_pension_is_deducted_up_to_maximum(year, expected_cents):
    document = create_document(insurance={"basicPensionCents": 40_000_00})
    assert calculate_document(document, year).provision_expense_cents == expected_cents


def test_spouses_share_doubled_pension_maximum():
    document = create_couple_document(create_earner(150_000_00, insurance={"basicPensionCents": 70_000_00}), {})
    assert calculate_document(document).provision_expense_cents == 2 * 29_344_00


@pytest.mark.parametrize(("pay_cents", "expected_cents"), [(50_000_00, 20_044_00), (120_000_00, 11_377_00)])
def test_civil_servant_has_reduced_pension_maximum(pay_cents, expected_cents):
    # 29,344 - 18.6% of 50,000, or of the ceiling of 96,600 (17,967.60).
    lines = {"grossWageCents": pay_cents, "isCivilServant": True}
    assert calculate_provision_cents({"basicPensionCents": 30_000_00}, **lines) == expected_cents


@pytest.mark.parametrize(
    ("insurance_type", "expected_cents"),
    [("private", 2_800_00), ("statutoryWithoutSickPay", 2_800_00), ("privateWithAid", 1_900_00)],
)
def test_cap_is_2800_only_without_subsidy_or_aid(insurance_type, expected_cents):
    insurance = {"healthInsuranceType": insurance_type, "basicHealthCents": 1_200_00, "otherInsuranceCents": 3_000_00}
    assert calculate_document({"taxpayer": {"insurance": insurance}}).provision_expense_cents == expected_cents


def test_civil_servant_has_cap_of_1900():
    insurance = {"healthInsuranceType": "private", "basicHealthCents": 1_200_00, "otherInsuranceCents": 3_000_00}
    assert calculate_provision_cents(insurance, isCivilServant=True) == 1_900_00


def test_basic_cover_above_cap_excludes_other_insurance():
    insurance = {"basicHealthCents": 7_000_00, "careCents": 900_00, "otherInsuranceCents": 500_00}
    assert calculate_provision_cents(insurance) == 7_900_00


def test_family_insured_spouse_adds_cap_of_1900():
    # Basic cover is 2,880. The other 120 + 2,000 exceed the remainder of 2 × 1,900.
    taxpayer = {"employments": {"job": {"grossWageCents": 35_000_00, "healthInsuranceCents": 3_000_00}}}
    document = create_couple_document(taxpayer, {"insurance": {"otherInsuranceCents": 2_000_00}})
    assert calculate_document(document).provision_expense_cents == 3_800_00


def test_basic_cover_of_child_is_deducted():
    children = create_items({"birthDate": "2015-05-05", "healthInsuranceCents": 1_800_00})
    assert calculate_document(create_document() | {"children": children}).provision_expense_cents == 1_800_00


def test_refund_above_health_and_care_premiums_is_added_to_income():
    # § 10 (4b) EStG: 1,500 - 800 - 200.
    insurance = {"basicHealthCents": 800_00, "careCents": 200_00, "healthRefundCents": 1_500_00}
    assert calculate_line("excessRefund", create_document(insurance=insurance)) == 500_00


def test_excess_refund_leaves_total_income_unchanged():
    document = create_document(insurance={"healthRefundCents": 1_500_00})
    assert calculate_document(document).total_income_cents == 48_770_00
