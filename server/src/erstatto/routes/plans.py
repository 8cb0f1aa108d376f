from uuid import UUID

from apiflask import APIBlueprint

from erstatto.routes.authentication import get_current_filer
from erstatto.routes.serialization import serialize_tax_return
from erstatto.schemas.plans import PlanList, PlanResponse, SelectPlanRequest
from erstatto.schemas.tax_returns import TaxReturnResponse
from erstatto.services import tax_returns
from erstatto.services.return_access import get_tax_return
from erstatto.services.return_status import calculate_plan_fee, list_available_plans

blueprint = APIBlueprint("plans", __name__)


@blueprint.get("/returns/<uuid:tax_return_id>/plans")
@blueprint.output(PlanList)
def list_plans(tax_return_id: UUID) -> PlanList:
    tax_return = get_tax_return(tax_return_id, get_current_filer())
    return PlanList(
        [
            PlanResponse(
                id=plan.id,
                filer_type=plan.filer_type,
                fee_model=plan.fee_model,
                base_cents=plan.base_cents,
                percent=plan.percent,
                min_cents=plan.min_cents,
                fee_cents=calculate_plan_fee(tax_return, plan),
            )
            for plan in list_available_plans(tax_return)
        ]
    )


@blueprint.put("/returns/<uuid:tax_return_id>/plan")
@blueprint.input(SelectPlanRequest, arg_name="body")
@blueprint.output(TaxReturnResponse)
def select_plan(tax_return_id: UUID, body: SelectPlanRequest) -> TaxReturnResponse:
    return serialize_tax_return(tax_returns.select_plan(tax_return_id, get_current_filer(), body.plan_id))
