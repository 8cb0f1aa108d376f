"""Entfernungspauschale, § 9 (1) no. 4 and § 9 (2) EStG."""

from erstatto.tax.answers import Commute, Person
from erstatto.tax.explanation import EstimateDetail, adjust_details, create_detail, sum_details
from erstatto.tax.money import ceil_to_euro, floor_to_euro, sum_cents
from erstatto.tax.year_table import YearParameters


def calculate_commute_allowance(commute: Commute, parameters: YearParameters) -> int:
    distance_km = commute.distance_km or 0
    near_km = min(distance_km, parameters.commute_near_distance_km)
    far_km = distance_km - near_km
    day_cents = near_km * parameters.commute_near_rate_cents + far_km * parameters.commute_far_rate_cents
    return day_cents * (commute.day_count or 0)


def itemize_commutes(person: Person, parameters: YearParameters) -> list[EstimateDetail]:
    details = []
    without_car_cents = 0
    ticket_cents = 0
    for commute in (person.commutes or {}).values():
        allowance_cents = calculate_commute_allowance(commute, parameters)
        values: dict[str, int | str] = {"distanceKm": commute.distance_km or 0, "dayCount": commute.day_count or 0}
        details.append(create_detail("commute", allowance_cents, values))
        without_car_cents += 0 if commute.uses_car else allowance_cents
        ticket_cents += commute.ticket_cents or 0

    maximum_cents = parameters.commute_maximum_without_car_cents
    capped_cents = sum_details(details) - max(0, without_car_cents - maximum_cents)
    details = adjust_details(details, capped_cents, "commuteCap", {"maximumCents": maximum_cents})
    cost_cents = max(capped_cents, ticket_cents)
    details = adjust_details(details, cost_cents, "ticketExcess", {"ticketCents": ticket_cents})
    details = adjust_details(details, ceil_to_euro(cost_cents), "rounding")

    subsidy_cents = sum(
        sum_cents(employment.tax_free_commute_subsidy_cents, employment.flat_taxed_commute_subsidy_cents)
        for employment in (person.employments or {}).values()
    )
    return adjust_details(details, max(0, ceil_to_euro(cost_cents) - floor_to_euro(subsidy_cents)), "commuteSubsidy")
