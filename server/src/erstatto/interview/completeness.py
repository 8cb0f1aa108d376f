"""What still stands between the answers and an estimate or a filing."""

from erstatto.interview.catalog import CATALOG
from erstatto.interview.catalog_model import Collection, Field
from erstatto.interview.paths import get_answer, resolve_path
from erstatto.interview.steps import Step
from erstatto.tax.answers import AnswersDocument, IncomeType


def is_field_answered(field: Field, item_id: str | None, document: AnswersDocument) -> bool:
    """An amount above the amount at its limit_path counts as unanswered."""
    value = get_answer(document, resolve_path(field.path, item_id))
    if value is None and field.derived_path:
        value = get_answer(document, resolve_path(field.derived_path, item_id))
    if value is None:
        return False
    limit = get_answer(document, resolve_path(field.limit_path, item_id)) if field.limit_path else None
    return limit is None or value <= limit


def list_missing_fields(steps: list[Step], document: AnswersDocument) -> list[str]:
    """An optional collection is missing until it exists. Stored without items, it means that there are none."""
    paths = []
    for step in steps:
        entry = step.entry
        if isinstance(entry, Collection) and entry.min_item_count == 0 and get_answer(document, entry.path) is None:
            paths.append(entry.path)
        for field in step.visible_fields:
            if not is_field_answered(field, step.item_id, document):
                paths.append(resolve_path(field.path, step.item_id))
    return paths


def is_health_cover_unknown(document: AnswersDocument) -> bool:
    """With no health insurance on a wage statement, premiums paid directly can change the result by thousands."""
    employments = get_answer(document, "taxpayer.employments") or {}
    insurance = get_answer(document, "taxpayer.insurance") or {}
    is_answered = "healthInsuranceType" in insurance or "basicHealthCents" in insurance
    return not is_answered and any(employment.get("healthInsuranceCents") == 0 for employment in employments.values())


def list_estimate_gaps(steps: list[Step], document: AnswersDocument) -> list[str]:
    """Return the paths of the missing amounts without which a figure would mislead."""
    paths = [
        resolve_path(field.path, step.item_id)
        for step in steps
        for field in step.visible_fields
        if field.is_needed_for_estimate and not is_field_answered(field, step.item_id, document)
    ]
    return [*paths, "taxpayer.insurance.healthInsuranceType"] if is_health_cover_unknown(document) else paths


def list_unsupported_income_types(income_types: list[IncomeType]) -> list[str]:
    return [income_type for income_type in income_types if income_type not in CATALOG.supported_income_types]


def list_block_reasons(steps: list[Step], document: AnswersDocument) -> list[str]:
    """Return the selected income types and options that the engine cannot compute."""
    reasons = list_unsupported_income_types(document.get("incomeTypes", []))
    for step in steps:
        for field in step.visible_fields:
            if field.blocking_options:
                value = get_answer(document, resolve_path(field.path, step.item_id))
                selected_options = value if isinstance(value, list) else [value]
                reasons.extend(option for option in field.blocking_options if option in selected_options)
    return list(dict.fromkeys(reasons))
