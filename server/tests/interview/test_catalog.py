import re

import pytest

from erstatto.interview.builders import ANSWERS_SCHEMA, unwrap_schema
from erstatto.interview.catalog import CATALOG
from erstatto.interview.catalog_model import Collection
from erstatto.tax.answers.income import CertificateAmounts

ENTRIES = [entry for section in CATALOG.sections for entry in section.entries]
PAGES = [page for entry in ENTRIES for page in (entry.pages if isinstance(entry, Collection) else [entry])]
FIELDS = [field for page in PAGES for field in page.fields]
CONDITIONS = [
    (page, condition) for page in PAGES for field in page.fields for condition in page.conditions + field.conditions
]
# normalize_answers derives these from other answers.
DERIVED_PATHS = {
    f"{role}.{path}"
    for role in ("taxpayer", "spouse")
    for path in [
        "employments.*.grossWageCents",
        "commutes.*.usesCar",
        *(f"capital.{field.alias}" for field in CertificateAmounts.model_fields.values()),
    ]
}


# The server derives the statements, and the asset register has screens of its own.
BOOKKEEPING_PATH_PATTERN = re.compile(r"\.(vatSummary|businesses\.\*\.(statement|assets))\.")
# The server derives these, and no page shows them.
UNSHOWN_DERIVED_PATHS = (".statement.interestCents", ".vatReturn.exemptSalesCents")


def list_answer_paths(schema, prefix=""):
    if "patternProperties" in schema:
        children = {"*": next(iter(schema["patternProperties"].values()))}
    elif "properties" in schema:
        children = schema["properties"]
    else:
        return [prefix.removesuffix(".")]
    return [
        path for name, child in children.items() for path in list_answer_paths(unwrap_schema(child), f"{prefix}{name}.")
    ]


def test_page_ids_are_unique_per_person_among_single_pages_and_among_item_pages():
    assert len({(page.id, page.person, "*" in page.fields[0].path) for page in PAGES}) == len(PAGES)


def test_every_answer_is_asked_or_derived():
    unasked_paths = set(list_answer_paths(ANSWERS_SCHEMA)) - DERIVED_PATHS - {field.path for field in FIELDS}
    assert [path for path in unasked_paths if not BOOKKEEPING_PATH_PATTERN.search(path)] == []


def test_conditions_test_earlier_pages():
    first_index_by_path = {
        field.path: index for index, page in reversed(list(enumerate(PAGES))) for field in page.fields
    }
    late_paths = [
        condition.path
        for page, condition in CONDITIONS
        if not condition.path.endswith(UNSHOWN_DERIVED_PATHS)
        and first_index_by_path[condition.path] >= PAGES.index(page)
    ]
    assert late_paths == []


@pytest.mark.parametrize("operator", ["isOneOf", "isNoneOf", "includes"])
def test_conditions_name_existing_options(operator):
    options_by_path = {field.path: {True, False} if field.kind == "boolean" else set(field.options) for field in FIELDS}
    conditions = [condition for _, condition in CONDITIONS if condition.operator == operator]
    assert [condition for condition in conditions if not set(condition.values) <= options_by_path[condition.path]] == []


def test_choice_is_alone_on_its_page():
    """The app renders a choice as a whole page, so a second field on it could not be answered."""
    choice_pages = [page for page in PAGES if any(f.kind in ("choice", "multiChoice", "boolean") for f in page.fields)]
    assert [page.id for page in choice_pages if len(page.fields) > 1] == []
