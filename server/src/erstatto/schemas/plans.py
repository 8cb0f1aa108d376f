from pydantic import RootModel

from erstatto.pricing.plans import FeeModel, FilerType, PlanId
from erstatto.tax.camel_model import CamelModel


class SelectPlanRequest(CamelModel):
    plan_id: PlanId


class PlanResponse(CamelModel):
    id: PlanId
    filer_type: FilerType
    fee_model: FeeModel
    base_cents: int
    percent: int | None
    min_cents: int | None
    fee_cents: int


class PlanList(RootModel[list[PlanResponse]]):
    pass
