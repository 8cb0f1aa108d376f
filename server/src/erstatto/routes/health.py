from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from erstatto.core.database import db
from erstatto.routes.authentication import allow_anonymous
from erstatto.tax.camel_model import CamelModel

blueprint = APIBlueprint("health", __name__)


class HealthResponse(CamelModel):
    status: Literal["ok"]


@blueprint.get("/health")
@allow_anonymous
@blueprint.output(HealthResponse)
def check_health() -> HealthResponse:
    db.session.execute(select(1))
    return HealthResponse(status="ok")
