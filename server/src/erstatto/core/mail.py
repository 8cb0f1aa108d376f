"""Mails to users. A mail is not encrypted end to end, so it holds no tax data and no text that a user wrote."""

import logging
from smtplib import SMTPRecipientsRefused
from typing import Literal, Protocol

from flask import render_template
from flask_mail import Message

from erstatto.core.dependencies import get_dependencies

logger = logging.getLogger(__name__)

Language = Literal["de", "en"]


class Recipient(Protocol):
    @property
    def email(self) -> str: ...

    @property
    def language(self) -> Language: ...


def send_mail(recipient: Recipient, template_name: str, **values: object) -> None:
    """Send templates/mail/<language>/<template_name>.txt, whose first line is the subject, with the signature.

    Call this from a task and outside a transaction. It raises OSError if the mail server does not take the mail.
    """
    subject, _, body = render_template(f"mail/{recipient.language}/{template_name}.txt", **values).partition("\n")
    # § 35a GmbHG: a business letter names the company, its register entry and its directors.
    signature = render_template(f"mail/{recipient.language}/signature.txt", operator=get_dependencies().operator)
    message = Message(subject, recipients=[recipient.email], body=f"{body.strip()}\n\n{signature}\n")
    get_dependencies().mail_transport(message)


def is_address_refused(error: OSError) -> bool:
    return isinstance(error, SMTPRecipientsRefused) and all(code >= 500 for code, _ in error.recipients.values())


def deliver_mail(recipient: Recipient, template_name: str, **values: object) -> bool:
    """Call send_mail, and return False if a later attempt may succeed where this one failed."""
    try:
        send_mail(recipient, template_name, **values)
    except OSError as error:
        # The text of the error can hold the address.
        logger.error("could not send template_name=%s: %s", template_name, type(error).__name__)
        return is_address_refused(error)
    return True
