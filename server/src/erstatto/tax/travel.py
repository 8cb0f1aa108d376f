"""Business trips, a double household and a move for work, § 9 (1) nos. 4a, 5 and 5b and § 9 (4a) EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.work import BusinessTrips, DoubleHousehold
from erstatto.tax.commute import calculate_distance_allowance
from erstatto.tax.explanation import (
    Details,
    DetailValues,
    cap_details,
    create_detail,
    drop_zero_details,
    itemize_amount,
    subtract_from_details,
)
from erstatto.tax.money import ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.wage_statements import sum_wage_statement_lines
from erstatto.tax.year_table import YearParameters


def itemize_per_diems(partial_day_count: int, full_day_count: int) -> Details:
    amount_cents = partial_day_count * law.PARTIAL_PER_DIEM_CENTS + full_day_count * law.FULL_PER_DIEM_CENTS
    values: DetailValues = {"partialDayCount": partial_day_count, "fullDayCount": full_day_count}
    return itemize_amount("perDiems", amount_cents, values)


def itemize_trip_meals(trips: BusinessTrips, person: Person) -> Details:
    details = itemize_per_diems(sum_cents(trips.partial_day_count, trips.travel_day_count), trips.full_day_count or 0)
    details += itemize_amount("foreignPerDiems", ceil_to_euro(trips.foreign_per_diem_cents or 0))
    breakfast_cents = (trips.breakfast_count or 0) * law.BREAKFAST_REDUCTION_CENTS
    meal_cents = (trips.meal_count or 0) * law.MEAL_REDUCTION_CENTS
    details = subtract_from_details(details, floor_to_euro(breakfast_cents + meal_cents), "providedMeals")
    subsidy_cents = sum_wage_statement_lines(person, "meal_subsidy_cents")
    return subtract_from_details(details, floor_to_euro(subsidy_cents), "mealSubsidy")


def itemize_business_trips(person: Person, parameters: YearParameters) -> Details:
    trips = person.business_trips
    if trips is None:
        return []
    driven_km, night_count = trips.driven_km or 0, trips.vehicle_night_count or 0
    details = drop_zero_details(
        [
            create_detail("drivenKm", ceil_to_euro(driven_km * law.DRIVEN_KM_CENTS), {"distanceKm": driven_km}),
            create_detail("tripCosts", ceil_to_euro(trips.cost_cents or 0)),
            create_detail("vehicleNights", night_count * parameters.vehicle_night_cents, {"nightCount": night_count}),
        ]
    )
    details += itemize_trip_meals(trips, person)
    return subtract_from_details(details, floor_to_euro(trips.reimbursed_cents or 0), "tripReimbursement")


def count_second_home_months(second_home: DoubleHousehold, year: int) -> int:
    """The cap counts each calendar month that the dates reach into."""
    month_count, start_date, end_date = second_home.month_count or 12, second_home.start_date, second_home.end_date
    if start_date is None or end_date is None:
        return month_count
    first_month = start_date.month if start_date.year == year else 1
    return max(month_count, end_date.month - first_month + 1)


def itemize_double_household(person: Person, parameters: YearParameters) -> Details:
    second_home = person.double_household
    if second_home is None or second_home.has_main_household is False:
        return []
    distance_km, trip_count = second_home.distance_km or 0, second_home.trip_count or 0
    trip_cents = ceil_to_euro(calculate_distance_allowance(distance_km, trip_count, parameters))
    lodging = create_detail("secondHome", ceil_to_euro(second_home.lodging_cents or 0))
    maximum_cents = count_second_home_months(second_home, parameters.year) * law.SECOND_HOME_MONTH_MAXIMUM_CENTS
    details = [
        *cap_details([lodging], maximum_cents, "secondHomeCap"),
        create_detail("secondHomeFurniture", ceil_to_euro(second_home.furniture_cents or 0)),
        create_detail("tripsHome", trip_cents, {"distanceKm": distance_km, "tripCount": trip_count}),
        *itemize_per_diems(second_home.travel_day_count or 0, second_home.full_day_count or 0),
    ]
    subsidy_cents = floor_to_euro(sum_wage_statement_lines(person, "double_household_subsidy_cents"))
    return subtract_from_details(drop_zero_details(details), subsidy_cents, "doubleHouseholdSubsidy")


def itemize_work_move(person: Person) -> Details:
    """Umzugskostenpauschale, § 10 BUKG. The day before loading decides the rates."""
    move = person.work_move
    if move is None or move.loading_date is None:
        return []
    is_earlier = move.loading_date.isoformat() <= law.MOVING_RATE_CHANGE_DATE
    mover_cents, further_cents, reduced_cents = law.EARLIER_MOVING_RATES_CENTS if is_earlier else law.MOVING_RATES_CENTS
    full_cents = mover_cents + (move.further_person_count or 0) * further_cents
    return drop_zero_details(
        [
            create_detail("movingAllowance", reduced_cents if move.has_own_dwelling is False else full_cents),
            create_detail("movingCosts", ceil_to_euro(move.cost_cents or 0)),
        ]
    )
