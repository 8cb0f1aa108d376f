"""Sonderausgaben other than provision expenses, §§ 10, 10b and 10c EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.child_costs import itemize_child_costs
from erstatto.tax.donations import itemize_donations
from erstatto.tax.education import itemize_first_education
from erstatto.tax.explanation import Details, adjust_details, create_detail, drop_zero_details, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.tax_unit import TaxUnit, calculate_share, itemize_by_person, list_persons
from erstatto.tax.withholding import sum_capital_field, sum_withheld_church_tax


def calculate_church_tax_flows(unit: TaxUnit, is_capital_in_tariff: bool) -> tuple[int, int]:
    """Return the church tax paid and refunded in the calendar year, § 10 (1) no. 4 EStG.

    Church tax on flat-taxed capital income does not count.
    """
    persons = list_persons(unit)
    paid_cents = sum_cents(
        sum_withheld_church_tax(persons),
        sum_capital_field(persons, "withheld_church_tax_cents") if is_capital_in_tariff else 0,
        calculate_share(unit, unit.advance_tax_payments.church_tax_cents, unit.shares.advance_payment_percent),
        *(person.church_tax_arrears_cents for person in persons),
    )
    refund_cents = sum_cents(*(person.church_tax_refund_cents for person in persons))
    return ceil_to_euro(paid_cents), floor_to_euro(refund_cents)


def itemize_special_expenses(unit: TaxUnit, total_income_cents: int, is_capital_in_tariff: bool) -> tuple[Details, int]:
    """Also return the church tax refund that exceeds the church tax paid, § 10 (4b) EStG."""
    paid_cents, refund_cents = calculate_church_tax_flows(unit, is_capital_in_tariff)
    church_details = [
        create_detail("churchTaxPaid", paid_cents),
        create_detail("churchTaxRefund", -min(refund_cents, paid_cents)),
    ]
    details = [
        *drop_zero_details(church_details),
        *(detail for claim in unit.child_claims for detail in itemize_child_costs(claim, unit)),
        *itemize_by_person(unit, lambda income: itemize_first_education(income.person, unit.parameters)),
        *itemize_donations(unit, total_income_cents),
    ]
    allowance_cents = law.SPECIAL_EXPENSE_ALLOWANCE_CENTS * len(unit.incomes)
    key = "belowSpecialExpenseAllowance" if details else "specialExpenseAllowance"
    details = adjust_details(
        details, max(sum_details(details), allowance_cents), key, {"allowanceCents": allowance_cents}
    )
    return details, max(0, refund_cents - paid_cents)
