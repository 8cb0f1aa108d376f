"""Anlage Außergewöhnliche Belastungen. A child's disability belongs to Anlage Kind."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.disability import get_declared_degree
from erstatto.elster.entries import create_count, create_euros, create_option, create_text, create_yes, create_yes_no
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax import statutory_values as law
from erstatto.tax.answers.household import CaredPerson
from erstatto.tax.extraordinary_burdens import calculate_medical_costs, count_carers, get_disability_travel_allowance
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.tax_unit import TaxUnit

CARED_PERSONS_PATH = "deductions.caredPersons"
CARE_LEVEL_CODES = {"two": "2", "three": "3", "fourOrFive": "4"}
RESIDENCE_FIELD_FIRST_YEAR = 2024
MAX_CARED_PERSON_COUNT = 5
MAX_OTHER_CARER_COUNT = 9


def create_disability_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    """The marks G and aG require a degree."""
    degree, marks = get_declared_degree(income.person.disability_degree), income.person.disability_marks or []
    return create_block(
        "Beh",
        context.create_person_index(income.role),
        create_block("Ausw_Rentb_Besch", create_count("E0109708", degree)),
        create_block(
            "Geh_Steh_Blind_Hilfl",
            create_yes("E0109707", degree is not None and ("walking" in marks or "severeWalking" in marks)),
            create_yes("E0109706", "helpless" in marks),
            answer_path=f"{income.role}.disabilityMarks",
        ),
        answer_path=f"{income.role}.disabilityDegree",
    )


def create_disability_travel_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    cents = get_disability_travel_allowance(income.person.disability_degree, list(income.person.disability_marks or []))
    return create_block(
        "Beh_Fk_Pausch",
        context.create_person_index(income.role),
        create_yes("E0161706", cents == law.DISABILITY_TRAVEL_CENTS),
        create_yes("E0161806", cents == law.SEVERE_DISABILITY_TRAVEL_CENTS),
        answer_path=f"{income.role}.disabilityMarks",
    )


def get_carer_code(context: ReturnContext, cared: CaredPerson) -> str:
    if cared.carer == "both":
        return "3"
    return "2" if context.is_person_b(cared.carer or "taxpayer") else "1"


def create_cared_person_block(context: ReturnContext, cared: CaredPerson, path: str) -> Node | None:
    own_count, total_count = count_carers(cared, context.unit)
    if own_count == 0:
        return None
    if total_count - own_count > MAX_OTHER_CARER_COUNT:
        return FilingProblem("tooManyPeople", f"{path}.carerCount", MAX_OTHER_CARER_COUNT + 1)
    description = f"{cared.label}, {cared.address}, geboren am {cared.birth_date:%d.%m.%Y}, {cared.relationship}"
    has_residence_field = context.year >= RESIDENCE_FIELD_FIRST_YEAR
    return create_block(
        "Einz",
        create_option("E0106507", get_carer_code(context, cared)),
        create_count("E0106603", total_count - own_count, f"{path}.carerCount"),
        create_text("E0110601", description, f"{path}.address"),
        create_text("E0161506", cared.tax_id, f"{path}.taxId"),
        create_yes_no("E0161607", bool(cared.lives_in_germany)) if has_residence_field else None,
        create_option("E0161606", CARE_LEVEL_CODES[str(cared.care_level)], f"{path}.careLevel"),
        answer_path=path,
    )


def create_care_block(context: ReturnContext) -> Node | None:
    cared_persons = context.unit.deductions.cared_persons or {}
    if len(cared_persons) > MAX_CARED_PERSON_COUNT:
        return FilingProblem("tooManyPeople", CARED_PERSONS_PATH, MAX_CARED_PERSON_COUNT)
    return create_block(
        "Pflege_PB",
        *(
            create_cared_person_block(context, cared, f"{CARED_PERSONS_PATH}.{key}")
            for key, cared in cared_persons.items()
        ),
    )


def create_medical_block(unit: TaxUnit) -> Block | None:
    paid_cents, refund_cents = calculate_medical_costs(unit)
    if paid_cents == 0:
        return None
    return create_block(
        "And_Aufw/Krankh",
        create_block(
            "Einz",
            create_text("E0161301", "Krankheits- und Pflegekosten"),
            create_euros("E0161302", paid_cents),
            create_euros("E0161303", refund_cents, keeps_zero=True),
        ),
        create_block(
            "Sum", create_euros("E0161304", paid_cents), create_euros("E0161305", refund_cents, keeps_zero=True)
        ),
        answer_path="deductions.medicalCents",
    )


def create_extraordinary_burdens_form(context: ReturnContext) -> Block | None:
    incomes = context.incomes
    return create_block(
        "AgB",
        *(create_disability_block(context, income) for income in incomes),
        create_care_block(context),
        *(create_disability_travel_block(context, income) for income in incomes),
        create_medical_block(context.unit),
    )
