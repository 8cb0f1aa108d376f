"""Which advisor has a return."""

from collections.abc import Sequence

from sqlalchemy import Row, Select, exists, func, select

from erstatto.core.database import db
from erstatto.models import StaffAccess, TaxReturn, TimelineEvent, User
from erstatto.models.tax_returns import QueueState
from erstatto.services.advisor_status import remove_advisor
from erstatto.services.messages import ensure_advisor_thread
from erstatto.services.return_access import commit_tax_return, lock_tax_return_for_task
from erstatto.services.return_status import refresh_reviewed_status

OPEN_QUEUE_STATES: tuple[QueueState, ...] = ("advisorTurn", "filerTurn", "readyToFile")
# The first term lets the database use the index of the queue.
IS_WAITING = TaxReturn.advisor_id.is_(None) & (TaxReturn.queue_state == "unassigned")
IS_ACTIVE_ADVISOR = (User.role == "advisor") & ~User.is_disabled


def select_advisors_by_load() -> Select[User, int]:
    """Each active advisor with the count of open returns, fewest first."""
    open_count = (
        select(func.count())
        .where(TaxReturn.advisor_id == User.id, TaxReturn.queue_state.in_(OPEN_QUEUE_STATES))
        .scalar_subquery()
        .label("open_count")
    )
    return select(User, open_count).where(IS_ACTIVE_ADVISOR).order_by(open_count, User.created_at, User.id)


def list_advisors_by_load() -> Sequence[Row[User, int]]:
    return db.session.execute(select_advisors_by_load()).all()


def assign_advisor(tax_return: TaxReturn, advisor: User) -> None:
    remove_advisor(tax_return)
    tax_return.advisor = advisor
    tax_return.advisor_id = advisor.id
    ensure_advisor_thread(tax_return)
    db.session.add(TimelineEvent(tax_return_id=tax_return.id, kind="advisorAssigned", advisor_id=advisor.id))


def assign_least_busy_advisor(tax_return: TaxReturn) -> None:
    """An advisor who has declined the return is passed over. If there is no other, the return waits."""
    declining_ids = select(StaffAccess.user_id).where(
        StaffAccess.tax_return_id == tax_return.id, StaffAccess.action == "decline"
    )
    advisor = db.session.scalar(select_advisors_by_load().where(User.id.not_in(declining_ids)).limit(1))
    if advisor:
        assign_advisor(tax_return, advisor)


def release_returns_of_disabled_advisors() -> None:
    disabled_ids = select(User.id).where(User.role == "advisor", User.is_disabled)
    statement = select(TaxReturn.id, TaxReturn.advisor_id).where(TaxReturn.advisor_id.in_(disabled_ids))
    for tax_return_id, advisor_id in db.session.execute(statement).all():
        tax_return = lock_tax_return_for_task(tax_return_id)
        if tax_return.advisor_id == advisor_id:
            remove_advisor(tax_return)
            refresh_reviewed_status(tax_return)
        commit_tax_return(tax_return)


def assign_waiting_returns() -> None:
    """Those of disabled advisors wait too. The return that has waited longest comes first."""
    release_returns_of_disabled_advisors()
    if not db.session.scalar(select(exists().where(IS_ACTIVE_ADVISOR))):
        return
    statement = select(TaxReturn.id).where(IS_WAITING).order_by(TaxReturn.queue_state_since)
    for tax_return_id in db.session.scalars(statement).all():
        tax_return = lock_tax_return_for_task(tax_return_id)
        if tax_return.queue_state == "unassigned":
            assign_least_busy_advisor(tax_return)
        if tax_return.advisor_id:
            commit_tax_return(tax_return)
        else:
            db.session.commit()
