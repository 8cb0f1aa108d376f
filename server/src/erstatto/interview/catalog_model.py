"""The shape of the interview catalog. It is plain data, which the app receives as a generated module.

In a path, `*` stands for the id of the collection item that the page is shown for.
"""

from typing import Any, Literal

from erstatto.tax.answers import Answers, IncomeType
from erstatto.tax.camel_model import CamelModel

FieldKind = Literal[
    "money", "integer", "distance", "text", "postalCode", "date", "taxId", "iban", "choice", "multiChoice", "boolean"
]

ANSWERS_SCHEMA = Answers.model_json_schema()


class Condition(CamelModel):
    """`isOneOf` tests a choice and `includes` a multiple choice against values; `isAbove` tests an amount."""

    path: str
    operator: Literal["isOneOf", "includes", "isAbove"]
    values: list[str] = []
    threshold: int = 0


class Field(CamelModel):
    path: str
    kind: FieldKind
    conditions: list[Condition] = []
    first_year: int | None = None
    last_year: int | None = None
    # The app stores this value when the user continues with the input left empty.
    default_value: int | None = None
    is_needed_for_estimate: bool = False
    # An answer at this path, which normalize_answers would derive from this field, counts as answering it.
    derived_path: str | None = None
    # The amount must not exceed the amount at this path.
    limit_path: str | None = None
    # Options that describe a case the engine cannot compute.
    blocking_options: list[str] = []
    statement_line: str | None = None
    options: list[str] = []
    minimum: int | None = None
    maximum: int | None = None
    max_length: int | None = None


class Page(CamelModel):
    type: Literal["page"] = "page"
    id: str
    fields: list[Field]
    conditions: list[Condition] = []


class Collection(CamelModel):
    """Pages that repeat for each item, followed by a page that lists the items."""

    type: Literal["collection"] = "collection"
    id: str
    path: str
    pages: list[Page]
    min_item_count: int = 0
    # While this holds, the collection needs one item more than min_item_count.
    extra_item_condition: Condition | None = None


class Section(CamelModel):
    id: Literal["personal", "employment", "expenses", "identity"]
    entries: list[Page | Collection]


class Catalog(CamelModel):
    supported_income_types: list[IncomeType]
    sections: list[Section]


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
        "options": schema.get("items", schema).get("enum", []),
        "minimum": schema.get("minimum"),
        "maximum": schema.get("maximum"),
        "max_length": schema.get("maxLength"),
    }
    return Field(path=path, kind=kind, **(constraints | attributes))


def require_option(path: str, *options: str) -> Condition:
    return Condition(path=path, operator="isOneOf", values=list(options))


def require_selection(path: str, option: str) -> Condition:
    return Condition(path=path, operator="includes", values=[option])
