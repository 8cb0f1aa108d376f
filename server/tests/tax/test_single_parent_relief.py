"""§ 24b EStG: 4,260 a year, and 240 for each further child."""

import pytest

from tests.factories import calculate_line, create_couple_document, create_document, create_earner, create_items

CHILD = {"birthDate": "2015-05-05", "livesInHousehold": True}


def calculate_relief(*children, **household):
    document = create_document(household={"isSingleParent": True, **household})
    return calculate_line("singleParentRelief", document | {"children": create_items(*children)})


@pytest.mark.parametrize(("child_count", "expected_cents"), [(0, 0), (1, 4_260_00), (3, 4_740_00)])
def test_relief_rises_with_child_count(child_count, expected_cents):
    assert calculate_relief(*[CHILD] * child_count) == expected_cents


def test_parent_with_another_adult_has_no_relief():
    assert calculate_relief(CHILD, isSingleParent=False) == 0


def test_child_outside_household_gives_no_relief():
    assert calculate_relief(CHILD | {"livesInHousehold": False}) == 0


def test_relief_is_prorated_by_month():
    # 4,260 × 5/12.
    assert calculate_relief(CHILD, singleParentStartMonth=3, singleParentEndMonth=7) == 1_775_00


def test_further_child_counts_from_month_of_birth():
    # 4,260 + 240 × 3/12.
    assert calculate_relief(CHILD, {"birthDate": "2025-10-20"}) == 4_320_00


@pytest.mark.parametrize("assessment_type", ["joint", "individual"])
@pytest.mark.parametrize("parentage", ["taxpayer", "both"])
def test_relief_before_marriage_is_granted_once(parentage, assessment_type):
    # BFH III R 57/20: 4,260 × 6/12. By § 24b (1) sentence 3 EStG, one child gives relief to only one parent.
    document = create_couple_document(
        create_earner(50_000_00),
        create_earner(50_000_00),
        maritalStatusDate="2025-06-20",
        assessmentType=assessment_type,
        isSingleParent=True,
    )
    document["children"] = create_items(CHILD | {"parentage": parentage})
    assert calculate_line("singleParentRelief", document) == 2_130_00
