"""Submissions from before the XML. They have no contents, and one JSON payload for all filings of a tax unit."""

import json
from collections.abc import Iterator
from typing import Any

from erstatto.core.dependencies import get_current_time
from erstatto.core.gateways import FilingRejection
from erstatto.elster.filings import INCOME_TAX_FORMS, Filing
from erstatto.models import Submission
from erstatto.tax.answers import Answers, dump_answers
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.estimate import calculate_estimate

# For one that was still queued at the upgrade, since the gateway takes XML only.
OUTDATED_PAYLOAD_REJECTION = FilingRejection(
    "Hinweis von Erstatto: Diese Erklärung wurde nicht gesendet, weil sich das Übertragungsformat geändert hat. "
    "Bitte prüfe sie und sende sie noch einmal.",
    "outdatedPayload",
)


def get_individual_role(submission: Submission) -> PersonRole | None:
    return next(role for role, form in INCOME_TAX_FORMS.items() if form == submission.form)


def covers_filing(submission: Submission, filing: Filing) -> bool:
    return filing.roles == [get_individual_role(submission)]


def list_figures(value: Any, path: str = "") -> Iterator[tuple[str, int]]:
    if isinstance(value, dict):
        for name, child in value.items():
            yield from list_figures(child, f"{path}.{name}")
    elif isinstance(value, int) and value:
        yield path, value


def select_own_answers(answers: Answers, role: PersonRole) -> Answers:
    """Leave out the other spouse, apart from properties that both own, as the payload did."""
    other_role = "spouse" if role == "taxpayer" else "taxpayer"
    other = getattr(answers, other_role) or Person()
    shared_rentals = {key: rental for key, rental in (other.rentals or {}).items() if rental.partner_share_percent}
    return answers.model_copy(update={other_role: Person(rentals=shared_rentals)})


def has_same_figures(submission: Submission, normalized_answers: Answers, year: int) -> bool:
    """Questions have been added since, so only the payload's figures and their result are compared."""
    role = get_individual_role(submission)
    if role is None:
        return False
    accepted_answers = Answers.model_validate(json.loads(submission.payload)["answers"])
    current_answers = select_own_answers(normalized_answers, role)
    accepted_result, current_result = (
        calculate_estimate(answers, year, get_current_time()).individual_results_cents.get(role)
        for answers in (accepted_answers, current_answers)
    )
    accepted_figures = set(list_figures(dump_answers(accepted_answers)))
    return accepted_result == current_result and accepted_figures <= set(list_figures(dump_answers(current_answers)))
