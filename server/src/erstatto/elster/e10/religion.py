"""The part of ESt 1 A that says to whom church tax is owed, and for which months."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.entries import create_option
from erstatto.elster.nodes import Block, Entry, create_block
from erstatto.tax.answers.person import Person
from erstatto.tax.church_tax import count_church_months
from erstatto.tax.person_income import PersonIncome

# By religion, or by taxing_community where there is one.
RELIGION_CODES = {
    "none": "11",
    "catholic": "03",
    "protestant": "02",
    "oldCatholic": "04",
    "reformed": "05",
    "frenchReformed": "07",
    "reformedBueckeburg": "20",
    "reformedStadthagen": "21",
    "jewishBaden": "25",
    "jewishWuerttemberg": "12",
    "jewishBavaria": "26",
    "jewishHamburg": "24",
    "jewishFrankfurt": "18",
    "jewishHesse": "19",
    "jewishNorthRhineWestphalia": "29",
    "jewishKoblenz": "27",
    "jewishSaarland": "28",
    "freeBaden": "13",
    "freeOffenbach": "17",
    "freeAlzey": "16",
    "freeMainz": "15",
    "freePalatinate": "14",
    "other": "10",
}
CHANGE_CODES = {"left": "1", "joined": "3"}
CHANGE_FIELD_FIRST_YEAR = 2024
MONTH_IDENTIFIERS = (
    *("E0100410", "E0100411", "E0100412", "E0100413", "E0100414", "E0100415"),
    *("E0100416", "E0100417", "E0100418", "E0100419", "E0100420", "E0100421"),
)


def get_religion_code(person: Person) -> str:
    return RELIGION_CODES[person.taxing_community or person.religion or "none"]


def create_religion_entry(identifiers: tuple[str, str], income: PersonIncome, year: int) -> Entry | None:
    """identifiers are those of the whole year's religion and of the kind of change, which exclude each other."""
    role, person = income.role, income.person
    religion_identifier, change_identifier = identifiers
    if person.church_change is None:
        return create_option(religion_identifier, get_religion_code(person), f"{role}.religion")
    if year < CHANGE_FIELD_FIRST_YEAR:
        return None
    return create_option(change_identifier, CHANGE_CODES[person.church_change], f"{role}.churchChange")


def create_religion_change_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    person = income.person
    if person.church_change is None:
        return None
    month_count = count_church_months(person)
    member_codes = [get_religion_code(person)] * month_count
    other_codes = [RELIGION_CODES["none"]] * (12 - month_count)
    codes = member_codes + other_codes if person.church_change == "left" else other_codes + member_codes
    return create_block(
        "Rel_Wechs",
        context.create_person_index(income.role),
        *map(create_option, MONTH_IDENTIFIERS, codes),
        answer_path=f"{income.role}.churchMonthCount",
    )
