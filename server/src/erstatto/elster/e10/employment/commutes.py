"""Anlage N: the ways to a first workplace, and the days at home."""

from erstatto.elster.e10.rounding import floor_parts
from erstatto.elster.entries import (
    create_count,
    create_description,
    create_euros,
    create_option,
    create_yes,
)
from erstatto.elster.nodes import Block, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.work import Commute
from erstatto.tax.commute import create_campus_route, get_car_distance_km, may_deduct_driven_km
from erstatto.tax.education import itemize_further_education
from erstatto.tax.money import ceil_to_euro
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.wage_statements import sum_wage_statement_lines
from erstatto.tax.year_table import YearParameters

FIRST_WORKPLACE_CODE = "1"
MAX_COMMUTE_COUNT = 50


def create_route_block(
    commute: Commute, answer_path: str, address_path: str, has_disability: bool
) -> Block | FilingProblem | None:
    """The means of transport is left out where the interview did not ask for it."""
    car_km = get_car_distance_km(commute)
    other_km = (commute.distance_km or 0) - car_km
    if commute.ticket_cents and not (commute.day_count and other_km):
        return FilingProblem("ticketsWithoutRoute", answer_path)
    if not (commute.day_count and commute.distance_km):
        return None
    return create_block(
        "Erste_Taetig",
        create_option("E0203003", FIRST_WORKPLACE_CODE),
        create_description("E0203501", commute.workplace_address, address_path),
        create_yes("E0203507", has_disability),
        create_count("E0203503", commute.day_count),
        create_count("E0203504", commute.distance_km),
        create_count("E0203505", car_km),
        create_count("E0203506", None if commute.uses_car is None else other_km),
        create_euros("E0203611", ceil_to_euro(commute.ticket_cents or 0), f"{answer_path}.ticketCents"),
        answer_path=answer_path,
    )


def list_route_blocks(income: PersonIncome) -> list[Block | FilingProblem | None]:
    person, role, has_disability = income.person, income.role, may_deduct_driven_km(income.person)
    blocks = [
        create_route_block(commute, f"{role}.commutes.{key}", f"{role}.commutes.{key}.workplaceAddress", has_disability)
        for key, commute in (person.commutes or {}).items()
    ]
    if person.education and person.education.stage == "further":
        route, path = create_campus_route(person.education), f"{role}.education"
        blocks.append(create_route_block(route, f"{path}.distanceKm", f"{path}.campusAddress", has_disability))
    return blocks


def create_commute_block(income: PersonIncome) -> Block | None:
    person, path = income.person, f"{income.role}.commutes"
    routes = list_route_blocks(income)
    tax_free_cents, flat_taxed_cents = floor_parts(
        sum_wage_statement_lines(person, "tax_free_commute_subsidy_cents"),
        sum_wage_statement_lines(person, "flat_taxed_commute_subsidy_cents"),
    )
    return create_block(
        "EP",
        FilingProblem("tooManyItems", path, MAX_COMMUTE_COUNT) if len(routes) > MAX_COMMUTE_COUNT else None,
        *routes,
        create_block(
            "Fahrtk_Ersatz",
            create_euros("E0204103", tax_free_cents),
            create_euros("E0203901", flat_taxed_cents),
            answer_path=f"{income.role}.employments",
        ),
    )


def create_home_office_block(income: PersonIncome, parameters: YearParameters) -> Block | None:
    """Days of study at home share the field of the days with another workplace."""
    person = income.person
    education_details = itemize_further_education(person, parameters)
    study_day_count = sum(int(detail.values["dayCount"]) for detail in education_details if detail.key == "homeStudy")
    job_day_count = person.home_office_day_count or 0
    without_desk_day_count = job_day_count if person.has_other_desk is False else 0
    return create_block(
        "Homeoffice",
        create_count("E0204507", job_day_count - without_desk_day_count + study_day_count),
        create_count("E0206206", without_desk_day_count),
        answer_path=f"{income.role}.{'homeOfficeDayCount' if job_day_count else 'education.homeDayCount'}",
    )
