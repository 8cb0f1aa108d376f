"""Consent and the start of a filing. The payloads are stored in the transaction that sets `submitting`."""

from uuid import UUID, uuid5

from erstatto.core.database import db
from erstatto.core.dependencies import get_dependencies
from erstatto.core.errors import ApiError
from erstatto.elster.contents import create_contents
from erstatto.elster.envelope import create_xml
from erstatto.elster.filings import FilingKey
from erstatto.models import Submission, TaxReturn, TimelineEvent, User
from erstatto.services.access_log import add_access
from erstatto.services.advisor_status import has_consent
from erstatto.services.balance import calculate_contract_fee, is_prepayment_outstanding
from erstatto.services.current_returns import lock_current_return
from erstatto.services.deletion_schedule import require_no_deletion_request
from erstatto.services.filing_data import normalize_return_answers
from erstatto.services.filing_previews import list_unsent_filings, require_accepted_filings_unchanged
from erstatto.services.return_access import commit_tax_return
from erstatto.services.return_status import (
    require_confirmed_plan,
    require_filing_hash,
    set_status,
)
from erstatto.services.submission_states import list_open_submissions
from erstatto.services.transmission import finish_filing
from erstatto.tax.answers.household import Household


def derive_submission_id(tax_return: TaxReturn, key: FilingKey) -> UUID:
    """A filing that a restore has lost gets its id again, by which the gateway finds that it was sent."""
    filing_hash = tax_return.summary.filing_hash
    attempt_count = sum(row.key == key and row.consent_hash == filing_hash for row in tax_return.submissions)
    return uuid5(tax_return.id, f"{filing_hash}/{key.form}/{key.business_id}/{attempt_count}")


def queue_submissions(tax_return: TaxReturn) -> None:
    answers, sender = normalize_return_answers(tax_return), get_dependencies().filing_sender
    for filing in list_unsent_filings(tax_return, answers):
        submission_id = derive_submission_id(tax_return, filing.key)
        tax_return.submissions.append(
            Submission(
                id=submission_id,
                sequence_number=len(tax_return.submissions) + 1,
                form=filing.key.form,
                business_id=filing.key.business_id,
                state="queued",
                payload=create_xml(filing.root, tax_return.year, filing.recipient, sender, submission_id.hex),
                contents=create_contents(filing, answers),
                consent_hash=tax_return.summary.filing_hash,
                has_spouse_consent=is_married(tax_return),
            )
        )


def is_married(tax_return: TaxReturn) -> bool:
    return (tax_return.answers.household or Household()).marital_status == "married"


def require_ready_to_file(tax_return: TaxReturn, filing_hash: str) -> None:
    require_no_deletion_request(tax_return.user)
    require_confirmed_plan(tax_return)
    if is_prepayment_outstanding(tax_return):
        raise ApiError(409, "paymentRequired", "balanceCents must be paid before filing")
    require_filing_hash(tax_return, filing_hash)
    require_accepted_filings_unchanged(tax_return)


def start_filing(tax_return: TaxReturn) -> None:
    queue_submissions(tax_return)
    tax_return.rejection_text = None
    tax_return.consent_hash = None
    tax_return.frozen_fee = calculate_contract_fee(tax_return)
    set_status(tax_return, "submitting")
    if not list_open_submissions(tax_return):  # The rejected filing is no longer due, and the others are accepted.
        finish_filing(tax_return, is_accepted=True)


def is_sent(tax_return: TaxReturn) -> bool:
    """A repeated request to file changes nothing, even if the first one was rejected meanwhile."""
    return tax_return.status == "rejected" or not tax_return.is_editable


def submit_tax_return(tax_return_id: UUID, user: User, filing_hash: str, has_spouse_consent: bool = False) -> TaxReturn:
    """Take the filer's consent. A self-service return is queued at once; on an advisor plan, the advisor files."""
    tax_return = lock_current_return(tax_return_id, user)
    if is_sent(tax_return):
        db.session.commit()
        return tax_return
    require_ready_to_file(tax_return, filing_hash)
    if is_married(tax_return) and not has_spouse_consent:
        raise ApiError(409, "spouseConsentRequired", "hasSpouseConsent must be true for a married couple")

    if not tax_return.has_advisor_plan:
        start_filing(tax_return)
    elif not has_consent(tax_return):
        tax_return.consent_hash = filing_hash
        db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="consented"))
    commit_tax_return(tax_return)
    return tax_return


def file_as_advisor(tax_return_id: UUID, advisor: User, filing_hash: str) -> TaxReturn:
    tax_return = lock_current_return(tax_return_id, advisor)
    if is_sent(tax_return):
        add_access(tax_return.id, advisor, "viewReturn")
    else:
        require_ready_to_file(tax_return, filing_hash)
        if not has_consent(tax_return):
            raise ApiError(409, "consentRequired", "the filer has not consented to the current filing data")
        start_filing(tax_return)
        add_access(tax_return.id, advisor, "file")
    commit_tax_return(tax_return)
    return tax_return
