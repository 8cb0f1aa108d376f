"""The tariff of 2026 between 17,800 and 69,878 euros is (173.10 z + 2,397) z + 1,034.87, z = (x - 17,799) / 10,000."""

from dataclasses import replace
from typing import get_args

import pytest

from erstatto.notice.comparison import compare_notice, create_filed_return
from erstatto.notice.figures import TERMS
from erstatto.notice.models import FigureKey, TaxNotice
from erstatto.notice.projection import calculate_refund, project_figures
from erstatto.tax.answers import Answers
from erstatto_dev.seed import load_sample_answers
from tests.api.filer import load_household
from tests.factories import calculate_document, create_couple_document, create_earner, evaluate_document, load_cases

# The sample: 52,000 of wage, 3,165 of work expenses, 10,452 of provision and 36 leave 38,347, taxed at 6,691.
SAMPLE_REFUND_CENTS = 7_290_00 - 6_691_00
# dev/testing/households.ts derives it.
FAMILY_REFUND_CENTS = 3_558_02


def file_document(document, role=None):
    evaluation = evaluate_document(document, 2026)
    return create_filed_return(evaluation.normalized_answers, 2026, evaluation.estimate, role)


def compare_figures(filed, refund_cents, **figures):
    notice = TaxNotice(role=None, refund_cents=refund_cents, notice_date=None, is_posted_abroad=False, figures=figures)
    return compare_notice(filed, notice)


def list_effects(comparison):
    return [(difference.key, difference.tax_effect_cents) for difference in comparison.differences]


@pytest.fixture(scope="module")
def sample():
    return file_document(load_sample_answers())


@pytest.fixture(scope="module")
def family():
    return file_document(load_household("family"))


@pytest.fixture(scope="module")
def student():
    return file_document(load_household("student"))


@pytest.fixture(scope="module")
def saver():
    """3,000 of interest, of which 2,000 fall under the flat rate."""
    answers = load_sample_answers()
    answers["incomeTypes"].append("capital")
    answers["taxpayer"]["capital"] = {
        "sources": ["foreignBroker"],
        "broker": {"interestCents": 3_000_00, "shareGainCents": 0},
    }
    return file_document(answers)


def test_every_figure_has_its_term_in_order():
    assert list(TERMS) == list(get_args(FigureKey))


@pytest.mark.parametrize("name", ["family", "student", "investor"])
def test_projection_without_offsets_gives_filed_figures(name):
    filed = file_document(load_household(name))
    assert project_figures(filed, {}) == filed.figures


def test_projection_agrees_with_engine_on_reference_households():
    for case in load_cases("gettsim.jsonl"):
        estimate = calculate_document(case["answers"], case["year"])
        filed = create_filed_return(Answers.model_validate(case["answers"]), case["year"], estimate, None)
        assert (project_figures(filed, {}), calculate_refund(filed.figures)) == (filed.figures, estimate.result_cents)


def test_lists_lines_of_return_and_totals(sample):
    lines = compare_figures(sample, SAMPLE_REFUND_CENTS).lines
    assert {line.key: line.filed_cents for line in lines} == {
        "grossWage": 52_000_00,
        "workExpenses": 3_165_00,
        "totalIncome": 48_835_00,
        "provisionExpenses": 10_452_00,
        "specialExpenses": 36_00,
        "taxableIncome": 38_347_00,
        "tariffTax": 6_691_00,
        "incomeTax": 6_691_00,
        "withheldWageTax": 7_290_00,
    }


def test_wage_with_cents_is_listed_in_whole_euros():
    answers = load_sample_answers()
    answers["taxpayer"]["employments"]["item1"] |= {"printedGrossWageCents": 52_000_99, "wageTaxCents": 7_289_01}
    figures = file_document(answers).figures
    assert (figures["grossWage"], figures["withheldWageTax"]) == (52_000_00, 7_290_00)


def test_joint_return_lists_wages_per_spouse(family):
    assert (family.figures["grossWage"], family.figures["spouseGrossWage"]) == (72_000_00, 38_000_00)


def test_individual_return_holds_only_that_spouse():
    answers = load_household("family")
    answers["household"]["assessmentType"] = "individual"
    figures = file_document(answers, "spouse").figures
    assert (figures["grossWage"], figures["spouseGrossWage"], figures["withheldWageTax"]) == (38_000_00, 0, 7_400_00)


@pytest.mark.parametrize(
    ("change_cents", "expected"), [(0, "matches"), (-2_00, "matches"), (-2_01, "worse"), (2_01, "better")]
)
def test_verdict_tolerates_rounding(sample, change_cents, expected):
    assert compare_figures(sample, SAMPLE_REFUND_CENTS + change_cents).verdict == expected


def test_difference_without_figures_is_unexplained(sample):
    assert compare_figures(sample, 287_00).unexplained_cents == -312_00


def test_names_origin_and_no_total_below_it(sample):
    # 39,347 is taxed at 7,003.
    totals = {"totalIncome": 49_835_00, "taxableIncome": 39_347_00, "tariffTax": 7_003_00, "incomeTax": 7_003_00}
    comparison = compare_figures(sample, 287_00, workExpenses=2_165_00, **totals)
    assert (list_effects(comparison), comparison.unexplained_cents) == ([("workExpenses", -312_00)], 0)


def test_effects_and_remainder_add_up(sample):
    # 39,847 is taxed at 7,161.
    comparison = compare_figures(sample, 100_00, workExpenses=2_165_00, provisionExpenses=9_952_00)
    assert list_effects(comparison) == [("workExpenses", -312_00), ("provisionExpenses", -158_00)]
    assert comparison.unexplained_cents == -29_00


