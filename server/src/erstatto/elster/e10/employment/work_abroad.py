"""Anlage N-AUS: one block per tax-free wage, which is declared as directly attributable to its country."""

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.employment.exempt_wages import ExemptWage, list_exempt_wages
from erstatto.elster.e10.item_rows import MAX_ROW_COUNT
from erstatto.elster.entries import (
    create_count,
    create_cross,
    create_date_range,
    create_description,
    create_euros,
    create_option,
    create_text,
    create_yes_no,
)
from erstatto.elster.nodes import Block, Node, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.work_abroad import AddressAbroad, EmployerAddress, ForeignJob, Secondment
from erstatto.tax.person_income import PersonIncome

BASIS_CODES = {"treaty": "1", "decree": "2"}
# In the order of the schema.
ARRANGEMENT_IDENTIFIERS = {
    "workContract": "E2602301",
    "hiredOut": "E2602401",
    "affiliate": "E2602501",
    "branch": "E2602601",
    "foreignEmployer": "E2602701",
}


def list_address_entries(identifiers: tuple[str, str, str], address: AddressAbroad, path: str) -> list[Node | None]:
    street_identifier, postcode_identifier, city_identifier = identifiers
    return [
        create_text(street_identifier, address.street, f"{path}.street"),
        create_text(postcode_identifier, address.postcode, f"{path}.postcode"),
        create_text(city_identifier, address.city, f"{path}.city"),
    ]


def create_residence_block(wage: ExemptWage) -> Block | None:
    work, path = wage.work, wage.work_path
    answer = create_yes_no("E2600703", bool(work.has_residence), f"{path}.hasResidence")
    if not work.has_residence or work.residence is None:
        return create_block("Wohnsitz", answer)
    return create_block(
        "Wohnsitz",
        answer,
        *list_address_entries(("E2600801", "E2600901", "E2600902"), work.residence, f"{path}.residence"),
        create_text("E2601001", wage.country, wage.country_path),
        create_yes_no("E2601104", bool(work.is_center_of_life), f"{path}.isCenterOfLife"),
    )


def create_employer_block(wage: ExemptWage) -> Block | None:
    address, path = wage.work.employer or EmployerAddress(), wage.work_path
    decree_work = wage.work if isinstance(wage.work, Secondment) and wage.basis == "decree" else Secondment()
    return create_block(
        "ArbG",
        create_text("E2601202", wage.employer_name, wage.employer_name_path),
        *list_address_entries(("E2601201", "E2601301", "E2601302"), address, f"{path}.employer"),
        create_text("E2601401", address.country, f"{path}.employer.country"),
        create_description("E2601501", decree_work.industry, f"{path}.industry"),
        create_description("E2601601", decree_work.project, f"{path}.project"),
    )


def create_activity_block(wage: ExemptWage) -> Block | None:
    work, path = wage.work, wage.work_path
    first_date, last_date = work.first_date, work.last_date
    period = create_date_range("E2601702", first_date, last_date) if first_date and last_date else None
    return create_block(
        "Taetigk",
        create_block("Art_Zeitr", create_description("E2601701", work.activity, f"{path}.activity"), period),
        create_block("Tage", create_count("E2602001", work.stay_day_count, keeps_zero=True)),
        answer_path=f"{path}.firstDate",
    )


def create_arrangement_block(wage: ExemptWage) -> Block | None:
    return create_block(
        "Taetigk_Vertr",
        *(
            create_cross(identifier, wage.work.arrangement == key)
            for key, identifier in ARRANGEMENT_IDENTIFIERS.items()
        ),
        answer_path=f"{wage.work_path}.arrangement",
    )


def create_host_block(wage: ExemptWage) -> Block | None:
    host, path = wage.work.host, f"{wage.work_path}.host"
    if host is None or host.name is None:
        return None
    return create_block(
        "Unternehmen",
        create_text("E2603101", host.name, f"{path}.name"),
        *list_address_entries(("E2603201", "E2603301", "E2603302"), host, path),
        create_text("E2603401", wage.country, wage.country_path),
    )


def create_allocation_block(wage: ExemptWage, wages: list[ExemptWage], taxable_cents: int) -> Block | None:
    """Each block starts from all of the person's wages, and subtracts the tax-free ones."""
    exempt_cents = sum(own.cents for own in wages)
    uncertified_cents = sum(own.cents for own in wages if isinstance(own.work, ForeignJob))
    other_cents = exempt_cents - wage.cents
    return create_block(
        "Ang_ArbL",
        create_block(
            "BAL",
            create_euros("E2603501", taxable_cents),
            create_euros("E2603601", uncertified_cents),
            create_euros("E2603701", exempt_cents - uncertified_cents),
            create_euros("E2603801", taxable_cents + exempt_cents),
        ),
        create_block("Sum_inl_ausl_AL", create_euros("E2604101", taxable_cents + exempt_cents)),
        create_block(
            "Aufteilg",
            create_block(
                "Abz_AL_Ausl",
                create_description("E2604303", "Arbeitslohn für diese Tätigkeit"),
                create_euros("E2604304", wage.cents),
            ),
            create_block(
                "Abz_AL_Ausl_uebr_NAUS",
                create_description(
                    "E2604305", "Arbeitslohn für andere Tätigkeiten im Ausland" if other_cents else None
                ),
                create_euros("E2604306", other_cents),
            ),
        ),
        create_block("Verbl", create_euros("E2604401", taxable_cents, keeps_zero=True)),
    )


def create_exemption_block(wage: ExemptWage) -> Block | None:
    if wage.basis == "decree":
        return create_block("ArbL_ATE", create_euros("E2606301", wage.cents), create_euros("E2606401", wage.cents))
    return create_block("ArbL_DBA", create_euros("E2604801", wage.cents), create_euros("E2604901", wage.cents))


def create_country_block(wage: ExemptWage, wages: list[ExemptWage], taxable_cents: int) -> Block | None:
    return create_block(
        "Staat",
        create_block("Staat", create_text("E2600401", wage.country, wage.country_path)),
        create_block(
            "Allg",
            create_option("E2600503", BASIS_CODES[wage.basis]),
            create_residence_block(wage),
            create_employer_block(wage),
            create_activity_block(wage),
            create_arrangement_block(wage),
            create_host_block(wage),
        ),
        create_allocation_block(wage, wages, taxable_cents),
        create_exemption_block(wage),
        answer_path=wage.country_path,
    )


def create_work_abroad_form(context: ReturnContext, income: PersonIncome) -> Block | None:
    wages = list_exempt_wages(income)
    has_too_many = len(wages) > MAX_ROW_COUNT
    return create_block(
        "N_AUS",
        context.create_person_index(income.role),
        FilingProblem("tooManyItems", f"{income.role}.employments", MAX_ROW_COUNT) if has_too_many else None,
        *(create_country_block(wage, wages, income.employment.wage_cents) for wage in wages),
    )
