from uuid import UUID

from apiflask import APIBlueprint

from erstatto.routes.authentication import get_current_filer
from erstatto.routes.rate_limits import limit_password_checks
from erstatto.schemas.data_rights import DeleteAccountRequest, DeletionResponse, DeletionSchedule, DeletionSummary
from erstatto.services import deletion_requests, detached_refunds, return_deletion
from erstatto.services.deletion_schedule import get_schedule
from erstatto.tasks.accounts import send_account_mail
from erstatto.tasks.deletions import settle_detached_refund
from erstatto.tasks.queue import enqueue_task

blueprint = APIBlueprint("deletions", __name__)


@blueprint.get("/me/deletion")
@blueprint.output(DeletionResponse)
def get_deletion() -> DeletionResponse:
    return DeletionResponse(schedule=get_schedule(get_current_filer()))


@blueprint.get("/me/deletion/summary")
@blueprint.output(DeletionSummary)
def summarize_deletion() -> DeletionSummary:
    """Say what deleting the account would erase, refund and keep."""
    return deletion_requests.summarize_deletion(get_current_filer())


@blueprint.post("/me/deletion")
@limit_password_checks
@blueprint.input(DeleteAccountRequest, arg_name="body")
@blueprint.output(DeletionSchedule)
def request_deletion(body: DeleteAccountRequest) -> DeletionSchedule:
    """Safe to repeat: the dates stay those of the first request."""
    schedule, mail = deletion_requests.request_deletion(get_current_filer(), body.password)
    if mail:
        enqueue_task(send_account_mail, mail.id)
    return schedule


@blueprint.delete("/me/deletion")
@blueprint.output({}, status_code=204)
def cancel_deletion() -> str:
    if mail := deletion_requests.cancel_deletion(get_current_filer()):
        enqueue_task(send_account_mail, mail.id)
    return ""


@blueprint.delete("/returns/<uuid:tax_return_id>")
@blueprint.output({}, status_code=204)
def delete_tax_return(tax_return_id: UUID) -> str:
    """Delete a return of which nothing is filed, and refund what was paid for it. Its invoices stay."""
    user = get_current_filer()
    return_deletion.delete_tax_return(tax_return_id, user)
    enqueue_task(settle_detached_refund, *detached_refunds.list_refund_ids(user))
    return ""
