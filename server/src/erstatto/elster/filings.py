"""Everything that is sent for one return. The tax administration takes each filing on its own."""

from dataclasses import dataclass
from typing import Literal, NamedTuple

from erstatto.bookkeeping.businesses import ROLES, create_business_id
from erstatto.bookkeeping.vat_status import owes_vat_return
from erstatto.elster.e10.context import ReturnContext
from erstatto.elster.e10.income_tax import list_income_tax_forms
from erstatto.elster.e50 import create_vat_forms
from erstatto.elster.e77 import create_statement_forms
from erstatto.elster.envelope import Recipient
from erstatto.elster.nodes import Block
from erstatto.elster.problems import FilingProblem
from erstatto.elster.tax_offices import TaxAccount, resolve_business_account, resolve_tax_account, resolve_vat_account
from erstatto.elster.vorsatz import create_vorsatz
from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.tax_unit import list_tax_units
from erstatto.tax.year_table import YEAR_TABLE

# Spouses who are assessed individually file one income tax return each.
FilingForm = Literal[
    "incomeTax", "taxpayerIncomeTax", "spouseIncomeTax", "statement", "taxpayerVatReturn", "spouseVatReturn"
]
INCOME_TAX_FORMS: dict[PersonRole | None, FilingForm] = {
    None: "incomeTax",
    "taxpayer": "taxpayerIncomeTax",
    "spouse": "spouseIncomeTax",
}
VAT_FORMS: dict[PersonRole, FilingForm] = {"taxpayer": "taxpayerVatReturn", "spouse": "spouseVatReturn"}


class FilingKey(NamedTuple):
    """Unique within a return. Only a statement has a business_id."""

    form: FilingForm
    business_id: str | None = None


@dataclass(frozen=True)
class Filing:
    key: FilingKey
    root: Block
    # The persons A and B.
    roles: list[PersonRole]
    # A problem here is among the problems of root too.
    account: TaxAccount | FilingProblem

    def get_account(self) -> TaxAccount:
        if isinstance(self.account, FilingProblem):
            raise ValueError(f"form={self.key.form} has no account because of code={self.account.code}")
        return self.account

    @property
    def recipient(self) -> Recipient:
        office = self.get_account().office
        return Recipient(office.federal_state, office.number)


def create_root(name: str, forms: list[Block], vorsatz: Block | None) -> Block:
    return Block(name, (*forms, vorsatz) if vorsatz else tuple(forms))


def list_income_tax_filings(answers: Answers, year: int) -> list[Filing]:
    filings = []
    for unit in list_tax_units(answers, YEAR_TABLE[year]):
        context = ReturnContext(answers, unit)
        roles = [income.role for income in context.incomes]
        account = resolve_tax_account(answers, roles[0])
        forms = list_income_tax_forms(context)
        root = create_root("E10", forms, create_vorsatz("E10", answers, roles, account, year))
        filings.append(Filing(FilingKey(INCOME_TAX_FORMS[unit.individual_role]), root, roles, account))
    return filings


def list_business_filings(answers: Answers, role: PersonRole, year: int) -> list[Filing]:
    person = getattr(answers, role) or Person()
    filings = []
    for item_id, business in (person.businesses or {}).items():
        account = resolve_business_account(answers, role, item_id)
        forms = create_statement_forms(business, f"{role}.businesses.{item_id}", role, answers, year)
        root = create_root("E77", forms, create_vorsatz("E77", answers, [role], account, year))
        filings.append(Filing(FilingKey("statement", create_business_id(role, item_id)), root, [role], account))
    if owes_vat_return(person, year):
        account = resolve_vat_account(answers, role)
        forms = create_vat_forms(person, role, answers, year)
        root = create_root("E50", forms, create_vorsatz("E50", answers, [role], account, year))
        filings.append(Filing(FilingKey(VAT_FORMS[role]), root, [role], account))
    return filings


def list_filings(normalized_answers: Answers, year: int) -> list[Filing]:
    """Return one E10 per tax unit, one E77 per business and one E50 per person who owes it, for complete answers."""
    business_filings = [filing for role in ROLES for filing in list_business_filings(normalized_answers, role, year)]
    return list_income_tax_filings(normalized_answers, year) + business_filings
