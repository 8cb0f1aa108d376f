"""The answers about the person, the family and the deductions."""

from tests.elster.coverage_data.sample import create_sample

CHILD = {
    "firstName": "Mia",
    "lastName": "Mustermann",
    "birthDate": "2017-03-10",
    "taxId": "47036892816",
    "benefitsOffice": "Nord",
    "relationship": "own",
    "otherParent": "sharesAllowances",
    "otherParentName": "Jan Beispiel",
    "livesInHousehold": True,
    "topics": [],
}
CHILDCARE = {
    "topics": ["childcare"],
    "childcareCents": 3_000_00,
    "otherParentChildcareCents": 1_000_00,
    "childcareProvider": "Kita Sonnenschein, Köln",
}
STUDYING_CHILD = CHILD | {
    "birthDate": "2002-05-04",
    "taxId": "57549285017",
    "otherParent": "absent",
    "absenceReason": "deceased",
    "otherParentDeathDate": "2020-02-03",
    "adultStatus": "trainingAway",
    "statusStartMonth": 2,
    "statusEndMonth": 9,
    "trainingStage": "furtherWithJob",
    "weeklyWorkHourCount": 12,
    "awayAddress": "Am Hof 1, 53113 Bonn",
    "topics": ["schoolFees", "healthInsurance", "disability"],
    "schoolFeeCents": 2_400_00,
    "otherParentSchoolFeeCents": 400_00,
    "schoolName": "Freie Schule Bonn",
    "healthInsuranceCents": 1_400_00,
    "careInsuranceCents": 300_00,
    "policyholder": "child",
    "disabilityDegree": 50,
    "isHelpless": False,
}
CARED_PERSON = {
    "label": "Ida Mustermann",
    "carerCount": 2,
    "careLevel": "three",
    "carer": "both",
    "livesInGermany": True,
    "relationship": "Mutter",
    "birthDate": "1948-06-01",
    "address": "Ringstraße 4, 50667 Köln",
    "taxId": "57549285017",
}
SUPPORTED_PERSON = {
    "label": "Emre Yılmaz",
    "isEligible": True,
    "residence": "germany",
    "paidCents": 4_000_00,
    "monthCount": 8,
    "firstMonth": 3,
    "healthInsuranceCents": 600_00,
    "otherSupportCents": 1_000_00,
    "otherSupporter": "Ayşe Yılmaz, Markt 1, 53111 Bonn",
    "incomeCents": 900_00,
    "benefitCents": 500_00,
    "grantCents": 300_00,
    "relationship": "Vater",
    "birthDate": "1955-01-20",
    "occupation": "Rentner, verwitwet",
    "taxId": "57549285017",
    "assetCents": 2_000_00,
    "address": "Ringstraße 4, 50667 Köln",
    "householdSize": 1,
}
SUPPORTED_ABROAD = SUPPORTED_PERSON | {"residence": "group3", "country": "Türkei", "hasNeedCertificate": True}
SHARED_COSTS = {
    "household.topics": ["householdServices", "donations", "medical", "care", "maintenance", "advanceTaxPayments"],
    "deductions": {
        "donationCents": 300_00,
        "partyDonationCents": 120_00,
        "medicalCents": 4_000_00,
        "medicalRefundCents": 500_00,
        "householdServiceCents": 800_00,
        "craftsmanLaborCents": 1_500_00,
        "householdMiniJobCents": 2_000_00,
        "caredPersons": {"a": CARED_PERSON},
        "supportedPersons": {"a": SUPPORTED_PERSON, "b": SUPPORTED_ABROAD},
    },
    "advanceTaxPayments": {"incomeTaxCents": 2_000_00, "soliCents": 0, "churchTaxCents": 180_00},
    "taxpayerShares": {
        "childCostPercent": 60,
        "householdServicePercent": 60,
        "donationPercent": 60,
        "medicalPercent": 60,
        "carePercent": 100,
        "maintenancePercent": 60,
        "advancePaymentPercent": 60,
    },
}
RIESTER = {"contributionCents": 900_00, "previousPayCents": 50_000_00, "olderChildCount": 1, "youngerChildCount": 1}
OWN_DEDUCTIONS = {
    "household.topics": ["otherInsurance", "pensionPlan", "riester", "churchTax", "disability"],
    "household.circumstances": ["children", "wageReplacement"],
    "household.spouseCircumstances": ["wageReplacement"],
    "household.spouseTopics": ["otherInsurance"],
    "spouse.wageReplacementCents": 900_00,
    "spouse.repaidWageReplacementCents": 0,
    "spouse.insurance.otherInsuranceCents": 90_00,
    "taxpayer.wageReplacementCents": 3_000_00,
    "taxpayer.repaidWageReplacementCents": 200_00,
    "taxpayer.religion": "otherTaxing",
    "taxpayer.taxingCommunity": "oldCatholic",
    "taxpayer.churchMonthCount": 5,
    "taxpayer.churchChange": "left",
    "taxpayer.churchTaxRefundCents": 80_00,
    "taxpayer.churchTaxArrearsCents": 40_00,
    "taxpayer.disabilityDegree": 70,
    "taxpayer.disabilityMarks": ["walking"],
    "taxpayer.riester": RIESTER | {"eligibility": "direct"},
    "taxpayer.insurance": {
        "healthInsuranceType": "private",
        "basicHealthCents": 2_000_00,
        "careCents": 300_00,
        "healthRefundCents": 100_00,
        "basicPensionCents": 1_200_00,
        "voluntaryPensionCents": 600_00,
        "voluntaryPensionScheme": "professional",
        "otherInsuranceCents": 250_00,
    },
}
SINGLE_PARENT = {
    "household.maritalStatus": "divorced",
    "household.isSingleParent": True,
    "household.singleParentStartMonth": 2,
    "household.singleParentEndMonth": 10,
    "children": {"a": CHILD | CHILDCARE | {"parentsLiveTogether": False}, "b": STUDYING_CHILD},
}
UNMARRIED_PARENT = {
    "household.maritalStatus": "single",
    "household.isSingleParent": False,
    "children": {"a": CHILD | CHILDCARE | {"parentsLiveTogether": True}},
}
STEPFAMILY = {"children.item1": CHILD | {"parentage": "spouse"}, "bankAccount.hasAccount": True}
EMIGRANT = {
    "household.circumstances": ["movedAcrossBorder"],
    "household.borderMove": "left",
    "household.borderMoveDate": "2024-08-31",
    "household.departureFacts": ["plansReturn"],
    "taxpayer.foreign.nonResidentIncomeCents": 20_000_00,
    "spouse.foreign.nonResidentIncomeCents": 0,
    "address.foreignPostalCode": "8001",
    "address.country": "Schweiz",
    "bankAccount.iban": "CH9300762011623852957",
    "bankAccount.bic": "UBSWCHZH80A",
}
NO_LOSSES = dict.fromkeys(["generalCents", "shareCents", "capitalCents", "cryptoCents", "serviceCents"], 0)
LOSSES = {
    "household.topics": ["carriedLosses"],
    "household.waivesLossCarryBack": True,
    "taxpayer.carriedLosses": NO_LOSSES,
}

