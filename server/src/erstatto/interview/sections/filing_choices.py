"""How the household is assessed, and whether it has to file."""

from erstatto.interview.builders import (
    IS_MARRIED,
    create_count,
    create_field,
    create_page,
    require_option,
)
from erstatto.interview.catalog_model import Entry
from erstatto.interview.sections.children import HAS_CHILD_COSTS
from erstatto.interview.sections.topics import require_topic

IS_JOINT = require_option("household.assessmentType", "joint")
IS_INDIVIDUAL = require_option("household.assessmentType", "individual")
SHARE_CONDITIONS = {
    "childCostPercent": HAS_CHILD_COSTS,
    "householdServicePercent": require_topic("householdServices"),
    "donationPercent": require_topic("donations"),
    "medicalPercent": require_topic("medical"),
    "carePercent": require_topic("care"),
    "maintenancePercent": require_topic("maintenance"),
    "advancePaymentPercent": require_topic("advanceTaxPayments"),
}

FILING_CHOICE_ENTRIES: list[Entry] = [
    create_page("assessmentType", create_field("household.assessmentType", "choice"), when=[IS_MARRIED]),
    create_page(
        "taxpayerShares",
        *(
            create_count(f"taxpayerShares.{name}", "percent", default_value=50, conditions=[condition])
            for name, condition in SHARE_CONDITIONS.items()
        ),
        when=[IS_INDIVIDUAL],
    ),
    create_page("lossCarryBack", create_field("household.waivesLossCarryBack", "boolean", is_optional=True)),
    create_page("filingDuty", create_field("household.filingDutyTriggers", "multiChoice")),
    create_page("personA", create_field("household.personA", "choice"), when=[IS_JOINT]),
]
