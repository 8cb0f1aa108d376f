"""The income tax return, E10."""

from erstatto.elster.e10.amount_limits import add_amount_problems
from erstatto.elster.e10.border_move import create_border_move_form
from erstatto.elster.e10.child.form import list_child_forms
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.extraordinary_burdens import create_extraordinary_burdens_form
from erstatto.elster.e10.household_services import create_household_services_form
from erstatto.elster.e10.income_forms import list_income_forms
from erstatto.elster.e10.losses import create_losses_form
from erstatto.elster.e10.main_form import create_main_form
from erstatto.elster.e10.maintenance import list_maintenance_forms
from erstatto.elster.e10.mobility_premium import create_mobility_premium_form
from erstatto.elster.e10.provision_expenses import create_provision_expenses_form
from erstatto.elster.e10.riester import create_riester_form
from erstatto.elster.e10.special_expenses import create_special_expenses_form
from erstatto.elster.nodes import Block


def list_income_tax_forms(context: ReturnContext) -> list[Block]:
    forms: list[Block | None] = [
        create_main_form(context),
        create_special_expenses_form(context),
        create_extraordinary_burdens_form(context),
        create_household_services_form(context.unit),
        create_losses_form(context),
        create_border_move_form(context),
        *list_maintenance_forms(context),
        *list_child_forms(context),
        *list_income_forms(context),
        create_provision_expenses_form(context),
        create_riester_form(context),
        create_mobility_premium_form(context),
    ]
    return [add_amount_problems(form) for form in forms if form]
