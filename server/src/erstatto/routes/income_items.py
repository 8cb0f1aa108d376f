from uuid import UUID

from apiflask import APIBlueprint

from erstatto.interview.income_items import list_income_items
from erstatto.routes.authentication import get_current_filer
from erstatto.schemas.income_items import IncomeItemList, IncomeItemResponse
from erstatto.services import return_access
from erstatto.services.filing_data import normalize_return_answers
from erstatto.tax.year_table import YEAR_TABLE

blueprint = APIBlueprint("income_items", __name__)


@blueprint.get("/returns/<uuid:tax_return_id>/income-items")
@blueprint.output(IncomeItemList)
def get_income_items(tax_return_id: UUID) -> IncomeItemList:
    """The items are derived from the visible answers. Change them with PUT /returns/{tax_return_id}/answers."""
    tax_return = return_access.get_tax_return(tax_return_id, get_current_filer())
    items = list_income_items(normalize_return_answers(tax_return), YEAR_TABLE[tax_return.year])
    return IncomeItemList([IncomeItemResponse(**dict(item), return_id=tax_return.id) for item in items])
