import pytest

from erstatto.core.mail import send_mail
from erstatto.services.accounts import find_user


def send_sample_mail(app):
    with app.app_context():
        send_mail(find_user("filer@example.org"), "unread_message", sender_role="agent")


def test_mail_is_german_by_default(app, filer, mail_outbox):
    send_sample_mail(app)
    [mail] = mail_outbox.messages
    assert (mail.recipients, mail.subject) == (["filer@example.org"], "Du hast eine neue Nachricht in Erstatto")


def test_mail_follows_language_of_user(app, filer, mail_outbox):
    filer.send_request("PUT", "/me/language", {"language": "en"})
    send_sample_mail(app)
    assert mail_outbox.messages[0].subject == "You have a new message in Erstatto"


def test_mail_ends_with_details_of_operator(app, filer, mail_outbox):
    send_sample_mail(app)
    assert mail_outbox.messages[0].body.splitlines()[-6:] == [
        "Dein Erstatto-Team",
        "",
        "Musterfirma GmbH, Musterstraße 1, 10115 Berlin",
        "Vertreten durch Erika Musterfrau, Max Mustermann",
        "Amtsgericht Charlottenburg, HRB 000000",
        "support@example.org",
    ]


@pytest.mark.parametrize("language", ["fr", "../en", None])
def test_unknown_language_is_refused(filer, language):
    assert filer.send_request("PUT", "/me/language", {"language": language}).status_code == 422


def test_every_template_exists_in_both_languages(app):
    names = app.jinja_env.list_templates(filter_func=lambda name: name.startswith("mail/"))
    german_names = {name.removeprefix("mail/de/") for name in names if name.startswith("mail/de/")}
    assert german_names == {name.removeprefix("mail/en/") for name in names if name.startswith("mail/en/")}
