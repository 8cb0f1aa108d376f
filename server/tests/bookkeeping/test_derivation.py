from typing import get_args

import pytest

from erstatto.bookkeeping.categories import BUSINESS_CATEGORIES, CATEGORIES, Category
from erstatto.interview.evaluation import evaluate_answers
from erstatto.services.statement_labels import LINE_LABELS
from erstatto.tax.answers.statements import LineKey
from tests.bookkeeping.factories import (
    REGULAR,
    SMALL_BUSINESS,
    create_answers,
    create_booking,
    derive_answers,
    derive_owner,
    derive_statement,
    get_lines,
)
from tests.factories import NOW, create_earner

SALE = create_booking("sales", 3_000_00)
TOTALS = {"recordKeeping": "totals", "revenueCents": 5_000_00, "expenseCents": 0}
UNINSURED = {"insurance": {"healthInsuranceType": "none"}}
TAXABLE_TOTALS = {
    "recordKeeping": "totals",
    "topics": ["servicesFromAbroad"],
    "sales": {"standardCents": 10_000_00, "reducedCents": 1_000_00, "euBusinessCents": 500_00},
    "expenseCategories": ["meals", "software"],
    "expenses": {"mealsCents": 100_00, "softwareCents": 200_00},
    "expenseCents": 0,
    "inputVatCents": 19_00,
    "vatPaymentCents": 1_500_00,
    "euPurchaseCents": 200_00,
}


def test_every_category_is_defined():
    assert list(CATEGORIES) == list(get_args(Category))


def test_every_line_has_pdf_label():
    assert set(LINE_LABELS) == set(get_args(LineKey))


@pytest.mark.parametrize("category", BUSINESS_CATEGORIES)
def test_lines_add_up_to_totals(category):
    statement = derive_statement(REGULAR, create_booking(category, -11_90, CATEGORIES[category].vat_treatments[0]))
    assert sum(get_lines(statement).values()) == statement.revenue_cents + statement.expense_cents != 0


@pytest.mark.parametrize(("record_keeping", "expected_cents"), [("totals", 5_000_00), ("transactions", 3_000_00)])
def test_only_chosen_records_count(record_keeping, expected_cents):
    statement = derive_statement(SMALL_BUSINESS, SALE, **(TOTALS | {"recordKeeping": record_keeping}))
    assert statement.revenue_cents == expected_cents


def test_sales_typed_under_another_vat_status_do_not_count():
    statement = derive_statement(REGULAR, **(TAXABLE_TOTALS | {"revenueCents": 7_000_00}))
    assert statement.revenue_cents == 11_900_00 + 1_070_00 + 500_00


def test_typed_totals_give_same_result_as_their_transactions():
    typed_owner = derive_owner(REGULAR, **TAXABLE_TOTALS)
    booked_owner = derive_owner(
        REGULAR,
        create_booking("sales", 11_900_00, "standard"),
        create_booking("sales", 1_070_00, "reduced"),
        create_booking("sales", 500_00, "euBusiness"),
        create_booking("meals", -119_00, "standard"),
        create_booking("software", -200_00, "euBusiness"),
        create_booking("vatPayment", -1_500_00),
    )
    assert typed_owner.vat_summary == booked_owner.vat_summary
    assert get_lines(typed_owner.businesses["item1"].statement) == get_lines(booked_owner.businesses["item1"].statement)


def test_small_business_types_vat_settled_for_earlier_years():
    # H 9b EStH: VAT paid to the tax office is an expense and VAT refunded is revenue, whatever the status is now.
    selections = {"topics": ["otherRevenue"], "expenseCategories": ["vatPayment"]}
    statement = derive_statement(SMALL_BUSINESS, **TOTALS, **selections, vatPaymentCents=700_00, vatRefundCents=90_00)
    assert get_lines(statement) == {"smallBusinessSales": 5_000_00, "vatRefund": 90_00, "vatPayment": 700_00}


def test_business_without_confirmed_transaction_has_no_estimate():
    answers = create_answers(SMALL_BUSINESS, TOTALS | {"recordKeeping": "transactions"}, **UNINSURED)
    assert evaluate_answers(derive_answers(answers), 2025, NOW).estimate is None


def test_revenue_and_expense_totals_suffice_for_estimate():
    answers = create_answers(None, {"revenueCents": 5_000_00, "expenseCents": 1_000_00}, **UNINSURED)
    assert evaluate_answers(derive_answers(answers), 2025, NOW).estimate.total_income_cents == 4_000_00


def test_revenue_and_expense_totals_do_not_complete_business():
    answers = create_answers(None, {"revenueCents": 5_000_00, "expenseCents": 1_000_00}, **UNINSURED)
    evaluation = evaluate_answers(derive_answers(answers), 2025, NOW)
    assert {"taxpayer.vat.status", "taxpayer.businesses.item1.recordKeeping"} <= set(evaluation.missing_fields)


def test_home_office_maximum_is_shared_by_businesses_and_job():
    business = TOTALS | {"topics": ["homeOffice"], "homeOfficeDayCount": 90}
    answers = create_answers(SMALL_BUSINESS, business, business, **create_earner(40_000_00, homeOfficeDayCount=100))
    owner = evaluate_answers(derive_answers(answers), 2025, NOW).normalized_answers.taxpayer
    assert [business.expense_cents for business in owner.businesses.values()] == [540_00, 540_00]
    assert owner.home_office_day_count == 30


def test_studies_get_home_office_days_remaining_after_business_and_job():
    business = TOTALS | {"topics": ["homeOffice"], "homeOfficeDayCount": 90}
    person = create_earner(40_000_00, homeOfficeDayCount=100, education={"stage": "further", "homeDayCount": 50})
    answers = derive_answers(create_answers(SMALL_BUSINESS, business, **person))
    assert evaluate_answers(answers, 2025, NOW).normalized_answers.taxpayer.education.home_day_count == 20


def test_second_business_gets_remaining_home_office_days():
    business = TOTALS | {"topics": ["homeOffice"], "homeOfficeDayCount": 200}
    owner = derive_answers(create_answers(SMALL_BUSINESS, business, business)).taxpayer
    assert [business.statement.expense_cents for business in owner.businesses.values()] == [1_200_00, 60_00]
