from erstatto.models import AdvisorNote, Submission, TaxReturn, TimelineEvent, User
from erstatto.pricing.plans import get_min_advisor_fee
from erstatto.schemas.accounts import UserResponse
from erstatto.schemas.advisor_notes import NoteResponse
from erstatto.schemas.filings import FilingStatus
from erstatto.schemas.payments import PaymentResponse
from erstatto.schemas.tax_returns import AdvisorReview, TaxReturnResponse, TimelineEventResponse
from erstatto.services.advisor_status import has_consent, is_approved
from erstatto.services.balance import calculate_balance, calculate_return_fee
from erstatto.services.filer_names import format_name
from erstatto.services.notices import find_objection_due_date
from erstatto.services.plan_availability import get_return_filer_type, get_valid_plan_id, is_past_deadline
from erstatto.services.profiles import get_profile
from erstatto.services.proposals import refresh_proposal
from erstatto.services.queue_state import calculate_filing_due_date
from erstatto.services.return_status import get_next_action
from erstatto.services.submission_states import get_receipt_number, list_current_submissions, list_open_submissions
from erstatto.services.tax_returns import list_timeline_events


def serialize_payments(tax_return: TaxReturn) -> list[PaymentResponse]:
    return [PaymentResponse.model_validate(payment, from_attributes=True) for payment in tax_return.payments]


def serialize_event(event: TimelineEvent) -> TimelineEventResponse:
    return TimelineEventResponse(
        kind=event.kind,
        amount_cents=event.amount_cents,
        advisor_name=event.advisor and event.advisor.name,
        occurred_at=event.occurred_at,
    )


def serialize_timeline(tax_return: TaxReturn) -> list[TimelineEventResponse]:
    return [serialize_event(event) for event in list_timeline_events(tax_return)]


def serialize_note(tax_return: TaxReturn, note: AdvisorNote) -> NoteResponse:
    return NoteResponse(
        **dict(refresh_proposal(tax_return, note)),
        id=note.id,
        kind=note.kind,
        state=note.state,
        author_name=note.author.name,
        created_at=note.created_at,
    )


def serialize_advisor_review(tax_return: TaxReturn) -> AdvisorReview:
    return AdvisorReview(
        advisor_name=tax_return.advisor and tax_return.advisor.name,
        queue_state=tax_return.queue_state,
        queue_state_since=tax_return.queue_state_since,
        due_date=calculate_filing_due_date(tax_return),
        power_of_attorney_at=tax_return.power_of_attorney_at,
        is_approved=is_approved(tax_return),
        has_consent=has_consent(tax_return),
        is_notice_confirmed=tax_return.is_notice_confirmed,
        notes=[serialize_note(tax_return, note) for note in tax_return.notes],
    )


def serialize_filing(tax_return: TaxReturn, submission: Submission) -> FilingStatus:
    rejection = submission.rejection
    return FilingStatus(
        form=submission.form,
        business_id=submission.business_id,
        state=submission.state,
        sent_at=submission.sent_at,
        receipt_number=get_receipt_number(tax_return, submission),
        rejection_text=rejection and rejection.text,
        rejected_answer_paths=rejection.answer_paths if rejection else [],
    )


def serialize_tax_return(tax_return: TaxReturn) -> TaxReturnResponse:
    filings = [serialize_filing(tax_return, submission) for submission in list_current_submissions(tax_return)]
    return TaxReturnResponse(
        **dict(tax_return.summary),
        id=tax_return.id,
        user_id=tax_return.user_id,
        year=tax_return.year,
        filer_type=get_return_filer_type(tax_return),
        status=tax_return.status,
        next_action=get_next_action(tax_return),
        revision=tax_return.revision,
        last_edit_numbers=tax_return.last_edit_numbers,
        answers=tax_return.answers,
        plan_id=get_valid_plan_id(tax_return),
        plan_notice=tax_return.plan_notice,
        advisor_id=tax_return.advisor_id,
        advisor_review=serialize_advisor_review(tax_return) if tax_return.has_advisor_plan else None,
        is_past_deadline=is_past_deadline(tax_return),
        min_advisor_fee_cents=get_min_advisor_fee(get_return_filer_type(tax_return)),
        prepay_required=bool(tax_return.summary.prepay_reasons),
        fee=calculate_return_fee(tax_return),
        balance_cents=calculate_balance(tax_return),
        payments=serialize_payments(tax_return),
        submission_state=next((submission.state for submission in list_open_submissions(tax_return)), None),
        filings=filings,
        filing_receipt=tax_return.filing_receipt,
        spouse_filing_receipt=next((f.receipt_number for f in filings if f.form == "spouseIncomeTax"), None),
        rejection_text=tax_return.rejection_text,
        assessed_refund_cents=tax_return.assessed_refund_cents,
        notices=tax_return.notices or [],
        objection_due_date=find_objection_due_date(tax_return),
        updated_at=tax_return.updated_at,
    )


def serialize_user(user: User) -> UserResponse:
    """For the user's own requests only."""
    profile = get_profile(user)
    name = user.name or format_name(profile) or None
    return UserResponse(
        id=user.id,
        role=user.role,
        email=user.email,
        name=name,
        created_at=user.created_at,
        deletion_requested_at=user.deletion_requested_at,
        **dict(profile),
    )
