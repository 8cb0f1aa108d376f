"""A person's VAT. The status comes before the businesses, because it decides whether their amounts include VAT."""

from erstatto.interview.builders import (
    PersonPaths,
    create_amount,
    create_field,
    create_page,
    require_above,
    require_option,
)
from erstatto.interview.catalog_model import Page
from erstatto.interview.sections.businesses import require_business
from erstatto.tax.answers.value_types import MAX_AMOUNT_CENTS

# Earlier VAT forms have a section for small businesses whose ELSTER identifiers are not published.
FIRST_SMALL_BUSINESS_FILING_YEAR = 2025


def create_vat_status_pages(person: PersonPaths) -> list[Page]:
    vat = f"{person.role}.vat"
    is_small_business = [require_business(person), require_option(f"{vat}.status", "smallBusiness")]
    return [
        create_page(
            "vatStatus",
            create_field(f"{vat}.status", "choice", blocking_options=["vatStatusChange"]),
            when=[require_business(person)],
        ),
        create_page("firstBusinessYear", create_field(f"{vat}.isFirstYear", "boolean"), when=is_small_business),
        create_page(
            "previousTurnover",
            create_field(f"{vat}.previousTurnoverCents", "money"),
            when=[*is_small_business, require_option(f"{vat}.isFirstYear", False)],
        ),
    ]


def create_vat_return_pages(person: PersonPaths) -> list[Page]:
    """The pages smallBusinessLimit and vatReturn exist only once the server has answered them."""
    vat, summary = f"{person.role}.vat", f"{person.role}.vatSummary"
    has_business = require_business(person)
    charges_vat = [has_business, require_option(f"{vat}.status", "regular")]
    # Every amount is above this threshold, so the condition tests only that the answer exists.
    has_vat_return = require_above(f"{summary}.vatReturn.annualVatCents", -MAX_AMOUNT_CENTS)
    return [
        create_page("vatMethod", create_field(f"{vat}.method", "choice"), when=charges_vat),
        create_page(
            "unpaidSales",
            create_amount(f"{vat}.openingStandardCents"),
            create_amount(f"{vat}.closingStandardCents"),
            create_amount(f"{vat}.openingReducedCents"),
            create_amount(f"{vat}.closingReducedCents"),
            when=[*charges_vat, require_option(f"{vat}.method", "accrual")],
        ),
        create_page(
            "unpaidPurchases",
            create_amount(f"{vat}.openingInputVatCents"),
            create_amount(f"{vat}.closingInputVatCents"),
            when=charges_vat,
        ),
        create_page(
            "vatAdvancePayments",
            create_amount(f"{vat}.advancePaymentCents"),
            create_amount(f"{vat}.advanceRefundCents"),
            when=charges_vat,
        ),
        create_page(
            "smallBusinessLimit",
            create_field(f"{summary}.blockReason", "choice", is_optional=True, blocking_options=["smallBusinessLimit"]),
            when=[has_business],
        ),
        create_page(
            "vatReturn",
            create_field(f"{summary}.vatReturn.annualVatCents", "money", is_optional=True),
            create_field(f"{summary}.vatReturn.balanceCents", "money", is_optional=True),
            when=[has_business],
        ),
        create_page(
            "reverseChargePayments",
            create_amount(f"{vat}.advancePaymentCents"),
            when=[
                has_business,
                require_option(f"{vat}.status", "smallBusiness", "exempt"),
                require_above(f"{summary}.vatReturn.annualVatCents", 0),
            ],
        ),
        create_page(
            "vatExemption",
            create_field(f"{vat}.exemption", "choice"),
            when=[has_business, require_above(f"{summary}.vatReturn.exemptSalesCents", 0)],
        ),
        create_page(
            "ownVatReturn",
            create_field(f"{vat}.sendsOwnReturn", "boolean", last_year=FIRST_SMALL_BUSINESS_FILING_YEAR - 1),
            when=[has_business, require_option(f"{vat}.status", "smallBusiness"), has_vat_return],
        ),
    ]
