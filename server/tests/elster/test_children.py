"""Anlage Kind. Child benefit was 250 a month in 2024."""

import pytest

from tests.elster.forms import list_form_problems, list_forms, read_block, read_form
from tests.factories import create_couple_document, create_document, create_items

MIA = {"firstName": "Mia", "birthDate": "2017-03-10", "relationship": "own"}
ADULT = {"birthDate": "2002-05-04", "adultStatus": "training", "trainingStage": "first"}
CHILDCARE = {"childcareCents": 3_000_40, "childcareProvider": "Kita Nord"}
WHOLE_YEAR = "01.01-31.12"


def create_single_parent(household=None, **child):
    defaults = MIA | {"otherParent": "sharesAllowances", "otherParentName": "Jan Beispiel"}
    return create_document(household=household) | {"children": {"a": defaults | child}}


def create_married_parents(household=None, **child):
    document = create_couple_document({}, {}, **(household or {}))
    return document | {"children": {"a": MIA | {"parentage": "both"} | child}}


def test_declares_a_child_of_both_spouses_with_the_whole_benefit():
    assert read_form("Kind", create_married_parents()) == {
        "Ang_Kind/Allg/E0500107": "Mia",
        "Ang_Kind/Allg/E0500701": "10.03.2017",
        "Ang_Kind/Allg/E0500702": "3000",
        "Ang_Kind/WS/Inl/E0500703": WHOLE_YEAR,
        "K_Verh/K_Verh_A/E0500807": "1",
        "K_Verh/K_Verh_A/E0500601": WHOLE_YEAR,
        "K_Verh/K_Verh_B/E0500808": "1",
        "K_Verh/K_Verh_B/E0500805": WHOLE_YEAR,
    }


def test_declares_an_own_child_while_the_relationship_is_unanswered():
    assert read_form("Kind", create_married_parents(relationship=None))["K_Verh/K_Verh_A/E0500807"] == "1"


def test_declares_half_the_benefit_from_the_month_of_birth():
    assert read_block("Kind", "Ang_Kind", create_single_parent(birthDate="2024-09-20")) == {
        "Allg/E0500107": "Mia",
        "Allg/E0500701": "20.09.2024",
        "Allg/E0500702": "500",
        "WS/Inl/E0500703": "20.09-31.12",
    }


def test_starts_the_residence_on_the_day_of_arrival():
    document = create_single_parent({"borderMove": "arrived", "borderMoveDate": "2024-04-15"})
    assert read_form("Kind", document)["Ang_Kind/WS/Inl/E0500703"] == "15.04-31.12"


def test_relates_a_child_of_the_spouse_to_person_b_and_the_other_parent():
    assert read_block("Kind", "K_Verh", create_married_parents(parentage="spouse", otherParentName="Jan")) == {
        "K_Verh_B/E0500808": "1",
        "K_Verh_B/E0500805": WHOLE_YEAR,
        "K_Verh_and_P/Ang_Pers/E0501103": "Jan",
        "K_Verh_and_P/Ang_Pers/E0501903": WHOLE_YEAR,
        "K_Verh_and_P/Ang_Pers/E0501106": "1",
    }


def test_omits_a_child_of_the_spouse_from_the_taxpayers_individual_return():
    assert list_forms("Kind", create_married_parents({"assessmentType": "individual"}, parentage="spouse")) == []


@pytest.mark.parametrize(
    ("reason", "path", "expected"),
    [
        ("noMaintenance", "Ueb_KFB_FB_BEA/Kein_U_a_EltT/E0503907", "1"),
        ("abroad", "K_Verh/K_Verh_and_P/Weit_Ang/E0503903", WHOLE_YEAR),
        ("unknown", "K_Verh/K_Verh_and_P/Weit_Ang/E0501513", "1"),
    ],
)
def test_gives_the_reason_for_all_allowances(reason, path, expected):
    assert read_form("Kind", create_single_parent(otherParent="absent", absenceReason=reason))[path] == expected


def test_sends_only_the_date_for_a_parent_who_died_earlier():
    document = create_single_parent(otherParent="absent", absenceReason="deceased", otherParentDeathDate="2020-02-03")
    assert read_block("Kind", "K_Verh/K_Verh_and_P", document) == {"Weit_Ang/E0501102": "03.02.2020"}


def test_claims_the_care_allowance_until_the_month_of_the_18th_birthday():
    document = create_single_parent(otherParent="careAllowanceTransferred", **ADULT | {"birthDate": "2006-05-04"})
    assert read_block("Kind", "Ueb_KFB_FB_BEA/And_Gruend/Ueb_v_and_EltT", document) == {
        "E0503906": "1",
        "Ztr/E0504106": "01.01-31.05",
    }


def test_ends_the_training_with_the_month_of_the_25th_birthday():
    document = create_single_parent(**ADULT | {"birthDate": "1999-06-15"})
    assert read_block("Kind", "Ang_vollj_Ki", document) == {"Ausb/E0501610": "01.01.2024-30.06.2024"}


