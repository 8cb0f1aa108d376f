from tests.factories import create_document, evaluate_document

SEVERANCE = {"furtherLines": ["severance"], "printedGrossWageCents": 60_000_00, "severancePayCents": 10_000_00}


def normalize_statement(statement, year=2025, **taxpayer):
    return evaluate_document(create_document(statement, **taxpayer), year).normalized_answers.taxpayer.employments[
        "job"
    ]


def get_wage_parts(employment):
    return employment.gross_wage_cents, employment.severance_pay_cents


def test_line_10_is_outside_line_3_until_2024():
    assert get_wage_parts(normalize_statement(SEVERANCE, 2024)) == (60_000_00, 10_000_00)


def test_line_10_is_inside_line_3_from_2025():
    assert get_wage_parts(normalize_statement(SEVERANCE, 2025)) == (50_000_00, 10_000_00)


def test_line_19_is_inside_line_3():
    statement = SEVERANCE | {"severancePayCents": 0, "includedSeveranceCents": 4_000_00}
    assert get_wage_parts(normalize_statement(statement, 2024)) == (56_000_00, 4_000_00)


def test_severance_without_concentration_is_ordinary_wage():
    assert get_wage_parts(normalize_statement(SEVERANCE | {"isSeveranceConcentrated": False}, 2024)) == (70_000_00, 0)


def test_answer_of_hidden_page_is_dropped():
    assert get_wage_parts(normalize_statement(SEVERANCE | {"furtherLines": []}, 2024)) == (60_000_00, 0)


def test_answer_is_kept_while_its_condition_is_undecided():
    assert normalize_statement({"churchTaxCents": 500_00}).church_tax_cents == 500_00


def test_unanswered_pension_contribution_is_assumed_up_to_ceiling():
    # 96,600 × 9.3%.
    assert normalize_statement({"printedGrossWageCents": 120_000_00}).pension_employee_cents == 8_983_80


def test_contribution_answered_with_zero_is_not_assumed():
    statement = {"printedGrossWageCents": 50_000_00, "pensionEmployeeCents": 0}
    assert normalize_statement(statement).pension_employee_cents == 0


def test_answer_behind_hidden_question_is_dropped():
    document = create_document(capital={"sources": ["foreignBroker"], "broker": {"interestCents": 5_000_00}})
    assert evaluate_document(document).normalized_answers.taxpayer.capital.broker.interest_cents is None


def test_items_of_deselected_income_type_are_dropped():
    document = create_document(rentals={"flat": {"rentCents": 5_000_00}})
    assert evaluate_document(document).normalized_answers.taxpayer.rentals is None


def test_certificates_are_summed():
    certificates = {"a": {"incomeCents": 700_00}, "b": {"incomeCents": 500_50}}
    document = create_document(capital={"certificates": certificates}) | {"incomeTypes": ["capital"]}
    assert evaluate_document(document).normalized_answers.taxpayer.capital.income_cents == 1_200_50
