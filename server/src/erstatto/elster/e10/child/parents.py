"""The part of Anlage Kind that names the parents, and claims the other parent's allowances."""

from erstatto.elster.e10.child.context import ChildContext
from erstatto.elster.entries import create_date, create_option, create_period, create_text, create_yes
from erstatto.elster.nodes import Block, create_block
from erstatto.tax import statutory_values as law
from erstatto.tax.children import get_last_younger_month

RELATIONSHIP_CODES = {"own": "1", "foster": "2", "step": "3"}


def create_other_parent_block(context: ChildContext) -> Block | None:
    """A relationship ends with the parent's death, so a parent who died before it could begin is not named."""
    child, period = context.child, context.living_period
    death_date = child.other_parent_death_date
    name_block = None
    if child.other_parent_name and (death_date is None or death_date >= period.start):
        name_block = create_block(
            "Ang_Pers",
            create_text("E0501103", child.other_parent_name),
            create_period("E0501903", period.start, min(period.end, death_date or period.end)),
            create_option("E0501106", RELATIONSHIP_CODES["foster" if child.relationship == "foster" else "own"]),
            answer_path=f"{context.path}.otherParentName",
        )
    return create_block(
        "K_Verh_and_P",
        name_block,
        create_block(
            "Weit_Ang",
            create_period("E0503903", *period) if child.absence_reason == "abroad" else None,
            create_date("E0501102", death_date, f"{context.path}.otherParentDeathDate"),
            create_yes("E0501513", child.absence_reason == "unknown"),
            answer_path=f"{context.path}.absenceReason",
        ),
    )


def create_relationship_block(context: ChildContext) -> Block | None:
    """An individual return also states the relationship to the other spouse, in the place of person B."""
    code, period = RELATIONSHIP_CODES[context.child.relationship or "own"], context.living_period
    is_only_of_b = context.is_only_of_person_b
    block_a = create_block("K_Verh_A", create_option("E0500807", code), create_period("E0500601", *period))
    block_b = create_block("K_Verh_B", create_option("E0500808", code), create_period("E0500805", *period))
    return create_block(
        "K_Verh",
        None if is_only_of_b else block_a,
        block_b if is_only_of_b or context.is_shared else None,
        create_other_parent_block(context),
        answer_path=f"{context.path}.relationship",
    )


def create_care_transfer_block(context: ChildContext) -> Block | None:
    last_minor_month = get_last_younger_month(context.birth_date, law.CHILD_AGE_LIMITS["none"], context.year)
    minor_months = [month for month in context.claim.months if month <= last_minor_month]
    if context.child.other_parent != "careAllowanceTransferred" or not minor_months:
        return None
    return create_block(
        "Ueb_v_and_EltT",
        create_yes("E0503906", True),
        create_block("Ztr", create_period("E0504106", *context.get_period(minor_months))),
    )


def create_transfer_block(context: ChildContext) -> Block | None:
    """A stepparent or grandparent has each half of the allowances by the consent of one parent."""
    child = context.child
    consent_count = 2 if context.is_shared else context.claim.half_count
    return create_block(
        "Ueb_KFB_FB_BEA",
        create_block("Kein_U_a_EltT", create_yes("E0503907", child.absence_reason == "noMaintenance")),
        create_block(
            "And_Gruend",
            create_care_transfer_block(context),
            create_block(
                "Anlage_K",
                create_option("E0503905", str(consent_count) if child.relationship == "step" else None),
                answer_path=f"{context.path}.relationship",
            ),
        ),
        answer_path=f"{context.path}.otherParent",
    )
