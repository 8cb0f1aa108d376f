import pytest

from erstatto.interview.catalog import CATALOG
from erstatto.interview.catalog_model import Collection

PAGES = [
    page
    for section in CATALOG.sections
    for entry in section.entries
    for page in (entry.pages if isinstance(entry, Collection) else [entry])
]
CONDITIONAL_FIELDS = [(page, field) for page in PAGES for field in page.fields if page.conditions + field.conditions]
parametrize_conditional_fields = pytest.mark.parametrize(
    ("page", "field"), CONDITIONAL_FIELDS, ids=[field.path for _, field in CONDITIONAL_FIELDS]
)


def find_question(path):
    return next((page, field) for page in PAGES for field in page.fields if field.path == path)


def test_page_ids_are_unique():
    assert len({page.id for page in PAGES}) == len(PAGES)


@parametrize_conditional_fields
def test_conditions_test_earlier_pages(page, field):
    for condition in page.conditions + field.conditions:
        assert PAGES.index(find_question(condition.path)[0]) < PAGES.index(page)


@parametrize_conditional_fields
def test_conditions_name_existing_options(page, field):
    for condition in page.conditions + field.conditions:
        assert set(condition.values) <= set(find_question(condition.path)[1].options)


@parametrize_conditional_fields
def test_conditions_repeat_those_of_the_tested_field(page, field):
    """Otherwise the stale answer of a hidden page would keep this field visible."""
    conditions = page.conditions + field.conditions
    for condition in conditions:
        tested_page, tested_field = find_question(condition.path)
        assert all(inherited in conditions for inherited in tested_page.conditions + tested_field.conditions)
