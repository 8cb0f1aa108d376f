"""What the forms ask about the people who were cared for or supported."""

from erstatto.interview.builders import (
    create_amount,
    create_field,
    create_page,
    exclude_option,
    require_above,
    require_at_most,
    require_option,
)
from erstatto.interview.catalog_model import Collection, Entry
from erstatto.interview.sections.deductions import CARED, IS_SUPPORT_ELIGIBLE, SUPPORTED, require_topic

RESIDENCE = f"{SUPPORTED}.residence"
LIVES_ABROAD = require_option(RESIDENCE, "group1", "group2", "group3", "group4")

CARED_PERSON_PAGES = [
    create_page(
        "carer", create_field(f"{CARED}.carer", "choice"), when=[require_option("household.assessmentType", "joint")]
    ),
    create_page("caredPersonResidence", create_field(f"{CARED}.livesInGermany", "boolean")),
    create_page(
        "caredPersonDetails",
        create_field(f"{CARED}.relationship", "text"),
        create_field(f"{CARED}.birthDate", "date"),
        create_field(f"{CARED}.address", "text"),
        create_field(f"{CARED}.taxId", "taxId", conditions=[exclude_option(f"{CARED}.livesInGermany", False)]),
    ),
]

SUPPORTED_PERSON_PAGES = [
    create_page(
        "supportedPersonDetails",
        create_field(f"{SUPPORTED}.relationship", "text"),
        create_field(f"{SUPPORTED}.birthDate", "date"),
        create_field(f"{SUPPORTED}.occupation", "text"),
        create_field(f"{SUPPORTED}.taxId", "taxId", conditions=[require_option(RESIDENCE, "household", "germany")]),
        create_amount(f"{SUPPORTED}.assetCents"),
        when=[IS_SUPPORT_ELIGIBLE],
    ),
    create_page(
        "supportedHousehold",
        create_field(f"{SUPPORTED}.address", "text", conditions=[exclude_option(RESIDENCE, "household")]),
        create_field(f"{SUPPORTED}.country", "text", conditions=[LIVES_ABROAD]),
        create_field(f"{SUPPORTED}.householdSize", "integer"),
        when=[IS_SUPPORT_ELIGIBLE],
    ),
    create_page("needCertificate", create_field(f"{SUPPORTED}.hasNeedCertificate", "boolean"), when=[LIVES_ABROAD]),
    create_page(
        "supportStart",
        create_field(f"{SUPPORTED}.firstMonth", "integer"),
        when=[require_at_most(f"{SUPPORTED}.monthCount", 11)],
    ),
    create_page(
        "otherSupporter",
        create_field(f"{SUPPORTED}.otherSupporter", "text"),
        when=[require_above(f"{SUPPORTED}.otherSupportCents", 0)],
    ),
]

RELATIVE_FILING_DETAILS: list[Entry] = [
    Collection(
        id="caredPersons",
        path="deductions.caredPersons",
        conditions=[require_topic("care")],
        name_field="label",
        has_list=False,
        pages=CARED_PERSON_PAGES,
    ),
    Collection(
        id="supportedPersons",
        path="deductions.supportedPersons",
        conditions=[require_topic("maintenance")],
        name_field="label",
        has_list=False,
        pages=SUPPORTED_PERSON_PAGES,
    ),
]
