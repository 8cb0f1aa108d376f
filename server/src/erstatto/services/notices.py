"""The tax notices of a return: one, or one per spouse with individual assessment."""

from datetime import date

from erstatto.core.clock import convert_to_tax_date
from erstatto.core.dependencies import get_current_date
from erstatto.core.errors import ApiError
from erstatto.elster.office_directory import list_states
from erstatto.elster.tax_offices import find_tax_office
from erstatto.models import TaxReturn
from erstatto.notice.comparison import compare_notice, create_filed_return
from erstatto.notice.deadline import calculate_objection_due_date
from erstatto.notice.models import CheckedNotice, TaxNotice
from erstatto.schemas.notices import AssessmentRequest
from erstatto.services.filing_data import normalize_return_answers
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Address, FederalState
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.explanation import Estimate


def get_filed_estimate(tax_return: TaxReturn) -> Estimate:
    assert tax_return.summary.estimate, "a filed return has an estimate"
    return tax_return.summary.estimate


def list_notice_roles(tax_return: TaxReturn) -> list[PersonRole | None]:
    return [*get_filed_estimate(tax_return).individual_results_cents] or [None]


def require_notice_role(tax_return: TaxReturn, role: PersonRole | None) -> None:
    roles = list_notice_roles(tax_return)
    if role not in roles:
        raise ApiError(422, "invalidInput", f"role={role} is not one of {roles}")


def find_notice(tax_return: TaxReturn, role: PersonRole | None) -> CheckedNotice | None:
    return next((notice for notice in tax_return.notices or [] if notice.role == role), None)


def find_objection_due_date(tax_return: TaxReturn) -> date | None:
    """Of two dates, return the next one, or the later one once both have passed."""
    due_dates = sorted(filter(None, (notice.objection_due_date for notice in tax_return.notices or [])))
    today = get_current_date()
    return next((due_date for due_date in due_dates if due_date >= today), max(due_dates, default=None))


def require_plausible_date(tax_return: TaxReturn, notice_date: date) -> None:
    if notice_date > get_current_date():
        raise ApiError(422, "noticeDateInFuture", f"noticeDate={notice_date} is after today")
    # One spouse's return can have been accepted long before the whole return counted as filed.
    sent_times = [row.sent_at for row in tax_return.submissions if row.state == "accepted"]
    first_time = min(filter(None, [*sent_times, tax_return.filed_at]), default=None)
    if first_time and notice_date < convert_to_tax_date(first_time):
        raise ApiError(422, "noticeDateBeforeFiling", f"noticeDate={notice_date} is before the return was filed")


def find_holiday_state(answers: Answers, role: PersonRole | None) -> FederalState | None:
    """The filer's holidays move the notification and the office's the last day, so both must be in the same state."""
    office = find_tax_office(answers, role or "taxpayer")
    home_states = list_states((answers.address or Address()).postal_code or "")
    return office.federal_state if office and home_states == [office.federal_state] else None


def create_notice(request: AssessmentRequest, earlier: TaxNotice | None) -> TaxNotice:
    def get_source(field_name: str) -> AssessmentRequest | TaxNotice:
        return request if earlier is None or field_name in request.model_fields_set else earlier

    return TaxNotice(
        role=request.role,
        refund_cents=request.assessed_refund_cents,
        **{name: getattr(get_source(name), name) for name in ("notice_date", "is_posted_abroad", "figures")},
    )


def check_notice(tax_return: TaxReturn, notice: TaxNotice) -> CheckedNotice:
    answers = normalize_return_answers(tax_return)
    filed = create_filed_return(answers, tax_return.year, get_filed_estimate(tax_return), notice.role)
    due_date = None
    if notice.notice_date:
        require_plausible_date(tax_return, notice.notice_date)
        state = find_holiday_state(answers, notice.role)
        due_date = calculate_objection_due_date(notice.notice_date, notice.is_posted_abroad, state)
    return CheckedNotice(**dict(notice), objection_due_date=due_date, comparison=compare_notice(filed, notice))


def store_notice(tax_return: TaxReturn, notice: CheckedNotice) -> None:
    notices = [
        notice if role == notice.role else find_notice(tax_return, role) for role in list_notice_roles(tax_return)
    ]
    tax_return.notices = list(filter(None, notices))


def sum_notice_refunds(tax_return: TaxReturn) -> int | None:
    """Return None while a spouse's notice is missing."""
    notices = tax_return.notices or []
    return (
        sum(notice.refund_cents for notice in notices) if len(notices) == len(list_notice_roles(tax_return)) else None
    )
