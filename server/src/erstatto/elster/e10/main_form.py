"""Hauptvordruck ESt 1 A."""

from erstatto.elster.e10.bank_account import create_bank_account_block
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.item_rows import ItemRow, create_itemized_block, drop_zero_rows
from erstatto.elster.e10.mobility_premium import has_mobility_premium
from erstatto.elster.e10.personal_details import create_personal_blocks
from erstatto.elster.e10.religion import create_religion_change_block
from erstatto.elster.e10.tax_ids import find_duplicate_tax_id
from erstatto.elster.entries import create_cross
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.explanation import sum_details
from erstatto.tax.losses import calculate_remaining_losses
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.person_income import PersonIncome


def has_remaining_loss(context: ReturnContext) -> bool:
    assessment = context.assessment
    deducted_cents = sum_details(assessment.details["lossDeduction"])
    balances_by_role = calculate_remaining_losses(context.unit, assessment.base.incomes_cents, deducted_cents)
    return any(any(balances.model_dump().values()) for balances in balances_by_role.values())


def create_wage_replacement_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    """Benefits on a wage statement belong to Anlage N."""
    role, person = income.role, income.person
    rows = [
        ItemRow("Erhaltene Leistungen", floor_to_euro(person.wage_replacement_cents or 0)),
        ItemRow("Zurückgezahlte Leistungen", -ceil_to_euro(person.repaid_wage_replacement_cents or 0)),
    ]
    return create_block(
        "Eink_Ers",
        context.create_person_index(role),
        create_itemized_block("Inl", ("E0104110", "E0104113", "E0104801"), drop_zero_rows(rows)),
        answer_path=f"{role}.wageReplacementCents",
    )


def create_main_form(context: ReturnContext) -> Block | None:
    incomes = context.incomes
    return create_block(
        "ESt1A",
        find_duplicate_tax_id(context.answers),
        create_block(
            "Art_Erkl",
            create_cross("E0100001", True),
            create_cross("E0100003", has_remaining_loss(context)),
            create_cross("E0100302", has_mobility_premium(context)),
        ),
        create_block("Allg", *create_personal_blocks(context), create_bank_account_block(context)),
        *(create_wage_replacement_block(context, income) for income in incomes),
        *(create_religion_change_block(context, income) for income in incomes),
    )
