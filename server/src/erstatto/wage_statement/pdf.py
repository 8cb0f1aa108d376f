"""Access to PDFium."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager

import pypdfium2

# PDFium is not thread-safe, even across documents.
PDFIUM_LOCK = threading.RLock()


@contextmanager
def open_pdf(data: bytes) -> Iterator[pypdfium2.PdfDocument]:
    """Hold PDFIUM_LOCK while the document is open. No PDFium object may outlive the block."""
    with PDFIUM_LOCK, pypdfium2.PdfDocument(data) as document:
        yield document
