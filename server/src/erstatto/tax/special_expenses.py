"""Sonderausgaben other than provision expenses, §§ 10 and 10c EStG."""

from erstatto.tax.answers import Person
from erstatto.tax.explanation import EstimateDetail, adjust_details, create_detail, drop_zero_details, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.withholding import sum_withheld_church_tax
from erstatto.tax.year_table import YearParameters


def calculate_church_tax_flows(persons: list[Person]) -> tuple[int, int]:
    """Return the church tax paid and the church tax refunded in the calendar year, § 10 (1) no. 4 EStG."""
    paid_cents = sum_cents(sum_withheld_church_tax(persons), *(person.church_tax_arrears_cents for person in persons))
    refund_cents = sum_cents(*(person.church_tax_refund_cents for person in persons))
    return ceil_to_euro(paid_cents), floor_to_euro(refund_cents)


def itemize_special_expenses(persons: list[Person], parameters: YearParameters) -> list[EstimateDetail]:
    paid_cents, refund_cents = calculate_church_tax_flows(persons)
    details = drop_zero_details(
        [create_detail("churchTaxPaid", paid_cents), create_detail("churchTaxRefund", -min(refund_cents, paid_cents))]
    )
    allowance_cents = parameters.special_expense_allowance_cents * len(persons)
    deductible_cents = max(sum_details(details), allowance_cents)
    return adjust_details(details, deductible_cents, "specialExpenseAllowance", {"allowanceCents": allowance_cents})


def itemize_excess_refund(persons: list[Person]) -> list[EstimateDetail]:
    """Erstattungsüberhang, § 10 (4b) EStG: a refund above the church tax paid is added to income."""
    paid_cents, refund_cents = calculate_church_tax_flows(persons)
    return drop_zero_details([create_detail("excessChurchTaxRefund", max(0, refund_cents - paid_cents))])
