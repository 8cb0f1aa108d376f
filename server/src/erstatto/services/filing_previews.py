"""What the next attempt sends, and what it leaves out because the tax office has accepted it."""

from uuid import UUID

from erstatto.core.database import db
from erstatto.core.errors import ApiError
from erstatto.elster.changes import list_changes
from erstatto.elster.contents import create_contents
from erstatto.elster.filings import Filing, list_filings
from erstatto.models import Submission, TaxReturn, User
from erstatto.schemas.filings import FilingPreview, FilingPreviewList
from erstatto.services.access_log import log_read_access
from erstatto.services.current_returns import lock_current_return
from erstatto.services.filing_data import normalize_return_answers
from erstatto.services.json_payloads import covers_filing, has_same_figures
from erstatto.services.return_status import is_complete
from erstatto.services.submission_states import list_accepted_submissions, list_current_submissions
from erstatto.tax.answers import Answers


def preview_submission(submission: Submission) -> FilingPreview:
    return FilingPreview(
        form=submission.form,
        business_id=submission.business_id,
        is_accepted=submission.state == "accepted",
        contents=submission.contents,
    )


def compare_accepted_filings(tax_return: TaxReturn) -> dict[Submission, FilingPreview]:
    """The answers are complete. A changed filing that an agent has allowed to be replaced is left out."""
    submissions = list_accepted_submissions(tax_return)
    if not submissions:
        return {}
    answers = normalize_return_answers(tax_return)
    filings_by_key = {filing.key: filing for filing in list_filings(answers, tax_return.year)}
    previews = {}
    for submission in submissions:
        preview, filing = preview_submission(submission), filings_by_key.get(submission.key)
        if submission.contents:
            current_contents = create_contents(filing, answers) if filing else None
            preview.changes = list_changes(submission.form, submission.contents, current_contents)
            preview.is_changed = bool(preview.changes)
        else:
            preview.is_changed = not has_same_figures(submission, answers, tax_return.year)
        if not (preview.is_changed and submission.is_replaceable):
            previews[submission] = preview
    return previews


def list_unsent_filings(tax_return: TaxReturn, answers: Answers) -> list[Filing]:
    accepted_rows = compare_accepted_filings(tax_return)
    return [
        filing
        for filing in list_filings(answers, tax_return.year)
        if not any(row.key == filing.key if row.contents else covers_filing(row, filing) for row in accepted_rows)
    ]


def require_accepted_filings_unchanged(tax_return: TaxReturn) -> None:
    """An accepted filing is not sent again, so its data must not have changed since."""
    for preview in compare_accepted_filings(tax_return).values():
        if preview.is_changed:
            raise ApiError(409, "acceptedFormChanged", f"the data of the accepted form={preview.form} has changed")


def list_previews(tax_return: TaxReturn) -> list[FilingPreview]:
    if not tax_return.is_editable:
        return [preview_submission(submission) for submission in list_current_submissions(tax_return)]
    if not is_complete(tax_return):
        raise ApiError(409, "returnIncomplete", "the filings need complete answers without filingProblems")
    answers = normalize_return_answers(tax_return)
    unsent_previews = [
        FilingPreview(**filing.key._asdict(), is_accepted=False, contents=create_contents(filing, answers))
        for filing in list_unsent_filings(tax_return, answers)
    ]
    return [*unsent_previews, *compare_accepted_filings(tax_return).values()]


def preview_filings(tax_return_id: UUID, user: User) -> FilingPreviewList:
    tax_return = lock_current_return(tax_return_id, user)
    previews = FilingPreviewList(filing_hash=tax_return.summary.filing_hash, filings=list_previews(tax_return))
    db.session.commit()  # Release the lock.
    log_read_access(tax_return_id, user, "viewReturn")
    return previews
