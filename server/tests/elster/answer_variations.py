"""Lists the leaf fields of the answers, and changes one of them at a time."""

import re
from copy import deepcopy
from datetime import date, timedelta

from erstatto.interview.builders import ANSWERS_SCHEMA, unwrap_schema
from erstatto.interview.paths import get_answer, set_answer

ROLES = ("taxpayer", "spouse")
# Values with a check digit, by the name of their field.
VALID_VALUES = {
    "taxId": ["25768131411"],
    "iban": ["DE02120300000000202051", "CH5604835012345678009"],
    "taxNumber": ["13381508167", "9181081508155"],
    "spouseTaxNumber": ["9181081508155"],
}


def list_leaf_schemas(schema=ANSWERS_SCHEMA, path=()):
    """Return the schemas by field path. `*` stands for an item's id, and `person` for both spouses."""
    if "patternProperties" in schema:
        return list_leaf_schemas(unwrap_schema(*schema["patternProperties"].values()), (*path, "*"))
    if "properties" not in schema:
        return {".".join(path): schema}
    schemas = {}
    for name, property_schema in schema["properties"].items():
        segment = "person" if not path and name in ROLES else name
        schemas |= list_leaf_schemas(unwrap_schema(property_schema), (*path, segment))
    return schemas


def list_answer_paths(field_path, document):
    """Return the paths in document that hold an answer to the field."""
    paths = [field_path.replace("person.", f"{role}.", 1) for role in ROLES if field_path.startswith("person.")]
    paths = paths or [field_path]
    while paths and "*" in paths[0]:
        paths = [
            path.replace("*", item_id, 1)
            for path in paths
            for item_id in get_answer(document, path.partition(".*")[0]) or {}
        ]
    return [path for path in paths if get_answer(document, path) is not None]


def list_other_values(name, schema, value):
    """Some of the values may be invalid."""
    if name in VALID_VALUES:
        return VALID_VALUES[name]
    if isinstance(value, bool):
        return [not value]
    if isinstance(value, int):
        return [value + 100_00, value + 100, value + 10, value + 1, value - 1, value // 2, value * 2]
    if isinstance(value, list):
        options = schema["items"].get("enum", [])
        return [sorted(set(value) ^ {option}) for option in options]
    if "enum" in schema:
        return schema["enum"]
    if schema.get("format") == "date":
        return [str(date.fromisoformat(value) + timedelta(days=day_count)) for day_count in (-1, 1, -40, 40, -400)]
    return [re.sub("[0-9]$", str(digit), value) for digit in range(10)] if value.isdigit() else [f"X{value[1:]}"]


def iterate_variations(field_path, schema, document):
    """Yield copies of document in which one answer to the field has another value."""
    for path in list_answer_paths(field_path, document):
        value = get_answer(document, path)
        for other_value in list_other_values(path.rpartition(".")[2], schema, value):
            if other_value != value:
                variation = deepcopy(document)
                set_answer(variation, path, other_value)
                yield variation
