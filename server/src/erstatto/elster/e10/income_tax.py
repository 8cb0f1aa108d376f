"""The income tax return, E10."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.income_forms import list_income_forms
from erstatto.elster.e10.main_form import create_main_form
from erstatto.elster.e10.provision_expenses import create_provision_expenses_form
from erstatto.elster.nodes import Block


def list_income_tax_forms(context: ReturnContext) -> list[Block]:
    forms: list[Block | None] = [
        create_main_form(context),
        # SA, AgB, HA_35a, Sonst, WA_ESt, ESt1A_U, Kind
        #
        *list_income_forms(context),
        #
        create_provision_expenses_form(context),
        # AV, Mob
    ]
    return [form for form in forms if form]
