"""Amounts as payroll programs print them."""

import re

CURRENCY = re.compile(r"\b(?:euro?|ct|cent)\b\.?|€(?!\d)", re.IGNORECASE)
FILLER = re.compile(r"\.{2,}|[*_|]")
DASH = re.compile(r"[\u2010-\u2015\u2212]")
LABEL = re.compile(r"^.*[^\W\d]{3}[.:)]* (?:(?<=von |und )\d{1,2}\.[:)]? )?")
NUMERIC_WORD = re.compile(r"(?<!\S)[\d.,$§BO]{2,}(?!\S)")
DIGIT_BY_HOMOGLYPH = str.maketrans("$§BO", "5580")
DOUBLE_COMMA = re.compile(r", ?,")
AMOUNT = re.compile(
    r"""
    (?P<leading_minus>-\ ?)?
    (?:
        (?P<euro>0|[1-9]\d{0,7}|[1-9]\d{0,2}(?:(?:\ ?[.,]\ ?|\ )\d{3}){1,2}) (?:\ ?[.,]\ ?|\ ) (?P<cent>\d\d|--?)
        # A narrow cent column leaves no gap. The thousands separator still fixes the position of the cents.
        | (?P<grouped_euro>[1-9]\d{0,2}(?:\.\d{3}){1,2}) (?P<adjacent_cent>\d\d)
    )
    (?P<trailing_minus>\ ?-)?
    """,
    re.VERBOSE | re.ASCII,
)


def correct_numeric_reading(text: str) -> str:
    """Undo two systematic errors of Tesseract: homoglyphs for digits, and a monospaced comma that is read twice."""
    return NUMERIC_WORD.sub(lambda match: match[0].translate(DIGIT_BY_HOMOGLYPH), DOUBLE_COMMA.sub(",", text))


def strip_decoration(text: str) -> str:
    """Remove currency names, leaders and column rules, and unify dashes and spaces."""
    return " ".join(DASH.sub("-", FILLER.sub(" ", CURRENCY.sub(" ", text))).split())


def is_blank(text: str) -> bool:
    """True for what stands in a cell without an amount: nothing, dashes or a preprinted currency."""
    return not strip_decoration(text).strip("-.,/= ")


def parse_amount_cents(text: str) -> int | None:
    """Parse "1.234,56", "1.234 56" (split columns), "1234,56 €" or "1.234,56-". The cents are required."""
    stripped_text = strip_decoration(text)
    if stripped_text == "0":
        return 0
    match = AMOUNT.fullmatch(stripped_text)
    if match is None:
        return None
    euro = int(re.sub(r"\D", "", match["euro"] or match["grouped_euro"]))
    cents = euro * 100 + int((match["cent"] or match["adjacent_cent"]).replace("-", "0"))
    return -cents if match["leading_minus"] or match["trailing_minus"] else cents


def parse_trailing_amount_cents(text: str) -> int | None:
    """Parse an amount that may follow the end of a label, as in "Lohnsteuer von 3. 1.234,56"."""
    return parse_amount_cents(LABEL.sub("", strip_decoration(text)))
