"""Sums over Lohnsteuerbescheinigungen."""

from erstatto.tax.answers.person import Person
from erstatto.tax.answers.work import Employment
from erstatto.tax.money import sum_cents


def list_employments(person: Person) -> list[Employment]:
    return list((person.employments or {}).values())


def sum_total_wage(employment: Employment) -> int:
    """The ordinary wage and the pay that falls under § 34 EStG."""
    return sum_cents(employment.gross_wage_cents, employment.severance_pay_cents)


def sum_wage_statement_lines(person: Person, *field_names: str) -> int:
    """Add the named amounts of Employment over all of the person's wage statements."""
    total_cents = 0
    for employment in list_employments(person):
        for name in field_names:
            total_cents += getattr(employment, name) or 0
    return total_cents
