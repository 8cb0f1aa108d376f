"""Taxes already withheld from wages, § 36 (2) no. 2 EStG."""

from erstatto.tax.answers import Employment, Person
from erstatto.tax.explanation import EstimateDetail, adjust_details, create_detail, drop_zero_details
from erstatto.tax.money import ceil_to_euro, sum_cents


def list_employments(persons: list[Person]) -> list[Employment]:
    return [employment for person in persons for employment in (person.employments or {}).values()]


def sum_withheld_church_tax(persons: list[Person]) -> int:
    return sum(sum_cents(e.church_tax_cents, e.severance_church_tax_cents) for e in list_employments(persons))


def itemize_withholding(persons: list[Person]) -> list[EstimateDetail]:
    """§ 36 (3) EStG rounds the summed wage tax up to whole euros. The surcharges are credited to the cent."""
    employments = list_employments(persons)
    wage_tax_cents = sum(sum_cents(e.wage_tax_cents, e.severance_wage_tax_cents) for e in employments)
    soli_cents = sum(sum_cents(e.soli_cents, e.severance_soli_cents) for e in employments)
    wage_tax = create_detail("withheldWageTax", wage_tax_cents)
    surcharges = [
        create_detail("withheldSoli", soli_cents),
        create_detail("withheldChurchTax", sum_withheld_church_tax(persons)),
    ]
    return adjust_details([wage_tax], ceil_to_euro(wage_tax_cents), "rounding") + drop_zero_details(surcharges)
