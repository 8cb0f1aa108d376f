"""The missing and blocking answers that prevent an estimate or a filing."""

from erstatto.interview.catalog_model import Field
from erstatto.interview.paths import get_answer, resolve_path
from erstatto.interview.steps import Step
from erstatto.tax.answers import AnswersDocument


def is_field_answered(field: Field, item_id: str | None, document: AnswersDocument) -> bool:
    """A provisional option, and a value above the one at its limit_path, count as unanswered."""
    value = get_answer(document, resolve_path(field.path, item_id))
    if value is None and field.derived_path:
        value = get_answer(document, resolve_path(field.derived_path, item_id))
    if value is None or value in field.provisional_options:
        return False
    limit = get_answer(document, resolve_path(field.limit_path, item_id)) if field.limit_path else None
    return limit is None or value <= limit


def list_missing_fields(steps: list[Step], document: AnswersDocument) -> list[str]:
    """An optional collection is missing until it exists. Stored without items, it means that there are none."""
    paths = []
    for step in steps:
        entry = step.entry
        if entry.type == "collection" and not entry.item_conditions and get_answer(document, entry.path) is None:
            paths.append(entry.path)
        for field in step.visible_fields:
            if not is_field_answered(field, step.item_id, document):
                paths.append(resolve_path(field.path, step.item_id))
    return paths


def is_health_cover_unknown(person: AnswersDocument) -> bool:
    """With no health insurance on a wage statement, premiums paid directly can change the result by thousands."""
    insurance = person.get("insurance", {})
    if "healthInsuranceType" in insurance or "basicHealthCents" in insurance:
        return False
    employments = person.get("employments", {}).values()
    if not employments:
        return bool(person.get("businesses"))
    return any(employment.get("healthInsuranceCents") == 0 for employment in employments)


def list_estimate_gaps(steps: list[Step], visible_document: AnswersDocument) -> list[str]:
    """Return the paths of the missing answers without which a figure would mislead."""
    paths = [
        resolve_path(field.path, step.item_id)
        for step in steps
        for field in step.visible_fields
        if field.is_needed_for_estimate and not is_field_answered(field, step.item_id, visible_document)
    ]
    roles = [role for role in ("taxpayer", "spouse") if is_health_cover_unknown(visible_document.get(role, {}))]
    return paths + [f"{role}.insurance.healthInsuranceType" for role in roles]


def list_block_reasons(steps: list[Step], document: AnswersDocument) -> list[str]:
    """Return the selected options that the engine cannot compute."""
    reasons: list[str] = []
    for step in steps:
        for field in step.visible_fields:
            if field.blocking_options:
                value = get_answer(document, resolve_path(field.path, step.item_id))
                selected_options = value if isinstance(value, list) else [value]
                reasons.extend(option for option in field.blocking_options if option in selected_options)
    return list(dict.fromkeys(reasons))
