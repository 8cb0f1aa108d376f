"""Mails to users. A mail is not encrypted end to end, so it holds no tax data and no text that a user wrote."""

from typing import Literal, Protocol

from flask import render_template
from flask_mail import Message

from erstatto.core.dependencies import get_dependencies

Language = Literal["de", "en"]


class Recipient(Protocol):
    @property
    def email(self) -> str: ...

    @property
    def language(self) -> Language: ...


def send_mail(recipient: Recipient, template_name: str, **values: object) -> None:
    """Send templates/mail/<language>/<template_name>.txt, whose first line is the subject.

    Call this from a task and outside a transaction. It raises OSError if the mail server does not take the mail.
    """
    subject, _, body = render_template(f"mail/{recipient.language}/{template_name}.txt", **values).partition("\n")
    get_dependencies().mail_transport(Message(subject, recipients=[recipient.email], body=body.strip() + "\n"))
