"""§§ 10 (1) nos. 5 and 9, 31, 32 and 33a (2) EStG.

In 2025, a child has 9,600 of allowances and 3,060 of child benefit.
"""

import pytest

from tests.factories import (
    calculate_document,
    calculate_line,
    create_couple_document,
    create_document,
    create_earner,
    create_items,
)

MINOR = {"birthDate": "2015-05-05"}
STUDENT = {"birthDate": "2004-05-05", "adultStatus": "training"}


def create_family(*children, taxable_cents=200_000_00):
    """At the default income, the allowances are better than child benefit."""
    return create_couple_document(create_earner(taxable_cents + 1_302_00), {}) | {"children": create_items(*children)}


def create_unmarried_parent(*children):
    return create_document({"grossWageCents": 150_000_00}) | {"children": create_items(*children)}


def calculate_allowance_and_benefit(document, year=2025):
    return calculate_line("childAllowances", document, year), calculate_line("benefitOffset", document, year)


def create_child_of_deceased_parent(child, death_date):
    return child | {"otherParent": "absent", "absenceReason": "deceased", "otherParentDeathDate": death_date}


@pytest.mark.parametrize(
    ("year", "expected_cents"),
    [
        (2023, (8_952_00, 3_000_00)),
        (2024, (9_540_00, 3_000_00)),
        (2025, (9_600_00, 3_060_00)),
        (2026, (9_756_00, 3_108_00)),
    ],
)
def test_allowances_are_deducted_and_child_benefit_is_added_back(year, expected_cents):
    assert calculate_allowance_and_benefit(create_family(MINOR), year) == expected_cents


def test_child_benefit_applies_when_allowances_save_less():
    # 80,000 to 70,400 saves 14,640 - 11,656 = 2,984.
    assert calculate_document(create_family(MINOR, taxable_cents=80_000_00)).income_tax_cents == 14_640_00


def test_children_are_compared_one_at_a_time():
    # 90,000 to 80,400 saves 17,922 - 14,768 = 3,154. On to 70,800 saves only 14,768 - 11,778 = 2,990.
    document = create_family(MINOR, {"birthDate": "2018-02-02"}, taxable_cents=90_000_00)
    assert calculate_document(document).income_tax_cents == 14_768_00 + 3_060_00


@pytest.mark.parametrize(
    ("child", "month_count"),
    [
        ({"birthDate": "2025-10-31"}, 3),
        ({"birthDate": "2026-01-01"}, 0),
        ({"birthDate": "2007-07-01"}, 6),
        ({"birthDate": "2007-07-02"}, 7),
        ({"birthDate": "2007-01-01"}, 0),
        ({"birthDate": "2004-02-29", "adultStatus": "jobSeeking"}, 2),
        ({"birthDate": "2004-04-15", "adultStatus": "jobSeeking"}, 4),
        ({"birthDate": "2000-09-01", "adultStatus": "training"}, 8),
        ({"birthDate": "2000-09-02", "adultStatus": "training"}, 9),
        ({"birthDate": "1990-09-02", "adultStatus": "disabled"}, 12),
        (STUDENT | {"statusStartMonth": 4, "statusEndMonth": 9}, 6),
        ({"birthDate": "2007-03-15", "adultStatus": "training", "statusStartMonth": 10}, 6),
    ],
)
def test_child_counts_by_month_within_age_limits(child, month_count):
    assert calculate_allowance_and_benefit(create_family(child)) == (800_00 * month_count, 255_00 * month_count)


@pytest.mark.parametrize(
    ("other_parent", "expected_cents"),
    [
        ("sharesAllowances", (4_800_00, 1_530_00)),
        ("careAllowanceTransferred", (3_336_00 + 2 * 1_464_00, 1_530_00)),
        ("absent", (9_600_00, 3_060_00)),
    ],
)
def test_unmarried_parent_has_half_unless_transferred(other_parent, expected_cents):
    document = create_unmarried_parent(MINOR | {"otherParent": other_parent})
    assert calculate_allowance_and_benefit(document) == expected_cents


def test_care_allowance_of_adult_child_is_not_transferable():
    # § 32 (6) sentence 8 EStG covers minors only.
    document = create_unmarried_parent(STUDENT | {"otherParent": "careAllowanceTransferred"})
    assert calculate_line("childAllowances", document) == 4_800_00


@pytest.mark.parametrize("parentage", ["taxpayer", "spouse"])
def test_child_of_one_spouse_counts_half_in_joint_assessment(parentage):
    document = create_family(MINOR | {"parentage": parentage, "otherParent": "sharesAllowances"})
    assert calculate_allowance_and_benefit(document) == (4_800_00, 1_530_00)


def test_stepchild_does_not_count_in_individual_assessment():
    document = create_family(MINOR | {"parentage": "spouse"})
    document["household"]["assessmentType"] = "individual"
    assert calculate_line("childAllowances", document) == 0


def test_soli_base_has_child_allowances():
    # The tax on 150,000 is 41,176 and above the threshold of 39,900. On 140,400 it is 37,144.
    assert calculate_document(create_family(MINOR, taxable_cents=150_000_00)).soli_cents == 0


@pytest.mark.parametrize(
    ("year", "paid_cents", "expected_cents"),
    [(2024, 3_000_00, 2_000_00), (2024, 6_300_00, 4_000_00), (2025, 3_000_00, 2_400_00), (2025, 6_300_00, 4_800_00)],
)
def test_childcare_is_deducted_in_part_up_to_cap(year, paid_cents, expected_cents):
    document = create_family(MINOR | {"childcareCents": paid_cents})
    assert calculate_line("specialExpenses", document, year) == expected_cents


