import pytest

from erstatto.elster.nodes import walk_nodes
from tests.bookkeeping.factories import REGULAR, SMALL_BUSINESS, create_booking
from tests.elster.businesses import create_statement_root, list_problem_codes, select_texts

SALE = create_booking("sales", 11_900_00, "standard")
# 13 years from January: 200.00 a year.
DESK = {
    "label": "Schreibtisch",
    "kind": "furniture",
    "purchaseDate": "2024-01-10",
    "netCostCents": 2_600_00,
    "unclaimedVatCents": 0,
    "businessSharePercent": 100,
}


def test_taxable_sales_are_split_into_net_and_vat():
    root = create_statement_root(REGULAR, SALE)
    assert select_texts(root, "E6000401", "E6000601", "E6001201") == ["10000,00", "1900,00", "11900,00"]


def test_small_business_declares_gross_sales():
    assert select_texts(create_statement_root(SMALL_BUSINESS, SALE), "E6000101", "E6000601") == ["11900,00", None]


def test_grants_are_added_to_the_revenue_without_vat():
    root = create_statement_root(REGULAR, create_booking("sales", 100_00), create_booking("otherRevenue", 50_00))
    assert select_texts(root, "E6000501") == ["150,00"]


def test_non_deductible_part_of_meals_stays_outside_the_total():
    root = create_statement_root(SMALL_BUSINESS, SALE, create_booking("meals", -100_00))
    assert select_texts(root, "E6004101", "E6004102", "E6005301") == ["30,00", "70,00", "70,00"]


def test_loss_has_a_sign():
    root = create_statement_root(SMALL_BUSINESS, create_booking("rent", -500_50))
    assert select_texts(root, "E6005501", "E6007202") == ["0,00", "-500,50"]


@pytest.mark.parametrize(
    ("year", "expected_path"),
    [
        (2023, "/EUER[1]/BAus[1]/Beschr_abziehbar[1]/Abziehbar[1]/Arbeitszimmer[1]/Sum[1]/E6003101[1]"),
        (2023, "/EUER[1]/BEin[1]/Weitere_Angabe[1]/E6001201[1]"),
        (2024, "/EUER[1]/BAus[1]/Beschr_abziehbar[1]/Abziehbar[1]/Tagespauschale_1[1]/E6006405[1]"),
        (2024, "/EUER[1]/BEin[1]/GesamtSum[1]/E6001201[1]"),
    ],
)
def test_field_path_depends_on_year(year, expected_path):
    sale = create_booking("sales", 100_00, booking_date=f"{year}-03-01")
    root = create_statement_root(SMALL_BUSINESS, sale, year=year, topics=["homeOffice"], homeOfficeDayCount=10)
    assert expected_path in dict(walk_nodes(root))


def test_private_car_is_also_a_contribution():
    root = create_statement_root(SMALL_BUSINESS, SALE, topics=["privateCar"], drivenKm=1000)
    assert select_texts(root, "E6006103", "E6006701", "E6006601") == ["300,00", "300,00", "0,00"]


def test_asset_register_carries_the_depreciation():
    root = create_statement_root(SMALL_BUSINESS, SALE, assets={"desk": DESK})
    identifiers = ["E6007332", "E6007334", "E6007340", "E6007344", "E6007372", "E6002101"]
    assert select_texts(root, *identifiers) == ["2600,00", "2400,00", "200,00", "2200,00", "200,00", "200,00"]


def test_private_share_of_an_asset_is_a_withdrawal():
    root = create_statement_root(SMALL_BUSINESS, SALE, assets={"desk": DESK | {"businessSharePercent": 75}})
    identifiers = ["E6002101", "E6001001", "E6006601", "E6007202"]
    assert select_texts(root, *identifiers) == ["200,00", "50,00", "50,00", "11750,00"]


def test_low_value_asset_needs_no_register():
    chair = DESK | {"purchaseDate": "2025-02-01", "netCostCents": 800_00}
    root = create_statement_root(SMALL_BUSINESS, SALE, assets={"chair": chair})
    assert ([form.name for form in root.children], select_texts(root, "E6002301")) == (["EUER"], ["800,00"])


@pytest.mark.parametrize(("interest_cents", "expected_codes"), [(2_050_00, []), (2_050_01, ["businessInterest"])])
def test_other_interest_above_the_exempt_amount_is_blocked(interest_cents, expected_codes):
    root = create_statement_root(SMALL_BUSINESS, SALE, create_booking("interest", -interest_cents))
    assert list_problem_codes(root) == expected_codes


def test_interest_for_assets_has_its_own_line():
    root = create_statement_root(
        SMALL_BUSINESS, create_booking("interest", -3_000_00), investmentInterestCents=2_500_00
    )
    assert select_texts(root, "E6004202", "E6004303") == ["2500,00", "500,00"]


def test_negative_vat_payments_are_blocked():
    root = create_statement_root(REGULAR, SALE, create_booking("vatPayment", 190_00))
    assert list_problem_codes(root) == ["negativeStatementLine"]
