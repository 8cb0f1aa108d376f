import pytest

from erstatto.pricing.prepayment import list_prepay_reasons


@pytest.mark.parametrize(("result_cents", "expected"), [(521_99, ["lowRefund"]), (-1, ["lowRefund"]), (522_00, [])])
def test_result_below_522_requires_prepayment(result_cents, expected):
    assert list_prepay_reasons(["employment"], result_cents) == expected


@pytest.mark.parametrize("income_type", ["capital", "crypto", "rental", "selfEmployed", "trade"])
def test_income_type_requires_prepayment_before_any_estimate(income_type):
    assert list_prepay_reasons(["employment", income_type], None) == [income_type]
