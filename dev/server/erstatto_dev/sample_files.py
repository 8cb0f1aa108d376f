"""Invented files to upload, for the tests of the server and the app.

Usage: python -m erstatto_dev.sample_files NAME > FILE
"""

import argparse
import sys
from collections.abc import Callable
from dataclasses import replace
from io import BytesIO

from fpdf import FPDF
from PIL import Image

from erstatto.core.file_previews import render_pdf_page
from erstatto_dev.wage_statements.layouts import LAYOUTS
from erstatto_dev.wage_statements.printing import print_statement
from erstatto_dev.wage_statements.samples import create_sample_content, create_sample_pdf, create_sample_photo

SELLER_NAME = "Bürowelt Mustermann"
INVOICE_ROWS = [("Bürostuhl Ergo 3", "289,00"), ("Lieferung", "19,90"), ("Summe EUR", "308,90")]
INVOICE_TERMS = (
    "Vielen Dank für Ihren Einkauf. Der Betrag enthält 19 % Umsatzsteuer und wurde bereits mit Karte bezahlt. "
    "Das Lieferdatum entspricht dem Rechnungsdatum. Bitte bewahren Sie diese Rechnung für die Dauer der "
    "Gewährleistung auf. Die Ware bleibt bis zur vollständigen Bezahlung unser Eigentum. Es gelten unsere "
    "allgemeinen Geschäftsbedingungen, die Sie in jeder Filiale einsehen können."
)


def create_invoice_pdf(page_count: int = 1, user_password: str | None = None) -> bytes:
    """With an empty user_password, the file is encrypted but opens without one."""
    pdf = FPDF(format=(148, 160))
    pdf.set_compression(False)
    if user_password is not None:
        pdf.set_encryption(owner_password="owner", user_password=user_password)
    for page_number in range(1, page_count + 1):
        pdf.add_page()
        pdf.set_font("Helvetica", "B", 22)
        pdf.multi_cell(0, 24, SELLER_NAME, new_x="LMARGIN")
        pdf.set_font("Helvetica", size=14)
        pdf.multi_cell(0, 20, f"Rechnung 2026-0417, Seite {page_number}", new_x="LMARGIN")
        for label, amount in INVOICE_ROWS:
            pdf.cell(90, 14, label, border="B")
            pdf.cell(0, 14, amount, border="B", align="R", new_x="LMARGIN", new_y="NEXT")
        pdf.ln(8)
        pdf.set_font("Helvetica", size=9)
        pdf.multi_cell(0, 5, INVOICE_TERMS)
    return bytes(pdf.output())


def encode_image(image: Image.Image, image_format: str = "JPEG", **options: object) -> bytes:
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def create_receipt_photo(image_format: str = "JPEG", side_pixels: int = 1200) -> bytes:
    page = render_pdf_page(create_invoice_pdf(), 0, side_pixels).convert("RGB")
    return encode_image(page.rotate(3, Image.Resampling.BICUBIC, expand=True, fillcolor="#8a6d4b"), image_format)


def create_statement_pdf(year: int, changed_amounts_cents: dict[str, int]) -> bytes:
    content = create_sample_content(year)
    changed_content = replace(content, amounts_cents=content.amounts_cents | changed_amounts_cents)
    return print_statement(changed_content, LAYOUTS["official"])


SAMPLE_FILES: dict[str, Callable[[], bytes]] = {
    "receipt.jpg": create_receipt_photo,
    "large-receipt.jpg": lambda: create_receipt_photo(side_pixels=4000),
    "invoice.pdf": lambda: create_invoice_pdf(page_count=3),
    "password.pdf": lambda: create_invoice_pdf(user_password="secret"),
    "statement-2026.pdf": lambda: create_sample_pdf(2026),
    "statement-2026.jpg": lambda: create_sample_photo(2026),
    "statement-2025.pdf": lambda: create_sample_pdf(2025),
    # Church tax, a job ticket, and a health contribution that cannot be right.
    "unusual-statement-2026.pdf": lambda: create_statement_pdf(2026, {"6": 656_10, "17": 588_00, "25": 45_500_00}),
}


def write_sample_file() -> None:
    parser = argparse.ArgumentParser(description="Write a sample file to standard output.")
    parser.add_argument("name", choices=SAMPLE_FILES)
    sys.stdout.buffer.write(SAMPLE_FILES[parser.parse_args().name]())


if __name__ == "__main__":
    write_sample_file()
