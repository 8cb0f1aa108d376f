"""Expands the catalog into the steps of one return."""

from typing import NamedTuple

from erstatto.interview.catalog import CATALOG
from erstatto.interview.catalog_model import Collection, Condition, Entry, Field, Page
from erstatto.interview.paths import index_answers, resolve_path
from erstatto.tax.answers import AnswersDocument


class Step(NamedTuple):
    """A page for one item, or the list page of a collection."""

    entry: Entry
    item_id: str | None
    visible_fields: list[Field]


class Expansion:
    """The visible steps of a document, and the paths that its answers rule out.

    Conditions test earlier pages only, so one pass suffices. A stored answer at a ruled-out path satisfies no
    condition. An undecided condition hides only what is unanswered, so that no answer is discarded without a reason.
    """

    def __init__(self, document: AnswersDocument, year: int) -> None:
        self.answers_by_path = index_answers(document)
        self.year = year
        self.steps: list[Step] = []
        # A path that several pages ask is ruled out only if all of them are.
        self.is_excluded_by_path: dict[str, bool] = {}
        for section in CATALOG.sections:
            for entry in section.entries:
                if entry.type == "page":
                    self.add_page(entry, None)
                else:
                    self.add_collection(entry)

    def evaluate_condition(self, condition: Condition, item_id: str | None) -> bool | None:
        """Return None while the answer that the condition tests is missing."""
        if item_id is None and "*" in condition.path:
            return self.evaluate_for_any_item(condition)
        path = resolve_path(condition.path, item_id)
        if self.is_excluded_by_path.get(path):
            return condition.operator == "isNoneOf"
        value = self.answers_by_path.get(path)
        if value is None:
            return None
        if condition.operator == "includes":
            return not set(value).isdisjoint(condition.values)
        if condition.operator == "startsWith":
            return any(value.startswith(prefix) for prefix in condition.values)
        if condition.operator in ("isOneOf", "isNoneOf"):
            return (value in condition.values) == (condition.operator == "isOneOf")
        number = self.year - int(value[:4]) if isinstance(value, str) else value
        return bool(number > condition.threshold) == (condition.operator == "isAbove")

    def evaluate_for_any_item(self, condition: Condition) -> bool | None:
        items = self.answers_by_path.get(condition.path.partition(".*")[0]) or {}
        outcomes = {self.evaluate_condition(condition, item_id) for item_id in items}
        return True in outcomes or (None if None in outcomes else False)

    def evaluate_conditions(self, conditions: list[Condition], item_id: str | None) -> bool | None:
        result: bool | None = True
        for condition in conditions:
            outcome = self.evaluate_condition(condition, item_id)
            if outcome is False:
                return False
            result = result and outcome
        return result

    def record_visibility(self, path: str, result: bool | None) -> bool:
        self.is_excluded_by_path[path] = result is False and self.is_excluded_by_path.get(path, True)
        return self.answers_by_path.get(path) is not None if result is None else result

    def evaluate_field(self, field: Field, item_id: str | None) -> bool | None:
        if not (field.first_year or self.year) <= self.year <= (field.last_year or self.year):
            return False
        if field.is_optional:
            is_answered = self.answers_by_path.get(resolve_path(field.path, item_id)) is not None
            return is_answered or bool(field.conditions and self.evaluate_conditions(field.conditions, item_id))
        return self.evaluate_conditions(field.conditions, item_id)

    def add_page(self, page: Page, item_id: str | None) -> None:
        page_result = self.evaluate_conditions(page.conditions, item_id)
        if page_result is False:
            for field in page.fields:
                self.is_excluded_by_path.setdefault(resolve_path(field.path, item_id), True)
            return
        visible_fields = []
        for field in page.fields:
            result = self.evaluate_field(field, item_id) and page_result
            if self.record_visibility(resolve_path(field.path, item_id), result):
                visible_fields.append(field)
        if visible_fields:
            self.steps.append(Step(page, item_id, visible_fields))

    def add_collection(self, collection: Collection) -> None:
        if not self.record_visibility(collection.path, self.evaluate_conditions(collection.conditions, None)):
            return
        required_count = sum(self.evaluate_condition(c, None) is True for c in collection.item_conditions)
        for item_id in list_item_ids(list(self.answers_by_path.get(collection.path) or {}), required_count):
            for page in collection.pages:
                self.add_page(page, item_id)
        if collection.has_list:
            self.steps.append(Step(collection, None, []))


def list_item_ids(stored_ids: list[str], required_count: int) -> list[str]:
    """Return the stored ids, followed by an id for each required item that does not exist yet."""
    unused_ids = [item_id for n in range(1, required_count + 1) if (item_id := f"item{n}") not in stored_ids]
    return stored_ids + unused_ids[: max(0, required_count - len(stored_ids))]
