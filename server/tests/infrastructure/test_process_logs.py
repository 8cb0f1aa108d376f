import shutil

import pytest

from erstatto_dev.processes import wait_until
from tests.api.documents import INVOICE_PDF

pytestmark = pytest.mark.infrastructure


def test_logs_of_api_and_worker_omit_query_string_and_error_text(deployment, remote_filer):
    document_id = remote_filer.upload_document(remote_filer.create_return(), "invoice", INVOICE_PDF)["id"]
    shutil.rmtree(deployment.cluster.directory / "storage" / "documents")

    remote_filer.send_request("GET", f"/documents/{document_id}?search=Mustermann")
    remote_filer.fetch_json("POST", "/me/export")
    wait_until(lambda: deployment.log_path.read_text().count("FileNotFoundError errno=2") >= 2)

    output = deployment.log_path.read_text()
    assert f'{document_id} HTTP/1.1" 500' in output
    assert [text for text in ("Mustermann", "No such file", remote_filer.token) if text in output] == []
