"""Anlage Mobilitätsprämie. The routes are in Anlage N."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.entries import create_yes, create_yes_no
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.mobility_premium import calculate_eligible_allowance


def has_mobility_premium(context: ReturnContext) -> bool:
    return bool(context.assessment.details["mobilityPremium"])


def create_mobility_premium_form(context: ReturnContext) -> Block | None:
    if not has_mobility_premium(context):
        return None
    person_blocks = [
        create_block(
            "Ang",
            context.create_person_index(income.role),
            create_yes_no("E0420501", True),
            create_yes_no("E0420601", False),
            answer_path=f"{income.role}.commutes",
        )
        for income in context.incomes
        if calculate_eligible_allowance(income, context.unit.parameters)
    ]
    return create_block("Mob", create_block("Antr", create_yes("E0420401", True)), *person_blocks)
