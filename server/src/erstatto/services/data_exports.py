"""The lifecycle of an export: requested, built by a job, downloaded, and removed after a day."""

import logging
from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from uuid import UUID
from zipfile import ZipFile

from sqlalchemy import ColumnElement, delete, select, update

from erstatto.core.archive import Archive
from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.storage import create_key
from erstatto.core.stream_encryption import create_stream_secret
from erstatto.models import DataExport, User
from erstatto.models.data_exports import ExportState
from erstatto.services.accounts import lock_user
from erstatto.services.export_contents import write_contents
from erstatto.services.stored_files import delete_orphans, discard_object

logger = logging.getLogger(__name__)

STORAGE_NAMESPACE = "exports"
EXPORT_LIFETIME = timedelta(days=1)
# A running export that has written no file for longer counts as failed: its worker has ended.
PROGRESS_TIMEOUT = timedelta(minutes=5)
PREPARING_STATES: tuple[ExportState, ...] = ("queued", "running")


class ExportAbandonedError(Exception):
    """The export's row was deleted or timed out while its archive was written."""


def get_expiry_time(export: DataExport) -> datetime:
    return export.updated_at + EXPORT_LIFETIME


def create_expiry_condition() -> ColumnElement[bool]:
    return DataExport.updated_at <= get_current_time() - EXPORT_LIFETIME


def find_export(user: User) -> DataExport | None:
    statement = select(DataExport).where(DataExport.user_id == user.id, ~create_expiry_condition())
    return db.session.scalar(statement)


def request_export(user: User) -> DataExport:
    """Replace the user's last export, unless that is still being prepared."""
    export = find_export(lock_user(user.id))
    if export and export.state in PREPARING_STATES:
        db.session.commit()
        return export
    old_key = db.session.scalar(delete(DataExport).filter_by(user_id=user.id).returning(DataExport.stream_key))
    export = DataExport(
        user_id=user.id,
        state="queued",
        stream_key=create_key(STORAGE_NAMESPACE, get_current_time()),
        stream_secret=create_stream_secret(),
        updated_at=get_current_time(),
    )
    db.session.add(export)
    db.session.commit()
    if old_key:
        discard_object(old_key)
    return export


def transition_state(
    export_id: UUID, expected_state: ExportState, new_state: ExportState, size_bytes: int | None = None
) -> DataExport | None:
    """Return None if the export is deleted or in another state."""
    export = db.session.scalar(
        update(DataExport)
        .filter_by(id=export_id, state=expected_state)
        .values(state=new_state, size_bytes=size_bytes, updated_at=get_current_time())
        .returning(DataExport)
    )
    db.session.commit()
    return export


def record_progress(export: DataExport, new_state: ExportState, size_bytes: int | None = None) -> None:
    if not transition_state(export.id, "running", new_state, size_bytes):
        raise ExportAbandonedError


def write_archive(export: DataExport) -> None:
    user = db.session.get_one(User, export.user_id)
    storage = get_dependencies().storage
    with storage.write_stream(export.stream_key, export.stream_secret) as writer, ZipFile(writer, "w") as zip_file:
        for _ in write_contents(Archive(zip_file, get_current_time()), user):
            record_progress(export, "running")
    record_progress(export, "ready", writer.size_bytes)


def build_export(export_id: UUID) -> None:
    """Safe to run repeatedly and concurrently: only the run that moves the state from queued writes the archive."""
    export = transition_state(export_id, "queued", "running")
    if export is None:
        return
    stream_key = export.stream_key
    try:
        write_archive(export)
    except Exception:
        logger.exception("could not build export_id=%s", export_id)
        db.session.rollback()
        transition_state(export_id, "running", "failed")
        discard_object(stream_key)


def open_archive(user: User) -> tuple[DataExport, Iterator[bytes]]:
    export = find_export(user)
    db.session.commit()  # Release the connection during the download.
    if export is None or export.state != "ready":
        raise ApiError(404, "notFound", "no export is ready")
    return export, get_dependencies().storage.read_stream(export.stream_key, export.stream_secret)


def list_queued_export_ids() -> Sequence[UUID]:
    return db.session.scalars(select(DataExport.id).filter_by(state="queued")).all()


def clean_up_exports() -> None:
    """Fail the exports beyond PROGRESS_TIMEOUT, delete the expired ones, and discard the objects of both."""
    stalled = update(DataExport).where(
        DataExport.state == "running", DataExport.updated_at <= get_current_time() - PROGRESS_TIMEOUT
    )
    stream_keys = [
        *db.session.scalars(stalled.values(state="failed").returning(DataExport.stream_key)),
        *db.session.scalars(delete(DataExport).where(create_expiry_condition()).returning(DataExport.stream_key)),
    ]
    db.session.commit()
    for stream_key in stream_keys:
        discard_object(stream_key)


def delete_orphaned_objects() -> None:
    delete_orphans(STORAGE_NAMESPACE, DataExport.stream_key)
