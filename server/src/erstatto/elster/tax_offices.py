"""The office that receives a filing, and the tax number under which it is sent."""

from dataclasses import dataclass

from erstatto.elster.office_directory import Office, list_states, load_offices
from erstatto.elster.problems import FilingProblem
from erstatto.elster.tax_numbers import parse_tax_number
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Address, FederalState, Household, TaxOffice
from erstatto.tax.answers.person import PersonRole


@dataclass(frozen=True)
class TaxAccount:
    office: Office
    # The 13-digit form. A first-time filer has none.
    tax_number: str | None
    answer_path: str


def list_candidate_states(answers: Answers) -> list[FederalState]:
    """A printed tax number does not name its state. It is that of today's address, or that of the tax year."""
    year_state = (answers.household or Household()).federal_state
    current_states = list_states((answers.address or Address()).postal_code or "")
    return [*current_states, year_state] if year_state else current_states


def resolve_tax_number(answers: Answers, text: str, answer_path: str) -> TaxAccount | FilingProblem:
    numbers = [number for state in list_candidate_states(answers) if (number := parse_tax_number(text, state))]
    for number in numbers:
        if office := load_offices().get(number[:4]):
            return TaxAccount(office, number, answer_path)
    return FilingProblem("taxNumberOfficeUnknown" if numbers else "taxNumberInvalid", answer_path)


def resolve_tax_account(answers: Answers, role: PersonRole = "taxpayer") -> TaxAccount | FilingProblem:
    """Return the account of role's income tax. answers are without hidden ones."""
    tax_office = answers.tax_office or TaxOffice()
    if tax_office.tax_number and tax_office.has_tax_number is not False:
        return resolve_tax_number(answers, tax_office.tax_number, "taxOffice.taxNumber")
    office, answer_path = load_offices().get(tax_office.office_number or ""), "taxOffice.officeNumber"
    return TaxAccount(office, None, answer_path) if office else FilingProblem("taxOfficeUnknown", answer_path)


def find_tax_office(answers: Answers, role: PersonRole = "taxpayer") -> Office | None:
    account = resolve_tax_account(answers, role)
    return account.office if isinstance(account, TaxAccount) else None
