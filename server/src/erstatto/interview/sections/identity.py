"""Choices and details that only the filing needs. They come last, after the user has seen the estimate."""

from erstatto.interview.builders import (
    IS_MARRIED,
    TAXPAYER,
    PersonPaths,
    create_count,
    create_field,
    create_page,
    exclude_option,
    repeat_per_person,
    require_above,
    require_at_most,
    require_option,
    require_prefix,
    require_selection,
)
from erstatto.interview.catalog_model import Alternative, Collection, Entry
from erstatto.interview.sections.businesses import require_business
from erstatto.interview.sections.children import CHILD_FILING_DETAILS, HAS_CHILD_COSTS
from erstatto.interview.sections.income_details import create_income_detail_entries
from erstatto.interview.sections.relatives import RELATIVE_FILING_DETAILS
from erstatto.interview.sections.topics import require_topic
from erstatto.tax.answers.person import PersonRole

HAS_LEFT = require_option("household.borderMove", "left")
HAS_ACCOUNT = exclude_option("bankAccount.hasAccount", False)
IS_JOINT = require_option("household.assessmentType", "joint")
IS_INDIVIDUAL = require_option("household.assessmentType", "individual")
HAS_SPOUSE_NUMBER = "taxOffice.hasSpouseTaxNumber"
SHARE_CONDITIONS = {
    "childCostPercent": HAS_CHILD_COSTS,
    "householdServicePercent": require_topic("householdServices"),
    "donationPercent": require_topic("donations"),
    "medicalPercent": require_topic("medical"),
    "carePercent": require_topic("care"),
    "maintenancePercent": require_topic("maintenance"),
    "advancePaymentPercent": require_topic("advanceTaxPayments"),
}
STATES_BY_COMMUNITY = {
    "reformedBueckeburg": "NI",
    "reformedStadthagen": "NI",
    "jewishBaden": "BW",
    "jewishWuerttemberg": "BW",
    "jewishBavaria": "BY",
    "jewishHamburg": "HH",
    "jewishFrankfurt": "HE",
    "jewishHesse": "HE",
    "jewishNorthRhineWestphalia": "NW",
    "jewishKoblenz": "RP",
    "jewishSaarland": "SL",
    "freeBaden": "BW",
    "freeOffenbach": "HE",
    "freeAlzey": "RP",
    "freeMainz": "RP",
    "freePalatinate": "RP",
}

CHOICE_ENTRIES: list[Entry] = [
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
]


def create_church_pages(role: PersonRole) -> list[Entry]:
    option_conditions = {
        community: require_option("household.federalState", state) for community, state in STATES_BY_COMMUNITY.items()
    }
    return [
        create_page(
            "taxingCommunity",
            create_field(f"{role}.taxingCommunity", "choice", option_conditions=option_conditions),
            when=[require_option(f"{role}.religion", "otherTaxing")],
        ),
        create_page(
            "churchChange",
            create_field(f"{role}.churchChange", "choice"),
            when=[require_at_most(f"{role}.churchMonthCount", 11)],
        ),
    ]


def create_person_entries(person: PersonPaths) -> list[Entry]:
    role = person.role
    # The spouse's first name is asked at the start, since the questions use it.
    first_name = [create_field(f"{role}.firstName", "text")] if person is TAXPAYER else []
    return [
        create_page(
            "name",
            *first_name,
            create_field(f"{role}.lastName", "text"),
            create_field(f"{role}.birthDate", "date"),
            create_field(f"{role}.birthCity", "text"),
            create_field(f"{role}.nationality", "text"),
        ),
        create_page("taxId", create_field(f"{role}.taxId", "taxId")),
        *create_church_pages(role),
        create_page(
            "voluntaryPensionScheme",
            create_field(f"{role}.insurance.voluntaryPensionScheme", "choice"),
            when=[require_above(f"{role}.insurance.voluntaryPensionCents", 0)],
        ),
        Collection(
            id="commutes",
            path=f"{role}.commutes",
            conditions=[require_selection(person.income_types, "employment")],
            has_list=False,
            pages=[create_page("workplace", create_field(f"{role}.commutes.*.workplaceAddress", "text"))],
        ),
        create_page(
            "otherDesk",
            create_field(f"{role}.hasOtherDesk", "boolean"),
            when=[require_above(f"{role}.homeOfficeDayCount", 0)],
        ),
    ]


