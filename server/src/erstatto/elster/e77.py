"""The income-surplus statement, E77."""

from erstatto.elster.nodes import Block
from erstatto.tax.answers import Answers
from erstatto.tax.answers.business import Business
from erstatto.tax.answers.person import PersonRole


def create_statement_forms(business: Business, path: str, role: PersonRole, answers: Answers, year: int) -> list[Block]:
    return []
