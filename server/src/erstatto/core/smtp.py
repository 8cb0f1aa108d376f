import smtplib
import ssl
from collections.abc import Callable

from flask import current_app
from flask_mail import Connection, Message

MailTransport = Callable[[Message], None]

SMTP_TIMEOUT_SECONDS = 30


class VerifiedConnection(Connection):
    def configure_host(self) -> smtplib.SMTP:
        """Flask-Mail's own connection has no timeout and accepts any certificate."""
        host = smtplib.SMTP(self.mail.server, self.mail.port, timeout=SMTP_TIMEOUT_SECONDS)
        if self.mail.use_tls:
            host.starttls(context=ssl.create_default_context())
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


def deliver_by_smtp(message: Message) -> None:
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(message)
