from uuid import UUID

from apiflask import APIBlueprint
from pydantic import RootModel

from erstatto.interview.income_items import IncomeItem, list_income_items
from erstatto.routes.authentication import get_current_filer
from erstatto.services import filing_previews, return_access
from erstatto.tax.year_table import YEAR_TABLE

blueprint = APIBlueprint("income_items", __name__)


class IncomeItemResponse(IncomeItem):
    return_id: UUID


class IncomeItemList(RootModel[list[IncomeItemResponse]]):
    pass


@blueprint.get("/returns/<uuid:tax_return_id>/income-items")
@blueprint.output(IncomeItemList)
def get_income_items(tax_return_id: UUID) -> IncomeItemList:
    """The items are derived from the visible answers. Change them with PUT /returns/{tax_return_id}/answers."""
    tax_return = return_access.get_tax_return(tax_return_id, get_current_filer())
    items = list_income_items(filing_previews.normalize_return_answers(tax_return), YEAR_TABLE[tax_return.year])
    return IncomeItemList([IncomeItemResponse(**dict(item), return_id=tax_return.id) for item in items])
