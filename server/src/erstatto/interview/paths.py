"""Dotted paths into an answers document, such as taxpayer.employments.a1.wageTaxCents."""

from typing import Any

from erstatto.tax.answers import AnswersDocument


def resolve_path(path: str, item_id: str | None) -> str:
    return path.replace("*", item_id) if item_id else path


def get_answer(document: AnswersDocument, path: str) -> Any:
    value: Any = document
    for segment in path.split("."):
        value = value.get(segment)
        if value is None:
            return None
    return value


def index_answers(document: AnswersDocument, prefix: str = "") -> dict[str, Any]:
    """Return every answer, item and group of answers by its path."""
    answers_by_path = {}
    for name, value in document.items():
        answers_by_path[prefix + name] = value
        if isinstance(value, dict):
            answers_by_path |= index_answers(value, f"{prefix}{name}.")
    return answers_by_path


def delete_answer(document: AnswersDocument, path: str) -> None:
    parent_path, _, name = path.rpartition(".")
    parent = get_answer(document, parent_path) if parent_path else document
    (parent or {}).pop(name, None)


def set_answer(document: AnswersDocument, path: str, value: Any) -> None:
    *parent_names, name = path.split(".")
    for parent_name in parent_names:
        document = document.setdefault(parent_name, {})
    document[name] = value
