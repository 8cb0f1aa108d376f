"""Businesses with their VAT, and side income."""

from erstatto.interview.builders import (
    PersonPaths,
    create_amount,
    create_field,
    create_income_amount,
    create_page,
    require_selection,
)
from erstatto.interview.catalog_model import Entry, Page
from erstatto.interview.sections.businesses import create_business_collection
from erstatto.interview.sections.vat import create_vat_return_pages, create_vat_status_pages


def create_side_income_pages(person: PersonPaths) -> list[Page]:
    side = f"{person.role}.sideIncome"
    return [
        create_page(
            "sideSources",
            create_field(
                f"{side}.sources", "multiChoice", is_needed_for_estimate=True, derived_path=f"{side}.serviceIncomeCents"
            ),
            when=[require_selection(person.income_types, "side")],
        ),
        create_page(
            "services",
            create_field(f"{side}.serviceLabel", "text"),
            create_income_amount(f"{side}.serviceIncomeCents"),
            create_amount(f"{side}.serviceExpenseCents"),
            when=[require_selection(f"{side}.sources", "services")],
        ),
        create_page(
            "instructor",
            create_income_amount(f"{side}.instructorIncomeCents"),
            create_amount(f"{side}.instructorExpenseCents"),
            when=[require_selection(f"{side}.sources", "instructor")],
        ),
        create_page(
            "volunteer",
            create_income_amount(f"{side}.volunteerIncomeCents"),
            create_amount(f"{side}.volunteerExpenseCents"),
            when=[require_selection(f"{side}.sources", "volunteer")],
        ),
    ]


def create_self_employment_entries(person: PersonPaths) -> list[Entry]:
    return [
        *create_vat_status_pages(person),
        create_business_collection(person),
        *create_vat_return_pages(person),
        *create_side_income_pages(person),
    ]
