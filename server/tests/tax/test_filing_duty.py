"""§§ 32d (3), 46 (2) and 51a (2d) EStG and § 56 EStDV. Unanswered contributions are assumed at the statutory rates."""

import pytest

from erstatto.tax.filing_duty import list_filing_duty_reasons
from tests.factories import create_items, evaluate_document

JOB = {"printedGrossWageCents": 50_000_00}


def create_answers(lines=None, income_types=("employment",), household=None, **taxpayer):
    return {
        "incomeTypes": list(income_types),
        "household": household or {},
        "taxpayer": {"employments": create_items(JOB | (lines or {})), **taxpayer},
    }


def create_landlord(rent_cents, lines=None, **taxpayer):
    return create_answers(lines, ["employment", "rental"], rentals=create_items({"rentCents": rent_cents}), **taxpayer)


def create_investor(capital, **taxpayer):
    return create_answers(income_types=["employment", "capital"], capital=capital, **taxpayer)


def create_couple(taxpayer_class, spouse_class):
    household = {"maritalStatus": "married", "spouseIncomeTypes": ["employment"] if spouse_class else []}
    spouse = {"employments": create_items(JOB | {"taxClass": spouse_class})}
    return create_answers({"taxClass": taxpayer_class}, household=household) | {"spouse": spouse}


def list_reasons(document, year=2025):
    evaluation = evaluate_document(document, year)
    return list_filing_duty_reasons(evaluation.visible_answers, evaluation.normalized_answers, year)


def test_employee_files_voluntarily():
    assert list_reasons(create_answers()) == []


@pytest.mark.parametrize(("rent_cents", "expected"), [(410_00, []), (411_00, ["otherIncome"])])
def test_other_income_above_410_requires_filing(rent_cents, expected):
    assert list_reasons(create_landlord(rent_cents)) == expected


def test_other_income_is_tested_after_its_old_age_relief():
    # § 46 (2) no. 1 EStG: 450 - 14% = 387.
    assert list_reasons(create_landlord(450_00, {"printedGrossWageCents": 3_000_00}, birthDate="1958-06-30")) == []


@pytest.mark.parametrize(("benefit_cents", "expected"), [(410_00, []), (411_00, ["wageReplacement"])])
def test_wage_replacement_above_410_requires_filing(benefit_cents, expected):
    document = create_answers(household={"circumstances": ["wageReplacement"]}, wageReplacementCents=benefit_cents)
    assert list_reasons(document) == expected


def test_tax_class_six_requires_filing():
    assert list_reasons(create_answers({"taxClass": "VI"})) == ["simultaneousEmployers"]


@pytest.mark.parametrize(
    ("year", "premium_cents", "expected"),
    [(2025, 1_899_00, ["payrollInsuranceExcess"]), (2025, 1_900_00, []), (2026, 1_899_00, [])],
)
def test_insurance_below_payroll_minimum_requires_filing_until_2025(year, premium_cents, expected):
    lines = {"healthInsuranceCents": 0, "careInsuranceCents": 0, "unemploymentInsuranceCents": 0}
    insurance = {"healthInsuranceType": "privateWithAid", "basicHealthCents": premium_cents}
    assert list_reasons(create_answers(lines, insurance=insurance), year) == expected


def test_change_of_employer_does_not_double_payroll_minimum():
    # § 39b (2) EStG annualizes each month's wage, so consecutive jobs share the 1,900. The premiums are about 3,400.
    job = {"printedGrossWageCents": 16_000_00, "taxClass": "I"}
    document = create_answers(household={"circumstances": ["furtherEmployers"]}, employments=create_items(job, job))
    assert list_reasons(document) == []


@pytest.mark.parametrize(
    ("year", "refund_cents", "expected"), [(2025, 411_00, []), (2026, 410_00, []), (2026, 411_00, ["healthRefund"])]
)
def test_health_refund_above_410_requires_filing_from_2026(year, refund_cents, expected):
    insurance = {"healthInsuranceType": "private", "basicHealthCents": 5_000_00, "healthRefundCents": refund_cents}
    assert list_reasons(create_answers(insurance=insurance), year) == expected


@pytest.mark.parametrize(
    ("tax_classes", "expected"),
    [
        (("IV", "IV"), []),
        (("III", None), []),
        (("III", "V"), ["spouseTaxClasses"]),
        (("IVWithFactor", "IVWithFactor"), ["spouseTaxClasses"]),
    ],
)
def test_tax_class_five_or_factor_requires_filing(tax_classes, expected):
    assert list_reasons(create_couple(*tax_classes)) == expected


