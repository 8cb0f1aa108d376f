"""Anlage N: the wage statements."""

import pytest

from erstatto.interview.normalization import normalize_answers
from erstatto.tax.answers import Answers, dump_answers
from tests.elster.forms import list_form_problems, list_forms, read_block, read_form, read_values
from tests.factories import create_couple_document, create_document, create_earner, create_items

STATEMENT = {"taxClass": "I", "printedGrossWageCents": 50_000_60, "wageTaxCents": 7_000_25}
SEVERANCE = STATEMENT | {"severancePayCents": 20_000_00, "severanceWageTaxCents": 6_000_00}


def read_wages(*employments, year=2024):
    answers = Answers.model_validate(create_document(employments=create_items(*employments)))
    return read_block("N", "ArbL", dump_answers(normalize_answers(answers, year)), year)


def test_lists_a_statement_with_cents_and_its_sum_in_whole_euros():
    assert read_wages(STATEMENT | {"soliCents": 12_05, "spouseChurchTaxCents": 300_00}) == {
        "LStB_1_5_Einz/E0200204": "50000,60",
        "LStB_1_5_Einz/E0200304": "7000,25",
        "LStB_1_5_Einz/E0200404": "12,05",
        "LStB_1_5_Einz/E0200604": "300,00",
        "LStB_1_5_Sum/E0200002": "1",
        "LStB_1_5_Sum/E0200201": "50000",
        "LStB_1_5_Sum/E0200301": "7000,25",
        "LStB_1_5_Sum/E0200401": "12,05",
        "LStB_1_5_Sum/E0200601": "300,00",
    }


def test_sends_a_members_church_tax_even_if_none_was_withheld():
    values = read_block("N", "ArbL", create_document(religion="catholic"))
    assert (values["LStB_1_5_Einz/E0200504"], values["LStB_1_5_Sum/E0200501"]) == ("0,00", "0,00")


def test_sums_tax_class_six_apart_from_the_other_employers():
    side_job = {"taxClass": "VI", "printedGrossWageCents": 3_000_00, "wageTaxCents": 400_00}
    values = read_wages(side_job, STATEMENT, STATEMENT)
    assert [values[f"LStB_1_5_Sum/{name}"] for name in ("E0200002", "E0200201")] == ["1", "100001"]
    assert [values[f"LStB_6_Sum/{name}"] for name in ("E0200203", "E0200303")] == ["3000", "400,00"]


def test_rounds_the_sums_so_that_they_add_up_to_the_estimated_wage():
    values = read_wages(STATEMENT, STATEMENT | {"taxClass": "VI"})
    assert int(values["LStB_1_5_Sum/E0200201"]) + int(values["LStB_6_Sum/E0200203"]) == 100_001


def test_declares_line_10_beside_the_gross_wage_until_2024():
    values = read_wages(SEVERANCE)
    assert values["LStB_1_5_Einz/E0200204"] == "50000,60"
    assert (values["Erm_best/Sum/E0201002"], values["Erm_best_Abz_Betr/Sum/E0201201"]) == ("20000", "6000,00")


@pytest.mark.parametrize(("year", "line"), [(2024, "includedSeveranceCents"), (2025, "severancePayCents")])
def test_declares_severance_that_line_3_includes_as_part_of_the_gross_wage(year, line):
    values = read_wages(STATEMENT | {line: 20_000_00}, year=year)
    assert (values["LStB_1_5_Sum/E0200201"], values["Nicht_erm_best/Sum/E0201806"]) == ("50000", "20000")
    assert "Erm_best/Sum/E0201002" not in values


def test_declares_severance_without_the_one_fifth_rule_as_ordinary_wage():
    values = read_wages(SEVERANCE | {"isSeveranceConcentrated": False})
    assert (values["LStB_1_5_Sum/E0200201"], values["LStB_1_5_Sum/E0200301"]) == ("70000", "13000,25")
    assert [path for path in values if "rm_best" in path] == []


def test_declares_wage_replacement_of_line_15():
    assert read_wages(STATEMENT | {"wageReplacementCents": 812_90})["Ersatzleist/Betrag/Sum/E0202001"] == "812"


def test_has_one_form_per_spouse_in_a_joint_return():
    forms = list_forms("N", create_couple_document(create_earner(40_000_00), create_earner(30_000_00)))
    assert [read_values(form)["Person"] for form in forms] == ["PersonA", "PersonB"]


def test_makes_the_spouse_person_a_of_an_individual_return():
    document = create_couple_document(create_earner(40_000_00), create_earner(30_000_00), assessmentType="individual")
    values = read_form("N", document, return_index=1)
    assert (values["Person"], values["ArbL/LStB_1_5_Sum/E0200201"]) == ("PersonA", "30000")


def test_reports_more_statements_than_the_form_holds():
    document = create_document(employments=create_items(*[{"grossWageCents": 100_00}] * 100))
    assert list_form_problems("N", document) == [("tooManyItems", "taxpayer.employments")]
