"""Choices and details that only the filing needs. They come last, after the user has seen the estimate."""

from erstatto.interview.builders import (
    TAXPAYER,
    PersonPaths,
    create_field,
    create_page,
    exclude_option,
    repeat_per_person,
    require_above,
    require_at_most,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Collection, Entry
from erstatto.interview.sections.bank_account import BANK_ACCOUNT_ENTRIES
from erstatto.interview.sections.children import CHILD_FILING_DETAILS
from erstatto.interview.sections.filing_choices import FILING_CHOICE_ENTRIES
from erstatto.interview.sections.income_details import create_income_detail_entries
from erstatto.interview.sections.relatives import RELATIVE_FILING_DETAILS
from erstatto.interview.sections.tax_office import TAX_OFFICE_ENTRIES
from erstatto.tax.answers.person import PersonRole

HAS_LEFT = require_option("household.borderMove", "left")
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


IDENTITY_ENTRIES: list[Entry] = [
    *FILING_CHOICE_ENTRIES,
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
    *TAX_OFFICE_ENTRIES,
    *BANK_ACCOUNT_ENTRIES,
]
