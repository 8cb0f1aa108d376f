"""Anlage G: the profit of trades, and the figures for the credit of § 35 EStG."""

from erstatto.elster.e10.business_profits import MAIN_BUSINESS_COUNT, list_profit_rows
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.item_rows import MAX_ROW_COUNT, create_itemized_block, list_row_blocks
from erstatto.elster.entries import create_count, create_euros
from erstatto.elster.nodes import Block, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.business import Business
from erstatto.tax.business import calculate_trade_tax, calculate_trade_tax_base, list_trades
from erstatto.tax.money import ceil_to_euro
from erstatto.tax.person_income import PersonIncome

# The identifiers of the base amount, the multiplier and the tax.
MAIN_TRADE_TAX = ("E0801606", "E0801705", "E0801704")
FURTHER_TRADE_TAX = ("E0802009", "E0802104", "E0802105")


def round_trade_tax(trade: Business) -> int:
    return ceil_to_euro(calculate_trade_tax(trade))


def create_trade_tax_row(name: str, identifiers: tuple[str, str, str], trade: Business) -> Block | None:
    base_identifier, multiplier_identifier, tax_identifier = identifiers
    return create_block(
        name,
        create_block("Festzus_GMB_VZ", create_euros(base_identifier, calculate_trade_tax_base(trade))),
        create_block(
            "Zu_zah_GSt_VZ",
            create_count(multiplier_identifier, trade.trade_tax_rate_percent),
            create_euros(tax_identifier, round_trade_tax(trade)),
        ),
    )


def create_trade_tax_block(income: PersonIncome) -> Block | None:
    path = f"{income.role}.businesses"
    trades = [trade for trade in list_trades(income.person) if calculate_trade_tax_base(trade)]
    main_trades, further_trades = trades[:MAIN_BUSINESS_COUNT], trades[MAIN_BUSINESS_COUNT:]
    base_cents = sum(map(calculate_trade_tax_base, further_trades))
    return create_block(
        "St_Erm_P35/Ang_GSt_GMB",
        FilingProblem("tooManyItems", path, MAX_ROW_COUNT) if len(trades) > MAX_ROW_COUNT else None,
        *(create_trade_tax_row("Einz_Betr", MAIN_TRADE_TAX, trade) for trade in main_trades),
        create_block(
            "Weit_Betr",
            *(create_trade_tax_row("Einz", FURTHER_TRADE_TAX, trade) for trade in further_trades),
            create_block(
                "Sum",
                create_block("Festzus_GMB_VZ", create_euros("E0801004", base_cents)),
                create_block("Zu_zah_GSt_VZ", create_euros("E0801604", sum(map(round_trade_tax, further_trades)))),
            ),
        ),
        answer_path=path,
    )


def create_trade_form(context: ReturnContext, income: PersonIncome) -> Block | None:
    rows = list_profit_rows(income, "trade")
    return create_block(
        "G",
        context.create_person_index(income.role),
        create_block(
            "Gew/Einz_U",
            *list_row_blocks("Betr_1_2", "E0800301", "E0800302", rows[:MAIN_BUSINESS_COUNT]),
            create_itemized_block("Weit_Betr", ("E0800401", "E0800404", "E0800402"), rows[MAIN_BUSINESS_COUNT:]),
        ),
        create_trade_tax_block(income),
    )
