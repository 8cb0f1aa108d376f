"""Headings, notes and tables of a PDF."""

from collections.abc import Container, Sequence

from fpdf import FPDF, FontFace

from erstatto.core.pdf import FONT_FAMILY, GREY, NAVY, format_money

BOLD = FontFace(emphasis="BOLD")
HEADING = FontFace(emphasis="BOLD", color=GREY, size_pt=8)
# A heading stays with the first rows of its table.
MIN_SECTION_HEIGHT_MM = 35
ROW_HEIGHT_MM = 7
MAX_UNBROKEN_ROW_COUNT = 16

Row = Sequence[str | int | None]


def format_cell(value: str | int | None) -> str:
    return format_money(value) if isinstance(value, int) else value or ""


def keep_together(pdf: FPDF, row_count: int) -> None:
    """Start a new page unless a table's heading and its first MAX_UNBROKEN_ROW_COUNT rows fit."""
    if pdf.will_page_break((min(row_count, MAX_UNBROKEN_ROW_COUNT) + 1) * ROW_HEIGHT_MM):
        pdf.add_page()


def write_table(
    pdf: FPDF,
    headings: Sequence[str],
    widths: Sequence[int],
    rows: Sequence[Row],
    total: Row | None,
    bold_indexes: Container[int] = (),
) -> None:
    """The first column is text. An integer is an amount in cents. The headings repeat after a page break."""
    if pdf.will_page_break(MIN_SECTION_HEIGHT_MM):
        pdf.add_page()
    alignments = ("LEFT", *["RIGHT"] * (len(widths) - 1))
    with pdf.table(
        col_widths=widths,
        text_align=alignments,
        borders_layout="HORIZONTAL_LINES",
        first_row_as_headings=bool(headings),
        headings_style=HEADING,
        line_height=5,
        padding=(1, 0, 1, 0),
    ) as table:
        if headings:
            heading_row = table.row()
            for heading in headings:
                heading_row.cell(heading.upper(), colspan=len(widths) // len(headings))
        for index, row in enumerate(rows):
            table.row([format_cell(value) for value in row], style=BOLD if index in bold_indexes else None)
        if total:
            table.row([format_cell(value) for value in total], style=BOLD)
    pdf.ln(7)


def write_heading(pdf: FPDF, text: str, size_pt: int = 13) -> None:
    if pdf.will_page_break(MIN_SECTION_HEIGHT_MM + 10):
        pdf.add_page()
    pdf.set_font(FONT_FAMILY, "B", size_pt)
    pdf.multi_cell(0, 9, text, align="L", new_x="LMARGIN", new_y="NEXT")
    pdf.set_font(FONT_FAMILY, "", 10)


def write_note(pdf: FPDF, text: str) -> None:
    pdf.set_text_color(GREY)
    pdf.multi_cell(0, 5, text, align="L", new_x="LMARGIN", new_y="NEXT")
    pdf.set_text_color(NAVY)
    pdf.ln(5)
