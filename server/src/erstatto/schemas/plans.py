from pydantic import Field, RootModel, StrictBool, StrictInt

from erstatto.pricing.fees import FeeLine
from erstatto.pricing.plans import FeeModel, FilerType, PlanId
from erstatto.tax.camel_model import CamelModel


class SelectPlanRequest(CamelModel):
    plan_id: PlanId
    has_power_of_attorney: StrictBool = Field(False, description="Required to start an advisor plan.")
    expected_fee_cents: StrictInt | None = Field(None, description="Required for a quoted plan.")


class PlanResponse(CamelModel):
    id: PlanId
    filer_type: FilerType
    fee_model: FeeModel
    base_cents: int
    percent: int | None
    min_cents: int | None
    has_advisor: bool
    fee_cents: int
    fee_lines: list[FeeLine]


class PlanList(RootModel[list[PlanResponse]]):
    pass
