"""The answers about income other than from a business, and about work expenses."""

from erstatto.tax.answers.income import CertificateAmounts
from tests.elster.coverage_data.sample import create_sample
from tests.elster.income_answers import DOUBLE_HOUSEHOLD, SHORT_TERM_LET, WORK_ABROAD

STATEMENT = {
    "employerName": "Nordlicht GmbH",
    "printedGrossWageCents": 60_000_00,
    "wageTaxCents": 11_000_00,
    "soliCents": 20_00,
    "churchTaxCents": 900_00,
    "pensionEmployerCents": 0,
    "pensionEmployeeCents": 0,
    "isCivilServant": True,
    "healthInsuranceCents": 4_800_00,
    "careInsuranceCents": 1_300_00,
    "unemploymentInsuranceCents": 780_00,
    "taxClass": "IV",
    "furtherLines": [
        *["spouseChurchTax", "severance", "wageReplacement", "exemptForeignWage"],
        *["commuteSubsidy", "travelSubsidy", "professionalPension", "healthSubsidy"],
    ],
    "spouseChurchTaxCents": 400_00,
    "severancePayCents": 20_000_00,
    "severanceWageTaxCents": 6_000_00,
    "severanceSoliCents": 330_00,
    "severanceChurchTaxCents": 270_00,
    "severanceSpouseChurchTaxCents": 270_00,
    "includedSeveranceCents": 5_000_00,
    "isSeveranceConcentrated": True,
    "wageReplacementCents": 800_00,
    "treatyExemptWageCents": 9_000_00,
    "decreeExemptWageCents": 4_000_00,
    "taxFreeCommuteSubsidyCents": 300_00,
    "flatTaxedCommuteSubsidyCents": 100_00,
    "mealSubsidyCents": 50_00,
    "doubleHouseholdSubsidyCents": 600_00,
    "professionalPensionEmployerCents": 5_000_00,
    "professionalPensionEmployeeCents": 5_000_00,
    "statutoryHealthSubsidyCents": 2_400_00,
    "privateHealthSubsidyCents": 300_00,
    "careSubsidyCents": 600_00,
    "workAbroad": WORK_ABROAD | {"country": "Schweiz", "industry": "Anlagenbau", "project": "Wasserkraftwerk"},
}
COMMUTE = {
    "distanceKm": 30,
    "dayCount": 120,
    "transportMode": "parkAndRide",
    "carDistanceKm": 5,
    "ticketCents": 588_00,
    "workplaceAddress": "Hafenstraße 1, 20359 Hamburg",
}
EQUIPMENT = {
    "category": "equipment",
    "label": "Messgerät",
    "amountCents": 2_400_00,
    "workSharePercent": 80,
    "equipmentKind": "other",
    "purchaseDate": "2024-04-10",
    "usefulLifeYearCount": 8,
}
BUSINESS_TRIPS = {
    "drivenKm": 900,
    "costCents": 400_00,
    "reimbursedCents": 100_00,
    "partialDayCount": 6,
    "travelDayCount": 4,
    "fullDayCount": 5,
    "foreignPerDiemCents": 120_00,
    "breakfastCount": 3,
    "mealCount": 2,
    "vehicleNightCount": 2,
}
CAPITAL = {
    "sources": ["germanBank", "foreignBroker", "foreignFunds"],
    "certificates": {
        "bank": {
            "label": "Hausbank",
            "incomeCents": 5_000_00,
            "usedAllowanceCents": 1_000_00,
            "withheldTaxCents": 900_00,
            "withheldSoliCents": 49_50,
            "withheldChurchTaxCents": 81_00,
            "furtherLines": ["shareGains", "losses", "foreignTax"],
            "shareGainCents": 2_000_00,
            "otherLossCents": 100_00,
            "shareLossCents": 200_00,
            "creditedForeignTaxCents": 30_00,
            "creditableForeignTaxCents": 10_00,
        }
    },
    "broker": {
        "interestCents": 300_00,
        "dividendCents": 800_00,
        "dividendTaxCents": 100_00,
        "shareGainCents": 700_00,
        "shareLossCents": 150_00,
        "otherGainCents": 90_00,
        "otherLossCents": 40_00,
    },
    "funds": {
        "world": {
            "label": "Welt-ETF",
            "fundType": "equity",
            "distributionCents": 200_00,
            "wasHeldAtYearStart": True,
            "previousStartValueCents": 50_000_00,
            "previousEndValueCents": 50_300_00,
            "previousDistributionCents": 700_00,
            "purchaseMonth": 3,
            "wasSold": True,
            "proceedsCents": 9_000_00,
            "costCents": 7_000_00,
            "taxedAdvanceCents": 50_00,
        }
    },
}
CRYPTO = {
    "sources": ["sales", "report", "staking"],
    "sales": {
        "coin": {
            "label": "Bitcoin",
            "purchaseDate": "2024-02-01",
            "saleDate": "2024-11-20",
            "costCents": 4_000_00,
            "proceedsCents": 6_500_00,
            "feeCents": 20_00,
        }
    },
    "gainCents": 900_00,
    "lossCents": 300_00,
    "stakingCents": 150_00,
}
RENTAL = {
    "street": "Ringstraße 4",
    "postalCode": "50667",
    "city": "Köln",
    "features": ["belowMarket", "shortTerm"],
    "partnerSharePercent": 50,
    "rentCents": 5_000_00,
    "serviceChargeCents": 1_000_00,
    "marketRentCents": 10_000_00,
    "expectsSurplus": False,
    "interestCents": 2_000_00,
    "repairCents": 800_00,
    "expenseCents": 1_200_00,
    "depreciationMethod": "calculated",
    "buildingCostCents": 150_000_00,
    "completionYear": 1995,
    "purchaseDate": "2018-06-15",
    "shortTermLet": SHORT_TERM_LET,
}
SIDE_INCOME = {
    "sources": ["services", "instructor", "volunteer"],
    "serviceLabel": "Vermittlung",
    "serviceIncomeCents": 500_00,
    "serviceExpenseCents": 60_00,
    "instructorIncomeCents": 5_000_00,
    "instructorExpenseCents": 3_400_00,
    "volunteerIncomeCents": 1_500_00,
    "volunteerExpenseCents": 900_00,
}

