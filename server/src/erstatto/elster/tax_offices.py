"""The office that receives a filing, and the tax number under which it is sent."""

from dataclasses import dataclass

from erstatto.bookkeeping.businesses import ROLES
from erstatto.elster.office_directory import Office, list_states, load_offices
from erstatto.elster.problems import FilingProblem
from erstatto.elster.tax_numbers import parse_tax_number
from erstatto.tax.answers import Answers
from erstatto.tax.answers.household import Address, FederalState, Household, TaxOffice
from erstatto.tax.answers.person import Person, PersonRole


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
    if role == "spouse" and tax_office.has_spouse_tax_number and tax_office.spouse_tax_number:
        return resolve_tax_number(answers, tax_office.spouse_tax_number, "taxOffice.spouseTaxNumber")
    if tax_office.tax_number and tax_office.has_tax_number is not False:
        return resolve_tax_number(answers, tax_office.tax_number, "taxOffice.taxNumber")
    office, answer_path = load_offices().get(tax_office.office_number or ""), "taxOffice.officeNumber"
    return TaxAccount(office, None, answer_path) if office else FilingProblem("taxOfficeUnknown", answer_path)


def list_own_numbers(answers: Answers, role: PersonRole) -> dict[str, str]:
    """Return the tax numbers of role's businesses that have one of their own, by item id."""
    businesses = (getattr(answers, role) or Person()).businesses or {}
    return {item_id: business.tax_number for item_id, business in businesses.items() if business.tax_number}


def resolve_business_account(answers: Answers, role: PersonRole, item_id: str) -> TaxAccount | FilingProblem:
    if text := list_own_numbers(answers, role).get(item_id):
        return resolve_tax_number(answers, text, f"{role}.businesses.{item_id}.taxNumber")
    return resolve_tax_account(answers, role)


def resolve_vat_account(answers: Answers, role: PersonRole) -> TaxAccount | FilingProblem:
    """A person's businesses share one VAT return, which goes under the first number that one of them has."""
    item_id = next(iter(list_own_numbers(answers, role)), None)
    return resolve_business_account(answers, role, item_id) if item_id else resolve_tax_account(answers, role)


def list_number_problems(answers: Answers) -> list[FilingProblem]:
    """Check the numbers that have been entered so far. answers may be incomplete."""
    if not list_candidate_states(answers):
        return []
    accounts = [resolve_tax_account(answers, role) for role in ROLES]
    accounts += [
        resolve_business_account(answers, role, key) for role in ROLES for key in list_own_numbers(answers, role)
    ]
    problems = [account for account in accounts if isinstance(account, FilingProblem)]
    has_office_number = (answers.tax_office or TaxOffice()).office_number is not None
    return [problem for problem in problems if problem.code != "taxOfficeUnknown" or has_office_number]


def find_tax_office(answers: Answers, role: PersonRole = "taxpayer") -> Office | None:
    account = resolve_tax_account(answers, role)
    return account.office if isinstance(account, TaxAccount) else None
