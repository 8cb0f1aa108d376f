"""The answers about businesses, VAT and the tax office."""

from tests.elster.coverage_data.sample import create_sample

SAMPLES = [create_sample("freelancer", 2026, "freelancer")]

UNMAPPED_REASONS = {
    "person.businesses": "pending",
    "person.vat": "pending",
    "person.vatSummary": "pending",
    "taxOffice": "pending",
}
