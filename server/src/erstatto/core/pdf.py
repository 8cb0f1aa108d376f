"""The page layout that all PDFs share."""

import unicodedata
from datetime import date

from babel.numbers import format_currency
from font_roboto import font_files
from fpdf import FPDF, FontFace

FONT_FAMILY = "Roboto"
NAVY = (16, 41, 63)
GREY = (86, 98, 115)
GOLD = (217, 174, 75)
HAIRLINE_GREY = (200, 206, 214)
FOOTER_HEIGHT_MM = 14


def format_money(amount_cents: int) -> str:
    return format_currency(amount_cents / 100, "EUR", locale="de_DE")


def format_date(value: date) -> str:
    return value.strftime("%d.%m.%Y")


class PdfDocument(FPDF):
    def normalize_text(self, text: str) -> str:
        """The font draws a composed letter better than it places a combining accent."""
        return super().normalize_text(unicodedata.normalize("NFC", text))

    def footer(self) -> None:
        if self.page_no() > 1:
            self.set_y(-FOOTER_HEIGHT_MM)
            with self.use_font_face(FontFace(emphasis="", size_pt=8, color=GREY)):
                self.cell(0, 5, f"{self.title} · Seite {self.page_no()}", align="R")


def create_blank_pdf(title: str) -> FPDF:
    """Return an A4 document with one empty page. The font covers the Latin, Greek and Cyrillic scripts."""
    pdf = PdfDocument(format="A4")
    pdf.add_font(FONT_FAMILY, "", font_files["Roboto"])
    pdf.add_font(FONT_FAMILY, "B", font_files["RobotoBold"])
    pdf.alias_nb_pages("")  # By default, "{nb}" in a user's text becomes the page count.
    pdf.set_title(title)
    pdf.set_lang("de")
    pdf.set_margins(20, 20)
    pdf.set_text_color(NAVY)
    pdf.set_draw_color(HAIRLINE_GREY)
    pdf.add_page()
    return pdf


def write_letterhead(pdf: FPDF) -> None:
    pdf.set_y(12)
    pdf.set_font(FONT_FAMILY, "B", 12)
    pdf.cell(0, 7, "Erstatto", new_x="LMARGIN", new_y="NEXT")
    with pdf.local_context(draw_color=GOLD, line_width=0.7):
        pdf.line(pdf.l_margin, pdf.y, pdf.l_margin + pdf.epw, pdf.y)
    pdf.ln(7)


def create_pdf(title: str) -> FPDF:
    """Return a document that starts with Erstatto's letterhead and title."""
    pdf = create_blank_pdf(title)
    write_letterhead(pdf)
    pdf.set_font(FONT_FAMILY, "B", 20)
    pdf.multi_cell(0, 10, title, align="L", new_x="LMARGIN", new_y="NEXT")
    pdf.set_font(FONT_FAMILY, "", 10)
    pdf.ln(4)
    return pdf
