import re
from datetime import timedelta
from html import unescape
from urllib.parse import parse_qsl, urlsplit
from uuid import uuid4

import pytest

from erstatto.services.threads import UNREAD_MAIL_DELAY
from erstatto.tasks.messages import enqueue_unread_mails
from erstatto.tasks.reminders import enqueue_due_reminders
from tests.api.filer import PASSWORD
from tests.api.messages.clients import ThreadClient

VALID_QUERY = {"account": str(uuid4()), "path": "/settings", "language": "en"}


def follow_mail_link(client, mail):
    """Return the parameters that the button of the linked page hands to the app."""
    page = client.get(re.search(r"http\S+", mail.body)[0]).text
    app_link = unescape(re.search(r'href="(erstatto://open\?.*?)"', page)[1])
    return dict(parse_qsl(urlsplit(app_link).query))


def test_notice_reminder_links_to_notice_of_return(client, filer, clock, mail_outbox):
    tax_return = filer.submit_return(filer.create_planned_return(600_00)).json
    clock.time += timedelta(weeks=8)
    enqueue_due_reminders()
    expected_link = {"account": filer.id, "path": f"/returns/{tax_return['id']}/notice"}
    assert follow_mail_link(client, mail_outbox.messages[-1]) == expected_link


def test_unread_mail_links_to_thread_of_recipient_role(client, filer, agent, clock, mail_outbox):
    ThreadClient(filer, filer.id).send_message()
    clock.time += UNREAD_MAIL_DELAY
    enqueue_unread_mails()
    expected_link = {"account": agent.id, "path": f"/support-threads/{filer.id}"}
    assert follow_mail_link(client, mail_outbox.messages[-1]) == expected_link


def test_deletion_mail_links_to_cancellation(client, filer, mail_outbox):
    filer.send_request("POST", "/me/deletion", {"password": PASSWORD})
    assert follow_mail_link(client, mail_outbox.messages[-1]) == {"account": filer.id, "path": "/delete-account"}


@pytest.mark.parametrize(("language", "expected_label"), [("de", "Erstatto öffnen"), ("en", "Open Erstatto")])
def test_page_follows_language_of_link(client, language, expected_label):
    assert expected_label in client.get("/open", query_string=VALID_QUERY | {"language": language}).text


@pytest.mark.parametrize(
    "changes", [{"path": "//example.org"}, {"path": '/"><b>'}, {"path": ""}, {"account": "1"}, {"language": "../en"}]
)
def test_malformed_link_shows_page_without_button(client, changes):
    response = client.get("/open", query_string=VALID_QUERY | changes)
    assert (response.status_code, response.mimetype, "href" in response.text) == (400, "text/html", False)


def test_page_keeps_policy_that_allows_its_styles(client):
    assert "style-src" in client.get("/open", query_string=VALID_QUERY).headers["Content-Security-Policy"]
