"""One gunicorn worker whose memory is limited, and a client of it."""

from uuid import uuid4

import psutil
import psycopg
import requests

from erstatto.core.database import Base
from erstatto_dev.processes import wait_until
from tests.api.transactions.client import ANSWERS
from tests.infrastructure.remote_clients import TIMEOUT_SECONDS, RemoteUser

MEMORY_CAP_BYTES = 1_000_000_000
# Any request may record the use of its session.
DATA_TABLE_NAMES = set(Base.metadata.tables) - {"login_sessions"}


class CappedApi:
    def __init__(self, cluster):
        self.cluster = cluster
        # The cap counts reserved memory too: OpenBLAS's buffer per core, and glibc's freed heap per thread.
        cluster.environment |= {"OPENBLAS_NUM_THREADS": "1", "MALLOC_ARENA_MAX": "1"}
        self.url = cluster.start_api()
        self.master = psutil.Process(cluster.processes[-1].id)
        wait_until(self.master.children)
        [self.worker] = self.master.children()
        self.worker.rlimit(psutil.RLIMIT_DATA, (MEMORY_CAP_BYTES, psutil.RLIM_INFINITY))

    def is_serving(self):
        """gunicorn replaces a worker that has died, so the process is compared too."""
        is_healthy = requests.get(f"{self.url}/health", timeout=TIMEOUT_SECONDS).ok
        return is_healthy and self.master.children() == [self.worker]

    def connect_to_database(self):
        return psycopg.connect(self.cluster.environment["DATABASE_URL"])

    def load_stored_data(self):
        """Return a checksum of each table, and the paths of the stored objects."""
        query = "SELECT sum(hashtext(record::text)) FROM {} record"
        with self.connect_to_database() as connection:
            checksums = {name: connection.execute(query.format(name)).fetchone() for name in DATA_TABLE_NAMES}
        return checksums, set(self.cluster.directory.glob("storage/**/*"))


class ReturnClient:
    """A new filer with one return, which has a business."""

    def __init__(self, api):
        self.user = RemoteUser.sign_up(api.url)
        self.path = "/returns/" + self.user.fetch_json("POST", "/returns", {"year": 2025, "incomeTypes": []})["id"]
        self.save_answers(ANSWERS)

    def send_raw_body(self, method, subpath, content_type, data):
        """An iterator as data is sent in chunks, without Content-Length."""
        headers = {"Authorization": f"Bearer {self.user.token}", "Content-Type": content_type}
        url = self.user.api_url + self.path + subpath
        return requests.request(method, url, headers=headers, data=data, timeout=TIMEOUT_SECONDS)

    def send_answers_body(self, data):
        return self.send_raw_body("PUT", "/answers", "application/json", data)

    def send_document_form(self, data):
        return self.send_raw_body("POST", "/documents", "multipart/form-data; boundary=boundary", data)

    def save_answers(self, answers):
        revision = self.user.fetch_json("GET", self.path)["revision"]
        return self.user.send_request("PUT", f"{self.path}/answers", {"revision": revision, "answers": answers})

    def send_message(self, text):
        return self.user.send_request("POST", f"/threads/{self.user.id}/messages", {"id": str(uuid4()), "body": text})

    def upload_document(self, data):
        return self.user.send_request("POST", f"{self.path}/documents", data={"type": "invoice"}, files={"file": data})

    def get_page(self, document, page_number):
        return self.user.send_request("GET", f"/documents/{document['id']}/pages/{page_number}")

    def upload_bank_file(self, data):
        return self.user.send_request("POST", f"{self.path}/transaction-imports", files={"file": data})
