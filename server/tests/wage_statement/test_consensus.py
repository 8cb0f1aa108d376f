from erstatto.wage_statement.consensus import find_amount_consensuses

CLEAR_READINGS = ["7.290,00"] * 10


def find_on_clear_page(readings):
    return find_amount_consensuses([readings, CLEAR_READINGS, CLEAR_READINGS])[0]


def test_readings_that_differ_only_in_punctuation_agree():
    assert find_on_clear_page(["1.248,00"] * 5 + ["1,248.00"] * 3 + ["1248 00"] * 2) == 1_248_00


def test_majority_overrides_single_differing_reading():
    assert find_on_clear_page(["676,00"] * 9 + ["876,00"]) == 676_00


def test_disputed_digit_yields_no_amount():
    assert find_on_clear_page(["676,00"] * 8 + ["876,00"] * 2) is None


def test_amount_that_few_readings_find_is_not_accepted():
    assert find_on_clear_page(["676,00"] * 5 + ["67G,0"] * 5) is None


def test_unanimous_amount_on_blurred_page_is_not_accepted():
    disputed_readings = ["1,00", "2,00", "3,00", "4,00", "5,00"] * 2
    assert find_amount_consensuses([CLEAR_READINGS, disputed_readings, disputed_readings]) == [None] * 3
