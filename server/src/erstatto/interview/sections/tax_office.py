"""The tax numbers, or the tax office of a filer who has none."""

from erstatto.interview.builders import (
    PersonPaths,
    create_field,
    create_page,
    exclude_option,
    repeat_per_person,
    require_option,
)
from erstatto.interview.catalog_model import Alternative, Collection, Entry
from erstatto.interview.sections.businesses import require_business
from erstatto.interview.sections.filing_choices import IS_INDIVIDUAL

HAS_SPOUSE_NUMBER = "taxOffice.hasSpouseTaxNumber"


def create_business_number_entries(person: PersonPaths) -> list[Entry]:
    """Review offers these pages. Without an answer, a business is filed under its owner's tax number."""
    business = f"{person.role}.businesses.*"
    pages = [
        create_page("hasBusinessTaxNumber", create_field(f"{business}.hasTaxNumber", "boolean", is_optional=True)),
        create_page(
            "businessTaxNumber",
            create_field(f"{business}.taxNumber", "digits"),
            when=[require_option(f"{business}.hasTaxNumber", True)],
        ),
    ]
    path = f"{person.role}.businesses"
    return [
        Collection(
            id="businesses",
            path=path,
            conditions=[require_business(person)],
            has_list=False,
            name_field="label",
            pages=pages,
        )
    ]


TAX_OFFICE_ENTRIES: list[Entry] = [
    create_page("hasTaxNumber", create_field("taxOffice.hasTaxNumber", "boolean", is_optional=True)),
    create_page(
        "taxNumber",
        create_field("taxOffice.taxNumber", "digits"),
        when=[exclude_option("taxOffice.hasTaxNumber", False)],
        alternative=Alternative(path="taxOffice.hasTaxNumber", value=False),
    ),
    create_page(
        "officeNumber",
        create_field("taxOffice.officeNumber", "digits"),
        when=[require_option("taxOffice.hasTaxNumber", False)],
    ),
    create_page(
        "hasSpouseTaxNumber", create_field(HAS_SPOUSE_NUMBER, "boolean", is_optional=True), when=[IS_INDIVIDUAL]
    ),
    create_page(
        "spouseTaxNumber",
        create_field("taxOffice.spouseTaxNumber", "digits"),
        when=[require_option(HAS_SPOUSE_NUMBER, True)],
    ),
    *repeat_per_person(create_business_number_entries),
]
