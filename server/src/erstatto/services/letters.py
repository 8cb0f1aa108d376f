"""Letters to the tax office, which the filer sends. Nothing of them is stored."""

from uuid import UUID

from sqlalchemy import select
from stdnum.de import idnr

from erstatto.core.database import db
from erstatto.core.dependencies import get_current_date
from erstatto.core.errors import ApiError
from erstatto.core.pdf import format_date
from erstatto.core.printable_text import replace_unprintable
from erstatto.elster.tax_numbers import format_tax_number
from erstatto.elster.tax_offices import TaxAccount, resolve_tax_account
from erstatto.interview.evaluation import select_visible_answers
from erstatto.models import Document, TaxReturn
from erstatto.notice.models import CheckedNotice, FigureKey
from erstatto.schemas.letters import Letter, LetterDefaults, LetterReference, LetterRequest
from erstatto.services.filer_names import format_name, join_words, list_address_lines
from erstatto.services.letter_texts import render_letter_text
from erstatto.services.notices import find_notice, require_notice_role
from erstatto.services.return_status import require_filed
from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import Person, PersonRole

# The credit for tax already paid is a decision of its own, which an objection to the assessment does not cover.
CREDITED_TAX_KEYS: tuple[FigureKey, ...] = (
    "withheldWageTax",
    "withheldCapitalTax",
    "withheldSoli",
    "withheldChurchTax",
    "advancePayments",
)


def load_filed_answers(tax_return: TaxReturn, role: PersonRole | None) -> Answers:
    require_filed(tax_return)
    require_notice_role(tax_return, role)
    return select_visible_answers(tax_return.answers, tax_return.year)


def list_signers(answers: Answers, role: PersonRole | None) -> list[Person]:
    """Each spouse of a joint return has to object for themselves, so both sign."""
    persons = [getattr(answers, role)] if role else [answers.taxpayer, answers.spouse]
    return [person for person in persons if person]


def get_letter_defaults(tax_return: TaxReturn, role: PersonRole | None) -> LetterDefaults:
    answers = load_filed_answers(tax_return, role)
    _, *address_lines = list_address_lines(answers)
    sender_lines = [*map(format_name, list_signers(answers, role)), *address_lines]
    account = resolve_tax_account(answers, role or "taxpayer")
    if not isinstance(account, TaxAccount):
        return LetterDefaults(sender_lines=sender_lines, recipient_lines=[], tax_number="")
    office = account.office
    recipient_lines = [f"Finanzamt {office.name}", office.street, join_words(office.postal_code, office.city)]
    return LetterDefaults(
        sender_lines=sender_lines,
        recipient_lines=[line for line in recipient_lines if line],
        tax_number=format_tax_number(account.tax_number) if account.tax_number else "",
    )


def list_enclosures(tax_return: TaxReturn, document_ids: list[UUID]) -> list[str]:
    statement = select(Document).where(Document.tax_return_id == tax_return.id, Document.id.in_(document_ids))
    names_by_id = {document.id: document.name for document in db.session.scalars(statement)}
    if unknown_ids := set(document_ids) - names_by_id.keys():
        raise ApiError(404, "notFound", f"documentIds={unknown_ids.pop()} is no document of this return")
    return [names_by_id[document_id] for document_id in dict.fromkeys(document_ids)]


def list_references(signers: list[Person], tax_number: str) -> list[LetterReference]:
    tax_ids = "\n".join(idnr.format(person.tax_id) for person in signers if person.tax_id)
    references = [
        LetterReference(label="Steuernummer", english_label="Tax number", value=tax_number),
        LetterReference(label="IdNr.", english_label="Tax ID", value=tax_ids),
        LetterReference(label="Datum", english_label="Date", value=format_date(get_current_date())),
    ]
    return [reference for reference in references if reference.value]


def collect_objection_values(
    request: LetterRequest, notice: CheckedNotice | None, signer_names: list[str]
) -> dict[str, object]:
    if notice is None or notice.notice_date is None:
        raise ApiError(409, "noticeDateRequired", "an objection needs a stored notice with noticeDate")
    differences = [
        difference
        for difference in notice.comparison.differences
        if difference.is_objectionable and difference.key not in request.accepted_keys
    ]
    names_by_key: dict[FigureKey, str] = {}
    if len(signer_names) == 2:
        names_by_key |= dict.fromkeys(("grossWage", "workExpenses"), signer_names[0])
        names_by_key |= dict.fromkeys(("spouseGrossWage", "spouseWorkExpenses"), signer_names[1])
    return {
        "differences": differences,
        "names_by_key": names_by_key,
        "has_reduced_loss": any(difference.loss_effect_cents < 0 for difference in differences),
        "disputes_credited_tax": any(difference.key in CREDITED_TAX_KEYS for difference in differences),
        "requests_suspension": request.requests_suspension and notice.refund_cents < 0,
    }


def collect_correction_values(
    request: LetterRequest, notice: CheckedNotice | None, tax_return: TaxReturn
) -> dict[str, object]:
    if not request.text:
        raise ApiError(422, "invalidInput", "kind=correction needs text")
    due_date = notice.objection_due_date if notice else None
    return {
        "raises_tax": request.raises_tax,
        "has_notice": notice is not None or tax_return.assessed_refund_cents is not None,
        "is_period_over": due_date is not None and due_date < get_current_date(),
    }


def collect_receipt_values(request: LetterRequest) -> dict[str, object]:
    if not request.text and not request.document_ids:
        raise ApiError(422, "invalidInput", "kind=receipts needs text or documentIds")
    return {"request_date": request.request_date, "has_enclosures": bool(request.document_ids)}


def create_letter(tax_return: TaxReturn, request: LetterRequest) -> Letter:
    """Characters that the PDF's font lacks are replaced here, so that the preview shows what is printed."""
    signers = list_signers(load_filed_answers(tax_return, request.role), request.role)
    signer_names = [replace_unprintable(format_name(person)) for person in signers]
    notice = find_notice(tax_return, request.role)
    if request.kind == "objection":
        values = collect_objection_values(request, notice, signer_names)
    elif request.kind == "correction":
        values = collect_correction_values(request, notice, tax_return)
    else:
        values = collect_receipt_values(request)
    text = replace_unprintable(request.text)
    values |= {"year": tax_return.year, "notice": notice, "is_joint": len(signers) == 2, "text": text}
    return Letter(
        sender_lines=[*map(replace_unprintable, request.sender_lines)],
        recipient_lines=[*map(replace_unprintable, request.recipient_lines)],
        references=list_references(signers, replace_unprintable(request.tax_number)),
        german=render_letter_text(request.kind, "de", **values),
        english=render_letter_text(request.kind, "en", **values),
        signer_names=signer_names,
        enclosures=[*map(replace_unprintable, list_enclosures(tax_return, request.document_ids))],
    )
