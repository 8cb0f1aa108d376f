"""Reads a wage statement (Lohnsteuerbescheinigung) from a PDF or a photo."""

import time
from collections.abc import Iterable

import pypdfium2

from erstatto.wage_statement.assembly import assemble_statement
from erstatto.wage_statement.errors import NotAStatementError, OcrUnavailableError
from erstatto.wage_statement.images import GrayImage, decode_image
from erstatto.wage_statement.layout import read_page
from erstatto.wage_statement.models import RecognizedStatement
from erstatto.wage_statement.ocr_pages import read_ocr_page
from erstatto.wage_statement.pdf_pages import read_text_pages, render_page
from erstatto.wage_statement.plausibility import check_plausibility
from erstatto.wage_statement.tesseract import GERMAN, is_ocr_available
from erstatto.wage_statement.words import Page

__all__ = ["is_ocr_available", "recognize_statement"]

MAX_OCR_PAGE_COUNT = 10
OCR_TIMEOUT_SECONDS = 90


def recognize_pages(pages: Iterable[Page], is_exact: bool) -> RecognizedStatement | None:
    statement = assemble_statement([table for page in pages for table in read_page(page)], is_exact)
    return check_plausibility(statement, is_exact) if statement else None


def recognize_images(images: Iterable[GrayImage]) -> RecognizedStatement | None:
    if not is_ocr_available():
        raise OcrUnavailableError(f"tesseract with the language {GERMAN} is not installed")
    deadline = time.monotonic() + OCR_TIMEOUT_SECONDS
    return recognize_pages((read_ocr_page(image, deadline) for image in images), is_exact=False)


def recognize_pdf(data: bytes) -> RecognizedStatement | None:
    try:
        pages = read_text_pages(data)
        statement = recognize_pages(pages, is_exact=True)
        scan_indexes = [index for index, page in enumerate(pages) if page.needs_ocr]
        if statement or not scan_indexes:
            return statement
        return recognize_images(render_page(data, index) for index in scan_indexes[:MAX_OCR_PAGE_COUNT])
    except pypdfium2.PdfiumError as error:
        raise NotAStatementError("data is not a readable PDF") from error


def recognize_statement(data: bytes, mime_type: str) -> RecognizedStatement:
    """Read the one statement in data. Raises a subclass of RecognitionError if there is none, or several."""
    if mime_type == "application/pdf":
        statement = recognize_pdf(data)
    elif mime_type in ("image/jpeg", "image/png", "image/webp"):
        statement = recognize_images([decode_image(data)])
    else:
        raise NotAStatementError(f"mime_type={mime_type} is not PDF, JPEG, PNG or WebP")
    if statement is None:
        raise NotAStatementError("data contains no numbered lines of a wage statement")
    return statement
