from typing import get_args

from apiflask import APIBlueprint

from erstatto.core.dependencies import get_current_date
from erstatto.routes.authentication import get_current_session
from erstatto.schemas.deadlines import DeadlineList, DeadlineResponse
from erstatto.services.tax_returns import list_return_years
from erstatto.tax.deadlines import DeadlineKind, calculate_due_date, list_open_years

blueprint = APIBlueprint("deadlines", __name__)


@blueprint.get("/deadlines")
@blueprint.output(DeadlineList)
def list_deadlines() -> DeadlineList:
    """List the deadlines of the years for which a return can be created, and of the user's older returns."""
    years = {*list_open_years(get_current_date()), *list_return_years(get_current_session().user)}
    return DeadlineList(
        [
            DeadlineResponse(year=year, kind=kind, due_date=calculate_due_date(year, kind))
            for year in sorted(years)
            for kind in get_args(DeadlineKind)
        ]
    )
