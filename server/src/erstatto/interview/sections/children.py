from erstatto.interview.builders import (
    IS_MARRIED,
    TAXPAYER,
    create_amount,
    create_count,
    create_field,
    create_page,
    create_required_collection,
    exclude_option,
    require_above,
    require_at_most,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Collection, Condition, Entry, Field, Page

CHILD = "children.*"
HAS_CHILDREN = require_selection(TAXPAYER.circumstances, "children")
HAS_CHILD_COSTS = require_selection(f"{CHILD}.topics", "childcare", "schoolFees", "healthInsurance")
HAS_OTHER_PARENT = exclude_option(f"{CHILD}.parentage", "both")
IS_SINGLE_PARENT = "household.isSingleParent"


def require_child_topic(topic: str) -> list[Condition]:
    return [require_selection(f"{CHILD}.topics", topic)]


def create_child_details(pages: list[Page]) -> Collection:
    return Collection(
        id="children", path="children", conditions=[HAS_CHILDREN], name_field="firstName", has_list=False, pages=pages
    )


def create_other_parent_amount(name: str, total_name: str) -> Field:
    return create_amount(f"{CHILD}.{name}", limit_path=f"{CHILD}.{total_name}", conditions=[HAS_OTHER_PARENT])


# These precede the first estimate: Soli, church tax and tax class II depend on which children count.
CHILD_PAGES = [
    create_page(
        "childName",
        create_field(f"{CHILD}.firstName", "text"),
        create_field(f"{CHILD}.birthDate", "date", is_needed_for_estimate=True),
    ),
    create_page(
        "adultChild",
        create_field(f"{CHILD}.adultStatus", "choice", is_needed_for_estimate=True),
        when=[require_above(f"{CHILD}.birthDate", 17)],
    ),
    create_page(
        "adultChildMonths",
        create_count(f"{CHILD}.statusStartMonth", default_value=1, limit_path=f"{CHILD}.statusEndMonth"),
        create_count(f"{CHILD}.statusEndMonth", default_value=12),
        when=[require_option(f"{CHILD}.adultStatus", "training", "trainingAway", "jobSeeking", "disabled")],
    ),
]

CHILD_DEDUCTION_PAGES = [
    create_page("parentage", create_field(f"{CHILD}.parentage", "choice"), when=[IS_MARRIED]),
    create_page(
        "otherParent",
        create_field(
            f"{CHILD}.otherParent",
            "choice",
            option_conditions={"careAllowanceTransferred": require_at_most(f"{CHILD}.birthDate", 18)},
        ),
        when=[HAS_OTHER_PARENT],
    ),
    create_page("childHousehold", create_field(f"{CHILD}.livesInHousehold", "boolean"), when=[HAS_OTHER_PARENT]),
    create_page("childTopics", create_field(f"{CHILD}.topics", "multiChoice")),
    create_page(
        "childcare",
        create_field(f"{CHILD}.childcareCents", "money"),
        create_other_parent_amount("otherParentChildcareCents", "childcareCents"),
        create_field(f"{CHILD}.childcareProvider", "text"),
        when=require_child_topic("childcare"),
    ),
    create_page(
        "schoolFees",
        create_field(f"{CHILD}.schoolFeeCents", "money"),
        create_other_parent_amount("otherParentSchoolFeeCents", "schoolFeeCents"),
        create_field(f"{CHILD}.schoolName", "text"),
        when=require_child_topic("schoolFees"),
    ),
    create_page(
        "childHealth",
        create_field(f"{CHILD}.healthInsuranceCents", "money"),
        create_amount(f"{CHILD}.careInsuranceCents", limit_path=f"{CHILD}.healthInsuranceCents"),
        when=require_child_topic("healthInsurance"),
    ),
    create_page(
        "childDisability", create_field(f"{CHILD}.disabilityDegree", "integer"), when=require_child_topic("disability")
    ),
    create_page(
        "childHelpless", create_field(f"{CHILD}.isHelpless", "boolean"), when=require_child_topic("disability")
    ),
]

CHILD_ENTRIES: list[Entry] = [
    create_required_collection("children", "children", HAS_CHILDREN, CHILD_PAGES, name_field="firstName"),
    create_page(
        "singleParent",
        create_field(IS_SINGLE_PARENT, "boolean"),
        when=[HAS_CHILDREN, exclude_option("household.maritalStatus", "married")],
    ),
    create_page(
        "singleParentBeforeMarriage",
        create_field(IS_SINGLE_PARENT, "boolean"),
        when=[HAS_CHILDREN, IS_MARRIED, require_at_most("household.maritalStatusDate", 0)],
    ),
    create_page(
        "singleParentMonths",
        create_count("household.singleParentStartMonth", default_value=1, limit_path="household.singleParentEndMonth"),
        create_count("household.singleParentEndMonth", default_value=12),
        when=[require_option(IS_SINGLE_PARENT, True)],
    ),
]

CHILD_DEDUCTIONS = create_child_details(CHILD_DEDUCTION_PAGES)

ABSENCE_REASON = f"{CHILD}.absenceReason"

CHILD_FILING_PAGES = [
    create_page(
        "absenceReason", create_field(ABSENCE_REASON, "choice"), when=[require_option(f"{CHILD}.otherParent", "absent")]
    ),
    create_page(
        "childDetails",
        create_field(f"{CHILD}.lastName", "text"),
        create_field(f"{CHILD}.taxId", "taxId"),
        create_field(f"{CHILD}.benefitsOffice", "text"),
        create_field(
            f"{CHILD}.otherParentName", "text", conditions=[HAS_OTHER_PARENT, exclude_option(ABSENCE_REASON, "unknown")]
        ),
        create_field(f"{CHILD}.otherParentDeathDate", "date", conditions=[require_option(ABSENCE_REASON, "deceased")]),
    ),
    create_page(
        "childRelationship",
        create_field(
            f"{CHILD}.relationship", "choice", is_optional=True, conditions=require_child_topic("otherRelationship")
        ),
    ),
    create_page(
        "parentsHousehold",
        create_field(f"{CHILD}.parentsLiveTogether", "boolean"),
        when=[
            *require_child_topic("childcare"),
            require_option(f"{CHILD}.otherParent", "sharesAllowances"),
            require_option(f"{CHILD}.livesInHousehold", True),
            require_option(IS_SINGLE_PARENT, False),
            exclude_option("household.maritalStatus", "married"),
        ],
    ),
    create_page(
        "trainingStage",
        create_field(f"{CHILD}.trainingStage", "choice"),
        when=[require_option(f"{CHILD}.adultStatus", "training", "trainingAway")],
    ),
    create_page(
        "childWorkHours",
        create_field(f"{CHILD}.weeklyWorkHourCount", "integer"),
        when=[require_option(f"{CHILD}.trainingStage", "furtherWithJob")],
    ),
    create_page(
        "childAwayAddress",
        create_field(f"{CHILD}.awayAddress", "text"),
        when=[require_option(f"{CHILD}.adultStatus", "trainingAway")],
    ),
    create_page(
        "childPolicyholder",
        create_field(f"{CHILD}.policyholder", "choice"),
        when=require_child_topic("healthInsurance"),
    ),
]

CHILD_FILING_DETAILS = create_child_details(CHILD_FILING_PAGES)
