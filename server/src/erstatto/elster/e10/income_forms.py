"""The forms about income, in the order of the schema."""

from erstatto.elster.e10.capital import create_capital_form
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.employment.double_household import create_double_household_form
from erstatto.elster.e10.employment.form import create_employment_form
from erstatto.elster.e10.employment.work_abroad import create_work_abroad_form
from erstatto.elster.e10.funds import create_fund_form
from erstatto.elster.e10.other_income import create_other_income_form
from erstatto.elster.e10.rental import list_rental_forms
from erstatto.elster.e10.self_employment import create_self_employment_form
from erstatto.elster.e10.short_term_let import list_short_term_let_forms
from erstatto.elster.e10.trade import create_trade_form
from erstatto.elster.nodes import Block

PERSONAL_FORM_BUILDERS = [
    create_trade_form,
    create_self_employment_form,
    create_employment_form,
    create_double_household_form,
    create_work_abroad_form,
    create_capital_form,
    create_fund_form,
]


def list_income_forms(context: ReturnContext) -> list[Block | None]:
    return [
        *(create_form(context, income) for create_form in PERSONAL_FORM_BUILDERS for income in context.incomes),
        create_other_income_form(context),
        *list_rental_forms(context),
        *list_short_term_let_forms(context),
    ]
