import json
import re
from typing import Any

from apiflask import APIFlask

from erstatto.routes.authentication import anonymous_views
from erstatto.schemas.errors import ErrorResponse

ERROR_RESPONSE = {
    "description": "The request was refused or has failed. code names the cause.",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def merge_nested_schemas(specification: dict[str, Any]) -> dict[str, Any]:
    """APIFlask repeats a nested model as Parent.Child for each parent. Keep one schema per model."""
    text = re.sub(r"(#/components/schemas/)\w+\.", r"\1", json.dumps(specification))
    merged: dict[str, Any] = json.loads(text)
    schemas = {name.rpartition(".")[2]: schema for name, schema in merged["components"]["schemas"].items()}
    merged["components"]["schemas"] = {
        name: {key: value for key, value in schema.items() if key != "$defs"}
        for name, schema in sorted(schemas.items())
    }
    return merged


def create_specification(app: APIFlask) -> dict[str, Any]:
    """Return APIFlask's specification with this API's error shape and bearer authentication."""
    specification = merge_nested_schemas(dict(app.spec))  # type: ignore[arg-type]  # A dict, as SPEC_FORMAT is json.
    specification["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    specification["components"]["responses"] = {"Error": ERROR_RESPONSE}
    specification["components"]["securitySchemes"] = {"bearerToken": {"type": "http", "scheme": "bearer"}}
    anonymous_paths = {r.rule for r in app.url_map.iter_rules() if app.view_functions[r.endpoint] in anonymous_views}
    for path, operations in specification["paths"].items():
        for operation in operations.values():
            operation["responses"] |= {codes: {"$ref": "#/components/responses/Error"} for codes in ("4XX", "5XX")}
            operation["security"] = [] if path in anonymous_paths else [{"bearerToken": []}]
    return specification