def test_states_no_situation_for_a_child_who_counts_only_until_18():
    assert read_block("Kind", "Ang_vollj_Ki", create_single_parent(birthDate="2006-05-04", adultStatus="none")) == {}


def test_declares_the_job_beside_a_further_training():
    document = create_single_parent(**ADULT | {"trainingStage": "furtherWithJob", "weeklyWorkHourCount": 12})
    assert read_block("Kind", "Ang_Erw_Taet_vj_K", document) == {
        "E0502204": "1",
        "E0502401": "1",
        "Ki_erw_t/And_ErwT/E0502616": "1",
        "Ki_erw_t/And_ErwT/Einz/E0502617": WHOLE_YEAR,
        "Ki_erw_t/And_ErwT/Einz/E0502713": "12",
    }


def test_claims_the_education_allowance_for_the_months_away():
    away = {"adultStatus": "trainingAway", "statusStartMonth": 10, "awayAddress": "Am Hof 1, Bonn"}
    assert read_block("Kind", "FB_Abgelt_Sbed_BA_vj_Ki/Einz", create_single_parent(**ADULT | away)) == {
        "E0504806": "01.10-31.12",
        "E0504805": "Am Hof 1, Bonn",
    }


def test_claims_the_single_parent_relief_for_its_months():
    household = {"isSingleParent": True, "singleParentStartMonth": 2, "singleParentEndMonth": 4}
    assert read_block("Kind", "EfA", create_single_parent(household)) == {
        "E0503801": "01.02-30.04",
        "E0503802": "01.02-30.04",
        "E0503701": "2",
        "E0503821": "2",
    }


def test_splits_the_premiums_into_health_and_care():
    document = create_single_parent(healthInsuranceCents=1_400_50, careInsuranceCents=300_50, policyholder="child")
    assert read_block("Kind", "KV_PV", document) == {"AW_Kind/E0503111": "1100", "AW_Kind/E0503311": "301"}


def test_declares_childcare_before_the_fraction_and_the_cap():
    assert read_block("Kind", "KBK", create_married_parents(**CHILDCARE)) == {
        "Art/Einz/E0506101": "Kita Nord",
        "Art/Einz/E0506103": WHOLE_YEAR,
        "Art/Einz/E0506104": "3001",
        "Art/Sum/E0506105": "3001",
        "Ang_HH/Gem_HH_Elt/E0504807": WHOLE_YEAR,
        "Ang_HH/Gem_HH_Elt/E0504808": WHOLE_YEAR,
    }


def test_claims_no_childcare_above_the_age_limit():
    assert read_block("Kind", "KBK", create_married_parents(birthDate="2009-01-15", **CHILDCARE)) == {}


def test_starts_the_joint_household_after_the_marriage_of_a_single_parent():
    document = create_married_parents({"maritalStatusDate": "2024-06-14", "isSingleParent": True}, **CHILDCARE)
    values = read_block("Kind", "KBK/Ang_HH", document)
    assert (values["K_gem_HH_Elt/E0505201"], values["Gem_HH_Elt/E0504807"]) == ("01.01-30.06", "01.07-31.12")


def test_declares_a_spouses_share_of_school_fees_and_of_their_cap():
    document = create_married_parents({"assessmentType": "individual"}, schoolFeeCents=2_000_00, schoolName="Schule")
    document["taxpayerShares"] = {"childCostPercent": 70}
    assert read_block("Kind", "Schulgeld/Elt_k_ZV", document, return_index=1) == {"E0504505": "600", "E0504603": "30"}


def test_claims_the_disability_allowance_and_the_travel_allowance():
    values = read_form("Kind", create_married_parents(disabilityDegree=80))
    assert (values["Ueb_PB_Beh_Hbl/Beh/Ausw_Rentb_Besch/E0505809"], values["Beh_Fk_Pausch/E0507302"]) == ("80", "1")


def test_blocks_a_15th_child():
    document = create_document() | {"children": create_items(*[MIA] * 15)}
    assert list_form_problems("Kind", document) == [("tooManyPeople", "children")]


def test_declares_childcare_of_both_parents_and_the_own_part():
    values = read_block("Kind", "KBK", create_single_parent(**CHILDCARE, otherParentChildcareCents=1_000_00))
    assert (values["Art/Sum/E0506105"], values["Elt_k_ZV/Kosten/Sum/E0506604"]) == ("3001", "2001")


def test_declares_school_fees_of_both_parents_and_the_own_part():
    document = create_single_parent(schoolFeeCents=2_400_00, otherParentSchoolFeeCents=400_00, schoolName="Schule")
    values = read_block("Kind", "Schulgeld", document)
    assert (values["Sum/E0505607"], values["Elt_k_ZV/E0504505"]) == ("2400", "2000")
