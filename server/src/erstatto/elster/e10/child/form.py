"""Anlage Kind, one per child that counts in the return for at least one month."""

from erstatto.elster.e10.child.adult import create_education_allowance_block, list_status_blocks
from erstatto.elster.e10.child.context import ChildContext
from erstatto.elster.e10.child.costs import create_childcare_block, create_premium_block, create_school_block
from erstatto.elster.e10.child.parents import create_relationship_block, create_transfer_block
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.disability import get_declared_degree
from erstatto.elster.entries import (
    create_count,
    create_date,
    create_euros,
    create_option,
    create_period,
    create_text,
    create_yes,
    create_yes_no,
)
from erstatto.elster.nodes import Block, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.extraordinary_burdens import get_disability_travel_allowance
from erstatto.tax.single_parent_relief import list_single_parent_months

MAX_CHILD_COUNT = 14


def create_identity_block(context: ChildContext) -> Block | None:
    """The child benefit is the entitlement that goes with this return's halves of the allowances."""
    child, path = context.child, context.path
    has_other_name = child.last_name != context.tax_return.incomes[0].person.last_name
    return create_block(
        "Ang_Kind",
        create_block(
            "Allg",
            create_text("E0500406", child.tax_id, f"{path}.taxId"),
            create_text("E0500107", child.first_name, f"{path}.firstName"),
            create_text("E0500108", child.last_name if has_other_name else None, f"{path}.lastName"),
            create_date("E0500701", child.birth_date, f"{path}.birthDate"),
            create_euros("E0500702", context.claim.benefit_cents),
            create_text("E0500706", child.benefits_office, f"{path}.benefitsOffice"),
        ),
        create_block("WS/Inl", create_period("E0500703", *context.resident_period)),
    )


def create_single_parent_block(context: ChildContext) -> Block | None:
    """The block covers the months without another adult. § 64 (2) EStG pays child benefit to the parent at home."""
    unit = context.tax_return.unit
    months = list_single_parent_months(unit.household, context.claim, unit.individual_role)
    if not months:
        return None
    parent_role: PersonRole = "spouse" if context.child.parentage == "spouse" else "taxpayer"
    person_code = "2" if context.tax_return.is_person_b(parent_role) else "1"
    return create_block(
        "EfA",
        create_period("E0503801", *context.get_period(months)),
        create_period("E0503802", *context.get_period(months)),
        create_yes_no("E0503701", False),
        create_yes_no("E0503821", False),
        create_block("ZV_Pers", create_option("E0505002", person_code if context.tax_return.is_joint else None)),
        answer_path="household.isSingleParent",
    )


def list_disability_blocks(context: ChildContext) -> list[Block | None]:
    child, path = context.child, f"{context.path}.disabilityDegree"
    travel_cents = get_disability_travel_allowance(child.disability_degree, ["helpless"] if child.is_helpless else [])
    return [
        create_block(
            "Ueb_PB_Beh_Hbl/Beh",
            create_block("Ausw_Rentb_Besch", create_count("E0505809", get_declared_degree(child.disability_degree))),
            create_block("Blind_Hilfl", create_yes("E0505807", child.is_helpless, f"{context.path}.isHelpless")),
            answer_path=path,
        ),
        create_block(
            "Beh_Fk_Pausch",
            create_yes("E0507302", travel_cents == law.DISABILITY_TRAVEL_CENTS),
            create_yes("E0507403", travel_cents == law.SEVERE_DISABILITY_TRAVEL_CENTS),
            answer_path=path,
        ),
    ]


def create_child_form(context: ChildContext) -> Block | None:
    return create_block(
        "Kind",
        create_identity_block(context),
        create_relationship_block(context),
        *list_status_blocks(context),
        create_premium_block(context),
        create_transfer_block(context),
        create_single_parent_block(context),
        create_education_allowance_block(context),
        create_school_block(context),
        *list_disability_blocks(context),
        create_childcare_block(context),
        answer_path=context.path,
    )


def list_child_forms(context: ReturnContext) -> list[Block | None]:
    claims = context.unit.child_claims
    if len(claims) > MAX_CHILD_COUNT:
        return [create_block("Kind", FilingProblem("tooManyPeople", "children", MAX_CHILD_COUNT))]
    return [
        create_child_form(ChildContext(context, claim, child.birth_date, f"children.{key}"))
        for claim in claims
        for key, child in (context.answers.children or {}).items()
        if child is claim.child and child.birth_date
    ]
