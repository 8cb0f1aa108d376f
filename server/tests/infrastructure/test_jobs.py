"""The worker carries out what the API has stored."""

import pytest

from erstatto_dev.processes import wait_until
from erstatto_dev.wage_statements.samples import create_sample_photo

pytestmark = pytest.mark.infrastructure


def test_photo_is_stored_by_api_and_read_by_worker(remote_filer):
    document = remote_filer.upload_document(remote_filer.create_return(), "wageStatement", create_sample_photo(2026))
    path = f"/documents/{document['id']}/recognition"

    remote_filer.fetch_json("POST", path)
    wait_until(lambda: remote_filer.fetch_json("GET", path)["state"] not in ("queued", "running"), timeout_seconds=120)

    assert remote_filer.fetch_json("GET", path)["statement"]["lines"]["3"]["amountCents"] == 52_000_00


def test_return_is_paid_and_filed_across_processes(remote_filer):
    tax_return = remote_filer.create_paid_return()

    remote_filer.submit_return(tax_return)
    wait_until(lambda: remote_filer.get_return(tax_return)["status"] != "submitting")

    assert remote_filer.get_return(tax_return)["status"] == "submitted"
