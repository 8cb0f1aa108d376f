import pytest

from erstatto.elster.characters import transliterate_text
from erstatto.elster.entries import create_cents, create_description, create_euros, create_person_index, create_text
from erstatto.elster.nodes import create_block
from erstatto.elster.problems import FilingProblem


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ayşe Łukaszewska", "Ayse Lukaszewska"),
        ("Müller-Lüdenscheidt, André Groß", "Müller-Lüdenscheidt, André Groß"),
        ("Mu\u0308ller", "Müller"),
        ("O\u2019Brien \u2013 \u201eBüro\u201c", 'O\'Brien - "Büro"'),
        (" two\u00a0\n words\x00 ", "two words"),
    ],
)
def test_text_is_transliterated_to_the_character_set(text, expected):
    assert transliterate_text(text) == expected


@pytest.mark.parametrize(("cents", "expected"), [(123_450, "1234,50"), (5, "0,05"), (-5, "-0,05")])
def test_cents_have_a_comma_and_two_decimals(cents, expected):
    assert create_cents("E6001201", cents).xml_text == expected


def test_euro_field_refuses_an_unrounded_amount():
    with pytest.raises(ValueError, match="whole euros"):
        create_euros("E3003303", 100_50)


def test_long_name_is_a_problem():
    assert create_text("AbsOrt", "a" * 30, "address.city") == FilingProblem("textTooLong", "address.city", 29)


def test_long_description_is_truncated():
    assert create_description("AbsOrt", "a" * 28 + " b").xml_text == "a" * 28


def test_block_with_only_its_person_is_omitted():
    assert create_block("N", create_person_index(is_person_b=False), None) is None
