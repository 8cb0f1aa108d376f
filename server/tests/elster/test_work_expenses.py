"""Anlage N: the work expenses, and the form for a double household."""

import pytest

from tests.elster.forms import list_form_problems, read_block, read_form
from tests.elster.income_answers import DOUBLE_HOUSEHOLD
from tests.factories import create_document, create_items

COMMUTE = {"distanceKm": 30, "dayCount": 200, "usesCar": False, "workplaceAddress": "Hafenstraße 1, Hamburg"}
STUDIES = {"label": "Master", "feeCents": 600_10, "distanceKm": 12, "dayCount": 100, "homeDayCount": 40}


def read_expenses(path, *expenses, year=2024):
    return read_block("N", f"Wk/{path}", create_document(workExpenses=create_items(*expenses)), year)


def test_divides_a_park_and_ride_commute_by_means_of_transport():
    document = create_document(commutes=create_items(COMMUTE | {"carDistanceKm": 5, "ticketCents": 587_10}))
    assert read_block("N", "Wk/EP/Erste_Taetig", document) == {
        "E0203003": "1",
        "E0203501": "Hafenstraße 1, Hamburg",
        "E0203503": "200",
        "E0203504": "30",
        "E0203505": "5",
        "E0203506": "25",
        "E0203611": "588",
    }


def test_marks_the_commute_of_a_person_with_a_severe_disability():
    document = create_document(commutes=create_items(COMMUTE), disabilityDegree=70)
    assert read_form("N", document)["Wk/EP/Erste_Taetig/E0203507"] == "1"


def test_omits_a_commute_without_days():
    assert read_block("N", "Wk", create_document(commutes=create_items(COMMUTE | {"dayCount": 0}))) == {}


@pytest.mark.parametrize("change", [{"dayCount": 0}, {"distanceKm": 0}, {"carDistanceKm": 30}])
def test_reports_tickets_without_a_route(change):
    document = create_document(commutes=create_items(COMMUTE | {"ticketCents": 500_00} | change))
    assert list_form_problems("N", document) == [("ticketsWithoutRoute", "taxpayer.commutes.item0")]


@pytest.mark.parametrize(("has_other_desk", "identifier"), [(True, "E0204507"), (False, "E0206206")])
def test_declares_home_office_days_before_their_cap(has_other_desk, identifier):
    document = create_document(homeOfficeDayCount=230, hasOtherDesk=has_other_desk)
    assert read_block("N", "Wk/Homeoffice", document) == {identifier: "230"}


def test_declares_the_years_depreciation_of_equipment_and_explains_it():
    desk = {"category": "equipment", "label": "Tisch", "amountCents": 1_560_00, "equipmentKind": "furniture"}
    # 1,560 euros / 13 years x 6/12 x 50% = 30 euros
    assert read_expenses("Arbeitsmittel", desk | {"purchaseDate": "2024-07-15", "workSharePercent": 50}) == {
        "Einz/E0204401": "Tisch (AfA über 13 Jahre, 6 Monate, 50 % beruflich)",
        "Einz/E0204402": "30",
        "Sum/E0204403": "30",
    }


def test_sums_the_rounded_items():
    fee = {"category": "other", "label": "Porto", "amountCents": 10_10}
    assert read_expenses("Weitere_Wk", fee, fee)["Sum/E0204803"] == "22"


def test_merges_the_items_beyond_the_last_row():
    values = read_expenses("Weitere_Wk", *[{"category": "other", "label": "Porto", "amountCents": 2_00}] * 120)
    assert (values["Sonst[99]/E0205405"], values["Sonst[99]/E0205406"]) == ("22 weitere Posten", "44")
    assert values["Sum/E0204803"] == "240"


@pytest.mark.parametrize(("year", "path"), [(2025, "Berufsverb/Sum/E0204002"), (2026, "Gewerksch_Beit/Sum/E0205519")])
def test_moves_union_dues_to_their_own_block_in_2026(year, path):
    document = create_document(
        workExpenses=create_items({"category": "union", "label": "ver.di", "amountCents": 240_00})
    )
    assert read_form("N", document, year)[f"Wk/{path}"] == "240"


@pytest.mark.parametrize(("year", "expected"), [(2025, None), (2026, "0")])
def test_declares_no_reimbursement_of_training_from_2026(year, expected):
    values = read_expenses("Fortb", {"category": "training", "label": "Kurs", "amountCents": 450_00}, year=year)
    assert values.get("Stfrei_Erst/E0206305") == expected


