import pytest

from erstatto.tax.answers import Answers
from erstatto.tax.filing_duty import list_filing_duty_reasons
from tests.factories import create_document


def list_reasons(document, year=2025):
    return list_filing_duty_reasons(Answers.model_validate(document), year)


@pytest.mark.parametrize(("benefit_cents", "expected"), [(410_00, []), (411_00, ["wageReplacement"])])
def test_wage_replacement_above_410_requires_filing(benefit_cents, expected):
    assert list_reasons(create_document(wageReplacementCents=benefit_cents)) == expected


def test_tax_class_six_requires_filing():
    assert list_reasons(create_document({"taxClass": "VI"})) == ["simultaneousEmployers"]


@pytest.mark.parametrize(("year", "expected"), [(2024, ["severanceTaxedAtReducedRate"]), (2025, [])])
def test_line_10_requires_filing_until_2024(year, expected):
    assert list_reasons(create_document({"severancePayCents": 5_000_00}), year) == expected


@pytest.mark.parametrize(("wage_cents", "expected"), [(13_362_00, []), (13_363_00, ["withholdingAllowance"])])
def test_withholding_allowance_requires_filing_above_wage_threshold(wage_cents, expected):
    document = create_document({"printedGrossWageCents": wage_cents}, {"filingDutyTriggers": ["withholdingAllowance"]})
    assert list_reasons(document) == expected


@pytest.mark.parametrize(("year", "expected"), [(2025, []), (2026, ["healthRefund"])])
def test_health_refund_above_410_requires_filing_from_2026(year, expected):
    assert list_reasons(create_document(insurance={"healthRefundCents": 411_00}), year) == expected
