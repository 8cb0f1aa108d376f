"""A filed return as a PDF, from what was stored when it was sent."""

from fpdf import FPDF

from erstatto.bookkeeping.businesses import index_businesses
from erstatto.core.clock import convert_to_tax_date
from erstatto.core.pdf import create_pdf, format_date, format_money
from erstatto.core.pdf_tables import Row, keep_together, write_heading, write_note, write_table
from erstatto.elster.contents import ContentField, ContentForm, FilingContents
from erstatto.models import Submission, TaxReturn
from erstatto.notice.figures import select_details
from erstatto.services.filer_names import format_name, list_address_lines
from erstatto.services.return_labels import FORM_LABELS, LINE_LABELS, PAYMENT_LABEL
from erstatto.services.return_status import require_filed
from erstatto.services.submission_states import get_receipt_number, list_accepted_submissions
from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.explanation import Estimate, EstimateLine
from erstatto.tax.lines import list_lines

# The height of a form's title, in rows.
TITLE_ROW_COUNT = 2


def get_person_name(answers: Answers, role: PersonRole) -> str:
    return format_name(getattr(answers, role))


def describe_subject(answers: Answers, submission: Submission) -> str:
    """Return the business or the persons that submission is about."""
    if submission.business_id:
        # A correction can remove a business whose statement was accepted.
        business = index_businesses(answers).get(submission.business_id)
        return (business.label if business else None) or ""
    if submission.contents:
        return " und ".join(submission.contents.person_names)
    return get_person_name(answers, "spouse" if submission.form == "spouseIncomeTax" else "taxpayer")


def describe_recipient(contents: FilingContents) -> str:
    number = f"Steuernummer {contents.tax_number}" if contents.tax_number else "noch ohne Steuernummer"
    return f"Finanzamt {contents.office_name}, {number}"


def write_receipts(pdf: FPDF, tax_return: TaxReturn, submissions: list[Submission]) -> None:
    rows: list[Row] = []
    for submission in submissions:
        subject = describe_subject(tax_return.answers, submission)
        sent_at = convert_to_tax_date(submission.sent_at or submission.created_at)
        receipt_number = get_receipt_number(tax_return, submission)
        rows.append((f"{FORM_LABELS[submission.form]}\n{subject}", format_date(sent_at), receipt_number))
    write_table(pdf, ("Erklärung", "Gesendet", "Übermittlungsnummer"), (30, 11, 34), rows, None)


def describe_line(line: EstimateLine) -> list[str]:
    if line.key == "result" and line.amount_cents < 0:
        return [PAYMENT_LABEL, "", format_money(-line.amount_cents)]
    return [LINE_LABELS[line.key], line.statute or "", format_money(line.amount_cents)]


def write_calculation(pdf: FPDF, heading: str, lines: list[EstimateLine]) -> None:
    total_indexes = {index for index, line in enumerate(lines) if line.statute is None}
    write_table(pdf, (heading,), (8, 5, 3), [describe_line(line) for line in lines], None, total_indexes)


def write_estimate(pdf: FPDF, answers: Answers, estimate: Estimate) -> None:
    write_heading(pdf, "Berechnung")
    write_note(pdf, "Die Berechnung wurde nicht übermittelt. Verbindlich ist der Steuerbescheid.")
    if not estimate.individual_results_cents:
        write_calculation(pdf, "Einkommensteuer", estimate.lines)
    for index, role in enumerate(estimate.individual_results_cents):
        lines = list_lines(select_details(estimate, role))
        if index > 0:
            keep_together(pdf, len(lines))
        write_calculation(pdf, get_person_name(answers, role), lines)


def describe_field(field: ContentField) -> Row:
    if field.amount_cents is not None:
        return field.caption.de, field.amount_cents
    if field.typed_text:
        return field.caption.de, f"{field.typed_text}\n(übermittelt als {field.text})"
    return field.caption.de, field.option.de if field.option else field.text


def write_form(pdf: FPDF, form: ContentForm) -> None:
    keep_together(pdf, len(form.sections[0].fields) + TITLE_ROW_COUNT)
    write_heading(pdf, " · ".join(filter(None, (form.title.de, form.person_name))))
    for index, section in enumerate(form.sections):
        if index > 0:
            keep_together(pdf, len(section.fields))
        heading = " · ".join(filter(None, (section.heading.de if section.heading else None, section.person_name)))
        headings = (heading,) if heading else ()
        write_table(pdf, headings, (3, 2), [describe_field(field) for field in section.fields], None)


def write_filing(pdf: FPDF, tax_return: TaxReturn, submission: Submission, contents: FilingContents) -> None:
    pdf.add_page()
    write_heading(pdf, f"{FORM_LABELS[submission.form]} {tax_return.year}", size_pt=17)
    lines = (describe_subject(tax_return.answers, submission), describe_recipient(contents))
    write_note(pdf, "\n".join((*lines, f"Übermittlungsnummer (Transferticket) {submission.receipt_number}")))
    for form in contents.forms:
        write_form(pdf, form)


def render_return_pdf(tax_return: TaxReturn) -> bytes:
    """Raise ApiError unless the return is filed."""
    require_filed(tax_return)
    answers, submissions = tax_return.answers, list_accepted_submissions(tax_return)
    is_married = answers.household is not None and answers.household.marital_status == "married"
    roles: list[PersonRole] = ["taxpayer", "spouse"] if is_married else ["taxpayer"]
    names = " und ".join(get_person_name(answers, role) for role in roles)

    pdf = create_pdf(f"Steuererklärung {tax_return.year}")
    write_heading(pdf, names)
    write_note(pdf, ", ".join(list_address_lines(answers)[1:]))
    write_receipts(pdf, tax_return, submissions)
    if tax_return.summary.estimate:
        write_estimate(pdf, answers, tax_return.summary.estimate)
    for submission in submissions:
        if submission.contents:
            write_filing(pdf, tax_return, submission, submission.contents)
    return bytes(pdf.output())
