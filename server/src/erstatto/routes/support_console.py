from uuid import UUID

from apiflask import APIBlueprint

from erstatto.models import TaxReturn, User
from erstatto.routes.authentication import get_current_user
from erstatto.routes.serialization import serialize_payments, serialize_timeline
from erstatto.schemas.support_console import (
    AdvisorList,
    AdvisorSummary,
    CorrectionRequest,
    OpenCaseList,
    ReassignRequest,
    RefundRequest,
    ResolveFilingRequest,
    SubmissionSummary,
    SupportCase,
    TransferRequest,
)
from erstatto.services import assignments, open_cases, refused_refunds, support_cases
from erstatto.services.plan_availability import get_valid_plan_id
from erstatto.services.return_status import get_next_action
from erstatto.tasks.payments import enqueue_refunds
from erstatto.tasks.submissions import enqueue_submissions

blueprint = APIBlueprint("support_console", __name__, url_prefix="/support")


def get_current_agent() -> User:
    return get_current_user("agent")


def serialize_case(tax_return: TaxReturn) -> SupportCase:
    return SupportCase(
        id=tax_return.id,
        filer_id=tax_return.user_id,
        filer_email=tax_return.user.email,
        year=tax_return.year,
        status=tax_return.status,
        next_action=get_next_action(tax_return),
        problem=open_cases.find_problem(tax_return.id),
        plan_id=get_valid_plan_id(tax_return),
        queue_state=tax_return.queue_state,
        advisor_id=tax_return.advisor_id,
        advisor_name=tax_return.advisor and tax_return.advisor.name,
        payments=serialize_payments(tax_return),
        submissions=[SubmissionSummary.model_validate(row, from_attributes=True) for row in tax_return.submissions],
        timeline=serialize_timeline(tax_return),
    )


@blueprint.get("/open-cases")
@blueprint.output(OpenCaseList)
def list_open_cases() -> OpenCaseList:
    """List the returns whose filing is unconfirmed or delayed or that wait for an advisor, and the refused refunds."""
    get_current_agent()
    return OpenCaseList([*open_cases.list_open_cases(), *refused_refunds.list_refused_refunds()])


@blueprint.get("/advisors")
@blueprint.output(AdvisorList)
def list_advisors() -> AdvisorList:
    get_current_agent()
    rows = assignments.list_advisors_by_load()
    return AdvisorList([AdvisorSummary(id=user.id, name=user.name, open_return_count=count) for user, count in rows])


@blueprint.get("/returns/<uuid:tax_return_id>")
@blueprint.output(SupportCase)
def get_case(tax_return_id: UUID) -> SupportCase:
    return serialize_case(support_cases.get_case(tax_return_id, get_current_agent()))


@blueprint.post("/returns/<uuid:tax_return_id>/refunds")
@blueprint.input(RefundRequest, arg_name="body")
@blueprint.output(SupportCase)
def refund_payment(tax_return_id: UUID, body: RefundRequest) -> SupportCase:
    tax_return = support_cases.refund_payment(tax_return_id, get_current_agent(), body)
    enqueue_refunds(tax_return)
    return serialize_case(tax_return)


@blueprint.put("/returns/<uuid:tax_return_id>/advisor")
@blueprint.input(ReassignRequest, arg_name="body")
@blueprint.output(SupportCase)
def reassign_return(tax_return_id: UUID, body: ReassignRequest) -> SupportCase:
    return serialize_case(support_cases.reassign_return(tax_return_id, get_current_agent(), body))


@blueprint.post("/returns/<uuid:tax_return_id>/filing-outcome")
@blueprint.input(ResolveFilingRequest, arg_name="body")
@blueprint.output(SupportCase)
def resolve_filing(tax_return_id: UUID, body: ResolveFilingRequest) -> SupportCase:
    """Record what the tax administration says about a submission whose outcome is unknown."""
    tax_return = support_cases.resolve_filing(tax_return_id, get_current_agent(), body)
    enqueue_submissions(tax_return)
    return serialize_case(tax_return)


@blueprint.post("/returns/<uuid:tax_return_id>/correction-permission")
@blueprint.input(CorrectionRequest, arg_name="body")
@blueprint.output(SupportCase)
def allow_correction(tax_return_id: UUID, body: CorrectionRequest) -> SupportCase:
    """Let the filer of a partly rejected return send a changed version of each accepted form."""
    return serialize_case(support_cases.allow_correction(tax_return_id, get_current_agent(), body.reason))


@blueprint.post("/refused-refunds/<uuid:refund_id>/transfer")
@blueprint.input(TransferRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def record_transfer(refund_id: UUID, body: TransferRequest) -> str:
    """Record that a refund which the provider refused has been paid by bank transfer."""
    refused_refunds.record_transfer(refund_id, get_current_agent(), body.reference)
    return ""
