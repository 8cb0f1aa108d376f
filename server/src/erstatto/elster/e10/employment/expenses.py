"""Anlage N: the work expenses that are listed with a label."""

from erstatto.elster.e10.item_rows import (
    ItemRow,
    create_itemized_block,
    create_sum_block,
    drop_zero_rows,
    list_row_blocks,
)
from erstatto.elster.entries import create_euros
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.work import WorkExpense
from erstatto.tax.education import itemize_further_education
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.travel import itemize_work_move
from erstatto.tax.work_expenses import itemize_work_expense
from erstatto.tax.year_table import YearParameters

TRAINING_REIMBURSEMENT_FIRST_YEAR = 2026
# By the key of the engine's detail.
EDUCATION_LABELS = {
    "educationFees": "Gebühren",
    "educationMaterials": "Arbeitsmittel",
    "educationTravel": "Fahrten, {distanceKm} km Entfernung an {dayCount} Tagen",
    "educationOther": "sonstige Kosten",
}
MOVE_LABELS = {"movingAllowance": "Umzugskostenpauschale", "movingCosts": "Umzugskosten"}


def create_expense_row(expense: WorkExpense, answer_path: str, year: int) -> ItemRow:
    """The label says how the amount follows from the price."""
    detail = itemize_work_expense(expense, year)
    notes = []
    if detail.key == "depreciation":
        notes.append("AfA über {yearCount} Jahre, {monthCount} Monate".format_map(detail.values))
    if detail.values["sharePercent"] != 100:
        notes.append("{sharePercent} % beruflich".format_map(detail.values))
    label = f"{expense.label} ({', '.join(notes)})" if notes else expense.label or ""
    return ItemRow(label, detail.amount_cents, answer_path)


def list_expense_rows(income: PersonIncome, category: str, year: int) -> list[ItemRow]:
    return drop_zero_rows(
        [
            create_expense_row(expense, f"{income.role}.workExpenses.{key}", year)
            for key, expense in (income.person.work_expenses or {}).items()
            if expense.category == category
        ]
    )


def list_education_rows(income: PersonIncome, parameters: YearParameters) -> list[ItemRow]:
    education = income.person.education
    if education is None:
        return []
    return [
        ItemRow(
            f"{education.label}: {EDUCATION_LABELS[detail.key].format_map(detail.values)}",
            detail.amount_cents,
            f"{income.role}.education.label",
        )
        for detail in itemize_further_education(income.person, parameters)
        if detail.key != "homeStudy"
    ]


def list_move_rows(income: PersonIncome) -> list[ItemRow]:
    move = income.person.work_move
    if move is None or move.loading_date is None:
        return []
    return [
        ItemRow(
            f"{MOVE_LABELS[detail.key]}, Umzug am {move.loading_date:%d.%m.%Y}",
            detail.amount_cents,
            f"{income.role}.workMove.loadingDate",
        )
        for detail in itemize_work_move(income.person)
    ]


def create_union_block(income: PersonIncome, parameters: YearParameters) -> Block | None:
    rows = list_expense_rows(income, "union", parameters.year)
    if parameters.is_union_fee_additional:
        return create_itemized_block("Gewerksch_Beit", ("E0205509", "E0205510", "E0205519"), rows)
    return create_itemized_block("Berufsverb", ("E0204001", "E0204003", "E0204002"), rows)


def create_equipment_block(income: PersonIncome, year: int) -> Block | None:
    rows = list_expense_rows(income, "equipment", year)
    return create_itemized_block("Arbeitsmittel", ("E0204401", "E0204402", "E0204403"), rows)


def create_training_block(income: PersonIncome, parameters: YearParameters) -> Block | None:
    """The interview asks for costs net of reimbursements, so none remain to be subtracted."""
    rows = list_education_rows(income, parameters) + list_expense_rows(income, "training", parameters.year)
    has_reimbursement_field = bool(rows) and parameters.year >= TRAINING_REIMBURSEMENT_FIRST_YEAR
    return create_block(
        "Fortb",
        *list_row_blocks("Einz", "E0204804", "E0204808", rows),
        create_block("Stfrei_Erst", create_euros("E0206305", 0, keeps_zero=has_reimbursement_field)),
        create_sum_block("E0204812", rows),
    )


def create_other_expense_block(income: PersonIncome, year: int) -> Block | None:
    rows = list_move_rows(income) + list_expense_rows(income, "other", year)
    return create_itemized_block("Weitere_Wk", ("E0205405", "E0205406", "E0204803"), rows, row_name="Sonst")
