import pytest

from erstatto_dev.seed import load_sample_answers
from tests.factories import create_document, evaluate_document

STATEMENT = {"printedGrossWageCents": 50_000_00, "wageTaxCents": 7_000_00}


def test_complete_answers_have_no_missing_field():
    assert evaluate_document(load_sample_answers()).missing_fields == []


def test_gross_wage_and_wage_tax_suffice_for_estimate():
    assert evaluate_document(create_document(STATEMENT)).estimate is not None


def test_derived_gross_wage_stands_in_for_printed_line():
    assert evaluate_document(create_document({"grossWageCents": 50_000_00, "wageTaxCents": 0})).estimate is not None


def test_no_estimate_without_wage_tax():
    assert evaluate_document(create_document({"printedGrossWageCents": 50_000_00})).estimate is None


@pytest.mark.parametrize("circumstance", ["furtherEmployers", "wageReplacement"])
def test_no_estimate_while_declared_income_lacks_amount(circumstance):
    assert evaluate_document(create_document(STATEMENT, {"circumstances": [circumstance]})).estimate is None


def test_wage_tax_above_gross_wage_counts_as_missing():
    evaluation = evaluate_document(create_document({"printedGrossWageCents": 52_00, "wageTaxCents": 7_000_00}))
    assert "taxpayer.employments.job.wageTaxCents" in evaluation.missing_fields


def test_absent_collection_is_missing():
    assert "taxpayer.commutes" in evaluate_document(create_document(STATEMENT)).missing_fields


def test_empty_collection_is_answered():
    assert "taxpayer.commutes" not in evaluate_document(create_document(STATEMENT, commutes={})).missing_fields


@pytest.mark.parametrize(
    ("document", "expected_reason"),
    [
        (create_document(STATEMENT, {"maritalStatus": "married"}), "married"),
        (create_document(STATEMENT, {"circumstances": ["children"]}), "children"),
        (create_document(STATEMENT | {"furtherLines": ["pensionPayments"]}), "pensionPayments"),
        (create_document(STATEMENT) | {"incomeTypes": ["employment", "crypto"]}, "crypto"),
    ],
)
def test_unsupported_case_is_blocked_instead_of_estimated(document, expected_reason):
    evaluation = evaluate_document(document)
    assert (evaluation.block_reasons, evaluation.estimate) == ([expected_reason], None)


def test_no_estimate_while_health_cover_outside_payroll_is_unknown():
    assert evaluate_document(create_document(STATEMENT | {"healthInsuranceCents": 0})).estimate is None


def test_tax_class_of_married_person_is_blocked():
    assert evaluate_document(create_document(STATEMENT | {"taxClass": "III"})).block_reasons == ["III"]
