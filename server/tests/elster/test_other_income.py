"""Anlage SO."""

from tests.elster.forms import read_block, read_form
from tests.factories import create_couple_document, create_document, create_items

SALE = {
    "label": "Bitcoin",
    "purchaseDate": "2024-02-01",
    "saleDate": "2024-11-20",
    "costCents": 1_000_20,
    "proceedsCents": 1_510_70,
    "feeCents": 10_00,
}


def read_sales(**crypto):
    return read_block("SO", "Priv_VA_G/Virt_Waehr", create_document(crypto=crypto))


def list_gains(values):
    return [int(text) for path, text in values.items() if path.endswith("E0304703")]


def test_adds_staking_to_the_other_services():
    side_income = {"serviceLabel": "Vermittlung", "serviceIncomeCents": 400_90, "serviceExpenseCents": 49_10}
    assert read_block("SO", "Leist", create_document(sideIncome=side_income, crypto={"stakingCents": 120_00})) == {
        "Person": "PersonA",
        "Leist_virt_Waehr/E0301006": "1",
        "Leist_virt_Waehr/Einz_virt_Waehr/E0301118": "Staking und Lending",
        "Leist_virt_Waehr/Einz_virt_Waehr/E0301121": "120",
        "Einz/E0305103": "Vermittlung",
        "Einz/E0305104": "400",
        "Sum/E0305101": "520",
        "Sum/E0305201": "50",
        "Sum/E0305301": "470",
    }


def test_declares_a_sale_even_below_the_threshold():
    assert read_sales(sales=create_items(SALE)) == {
        "Person": "PersonA",
        "E0304144": "1",
        "Einz/E0304260": "Bitcoin",
        "Einz/E0304309": "01.02.2024",
        "Einz/E0304310": "20.11.2024",
        "Einz/E0304403": "1511",
        "Einz/E0304506": "1000",
        "Einz/E0304605": "10",
        "Einz/E0304703": "500",
    }


def test_omits_a_sale_after_the_holding_period():
    assert read_sales(sales=create_items(SALE | {"purchaseDate": "2023-11-19"})) == {}


def test_declares_the_totals_of_a_tax_report():
    assert list_gains(read_sales(gainCents=2_000_00, lossCents=300_00)) == [2000, -300]


def test_merges_the_sales_beyond_the_last_row_and_keeps_their_total():
    gains = list_gains(read_sales(sales=create_items(*[SALE] * 120)))
    # 120 x 500.50 euros
    assert (len(gains), sum(gains)) == (99, 60_060)


def test_has_one_form_for_both_spouses():
    values = read_form("SO", create_couple_document({"crypto": {"gainCents": 1_00}}, {"crypto": {"gainCents": 2_00}}))
    assert [text for path, text in values.items() if path.endswith("Person")] == ["PersonA", "PersonB"]
