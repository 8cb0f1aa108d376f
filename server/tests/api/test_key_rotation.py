from dataclasses import replace

import pytest
from cryptography.fernet import Fernet
from sqlalchemy import select

from erstatto.core.database import Base, db
from erstatto.core.dependencies import EXTENSION_NAME
from erstatto.core.encryption import Cipher
from erstatto.core.storage import ObjectStorage
from erstatto.services import key_rotation
from erstatto_dev.settings import ENCRYPTION_KEY, LOOKUP_KEY
from tests.api.documents import INVOICE_PDF
from tests.api.full_account import FullAccount

NEW_KEY = Fernet.generate_key().decode()


@pytest.fixture
def set_keys(app, monkeypatch, storage_directory):
    """Return a function that simulates a restart with other ENCRYPTION_KEYS."""

    def set_encryption_keys(*keys):
        cipher = Cipher(list(keys), LOOKUP_KEY)
        storage = ObjectStorage(str(storage_directory), cipher)
        dependencies = replace(app.extensions[EXTENSION_NAME], cipher=cipher, storage=storage)
        monkeypatch.setitem(app.extensions, EXTENSION_NAME, dependencies)

    return set_encryption_keys


def rotate_keys(app):
    return app.test_cli_runner().invoke(args=["keys", "rotate"])


def read_stored_data(app, filer):
    storage = app.extensions[EXTENSION_NAME].storage
    with app.app_context():
        tables = Base.metadata.tables.values()
        rows = [row for table in tables for row in db.session.execute(select(table).order_by(*table.primary_key))]
    objects = [storage.read_object(row.storage_key) for row in rows if "storage_key" in row._fields]
    return rows, objects, filer.send_request("GET", "/me/export/archive").data


def test_old_key_can_be_dropped_after_rotation(app, advisor, agent, switches, set_keys, monkeypatch):
    monkeypatch.setattr(key_rotation, "BATCH_SIZE", 2)
    filer = FullAccount(app, "filer@example.org", advisor, agent, switches)
    expected_data = read_stored_data(app, filer)
    set_keys(NEW_KEY, ENCRYPTION_KEY)

    rotate_keys(app)

    set_keys(NEW_KEY)
    assert read_stored_data(app, filer) == expected_data


@pytest.mark.usefixtures("filer")
def test_only_run_without_work_allows_removal_of_keys(app, set_keys):
    set_keys(NEW_KEY, ENCRYPTION_KEY)
    assert ["can be removed" in rotate_keys(app).stdout for _ in range(2)] == [False, True]


def test_interrupted_rotation_is_resumed(app, documents, set_keys, monkeypatch):
    document = documents.upload_file().json
    set_keys(NEW_KEY, ENCRYPTION_KEY)
    with monkeypatch.context() as patch:
        patch.setattr("fsspec.implementations.local.LocalFileSystem.mv", None)  # It fails before the object's move.
        assert rotate_keys(app).exit_code == 1

    assert "documents.name: 0 rotated, 1 current" in rotate_keys(app).stdout

    set_keys(NEW_KEY)
    assert documents.send_request("GET", document).data == INVOICE_PDF


def test_write_during_rotation_is_kept(app, documents, set_keys, monkeypatch):
    document = documents.upload_file().json
    set_keys(NEW_KEY, ENCRYPTION_KEY)
    rotate_value = key_rotation.rotate_value

    def rename_and_rotate(column, *arguments):
        if str(column) == "documents.name":
            with app.app_context():
                documents.send_request("PATCH", document, body={"name": "Renamed"})
        return rotate_value(column, *arguments)

    monkeypatch.setattr(key_rotation, "rotate_value", rename_and_rotate)
    rotate_keys(app)
    assert documents.list_documents()[0]["name"] == "Renamed"


def test_document_deleted_during_rotation_stays_deleted(app, documents, set_keys, monkeypatch, list_objects):
    document = documents.upload_file().json
    set_keys(NEW_KEY, ENCRYPTION_KEY)
    create_object = ObjectStorage.create_object

    def delete_and_create(*arguments):
        with app.app_context():
            documents.send_request("DELETE", document)
        return create_object(*arguments)

    monkeypatch.setattr(ObjectStorage, "create_object", delete_and_create)
    rotate_keys(app)
    assert list_objects() == []


@pytest.mark.usefixtures("filer")
def test_value_of_unknown_key_fails_command(app, set_keys):
    set_keys(NEW_KEY)
    result = rotate_keys(app)
    assert (result.exit_code, "users.email: 0 rotated, 0 current, 1 unreadable" in result.stdout) == (1, True)
