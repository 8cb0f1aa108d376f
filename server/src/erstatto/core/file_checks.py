"""Decides by content whether an uploaded file is a usable PDF or photo. Its name and declared type are ignored."""

import re
from dataclasses import dataclass
from functools import partial
from io import BytesIO
from typing import Literal

from PIL import Image
from pypdfium2 import PdfiumError
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from erstatto.core.errors import ApiError
from erstatto.core.file_previews import DECODING_LIMITS, IMAGE_FORMATS, render_preview
from erstatto.core.isolation import run_isolated
from erstatto.wage_statement.pdf import open_pdf

Mime = Literal["application/pdf", "image/jpeg", "image/png", "image/webp"]

MAX_FILE_BYTES = 20_000_000 - 1
MAX_PIXEL_COUNT = 50_000_000
MAX_PAGE_COUNT = 100
THUMBNAIL_SIDE_PIXELS = 240

SIGNATURES: dict[Mime, re.Pattern[bytes]] = {
    "image/jpeg": re.compile(rb"\xff\xd8\xff"),
    "image/png": re.compile(rb"\x89PNG\r\n\x1a\n"),
    "image/webp": re.compile(rb"RIFF.{4}WEBP", re.DOTALL),
    # PDF readers allow other bytes before the header. A ZIP archive that holds a PDF is not one.
    "application/pdf": re.compile(rb"(?!PK\x03\x04).{0,1024}%PDF-", re.DOTALL),
}


@dataclass(frozen=True)
class CheckedFile:
    data: bytes
    mime: Mime
    page_count: int
    thumbnail: bytes


def detect_mime(data: bytes) -> Mime:
    for mime, signature in SIGNATURES.items():
        if signature.match(data):
            return mime
    raise ApiError(415, "fileTypeUnsupported", f"the content of file is not one of {list(SIGNATURES)}")


def check_pdf(data: bytes) -> int:
    """Return the page count."""
    # PDFium opens some truncated files without their last pages. A linearized file has an early marker too.
    _, end_marker, trailing_bytes = data.rpartition(b"%%EOF")
    if not end_marker or b" obj" in trailing_bytes:
        raise ApiError(422, "fileDamaged", "the PDF ends before its last %%EOF marker")
    try:
        with open_pdf(data) as document:
            page_count = len(document)
    except PdfiumError as error:
        if error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise ApiError(422, "filePasswordProtected", "the PDF needs a password") from error
        raise
    if page_count > MAX_PAGE_COUNT:
        raise ApiError(422, "tooManyPages", f"page_count={page_count} exceeds MAX_PAGE_COUNT={MAX_PAGE_COUNT}")
    return page_count


def check_photo(data: bytes) -> int:
    """Return the page count. Only the header is read."""
    limit_error = ApiError(422, "tooManyPixels", f"the image exceeds MAX_PIXEL_COUNT={MAX_PIXEL_COUNT}")
    try:
        width, height = Image.open(BytesIO(data), formats=IMAGE_FORMATS).size
    except Image.DecompressionBombError as error:
        raise limit_error from error
    if width * height > MAX_PIXEL_COUNT:
        raise limit_error
    return 1


def check_size(data: bytes) -> None:
    if not data:
        raise ApiError(422, "fileEmpty", "file has size_bytes=0")
    if len(data) > MAX_FILE_BYTES:
        raise ApiError(413, "fileTooLarge", f"size_bytes={len(data)} exceeds MAX_FILE_BYTES={MAX_FILE_BYTES}")


def decode_file(data: bytes, mime: Mime) -> tuple[int, bytes]:
    """Return the page count and the thumbnail."""
    try:
        page_count = check_pdf(data) if mime == "application/pdf" else check_photo(data)
        return page_count, render_preview(data, mime, THUMBNAIL_SIDE_PIXELS)
    except (ApiError, MemoryError):
        raise
    # Pillow raises errors of many types for malformed input, and a 500 would have the app send it again and again.
    except Exception as error:
        raise ApiError(422, "fileDamaged", f"file cannot be decoded as mime={mime}") from error


def check_file(data: bytes) -> CheckedFile:
    """Raise an ApiError that names the cause unless data is within the limits and its first page can be rendered."""
    check_size(data)
    mime = detect_mime(data)
    page_count, thumbnail = run_isolated(partial(decode_file, data, mime), DECODING_LIMITS)
    return CheckedFile(data, mime, page_count, thumbnail)
