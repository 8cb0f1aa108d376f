"""Mails about the account, a debit or a filing. Each is a row until the mail server has taken it."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.links import create_mail_link
from erstatto.core.mail import Language, deliver_mail
from erstatto.models import AccountMail, User, VerificationCode
from erstatto.models.account_mails import AccountMailTemplate
from erstatto.services.accounts import select_user_for_update
from erstatto.services.deletion_schedule import get_erasure_date
from erstatto.services.verification_codes import CODE_LIFETIME_MINUTES, generate_digits

RETRY_DELAY = timedelta(minutes=2)
MAX_CODE_AGE = timedelta(days=1)
MAX_NOTICE_AGE = timedelta(days=7)


@dataclass(frozen=True)
class Mailbox:
    email: str
    language: Language


def add_code_mail(code: VerificationCode) -> AccountMail:
    mail = AccountMail(user_id=code.user_id, template_name=code.purpose, email=code.email, code=code)
    db.session.add(mail)
    return mail


def add_notice_mail(user: User, template_name: AccountMailTemplate) -> AccountMail:
    """The mail goes to the address that user has now, even if that changes before it is sent."""
    mail = AccountMail(user_id=user.id, template_name=template_name, email=user.email)
    db.session.add(mail)
    return mail


def send_due_mail(mail_id: UUID) -> None:
    """The mail is postponed before it is sent, so that a concurrent run skips it and a failed one is repeated."""
    user_id = db.session.scalar(select(AccountMail.user_id).filter_by(id=mail_id))
    user = db.session.scalar(select_user_for_update(user_id)) if user_id else None
    mail = db.session.get(AccountMail, mail_id)
    if user is None or mail is None or mail.due_at > get_current_time():
        db.session.commit()
        return
    mail.due_at = get_current_time() + RETRY_DELAY
    digits = generate_digits(mail.code) if mail.code else None
    db.session.commit()

    is_finished = deliver_mail(
        Mailbox(mail.email, user.language),
        mail.template_name,
        digits=digits,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
        erasure_date=get_erasure_date(user),
        deletion_link=create_mail_link(user.id, user.language, "/delete-account"),
        support_email=get_dependencies().operator.support_email,
    )
    if is_finished:
        db.session.execute(delete(AccountMail).filter_by(id=mail_id))
        db.session.commit()


def list_due_mail_ids() -> Sequence[UUID]:
    return db.session.scalars(select(AccountMail.id).where(AccountMail.due_at <= get_current_time())).all()


def delete_outdated_rows() -> None:
    """Deleting a code also deletes its unsent mail."""
    db.session.execute(delete(VerificationCode).where(VerificationCode.created_at < get_current_time() - MAX_CODE_AGE))
    db.session.execute(delete(AccountMail).where(AccountMail.created_at < get_current_time() - MAX_NOTICE_AGE))
    db.session.commit()
