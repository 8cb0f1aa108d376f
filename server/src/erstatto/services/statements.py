from erstatto.bookkeeping.businesses import ROLES, create_business_id
from erstatto.core.errors import ApiError
from erstatto.interview.evaluation import select_visible_answers
from erstatto.models import TaxReturn
from erstatto.schemas.statements import OwnerStatements
from erstatto.services.filer_names import format_name
from erstatto.services.statement_pdf import render_statement
from erstatto.tax.answers.business import VatAnswers


def list_owners(tax_return: TaxReturn) -> list[OwnerStatements]:
    """The statements are read from the answers, so those of a filed return stay as they were filed."""
    answers = select_visible_answers(tax_return.answers, tax_return.year)
    return [
        OwnerStatements(
            role=role,
            name=format_name(person),
            businesses={create_business_id(role, key): business for key, business in person.businesses.items()},
            vat=person.vat or VatAnswers(),
            vat_summary=person.vat_summary,
        )
        for role in ROLES
        if (person := getattr(answers, role)) and person.businesses
    ]


def create_statement_pdf(tax_return: TaxReturn, business_id: str) -> bytes:
    for owner in list_owners(tax_return):
        business = owner.businesses.get(business_id)
        if business and business.statement:
            return render_statement(owner, business, business.statement, tax_return)
    raise ApiError(404, "notFound", "no such business, or it has no statement yet")
