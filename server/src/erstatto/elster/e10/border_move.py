"""Anlage WA-ESt, for the year of a move to or from Germany. Spouses move together."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.periods import get_residence_period
from erstatto.elster.entries import create_euros, create_text, create_yes_no
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.income import ForeignIncome
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.money import floor_to_euro

# The first and last day of residence of person A, then of person B.
RESIDENCE_IDENTIFIERS = ("E0105102", "E0105103", "E0105104", "E0105105")


def create_residence_block(context: ReturnContext) -> Block | None:
    incomes = context.incomes
    days = [*get_residence_period(context.unit.household, context.year)] * len(incomes)
    income_cents = sum(
        floor_to_euro((income.person.foreign or ForeignIncome()).non_resident_income_cents or 0) for income in incomes
    )
    return create_block(
        "Zeitw_Stpfl_Unb",
        *map(create_text, RESIDENCE_IDENTIFIERS, (f"{day:%d.%m.}" for day in days)),
        create_euros("E0105101", income_cents, f"{incomes[0].role}.foreign.nonResidentIncomeCents", keeps_zero=True),
        answer_path="household.borderMoveDate",
    )


def create_departure_block(context: ReturnContext, role: PersonRole) -> Block | None:
    household = context.unit.household
    if household.border_move != "left":
        return None
    facts = household.departure_facts or []
    return create_block(
        "Beend_Stpfl",
        context.create_person_index(role),
        create_yes_no("E0110004", "companyStake" in facts),
        create_yes_no("E0140901", "plansReturn" in facts),
        create_yes_no("E0109812", "lowTaxCountry" in facts),
        answer_path="household.departureFacts",
    )


def create_border_move_form(context: ReturnContext) -> Block | None:
    if context.unit.household.border_move is None:
        return None
    return create_block(
        "WA_ESt",
        create_residence_block(context),
        *(create_departure_block(context, income.role) for income in context.incomes),
    )
