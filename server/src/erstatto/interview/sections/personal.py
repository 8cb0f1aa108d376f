"""Who the return is for. These pages come before the first estimate, and a single person sees only four."""

from typing import get_args

from erstatto.interview.builders import (
    IS_MARRIED,
    SPOUSE,
    TAXPAYER,
    PersonPaths,
    assign_entries,
    create_field,
    create_page,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Entry, Page
from erstatto.interview.sections.children import CHILD_ENTRIES
from erstatto.tax.answers.household import UnsupportedIncomeType

MARITAL_STATUS = "household.maritalStatus"
MARITAL_STATUS_DATE = "household.maritalStatusDate"
HAS_MOVED = require_selection(TAXPAYER.circumstances, "movedAcrossBorder")


def create_circumstances_page(person: PersonPaths, *blocking_options: str) -> Page:
    has_job = require_selection(person.income_types, "employment")
    return create_page(
        "circumstances",
        create_field(
            person.circumstances,
            "multiChoice",
            option_conditions={"furtherEmployers": has_job},
            blocking_options=list(blocking_options),
        ),
    )


SPOUSE_ENTRIES: list[Entry] = [
    create_page("spouseName", create_field("spouse.firstName", "text")),
    create_page("religion", create_field("spouse.religion", "choice")),
    create_page(
        "incomeTypes",
        create_field(SPOUSE.income_types, "multiChoice", blocking_options=list(get_args(UnsupportedIncomeType))),
    ),
    # § 26 (1) EStG: a spouse without a residence in Germany is not assessed jointly, except on request (§ 1a).
    create_circumstances_page(SPOUSE, "spouseAbroad"),
]

PERSONAL_ENTRIES: list[Entry] = [
    # Eligibility answers this page.
    *assign_entries(TAXPAYER, [create_page("incomeTypes", create_field(TAXPAYER.income_types, "multiChoice"))]),
    create_page("maritalStatus", create_field(MARITAL_STATUS, "choice", dependent_path=MARITAL_STATUS_DATE)),
    create_page("marriageDate", create_field(MARITAL_STATUS_DATE, "date"), when=[IS_MARRIED]),
    create_page(
        "widowedDate",
        create_field(MARITAL_STATUS_DATE, "date", latest_year_offset=-1, is_needed_for_estimate=True),
        when=[require_option(MARITAL_STATUS, "widowed")],
    ),
    create_page("federalState", create_field("household.federalState", "choice")),
    *assign_entries(
        TAXPAYER,
        [
            create_page("religion", create_field("taxpayer.religion", "choice")),
            create_circumstances_page(TAXPAYER),
        ],
    ),
    create_page("borderMove", create_field("household.borderMove", "choice"), when=[HAS_MOVED]),
    create_page(
        "borderMoveDate", create_field("household.borderMoveDate", "date", earliest_year_offset=0), when=[HAS_MOVED]
    ),
    *assign_entries(SPOUSE, SPOUSE_ENTRIES),
    *CHILD_ENTRIES,
]
