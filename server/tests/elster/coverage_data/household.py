"""The answers about the person, the family and the deductions."""

from tests.elster.coverage_data.sample import create_sample

SAMPLES = [create_sample("family", 2026, "family")]

UNMAPPED_REASONS = dict.fromkeys(
    [
        "household",
        "children",
        "deductions",
        "advanceTaxPayments",
        "taxpayerShares",
        "address",
        "bankAccount",
        *(
            f"person.{name}"
            for name in [
                "birthCity",
                "nationality",
                "churchMonthCount",
                "churchTaxRefundCents",
                "churchTaxArrearsCents",
                "disabilityDegree",
                "disabilityMarks",
                "wageReplacementCents",
                "repaidWageReplacementCents",
                "carriedLosses",
                "insurance",
                "riester",
            ]
        ),
    ],
    "pending",
)
