"""The annual VAT return, E50."""

from erstatto.elster.nodes import Block
from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import Person, PersonRole


def create_vat_forms(person: Person, role: PersonRole, answers: Answers, year: int) -> list[Block]:
    return []
