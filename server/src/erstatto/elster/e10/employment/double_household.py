"""Anlage N-Doppelte Haushaltsführung. The tax office caps the rent by the months of the period."""

from datetime import date

from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.entries import (
    create_count,
    create_date,
    create_description,
    create_euros,
    create_option,
    create_yes_no,
)
from erstatto.elster.nodes import Block, Entry, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.work import DoubleHousehold
from erstatto.tax.money import ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.wage_statements import sum_wage_statement_lines

# The interview counts only trips that were not made in a company car.
NO_COMPANY_CAR_CODE = "2"


def is_period_too_short(home: DoubleHousehold, end_date: date) -> bool:
    """The dates must cover the months of rent and the days of per diems."""
    new_year = date(end_date.year, 1, 1)
    start_date = max(home.start_date or new_year, new_year)
    per_diem_day_count = sum_cents(home.travel_day_count, home.full_day_count)
    month_count, day_count = end_date.month - start_date.month + 1, (end_date - start_date).days + 1
    return month_count < (home.month_count or 12) or day_count < per_diem_day_count


def create_details_block(home: DoubleHousehold, path: str, year: int) -> Block | None:
    end_date = home.end_date or date(year, 12, 31)
    return create_block(
        "Allg",
        FilingProblem("secondHomePeriodTooShort", f"{path}.startDate") if is_period_too_short(home, end_date) else None,
        create_date("E0206103", home.start_date),
        create_description("E0206205", home.reason, f"{path}.reason"),
        Entry("E0206304", "text", f"{end_date:%d.%m.}"),
        create_description("E0206404", home.work_city, f"{path}.workCity"),
        create_yes_no("E0206504", is_yes=True, answer_path=f"{path}.hasMainHousehold"),
        create_description("E0206505", home.main_city, f"{path}.mainCity"),
        create_date("E0206506", home.main_start_date, f"{path}.mainStartDate"),
        answer_path=f"{path}.startDate",
    )


def create_trips_block(home: DoubleHousehold, path: str) -> Block | None:
    if not (home.distance_km and home.trip_count):
        return None
    return create_block(
        "Fahrtk",
        create_option("E0206805", NO_COMPANY_CAR_CODE),
        create_block(
            "Woech_Heimf", create_count("E0207116", home.distance_km), create_count("E0207117", home.trip_count)
        ),
        answer_path=f"{path}.tripCount",
    )


def create_double_household_form(context: ReturnContext, income: PersonIncome) -> Block | None:
    home, path = income.person.double_household, f"{income.role}.doubleHousehold"
    if home is None or not home.has_main_household:
        return None
    furniture_cents = ceil_to_euro(home.furniture_cents or 0)
    subsidy_cents = floor_to_euro(sum_wage_statement_lines(income.person, "double_household_subsidy_cents"))
    return create_block(
        "N_DHH",
        context.create_person_index(income.role),
        create_block(
            "DHHF",
            create_details_block(home, path, context.year),
            create_trips_block(home, path),
            create_block("Unterkunft", create_euros("E0207611", ceil_to_euro(home.lodging_cents or 0))),
            create_block(
                "VMA/Inl",
                create_count("E0207901", home.travel_day_count),
                create_count("E0208011", home.full_day_count),
                answer_path=f"{path}.travelDayCount",
            ),
            create_block(
                "Sonst_Aufw",
                create_description("E0208201", "Notwendige Einrichtung" if furniture_cents else None),
                create_euros("E0208202", furniture_cents),
            ),
            answer_path=f"{path}.lodgingCents",
        ),
        create_block("VMA_ges", create_euros("E0206303", subsidy_cents, f"{income.role}.employments")),
    )
