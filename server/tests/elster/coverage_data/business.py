"""The answers about businesses, VAT and the tax office."""

from typing import get_args

from erstatto.tax.answers.business import TotalCategory
from tests.elster.coverage_data.sample import create_sample

WORKSHOP = {
    "kind": "trade",
    "label": "Fahrradwerkstatt",
    "accounting": "cashBasis",
    "recordKeeping": "totals",
    "topics": ["tripDays", "premisesCommute", "servicesFromAbroad", "otherRevenue", "businessAccount"],
    "sales": {
        "standardCents": 90_000_00,
        "reducedCents": 2_000_00,
        "exemptCents": 1_500_00,
        "euBusinessCents": 3_000_00,
        "nonEuBusinessCents": 4_000_00,
    },
    "otherRevenueCents": 500_00,
    "assetSaleCents": 600_00,
    "expenseCategories": list(get_args(TotalCategory)),
    "expenses": {f"{category}Cents": 300_00 for category in get_args(TotalCategory)} | {"interestCents": 2_500_00},
    "expenseCents": 200_00,
    "investmentInterestCents": 1_000_00,
    "inputVatCents": 900_00,
    "vatPaymentCents": 9_000_00,
    "vatRefundCents": 100_00,
    "euPurchaseCents": 120_00,
    "nonEuPurchaseCents": 80_00,
    "partialTripDayCount": 5,
    "fullTripDayCount": 2,
    "commuteDistanceKm": 80,
    "commuteDayCount": 200,
    "commutesByCar": True,
    "withdrawalCents": 30_000_00,
    "contributionCents": 1_000_00,
    "tradeTaxRatePercent": 470,
    "assets": {
        "stand": {
            "label": "Montageständer",
            "kind": "other",
            "purchaseDate": "2024-03-01",
            "netCostCents": 3_000_00,
            "unclaimedVatCents": 0,
            "businessSharePercent": 100,
            "usefulLifeYearCount": 10,
            "disposalDate": "2026-09-15",
        }
    },
}
ACCRUAL_VAT = {
    "status": "regular",
    "method": "accrual",
    "openingStandardCents": 1_190_00,
    "closingStandardCents": 2_380_00,
    "openingReducedCents": 107_00,
    "closingReducedCents": 214_00,
    "openingInputVatCents": 19_00,
    "closingInputVatCents": 38_00,
    "advancePaymentCents": 9_000_00,
    "advanceRefundCents": 100_00,
    "exemption": "teaching",
}
LARGER_SALES = {
    "taxpayer.businesses.item1.revenueCents": 23_000_00,
    "taxpayer.businesses.item1.excludedSalesCents": 3_000_00,
}

SAMPLES = [
    create_sample("freelancer", 2026, "freelancer", LARGER_SALES),
    create_sample("workshop", 2026, "trader", {"taxpayer.businesses.item1": WORKSHOP, "taxpayer.vat": ACCRUAL_VAT}),
    create_sample("firstFiling", 2026, "freelancer", {"taxOffice": {"hasTaxNumber": False, "officeNumber": "2241"}}),
]

UNMAPPED_REASONS = {
    "person.businesses.*.accounting": "Every choice but the income-surplus statement blocks the return.",
    "person.businesses.*.recordKeeping": "It selects which of the other answers give the figures.",
    "person.businesses.*.statement": "The server derives it from the other answers.",
    "person.vatSummary": "The server derives it from the other answers.",
    "person.vat.status": "It selects the pages for the sales, and their fields follow from it.",
    "person.vat.isFirstYear": "It decides whether the small-business rule is open. The form does not ask.",
    "person.vat.previousTurnoverCents": "It decides whether the small-business rule is open. The form does not ask.",
    "person.vat.sendsOwnReturn": "Yes leaves out the VAT return, and no stops the filing.",
    "taxOffice.hasTaxNumber": "It selects between the tax number and the office number.",
}
