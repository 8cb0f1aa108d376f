"""Anlage N-AUS."""

from tests.elster.forms import read_block, read_form
from tests.elster.income_answers import WORK_ABROAD
from tests.factories import create_document

STATEMENT = {
    "employerName": "Nordlicht GmbH",
    "grossWageCents": 40_000_00,
    "workAbroad": WORK_ABROAD | {"country": "Schweiz", "industry": "Anlagenbau", "project": "Kraftwerk"},
}
TREATY_STATEMENT = STATEMENT | {"treatyExemptWageCents": 9_000_90}
FOREIGN = {"country": "Österreich", "exemptIncomeCents": 5_000_00, "job": WORK_ABROAD | {"employerName": "Alpen AG"}}


def test_describes_the_work_behind_line_16a():
    assert read_block("N_AUS", "Staat/Allg", create_document(TREATY_STATEMENT)) == {
        "E2600503": "1",
        "Wohnsitz/E2600703": "1",
        "Wohnsitz/E2600801": "Bergweg 5",
        "Wohnsitz/E2600901": "8400",
        "Wohnsitz/E2600902": "Winterthur",
        "Wohnsitz/E2601001": "Schweiz",
        "Wohnsitz/E2601104": "2",
        "ArbG/E2601202": "Nordlicht GmbH",
        "ArbG/E2601201": "Hafenstraße 1",
        "ArbG/E2601301": "20359",
        "ArbG/E2601302": "Hamburg",
        "ArbG/E2601401": "Deutschland",
        "Taetigk/Art_Zeitr/E2601701": "Montage",
        "Taetigk/Art_Zeitr/E2601702": "01.02.2024-31.05.2024",
        "Taetigk/Tage/E2602001": "110",
        "Taetigk_Vertr/E2602501": "X",
        "Unternehmen/E2603101": "Nordlicht Suisse AG",
        "Unternehmen/E2603201": "Seeweg 2",
        "Unternehmen/E2603301": "8001",
        "Unternehmen/E2603302": "Zürich",
        "Unternehmen/E2603401": "Schweiz",
    }


def test_divides_all_wages_between_the_jobs():
    values = read_block("N_AUS", "Staat[2]/Ang_ArbL", create_document(TREATY_STATEMENT, foreign=FOREIGN))
    assert {path.rpartition("/")[2]: text for path, text in values.items() if text.isdigit()} == {
        "E2603501": "40000",
        "E2603601": "5000",
        "E2603701": "9000",
        "E2603801": "54000",
        "E2604101": "54000",
        "E2604304": "5000",
        "E2604306": "9000",
        "E2604401": "40000",
    }


def test_carries_the_totals_and_the_job_count_to_anlage_n():
    document = create_document(TREATY_STATEMENT | {"decreeExemptWageCents": 2_000_00}, foreign=FOREIGN)
    assert read_block("N", "ArbL/Stfr_NAUS", document) == {"E0201502": "14000", "E0201602": "2000", "E0202400": "3"}


def test_names_the_project_behind_line_16b():
    values = read_block("N_AUS", "Staat", create_document(STATEMENT | {"decreeExemptWageCents": 2_000_00}))
    paths = ("Allg/E2600503", "Allg/ArbG/E2601501", "Allg/ArbG/E2601601", "ArbL_ATE/E2606401")
    assert [values[path] for path in paths] == ["2", "Anlagenbau", "Kraftwerk", "2000"]


def test_adds_anlage_n_for_a_foreign_wage_without_a_german_job():
    assert read_form("N", {"taxpayer": {"foreign": FOREIGN}})["ArbL/Stfr_NAUS/E0201502"] == "5000"


def test_omits_the_form_without_a_tax_free_wage():
    assert read_form("N_AUS", create_document(STATEMENT)) == {}
