"""The files of a filer's export. One is in memory at a time."""

from collections.abc import Iterator
from contextlib import suppress

from flask import render_template
from pydantic_core import to_json
from sqlalchemy import select

from erstatto.core.archive import Archive
from erstatto.core.database import db
from erstatto.core.dependencies import get_current_date, get_dependencies
from erstatto.core.errors import ApiError
from erstatto.models import Attachment, Document, TaxReturn, User
from erstatto.models.tax_returns import FILED_STATUSES
from erstatto.services.export_tables import create_row_conditions, create_statements, encode_rows
from erstatto.services.invoice_pdf import render_invoice
from erstatto.services.invoices import list_account_invoices
from erstatto.services.return_pdf import render_return_pdf
from erstatto.services.stored_files import StoredFile, read_file
from erstatto.services.tax_returns import list_tax_returns

# A file's path in the archive, and the table and id of the row that it belongs to.
FileEntry = dict[str, object]


def write_stored_file(archive: Archive, directory: str, file: StoredFile, row_id: object) -> Iterator[FileEntry]:
    with suppress(ApiError):  # The user has deleted the file since it was listed.
        path = archive.write_file(directory, file.name, file.mime.partition("/")[2], read_file(file))
        yield {"path": path, "table": file.__tablename__, "id": row_id}


def write_return_files(archive: Archive, tax_return: TaxReturn) -> Iterator[FileEntry]:
    for submission in tax_return.submissions:
        name = f"{submission.sequence_number}-{submission.form}-{submission.state}"
        # Forms of earlier releases were sent as JSON.
        extension = "json" if submission.payload.startswith("{") else "xml"
        path = archive.write_text(f"{tax_return.year}/filings", name, extension, [submission.payload.encode()])
        yield {"path": path, "table": "submissions", "id": submission.id}
    if tax_return.status in FILED_STATUSES:
        path = archive.write_file(f"{tax_return.year}/filings", "tax-return", "pdf", render_return_pdf(tax_return))
        yield {"path": path, "table": "tax_returns", "id": tax_return.id}
    statement = select(Document).filter_by(tax_return_id=tax_return.id).order_by(Document.created_at)
    for document in db.session.scalars(statement).all():
        yield from write_stored_file(archive, f"{tax_return.year}/documents", document, document.id)


def write_files(archive: Archive, user: User) -> Iterator[FileEntry]:
    for tax_return in list_tax_returns(user):
        yield from write_return_files(archive, tax_return)
    for invoice in list_account_invoices(user):
        path = archive.write_file("invoices", invoice.number, "pdf", render_invoice(invoice))
        yield {"path": path, "table": "invoices", "id": invoice.id}
    for attachment in db.session.scalars(select(Attachment).where(create_row_conditions(user.id)[Attachment])).all():
        yield from write_stored_file(archive, "attachments", attachment, attachment.message_id)


def write_contents(archive: Archive, user: User) -> Iterator[None]:
    """Yield after each file, when no query is open and the caller may commit."""
    readme = render_template(
        f"export/{user.language}/readme.txt", date=get_current_date(), operator=get_dependencies().operator
    )
    archive.write_text("", "README", "txt", [readme.encode()])
    for name, statement in create_statements(user.id).items():
        archive.write_text("data", name, "json", encode_rows(statement))
        yield
    entries = []
    for entry in write_files(archive, user):
        entries.append(entry)
        yield
    archive.write_text("data", "files", "json", [to_json(entries, indent=2)])
