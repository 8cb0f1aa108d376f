"""Entfernungspauschale, § 9 (1) no. 4 and § 9 (2) EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.work import Commute, Education
from erstatto.tax.explanation import Details, adjust_details, create_detail, subtract_from_details, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro
from erstatto.tax.wage_statements import sum_wage_statement_lines
from erstatto.tax.year_table import YearParameters


def calculate_far_distance_allowance(distance_km: int, day_count: int) -> int:
    return max(0, distance_km - law.COMMUTE_NEAR_DISTANCE_KM) * law.COMMUTE_FAR_RATE_CENTS * day_count


def calculate_distance_allowance(distance_km: int, day_count: int, parameters: YearParameters) -> int:
    near_cents = min(distance_km, law.COMMUTE_NEAR_DISTANCE_KM) * parameters.commute_near_rate_cents * day_count
    return near_cents + calculate_far_distance_allowance(distance_km, day_count)


def get_car_distance_km(commute: Commute) -> int:
    distance_km = commute.distance_km or 0
    return distance_km if commute.uses_car else min(distance_km, commute.car_distance_km or 0)


def create_campus_route(education: Education) -> Commute:
    return Commute(
        distance_km=education.distance_km,
        day_count=education.day_count,
        uses_car=education.uses_car,
        workplace_address=education.campus_address,
    )


def list_routes(person: Person) -> list[Commute]:
    """§ 9 (4) sentence 8 EStG: the campus of further education outside an employment is a first workplace too."""
    routes, education = list((person.commutes or {}).values()), person.education
    if education and education.stage == "further" and education.distance_km and education.day_count:
        return [*routes, create_campus_route(education)]
    return routes


def may_deduct_driven_km(person: Person) -> bool:
    """§ 9 (2) sentence 3 EStG: a degree of disability of 70, or of 50 with impaired walking."""
    has_mark = bool({"walking", "severeWalking"} & set(person.disability_marks or []))
    return (person.disability_degree or 0) >= (50 if has_mark else 70)


def itemize_distance_allowances(commutes: list[Commute], parameters: YearParameters) -> Details:
    """With park and ride, the car takes the kilometres with the higher rate, and only the rest is capped."""
    details = []
    without_car_cents = 0
    for commute in commutes:
        distance_km, day_count = commute.distance_km or 0, commute.day_count or 0
        allowance_cents = calculate_distance_allowance(distance_km, day_count, parameters)
        details.append(create_detail("commute", allowance_cents, {"distanceKm": distance_km, "dayCount": day_count}))
        without_car_cents += calculate_distance_allowance(
            distance_km - get_car_distance_km(commute), day_count, parameters
        )

    maximum_cents = law.COMMUTE_MAXIMUM_WITHOUT_CAR_CENTS
    capped_cents = sum_details(details) - max(0, without_car_cents - maximum_cents)
    return adjust_details(details, capped_cents, "commuteCap", {"maximumCents": maximum_cents})


def calculate_driving_cost(commute: Commute) -> int:
    """The rate for business trips, there and back."""
    return 2 * get_car_distance_km(commute) * (commute.day_count or 0) * law.DRIVEN_KM_CENTS


def itemize_commutes(person: Person, parameters: YearParameters) -> Details:
    """Actual costs replace the allowance only as a whole (BFH VI R 77/06)."""
    commutes = list_routes(person)
    details = itemize_distance_allowances(commutes, parameters)
    ticket_cents = sum(ceil_to_euro(commute.ticket_cents or 0) for commute in commutes)
    cost_cents = max(sum_details(details), ticket_cents)
    details = adjust_details(details, cost_cents, "ticketExcess", {"ticketCents": ticket_cents})
    if may_deduct_driven_km(person):
        cost_cents = max(cost_cents, ticket_cents + sum(map(calculate_driving_cost, commutes)))
        details = adjust_details(details, cost_cents, "disabilityCommute")
    details = adjust_details(details, ceil_to_euro(cost_cents), "rounding")
    subsidy_cents = sum_wage_statement_lines(
        person, "tax_free_commute_subsidy_cents", "flat_taxed_commute_subsidy_cents"
    )
    return subtract_from_details(details, floor_to_euro(subsidy_cents), "commuteSubsidy")
