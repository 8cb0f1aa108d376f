"""Anlage KAP-INV: funds without German withholding, summed by type and before the partial exemption."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.details import sum_details_by_key
from erstatto.elster.entries import create_euros
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.answers.income import Capital, Fund
from erstatto.tax.funds import itemize_fund
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.year_table import YearParameters

FUND_TYPES = ("equity", "mixed", "property", "foreignProperty", "other")
# By the key of the engine's detail, in the order of FUND_TYPES.
IDENTIFIERS = {
    "fundDistributions": ("E1940401", "E1940501", "E1940601", "E1940701", "E1940801"),
    "fundAdvance": ("E1940902", "E1941002", "E1941102", "E1941202", "E1941302"),
    "fundSale": ("E1940901", "E1941201", "E1941501", "E1941801", "E1942101"),
}


def create_totals_block(name: str, key: str, funds: list[Fund], parameters: YearParameters) -> Block | None:
    totals_cents = dict.fromkeys(FUND_TYPES, 0)
    for fund in funds:
        totals_cents[fund.fund_type or "other"] += sum_details_by_key(itemize_fund(fund, parameters), key)
    return create_block(name, *map(create_euros, IDENTIFIERS[key], totals_cents.values()))


def create_fund_form(context: ReturnContext, income: PersonIncome) -> Block | None:
    funds, parameters = list(((income.person.capital or Capital()).funds or {}).values()), context.unit.parameters
    return create_block(
        "KAP_I",
        context.create_person_index(income.role),
        create_block(
            "Lfd_Ert_Inv_Ant_o_inl_StAbz",
            create_totals_block("Ausschuett_P2_Abs11_InvStG", "fundDistributions", funds, parameters),
            create_totals_block("Vorabpausch_P18_InvStG", "fundAdvance", funds, parameters),
        ),
        create_totals_block("G_u_V_Verae_InvAnt_o_inl_StAbz", "fundSale", funds, parameters),
        answer_path=f"{income.role}.capital.funds",
    )