EMPLOYEE_CHANGES = {
    "household.topics": ["businessTrips", "doubleHousehold", "workMove"],
    "taxpayer.religion": "protestant",
    "taxpayer.employments": {"job": STATEMENT},
    "taxpayer.insurance": {
        "healthInsuranceType": "private",
        "basicHealthCents": 2_000_00,
        "careCents": 300_00,
        "healthRefundCents": 0,
    },
    "taxpayer.commutes": {"route": COMMUTE},
    "taxpayer.homeOfficeDayCount": 60,
    "taxpayer.hasOtherDesk": True,
    "taxpayer.workExpenses": {"tool": EQUIPMENT},
    "taxpayer.businessTrips": BUSINESS_TRIPS,
    "taxpayer.doubleHousehold": DOUBLE_HOUSEHOLD,
    "taxpayer.workMove": {
        "loadingDate": "2024-03-20",
        "furtherPersonCount": 1,
        "costCents": 700_00,
        "hasOwnDwelling": True,
    },
}
INVESTOR_CHANGES = {
    "incomeTypes": ["employment", "capital", "crypto", "rental", "foreign", "side"],
    "taxpayer.religion": "protestant",
    "taxpayer.capital": CAPITAL,
    "taxpayer.crypto": CRYPTO,
    "taxpayer.rentals": {
        "flat": RENTAL,
        "house": RENTAL | {"features": [], "depreciationMethod": "known", "depreciationCents": 3_000_00},
    },
    "taxpayer.foreign": {
        "sources": ["exemptWage"],
        "country": "Schweiz",
        "exemptIncomeCents": 12_000_00,
        "job": WORK_ABROAD | {"employerName": "Alpen AG"},
    },
    "taxpayer.sideIncome": SIDE_INCOME,
}

SAMPLES = [
    create_sample("employee with every expense", 2024, "family", EMPLOYEE_CHANGES),
    create_sample("every other income", 2024, "family", INVESTOR_CHANGES),
    create_sample("investor", 2026, "investor"),
    create_sample(
        "student", 2026, "student", {"taxpayer.education.distanceKm": 40, "taxpayer.education.usesCar": True}
    ),
]

DERIVED = "normalize_answers derives it from other answers"
UNMAPPED_REASONS = {
    "person.employments.*.source": "a payslip allows an estimate, but no filing",
    "person.employments.*.grossWageCents": DERIVED,
    "person.miniJobTaxation": "a flat-taxed mini-job is not declared, and any other has a wage statement",
    "person.commutes.*.usesCar": DERIVED,
    "person.doubleHousehold.monthCount": "the dates are sent: fewer months are blocked, and more raise the cap",
    **{f"person.capital.{field.alias}": DERIVED for field in CertificateAmounts.model_fields.values()},
    "person.capital.certificates.*.label": "Anlage KAP takes the sum of all banks",
    "person.capital.funds.*.label": "Anlage KAP-INV takes the sum of each fund type",
}
