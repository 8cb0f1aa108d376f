"""The answers about tax numbers. Each sample also holds the hidden answer that the other choice needs."""

from tests.elster.coverage_data.sample import create_sample

SAMPLES = [
    create_sample("first-time filer", 2026, "student", {"taxOffice.taxNumber": "13381508159"}),
    create_sample(
        "business with its own number",
        2026,
        "freelancer",
        {"taxpayer.businesses.item1.hasTaxNumber": True, "taxpayer.businesses.item1.taxNumber": "5133081508159"},
    ),
    create_sample(
        "spouse with their own number",
        2026,
        "family",
        {
            "household.assessmentType": "individual",
            "taxpayerShares": dict.fromkeys(["childCostPercent", "householdServicePercent", "donationPercent"], 50),
            "taxOffice.hasSpouseTaxNumber": True,
            "taxOffice.spouseTaxNumber": "2241081508154",
        },
    ),
]
