"""Vermietung und Verpachtung, § 21 EStG."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.income import Rental
from erstatto.tax.answers.person import Person
from erstatto.tax.dates import count_months_from_year_start, count_months_within_year
from erstatto.tax.explanation import (
    Details,
    DetailValues,
    adjust_details,
    create_detail,
    drop_zero_details,
    itemize_amount,
    sum_details,
)
from erstatto.tax.money import ceil_divide, ceil_to_euro, floor_to_euro, sum_cents


def is_repair_capitalized(rental: Rental, year: int) -> bool:
    """§ 6 (1) no. 1a EStG: net repairs above 15% of the building cost within three years of the purchase.

    The three years reach into the fourth calendar year, all of which counts here.
    """
    if rental.purchase_date is None or not rental.building_cost_cents or year - rental.purchase_date.year > 3:
        return False
    limit_cents = (
        rental.building_cost_cents * law.ACQUISITION_REPAIR_PERCENT * (100 + law.STANDARD_VAT_PERCENT) // 10_000
    )
    return (rental.repair_cents or 0) > limit_cents


def itemize_building_depreciation(rental: Rental, base_cents: int, year: int) -> Details:
    """§ 7 (4) EStG: straight-line from the purchase or the later completion, until the cost is used up."""
    if rental.purchase_date is None or rental.completion_year is None:
        return [create_detail("knownDepreciation", -ceil_to_euro(rental.depreciation_cents or 0))]
    basis_points = next(
        rate for first_year, rate in law.BUILDING_DEPRECIATION_RATES if rental.completion_year >= first_year
    )
    purchase_index = count_months_from_year_start(rental.purchase_date, year)
    start_index = max(purchase_index, (rental.completion_year - year) * 12)
    month_count = count_months_within_year(start_index, 12 * 10_000 // basis_points)
    amount_cents = ceil_to_euro(ceil_divide(base_cents * basis_points * month_count, 12 * 10_000))
    values: DetailValues = {"baseCents": base_cents, "basisPoints": basis_points, "monthCount": month_count}
    return [create_detail("buildingDepreciation", -amount_cents, values)]


def calculate_reduction_basis_points(receipt_cents: int, market_cents: int) -> int:
    """Anlage V takes the reduction for a low rent as a percentage with two decimals."""
    return ceil_divide((market_cents - receipt_cents) * 10_000, market_cents)


def itemize_rental_expenses(rental: Rental, receipt_cents: int, year: int) -> Details:
    """The amounts are negative. § 21 (2) EStG reduces them in proportion if the rent is well below the market rent."""
    repair_cents = rental.repair_cents or 0
    capitalized_cents = repair_cents if is_repair_capitalized(rental, year) else 0
    details = drop_zero_details(
        [
            create_detail("rentalInterest", -ceil_to_euro(rental.interest_cents or 0)),
            create_detail("rentalRepairs", -ceil_to_euro(repair_cents)),
            create_detail("capitalizedRepairs", ceil_to_euro(capitalized_cents)),
            create_detail("rentalOtherCosts", -ceil_to_euro(rental.expense_cents or 0)),
            *itemize_building_depreciation(rental, (rental.building_cost_cents or 0) + capitalized_cents, year),
        ]
    )
    market_cents = rental.market_rent_cents or 0
    required_percent = law.FORECAST_RENT_PERCENT if rental.expects_surplus else law.FULL_DEDUCTION_RENT_PERCENT
    if receipt_cents * 100 >= market_cents * required_percent:
        return details
    deductible_basis_points = 10_000 - calculate_reduction_basis_points(receipt_cents, market_cents)
    deductible_cents = floor_to_euro(sum_details(details) * deductible_basis_points // 10_000)
    return adjust_details(details, deductible_cents, "reducedRent", {"percent": receipt_cents * 100 // market_cents})


def itemize_rental(rental: Rental, year: int) -> Details:
    receipt_cents = floor_to_euro(sum_cents(rental.rent_cents, rental.service_charge_cents))
    receipts = create_detail("rent", receipt_cents, {"label": rental.street or ""})
    return [receipts, *itemize_rental_expenses(rental, receipt_cents, year)]


def calculate_partner_share(rental: Rental, rental_details: Details) -> int:
    return floor_to_euro(sum_details(rental_details) * (rental.partner_share_percent or 0) // 100)


def itemize_rentals(person: Person, partner: Person | None, year: int) -> Details:
    """A property that spouses own together is entered once, with the other spouse's share."""
    details = []
    for rental in (person.rentals or {}).values():
        own_details = itemize_rental(rental, year)
        partner_cents = calculate_partner_share(rental, own_details) if partner else 0
        details += own_details + itemize_amount("partnerRentalShare", -partner_cents)
    for rental in (partner.rentals or {}).values() if partner else []:
        share_cents = calculate_partner_share(rental, itemize_rental(rental, year))
        details += itemize_amount("rentalShare", share_cents, {"label": rental.street or ""})
    return details
