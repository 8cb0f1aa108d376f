"""Anlage G and Anlage S."""

from tests.elster.forms import read_block, read_form
from tests.factories import create_items

TRADE = {"kind": "trade", "label": "Laden", "revenueCents": 60_050_90, "tradeTaxRatePercent": 470}
PRACTICE = {"kind": "selfEmployed", "label": "Design", "revenueCents": 30_000_00, "expenseCents": 4_999_50}


def create_owner(*businesses, **person):
    return {"taxpayer": {"businesses": create_items(*businesses), **person}}


def test_declares_a_trade_with_its_trade_tax():
    # (60,000 - 24,500) euros x 3.5% = 1,242 euros, x 470% = 5,837.40 euros
    assert read_form("G", create_owner(TRADE, PRACTICE)) == {
        "Person": "PersonA",
        "Gew/Einz_U/Betr_1_2/E0800301": "Laden",
        "Gew/Einz_U/Betr_1_2/E0800302": "60050",
        "St_Erm_P35/Ang_GSt_GMB/Einz_Betr/Festzus_GMB_VZ/E0801606": "1242",
        "St_Erm_P35/Ang_GSt_GMB/Einz_Betr/Zu_zah_GSt_VZ/E0801705": "470",
        "St_Erm_P35/Ang_GSt_GMB/Einz_Betr/Zu_zah_GSt_VZ/E0801704": "5838",
    }


def test_declares_a_loss_without_trade_tax():
    assert read_form("G", create_owner(TRADE | {"revenueCents": 0, "expenseCents": 900_00})) == {
        "Person": "PersonA",
        "Gew/Einz_U/Betr_1_2/E0800301": "Laden",
        "Gew/Einz_U/Betr_1_2/E0800302": "-900",
    }


def test_sums_the_trades_from_the_third_on():
    values = read_form("G", create_owner(*[TRADE] * 4))
    assert values["Gew/Einz_U/Weit_Betr/Sum/E0800402"] == "120100"
    assert values["St_Erm_P35/Ang_GSt_GMB/Weit_Betr/Sum/Festzus_GMB_VZ/E0801004"] == "2484"
    assert values["St_Erm_P35/Ang_GSt_GMB/Weit_Betr/Sum/Zu_zah_GSt_VZ/E0801604"] == "11676"


def test_declares_freelance_profit():
    values = read_block("S", "Gewinn", create_owner(PRACTICE, TRADE))
    assert values == {"Freiber_T/E0803101": "Design", "Freiber_T/E0803202": "25000"}


def test_declares_charity_pay_within_the_allowance_without_a_profit():
    assert read_form("S", create_owner(sideIncome={"volunteerIncomeCents": 600_00})) == {
        "Person": "PersonA",
        "Sonst/Einn_neb_berufl_Taet/E0805301": "Ehrenamt (§ 3 Nr. 26a EStG)",
        "Sonst/Einn_neb_berufl_Taet/E0805302": "600",
        "Sonst/Einn_neb_berufl_Taet/E0805303": "600",
    }


def test_declares_charity_pay_above_the_allowance_and_the_expenses_as_profit():
    side_income = {"instructorIncomeCents": 5_000_00, "instructorExpenseCents": 3_400_00}
    values = read_form("S", create_owner(sideIncome=side_income))
    assert (values["Sonst/Einn_neb_berufl_Taet/E0805303"], values["Gewinn/Weit_Taet/Sum/E0804202"]) == ("3000", "1600")
