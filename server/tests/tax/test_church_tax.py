"""A wage of 41,266 gives a taxable income of 40,000, on which the 2025 tariff is 7,320."""

import pytest

from tests.factories import calculate_document, create_couple_document, create_document, create_earner, create_items

WAGE = {"grossWageCents": 41_266_00}


def calculate_couple_church_tax(taxpayer, spouse, state, year=2025, **household):
    document = create_couple_document(taxpayer, spouse, federalState=state, **household)
    return calculate_document(document, year).church_tax_cents


@pytest.mark.parametrize(("state", "expected_cents"), [("NW", 658_80), ("BY", 585_60), ("BW", 585_60)])
def test_rate_depends_on_federal_state(state, expected_cents):
    document = create_document(WAGE, {"federalState": state}, religion="catholic")
    assert calculate_document(document).church_tax_cents == expected_cents


def test_non_member_owes_no_church_tax():
    assert calculate_document(create_document(WAGE, religion="none")).church_tax_cents == 0


def test_part_year_member_pays_one_twelfth_per_month():
    # 658.80 × 5 / 12.
    document = create_document(WAGE, religion="protestant", churchMonthCount=5)
    assert calculate_document(document).church_tax_cents == 274_50


@pytest.mark.parametrize(("border_move", "month_count"), [("arrived", 6), ("arrived", 5), ("left", 7)])
def test_membership_for_whole_residence_is_not_prorated(border_move, month_count):
    # § 5 (2) sentence 2 KiStG NW. The liability of an arriving member starts with the next month.
    household = {"federalState": "NW", "borderMove": border_move, "borderMoveDate": "2025-07-15"}
    document = create_document(WAGE, household, religion="catholic", churchMonthCount=month_count)
    assert calculate_document(document).church_tax_cents == 658_80


def test_membership_shorter_than_residence_is_prorated():
    # § 5 (2) sentence 1 KiStG NW: 658.80 × 6 / 12.
    household = {"federalState": "NW", "borderMove": "left", "borderMoveDate": "2025-07-15"}
    document = create_document(WAGE, household, religion="catholic", churchMonthCount=6)
    assert calculate_document(document).church_tax_cents == 329_40


def test_paid_church_tax_less_refund_replaces_special_expense_allowance():
    # 41,266 - 1,230 - (700 + 50 - 120).
    document = create_document(
        WAGE | {"churchTaxCents": 700_00}, churchTaxArrearsCents=50_00, churchTaxRefundCents=120_00
    )
    assert calculate_document(document).taxable_income_cents == 39_406_00


def test_refund_above_paid_church_tax_raises_income():
    document = create_document(WAGE | {"churchTaxCents": 100_00}, churchTaxRefundCents=250_00)
    assert calculate_document(document).taxable_income_cents == 40_150_00


def test_member_with_non_member_spouse_pays_on_own_share():
    # Equal incomes of 40,036 and a joint taxable income of 80,000: 14,640 / 2 × 9%.
    document = create_document(WAGE, {"maritalStatus": "married", "federalState": "NW"}, religion="catholic")
    document["spouse"] = {"employments": {"job": WAGE}}
    assert calculate_document(document).church_tax_cents == 658_80


def test_base_is_tax_after_child_allowances():
    # MarcelLehmann/Lohnsteuer#7: 60,000 - 1,266 - (5,580 + 4,200 + 1,080) - 9,600 = 38,274, and 6,774 × 9%.
    lines = {"pensionEmployeeCents": 5_580_00, "healthInsuranceCents": 4_375_00, "careInsuranceCents": 1_080_00}
    document = create_document({"grossWageCents": 60_000_00, **lines}, religion="catholic")
    document["children"] = create_items({"birthDate": "2015-05-05", "otherParent": "absent"})
    assert calculate_document(document).church_tax_cents == 609_66


