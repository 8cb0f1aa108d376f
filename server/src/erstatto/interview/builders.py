"""Shorthands for writing the catalog."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from erstatto.interview.catalog_model import Collection, Condition, Entry, Field, FieldKind, Page, Unit
from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import PersonRole

ANSWERS_SCHEMA = Answers.model_json_schema()


def unwrap_schema(schema: dict[str, Any]) -> dict[str, Any]:
    """Return the schema of an optional field's value, following its reference."""
    value_schema: dict[str, Any] = schema.get("anyOf", [schema])[0]
    if "$ref" in value_schema:
        value_schema = ANSWERS_SCHEMA["$defs"][value_schema["$ref"].rpartition("/")[2]]
    return value_schema


def create_field(path: str, kind: FieldKind, **attributes: Any) -> Field:
    """Create a field whose options and limits are those of the Answers model at path, so that they exist once."""
    schema = ANSWERS_SCHEMA
    for segment in path.split("."):
        is_item = segment == "*"
        schema = unwrap_schema(
            next(iter(schema["patternProperties"].values())) if is_item else schema["properties"][segment]
        )
    constraints = {
        "options": [schema["const"]] if "const" in schema else schema.get("items", schema).get("enum", []),
        "minimum": schema.get("minimum"),
        "maximum": schema.get("maximum"),
        "max_length": schema.get("maxLength"),
        "pattern": schema.get("pattern"),
    }
    return Field(path=path, kind=kind, **(constraints | attributes))


def create_amount(path: str, **attributes: Any) -> Field:
    """Create an amount that the user may leave empty for zero."""
    return create_field(path, "money", default_value=0, **attributes)


def create_income_amount(path: str, **attributes: Any) -> Field:
    """Create an amount without which there is no estimate."""
    return create_field(path, "money", is_needed_for_estimate=True, **attributes)


def create_count(path: str, unit: Unit | None = None, default_value: int = 0, **attributes: Any) -> Field:
    return create_field(path, "integer", unit=unit, default_value=default_value, **attributes)


def create_page(page_id: str, *fields: Field, when: list[Condition] | None = None, **attributes: Any) -> Page:
    return Page(id=page_id, fields=list(fields), conditions=when or [], **attributes)


def create_required_collection(
    collection_id: str, path: str, condition: Condition, pages: list[Page], name_field: str = "label"
) -> Collection:
    """Create a collection that exists, with at least one item, while condition holds."""
    return Collection(
        id=collection_id,
        path=path,
        pages=pages,
        conditions=[condition],
        item_conditions=[condition],
        name_field=name_field,
    )


def require_option(path: str, *options: str | bool) -> Condition:
    return Condition(path=path, operator="isOneOf", values=list(options))


def exclude_option(path: str, *options: str | bool) -> Condition:
    return Condition(path=path, operator="isNoneOf", values=list(options))


def require_selection(path: str, *options: str) -> Condition:
    return Condition(path=path, operator="includes", values=list(options))


def require_prefix(path: str, *prefixes: str) -> Condition:
    return Condition(path=path, operator="startsWith", values=list(prefixes))


def require_above(path: str, threshold: int) -> Condition:
    return Condition(path=path, operator="isAbove", threshold=threshold)


def require_at_most(path: str, threshold: int) -> Condition:
    return Condition(path=path, operator="isAtMost", threshold=threshold)


@dataclass(frozen=True)
class PersonPaths:
    """Where one spouse's answers and selections are. role is also the first segment of their paths."""

    role: PersonRole
    income_types: str
    circumstances: str
    topics: str


TAXPAYER = PersonPaths("taxpayer", "incomeTypes", "household.circumstances", "household.topics")
SPOUSE = PersonPaths("spouse", "household.spouseIncomeTypes", "household.spouseCircumstances", "household.spouseTopics")
IS_MARRIED = require_option("household.maritalStatus", "married")


def assign_entries(person: PersonPaths, entries: list[Entry]) -> list[Entry]:
    """Mark entries as being about person. Those of the spouse exist only for a married couple."""
    conditions = [IS_MARRIED] if person is SPOUSE else []
    assigned_entries: list[Entry] = []
    for entry in entries:
        update: dict[str, Any] = {"person": person.role, "conditions": conditions + entry.conditions}
        if isinstance(entry, Collection):
            update["pages"] = [page.model_copy(update={"person": person.role}) for page in entry.pages]
        assigned_entries.append(entry.model_copy(update=update))
    return assigned_entries


def repeat_per_person(create_entries: Callable[[PersonPaths], list[Entry]]) -> list[Entry]:
    return [entry for person in (TAXPAYER, SPOUSE) for entry in assign_entries(person, create_entries(person))]
