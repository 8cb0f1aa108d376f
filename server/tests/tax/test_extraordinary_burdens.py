"""§§ 33 and 33b EStG. The total income is 60,000."""

import pytest

from tests.factories import calculate_document, create_document, create_items

MINOR = {"birthDate": "2015-05-05"}
MARRIED = {"maritalStatus": "married"}


def calculate_burden_cents(deductions=None, household=None, children=(), **taxpayer):
    document = create_document({"grossWageCents": 61_230_00}, household, **taxpayer)
    document |= {"deductions": deductions, "children": create_items(*children)}
    return calculate_document(document).extraordinary_burden_cents


@pytest.mark.parametrize(
    ("household", "child_count", "reasonable_burden_cents"),
    [
        (None, 0, 3_535_00),  # 767.00 + 2,147.40 + 620.90
        (MARRIED, 0, 2_935_00),  # 613.60 + 1,789.50 + 532.20
        ({"maritalStatus": "widowed", "maritalStatusDate": "2024-03-03"}, 0, 2_935_00),
        (MARRIED, 2, 1_735_00),  # 306.80 + 1,073.70 + 354.80
        (MARRIED, 3, 688_00),  # 153.40 + 357.90 + 177.40
    ],
)
def test_reasonable_burden_has_rate_per_band(household, child_count, reasonable_burden_cents):
    actual_cents = calculate_burden_cents({"medicalCents": 5_000_00}, household, [MINOR] * child_count)
    assert actual_cents == 5_000_00 - reasonable_burden_cents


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
def test_disability_travel_allowance_is_added_to_medical_costs(degree, marks, allowance_cents, travel_cents):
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


def test_care_allowance_counts_both_spouses_among_the_carers():
    # § 33b (6) sentence 9 EStG: two of three carers, 1,800 × 2 / 3.
    cared_persons = create_items({"careLevel": "fourOrFive", "carerCount": 2, "carer": "both"})
    assert calculate_burden_cents({"caredPersons": cared_persons}, MARRIED) == 1_200_00


def test_care_allowance_of_individually_assessed_spouses_is_divided_equally():
    document = create_document(household=MARRIED | {"assessmentType": "individual"}) | {
        "deductions": {"caredPersons": create_items({"careLevel": "fourOrFive", "carerCount": 1})},
        "taxpayerShares": {"carePercent": 70},
    }
    [line] = [line for line in calculate_document(document).lines if line.key == "extraordinaryBurdens"]
    assert [detail.amount_cents for detail in line.details] == [900_00, 900_00]