def test_base_has_child_allowances_although_child_benefit_is_better():
    # The tax on 40,000 - 4,800 is 5,828, which saves 1,492 and so less than 1,530.
    document = create_document(WAGE, religion="catholic") | {"children": create_items({"birthDate": "2015-05-05"})}
    estimate = calculate_document(document)
    assert (estimate.income_tax_cents, estimate.church_tax_cents) == (7_320_00, 524_52)


def test_household_credit_lowers_base():
    # (7,320 - 1,000) × 9%.
    document = create_document(WAGE, religion="catholic") | {"deductions": {"craftsmanLaborCents": 5_000_00}}
    assert calculate_document(document).church_tax_cents == 568_80


def test_members_of_two_churches_pay_on_whole_base():
    # 14,640 × 9%.
    taxpayer, spouse = create_earner(61_266_00, religion="catholic"), create_earner(21_266_00, religion="protestant")
    assert calculate_couple_church_tax(taxpayer, spouse, "NW") == 1_317_60


@pytest.mark.parametrize(("state", "expected_cents"), [("NW", 1_182_53), ("BY", 878_13)])
def test_only_member_pays_by_tax_ratio_or_in_bavaria_by_income_ratio(state, expected_cents):
    # Incomes of 60,036 and 20,036, with basic-tariff taxes of 14,429 and 1,648, and a joint tax of 14,640.
    # NW: 14,640 × 14,429 / 16,077 × 9%. BY: 14,640 × 60,036 / 80,072 × 8%.
    taxpayer, spouse = create_earner(61_266_00, religion="catholic"), create_earner(21_266_00)
    assert calculate_couple_church_tax(taxpayer, spouse, state) == expected_cents


def test_sole_earner_who_leaves_church_pays_for_months_of_membership():
    # Art. 9 BayKirchStG: the spouse has no income and so no share, and Bavaria has no levy. 14,640 × 8% × 3/12.
    taxpayer = create_earner(81_302_00, religion="catholic", churchMonthCount=3)
    assert calculate_couple_church_tax(taxpayer, {"religion": "catholic"}, "BY") == 292_80


def test_sole_earner_pays_in_full_when_spouse_leaves_church():
    # Both are members for 3 months, and the earner's share is 100% for the other 9. 14,640 × 9%.
    spouse = {"religion": "catholic", "churchMonthCount": 3}
    assert calculate_couple_church_tax(create_earner(81_302_00, religion="catholic"), spouse, "NW") == 1_317_60


@pytest.mark.parametrize(
    ("year", "taxable_cents", "expected_cents"),
    [
        (2024, 39_999_00, 0),
        (2024, 40_000_00, 96_00),
        (2024, 310_000_00, 3_600_00),
        (2025, 49_999_00, 0),
        (2025, 50_000_00, 96_00),
        (2025, 82_499_00, 276_00),
        (2025, 82_500_00, 396_00),
        (2026, 195_000_00, 1_860_00),
    ],
)
def test_member_without_income_owes_church_levy_by_joint_income(year, taxable_cents, expected_cents):
    earner = create_earner(taxable_cents + 1_302_00)
    assert calculate_couple_church_tax({"religion": "protestant"}, earner, "NW", year) == expected_cents


@pytest.mark.parametrize(("religion", "state"), [("protestant", "BY"), ("catholic", "NW"), ("catholic", "BW")])
def test_some_churches_have_no_church_levy(religion, state):
    assert calculate_couple_church_tax({"religion": religion}, create_earner(101_302_00), state) == 0


def test_individual_assessment_has_no_church_levy():
    earner = create_earner(101_302_00)
    assert calculate_couple_church_tax({"religion": "protestant"}, earner, "NW", assessmentType="individual") == 0


@pytest.mark.parametrize(("state", "expected_cents"), [("BE", 6_000_00), ("SN", 6_577_92), ("NW", 6_577_92)])
def test_cap_is_share_of_taxable_income(state, expected_cents):
    # The tax on 200,000 is 73,088. Berlin caps at 3%, Saxony at 3.5%, and NW only on application.
    document = create_document({"grossWageCents": 201_266_00}, {"federalState": state}, religion="protestant")
    assert calculate_document(document).church_tax_cents == expected_cents