def test_childcare_cap_applies_per_child():
    # ttsim-dev/gettsim#839: 2 × 6,000 × 80%.
    child = MINOR | {"childcareCents": 6_000_00}
    assert calculate_line("specialExpenses", create_family(child, child)) == 9_600_00


@pytest.mark.parametrize(
    ("child", "expected_cents"),
    [
        ({"birthDate": "2011-06-15"}, 800_00),
        ({"birthDate": "2011-01-02"}, 800_00),
        ({"birthDate": "2011-01-01"}, 72_00),  # § 187 (2) BGB: 14 years are complete on 31 December 2024
        ({"birthDate": "2010-12-31"}, 72_00),
        ({"birthDate": "2010-12-31", "disabilityDegree": 100}, 800_00),
    ],
)
def test_childcare_ends_with_14th_birthday_unless_disabled(child, expected_cents):
    assert calculate_line("specialExpenses", create_family(child | {"childcareCents": 1_000_00})) == expected_cents


def test_childcare_needs_month_of_residence_before_14th_birthday():
    document = create_family({"birthDate": "2011-03-15", "childcareCents": 1_000_00})
    document["household"] |= {"borderMove": "arrived", "borderMoveDate": "2025-09-01"}
    assert calculate_line("specialExpenses", document) == 72_00


def test_childcare_needs_child_in_household():
    # § 10 (1) no. 5 sentence 1 EStG. Only the allowance of 36 remains.
    document = create_unmarried_parent(MINOR | {"livesInHousehold": False, "childcareCents": 3_000_00})
    assert calculate_line("specialExpenses", document) == 36_00


@pytest.mark.parametrize(("paid_cents", "expected_cents"), [(6_000_00, 1_800_00), (20_000_00, 5_000_00)])
def test_school_fees_are_deducted_at_30_percent_up_to_cap(paid_cents, expected_cents):
    assert calculate_line("specialExpenses", create_family(MINOR | {"schoolFeeCents": paid_cents})) == expected_cents


@pytest.mark.parametrize(
    ("child", "expected_cents"),
    [
        ({"adultStatus": "training"}, 0),
        ({}, 1_200_00),
        ({"statusStartMonth": 10}, 300_00),
        ({"birthDate": "2007-06-15"}, 700_00),
        ({"parentage": "taxpayer"}, 600_00),
    ],
)
def test_education_allowance_is_100_a_month_for_adult_child_away(child, expected_cents):
    document = create_family(STUDENT | {"adultStatus": "trainingAway"} | child)
    assert calculate_document(document).extraordinary_burden_cents == expected_cents


def test_education_allowance_omits_birthday_month_before_training():
    # § 33a (2) and (3) EStG: the child is 18 in June, but away in training only from October to December.
    child = {"birthDate": "2007-06-15", "adultStatus": "trainingAway", "statusStartMonth": 10}
    assert calculate_document(create_family(child)).extraordinary_burden_cents == 300_00


@pytest.mark.parametrize(
    ("death_date", "expected_cents"), [("2024-10-20", (9_600_00, 3_060_00)), ("2025-07-20", (7_200_00, 2_295_00))]
)
def test_other_half_counts_from_month_of_other_parents_death(death_date, expected_cents):
    # § 32 (6) sentences 3 and 5 EStG. With a death in July: 6 × 400 + 6 × 800, and 6 × 127.50 + 6 × 255.
    document = create_unmarried_parent(create_child_of_deceased_parent(MINOR, death_date))
    assert calculate_allowance_and_benefit(document) == expected_cents


def test_education_allowance_is_half_until_other_parents_death():
    # 6 × 50 + 6 × 100.
    child = create_child_of_deceased_parent(STUDENT | {"adultStatus": "trainingAway"}, "2025-07-20")
    assert calculate_line("extraordinaryBurdens", create_unmarried_parent(child)) == 900_00


@pytest.mark.parametrize(("lives_together", "expected_cents"), [(False, 3_200_00), (True, 2_400_00)])
def test_parent_deducts_own_childcare_payments(lives_together, expected_cents):
    # 80% of 4,000. In one household both parents can deduct, so each has half of the 4,800.
    costs = {"childcareCents": 5_000_00, "otherParentChildcareCents": 1_000_00, "parentsLiveTogether": lives_together}
    assert calculate_line("specialExpenses", create_unmarried_parent(MINOR | costs)) == expected_cents


@pytest.mark.parametrize(("fee_cents", "expected_cents"), [(5_000_00, 1_200_00), (12_000_00, 2_500_00)])
def test_parent_deducts_own_school_fees_up_to_half_of_cap(fee_cents, expected_cents):
    costs = {"schoolFeeCents": fee_cents, "otherParentSchoolFeeCents": 1_000_00}
    assert calculate_line("specialExpenses", create_unmarried_parent(MINOR | costs)) == expected_cents


@pytest.mark.parametrize(("border_move", "month_count"), [("arrived", 3), ("left", 10)])
def test_child_counts_only_in_months_of_residence(border_move, month_count):
    household = {"borderMove": border_move, "borderMoveDate": "2025-10-15"}
    document = create_document({"grossWageCents": 150_000_00}, household)
    document["children"] = create_items({"birthDate": "2015-05-05"})
    assert calculate_line("childAllowances", document) == 400_00 * month_count
