"""Anlage Sonstiges. The tax office holds the amounts of carried losses, so the form only says that there are some."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.entries import create_yes
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.income import Losses
from erstatto.tax.losses import calculate_loss
from erstatto.tax.person_income import PersonIncome


def create_carried_loss_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    balances = income.person.carried_losses or Losses()
    return create_block(
        "Vortrag",
        context.create_person_index(income.role),
        create_yes("E0190701", any(balances.model_dump().values())),
        answer_path=f"{income.role}.carriedLosses.generalCents",
    )


def create_losses_form(context: ReturnContext) -> Block | None:
    has_loss = calculate_loss(context.assessment.base.incomes_cents) > 0
    return create_block(
        "Sonst/Verl_Abz",
        *(create_carried_loss_block(context, income) for income in context.incomes),
        create_block(
            "Ruecktrag",
            create_yes("E0190802", has_loss and context.unit.household.waives_loss_carry_back),
            answer_path="household.waivesLossCarryBack",
        ),
    )
