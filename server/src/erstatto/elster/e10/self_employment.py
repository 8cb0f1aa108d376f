"""Anlage S: freelance profit, and part-time work for charities with its tax-free amount."""

from dataclasses import dataclass

from erstatto.elster.e10.business_profits import MAIN_BUSINESS_COUNT, list_profit_rows
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.details import sum_details_by_key
from erstatto.elster.e10.item_rows import ItemRow, create_itemized_block, list_row_blocks
from erstatto.elster.entries import create_description, create_euros
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.income import SideIncome
from erstatto.tax.charity_work import itemize_charity_work
from erstatto.tax.explanation import sum_details
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.year_table import YearParameters

CHARITY_LABELS = {
    "instructor": "Übungsleitung, Unterricht oder Pflege (§ 3 Nr. 26 EStG)",
    "volunteer": "Ehrenamt (§ 3 Nr. 26a EStG)",
}


@dataclass(frozen=True)
class CharityWork:
    profit_row: ItemRow
    receipt_cents: int
    tax_free_cents: int

    @property
    def exceeds_allowance(self) -> bool:
        return self.receipt_cents > self.tax_free_cents


def list_charity_work(income: PersonIncome, parameters: YearParameters) -> list[CharityWork]:
    side = income.person.side_income or SideIncome()
    amounts_by_key = {
        "instructor": (
            side.instructor_income_cents,
            side.instructor_expense_cents,
            parameters.instructor_allowance_cents,
        ),
        "volunteer": (side.volunteer_income_cents, side.volunteer_expense_cents, parameters.volunteer_allowance_cents),
    }
    details_by_key = {key: itemize_charity_work(key, *amounts_cents) for key, amounts_cents in amounts_by_key.items()}
    return [
        CharityWork(
            profit_row=ItemRow(CHARITY_LABELS[key], sum_details(details), f"{income.role}.sideIncome.{key}IncomeCents"),
            receipt_cents=sum_details_by_key(details, key),
            tax_free_cents=-sum_details_by_key(details, "charityAllowance"),
        )
        for key, details in details_by_key.items()
        if details
    ]


def create_charity_block(work: CharityWork) -> Block | None:
    return create_block(
        "Einn_neb_berufl_Taet",
        create_description("E0805301", work.profit_row.label),
        create_euros("E0805302", work.receipt_cents),
        create_euros("E0805303", work.tax_free_cents),
        create_description("E0805304", "Gewinn aus weiteren Tätigkeiten" if work.exceeds_allowance else None),
        answer_path=work.profit_row.answer_path,
    )


def create_self_employment_form(context: ReturnContext, income: PersonIncome) -> Block | None:
    rows = list_profit_rows(income, "selfEmployed")
    charity_work = list_charity_work(income, context.unit.parameters)
    further_rows = rows[MAIN_BUSINESS_COUNT:] + [work.profit_row for work in charity_work if work.exceeds_allowance]
    return create_block(
        "S",
        context.create_person_index(income.role),
        create_block(
            "Gewinn",
            *list_row_blocks("Freiber_T", "E0803101", "E0803202", rows[:MAIN_BUSINESS_COUNT]),
            create_itemized_block("Weit_Taet", ("E0804101", "E0804204", "E0804202"), further_rows),
        ),
        create_block("Sonst", *map(create_charity_block, charity_work)),
    )
