import pytest

from erstatto_dev.seed import load_sample_answers
from tests.factories import create_document, evaluate_document

STATEMENT = {"printedGrossWageCents": 50_000_00, "wageTaxCents": 7_000_00}


def test_complete_answers_have_no_missing_field():
    assert evaluate_document(load_sample_answers()).missing_fields == []


def test_gross_wage_and_wage_tax_suffice_for_estimate():
    assert evaluate_document(create_document(STATEMENT)).estimate is not None


def test_derived_gross_wage_replaces_printed_line():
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
        (create_document(STATEMENT | {"furtherLines": ["pensionPayments"]}), "pensionPayments"),
        (create_document(STATEMENT, {"maritalStatus": "married", "spouseIncomeTypes": ["pension"]}), "pension"),
        (
            create_document(STATEMENT, {"maritalStatus": "married", "spouseCircumstances": ["spouseAbroad"]}),
            "spouseAbroad",
        ),
        (
            create_document(STATEMENT, businesses={"a": {"accounting": "doubleEntry"}}) | {"incomeTypes": ["trade"]},
            "doubleEntry",
        ),
        (
            create_document(STATEMENT, foreign={"sources": ["complexForeign"]}) | {"incomeTypes": ["foreign"]},
            "complexForeign",
        ),
    ],
)
def test_unsupported_case_is_blocked_instead_of_estimated(document, expected_reason):
    evaluation = evaluate_document(document)
    assert (evaluation.block_reasons, evaluation.estimate) == ([expected_reason], None)


def test_no_estimate_while_health_cover_outside_payroll_is_unknown():
    assert evaluate_document(create_document(STATEMENT | {"healthInsuranceCents": 0})).estimate is None


@pytest.mark.parametrize("income_type", ["selfEmployed", "trade", "capital", "crypto", "rental", "foreign", "side"])
def test_no_estimate_while_selected_income_type_lacks_amounts(income_type):
    assert evaluate_document(create_document(STATEMENT) | {"incomeTypes": ["employment", income_type]}).estimate is None


def test_no_estimate_while_wage_of_spouse_is_missing():
    household = {"maritalStatus": "married", "spouseIncomeTypes": ["employment"]}
    assert evaluate_document(create_document(STATEMENT, household)).estimate is None


def test_total_replaces_question_about_its_sources():
    document = create_document(STATEMENT, crypto={"gainCents": 2_000_00}) | {"incomeTypes": ["employment", "crypto"]}
    assert evaluate_document(document).estimate.total_income_cents == 50_000_00 - 1_230_00 + 2_000_00


def test_return_without_income_has_estimate():
    assert evaluate_document({"incomeTypes": []}).estimate.result_cents == 0


def test_payslip_gives_estimate():
    assert evaluate_document(create_document(STATEMENT | {"source": "payslip"})).estimate is not None


def test_payslip_keeps_return_incomplete():
    document = load_sample_answers()
    document["taxpayer"]["employments"]["item1"]["source"] = "payslip"
    assert evaluate_document(document).missing_fields == ["taxpayer.employments.item1.source"]


@pytest.mark.parametrize(
    ("iban", "expected"), [("CH9300762011623852957", ["bankAccount.bic"]), ("AT611904300234573201", [])]
)
def test_bic_is_asked_for_a_swiss_iban_only(iban, expected):
    assert evaluate_document(load_sample_answers() | {"bankAccount": {"iban": iban}}).missing_fields == expected
