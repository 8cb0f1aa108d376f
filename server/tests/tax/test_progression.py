"""§§ 2 (7) and 32b EStG. In 2025, the tax on 50,000 is 10,691, a rate of 21.3820%."""

import pytest

from erstatto.tax.answers.person import Person
from erstatto.tax.employment import calculate_progression_income
from tests.factories import calculate_document, create_document, create_items

WAGE = {"grossWageCents": 41_266_00}


@pytest.mark.parametrize(
    ("lines", "taxpayer"),
    [
        ({"treatyExemptWageCents": 10_000_00}, {}),
        ({"decreeExemptWageCents": 10_000_00}, {}),
        ({}, {"foreign": {"exemptIncomeCents": 10_000_00}}),
        ({}, {"foreign": {"nonResidentIncomeCents": 10_000_00}}),
        ({}, {"wageReplacementCents": 12_000_00, "repaidWageReplacementCents": 2_000_00}),
    ],
)
def test_exempt_income_raises_rate(lines, taxpayer):
    # 40,000 × 21.3820%.
    assert calculate_document(create_document(WAGE | lines, **taxpayer)).income_tax_cents == 8_552_00


def test_repaid_benefits_lower_rate():
    # The tax on 30,000 is 4,303, and 40,000 × 14.3433% = 5,737.32.
    assert calculate_document(create_document(WAGE, repaidWageReplacementCents=10_000_00)).income_tax_cents == 5_737_00


def test_unused_employee_allowance_reduces_exempt_wage():
    # 40,000 at the rate of 40,000 + 11,230 - 1,230.
    taxpayer = {"rentals": create_items({"rentCents": 40_036_00}), "foreign": {"exemptIncomeCents": 11_230_00}}
    assert calculate_document({"taxpayer": taxpayer}).income_tax_cents == 8_552_00


@pytest.mark.parametrize(("expense_cents", "benefit_cents"), [(1_230_00, 11_230_00), (1_231_00, 10_000_00)])
def test_employee_allowance_reduces_benefits_unless_expenses_exceed_it(expense_cents, benefit_cents):
    # § 32b (2) no. 1 EStG and BFH III R 61/12. In both cases, 40,000 are taxed at the rate of 50,000.
    taxpayer = {
        "rentals": create_items({"rentCents": 40_036_00 + expense_cents}),
        "education": {"stage": "further", "feeCents": expense_cents},
        "wageReplacementCents": benefit_cents,
    }
    assert calculate_document({"taxpayer": taxpayer}).income_tax_cents == 8_552_00


def test_moving_year_taxes_income_below_basic_allowance_at_full_year_rate():
    # 10,000 × 21.3820%. The employee allowance is not prorated.
    household = {"borderMove": "arrived", "borderMoveDate": "2025-10-01"}
    document = create_document({"grossWageCents": 11_266_00}, household, foreign={"nonResidentIncomeCents": 40_000_00})
    assert calculate_document(document).income_tax_cents == 2_138_00


def test_benefits_are_rounded_down_per_field():
    person = {"wageReplacementCents": 5_000_60, "employments": {"job": {"wageReplacementCents": 4_999_60}}}
    assert calculate_progression_income(Person.model_validate(person), unused_allowance_cents=0) == 9_999_00


def test_line_15_counts_as_wage_replacement():
    # The tax office's calculator for 2025: taxable income 30,000 with 8,000 of benefits.
    document = create_document({"grossWageCents": 31_266_00, "wageReplacementCents": 8_000_00})
    assert calculate_document(document).income_tax_cents == 5_280_00
