"""The shape of the interview catalog. It is plain data, which the app receives as a generated module.

In a path, `*` stands for the id of the collection item that the page is shown for.
"""

from typing import Literal

from erstatto.tax.answers.person import PersonRole
from erstatto.tax.camel_model import CamelModel

FieldKind = Literal[
    "money", "integer", "distance", "text", "digits", "date", "taxId", "iban", "choice", "multiChoice", "boolean"
]
Unit = Literal["km", "days", "months", "years", "percent"]
SectionId = Literal["personal", "employment", "expenses", "selfEmployment", "capital", "rental", "foreign", "identity"]


class Condition(CamelModel):
    """`isOneOf` and `isNoneOf` test a choice, `includes` a multiple choice and `startsWith` a text against values.

    `isAbove` and `isAtMost` test a number against threshold. For a date, the number is the tax year less its year.
    Outside a collection, a path with `*` holds if it holds for any item.
    """

    path: str
    operator: Literal["isOneOf", "isNoneOf", "includes", "startsWith", "isAbove", "isAtMost"]
    values: list[str | bool] = []
    threshold: int = 0


class Field(CamelModel):
    path: str
    kind: FieldKind
    unit: Unit | None = None
    conditions: list[Condition] = []
    first_year: int | None = None
    last_year: int | None = None
    # Shown only once it has an answer, which it gets from another page's alternative or from a screen, or while it
    # has conditions that hold.
    is_optional: bool = False
    # The app stores this value when the user continues with the input left empty.
    default_value: int | None = None
    is_needed_for_estimate: bool = False
    # An answer at this path, which the interview would derive from this field or ask after it, counts as answering it.
    derived_path: str | None = None
    # The value must not exceed the value at this path.
    limit_path: str | None = None
    # The years that the app accepts for a date, relative to the tax year.
    earliest_year_offset: int | None = None
    latest_year_offset: int = 0
    statement_line: str | None = None
    options: list[str] = []
    # Options that describe a case the engine cannot compute.
    blocking_options: list[str] = []
    # Options that allow an estimate but count as missing for the filing.
    provisional_options: list[str] = []
    # An option is offered only while its condition holds.
    option_conditions: dict[str, Condition] = {}
    # Choosing an option also selects what its `includes` condition asks for.
    implied_selections: dict[str, Condition] = {}
    # An answer whose meaning depends on this choice, and that the app clears when the choice changes.
    dependent_path: str | None = None
    minimum: int | None = None
    maximum: int | None = None
    max_length: int | None = None
    pattern: str | None = None


class Alternative(CamelModel):
    """An alternative answer, such as "I have no tax number yet". It stores value in the optional field at path."""

    path: str
    value: str | bool


class Page(CamelModel):
    """id names the texts. Of one person's pages, only one inside and one outside the collections may share it."""

    type: Literal["page"] = "page"
    id: str
    person: PersonRole | None = None
    fields: list[Field]
    conditions: list[Condition] = []
    alternative: Alternative | None = None


class Collection(CamelModel):
    """Pages that repeat for each item, followed by a page that lists the items."""

    type: Literal["collection"] = "collection"
    id: str
    person: PersonRole | None = None
    path: str
    pages: list[Page]
    conditions: list[Condition] = []
    # Each of these that holds requires one item. Without any, the list page asks whether there is an item at all.
    item_conditions: list[Condition] = []
    # The field of an item that names it.
    name_field: str | None = None
    # False for further pages about the items of an earlier collection.
    has_list: bool = True


Entry = Page | Collection


class Section(CamelModel):
    id: SectionId
    entries: list[Entry]


class Catalog(CamelModel):
    sections: list[Section]
