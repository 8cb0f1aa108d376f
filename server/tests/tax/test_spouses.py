"""§§ 26 to 26b and § 32a (5) and (6) EStG. T is the basic tariff of 2025.

A wage less 1,230 and 36 is the taxable income.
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


def create_couple(assessment_type, **sections):
    document = create_couple_document(
        create_earner(61_266_00), create_earner(21_266_00), assessmentType=assessment_type
    )
    return document | sections


def create_widowed_document(death_date, wage_cents=81_266_00, **taxpayer):
    household = {"maritalStatus": "widowed", "maritalStatusDate": death_date}
    return create_document({"grossWageCents": wage_cents}, household, **taxpayer)


def test_joint_assessment_splits_sum_of_incomes():
    # 2 × T(40,000).
    assert calculate_document(create_couple("joint")).income_tax_cents == 14_640_00


@pytest.mark.parametrize("wage_cents", [81_302_00, 81_303_00])
def test_splitting_rounds_before_doubling(wage_cents):
    # ttsim-dev/gettsim#1209: 80,000 and 80,001 in 2026 give 2 × 7,209.
    document = create_couple_document(create_earner(wage_cents), {})
    assert calculate_document(document, 2026).income_tax_cents == 14_418_00


def test_individual_assessment_taxes_each_spouse_at_basic_tariff():
    # T(60,000) = 14,415 and T(20,000) = 1,639.
    results_cents = calculate_document(create_couple("individual")).individual_results_cents
    assert results_cents == {"taxpayer": -14_415_00, "spouse": -1_639_00}


def test_individual_results_add_up_to_result():
    assert calculate_document(create_couple("individual")).result_cents == -14_415_00 - 1_639_00


@pytest.mark.parametrize(
    ("shares", "taxpayer_credit_cents", "spouse_credit_cents"),
    [({}, 600_00, 600_00), ({"householdServicePercent": 80}, 960_00, 240_00)],
)
def test_individual_assessment_divides_one_craftsman_cap(shares, taxpayer_credit_cents, spouse_credit_cents):
    # BMF letter of 9 November 2016, example 11 b: 10,000 paid 80 to 20, with the cap divided alike.
    document = create_couple("individual", deductions={"craftsmanLaborCents": 10_000_00}, taxpayerShares=shares)
    assert calculate_document(document).individual_results_cents == {
        "taxpayer": taxpayer_credit_cents - 14_415_00,
        "spouse": spouse_credit_cents - 1_639_00,
    }


def test_individual_assessment_divides_advance_payments_without_remainder():
    document = create_couple(
        "individual", advanceTaxPayments={"incomeTaxCents": 1_000_01}, taxpayerShares={"advancePaymentPercent": 33}
    )
    assert calculate_document(document).withheld_cents == 1_000_01


def test_individual_assessment_uses_own_reasonable_burden():
    # The spouse pays all: 3,000 - (15,340 × 5% + 4,696 × 6% = 1,048.76).
    document = create_couple("individual", deductions={"medicalCents": 3_000_00}, taxpayerShares={"medicalPercent": 0})
    assert calculate_document(document).extraordinary_burden_cents == 1_952_00


def test_individual_assessment_compares_half_of_child_for_each_spouse():
    # Taxpayer: T(100,000) - T(95,200) = 2,016 exceeds half the child benefit, 1,530. The spouse has no tax to save.
    document = create_couple_document(create_earner(101_266_00), {}, assessmentType="individual")
    document["children"] = create_items({"birthDate": "2015-05-05", "parentage": "both"})
    assert calculate_document(document).income_tax_cents == 29_072_00 + 1_530_00


@pytest.mark.parametrize(("assessment_type", "expected_cents"), [("joint", 7_320_00), ("individual", 7_332_00)])
def test_benefits_of_spouse_raise_rate_only_in_joint_assessment(assessment_type, expected_cents):
    # Joint: 40,000 at the rate of 80,000, which is 18.3%. Individual: T(40,036) with z = 2.2593 is 7,332.
    spouse = {"wageReplacementCents": 41_230_00}
    document = create_couple_document(create_earner(41_302_00), spouse, assessmentType=assessment_type)
    assert calculate_document(document).income_tax_cents == expected_cents


@pytest.mark.parametrize(
    ("death_date", "expected_cents"), [("2024-01-01", 14_640_00), ("2024-12-31", 14_640_00), ("2023-12-31", 22_688_00)]
)
def test_widowed_splitting_lasts_one_year(death_date, expected_cents):
    # 2 × T(40,000), or T(80,000).
    assert calculate_document(create_widowed_document(death_date)).income_tax_cents == expected_cents


def test_widowed_splitting_doubles_soli_threshold():
    # 2 × T(50,000) = 21,382 lies between 19,950 and 39,900.
    assert calculate_document(create_widowed_document("2024-06-01", 101_266_00)).soli_cents == 0


def test_widowed_splitting_leaves_saver_allowance_single():
    # 14,640 + (3,000 - 1,000) × 25%.
    document = create_widowed_document("2024-06-01", capital={"incomeCents": 3_000_00})
    assert calculate_document(document).income_tax_cents == 15_140_00


def test_credit_follows_from_each_spouses_own_costs():
    # 20% of 701 and of 301, each rounded up.
    costs = {"deductions": {"craftsmanLaborCents": 1_001_00}, "taxpayerShares": {"householdServicePercent": 70}}
    assert calculate_line("taxCredits", create_couple("individual", **costs)) == 141_00 + 61_00
