from fpdf import FPDF, FontFace

from erstatto.core.pdf import GREY, NAVY, create_pdf, format_date, format_money
from erstatto.models.invoices import Invoice, InvoiceContent, InvoiceKind

# "Gutschrift" is reserved for self-billing (§ 14 (2) UStG).
TITLES: dict[InvoiceKind, str] = {"invoice": "Rechnung", "creditNote": "Rechnungskorrektur"}


def write_block(pdf: FPDF, label: str, lines: list[str]) -> None:
    pdf.set_text_color(GREY)
    pdf.cell(45, 5.5, label)
    pdf.set_text_color(NAVY)
    pdf.multi_cell(0, 5.5, "\n".join(lines), align="L", new_x="LMARGIN", new_y="NEXT")
    pdf.ln(3)


def write_amounts(pdf: FPDF, content: InvoiceContent) -> None:
    with pdf.table(
        col_widths=(4, 1),
        text_align=("LEFT", "RIGHT"),
        borders_layout="HORIZONTAL_LINES",
        line_height=6,
        padding=(2, 0),
    ) as table:
        table.row(["Leistung", "Betrag"])
        table.row([f"{content.description} (netto)", format_money(content.gross_cents - content.vat_cents)])
        table.row([f"Umsatzsteuer {content.vat_percent} %", format_money(content.vat_cents)])
        table.row(["Gesamtbetrag", format_money(content.gross_cents)], style=FontFace(emphasis="BOLD"))


def render_invoice(invoice: Invoice) -> bytes:
    content = invoice.content
    pdf = create_pdf(f"{TITLES[invoice.kind]} {invoice.number}")
    write_block(pdf, "Von", [*content.issuer_lines, f"USt-IdNr. {content.issuer_vat_id}"])
    write_block(pdf, "An", content.recipient_lines)
    write_block(pdf, "Ausgestellt am", [format_date(invoice.issue_date)])
    write_block(pdf, "Leistungsdatum", [content.service_period])
    pdf.ln(6)
    write_amounts(pdf, content)
    pdf.ln(8)
    pdf.multi_cell(0, 5.5, content.payment_note, align="L")
    return bytes(pdf.output())
