"""Expands the catalog into the steps of one return."""

from dataclasses import dataclass

from erstatto.interview.catalog import CATALOG
from erstatto.interview.catalog_model import Collection, Condition, Field, Page
from erstatto.interview.paths import get_answer, resolve_path
from erstatto.tax.answers import AnswersDocument


@dataclass(frozen=True)
class Step:
    """A page for one item, or the list page of a collection. A page without visible fields is hidden."""

    entry: Page | Collection
    item_id: str | None
    visible_fields: list[Field]


def evaluate_condition(condition: Condition, item_id: str | None, document: AnswersDocument) -> bool | None:
    """Return None while the answer that the condition tests is missing."""
    value = get_answer(document, resolve_path(condition.path, item_id))
    if value is None:
        return None
    if condition.operator == "isOneOf":
        return value in condition.values
    if condition.operator == "includes":
        return any(option in value for option in condition.values)
    return bool(value > condition.threshold)


def is_field_visible(page: Page, field: Field, item_id: str | None, document: AnswersDocument, year: int) -> bool:
    """An undecided condition hides only an unanswered field, so that no answer is discarded without a reason."""
    if not (field.first_year or year) <= year <= (field.last_year or year):
        return False
    results = [evaluate_condition(condition, item_id, document) for condition in page.conditions + field.conditions]
    if False in results:
        return False
    return None not in results or get_answer(document, resolve_path(field.path, item_id)) is not None


def count_required_items(collection: Collection, document: AnswersDocument) -> int:
    condition = collection.extra_item_condition
    return collection.min_item_count + (1 if condition and evaluate_condition(condition, None, document) else 0)


def list_item_ids(collection: Collection, document: AnswersDocument) -> list[str]:
    """Return the stored ids, followed by an id for each required item that does not exist yet."""
    stored_ids = list(get_answer(document, collection.path) or {})
    required_count = count_required_items(collection, document)
    unused_ids = [item_id for n in range(1, required_count + 1) if (item_id := f"item{n}") not in stored_ids]
    return stored_ids + unused_ids[: max(0, required_count - len(stored_ids))]


def expand_catalog(document: AnswersDocument, year: int) -> list[Step]:
    """Return all steps in order, including the hidden ones."""

    def create_page_step(page: Page, item_id: str | None) -> Step:
        return Step(page, item_id, [f for f in page.fields if is_field_visible(page, f, item_id, document, year)])

    steps = []
    for section in CATALOG.sections:
        for entry in section.entries:
            if isinstance(entry, Page):
                steps.append(create_page_step(entry, None))
                continue
            for item_id in list_item_ids(entry, document):
                steps.extend(create_page_step(page, item_id) for page in entry.pages)
            steps.append(Step(entry, None, []))
    return steps
