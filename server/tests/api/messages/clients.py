"""Staff clients, and one thread as one user sees it through the API."""

from io import BytesIO
from uuid import UUID, uuid4

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time
from erstatto.services import accounts, messages
from erstatto.services.return_access import commit_tax_return, lock_tax_return_for_task
from tests.api.documents import INVOICE_PDF
from tests.api.filer import PASSWORD, Filer


class StaffClient(Filer):
    def __init__(self, app, role, name):
        self.app = app
        self.email = f"{name.lower().replace(' ', '.')}@example.org"
        with app.app_context():
            self.token = accounts.create_session(accounts.create_user(self.email, PASSWORD, role, name))


def get_user_id(client):
    return client.send_request("GET", "/me").json["id"]


def set_advisor(app, return_id, advisor):
    advisor_id = advisor and UUID(get_user_id(advisor))
    with app.app_context():
        tax_return = lock_tax_return_for_task(UUID(return_id))
        tax_return.advisor_id = advisor_id
        if advisor:
            tax_return.power_of_attorney_at = get_current_time()
            messages.ensure_advisor_thread(tax_return)
        commit_tax_return(tax_return)


def list_accesses(app):
    with app.app_context():
        statement = db.text("SELECT tax_return_id, action FROM staff_accesses ORDER BY id")
        return [(str(return_id), action) for return_id, action in db.session.execute(statement)]


class ThreadClient:
    def __init__(self, client, thread_id):
        self.client = client
        self.id = thread_id

    def send_request(self, method, subpath, body=None):
        return self.client.send_request(method, f"/threads/{self.id}{subpath}", body)

    def send_message(self, body="Hello", **fields):
        return self.send_request("POST", "/messages", {"id": str(uuid4()), "body": body, **fields})

    def send_file(self, data=INVOICE_PDF, **fields):
        form = {"id": str(uuid4()), "file": (BytesIO(data), "invoice.pdf"), **fields}
        headers = {"Authorization": f"Bearer {self.client.token}"}
        return self.client.app.test_client().post(f"/threads/{self.id}/attachments", data=form, headers=headers)

    def list_messages(self, query=""):
        return self.send_request("GET", f"/messages{query}").json["messages"]

    def get_thread(self):
        return self.send_request("GET", "/messages").json["thread"]

    def mark_read(self, sequence_number):
        return self.send_request("PUT", "/read-position", {"sequenceNumber": sequence_number})

    def change_state(self, state, message_count):
        return self.send_request("PUT", "/state", {"state": state, "messageCount": message_count})
