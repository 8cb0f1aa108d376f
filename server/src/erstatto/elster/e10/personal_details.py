"""The part of ESt 1 A that says who files, and where they live."""

import re

from erstatto.elster.characters import transliterate_text
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.religion import create_religion_entry
from erstatto.elster.entries import create_cross, create_date, create_text
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.household import Address, Household
from erstatto.tax.person_income import PersonIncome

MARITAL_DATE_IDENTIFIERS = {
    "married": "E0100701",
    "widowed": "E0100702",
    "divorced": "E0100703",
    "separated": "E0100704",
}
HOUSE_NUMBER_PATTERN = re.compile(r"([0-9]{1,4})(?![0-9])\s*(.{0,6})")
# The limit of E0100602 until 2023.
MAX_CITY_LENGTH_2023 = 20


def list_house_number_entries(house_number: str | None) -> list[Node | None]:
    """The field of the number takes digits only. Anything but a number with a short suffix is an address line."""
    path = "address.houseNumber"
    match = HOUSE_NUMBER_PATTERN.fullmatch(house_number or "")
    if match is None:
        return [create_text("E0101301", house_number, path)]
    return [create_text("E0101206", match[1], path), create_text("E0101207", match[2] or None, path)]


def create_city_entry(city: str | None, year: int) -> Node | None:
    if year <= 2023 and len(transliterate_text(city or "")) > MAX_CITY_LENGTH_2023:
        return FilingProblem("textTooLong", "address.city", MAX_CITY_LENGTH_2023)
    return create_text("E0100602", city, "address.city")


def list_address_entries(address: Address, year: int) -> list[Node | None]:
    return [
        create_text("E0101104", address.street, "address.street"),
        *list_house_number_entries(address.house_number),
        create_text("E0100601", address.postal_code, "address.postalCode"),
        create_text("E0101405", address.foreign_postal_code, "address.foreignPostalCode"),
        create_city_entry(address.city, year),
        create_text("E0101403", address.country, "address.country"),
    ]


def create_marital_date_entry(household: Household) -> Node | None:
    identifier = MARITAL_DATE_IDENTIFIERS.get(str(household.marital_status))
    return create_date(identifier, household.marital_status_date, "household.maritalStatusDate") if identifier else None


def create_person_a_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    role, person = income.role, income.person
    return create_block(
        "A",
        create_date("E0100401", person.birth_date, f"{role}.birthDate"),
        create_text("E0100201", person.last_name, f"{role}.lastName"),
        create_text("E0100301", person.first_name, f"{role}.firstName"),
        create_religion_entry(("E0100402", "E0101105"), income, context.year),
        *list_address_entries(context.answers.address or Address(), context.year),
        create_marital_date_entry(context.unit.household),
    )


def create_person_b_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    role, person = income.role, income.person
    return create_block(
        "B",
        create_date("E0101001", person.birth_date, f"{role}.birthDate"),
        create_text("E0100901", person.last_name, f"{role}.lastName"),
        create_text("E0100801", person.first_name, f"{role}.firstName"),
        create_religion_entry(("E0101002", "E0102302"), income, context.year),
    )


def create_personal_blocks(context: ReturnContext) -> list[Block | None]:
    first_income, *other_incomes = context.incomes
    return [
        create_person_a_block(context, first_income),
        create_block(
            "Vlg_Art",
            create_cross("E0101201", context.is_joint),
            create_cross("E0102602", context.unit.individual_role is not None),
            answer_path="household.assessmentType",
        ),
        *(create_person_b_block(context, income) for income in other_incomes),
    ]
