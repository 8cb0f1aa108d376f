"""The steps of docs/backups.md, from the shared deployment into a new database and directory."""

import shutil
import subprocess
from contextlib import ExitStack

import pytest

from erstatto_dev.cluster import Cluster
from erstatto_dev.processes import wait_until
from tests.api.documents import INVOICE_PDF
from tests.infrastructure.remote_clients import RemoteUser

pytestmark = pytest.mark.infrastructure


def create_backup(cluster, directory):
    storage_directory = cluster.environment["STORAGE_URL"]
    shutil.copytree(storage_directory, directory / "storage")
    dump_options = ["--format=custom", f"--file={directory / 'database.dump'}"]
    subprocess.run(["pg_dump", *dump_options, cluster.environment["DATABASE_URL"]], check=True)
    shutil.copytree(storage_directory, directory / "storage", dirs_exist_ok=True)


def restore_backup(cluster, directory):
    shutil.copytree(directory / "storage", cluster.environment["STORAGE_URL"])
    options = ["--single-transaction", "--no-owner", f"--dbname={cluster.environment['DATABASE_URL']}"]
    subprocess.run(["pg_restore", *options, directory / "database.dump"], check=True)
    cluster.run_flask_command("db", "upgrade")
    cluster.run_flask_command("restore", "reconcile", "--last-invoice-number=1000")


def read_account(filer):
    """Return the filed return, its document and the support thread."""
    [tax_return] = filer.fetch_json("GET", "/returns")
    [document] = filer.fetch_json("GET", f"/returns/{tax_return['id']}/documents")
    del tax_return["revision"]  # The restore raises it.
    content = filer.send_request("GET", f"/documents/{document['id']}").content
    return tax_return, content, filer.list_messages(filer.id)


@pytest.fixture
def empty_cluster(deployment):
    """It has the keys of the deployment, and neither tables nor storage."""
    with ExitStack() as stack:
        cluster = Cluster(stack)
        cluster.environment |= {
            name: deployment.cluster.environment[name] for name in ("ENCRYPTION_KEYS", "LOOKUP_KEY")
        }
        yield cluster


def test_filer_reads_same_return_document_and_message_after_restore(deployment, remote_filer, empty_cluster, tmp_path):
    tax_return = remote_filer.create_paid_return()
    remote_filer.upload_document(tax_return, "invoice", INVOICE_PDF)
    message = remote_filer.send_message(remote_filer.id)
    remote_filer.submit_return(tax_return)
    wait_until(lambda: remote_filer.get_return(tax_return)["status"] == "submitted")
    expected_return, _, _ = read_account(remote_filer)

    create_backup(deployment.cluster, tmp_path)
    restore_backup(empty_cluster, tmp_path)

    restored_filer = RemoteUser.sign_in(empty_cluster.start_api(), remote_filer.email)
    assert read_account(restored_filer) == (expected_return, INVOICE_PDF, [message])