def test_tax_classes_require_filing_only_if_both_spouses_earn_wage():
    # § 46 (2) no. 3a EStG.
    assert list_reasons(create_couple("V", None)) == []


@pytest.mark.parametrize(
    ("year", "threshold_cents"), [(2023, 12_174_00), (2024, 13_050_00), (2025, 13_362_00), (2026, 13_614_00)]
)
@pytest.mark.parametrize(("excess_cents", "expected"), [(0, False), (1_00, True)])
def test_withholding_allowance_requires_filing_above_wage_threshold(year, threshold_cents, excess_cents, expected):
    lines = {"printedGrossWageCents": threshold_cents + excess_cents}
    document = create_answers(lines, household={"filingDutyTriggers": ["withholdingAllowance"]})
    assert ("withholdingAllowance" in list_reasons(document, year)) is expected


@pytest.mark.parametrize(("year", "expected"), [(2024, ["severanceTaxedAtReducedRate"]), (2025, [])])
def test_line_10_requires_filing_until_2024(year, expected):
    lines = {"furtherLines": ["severance"], "severancePayCents": 5_000_00}
    assert list_reasons(create_answers(lines), year) == expected


def test_line_19_does_not_require_filing():
    assert list_reasons(create_answers({"furtherLines": ["severance"], "includedSeveranceCents": 5_000_00}), 2024) == []


@pytest.mark.parametrize("trigger", ["capitalLetterS", "requestedByTaxOffice"])
def test_declared_trigger_requires_filing(trigger):
    assert list_reasons(create_answers(household={"filingDutyTriggers": [trigger]})) == [trigger]


def test_income_at_foreign_broker_requires_filing():
    capital = {"sources": ["foreignBroker"], "broker": {"interestCents": 2_000_00}}
    assert list_reasons(create_investor(capital)) == ["untaxedCapitalIncome"]


@pytest.mark.parametrize(
    "capital",
    [
        {"sources": ["foreignBroker"], "broker": {"shareLossCents": 2_000_00}},
        {"sources": ["foreignFunds"], "funds": create_items({"distributionCents": 0, "wasSold": False})},
    ],
    ids=["lossOnly", "fundWithoutIncome"],
)
def test_foreign_account_without_receipts_does_not_require_filing(capital):
    # § 32d (3) EStG needs taxable receipts that bore no withholding.
    assert list_reasons(create_investor(capital)) == []


@pytest.mark.parametrize(("church_tax_cents", "expected"), [(0, ["capitalChurchTax"]), (44_00, [])])
def test_unwithheld_church_tax_on_capital_income_requires_filing(church_tax_cents, expected):
    certificate = {"incomeCents": 3_000_00, "withheldTaxCents": 489_00, "withheldChurchTaxCents": church_tax_cents}
    capital = {"sources": ["germanBank"], "certificates": create_items(certificate)}
    assert list_reasons(create_investor(capital, religion="catholic")) == expected


@pytest.mark.parametrize(
    ("marital_status", "rent_cents", "expected"),
    [
        ("single", 12_096_00, []),
        ("single", 12_097_00, ["incomeWithoutWage"]),
        ("married", 24_192_00, []),
        ("married", 24_193_00, ["incomeWithoutWage"]),
    ],
)
def test_income_above_basic_allowance_requires_filing_without_wage(marital_status, rent_cents, expected):
    rentals = create_items({"rentCents": rent_cents})
    document = create_answers(income_types=["rental"], household={"maritalStatus": marital_status}, rentals=rentals)
    assert list_reasons(document) == expected


def test_business_without_wage_requires_filing():
    businesses = create_items({"kind": "selfEmployed", "revenueCents": 5_000_00})
    assert list_reasons(create_answers(income_types=["selfEmployed"], businesses=businesses)) == ["business"]


def test_carried_loss_requires_filing():
    document = create_answers(household={"topics": ["carriedLosses"]}, carriedLosses={"generalCents": 1_00})
    assert list_reasons(document) == ["carriedLoss"]


def test_individual_assessment_keeps_duty_of_joint_return():
    # § 46 (2) no. 1 EStG: one spouse's benefits and the other's wage.
    household = {"maritalStatus": "married", "assessmentType": "individual"}
    document = create_answers(household=household) | {"spouse": {"wageReplacementCents": 14_000_00}}
    assert list_reasons(document) == ["wageReplacement"]
