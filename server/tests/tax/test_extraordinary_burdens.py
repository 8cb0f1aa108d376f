"""§§ 33, 33a (1) and 33b EStG. The total income is 60,000."""

import pytest

from tests.factories import calculate_document, create_document, create_items

MINOR = {"birthDate": "2015-05-05"}
MARRIED = {"maritalStatus": "married"}


def calculate_burden_cents(deductions=None, household=None, children=(), **taxpayer):
    document = create_document({"grossWageCents": 61_230_00}, household, **taxpayer)
    document |= {"deductions": deductions, "children": create_items(*children)}
    return calculate_document(document).extraordinary_burden_cents


def calculate_maintenance_cents(supported):
    return calculate_burden_cents({"supportedPersons": create_items(supported)})


@pytest.mark.parametrize(
    ("household", "child_count", "burden_cents"),
    [
        (None, 0, 3_535_00),  # 767.00 + 2,147.40 + 620.90
        (MARRIED, 0, 2_935_00),  # 613.60 + 1,789.50 + 532.20
        ({"maritalStatus": "widowed", "maritalStatusDate": "2024-03-03"}, 0, 2_935_00),
        (MARRIED, 2, 1_735_00),  # 306.80 + 1,073.70 + 354.80
        (MARRIED, 3, 688_00),  # 153.40 + 357.90 + 177.40
    ],
)
def test_reasonable_burden_rises_by_band(household, child_count, burden_cents):
    actual_cents = calculate_burden_cents({"medicalCents": 5_000_00}, household, [MINOR] * child_count)
    assert actual_cents == 5_000_00 - burden_cents


def test_medical_costs_net_of_refund_below_reasonable_burden_change_nothing():
    assert calculate_burden_cents({"medicalCents": 5_000_00, "medicalRefundCents": 2_000_00}) == 0


@pytest.mark.parametrize(
    ("degree", "expected_cents"), [(15, 0), (20, 384_00), (25, 384_00), (50, 1_140_00), (100, 2_840_00)]
)
def test_disability_allowance_follows_degree(degree, expected_cents):
    assert calculate_burden_cents(disabilityDegree=degree) == expected_cents


@pytest.mark.parametrize(
    ("degree", "marks", "allowance_cents", "travel_cents"),
    [
        (70, [], 1_780_00, 0),
        (70, ["walking"], 1_780_00, 900_00),
        (80, [], 2_120_00, 900_00),
        (80, ["severeWalking"], 2_120_00, 4_500_00),
        (100, ["helpless"], 7_400_00, 4_500_00),
    ],
)
def test_disability_travel_allowance_joins_medical_costs(degree, marks, allowance_cents, travel_cents):
    # The medical costs equal the reasonable burden.
    actual_cents = calculate_burden_cents({"medicalCents": 3_535_00}, disabilityDegree=degree, disabilityMarks=marks)
    assert actual_cents == allowance_cents + travel_cents


@pytest.mark.parametrize(("household", "expected_cents"), [(MARRIED, 1_140_00), (None, 570_00)])
def test_disability_allowance_of_child_passes_half_to_each_parent(household, expected_cents):
    assert calculate_burden_cents(None, household, [MINOR | {"disabilityDegree": 50}]) == expected_cents


@pytest.mark.parametrize(
    ("level", "carer_count", "expected_cents"),
    [("two", 1, 600_00), ("three", 1, 1_100_00), ("fourOrFive", 1, 1_800_00), ("fourOrFive", 3, 600_00)],
)
def test_care_allowance_is_divided_among_carers(level, carer_count, expected_cents):
    cared_persons = create_items({"careLevel": level, "carerCount": carer_count})
    assert calculate_burden_cents({"caredPersons": cared_persons}) == expected_cents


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
    supported = {"paidCents": 9_000_00, "monthCount": 6, "incomeCents": 1_074_00, "benefitCents": 600_00}
    assert calculate_maintenance_cents(supported) == 4_776_00


def test_income_of_recipient_above_624_reduces_maintenance_maximum():
    # H 33a.3 EStH 2025: 12,096 - (3,400 - 1,230 - 624).
    assert calculate_maintenance_cents({"paidCents": 12_000_00, "incomeCents": 2_170_00}) == 10_550_00


def test_training_grant_reduces_maintenance_maximum_without_624():
    # § 33a (1) sentence 5 EStG: 12,096 - (6,000 - 180).
    assert calculate_maintenance_cents({"paidCents": 12_000_00, "grantCents": 6_000_00}) == 6_276_00


@pytest.mark.parametrize(("paid_cents", "expected_cents"), [(1_800_00, 1_800_00), (9_000_00, 5_888_00)])
def test_premiums_of_recipient_raise_maintenance_maximum(paid_cents, expected_cents):
    # H 33a.1 EStH 2025: 12,096 + 546 + 110 - (5,970 + 690 + 1,008 - 180 - 624).
    supported = {"healthInsuranceCents": 656_00, "incomeCents": 6_660_00, "benefitCents": 1_008_00}
    assert calculate_maintenance_cents(supported | {"paidCents": paid_cents}) == expected_cents


def test_maintenance_maximum_is_shared_in_proportion_to_the_payments():
    # § 33a (1) sentence 7 EStG: 12,096 × 12,000 / 16,000.
    assert calculate_maintenance_cents({"paidCents": 12_000_00, "otherSupportCents": 4_000_00}) == 9_072_00


def test_care_allowance_counts_both_spouses_among_the_carers():
    # § 33b (6) sentence 9 EStG: two of three carers, 1,800 × 2 / 3.
    cared_persons = create_items({"careLevel": "fourOrFive", "carerCount": 2, "carer": "both"})
    assert calculate_burden_cents({"caredPersons": cared_persons}, MARRIED) == 1_200_00


def test_care_allowance_of_individually_assessed_spouses_is_divided_by_heads():
    document = create_document(household=MARRIED | {"assessmentType": "individual"}) | {
        "deductions": {"caredPersons": create_items({"careLevel": "fourOrFive", "carerCount": 1})},
        "taxpayerShares": {"carePercent": 70},
    }
    [line] = [line for line in calculate_document(document).lines if line.key == "extraordinaryBurdens"]
    assert [detail.amount_cents for detail in line.details] == [900_00, 900_00]