def test_declares_further_education_without_a_job():
    education = STUDIES | {"stage": "further", "campusAddress": "Campus 1, Köln"}
    assert read_block("N", "Wk", {"taxpayer": {"education": education}}) == {
        "EP/Erste_Taetig/E0203003": "1",
        "EP/Erste_Taetig/E0203501": "Campus 1, Köln",
        "EP/Erste_Taetig/E0203503": "100",
        "EP/Erste_Taetig/E0203504": "12",
        "Homeoffice/E0204507": "40",
        "Fortb/Einz/E0204804": "Master: Gebühren",
        "Fortb/Einz/E0204808": "601",
        "Fortb/Sum/E0204812": "601",
    }


def test_declares_travel_to_a_school_within_an_employment_as_a_training_cost():
    document = create_document(education=STUDIES | {"stage": "withinEmployment", "usesCar": True})
    # 2 x 12 km x 100 days x 0.30 euros
    assert read_form("N", document)["Wk/Fortb/Einz[2]/E0204808"] == "720"


def test_omits_a_first_education():
    assert read_form("N", {"taxpayer": {"education": STUDIES | {"stage": "first"}}}) == {}


def test_declares_the_moving_allowance_and_the_costs():
    document = create_document(workMove={"loadingDate": "2024-06-01", "furtherPersonCount": 1, "costCents": 500_00})
    # § 10 BUKG: 964 + 643 euros
    assert read_form("N", document)["Wk/Weitere_Wk/Sum/E0204803"] == "2107"


def test_declares_trip_costs_before_the_reimbursement():
    trips = {"drivenKm": 1_000, "costCents": 199_01, "reimbursedCents": 50_90, "vehicleNightCount": 3}
    values = read_block("N", "Wk/AWT", create_document(businessTrips=trips))
    assert [values[path] for path in ("Sum/E0205518", "PB_Kraftf/E0206501", "Rk_Ersatz/E0205608")] == ["500", "3", "50"]


def test_subtracts_meals_beyond_the_domestic_per_diems_from_the_foreign_ones():
    trips = {"partialDayCount": 1, "foreignPerDiemCents": 100_00, "mealCount": 5}
    # 5 x 11.20 euros = 14 + 42 euros
    assert read_block("N", "Wk/VMA", create_document(businessTrips=trips)) == {
        "Inl/E0205201": "1",
        "Inl/E0205508": "14",
        "Ausl/Sum/E0205630": "58",
    }


def test_reports_more_trip_days_than_a_year_has():
    document = create_document(businessTrips={"partialDayCount": 200, "fullDayCount": 167})
    assert list_form_problems("N", document) == [("tooManyDays", "taxpayer.businessTrips.partialDayCount")]


def test_declares_a_double_household_with_its_rent_before_the_cap():
    assert read_block("N_DHH", "DHHF", create_document(doubleHousehold=DOUBLE_HOUSEHOLD)) == {
        "Allg/E0206103": "01.03.2024",
        "Allg/E0206205": "Neue Stelle",
        "Allg/E0206304": "30.09.",
        "Allg/E0206404": "20095 Hamburg",
        "Allg/E0206504": "1",
        "Allg/E0206505": "10115 Berlin",
        "Allg/E0206506": "01.05.2015",
        "Fahrtk/E0206805": "2",
        "Fahrtk/Woech_Heimf/E0207116": "280",
        "Fahrtk/Woech_Heimf/E0207117": "20",
        "Unterkunft/E0207611": "7701",
        "VMA/Inl/E0207901": "16",
        "VMA/Inl/E0208011": "40",
        "Sonst_Aufw/E0208201": "Notwendige Einrichtung",
        "Sonst_Aufw/E0208202": "500",
    }


def test_omits_a_second_home_without_a_main_household():
    assert read_form("N_DHH", create_document(doubleHousehold={"hasMainHousehold": False})) == {}


@pytest.mark.parametrize("change", [{"monthCount": 8}, {"monthCount": 1, "endDate": "2024-03-31"}])
def test_reports_dates_that_cover_fewer_months_or_days_than_claimed(change):
    problems = list_form_problems("N_DHH", create_document(doubleHousehold=DOUBLE_HOUSEHOLD | change))
    assert problems == [("secondHomePeriodTooShort", "taxpayer.doubleHousehold.startDate")]


def test_subtracts_a_reimbursement_beyond_the_trip_costs_from_the_per_diems():
    trips = {"costCents": 100_00, "reimbursedCents": 130_00, "fullDayCount": 5}
    values = read_block("N", "Wk", create_document({"mealSubsidyCents": 20_00}, businessTrips=trips))
    assert (values["AWT/Rk_Ersatz/E0205608"], values["VMA/VMA_Ersatz/E0205108"]) == ("100", "50")
