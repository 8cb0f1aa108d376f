"""A new release can derive something else from the same answers, or ask a further question."""

from uuid import UUID

from erstatto.models import TaxReturn, User
from erstatto.services.business_totals import update_business_totals
from erstatto.services.filing_data import is_same_summary, summarize_answers
from erstatto.services.return_access import commit_tax_return, lock_tax_return
from erstatto.services.return_status import refresh_reviewed_status


def update_derived_data(tax_return: TaxReturn) -> bool:
    """Return whether the statements or the summary were out of date."""
    answers = update_business_totals(tax_return, tax_return.answers)
    summary = summarize_answers(answers, tax_return.year)
    if answers != tax_return.answers:
        tax_return.answers = answers
        tax_return.revision += 1
    elif is_same_summary(summary, tax_return.summary):
        return False
    tax_return.summary = summary
    return True


def lock_current_return(tax_return_id: UUID, user: User) -> TaxReturn:
    """lock_tax_return for each step towards filing. An update is committed first, so a refusal keeps it."""
    tax_return = lock_tax_return(tax_return_id, user)
    if not tax_return.is_editable or not update_derived_data(tax_return):
        return tax_return
    refresh_reviewed_status(tax_return)
    commit_tax_return(tax_return)
    return lock_tax_return(tax_return_id, user)
