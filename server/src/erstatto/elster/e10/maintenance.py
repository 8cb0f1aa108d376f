"""Anlage Unterhalt. Each supported person has a form of their own until 2024, and a block of one form from 2025."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.periods import Period, get_month_period
from erstatto.elster.entries import (
    create_count,
    create_date,
    create_description,
    create_euros,
    create_period,
    create_text,
    create_yes_no,
)
from erstatto.elster.nodes import Block, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.household import Address, SupportedPerson
from erstatto.tax.maintenance import calculate_maintenance_payment
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.tax_unit import calculate_cost_share

SUPPORTED_PERSONS_PATH = "deductions.supportedPersons"
SINGLE_FORM_FIRST_YEAR = 2025


def format_own_address(context: ReturnContext) -> str:
    address = context.answers.address or Address()
    return (
        f"{address.street} {address.house_number}, {address.postal_code or address.foreign_postal_code} {address.city}"
    )


def create_household_block(context: ReturnContext, supported: SupportedPerson, path: str) -> Block | None:
    return create_block(
        "HH_unt_P",
        create_text("E0120101", supported.address or format_own_address(context), f"{path}.address"),
        create_description("E0120102", supported.country, f"{path}.country"),
        create_count("E0120108", supported.household_size, f"{path}.householdSize"),
    )


def create_details_block(supported: SupportedPerson, path: str) -> Block | None:
    """An eligible person is one for whom nobody gets child benefit."""
    asset_cents, has_certificate = floor_to_euro(supported.asset_cents or 0), supported.has_need_certificate
    return create_block(
        "Allg",
        create_block(
            "Persoenl",
            create_text("E0120211", supported.tax_id, f"{path}.taxId"),
            create_text("E0120201", supported.label, f"{path}.label"),
            create_date("E0120203", supported.birth_date, f"{path}.birthDate"),
            create_text("E0120202", supported.occupation, f"{path}.occupation"),
            create_text("E0120701", supported.relationship, f"{path}.relationship"),
        ),
        create_block(
            "U_Berecht",
            create_yes_no("E0122505", supported.residence == "household", f"{path}.residence"),
            create_yes_no("E0122613", False, f"{path}.isEligible"),
        ),
        create_block(
            "Verm_u_P",
            create_yes_no("E0123105", asset_cents > 0),
            create_block("GWV_Ztr_Betr", create_euros("E0120305", asset_cents)),
            answer_path=f"{path}.assetCents",
        ),
        create_block(
            "Erkl_Beduerft",
            None if has_certificate is None else create_yes_no("E0123213", has_certificate),
            answer_path=f"{path}.hasNeedCertificate",
        ),
    )


def create_income_block(supported: SupportedPerson, period: Period, path: str) -> Block | None:
    """income_cents is net of expenses and allowances, so it goes where the tax office deducts none."""
    rows = [
        ("Ueb_Ek", "E0122601", "E0122701", floor_to_euro(supported.income_cents or 0)),
        ("Soz_L_Ueb_B", "E0123201", "E0123301", floor_to_euro(supported.benefit_cents or 0)),
        ("Oe_Ausb_Hi", "E0122801", "E0122901", floor_to_euro(supported.grant_cents or 0)),
    ]
    blocks = [
        create_block(name, create_period(period_identifier, *period), create_euros(amount_identifier, cents))
        for name, period_identifier, amount_identifier, cents in rows
        if cents
    ]
    return create_block(
        "Ek_Bez_u_P",
        create_block("Allg", create_yes_no("E0123313", bool(blocks))),
        *blocks,
        answer_path=f"{path}.incomeCents",
    )


def create_supporter_block(name: str | None, period: Period, cents: int, premium_cents: int = 0) -> Block | None:
    if cents == 0:
        return None
    return create_block(
        "Einz",
        create_text("E0120801", name),
        create_period("E0120803", *period),
        create_euros("E0120802", cents),
        create_euros("E0120804", min(premium_cents, cents)),
    )


def list_payer_blocks(
    context: ReturnContext, supported: SupportedPerson, own_cents: int, period: Period, path: str
) -> list[Block | None]:
    """In an individual return, the other spouse is one more person who paid."""
    unit, partner = context.unit, context.partner
    premium_cents = ceil_to_euro(supported.health_insurance_cents or 0)
    own_premium_cents = calculate_cost_share(unit, premium_cents, unit.shares.maintenance_percent)
    supporters = [
        create_supporter_block(supported.other_supporter, period, floor_to_euro(supported.other_support_cents or 0))
    ]
    if partner:
        name = f"{partner.first_name} {partner.last_name}, {format_own_address(context)}"
        partner_cents = calculate_maintenance_payment(supported, unit.parameters) - own_cents
        supporters.append(create_supporter_block(name, period, partner_cents, premium_cents - own_premium_cents))
    return [
        create_block("KV_PV", create_euros("E0124401", own_premium_cents, f"{path}.healthInsuranceCents")),
        create_block(
            "Weit_beitr_P",
            create_yes_no("E0124801", any(supporters)),
            *supporters,
            answer_path=f"{path}.otherSupportCents",
        ),
    ]


def create_support_block(name: str, context: ReturnContext, supported: SupportedPerson, path: str) -> Block | None:
    unit = context.unit
    paid_cents = calculate_maintenance_payment(supported, unit.parameters)
    own_cents = calculate_cost_share(unit, paid_cents, unit.shares.maintenance_percent)
    if not supported.is_eligible or own_cents == 0:
        return None
    first_month = supported.first_month or 1
    last_month = first_month + (supported.month_count or 12) - 1
    if last_month > 12:
        return create_block(name, FilingProblem("supportAfterYearEnd", f"{path}.firstMonth"))
    period = get_month_period(context.year, first_month, last_month)
    return create_block(
        name,
        create_household_block(context, supported, path),
        create_block(
            "AW_U/U_Ztr",
            create_period("E0120109", *period),
            create_period("E0120104", *period),
            create_euros("E0120103", own_cents),
            answer_path=f"{path}.monthCount",
        ),
        create_block(
            "Ang_Unt_Pers",
            create_details_block(supported, path),
            create_income_block(supported, period, path),
            *list_payer_blocks(context, supported, own_cents, period, path),
        ),
        answer_path=path,
    )


def list_support_blocks(name: str, context: ReturnContext) -> list[Block | None]:
    return [
        create_support_block(name, context, supported, f"{SUPPORTED_PERSONS_PATH}.{key}")
        for key, supported in (context.unit.deductions.supported_persons or {}).items()
    ]


def list_maintenance_forms(context: ReturnContext) -> list[Block | None]:
    if context.year < SINGLE_FORM_FIRST_YEAR:
        return list_support_blocks("ESt1A_U", context)
    return [create_block("ESt1A_U", *list_support_blocks("Ang_HH_unt_P_Unt_Leist", context))]
