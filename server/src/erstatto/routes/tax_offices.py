from apiflask import APIBlueprint

from erstatto.elster.office_directory import search_offices
from erstatto.schemas.filings import OfficeList, OfficeQuery, OfficeResponse

blueprint = APIBlueprint("tax_offices", __name__)


@blueprint.get("/tax-offices")
@blueprint.input(OfficeQuery, location="query", arg_name="query")
@blueprint.output(OfficeList)
def list_tax_offices(query: OfficeQuery) -> OfficeList:
    offices = search_offices(query.search)
    return OfficeList([OfficeResponse.model_validate(office, from_attributes=True) for office in offices])
