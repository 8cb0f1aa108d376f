from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from erstatto.bookkeeping.sums import calculate_included_vat
from erstatto.models import TaxReturn, Transaction
from erstatto.routes.authentication import get_current_filer, get_current_user
from erstatto.routes.files import send_private_file
from erstatto.routes.serialization import serialize_tax_return
from erstatto.routes.write_access import check_write_access
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.schemas.transactions import (
    MAX_SELECTED_ID_COUNT,
    ConfirmSuggestionsRequest,
    CounterpartyPageResponse,
    CounterpartyQuery,
    CreateTransactionRequest,
    SavedTransactionResponse,
    SortGroupRequest,
    SortingResponse,
    TransactionCountList,
    TransactionFields,
    TransactionPageResponse,
    TransactionQuery,
    TransactionResponse,
    UnsortRequest,
)
from erstatto.services import counterparty_groups, transaction_lists, transaction_sorting, transactions
from erstatto.services.return_access import get_readable_return, get_tax_return
from erstatto.services.transaction_export import create_transactions_csv
from erstatto.services.transaction_rows import read_sorting

blueprint = APIBlueprint("transactions", __name__, url_prefix="/returns/<uuid:tax_return_id>")
blueprint.before_request(check_write_access)


def load_readable_return(tax_return_id: UUID) -> TaxReturn:
    return get_readable_return(tax_return_id, get_current_user("filer", "advisor"), "viewBookkeeping")


def serialize_transaction(transaction: Transaction) -> TransactionResponse:
    return TransactionResponse(
        **dict(transaction.details),
        id=transaction.id,
        business_id=transaction.business_id,
        booking_date=transaction.booking_date,
        included_vat_cents=calculate_included_vat(transaction.details.gross_cents, transaction.vat_treatment),
        sorting=read_sorting(transaction),
        is_for_adjacent_year=transaction.is_for_adjacent_year,
        receipt_id=transaction.receipt_id,
        is_imported=transaction.import_id is not None,
    )


def serialize_saved_transaction(tax_return: TaxReturn, transaction: Transaction) -> SavedTransactionResponse:
    return SavedTransactionResponse(
        transaction=serialize_transaction(transaction), tax_return=serialize_tax_return(tax_return)
    )


def serialize_sorting(tax_return: TaxReturn, sorted_ids: list[UUID]) -> SortingResponse:
    return SortingResponse(
        row_count=len(sorted_ids),
        transaction_ids=sorted_ids if len(sorted_ids) <= MAX_SELECTED_ID_COUNT else None,
        tax_return=serialize_tax_return(tax_return),
    )


@blueprint.get("/businesses/<business_id>/transactions")
@blueprint.input(TransactionQuery, location="query", arg_name="query")
@blueprint.output(TransactionPageResponse)
def list_transactions(tax_return_id: UUID, business_id: str, query: TransactionQuery) -> TransactionPageResponse:
    """Return a page of transactions, newest first."""
    page, cursor = transaction_lists.list_transactions(load_readable_return(tax_return_id), business_id, query)
    return TransactionPageResponse(
        items=[serialize_transaction(transaction) for transaction in page], next_cursor=cursor and str(cursor)
    )


@blueprint.get("/businesses/<business_id>/transactions-csv")
@blueprint.output(FileSchema(), content_type="text/csv")
def download_transactions(tax_return_id: UUID, business_id: str) -> Response:
    tax_return = load_readable_return(tax_return_id)
    data = create_transactions_csv(tax_return, business_id)
    return send_private_file(data, "text/csv", f"Buchungen-{tax_return.year}")


@blueprint.get("/transaction-counts")
@blueprint.output(TransactionCountList)
def count_transactions(tax_return_id: UUID) -> TransactionCountList:
    return TransactionCountList(transaction_lists.count_transactions(load_readable_return(tax_return_id)))


@blueprint.post("/transactions")
@blueprint.input(CreateTransactionRequest, arg_name="body")
@blueprint.output(SavedTransactionResponse, status_code=201)
def create_transaction(tax_return_id: UUID, body: CreateTransactionRequest) -> SavedTransactionResponse:
    """Safe to repeat with the same id."""
    return serialize_saved_transaction(*transactions.create_transaction(tax_return_id, get_current_filer(), body))


@blueprint.get("/transactions/<uuid:transaction_id>")
@blueprint.output(TransactionResponse)
def get_transaction(tax_return_id: UUID, transaction_id: UUID) -> TransactionResponse:
    return serialize_transaction(transactions.get_transaction(load_readable_return(tax_return_id), transaction_id))


@blueprint.put("/transactions/<uuid:transaction_id>")
@blueprint.input(TransactionFields, arg_name="body")
@blueprint.output(SavedTransactionResponse)
def update_transaction(tax_return_id: UUID, transaction_id: UUID, body: TransactionFields) -> SavedTransactionResponse:
    user = get_current_filer()
    return serialize_saved_transaction(*transactions.update_transaction(tax_return_id, user, transaction_id, body))


@blueprint.delete("/transactions/<uuid:transaction_id>")
@blueprint.output(TaxReturnResponse)
def delete_transaction(tax_return_id: UUID, transaction_id: UUID) -> TaxReturnResponse:
    """Safe to repeat."""
    return serialize_tax_return(transactions.delete_transaction(tax_return_id, get_current_filer(), transaction_id))


@blueprint.get("/businesses/<business_id>/counterparties")
@blueprint.input(CounterpartyQuery, location="query", arg_name="query")
@blueprint.output(CounterpartyPageResponse)
def list_counterparties(tax_return_id: UUID, business_id: str, query: CounterpartyQuery) -> CounterpartyPageResponse:
    """Return the next groups of unsorted rows."""
    return counterparty_groups.list_groups(get_tax_return(tax_return_id, get_current_filer()), business_id, query.limit)


@blueprint.post("/businesses/<business_id>/sort")
@blueprint.input(SortGroupRequest, arg_name="body")
@blueprint.output(SortingResponse)
def sort_group(tax_return_id: UUID, business_id: str, body: SortGroupRequest) -> SortingResponse:
    """Sort the unsorted rows of one group. Safe to repeat."""
    return serialize_sorting(*transaction_sorting.sort_group(tax_return_id, get_current_filer(), business_id, body))


@blueprint.post("/businesses/<business_id>/confirm-suggestions")
@blueprint.input(ConfirmSuggestionsRequest, arg_name="body")
@blueprint.output(SortingResponse)
def confirm_suggestions(tax_return_id: UUID, business_id: str, body: ConfirmSuggestionsRequest) -> SortingResponse:
    """Sort each of the groups as suggested. Safe to repeat."""
    user = get_current_filer()
    return serialize_sorting(*transaction_sorting.confirm_suggestions(tax_return_id, user, business_id, body.groups))


@blueprint.post("/businesses/<business_id>/unsort")
@blueprint.input(UnsortRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def unsort_rows(tax_return_id: UUID, business_id: str, body: UnsortRequest) -> TaxReturnResponse:
    """Undo a sorting."""
    return serialize_tax_return(transaction_sorting.unsort_rows(tax_return_id, get_current_filer(), business_id, body))