def test_total_stands_for_lines_that_were_not_typed(sample):
    assert list_effects(compare_figures(sample, 287_00, taxableIncome=39_347_00)) == [("taxableIncome", -312_00)]


def test_higher_tax_on_same_income_is_attributed_to_tariff(sample):
    comparison = compare_figures(sample, 399_00, taxableIncome=38_347_00, tariffTax=6_891_00, incomeTax=6_891_00)
    assert list_effects(comparison) == [("tariffTax", -200_00)]


def test_denied_credit_also_costs_church_tax(family):
    comparison = compare_figures(family, FAMILY_REFUND_CENTS - 327_00, taxCredits=0, churchTax=793_98 + 27_00)
    assert (list_effects(comparison), comparison.unexplained_cents) == ([("taxCredits", -327_00)], 0)


def test_denied_child_allowance_costs_saving_less_child_benefit():
    # At 42%, 198,698 is taxed at 61,180, and 9,756 less at 57,084. The Kindergeld is 3,108.
    document = create_couple_document(create_earner(200_000_00), {})
    document["children"] = {"child": {"birthDate": "2020-01-01", "parentage": "both"}}
    filed = create_filed_return(Answers.model_validate(document), 2026, calculate_document(document, 2026), None)
    comparison = compare_figures(filed, 0, childAllowances=0, benefitOffset=0)
    assert list_effects(comparison) == [("childAllowances", -988_00)]


def test_reasonable_burden_follows_higher_income():
    # § 33 (3) EStG: 6% of the 1,000 more, so that 60 less of the medical costs count.
    answers = load_sample_answers()
    answers["household"]["topics"] = ["medical"]
    answers["deductions"] = {"medicalCents": 5_000_00, "medicalRefundCents": 0}
    filed = file_document(answers)
    burden_cents = filed.figures["extraordinaryBurdens"] - 60_00
    comparison = compare_figures(filed, 0, workExpenses=2_165_00, extraordinaryBurdens=burden_cents)
    assert [difference.key for difference in comparison.differences] == ["workExpenses"]


def test_hardship_adjustment_follows_lower_side_income():
    # § 70 EStDV: 600 beside the wage are reduced by 820 - 600, so that 38,347 + 380 are taxable.
    answers = load_sample_answers()
    answers["incomeTypes"].append("side")
    answers["taxpayer"]["sideIncome"] = {"sources": ["services"], "serviceIncomeCents": 900_00}
    figures = {"otherIncome": 600_00, "totalIncome": 49_435_00, "taxableIncome": 38_727_00}
    comparison = compare_figures(file_document(answers), 0, **figures)
    assert [difference.key for difference in comparison.differences] == ["otherIncome"]


def test_capital_income_can_be_typed_under_either_rate(saver):
    assert {"capitalIncome", "capitalTax"} <= {line.key for line in compare_figures(saver, 0).lines}


def test_move_of_capital_income_to_tariff_is_not_objectionable(saver):
    comparison = compare_figures(saver, 0, capitalIncome=2_000_00, capitalTax=0)
    assert [(each.key, each.is_objectionable) for each in comparison.differences] == [
        ("capitalIncome", False),
        ("capitalTax", False),
    ]


@pytest.mark.parametrize(("expense_cents", "expected"), [(2_165_00, True), (3_163_00, False), (4_000_00, False)])
def test_only_disadvantage_beyond_rounding_is_objectionable(sample, expense_cents, expected):
    assert compare_figures(sample, 0, workExpenses=expense_cents).differences[0].is_objectionable is expected


def test_later_change_of_engine_makes_no_difference(sample):
    filed = replace(sample, figures=sample.figures | {"tariffTax": 6_700_00, "incomeTax": 6_700_00})
    comparison = compare_figures(filed, 590_00, tariffTax=6_700_00, incomeTax=6_700_00)
    assert (comparison.verdict, comparison.differences) == ("matches", [])


@pytest.mark.parametrize(
    ("refund_cents", "figures", "expected"),
    [
        pytest.param(287_00, {"workExpenses": 316_00, "totalIncome": 48_835_00}, ["totalIncome"], id="total as filed"),
        pytest.param(SAMPLE_REFUND_CENTS, {"grossWage": 5_200_00}, ["result"], id="result as filed"),
        pytest.param(287_00, {"incomeTax": 6_900_00, "withheldWageTax": 7_290_00}, ["result"], id="wrong balance"),
        pytest.param(0, {"totalIncome": 48_835_00, "taxableIncome": 83_347_00}, ["taxableIncome"], id="above total"),
        pytest.param(287_00, {"grossWage": 52_000_00, "totalIncome": 49_835_00}, [], id="line not typed"),
    ],
)
def test_names_total_that_contradicts_figures(sample, refund_cents, figures, expected):
    assert compare_figures(sample, refund_cents, **figures).inconsistent_keys == expected


def test_loss_year_is_unchecked_without_total_income(student):
    assert compare_figures(student, 140_00).verdict == "lossUnchecked"


def test_loss_year_matches_with_negative_total_income(student):
    assert compare_figures(student, 140_00, totalIncome=-2_748_00, taxableIncome=0).verdict == "matches"


def test_reduced_loss_is_objectionable_although_it_costs_no_tax(student):
    comparison = compare_figures(student, 140_00, workExpenses=3_748_00, totalIncome=-748_00)
    [difference] = comparison.differences
    assert comparison.verdict == "lossReduced"
    assert (difference.tax_effect_cents, difference.loss_effect_cents, difference.is_objectionable) == (
        0,
        -2000_00,
        True,
    )
