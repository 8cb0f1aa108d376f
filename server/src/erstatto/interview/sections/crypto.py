from erstatto.interview.builders import (
    PersonPaths,
    create_amount,
    create_field,
    create_income_amount,
    create_page,
    create_required_collection,
    require_at_most,
    require_selection,
)
from erstatto.interview.catalog_model import Entry, Page


def create_sale_pages(sale: str) -> list[Page]:
    return [
        create_page(
            "cryptoDates",
            create_field(f"{sale}.label", "text"),
            create_field(f"{sale}.purchaseDate", "date", is_needed_for_estimate=True, limit_path=f"{sale}.saleDate"),
            create_field(f"{sale}.saleDate", "date", is_needed_for_estimate=True, earliest_year_offset=0),
        ),
        create_page(
            "cryptoAmounts",
            create_income_amount(f"{sale}.costCents"),
            create_income_amount(f"{sale}.proceedsCents"),
            create_amount(f"{sale}.feeCents"),
            # A coin bought before the previous year is past the holding period on any day of the tax year.
            when=[require_at_most(f"{sale}.purchaseDate", 1)],
        ),
    ]


def create_crypto_entries(person: PersonPaths) -> list[Entry]:
    crypto = f"{person.role}.crypto"
    sources = f"{crypto}.sources"
    return [
        create_page(
            "cryptoSources",
            create_field(sources, "multiChoice", is_needed_for_estimate=True, derived_path=f"{crypto}.gainCents"),
            when=[require_selection(person.income_types, "crypto")],
        ),
        create_required_collection(
            "cryptoSales",
            f"{crypto}.sales",
            require_selection(sources, "sales"),
            create_sale_pages(f"{crypto}.sales.*"),
        ),
        create_page(
            "cryptoReport",
            create_amount(f"{crypto}.gainCents", is_needed_for_estimate=True),
            create_amount(f"{crypto}.lossCents"),
            when=[require_selection(sources, "report")],
        ),
        create_page(
            "staking", create_income_amount(f"{crypto}.stakingCents"), when=[require_selection(sources, "staking")]
        ),
    ]
