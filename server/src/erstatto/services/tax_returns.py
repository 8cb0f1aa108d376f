from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import joinedload, selectinload, undefer

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_date, get_current_time
from erstatto.core.errors import ApiError
from erstatto.models import TaxReturn, TimelineEvent, User
from erstatto.models.tax_returns import EDITABLE_STATUSES
from erstatto.schemas.tax_returns import LastEdit
from erstatto.services.business_totals import update_business_totals
from erstatto.services.current_returns import update_derived_data
from erstatto.services.edit_numbers import record_last_edit
from erstatto.services.filing_data import summarize_answers
from erstatto.services.profiles import (
    ProfileValues,
    extract_profile_values,
    get_profile,
    merge_profile_values,
    update_profile,
)
from erstatto.services.return_access import commit_tax_return, lock_tax_return, select_for_update
from erstatto.services.return_status import (
    clear_unavailable_plan,
    refresh_status,
    require_editable,
    set_status,
)
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Circumstance, Household, IncomeType
from erstatto.tax.deadlines import list_open_years


def list_tax_returns(user: User) -> Sequence[TaxReturn]:
    """Load all that a TaxReturnResponse needs, so that the query count does not grow with the returns."""
    statement = select(TaxReturn).where(TaxReturn.user_id == user.id).order_by(TaxReturn.year.desc())
    loaders = (
        undefer(TaxReturn.transaction_sums),
        joinedload(TaxReturn.advisor),
        selectinload(TaxReturn.notes),
        selectinload(TaxReturn.submissions),
    )
    return db.session.scalars(statement.options(*loaders)).all()


def list_timeline_events(tax_return: TaxReturn) -> Sequence[TimelineEvent]:
    statement = select(TimelineEvent).where(TimelineEvent.tax_return_id == tax_return.id).order_by(TimelineEvent.id)
    return db.session.scalars(statement).all()


def create_tax_return(
    user: User, year: int, income_types: list[IncomeType], circumstances: list[Circumstance] | None = None
) -> TaxReturn:
    open_years = list_open_years(get_current_date())
    if year not in open_years:
        raise ApiError(422, "yearNotOpen", f"year={year} is not one of {open_years}")

    answers = Answers(
        income_types=income_types, household=Household(circumstances=circumstances) if circumstances else None
    )
    answers = merge_profile_values(answers, dict(get_profile(user)))
    tax_return = TaxReturn(
        user_id=user.id,
        year=year,
        status="draft",
        revision=0,
        answers=answers,
        summary=summarize_answers(answers, year),
        updated_at=get_current_time(),
    )
    db.session.add(tax_return)
    try:
        db.session.flush()
    except IntegrityError as error:
        raise ApiError(409, "returnExists", f"the user has a return for year={year}") from error
    db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="draft"))
    db.session.commit()
    return tax_return


def apply_answers(tax_return: TaxReturn, answers: Answers) -> None:
    """The only way to change the answers. tax_return must be locked and editable."""
    answers = update_business_totals(tax_return, answers)
    tax_return.answers = answers
    tax_return.summary = summarize_answers(answers, tax_return.year)
    tax_return.revision += 1
    if tax_return.status == "rejected":
        clear_unavailable_plan(tax_return)
        set_status(tax_return, "draft")
    else:
        refresh_status(tax_return)


def fill_editable_returns(user: User, values: ProfileValues, overwritten_ids: Collection[UUID] = ()) -> None:
    """Give each editable return the values that it lacks. Only those of overwritten_ids lose a differing answer."""
    statement = select(TaxReturn.id).filter_by(user_id=user.id).where(TaxReturn.status.in_(EDITABLE_STATUSES))
    for tax_return_id in db.session.scalars(statement).all():
        tax_return = db.session.scalar(select_for_update(tax_return_id))
        if tax_return and tax_return.is_editable:
            answers = merge_profile_values(tax_return.answers, values, tax_return_id in overwritten_ids)
            if answers != tax_return.answers:
                apply_answers(tax_return, answers)
                commit_tax_return(tax_return)
        db.session.commit()


def save_answers(
    tax_return_id: UUID, user: User, revision: int, answers: Answers, last_edit: LastEdit | None = None
) -> TaxReturn:
    tax_return = lock_tax_return(tax_return_id, user)
    require_editable(tax_return)
    if revision != tax_return.revision:
        raise ApiError(409, "staleRevision", f"revision={revision} is not the current revision {tax_return.revision}")
    changed_values = dict(extract_profile_values(answers).items() - extract_profile_values(tax_return.answers).items())
    apply_answers(tax_return, answers)
    if last_edit:
        record_last_edit(tax_return, last_edit)
    commit_tax_return(tax_return)
    if changed_values:
        update_profile(user, changed_values)
        fill_editable_returns(user, changed_values)
    return tax_return


def confirm_review(tax_return_id: UUID, user: User) -> TaxReturn:
    """Recompute the summary and the status. This also lets a rejected return be sent again without an edit."""
    tax_return = lock_tax_return(tax_return_id, user)
    require_editable(tax_return)
    update_derived_data(tax_return)
    refresh_status(tax_return)
    commit_tax_return(tax_return)
    return tax_return


def list_return_years(user: User) -> list[int]:
    return list(db.session.scalars(select(TaxReturn.year).where(TaxReturn.user_id == user.id)))
