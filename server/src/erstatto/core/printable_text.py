"""Keeps a user's text within what the font of the PDFs can draw."""

import unicodedata
from functools import cache

from anyascii import anyascii
from fpdf.fonts import TTFFont

from erstatto.core.pdf import FONT_FAMILY, create_blank_pdf


@cache
def list_printable_characters() -> frozenset[str]:
    font = create_blank_pdf("").fonts[FONT_FAMILY.lower()]
    assert isinstance(font, TTFFont)
    return frozenset(filter(str.isprintable, map(chr, font.cmap))) | {"\n"}


def replace_unprintable(text: str) -> str:
    """Transliterate the characters that the font lacks, which a PDF would leave out, and drop control characters."""
    printable = list_printable_characters()
    characters = unicodedata.normalize("NFC", text).replace("\t", " ")
    transliterated = "".join(character if character in printable else anyascii(character) for character in characters)
    return "".join(filter(printable.__contains__, transliterated))
