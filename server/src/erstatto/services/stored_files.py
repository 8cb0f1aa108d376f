"""What documents and attachments share: a row whose storage_key names an encrypted object."""

import logging
from datetime import timedelta
from functools import partial
from itertools import islice
from pathlib import PureWindowsPath
from typing import Any

from pypdfium2 import PdfiumError
from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_time, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.core.file_checks import check_file
from erstatto.core.file_previews import DECODING_LIMITS, render_preview
from erstatto.core.isolation import run_isolated
from erstatto.models import Attachment, Document
from erstatto.schemas.documents import MAX_NAME_LENGTH, UploadDocumentRequest
from erstatto.schemas.messages import SendAttachmentRequest

logger = logging.getLogger(__name__)

StoredFile = Document | Attachment

PAGE_SIDE_PIXELS = 2000
# A younger object without a row may belong to an upload that is about to commit.
ORPHAN_MIN_AGE = timedelta(hours=1)
KEY_BATCH_SIZE = 1000


def get_default_name(file_name: str | None) -> str:
    # PureWindowsPath splits at both kinds of separator.
    return PureWindowsPath(file_name or "").stem.strip()[:MAX_NAME_LENGTH] or "Document"


def store_upload(namespace: str, upload: UploadDocumentRequest | SendAttachmentRequest) -> dict[str, Any]:
    """Check the file and store its object. Return the column values of a StoredFile."""
    db.session.commit()  # Release the connection while the file is decoded and stored.
    file = check_file(upload.file.read())
    return {
        "name": upload.name or get_default_name(upload.file.filename),
        "storage_key": get_dependencies().storage.create_object(namespace, file.data, get_current_time()),
        "mime": file.mime,
        "size_bytes": len(file.data),
        "page_count": file.page_count,
        "thumbnail": file.thumbnail,
    }


def discard_object(storage_key: str) -> None:
    """Delete an object that has no row. If the storage fails, delete_orphans finds it later."""
    try:
        get_dependencies().storage.delete_object(storage_key)
    except OSError:
        logger.exception("could not delete storage_key=%s", storage_key)


def read_file(file: StoredFile) -> bytes:
    db.session.commit()  # Release the connection while the file is read.
    try:
        return get_dependencies().storage.read_object(file.storage_key)
    except FileNotFoundError as error:
        key_column = type(file).storage_key
        if db.session.scalar(select(key_column).where(key_column == file.storage_key)):
            raise
        raise ApiError(404, "notFound", "the file was deleted during the request") from error


def render_page(file: StoredFile, page_number: int) -> bytes:
    if not 1 <= page_number <= file.page_count:
        raise ApiError(404, "notFound", f"page_number={page_number} is not within 1 to {file.page_count}")
    call = partial(render_preview, read_file(file), file.mime, PAGE_SIDE_PIXELS, page_number - 1)
    try:
        return run_isolated(call, DECODING_LIMITS)
    except PdfiumError as error:
        raise ApiError(422, "fileDamaged", f"page_number={page_number} cannot be rendered") from error


def delete_orphans(namespace: str, key_column: InstrumentedAttribute[str]) -> None:
    storage = get_dependencies().storage
    old_keys = storage.iterate_keys(namespace, created_before=get_current_time() - ORPHAN_MIN_AGE)
    while keys := set(islice(old_keys, KEY_BATCH_SIZE)):
        orphaned_keys = keys.difference(db.session.scalars(select(key_column).where(key_column.in_(keys))))
        db.session.commit()  # Release the connection while the storage is read and written.
        for storage_key in orphaned_keys:
            storage.delete_object(storage_key)
