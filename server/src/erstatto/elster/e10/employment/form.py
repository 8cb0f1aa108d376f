"""Anlage N. A student without a job has one too, for the costs of further education."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.employment.business_trips import create_per_diem_block, create_travel_cost_block
from erstatto.elster.e10.employment.commutes import create_commute_block, create_home_office_block
from erstatto.elster.e10.employment.expenses import (
    create_equipment_block,
    create_other_expense_block,
    create_training_block,
    create_union_block,
)
from erstatto.elster.e10.employment.wages import create_wage_block
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.person_income import PersonIncome


def create_employment_form(context: ReturnContext, income: PersonIncome) -> Block | None:
    parameters = context.unit.parameters
    return create_block(
        "N",
        context.create_person_index(income.role),
        create_wage_block(income, parameters),
        create_block(
            "Wk",
            create_commute_block(income),
            create_union_block(income, parameters),
            create_equipment_block(income, context.year),
            create_home_office_block(income, parameters),
            create_training_block(income, parameters),
            create_other_expense_block(income, context.year),
            create_travel_cost_block(income, parameters),
            create_per_diem_block(income, parameters),
        ),
    )
