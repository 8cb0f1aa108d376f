"""The operations of openapi.json, and who may call them."""

import json
from collections import defaultdict
from pathlib import Path
from typing import NamedTuple

import schemathesis

from tests.api.route_access import list_requests

SPECIFICATION = json.loads((Path(__file__).parents[3] / "openapi.json").read_text(encoding="utf-8"))


class Access(NamedTuple):
    """path names the thread that the user may open, and body is valid."""

    path: str
    user_name: str
    body: object


def list_operations():
    schema = schemathesis.openapi.from_dict(SPECIFICATION)
    return [result.ok() for result in schema.get_all_operations()]


def list_accesses(operation):
    return [
        Access(path, user_name, body)
        for method, path, admitted_names, body in list_requests(defaultdict(str))
        if f"{method} {path.replace('support_thread_id', 'thread_id')}" == operation.label
        for user_name in ("filer", "advisor", "agent")
        if user_name in admitted_names
    ]


def list_body_fields(operation):
    """Return (name, format or else type) for the top-level fields of a JSON body."""
    content = SPECIFICATION["paths"][operation.path][operation.method].get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    schema = SPECIFICATION["components"]["schemas"][content["application/json"]["schema"]["$ref"].rpartition("/")[2]]
    fields = {name: field.get("anyOf", [field])[0] for name, field in schema["properties"].items()}
    return [(name, field.get("format") or field.get("type")) for name, field in fields.items()]
