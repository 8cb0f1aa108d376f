"""Anlage N: travel costs and per diems."""

from erstatto.elster.e10.details import sum_details_by_key
from erstatto.elster.e10.item_rows import ItemRow, create_sum_block, list_row_blocks
from erstatto.elster.entries import create_count, create_euros
from erstatto.elster.nodes import Block, create_block
from erstatto.elster.problems import FilingProblem
from erstatto.tax.answers.value_types import MAX_DAY_COUNT
from erstatto.tax.answers.work import BusinessTrips
from erstatto.tax.money import floor_to_euro, sum_cents
from erstatto.tax.person_income import PersonIncome
from erstatto.tax.travel import itemize_business_trips, itemize_trip_meals
from erstatto.tax.wage_statements import sum_wage_statement_lines
from erstatto.tax.year_table import YearParameters

# By the key of the engine's detail.
COST_LABELS = {"drivenKm": "{distanceKm} km mit dem privaten Pkw", "tripCosts": "Fahrkarten, Übernachtung und Parken"}


def split_reimbursement(income: PersonIncome, parameters: YearParameters) -> tuple[int, int]:
    """Return the part that covers the costs of the trips, and the rest, which covers per diems."""
    details = itemize_business_trips(income.person, parameters)
    reimbursed_cents = -sum_details_by_key(details, "tripReimbursement")
    cost_cents = min(reimbursed_cents, sum_details_by_key(details, *COST_LABELS, "vehicleNights"))
    return cost_cents, reimbursed_cents - cost_cents


def create_travel_cost_block(income: PersonIncome, parameters: YearParameters) -> Block | None:
    trips, path = income.person.business_trips or BusinessTrips(), f"{income.role}.businessTrips"
    rows = [
        ItemRow(COST_LABELS[detail.key].format_map(detail.values), detail.amount_cents)
        for detail in itemize_business_trips(income.person, parameters)
        if detail.key in COST_LABELS
    ]
    return create_block(
        "AWT",
        *list_row_blocks("Fahrt", "E0205003", "E0205004", rows),
        create_sum_block("E0205518", rows),
        create_block("PB_Kraftf", create_count("E0206501", trips.vehicle_night_count, f"{path}.vehicleNightCount")),
        create_block("Rk_Ersatz", create_euros("E0205608", split_reimbursement(income, parameters)[0])),
        answer_path=f"{path}.costCents",
    )


def create_per_diem_block(income: PersonIncome, parameters: YearParameters) -> Block | None:
    """The reduction for meals must not exceed the domestic per diems, so its remainder lowers the foreign ones."""
    trips, path = income.person.business_trips or BusinessTrips(), f"{income.role}.businessTrips"
    details = itemize_trip_meals(trips, income.person)
    reduction_cents = -sum_details_by_key(details, "providedMeals")
    domestic_reduction_cents = min(reduction_cents, sum_details_by_key(details, "perDiems"))
    foreign_cents = sum_details_by_key(details, "foreignPerDiems") - (reduction_cents - domestic_reduction_cents)
    day_count = sum_cents(trips.partial_day_count, trips.travel_day_count, trips.full_day_count)
    subsidy_cents = floor_to_euro(sum_wage_statement_lines(income.person, "meal_subsidy_cents"))
    subsidy_cents += split_reimbursement(income, parameters)[1]
    return create_block(
        "VMA",
        FilingProblem("tooManyDays", f"{path}.partialDayCount", MAX_DAY_COUNT) if day_count > MAX_DAY_COUNT else None,
        create_block(
            "Inl",
            create_count("E0205201", trips.partial_day_count),
            create_count("E0205302", trips.travel_day_count),
            create_count("E0205409", trips.full_day_count),
            create_euros("E0205508", domestic_reduction_cents, f"{path}.breakfastCount"),
        ),
        create_block("Ausl/Sum", create_euros("E0205630", foreign_cents)),
        create_block("VMA_Ersatz", create_euros("E0205108", subsidy_cents, f"{income.role}.employments")),
        answer_path=f"{path}.partialDayCount",
    )
