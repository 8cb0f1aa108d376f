"""Turns the pages of a PDF into positioned words, or into images for OCR."""

import ctypes
import math
import sys
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace
from typing import NamedTuple

import cv2
import numpy as np
import pypdfium2
import pypdfium2.raw as pdfium

from erstatto.wage_statement.images import MAX_SIDE_PIXELS, MIN_SIDE_PIXELS, GrayImage
from erstatto.wage_statement.pdf import open_pdf
from erstatto.wage_statement.words import Word, join_words

MAX_PAGE_COUNT = 100
# A statement has about 4,000 characters, and up to three times as many with leaders and padding.
MAX_CHARACTER_COUNT = 30_000
CAPITAL_HEIGHT_PER_FONT_SIZE = 0.72
MAX_LETTER_GAP = 0.25
MIN_SCAN_AREA_SHARE = 0.25
COMMON_WORDS = {"der", "die", "das", "und", "für", "von", "the", "and"}


@dataclass(frozen=True)
class TextPage:
    words: list[Word]
    needs_ocr: bool = False
    is_exact: bool = True

    def transcribe(self, phrases: Sequence[Sequence[Word]], is_numeric: bool = False) -> list[list[str]]:
        return [[join_words(phrase)] for phrase in phrases]


class Character(NamedTuple):
    word: Word
    quarter_turn_count: int


def read_character(text_page: pypdfium2.PdfTextPage, index: int) -> Character:
    """Return the character in coordinates in which its own writing direction is horizontal."""
    matrix = pdfium.FS_MATRIX()
    pdfium.FPDFText_GetMatrix(text_page, index, matrix)
    origin_x, origin_y = ctypes.c_double(), ctypes.c_double()
    pdfium.FPDFText_GetCharOrigin(text_page, index, origin_x, origin_y)
    font_size = pdfium.FPDFText_GetFontSize(text_page, index)
    left, bottom, right, top = text_page.get_charbox(index, loose=True)

    quarter_turn_count = round(math.atan2(matrix.b * font_size, matrix.a * font_size) / (math.pi / 2)) % 4
    rotation = (-1j) ** quarter_turn_count
    start, end = sorted((corner * rotation).real for corner in (complex(left, bottom), complex(right, top)))
    baseline = -(complex(origin_x.value, origin_y.value) * rotation).imag
    height = max(CAPITAL_HEIGHT_PER_FONT_SIZE * abs(font_size) * math.hypot(matrix.c, matrix.d), 0.01)

    code_point = pdfium.FPDFText_GetUnicode(text_page, index)
    text = "-" if pdfium.FPDFText_IsHyphen(text_page, index) else chr(min(code_point, sys.maxunicode))
    return Character(Word(text, start, end, baseline - height / 2, height), quarter_turn_count)


def merge_characters(characters: Sequence[Word]) -> list[Word]:
    """Join by position, since programs draw text in any order. Bold type may be drawn twice with an offset."""
    words: list[Word] = []
    previous = None
    for character in sorted(characters, key=lambda character: (round(character.center_y, 1), character.left)):
        if previous and abs(character.center_y - previous.center_y) < 0.1:
            if character.text == previous.text and character.left - previous.left < 0.15 * character.height:
                continue
            if character.left - previous.right < MAX_LETTER_GAP * character.height:
                words[-1] = replace(words[-1], text=words[-1].text + character.text, right=character.right)
                previous = character
                continue
        words.append(character)
        previous = character
    return words


def extract_words(page: pypdfium2.PdfPage) -> list[Word]:
    """Return the words in the page's main writing direction, which leaves out text along the margin."""
    text_page = page.get_textpage()
    if text_page.count_chars() > MAX_CHARACTER_COUNT:
        return []
    characters = [read_character(text_page, index) for index in range(text_page.count_chars())]
    characters = [c for c in characters if c.word.text.isprintable() and not c.word.text.isspace()]
    if not characters:
        return []
    [(main_direction, _)] = Counter(character.quarter_turn_count for character in characters).most_common(1)
    return merge_characters([c.word for c in characters if c.quarter_turn_count == main_direction])


def is_large_image(page_object: pypdfium2.PdfObject, page: pypdfium2.PdfPage) -> bool:
    if page_object.type != pdfium.FPDF_PAGEOBJ_IMAGE:
        return False
    left, bottom, right, top = page_object.get_bounds()
    return bool((right - left) * (top - bottom) > MIN_SCAN_AREA_SHARE * math.prod(page.get_size()))


def read_text_page(page: pypdfium2.PdfPage) -> TextPage:
    has_large_image = False
    visible_count = hidden_count = 0
    for page_object in page.get_objects():
        if is_large_image(page_object, page):
            has_large_image = True
            visible_count, hidden_count = 0, hidden_count + visible_count
        elif page_object.type == pdfium.FPDF_PAGEOBJ_TEXT:
            is_invisible = pdfium.FPDFTextObj_GetTextRenderMode(page_object) == pdfium.FPDF_TEXTRENDERMODE_INVISIBLE
            hidden_count += is_invisible
            visible_count += not is_invisible
    # Invisible text, or text under an image, is the unverified OCR of a scanner.
    words = [] if hidden_count > visible_count else extract_words(page)
    has_legible_text = any(word.text.lower() in COMMON_WORDS for word in words)
    has_content = next(page.get_objects(), None) is not None
    return TextPage(words, needs_ocr=has_content and (has_large_image or not has_legible_text))


def load_flattened_page(document: pypdfium2.PdfDocument, index: int) -> pypdfium2.PdfPage:
    """Return the page with the values of its form fields and annotations as ordinary content."""
    page = document[index]
    if pdfium.FPDFPage_Flatten(page, pdfium.FLAT_NORMALDISPLAY) != pdfium.FLATTEN_SUCCESS:
        return page
    page.close()
    return document[index]


def read_text_pages(data: bytes) -> list[TextPage]:
    with open_pdf(data) as document:
        page_count = min(len(document), MAX_PAGE_COUNT)
        return [read_text_page(load_flattened_page(document, index)) for index in range(page_count)]


def render_page(data: bytes, index: int) -> GrayImage:
    with open_pdf(data) as document:
        page = document[index]
        bitmap = page.render(scale=MAX_SIDE_PIXELS / max(page.get_size()), grayscale=True)
        image = np.array(bitmap.to_pil().convert("L"))
        bitmap.close()
    # The white page around an embedded photo would pass for the margin of the photographed sheet.
    left, top, width, height = cv2.boundingRect((image < 250).astype(np.uint8))
    content = image[top : top + height, left : left + width]
    is_photo = min(width, height) >= MIN_SIDE_PIXELS and np.median(content) < 250
    return content if is_photo else image