SAMPLES = [
    create_sample("family", 2026, "family"),
    create_sample("joint costs", 2024, "family", SHARED_COSTS),
    create_sample("individual costs", 2023, "family", SHARED_COSTS | {"household.assessmentType": "individual"}),
    create_sample("own deductions", 2024, "family", OWN_DEDUCTIONS),
    create_sample("single parent", 2024, "family", SINGLE_PARENT),
    create_sample("unmarried parent", 2025, "family", UNMARRIED_PARENT),
    create_sample("stepfamily", 2025, "family", STEPFAMILY),
    create_sample("emigrant", 2024, "family", EMIGRANT),
    create_sample("losses", 2026, "student", LOSSES),
]

IDENTIFICATION = "§ 87d (2) AO has the operator record it, and the forms do not ask for it."
ADVANCE_PAYMENT = "The tax office credits advance payments from its own account, and the forms have no field for them."

UNMAPPED_REASONS = {
    "household.federalState": "The office number names the state. The answer only helps to read the tax number.",
    "household.filingDutyTriggers": "It decides the deadline, which no form asks for.",
    "person.birthCity": IDENTIFICATION,
    "person.nationality": IDENTIFICATION,
    "advanceTaxPayments.incomeTaxCents": ADVANCE_PAYMENT,
    "advanceTaxPayments.soliCents": ADVANCE_PAYMENT,
    "person.riester.contributionCents": "The provider reports it. Anlage AV has no field for it.",
}
