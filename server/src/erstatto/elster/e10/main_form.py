"""Hauptvordruck ESt 1 A."""

from erstatto.elster.e10.bank_account import create_bank_account_block
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.personal_details import create_personal_blocks
from erstatto.elster.entries import create_cross, create_euros, create_text
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.explanation import sum_details
from erstatto.tax.losses import list_remaining_losses
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.person_income import PersonIncome


def has_remaining_loss(context: ReturnContext) -> bool:
    assessment = context.assessment
    deducted_cents = sum_details(assessment.details["lossDeduction"])
    balances_by_role = list_remaining_losses(context.unit, assessment.base.incomes_cents, deducted_cents)
    return any(any(balances.model_dump().values()) for balances in balances_by_role.values())


def create_wage_replacement_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    """Benefits on a wage statement belong to Anlage N."""
    role, person = income.role, income.person
    rows = [
        ("Erhaltene Leistungen", floor_to_euro(person.wage_replacement_cents or 0)),
        ("Zurückgezahlte Leistungen", -ceil_to_euro(person.repaid_wage_replacement_cents or 0)),
    ]
    items = [
        create_block("Einz", create_text("E0104110", label), create_euros("E0104113", cents))
        for label, cents in rows
        if cents
    ]
    total = create_euros("E0104801", sum(cents for _, cents in rows), keeps_zero=bool(items))
    return create_block(
        "Eink_Ers",
        context.create_person_index(role),
        create_block("Inl", *items, create_block("Sum", total)),
        answer_path=f"{role}.wageReplacementCents",
    )


def create_main_form(context: ReturnContext) -> Block | None:
    return create_block(
        "ESt1A",
        create_block("Art_Erkl", create_cross("E0100001", True), create_cross("E0100003", has_remaining_loss(context))),
        create_block("Allg", *create_personal_blocks(context), create_bank_account_block(context)),
        *(create_wage_replacement_block(context, income) for income in context.unit.incomes),
    )
