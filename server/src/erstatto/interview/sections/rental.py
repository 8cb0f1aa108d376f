from erstatto.interview.builders import (
    IS_MARRIED,
    PersonPaths,
    create_amount,
    create_count,
    create_field,
    create_income_amount,
    create_page,
    create_required_collection,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Entry, Page


def create_rental_pages(rental: str) -> list[Page]:
    features, method = f"{rental}.features", f"{rental}.depreciationMethod"
    is_below_market = [require_selection(features, "belowMarket")]
    return [
        create_page(
            "rentalAddress",
            create_field(f"{rental}.street", "text"),
            create_field(f"{rental}.postalCode", "digits"),
            create_field(f"{rental}.city", "text"),
        ),
        create_page(
            "rentalFeatures",
            create_field(
                features,
                "multiChoice",
                blocking_options=["holidayLet", "coOwnedProperty", "propertyAbroad", "rentWithVat"],
            ),
        ),
        create_page("rentalOwnership", create_count(f"{rental}.partnerSharePercent", "percent"), when=[IS_MARRIED]),
        create_page("rent", create_income_amount(f"{rental}.rentCents"), create_amount(f"{rental}.serviceChargeCents")),
        create_page("marketRent", create_income_amount(f"{rental}.marketRentCents"), when=is_below_market),
        create_page("surplusForecast", create_field(f"{rental}.expectsSurplus", "boolean"), when=is_below_market),
        create_page("depreciationMethod", create_field(method, "choice")),
        create_page(
            "building",
            create_field(f"{rental}.buildingCostCents", "money"),
            create_field(f"{rental}.completionYear", "integer"),
            create_field(f"{rental}.purchaseDate", "date"),
            when=[require_option(method, "calculated")],
        ),
        create_page(
            "knownDepreciation",
            create_field(f"{rental}.depreciationCents", "money"),
            when=[require_option(method, "known")],
        ),
        # The estimate waits for this page, so it comes last: a figure without the depreciation would mislead.
        create_page(
            "rentalCosts",
            create_amount(f"{rental}.interestCents"),
            create_amount(f"{rental}.repairCents"),
            create_amount(f"{rental}.expenseCents", is_needed_for_estimate=True),
        ),
    ]


def create_rental_entries(person: PersonPaths) -> list[Entry]:
    rentals = f"{person.role}.rentals"
    has_rental = require_selection(person.income_types, "rental")
    return [create_required_collection("rentals", rentals, has_rental, create_rental_pages(f"{rentals}.*"), "street")]
