"""The part of Anlage Kind about health premiums, school fees and childcare."""

from erstatto.elster.e10.child.context import ChildContext
from erstatto.elster.e10.item_rows import ItemRow, create_sum_block, list_row_blocks
from erstatto.elster.e10.periods import Period
from erstatto.elster.e10.shares import get_unequal_percent
from erstatto.elster.entries import create_count, create_euros, create_period, create_text
from erstatto.elster.nodes import Block, Entry, create_block
from erstatto.tax.child_costs import itemize_child_costs, subtract_other_parent_payment
from erstatto.tax.children import list_childcare_months
from erstatto.tax.money import ceil_to_euro
from erstatto.tax.single_parent_relief import list_single_parent_months
from erstatto.tax.tax_unit import calculate_child_cost_share

# The block and the identifiers of health and care insurance, by policyholder.
PREMIUM_FIELDS = {"parent": ("AW_Stpfl", "E0503110", "E0503310"), "child": ("AW_Kind", "E0503111", "E0503311")}


def calculate_own_cost(context: ChildContext, cents: int | None) -> int:
    return calculate_child_cost_share(context.tax_return.unit, context.claim, cents or 0)


def requires_own_share(context: ChildContext) -> bool:
    """Only two parents who file together state no share."""
    return not (context.tax_return.is_joint and context.is_shared and context.child.relationship != "step")


def create_cap_share_entry(identifier: str, context: ChildContext) -> Entry | None:
    unit = context.tax_return.unit
    percent = get_unequal_percent(unit, unit.shares.child_cost_percent) if context.is_shared else None
    return create_count(identifier, percent, "taxpayerShares.childCostPercent", keeps_zero=True)


def create_premium_block(context: ChildContext) -> Block | None:
    child = context.child
    name, health_identifier, care_identifier = PREMIUM_FIELDS[child.policyholder or "parent"]
    care_cents = calculate_own_cost(context, child.care_insurance_cents)
    return create_block(
        f"KV_PV/{name}",
        create_euros(health_identifier, calculate_own_cost(context, child.health_insurance_cents) - care_cents),
        create_euros(care_identifier, care_cents),
        answer_path=f"{context.path}.healthInsuranceCents",
    )


def create_school_block(context: ChildContext) -> Block | None:
    child = context.child
    if not child.school_fee_cents:
        return None
    rows = [ItemRow(child.school_name or "", ceil_to_euro(child.school_fee_cents))]
    paid_cents = subtract_other_parent_payment(child.school_fee_cents, child.other_parent_school_fee_cents)
    own_share = create_block(
        "Elt_k_ZV",
        create_euros("E0504505", calculate_own_cost(context, paid_cents), keeps_zero=True),
        create_cap_share_entry("E0504603", context),
    )
    return create_block(
        "Schulgeld",
        *list_row_blocks("Einz", "E0505606", "E0504405", rows),
        create_sum_block("E0505607", rows),
        own_share if requires_own_share(context) else None,
        answer_path=f"{context.path}.schoolFeeCents",
    )


def create_parents_household_block(context: ChildContext, months: list[int]) -> Block | None:
    """Parents who marry in the year share a household after the months of the single-parent relief."""
    single_months = list_single_parent_months(context.tax_return.unit.household, context.claim, role=None)
    lives_together = context.is_shared or context.child.parents_live_together
    joint_months = [month for month in months if lives_together and month > max(single_months, default=0)]
    separate_months = [month for month in months if month not in joint_months]

    def create_household(name: str, identifiers: tuple[str, str], own_months: list[int]) -> Block | None:
        """identifiers are those of the household's period and of the child's period in it."""
        if not own_months:
            return None
        return create_block(name, *(create_period(i, *context.get_period(own_months)) for i in identifiers))

    return create_block(
        "Ang_HH",
        create_household("Gem_HH_Elt", ("E0504807", "E0504808"), joint_months),
        create_household("K_gem_HH_Elt", ("E0505201", "E0505202"), separate_months),
    )


def create_own_childcare_block(context: ChildContext, period: Period) -> Block | None:
    paid_cents = subtract_other_parent_payment(
        context.child.childcare_cents, context.child.other_parent_childcare_cents
    )
    own_cents = calculate_own_cost(context, paid_cents)
    return create_block(
        "Elt_k_ZV",
        create_block(
            "Kosten",
            create_block(
                "Einz", create_period("E0506606", *period), create_euros("E0506605", own_cents, keeps_zero=True)
            ),
            create_block("Sum", create_euros("E0506604", own_cents, keeps_zero=True)),
        ),
        create_block("Auft_HB_Ki_Bet", create_cap_share_entry("E0508601", context)),
    )


def create_childcare_block(context: ChildContext) -> Block | None:
    """Costs that the estimate rules out for the child's age or household are not claimed."""
    if not any(detail.key == "childcare" for detail in itemize_child_costs(context.claim, context.tax_return.unit)):
        return None
    months = list_childcare_months(context.claim, context.year)
    period, cents = context.get_period(months), ceil_to_euro(context.child.childcare_cents or 0)
    return create_block(
        "KBK",
        create_block(
            "Art",
            create_block(
                "Einz",
                create_text("E0506101", context.child.childcare_provider, f"{context.path}.childcareProvider"),
                create_period("E0506103", *period),
                create_euros("E0506104", cents),
            ),
            create_block("Sum", create_euros("E0506105", cents)),
        ),
        create_parents_household_block(context, months),
        create_own_childcare_block(context, period) if requires_own_share(context) else None,
        answer_path=f"{context.path}.childcareCents",
    )
