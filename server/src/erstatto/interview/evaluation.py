from dataclasses import dataclass
from datetime import datetime

from erstatto.interview.completeness import list_block_reasons, list_estimate_gaps, list_missing_fields
from erstatto.interview.normalization import drop_hidden_answers, normalize_answers
from erstatto.interview.steps import Expansion
from erstatto.tax.answers import Answers, dump_answers
from erstatto.tax.estimate import calculate_estimate
from erstatto.tax.explanation import Estimate


@dataclass(frozen=True)
class Evaluation:
    missing_fields: list[str]
    block_reasons: list[str]
    visible_answers: Answers
    normalized_answers: Answers
    estimate: Estimate | None


def select_visible_answers(answers: Answers, year: int) -> Answers:
    document = dump_answers(answers)
    drop_hidden_answers(document, Expansion(document, year))
    return Answers.model_validate(document)


def evaluate_answers(answers: Answers, year: int, computed_at: datetime) -> Evaluation:
    """There is no estimate for a blocked case, or while a declared income lacks its amount."""
    document = dump_answers(answers)
    expansion = Expansion(document, year)
    drop_hidden_answers(document, expansion)
    steps = expansion.steps
    block_reasons = list_block_reasons(steps, document)
    visible_answers = Answers.model_validate(document)
    normalized_answers = normalize_answers(visible_answers, year)
    has_estimate = not block_reasons and not list_estimate_gaps(steps, document)
    return Evaluation(
        missing_fields=list_missing_fields(steps, document),
        block_reasons=block_reasons,
        visible_answers=visible_answers,
        normalized_answers=normalized_answers,
        estimate=calculate_estimate(normalized_answers, year, computed_at) if has_estimate else None,
    )
