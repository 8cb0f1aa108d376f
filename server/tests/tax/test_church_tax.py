"""A wage of 41,266 gives a taxable income of 40,000, on which the 2025 tariff is 7,320."""

import pytest

from tests.factories import calculate_document, create_document

WAGE = {"grossWageCents": 41_266_00}


@pytest.mark.parametrize(("state", "expected_cents"), [("NW", 658_80), ("BY", 585_60), ("BW", 585_60)])
def test_rate_depends_on_federal_state(state, expected_cents):
    document = create_document(WAGE, {"federalState": state}, religion="catholic")
    assert calculate_document(document).church_tax_cents == expected_cents


def test_non_member_pays_none():
    assert calculate_document(create_document(WAGE, religion="none")).church_tax_cents == 0


def test_part_year_member_pays_one_twelfth_per_month():
    # 658.80 × 5 / 12.
    document = create_document(WAGE, religion="protestant", churchMonthCount=5)
    assert calculate_document(document).church_tax_cents == 274_50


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
