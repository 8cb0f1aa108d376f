"""Writes each business's statement and each owner's VAT summary into the answers."""

from erstatto.bookkeeping.businesses import ROLES, create_business_id
from erstatto.bookkeeping.statement import calculate_statement
from erstatto.bookkeeping.sums import BookingSum, TransactionSums
from erstatto.bookkeeping.typed_totals import has_typed_totals, list_typed_sums
from erstatto.bookkeeping.vat_status import summarize_vat
from erstatto.interview.evaluation import select_visible_answers
from erstatto.tax import statutory_values as law
from erstatto.tax.answers import Answers
from erstatto.tax.answers.business import Business, VatAnswers
from erstatto.tax.answers.person import Person, PersonRole
from erstatto.tax.answers.statements import IncomeSurplusStatement, VatSummary


def select_sums(business: Business, transaction_sums: list[BookingSum], vat: VatAnswers) -> list[BookingSum]:
    """Return the one source that record_keeping names, so that no amount counts twice. Empty while it has no data."""
    if business.record_keeping == "transactions":
        return transaction_sums
    if business.record_keeping == "totals" and has_typed_totals(business, vat.charges_vat):
        return list_typed_sums(business, vat.charges_vat)
    return []


def calculate_statements(
    person: Person, sums_by_item_id: dict[str, list[BookingSum]], year: int
) -> dict[str, IncomeSurplusStatement]:
    """The businesses take the home office days first, since a job has the employee allowance without them."""
    statements = {}
    remaining_day_count = law.HOME_OFFICE_MAXIMUM_DAY_COUNT
    for item_id, business in (person.businesses or {}).items():
        if sums := sums_by_item_id[item_id]:
            day_count = min(business.home_office_day_count or 0, remaining_day_count)
            remaining_day_count -= day_count
            statements[item_id] = calculate_statement(business, sums, person.vat or VatAnswers(), day_count, year)
    return statements


def calculate_vat_summary(person: Person, sums_by_item_id: dict[str, list[BookingSum]], year: int) -> VatSummary | None:
    """There is a return only once every business has its figures. A block needs no figures."""
    vat = person.vat or VatAnswers()
    if vat.status in (None, "vatStatusChange"):
        return None
    summary = summarize_vat([total for sums in sums_by_item_id.values() for total in sums], vat, year)
    has_figures = bool(sums_by_item_id) and all(sums_by_item_id.values())
    return summary if has_figures or summary.block_reason else None


def derive_person(
    person: Person, visible_person: Person, role: PersonRole, transaction_sums: TransactionSums, year: int
) -> Person:
    sums_by_item_id = {
        item_id: select_sums(
            business,
            transaction_sums.sums_by_business_id.get(create_business_id(role, item_id), []),
            visible_person.vat or VatAnswers(),
        )
        for item_id, business in (visible_person.businesses or {}).items()
    }
    statements = calculate_statements(visible_person, sums_by_item_id, year)
    businesses = person.businesses and {
        item_id: business.model_copy(update={"statement": statements.get(item_id)})
        for item_id, business in person.businesses.items()
    }
    vat_summary = calculate_vat_summary(visible_person, sums_by_item_id, year)
    return person.model_copy(update={"businesses": businesses, "vat_summary": vat_summary})


def derive_persons(answers: Answers, transaction_sums: TransactionSums, year: int) -> Answers:
    visible_answers = select_visible_answers(answers, year)
    return answers.model_copy(
        update={
            role: derive_person(person, getattr(visible_answers, role), role, transaction_sums, year)
            for role in ROLES
            if (person := getattr(answers, role))
        }
    )


def derive_statements(answers: Answers, transaction_sums: TransactionSums, year: int) -> Answers:
    """Return answers with all derived parts replaced, whatever they held. A hidden business gets no statement."""
    persons = [getattr(answers, role) or Person() for role in ROLES]
    if not any(person.businesses or person.vat or person.vat_summary for person in persons):
        return answers
    derived_answers = derive_persons(answers, transaction_sums, year)
    if derived_answers == answers:
        return answers
    # The derived VAT decides whether a small business is asked for advance payments, so a second pass applies them.
    return derive_persons(derived_answers, transaction_sums, year)
