"""Anlage Haushaltsnahe Aufwendungen, § 35a EStG."""

from erstatto.elster.e10.item_rows import ItemRow, create_itemized_block, drop_zero_rows
from erstatto.elster.e10.shares import get_unequal_percent
from erstatto.elster.entries import create_count
from erstatto.elster.nodes import Block, create_block
from erstatto.tax.tax_unit import TaxUnit, calculate_cost_share


def list_own_rows(unit: TaxUnit, label: str, cents: int | None, field_name: str) -> list[ItemRow]:
    """The interview asks for one total per kind of work, so label names the kind."""
    own_cents = calculate_cost_share(unit, cents, unit.shares.household_service_percent)
    return drop_zero_rows([ItemRow(label, own_cents, f"deductions.{field_name}")])


def create_household_services_form(unit: TaxUnit) -> Block | None:
    deductions = unit.deductions
    mini_jobs = list_own_rows(unit, "Minijob im Haushalt", deductions.household_mini_job_cents, "householdMiniJobCents")
    services = list_own_rows(
        unit, "Haushaltsnahe Dienstleistungen", deductions.household_service_cents, "householdServiceCents"
    )
    craftsmen = list_own_rows(unit, "Handwerkerleistungen", deductions.craftsman_labor_cents, "craftsmanLaborCents")
    percent = get_unequal_percent(unit, unit.shares.household_service_percent)
    return create_block(
        "HA_35a/St_Erm",
        create_itemized_block("Minijobs", ("E0104206", "E0104108", "E0104109"), mini_jobs),
        create_itemized_block("Hhn_BV_DL", ("E0107206", "E0107207", "E0107208"), services),
        create_itemized_block("Handw_L", ("E0111217", "E0111214", "E0111215"), craftsmen),
        create_block(
            "Alleinst_EVEG_Auft/Alleinst_EVEG_Auft_Proz",
            create_count("E0107607", percent if mini_jobs else None),
            create_count("E0107704", percent if services else None),
            create_count("E0107803", percent if craftsmen else None),
            answer_path="taxpayerShares.householdServicePercent",
        ),
    )
