"""Delivery to a mail server on loopback that implements the minimum of SMTP."""

from email import message_from_bytes, policy
from smtplib import SMTPNotSupportedError
from socketserver import StreamRequestHandler, TCPServer
from threading import Thread
from types import SimpleNamespace

import pytest

from erstatto.app import create_app
from erstatto.core.mail import send_mail
from erstatto_dev.fake_gateways import FakeFilingGateway, FakePaymentGateway
from erstatto_dev.settings import create_dev_settings


class SmtpHandler(StreamRequestHandler):
    def handle(self):
        self.wfile.write(b"220 ready\r\n")
        for line in self.rfile:
            if line.lower() == b"data\r\n":
                self.wfile.write(b"354 send\r\n")
                data = b"".join(iter(self.rfile.readline, b".\r\n"))
                self.server.mails.append(message_from_bytes(data, policy=policy.default))
            self.wfile.write(b"250 ok\r\n")


@pytest.fixture
def mail_server():
    with TCPServer(("127.0.0.1", 0), SmtpHandler) as server:
        server.mails = []
        Thread(target=server.handle_request, daemon=True).start()
        yield server


def send_sample_mail(mail_server, *, uses_tls):
    host, port = mail_server.server_address
    changes = {"mail_server": host, "mail_port": port, "mail_use_tls": uses_tls}
    settings = create_dev_settings("sqlite://").model_copy(update=changes)
    with create_app(settings, FakePaymentGateway(), FakeFilingGateway()).app_context():
        send_mail(SimpleNamespace(email="filer@example.org", language="de"), "unread_message", sender_role="agent")


def test_mail_has_sender_and_recipient(mail_server):
    send_sample_mail(mail_server, uses_tls=False)
    [mail] = mail_server.mails
    assert (mail["From"], mail["To"]) == ("Erstatto <erstatto@example.org>", "filer@example.org")


def test_mail_keeps_non_ascii_characters(mail_server):
    send_sample_mail(mail_server, uses_tls=False)
    [mail] = mail_server.mails
    assert "Öffne die Erstatto-App" in mail.get_content()


def test_mail_is_not_sent_when_server_lacks_tls(mail_server):
    with pytest.raises(SMTPNotSupportedError):
        send_sample_mail(mail_server, uses_tls=True)
    assert mail_server.mails == []
