from erstatto.tax.answers.business import Business, VatAnswers
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.answers.statements import VatSummary
from erstatto.tax.camel_model import CamelModel


class OwnerStatements(CamelModel):
    """The businesses of one spouse by business id. Each holds its statement once it has figures."""

    role: PersonRole
    name: str
    businesses: dict[str, Business]
    vat: VatAnswers
    vat_summary: VatSummary | None


class StatementsResponse(CamelModel):
    year: int
    owners: list[OwnerStatements]
