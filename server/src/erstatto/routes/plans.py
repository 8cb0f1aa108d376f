from uuid import UUID

from apiflask import APIBlueprint

from erstatto.models import TaxReturn
from erstatto.pricing.plans import Plan
from erstatto.routes.authentication import get_current_filer
from erstatto.routes.serialization import serialize_tax_return
from erstatto.schemas.plans import PlanList, PlanResponse, SelectPlanRequest
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.services import plan_choice
from erstatto.services.balance import calculate_plan_fee
from erstatto.services.plan_availability import list_available_plans
from erstatto.services.return_access import get_tax_return

blueprint = APIBlueprint("plans", __name__)


def serialize_plan(tax_return: TaxReturn, plan: Plan) -> PlanResponse:
    fee = calculate_plan_fee(tax_return, plan)
    return PlanResponse(**vars(plan), fee_cents=fee.total_cents, fee_lines=fee.lines)


@blueprint.get("/returns/<uuid:tax_return_id>/plans")
@blueprint.output(PlanList)
def list_plans(tax_return_id: UUID) -> PlanList:
    """List the plans that the return can use, with their fees."""
    tax_return = get_tax_return(tax_return_id, get_current_filer())
    return PlanList([serialize_plan(tax_return, plan) for plan in list_available_plans(tax_return)])


@blueprint.put("/returns/<uuid:tax_return_id>/plan")
@blueprint.input(SelectPlanRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def select_plan(tax_return_id: UUID, body: SelectPlanRequest) -> TaxReturnResponse:
    return serialize_tax_return(plan_choice.select_plan(tax_return_id, get_current_filer(), body))


@blueprint.delete("/returns/<uuid:tax_return_id>/plan")
@blueprint.output(TaxReturnResponse)
def leave_plan(tax_return_id: UUID) -> TaxReturnResponse:
    """Clear the plan. This revokes the power of attorney and ends the advisor's access."""
    return serialize_tax_return(plan_choice.leave_plan(tax_return_id, get_current_filer()))
