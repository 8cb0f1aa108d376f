"""A business's income-surplus statement as a PDF, with its asset register and its owner's VAT return."""

from fpdf import FPDF

from erstatto.core.pdf import create_pdf, format_date, format_money
from erstatto.core.pdf_tables import Row, write_heading, write_note, write_table
from erstatto.models import TaxReturn
from erstatto.models.tax_returns import FILED_STATUSES
from erstatto.schemas.statements import OwnerStatements
from erstatto.services.statement_labels import LINE_LABELS, VAT_STATUS_LABELS
from erstatto.tax.answers.business import Business
from erstatto.tax.answers.statements import IncomeSurplusStatement, StatementLine, VatReturn


def describe_line(line: StatementLine) -> Row:
    suffix = f" (nicht abziehbar: {format_money(line.non_deductible_cents)})" if line.non_deductible_cents else ""
    return LINE_LABELS[line.key] + suffix, line.amount_cents


def write_statement(pdf: FPDF, statement: IncomeSurplusStatement) -> None:
    profit_cents = statement.profit_cents or 0
    revenue_total = ("Summe der Betriebseinnahmen", statement.revenue_cents)
    expense_total = ("Summe der Betriebsausgaben", statement.expense_cents)
    profit = ("Verlust" if profit_cents < 0 else "Gewinn", profit_cents)
    transfers: list[Row] = [("Entnahmen", statement.withdrawal_cents), ("Einlagen", statement.contribution_cents)]
    profit_rows: list[Row] = [
        ("Betriebseinnahmen", statement.revenue_cents),
        ("Betriebsausgaben", -(statement.expense_cents or 0)),
    ]
    revenue_rows = [describe_line(line) for line in statement.revenue_lines]
    expense_rows = [describe_line(line) for line in statement.expense_lines]
    write_table(pdf, ("Betriebseinnahmen", ""), (4, 1), revenue_rows, revenue_total)
    write_table(pdf, ("Betriebsausgaben", ""), (4, 1), expense_rows, expense_total)
    write_table(pdf, ("Ermittlung des Gewinns", ""), (4, 1), profit_rows, profit)
    if statement.withdrawal_cents or statement.contribution_cents:
        write_table(pdf, ("Entnahmen und Einlagen", ""), (4, 1), transfers, None)


def write_assets(pdf: FPDF, business: Business, statement: IncomeSurplusStatement) -> None:
    rows: list[Row] = []
    for asset_id, asset in (business.assets or {}).items():
        if values := statement.asset_years.get(asset_id):
            share = f", {asset.business_share_percent} % betrieblich" if asset.business_share_percent < 100 else ""
            life = "sofort" if values.useful_life_year_count == 1 else f"{values.useful_life_year_count} Jahre"
            label = f"{asset.label}\n{format_date(asset.purchase_date)}, {life}{share}"
            amounts = (values.opening_value_cents, values.depreciation_cents, values.disposal_cents)
            rows.append((label, *amounts, values.closing_value_cents))
    if rows:
        write_heading(pdf, "Anlagenverzeichnis")
        headings = ("Anlagegut", "Anfangswert", "Abschreibung", "Abgang", "Restwert")
        write_table(pdf, headings, (5, 2, 2, 2, 2), rows, None)


def list_vat_rows(lines: VatReturn) -> list[Row]:
    rows: list[Row] = [
        ("Umsätze zu 19 %", lines.standard_sales.base_cents, lines.standard_sales.vat_cents),
        ("Umsätze zu 7 %", lines.reduced_sales.base_cents, lines.reduced_sales.vat_cents),
        ("Steuerfreie Umsätze", lines.exempt_sales_cents, None),
        ("Sonstige Leistungen an Unternehmen in der EU", lines.eu_business_sales_cents, None),
        ("Übrige nicht steuerbare Umsätze", lines.non_eu_business_sales_cents, None),
        ("Leistungen aus der EU (§ 13b UStG)", lines.eu_purchases.base_cents, lines.eu_purchases.vat_cents),
        ("Andere Leistungen (§ 13b UStG)", lines.non_eu_purchases.base_cents, lines.non_eu_purchases.vat_cents),
        ("Vorsteuer aus Rechnungen", None, -lines.input_vat_cents),
        ("Vorsteuer aus Leistungen nach § 13b UStG", None, -lines.reverse_charge_input_vat_cents),
    ]
    return [row for row in rows if any(row[1:])]


def write_vat_return(pdf: FPDF, lines: VatReturn) -> None:
    balance_cents = lines.balance_cents or 0
    total = ("Erstattungsanspruch" if balance_cents < 0 else "Abschlusszahlung", None, abs(balance_cents))
    tax_rows = list_vat_rows(lines)
    rows: list[Row] = [
        *tax_rows,
        ("Umsatzsteuer des Jahres", None, lines.annual_vat_cents),
        ("Vorauszahlungssoll", None, -lines.advance_payment_cents),
    ]
    write_heading(pdf, "Umsatzsteuer aller Betriebe")
    write_table(pdf, ("", "Bemessungsgrundlage", "Steuer"), (5, 3, 2), rows, total, bold_indexes=[len(tax_rows)])


def list_header_lines(owner: OwnerStatements, business: Business, tax_return: TaxReturn) -> list[str]:
    kind = "Gewerbebetrieb" if business.kind == "trade" else "Selbständige Arbeit"
    summary = owner.vat_summary
    status = VAT_STATUS_LABELS[summary.reason] if summary and summary.reason and not summary.block_reason else None
    is_filed = tax_return.status in FILED_STATUSES
    lines = [
        " · ".join(filter(None, (owner.name, business.label))),
        " · ".join(filter(None, (kind, "Gewinnermittlung nach § 4 Abs. 3 EStG", status))),
        f"Zeitraum: 1. Januar bis 31. Dezember {tax_return.year}",
        "An das Finanzamt übermittelt" if is_filed else "Entwurf, noch nicht an das Finanzamt übermittelt",
    ]
    return [line for line in lines if line]


def render_statement(
    owner: OwnerStatements, business: Business, statement: IncomeSurplusStatement, tax_return: TaxReturn
) -> bytes:
    pdf = create_pdf(f"Einnahmenüberschussrechnung {tax_return.year}")
    write_note(pdf, "\n".join(list_header_lines(owner, business, tax_return)))
    write_statement(pdf, statement)
    write_assets(pdf, business, statement)
    if owner.vat_summary and owner.vat_summary.vat_return:
        write_vat_return(pdf, owner.vat_summary.vat_return)
    return bytes(pdf.output())
