"""The supported foreign cases. Foreign capital income is entered with the other capital income."""

from erstatto.interview.builders import PersonPaths, create_field, create_income_amount, create_page, require_selection
from erstatto.interview.catalog_model import Entry
from erstatto.interview.sections.personal import HAS_MOVED


def create_foreign_entries(person: PersonPaths) -> list[Entry]:
    foreign = f"{person.role}.foreign"
    return [
        create_page("nonResidentIncome", create_income_amount(f"{foreign}.nonResidentIncomeCents"), when=[HAS_MOVED]),
        create_page(
            "foreignSources",
            create_field(
                f"{foreign}.sources",
                "multiChoice",
                blocking_options=["complexForeign"],
                implied_selections={"capital": require_selection(person.income_types, "capital")},
                is_needed_for_estimate=True,
                derived_path=f"{foreign}.exemptIncomeCents",
            ),
            when=[require_selection(person.income_types, "foreign")],
        ),
        create_page(
            "exemptWage",
            create_field(f"{foreign}.country", "text"),
            create_income_amount(f"{foreign}.exemptIncomeCents"),
            when=[require_selection(f"{foreign}.sources", "exemptWage")],
        ),
    ]
