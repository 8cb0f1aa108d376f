"""Builders of small test documents."""

import io

import pypdfium2
from fpdf import FPDF

from erstatto.wage_statement.models import RecognizedStatement
from erstatto.wage_statement.pdf import open_pdf
from erstatto.wage_statement.recognition import recognize_statement

TITLE = "Ausdruck der elektronischen Lohnsteuerbescheinigung für 2025"
WAGE_ROWS = (
    "3. Bruttoarbeitslohn einschl. Sachbezüge\t52.000,00",
    "4. Einbehaltene Lohnsteuer von 3.\t7.290,00",
)


def create_document(*rows: str, title: str = TITLE) -> FPDF:
    """Print one text line per row. Text after a tab is right-aligned in the amount column."""
    document = FPDF()
    document.add_page()
    document.set_font("Helvetica", size=9)
    for index, row in enumerate([title, *rows]):
        label, _, value = row.partition("\t")
        document.text(20, 20 + 5 * index, label)
        document.text(190 - document.get_string_width(value), 20 + 5 * index, value)
    return document


def create_pdf(*rows: str, title: str = TITLE) -> bytes:
    return bytes(create_document(*rows, title=title).output())


def save_pdf(document: pypdfium2.PdfDocument) -> bytes:
    output = io.BytesIO()
    document.save(output)
    return output.getvalue()


def merge_pdfs(*pdfs: bytes, page_indexes: list[int] | None = None) -> bytes:
    with pypdfium2.PdfDocument.new() as merged:
        for pdf in pdfs:
            with open_pdf(pdf) as document:
                merged.import_pages(document, page_indexes)
        return save_pdf(merged)


def recognize_pdf(data: bytes) -> RecognizedStatement:
    return recognize_statement(data, "application/pdf")


def recognize_rows(*rows: str, title: str = TITLE) -> RecognizedStatement:
    return recognize_pdf(create_pdf(*rows, title=title))


def get_amounts(statement: RecognizedStatement) -> dict[str, int | None]:
    """Return the cents of each line that is not empty. An unreadable or implausible line has None."""
    return {key: line.amount_cents for key, line in statement.lines.items() if line.status != "empty"}
