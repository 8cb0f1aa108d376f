"""Businesses from yearly totals, and side income."""

from erstatto.interview.builders import (
    PersonPaths,
    create_amount,
    create_field,
    create_income_amount,
    create_page,
    require_above,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Collection, Entry, Page
from erstatto.tax import statutory_values as law


def create_business_pages(business: str) -> list[Page]:
    return [
        create_page("businessKind", create_field(f"{business}.kind", "choice", is_needed_for_estimate=True)),
        create_page("businessName", create_field(f"{business}.label", "text")),
        create_page(
            "accounting",
            create_field(f"{business}.accounting", "choice", blocking_options=["doubleEntry", "partnership"]),
        ),
        create_page(
            "businessTotals",
            create_income_amount(f"{business}.revenueCents"),
            create_income_amount(f"{business}.expenseCents"),
        ),
        create_page(
            "tradeTaxRate",
            create_field(f"{business}.tradeTaxRatePercent", "integer", unit="percent"),
            when=[
                require_option(f"{business}.kind", "trade"),
                require_above(f"{business}.revenueCents", law.TRADE_TAX_ALLOWANCE_CENTS),
            ],
        ),
    ]


def create_self_employment_entries(person: PersonPaths) -> list[Entry]:
    businesses, side = f"{person.role}.businesses", f"{person.role}.sideIncome"
    return [
        Collection(
            id="businesses",
            path=businesses,
            pages=create_business_pages(f"{businesses}.*"),
            conditions=[require_selection(person.income_types, "selfEmployed", "trade")],
            item_conditions=[require_selection(person.income_types, kind) for kind in ("selfEmployed", "trade")],
            name_field="label",
        ),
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
