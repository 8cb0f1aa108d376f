from erstatto.tax.answers.person import Person
from erstatto.tax.answers.work import Employment


def list_employments(person: Person) -> list[Employment]:
    return list((person.employments or {}).values())


def sum_statement_lines(person: Person, *field_names: str) -> int:
    """Add the named amounts of Employment over all of the person's wage statements."""
    total_cents = 0
    for employment in list_employments(person):
        for name in field_names:
            total_cents += getattr(employment, name) or 0
    return total_cents
