"""The answers about income other than from a business, and about work expenses."""

from tests.elster.coverage_data.sample import create_sample

SAMPLES = [create_sample("investor", 2026, "investor"), create_sample("student", 2026, "student")]

UNMAPPED_REASONS = {
    "incomeTypes": "pending",
    "person.employments": "pending",
    "person.miniJobTaxation": "pending",
    "person.commutes": "pending",
    "person.homeOfficeDayCount": "pending",
    "person.hasOtherDesk": "pending",
    "person.workExpenses": "pending",
    "person.businessTrips": "pending",
    "person.doubleHousehold": "pending",
    "person.workMove": "pending",
    "person.education": "pending",
    "person.capital": "pending",
    "person.crypto": "pending",
    "person.rentals": "pending",
    "person.foreign": "pending",
    "person.sideIncome": "pending",
}
