"""Anlage SO: occasional services, staking and crypto sales. The tax office applies the thresholds."""

from dataclasses import dataclass

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.details import sum_details_by_key
from erstatto.elster.e10.item_rows import MAX_ROW_COUNT, ItemRow, drop_zero_rows, list_row_blocks
from erstatto.elster.e10.rounding import floor_parts
from erstatto.elster.entries import create_date, create_description, create_euros, create_yes
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.income import Crypto, CryptoSale, SideIncome
from erstatto.tax.money import divide_rounded
from erstatto.tax.other_income import is_within_holding_period, itemize_crypto_sale
from erstatto.tax.person_income import PersonIncome


@dataclass(frozen=True)
class SaleRow:
    """gain_cents are not rounded yet. A row that stands for several sales has an empty sale."""

    label: str
    gain_cents: int
    answer_path: str
    sale: CryptoSale


def create_service_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    details, path = income.services.details, f"{income.role}.sideIncome.serviceIncomeCents"
    service_cents, staking_cents = sum_details_by_key(details, "services"), sum_details_by_key(details, "staking")
    expense_cents = -sum_details_by_key(details, "serviceExpenses")
    if not (service_cents or staking_cents or expense_cents):
        return None
    label = (income.person.side_income or SideIncome()).service_label
    service_rows = [ItemRow(label or "", service_cents, path)] if service_cents or expense_cents else []
    staking_rows = drop_zero_rows([ItemRow("Staking und Lending", staking_cents, f"{income.role}.crypto.stakingCents")])
    return create_block(
        "Leist",
        context.create_person_index(income.role),
        create_block(
            "Leist_virt_Waehr",
            create_yes("E0301006", bool(staking_rows)),
            *list_row_blocks("Einz_virt_Waehr", "E0301118", "E0301121", staking_rows),
        ),
        *list_row_blocks("Einz", "E0305103", "E0305104", service_rows),
        create_block(
            "Sum",
            create_euros("E0305101", service_cents + staking_cents, keeps_zero=True),
            create_euros("E0305201", expense_cents),
            create_euros("E0305301", service_cents + staking_cents - expense_cents, keeps_zero=True),
        ),
        answer_path=(service_rows or staking_rows)[0].answer_path,
    )


def list_sale_rows(income: PersonIncome) -> list[SaleRow]:
    """Sales after the holding period are not taxable, and the form has no field for them."""
    crypto, path = income.person.crypto or Crypto(), f"{income.role}.crypto"
    report_rows = [
        SaleRow("Gewinne laut Steuerbericht", crypto.gain_cents or 0, f"{path}.gainCents", CryptoSale()),
        SaleRow("Verluste laut Steuerbericht", -(crypto.loss_cents or 0), f"{path}.lossCents", CryptoSale()),
    ]
    rows = [row for row in report_rows if row.gain_cents] + [
        SaleRow(sale.label or "", itemize_crypto_sale(sale).amount_cents, f"{path}.sales.{key}", sale)
        for key, sale in (crypto.sales or {}).items()
        if is_within_holding_period(sale)
    ]
    if len(rows) <= MAX_ROW_COUNT:
        return rows
    kept, excess = rows[: MAX_ROW_COUNT - 1], rows[MAX_ROW_COUNT - 1 :]
    gain_cents = sum(row.gain_cents for row in excess)
    return [*kept, SaleRow(f"{len(excess)} weitere Verkäufe", gain_cents, f"{path}.sales", CryptoSale())]


def round_to_nearest_euro(cents: int | None) -> int | None:
    """Keeps price less costs within the two euros by which ELSTER lets it differ from the gain."""
    return None if cents is None else divide_rounded(cents, 100) * 100


def create_sale_block(row: SaleRow, gain_cents: int) -> Block | None:
    sale = row.sale
    return create_block(
        "Einz",
        create_description("E0304260", row.label),
        create_date("E0304309", sale.purchase_date),
        create_date("E0304310", sale.sale_date),
        create_euros("E0304403", round_to_nearest_euro(sale.proceeds_cents), keeps_zero=True),
        create_euros("E0304506", round_to_nearest_euro(sale.cost_cents), keeps_zero=True),
        create_euros("E0304605", round_to_nearest_euro(sale.fee_cents)),
        create_euros("E0304703", gain_cents, keeps_zero=True),
        answer_path=row.answer_path,
    )


def create_crypto_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    rows = list_sale_rows(income)
    return create_block(
        "Virt_Waehr",
        context.create_person_index(income.role),
        create_yes("E0304144", bool(rows)),
        *map(create_sale_block, rows, floor_parts(*(row.gain_cents for row in rows))),
    )


def create_other_income_form(context: ReturnContext) -> Block | None:
    incomes = context.incomes
    return create_block(
        "SO",
        *(create_service_block(context, income) for income in incomes),
        create_block("Priv_VA_G", *(create_crypto_block(context, income) for income in incomes)),
    )
