from uuid import UUID

from pydantic import RootModel

from erstatto.interview.income_items import IncomeItem


class IncomeItemResponse(IncomeItem):
    return_id: UUID


class IncomeItemList(RootModel[list[IncomeItemResponse]]):
    pass
