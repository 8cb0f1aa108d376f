from typing import get_args

from apiflask import APIBlueprint

from erstatto.core.dependencies import get_current_date
from erstatto.schemas.deadlines import DeadlineList, DeadlineResponse
from erstatto.tax.deadlines import DeadlineKind, calculate_due_date, list_open_years

blueprint = APIBlueprint("deadlines", __name__)


@blueprint.get("/deadlines")
@blueprint.output(DeadlineList)
def list_deadlines() -> DeadlineList:
    """List the deadlines of the years for which a return can be created."""
    return DeadlineList(
        [
            DeadlineResponse(year=year, kind=kind, due_date=calculate_due_date(year, kind))
            for year in list_open_years(get_current_date())
            for kind in get_args(DeadlineKind)
        ]
    )
