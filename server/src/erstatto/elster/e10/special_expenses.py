"""Anlage Sonderausgaben. Childcare and school fees belong to Anlage Kind."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.employment.expenses import EDUCATION_LABELS
from erstatto.elster.e10.item_rows import ItemRow, create_sum_block, list_row_blocks
from erstatto.elster.entries import create_euros
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.donations import sum_business_revenue
from erstatto.tax.education import itemize_education_costs
from erstatto.tax.money import floor_to_euro
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.special_expenses import calculate_church_tax_flows
from erstatto.tax.tax_unit import TaxUnit, calculate_cost_share

# Days of study at home have a field of their own in Anlage N only.
FIRST_EDUCATION_LABELS = EDUCATION_LABELS | {"homeStudy": "Tagespauschale für {dayCount} Tage zu Hause"}


def create_church_tax_block(unit: TaxUnit) -> Block | None:
    """The tax office adds the church tax on capital income itself if that income falls under the tariff."""
    paid_cents, refund_cents = calculate_church_tax_flows(unit, is_capital_in_tariff=False)
    return create_block(
        "KiSt",
        create_block("Gezahlt/Sum", create_euros("E0107601", paid_cents)),
        create_block("Erstattet", create_euros("E0107602", refund_cents)),
    )


def create_donation_block(unit: TaxUnit) -> Block | None:
    percent = unit.shares.donation_percent
    charity_cents = calculate_cost_share(unit, unit.deductions.donation_cents, percent)
    party_cents = calculate_cost_share(unit, unit.deductions.party_donation_cents, percent)
    revenue_cents = floor_to_euro(max(0, sum_business_revenue(unit))) if charity_cents else None
    return create_block(
        "Zuw",
        create_block(
            "Sp_MB",
            create_block("Foerd_st_beg_Zw_Inl/Sum_Best", create_euros("E0108105", charity_cents)),
            create_block("Polit_P/Sum_Best", create_euros("E0108701", party_cents, "deductions.partyDonationCents")),
        ),
        create_block("Ber_Sp_HB", create_euros("E0105902", revenue_cents)),
        answer_path="deductions.donationCents",
    )


def create_first_education_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    education = income.person.education
    if education is None or education.stage != "first":
        return None
    rows = [
        ItemRow(
            f"{education.label}: {FIRST_EDUCATION_LABELS[detail.key].format_map(detail.values)}", detail.amount_cents
        )
        for detail in itemize_education_costs(education, income.person, context.unit.parameters)
    ]
    return create_block(
        "AW_eig_BAusb",
        context.create_person_index(income.role),
        *list_row_blocks("Einz", "E0108201", "E0108002", rows),
        create_sum_block("E0108202", rows),
        answer_path=f"{income.role}.education.label",
    )


def create_special_expenses_form(context: ReturnContext) -> Block | None:
    return create_block(
        "SA",
        create_church_tax_block(context.unit),
        create_donation_block(context.unit),
        *(create_first_education_block(context, income) for income in context.incomes),
    )
