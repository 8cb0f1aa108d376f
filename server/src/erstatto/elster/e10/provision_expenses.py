"""Anlage Vorsorgeaufwand. Riester belongs to Anlage AV, and a child's premiums to Anlage Kind."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.item_rows import ItemRow, create_itemized_block, drop_zero_rows
from erstatto.elster.entries import create_euros, create_option, create_yes, create_yes_no
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Insurance, Person
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.provision_expenses import get_insurance_maximum, sum_paid_lines, sum_received_lines
from erstatto.tax.wage_statements import list_employments

PRIVATE_TYPES = ("private", "privateWithAid")
STATUTORY_TYPES = ("statutoryWithSickPay", "statutoryWithoutSickPay")
# One answer covers these kinds of insurance, which share one cap.
OTHER_INSURANCE_LABEL = "Haftpflicht, Unfall, Risikoleben, Berufsunfähigkeit oder Krankenzusatz"
NO_CODE = "2"


def get_insurance(person: Person) -> Insurance:
    return person.insurance or Insurance()


def create_pension_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    """The employee's and the employer's share are required together."""
    role, person, insurance = income.role, income.person, get_insurance(income.person)
    employee_cents = sum_paid_lines(person, "pension_employee_cents", "professional_pension_employee_cents")
    employer_cents = sum_received_lines(person, "pension_employer_cents", "professional_pension_employer_cents")
    has_payroll_shares = bool(employee_cents or employer_cents)
    return create_block(
        "AVor",
        context.create_person_index(role),
        create_euros("E2000401", employee_cents, keeps_zero=has_payroll_shares),
        create_euros(
            "E2000501" if insurance.voluntary_pension_scheme == "professional" else "E2000601",
            ceil_to_euro(insurance.voluntary_pension_cents or 0),
            f"{role}.insurance.voluntaryPensionCents",
        ),
        create_euros(
            "E2000701", ceil_to_euro(insurance.basic_pension_cents or 0), f"{role}.insurance.basicPensionCents"
        ),
        create_euros("E2000801", employer_cents, keeps_zero=has_payroll_shares),
        answer_path=f"{role}.employments",
    )


def create_self_paid_block(income: PersonIncome) -> Block | None:
    insurance = get_insurance(income.person)
    if insurance.health_insurance_type not in STATUTORY_TYPES:
        return None
    health_cents = ceil_to_euro(insurance.basic_health_cents or 0)
    refund_cents = floor_to_euro(insurance.health_refund_cents or 0)
    has_sick_pay = insurance.health_insurance_type == "statutoryWithSickPay"
    return create_block(
        "And_Pers",
        create_euros("E2001805", health_cents, keeps_zero=True),
        create_euros("E2002005", health_cents if has_sick_pay else None),
        create_euros("E2002105", ceil_to_euro(insurance.care_cents or 0), keeps_zero=True),
        create_euros("E2002207", refund_cents),
        create_euros("E2002302", refund_cents if has_sick_pay else None),
        answer_path=f"{income.role}.insurance.basicHealthCents",
    )


def create_statutory_health_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    health_cents = sum_paid_lines(income.person, "health_insurance_cents")
    return create_block(
        "Beitr_g_KV_PV_Inl",
        context.create_person_index(income.role),
        create_block(
            "AN",
            create_euros("E2001203", health_cents),
            create_euros(
                "E2001505", sum_paid_lines(income.person, "care_insurance_cents"), keeps_zero=bool(health_cents)
            ),
            answer_path=f"{income.role}.employments",
        ),
        create_self_paid_block(income),
    )


def create_private_health_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    insurance = get_insurance(income.person)
    if insurance.health_insurance_type not in PRIVATE_TYPES:
        return None
    return create_block(
        "Beitr_p_KV_PV_Inl",
        context.create_person_index(income.role),
        create_euros("E2003104", ceil_to_euro(insurance.basic_health_cents or 0), keeps_zero=True),
        create_euros("E2003202", ceil_to_euro(insurance.care_cents or 0), keeps_zero=True),
        create_euros("E2003302", floor_to_euro(insurance.health_refund_cents or 0)),
        answer_path=f"{income.role}.insurance.basicHealthCents",
    )


def create_subsidy_block(context: ReturnContext, income: PersonIncome) -> Node | None:
    """Each subsidy requires the premium that it reduces, and those for health and care are required together."""
    role, person = income.role, income.person
    statutory_cents = sum_received_lines(person, "statutory_health_subsidy_cents")
    private_cents = sum_received_lines(person, "private_health_subsidy_cents")
    care_cents = sum_received_lines(person, "care_subsidy_cents")
    if not (statutory_cents or private_cents or care_cents):
        return None
    insurance_type = get_insurance(person).health_insurance_type
    is_private = insurance_type in PRIVATE_TYPES
    is_statutory = insurance_type in STATUTORY_TYPES or sum_paid_lines(person, "health_insurance_cents") > 0
    if (statutory_cents and not is_statutory) or (private_cents and not is_private) or not (is_statutory or is_private):
        return FilingProblem("subsidyWithoutPremium", f"{role}.insurance.healthInsuranceType")
    is_care_only = not (statutory_cents or private_cents)
    return create_block(
        "Stfr_AG_Zusch",
        context.create_person_index(role),
        create_euros("E2003705", statutory_cents, keeps_zero=is_care_only and is_statutory),
        create_euros("E2003807", private_cents, keeps_zero=is_care_only and is_private),
        create_euros("E2003907", care_cents, keeps_zero=True),
        answer_path=f"{role}.employments",
    )


def create_other_insurance_block(context: ReturnContext) -> Block | None:
    incomes = context.incomes
    unemployment_blocks = [
        create_block(
            "Pers",
            context.create_person_index(income.role),
            create_euros("E2004403", sum_paid_lines(income.person, "unemployment_insurance_cents")),
            answer_path=f"{income.role}.employments",
        )
        for income in incomes
    ]
    rows = [
        ItemRow(
            OTHER_INSURANCE_LABEL,
            ceil_to_euro(get_insurance(income.person).other_insurance_cents or 0),
            f"{income.role}.insurance.otherInsuranceCents",
        )
        for income in incomes
    ]
    other_block = create_itemized_block(
        "A_B_LP/U_HP_Ris_Vers", ("E2001801", "E2001802", "E2001803"), drop_zero_rows(rows)
    )
    return create_block("Weit_Sons_VorAW", *unemployment_blocks, other_block)


def create_status_block(context: ReturnContext, income: PersonIncome) -> Block | None:
    """These answers decide the caps of § 10 (3) and (4) EStG."""
    role, person = income.role, income.person
    is_unsubsidized = get_insurance_maximum(person) == law.INSURANCE_MAXIMUM_CENTS
    is_civil_servant = any(employment.is_civil_servant for employment in list_employments(person))
    return create_block(
        "Erg_Ang",
        context.create_person_index(role),
        create_option("E2001001", NO_CODE if is_unsubsidized else None, f"{role}.insurance.healthInsuranceType"),
        create_block(
            "Keine_RV_Pfl",
            create_yes("E2002201", is_civil_servant),
            create_yes_no("E2002401", True) if is_civil_servant else None,
            answer_path=f"{role}.employments",
        ),
    )


def create_provision_expenses_form(context: ReturnContext) -> Block | None:
    incomes = context.incomes
    return create_block(
        "VOR",
        *(create_pension_block(context, income) for income in incomes),
        *(create_statutory_health_block(context, income) for income in incomes),
        *(create_private_health_block(context, income) for income in incomes),
        *(create_subsidy_block(context, income) for income in incomes),
        create_other_insurance_block(context),
        *(create_status_block(context, income) for income in incomes),
    )
