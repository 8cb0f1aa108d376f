import pytest

from erstatto.bookkeeping.vat_status import owes_vat_return
from tests.bookkeeping.factories import REGULAR, SMALL_BUSINESS, create_booking
from tests.elster.businesses import ADDRESS, create_vat_root, derive_owner_answers, list_problem_codes, select_texts

SALE = create_booking("sales", 11_900_00, "standard")
EU_SERVICE = create_booking("software", -100_00, "euBusiness")


def test_balance_is_vat_less_input_vat_and_advance_payments():
    bookings = [SALE, create_booking("sales", 1_070_00, "reduced"), create_booking("goods", -1_190_00, "standard")]
    root = create_vat_root(REGULAR | {"advancePaymentCents": 2_000_00}, *bookings)
    identifiers = ["E3003303", "E3004401", "E3006001", "E3006901", "E3011101", "E3011401"]
    assert select_texts(root, *identifiers) == ["10000", "1000", "1970,00", "190,00", "1780,00", "-220,00"]


def test_reverse_charge_is_owed_and_deducted():
    root = create_vat_root(REGULAR, EU_SERVICE, create_booking("software", -200_00, "nonEuBusiness"))
    identifiers = ["E3102206", "E3102504", "E3009502", "E3006502", "E3011101"]
    assert select_texts(root, *identifiers) == ["19,00", "38,00", "57,00", "57,00", "0,00"]


def test_absent_table_is_not_carried_over():
    assert select_texts(create_vat_root(REGULAR, SALE), "E3006901", "E3009901", "E3009502") == [None, None, None]


def test_services_to_businesses_abroad_have_no_tax():
    root = create_vat_root(REGULAR, create_booking("sales", 5_000_90, "euBusiness"))
    assert select_texts(root, "E3105702", "E3003303", "E3011401") == ["5000", "0", "0,00"]


@pytest.mark.parametrize(("method", "expected_code"), [("accrual", "1"), ("cash", "2")])
def test_method_has_its_code(method, expected_code):
    assert select_texts(create_vat_root(REGULAR | {"method": method}, SALE), "E3002203") == [expected_code]


def test_house_number_is_split_from_its_suffix():
    assert select_texts(create_vat_root(REGULAR, SALE), "E3001203", "E3001204") == ["17", "b"]


def test_exempt_sales_name_their_rule():
    root = create_vat_root(REGULAR | {"exemption": "teaching"}, create_booking("sales", 3_000_00))
    assert select_texts(root, "E3104501", "E3104502") == ["21", "3000"]


def test_unlisted_exemption_is_blocked():
    root = create_vat_root(REGULAR | {"exemption": "other"}, create_booking("sales", 3_000_00))
    assert list_problem_codes(root) == ["vatExemption"]


def test_small_business_declares_its_turnover_and_no_method():
    root = create_vat_root(SMALL_BUSINESS, SALE, EU_SERVICE)
    assert select_texts(root, "E3104701", "E3002203", "E3011401") == ["11900", None, "19,00"]


def test_small_business_return_before_2025_is_blocked():
    root = create_vat_root(SMALL_BUSINESS, create_booking("sales", 100_00, booking_date="2023-05-01"), year=2023)
    assert list_problem_codes(root) == ["smallBusinessVatReturn"]


def test_return_that_the_owner_sends_is_not_filed():
    bookings = [create_booking("sales", 100_00, booking_date="2023-05-01")]
    answers = derive_owner_answers(SMALL_BUSINESS | {"sendsOwnReturn": True}, bookings, 2023)
    assert not owes_vat_return(answers.taxpayer, 2023)


def test_owner_abroad_is_blocked():
    root = create_vat_root(REGULAR, SALE, address=ADDRESS | {"country": "Österreich"})
    assert list_problem_codes(root) == ["vatReturnAbroad"]
