"""A generated statement is read exactly, and a damaged one never gives an amount that it does not print."""

from contextlib import suppress
from random import Random

from hypothesis import given, settings
from hypothesis import strategies as st

from erstatto.tax.year_table import YEAR_TABLE
from erstatto.wage_statement.errors import RecognitionError
from erstatto.wage_statement.pdf_pages import TextPage, read_text_pages
from erstatto.wage_statement.recognition import recognize_pages
from erstatto_dev.wage_statements.contents import PROFILES, create_random_content
from erstatto_dev.wage_statements.layouts import LAYOUTS
from erstatto_dev.wage_statements.printing import print_statement
from tests.wage_statement.documents import get_amounts, recognize_pdf, recognize_rows

SETTINGS = settings(derandomize=True, deadline=None, max_examples=20)
RANDOMS = st.integers(0, 2**32).map(Random)
CONTENTS = st.builds(create_random_content, st.sampled_from(list(YEAR_TABLE)), st.sampled_from(PROFILES), RANDOMS)
PAGE_LAYOUTS = st.sampled_from(list(LAYOUTS.values()))
CELL_TEXTS = st.text("0123456789.,-* aAEUR", max_size=14)
LABELS = st.sampled_from(["3. Bruttoarbeitslohn", "4. Einbehaltene Lohnsteuer von 3.", "22. a)", "b)", "99.", ""])


def list_read_amounts(statement):
    return {(key, cents) for key, cents in get_amounts(statement).items() if cents is not None} if statement else set()


@SETTINGS
@given(CONTENTS, PAGE_LAYOUTS)
def test_statement_round_trips(content, layout):
    assert get_amounts(recognize_pdf(print_statement(content, layout))) == content.amounts_cents


@SETTINGS
@given(CONTENTS, PAGE_LAYOUTS, st.floats(0.1, 1))
def test_cut_off_page_gives_no_wrong_amount(content, layout, kept_share):
    words = sorted(read_text_pages(print_statement(content, layout))[0].words, key=lambda word: word.center_y)
    last_y = words[round(kept_share * (len(words) - 1))].center_y
    page = TextPage([word for word in words if word.center_y <= last_y + 0.1])
    with suppress(RecognitionError):
        assert list_read_amounts(recognize_pages([page], is_exact=True)) <= set(content.amounts_cents.items())


@SETTINGS
@given(CONTENTS, PAGE_LAYOUTS, RANDOMS)
def test_missing_label_words_give_no_wrong_amount(content, layout, random):
    pages = [
        TextPage([word for word in page.words if not word.text.isalpha() or random.random() < 0.9])
        for page in read_text_pages(print_statement(content, layout))
    ]
    with suppress(RecognitionError):
        assert list_read_amounts(recognize_pages(pages, is_exact=True)) <= set(content.amounts_cents.items())


@settings(SETTINGS, max_examples=100)
@given(st.lists(st.builds("{}\t{}".format, LABELS, CELL_TEXTS), max_size=8))
def test_any_rows_give_statement_or_named_error(rows):
    with suppress(RecognitionError):
        assert recognize_rows(*rows).year == 2025
