"""The numbers are the samples of ELSTER's specification, as listed in the tests of rechtlogisch/steuernummer."""

import pytest

from erstatto.elster.tax_numbers import format_tax_number, parse_tax_number

SAMPLES = [
    ("BB", "098/815/08157", "3098081508157"),
    ("BE", "21/815/08150", "1121081508150"),
    ("BW", "66815/08156", "2866081508156"),
    ("BY", "198/815/08152", "9198081508152"),
    ("HB", "75 815 08152", "2475081508152"),
    ("HE", "053 815 08158", "2653081508158"),
    ("HH", "41/815/08154", "2241081508154"),
    ("MV", "098/815/08157", "4098081508157"),
    ("NI", "88/815/08158", "2388081508158"),
    ("NW", "400/8150/8159", "5400081508159"),
    ("RP", "99/815/08152", "2799081508152"),
    ("SH", "38/815/08154", "2138081508154"),
    ("SL", "096/815/08187", "1096081508187"),
    ("SN", "248/815/08156", "3248081508156"),
    ("ST", "198/815/08152", "3198081508152"),
    ("TH", "198/815/08152", "4198081508152"),
]
BERLIN_BOUNDARIES = [
    "13/200/08157",
    "13/201/08153",
    "13/693/08156",
    "13/694/08154",
    "16/029/08157",
    "16/030/08153",
    "16/874/08152",
    "16/875/08159",
    "18/101/08168",
    "19/639/08152",
    "19/640/08168",
    "19/684/08158",
    "19/685/08155",
    "29/201/08152",
    "31/102/08158",
    "38/108/08158",
]


@pytest.mark.parametrize(("state", "printed", "expected"), SAMPLES)
def test_printed_number_becomes_13_digits(state, printed, expected):
    assert parse_tax_number(printed, state) == expected


@pytest.mark.parametrize(("state", "printed"), [sample[:2] for sample in SAMPLES])
def test_only_one_check_digit_is_valid(state, printed):
    valid_digits = [digit for digit in "0123456789" if parse_tax_number(printed[:-1] + digit, state)]
    assert valid_digits == [printed[-1]]


@pytest.mark.parametrize("number", [sample[2] for sample in SAMPLES])
def test_13_digit_number_is_checked_by_its_own_state(number):
    assert parse_tax_number(number, "BY") == number


@pytest.mark.parametrize("printed", BERLIN_BOUNDARIES)
def test_berlin_weights_depend_on_office_and_district(printed):
    assert parse_tax_number(printed, "BE") == f"11{printed[:2]}0{printed[3:].replace('/', '')}"


def test_hessen_number_may_lack_its_leading_zero():
    assert parse_tax_number("53 815 08158", "HE") == "2653081508158"


@pytest.mark.parametrize("text", ["", "abc", "41/815/0815", "198/815/08152", "2241181508154", "41/999/08150"])
def test_malformed_number_is_invalid(text):
    assert parse_tax_number(text, "HH") is None


@pytest.mark.parametrize(
    ("number", "expected"), [("5400081508159", "400/8150/8159"), ("2241081508154", "41/815/08154")]
)
def test_13_digit_number_is_printed_with_slashes(number, expected):
    assert format_tax_number(number) == expected
