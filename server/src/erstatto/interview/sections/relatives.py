"""The people who were cared for or supported: first what the estimate needs, then what the forms add."""

from erstatto.interview.builders import (
    create_amount,
    create_count,
    create_field,
    create_page,
    create_required_collection,
    exclude_option,
    require_above,
    require_at_most,
    require_option,
)
from erstatto.interview.catalog_model import Collection, Entry
from erstatto.interview.sections.topics import require_topic

CARED = "deductions.caredPersons.*"
SUPPORTED = "deductions.supportedPersons.*"
RESIDENCE = f"{SUPPORTED}.residence"
LIVES_ABROAD = require_option(RESIDENCE, "group1", "group2", "group3", "group4")

CARED_PERSON_PAGES = [
    create_page(
        "caredPerson", create_field(f"{CARED}.label", "text"), create_count(f"{CARED}.carerCount", default_value=1)
    ),
    create_page("careLevel", create_field(f"{CARED}.careLevel", "choice")),
]

IS_SUPPORT_ELIGIBLE = require_option(f"{SUPPORTED}.isEligible", True)
SUPPORTED_PERSON_PAGES = [
    create_page("supportedPerson", create_field(f"{SUPPORTED}.label", "text")),
    create_page("supportEligibility", create_field(f"{SUPPORTED}.isEligible", "boolean")),
    create_page("supportResidence", create_field(RESIDENCE, "choice"), when=[IS_SUPPORT_ELIGIBLE]),
    create_page(
        "supportPayments",
        create_field(f"{SUPPORTED}.paidCents", "money", conditions=[exclude_option(RESIDENCE, "household")]),
        create_count(f"{SUPPORTED}.monthCount", "months", default_value=12),
        create_amount(f"{SUPPORTED}.healthInsuranceCents", limit_path=f"{SUPPORTED}.paidCents"),
        create_amount(f"{SUPPORTED}.otherSupportCents"),
        when=[IS_SUPPORT_ELIGIBLE],
    ),
    create_page(
        "supportIncome",
        create_amount(f"{SUPPORTED}.incomeCents"),
        create_amount(f"{SUPPORTED}.benefitCents"),
        create_amount(f"{SUPPORTED}.grantCents"),
        when=[IS_SUPPORT_ELIGIBLE],
    ),
]

RELATIVE_ENTRIES: list[Entry] = [
    create_required_collection("caredPersons", "deductions.caredPersons", require_topic("care"), CARED_PERSON_PAGES),
    create_required_collection(
        "supportedPersons", "deductions.supportedPersons", require_topic("maintenance"), SUPPORTED_PERSON_PAGES
    ),
]

CARED_PERSON_FILING_PAGES = [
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

SUPPORTED_PERSON_FILING_PAGES = [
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
        pages=CARED_PERSON_FILING_PAGES,
    ),
    Collection(
        id="supportedPersons",
        path="deductions.supportedPersons",
        conditions=[require_topic("maintenance")],
        name_field="label",
        has_list=False,
        pages=SUPPORTED_PERSON_FILING_PAGES,
    ),
]
