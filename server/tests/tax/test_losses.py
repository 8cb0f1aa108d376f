"""§ 10d EStG."""

import pytest

from tests.factories import calculate_document, calculate_line, create_couple_document, create_earner, create_items


def create_person_with_loss(loss_cents, **person):
    return {"businesses": create_items({"kind": "selfEmployed", "expenseCents": loss_cents}), **person}


def list_remaining_cents(document, year=2025):
    return [losses.general_cents for losses in calculate_document(document, year).remaining_losses.values()]


@pytest.mark.parametrize(("carried_cents", "expected_cents"), [(5_000_00, 0), (9_000_00, 1_000_00)])
def test_carried_loss_is_deducted_below_basic_allowance(carried_cents, expected_cents):
    # The total income is 8,000.
    document = {"taxpayer": create_earner(9_230_00, carriedLosses={"generalCents": carried_cents})}
    assert list_remaining_cents(document) == [expected_cents]


def test_carried_loss_lowers_tax():
    # 50,000 - 10,000 is taxed at 7,320.
    document = {"taxpayer": create_earner(51_266_00, carriedLosses={"generalCents": 10_000_00})}
    assert calculate_document(document).income_tax_cents == 7_320_00


def test_new_loss_adds_to_carried_loss():
    document = {"taxpayer": create_person_with_loss(3_000_00, carriedLosses={"generalCents": 2_000_00})}
    assert list_remaining_cents(document) == [5_000_00]


def test_reliefs_and_special_expenses_do_not_raise_loss():
    # R 10d (1) EStR.
    document = {
        "household": {"isSingleParent": True},
        "children": create_items({"birthDate": "2015-05-05"}),
        "taxpayer": create_person_with_loss(3_000_00, insurance={"basicHealthCents": 2_000_00}),
    }
    assert calculate_document(document).loss_cents == 3_000_00


@pytest.mark.parametrize(("assessment_type", "expected_cents"), [("joint", 2_000_00), ("individual", 10_000_00)])
def test_loss_offsets_income_of_spouse_only_in_joint_assessment(assessment_type, expected_cents):
    spouse = create_person_with_loss(10_000_00)
    document = create_couple_document(create_earner(9_230_00), spouse, assessmentType=assessment_type)
    assert list_remaining_cents(document) == [0, expected_cents]


@pytest.mark.parametrize(("year", "expected_cents"), [(2023, 1_600_000_00), (2024, 1_700_000_00)])
def test_deduction_above_one_million_is_partial(year, expected_cents):
    document = {"taxpayer": create_earner(2_001_230_00, carriedLosses={"generalCents": 5_000_000_00})}
    assert calculate_line("lossDeduction", document, year) == expected_cents


def test_spouses_share_deduction_by_their_balances():
    # H 10d EStH: a total income of 3,300,000 admits 2,910,000.
    taxpayer = create_earner(3_301_230_00, carriedLosses={"generalCents": 6_000_000_00})
    document = create_couple_document(taxpayer, {"carriedLosses": {"generalCents": 2_000_000_00}})
    assert list_remaining_cents(document) == [3_817_500_00, 1_272_500_00]


def test_negative_total_income_does_not_offset_excess_refund():
    # BFH IX R 6/21: 20,000 - 36.
    document = {"taxpayer": create_person_with_loss(30_000_00, churchTaxRefundCents=20_000_00)}
    assert calculate_document(document).taxable_income_cents == 19_964_00
