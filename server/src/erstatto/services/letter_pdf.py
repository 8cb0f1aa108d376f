"""A letter in form B of DIN 5008, which fits a window envelope. Lengths are millimetres."""

from typing import cast

from fpdf import FPDF

from erstatto.core.pdf import FONT_FAMILY, GREY, create_blank_pdf
from erstatto.schemas.letters import Letter, LetterText

BLACK = (0, 0, 0)
LEFT_MARGIN = 25
RIGHT_MARGIN = 20
LINE_HEIGHT = 5
ADDRESS_WIDTH = 80
# The return address ends where the recipient's lines begin.
RECIPIENT_TOP = 62.7
REFERENCE_LEFT = 125
REFERENCE_TOP = 50
SUBJECT_TOP = 98.5
# The two folds and the hole punch.
MARK_POSITIONS = (105, 148.5, 210)
SIGNATURE_HEIGHT = 15
SIGNATURE_GAP = 10


def write_text(pdf: FPDF, text: str, width: float = 0) -> None:
    pdf.multi_cell(width, LINE_HEIGHT, text, align="L", new_x="LEFT", new_y="NEXT")


def write_addresses(pdf: FPDF, letter: Letter) -> None:
    pdf.set_xy(LEFT_MARGIN, 14)
    write_text(pdf, "\n".join(letter.sender_lines), REFERENCE_LEFT - LEFT_MARGIN)
    top = max(RECIPIENT_TOP, pdf.y + 2 * LINE_HEIGHT)
    with pdf.local_context(font_size_pt=6, text_color=GREY):
        return_address = " · ".join(letter.sender_lines)
        if pdf.get_string_width(return_address) <= ADDRESS_WIDTH:
            pdf.text(LEFT_MARGIN, top - 2, return_address)
    pdf.set_xy(LEFT_MARGIN, top)
    write_text(pdf, "\n".join(letter.recipient_lines), ADDRESS_WIDTH)


def write_references(pdf: FPDF, letter: Letter) -> None:
    pdf.set_y(REFERENCE_TOP)
    for reference in letter.references:
        pdf.set_x(REFERENCE_LEFT)
        with pdf.local_context(font_size_pt=9, text_color=GREY):
            pdf.cell(26, LINE_HEIGHT, reference.label)
        write_text(pdf, reference.value)


def write_body(pdf: FPDF, text: LetterText) -> None:
    """The last paragraph stays on the page of the signatures."""
    main_text, _, last_paragraph = text.body.rpartition("\n\n")
    write_text(pdf, main_text)
    pdf.ln(LINE_HEIGHT)
    ending = f"{last_paragraph}\n\n{text.closing}"
    ending_height = pdf.multi_cell(0, LINE_HEIGHT, ending, align="L", dry_run=True, output="HEIGHT")
    if pdf.will_page_break(cast(float, ending_height) + SIGNATURE_HEIGHT + 2 * LINE_HEIGHT):
        pdf.add_page()
    write_text(pdf, ending)


def write_signatures(pdf: FPDF, letter: Letter) -> None:
    width = (pdf.epw - SIGNATURE_GAP) / 2
    top = bottom = pdf.y + SIGNATURE_HEIGHT
    for index, name in enumerate(letter.signer_names):
        left = LEFT_MARGIN + index * (width + SIGNATURE_GAP)
        pdf.line(left, top, left + width, top)
        pdf.set_xy(left, top + 1)
        write_text(pdf, name, width)
        bottom = max(bottom, pdf.y)
    pdf.set_y(bottom + 2 * LINE_HEIGHT)


def write_enclosures(pdf: FPDF, names: list[str]) -> None:
    if pdf.will_page_break(2 * LINE_HEIGHT):
        pdf.add_page()
    with pdf.local_context(font_style="B"):
        write_text(pdf, "Anlage" if len(names) == 1 else "Anlagen")
    write_text(pdf, "\n".join(f"{number}. {name}" for number, name in enumerate(names, start=1)))


def render_letter(letter: Letter) -> bytes:
    pdf = create_blank_pdf(letter.german.subject)
    pdf.set_margins(LEFT_MARGIN, 20, RIGHT_MARGIN)
    pdf.c_margin = 0
    pdf.set_font(FONT_FAMILY, "", 11)
    pdf.set_text_color(BLACK)
    pdf.set_draw_color(GREY)
    for position in MARK_POSITIONS:
        pdf.line(4, position, 9, position)

    write_addresses(pdf, letter)
    address_bottom = pdf.y
    write_references(pdf, letter)
    pdf.set_y(max(SUBJECT_TOP, address_bottom + 2 * LINE_HEIGHT))
    with pdf.local_context(font_style="B"):
        write_text(pdf, letter.german.subject)
    pdf.ln(2 * LINE_HEIGHT)
    write_body(pdf, letter.german)
    write_signatures(pdf, letter)
    if letter.enclosures:
        write_enclosures(pdf, letter.enclosures)
    return bytes(pdf.output())
