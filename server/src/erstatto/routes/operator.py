from apiflask import APIBlueprint

from erstatto.core.dependencies import get_dependencies
from erstatto.routes.authentication import allow_anonymous
from erstatto.tax.camel_model import CamelModel

blueprint = APIBlueprint("operator", __name__)


class OperatorResponse(CamelModel):
    name: str
    address: str
    vat_id: str
    support_email: str
    # Empty unless the operator has configured them.
    representatives: str
    register_entry: str
    phone: str
    professional_details: str
    privacy_officer: str
    processors: str


@blueprint.get("/operator")
@allow_anonymous
@blueprint.output(OperatorResponse)
def get_operator() -> OperatorResponse:
    """Name the company that runs the service."""
    return OperatorResponse.model_validate(get_dependencies().operator, from_attributes=True)
