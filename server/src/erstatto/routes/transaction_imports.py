from uuid import UUID

from apiflask import APIBlueprint

from erstatto.bookkeeping.bank_files.models import TableDescription
from erstatto.routes.authentication import get_current_filer
from erstatto.routes.files import accept_upload
from erstatto.routes.serialization import serialize_tax_return
from erstatto.routes.write_access import check_write_access
from erstatto.schemas.transaction_imports import (
    BankFileRequest,
    ConfirmedImportResponse,
    ConfirmImportRequest,
    ImportList,
    ImportPreviewResponse,
    PreviewImportRequest,
    UndoneImportResponse,
)
from erstatto.services import import_previews, transaction_imports
from erstatto.services.return_access import get_tax_return

blueprint = APIBlueprint("transaction_imports", __name__, url_prefix="/returns/<uuid:tax_return_id>")
blueprint.before_request(check_write_access)


@blueprint.post("/transaction-imports")
@accept_upload
@blueprint.input(PreviewImportRequest, location="files", arg_name="body")
@blueprint.output(ImportPreviewResponse, status_code=201)
def preview_import(tax_return_id: UUID, body: PreviewImportRequest) -> ImportPreviewResponse:
    """Read a bank export in CSV or CAMT format. No transaction is added before the confirmation."""
    return import_previews.create_preview(tax_return_id, get_current_filer(), body)


@blueprint.post("/transaction-imports/columns")
@accept_upload
@blueprint.input(BankFileRequest, location="files", arg_name="body")
@blueprint.output(TableDescription)
def describe_columns(tax_return_id: UUID, body: BankFileRequest) -> TableDescription:
    """Return the columns of a CSV file with samples, for the mapping of a preview. Nothing is stored."""
    return import_previews.describe_upload(tax_return_id, get_current_filer(), body)


@blueprint.post("/transaction-imports/<uuid:import_id>/confirm")
@blueprint.input(ConfirmImportRequest, arg_name="body")
@blueprint.output(ConfirmedImportResponse)
def confirm_import(tax_return_id: UUID, import_id: UUID, body: ConfirmImportRequest) -> ConfirmedImportResponse:
    """Add the new rows of a preview, unsorted. Safe to repeat."""
    tax_return, bank_import = transaction_imports.confirm_import(tax_return_id, get_current_filer(), import_id, body)
    return ConfirmedImportResponse(added_count=bank_import.added_count, tax_return=serialize_tax_return(tax_return))


@blueprint.get("/transaction-imports")
@blueprint.output(ImportList)
def list_imports(tax_return_id: UUID) -> ImportList:
    return ImportList(transaction_imports.list_imports(get_tax_return(tax_return_id, get_current_filer())))


@blueprint.delete("/transaction-imports/<uuid:import_id>")
@blueprint.output(UndoneImportResponse)
def undo_import(tax_return_id: UUID, import_id: UUID) -> UndoneImportResponse:
    """Remove the rows of an import, sorted or not, or discard a preview. Safe to repeat."""
    user = get_current_filer()
    tax_return, removed_count, kept_count = transaction_imports.undo_import(tax_return_id, user, import_id)
    return UndoneImportResponse(
        removed_count=removed_count, kept_count=kept_count, tax_return=serialize_tax_return(tax_return)
    )