def create_business_number_entries(person: PersonPaths) -> list[Entry]:
    """Review offers these pages. Without an answer, a business is filed under its owner's tax number."""
    business = f"{person.role}.businesses.*"
    pages = [
        create_page("hasBusinessTaxNumber", create_field(f"{business}.hasTaxNumber", "boolean", is_optional=True)),
        create_page(
            "businessTaxNumber",
            create_field(f"{business}.taxNumber", "digits"),
            when=[require_option(f"{business}.hasTaxNumber", True)],
        ),
    ]
    path = f"{person.role}.businesses"
    return [
        Collection(
            id="businesses",
            path=path,
            conditions=[require_business(person)],
            has_list=False,
            name_field="label",
            pages=pages,
        )
    ]


IDENTITY_ENTRIES: list[Entry] = [
    *CHOICE_ENTRIES,
    create_page("personA", create_field("household.personA", "choice"), when=[IS_JOINT]),
    *repeat_per_person(create_person_entries),
    *repeat_per_person(create_income_detail_entries),
    create_page(
        "separationDate",
        create_field("household.maritalStatusDate", "date", latest_year_offset=-1),
        when=[require_option("household.maritalStatus", "separated")],
    ),
    create_page(
        "divorceDate",
        create_field("household.maritalStatusDate", "date"),
        when=[require_option("household.maritalStatus", "divorced")],
    ),
    CHILD_FILING_DETAILS,
    *RELATIVE_FILING_DETAILS,
    create_page(
        "departureFacts",
        create_field("household.departureFacts", "multiChoice", blocking_options=["companyStake"]),
        when=[HAS_LEFT],
    ),
    create_page(
        "address",
        create_field("address.street", "text"),
        create_field("address.houseNumber", "text"),
        create_field("address.postalCode", "digits", conditions=[exclude_option("household.borderMove", "left")]),
        create_field("address.foreignPostalCode", "text", conditions=[HAS_LEFT]),
        create_field("address.city", "text"),
        create_field("address.country", "text", conditions=[HAS_LEFT]),
    ),
    create_page("hasTaxNumber", create_field("taxOffice.hasTaxNumber", "boolean", is_optional=True)),
    create_page(
        "taxNumber",
        create_field("taxOffice.taxNumber", "digits"),
        when=[exclude_option("taxOffice.hasTaxNumber", False)],
        alternative=Alternative(path="taxOffice.hasTaxNumber", value=False),
    ),
    create_page(
        "officeNumber",
        create_field("taxOffice.officeNumber", "digits"),
        when=[require_option("taxOffice.hasTaxNumber", False)],
    ),
    create_page(
        "hasSpouseTaxNumber", create_field(HAS_SPOUSE_NUMBER, "boolean", is_optional=True), when=[IS_INDIVIDUAL]
    ),
    create_page(
        "spouseTaxNumber",
        create_field("taxOffice.spouseTaxNumber", "digits"),
        when=[require_option(HAS_SPOUSE_NUMBER, True)],
    ),
    *repeat_per_person(create_business_number_entries),
    create_page("hasAccount", create_field("bankAccount.hasAccount", "boolean", is_optional=True)),
    create_page(
        "iban",
        create_field("bankAccount.iban", "iban"),
        when=[HAS_ACCOUNT],
        alternative=Alternative(path="bankAccount.hasAccount", value=False),
    ),
    # ELSTER requires the BIC for these SEPA countries only.
    create_page(
        "bic", create_field("bankAccount.bic", "text"), when=[require_prefix("bankAccount.iban", "CH", "MC", "SM")]
    ),
    create_page("accountHolder", create_field("bankAccount.holder", "choice"), when=[HAS_ACCOUNT, IS_MARRIED]),
]
