from datetime import date

from pydantic import RootModel

from erstatto.tax.camel_model import CamelModel
from erstatto.tax.deadlines import DeadlineKind


class DeadlineResponse(CamelModel):
    year: int
    kind: DeadlineKind
    due_date: date


class DeadlineList(RootModel[list[DeadlineResponse]]):
    pass
