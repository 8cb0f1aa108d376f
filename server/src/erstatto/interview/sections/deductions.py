"""The rarer deductions, each of which is asked only for its topic."""

from erstatto.interview.builders import (
    TAXPAYER,
    PersonPaths,
    create_amount,
    create_count,
    create_field,
    create_page,
    exclude_option,
    require_selection,
)
from erstatto.interview.catalog_model import Entry
from erstatto.interview.sections.employment import require_church_member
from erstatto.interview.sections.relatives import RELATIVE_ENTRIES
from erstatto.interview.sections.topics import require_topic

DEDUCTION_ENTRIES: list[Entry] = [
    create_page(
        "householdServices",
        create_amount("deductions.householdServiceCents"),
        create_amount("deductions.craftsmanLaborCents"),
        create_amount("deductions.householdMiniJobCents"),
        when=[require_topic("householdServices")],
    ),
    create_page(
        "donations",
        create_amount("deductions.donationCents"),
        create_amount("deductions.partyDonationCents"),
        when=[require_topic("donations")],
    ),
    create_page(
        "medical",
        create_field("deductions.medicalCents", "money"),
        create_amount("deductions.medicalRefundCents", limit_path="deductions.medicalCents"),
        when=[require_topic("medical")],
    ),
    *RELATIVE_ENTRIES,
    create_page(
        "advanceTaxPayments",
        create_field("advanceTaxPayments.incomeTaxCents", "money", is_needed_for_estimate=True),
        create_amount("advanceTaxPayments.soliCents"),
        create_amount("advanceTaxPayments.churchTaxCents"),
        when=[require_topic("advanceTaxPayments")],
    ),
]


def create_riester_pages(person: PersonPaths) -> list[Entry]:
    riester = f"{person.role}.riester"
    has_contract = require_topic("riester", person)
    is_direct = exclude_option(f"{riester}.eligibility", "indirect")
    has_children = [require_selection(TAXPAYER.circumstances, "children")]
    return [
        create_page("riesterEligibility", create_field(f"{riester}.eligibility", "choice"), when=[has_contract]),
        create_page(
            "riester",
            create_field(f"{riester}.contributionCents", "money"),
            create_field(f"{riester}.previousPayCents", "money", conditions=[is_direct]),
            create_count(f"{riester}.olderChildCount", conditions=has_children),
            create_count(f"{riester}.youngerChildCount", conditions=has_children),
            when=[has_contract],
        ),
    ]


def create_personal_deduction_entries(person: PersonPaths) -> list[Entry]:
    role = person.role
    insurance, losses = f"{role}.insurance", f"{role}.carriedLosses"
    has_disability = [require_topic("disability", person)]
    return [
        create_page(
            "otherInsurance",
            create_amount(f"{insurance}.otherInsuranceCents"),
            when=[require_topic("otherInsurance", person)],
        ),
        create_page(
            "pensionPlan",
            create_amount(f"{insurance}.basicPensionCents"),
            create_amount(f"{insurance}.voluntaryPensionCents"),
            when=[require_topic("pensionPlan", person)],
        ),
        *create_riester_pages(person),
        create_page(
            "churchTaxSettlement",
            create_amount(f"{role}.churchTaxRefundCents"),
            create_amount(f"{role}.churchTaxArrearsCents"),
            create_count(
                f"{role}.churchMonthCount", "months", default_value=12, conditions=[require_church_member(person)]
            ),
            when=[require_topic("churchTax", person)],
        ),
        create_page("disabilityDegree", create_field(f"{role}.disabilityDegree", "integer"), when=has_disability),
        create_page("disabilityMarks", create_field(f"{role}.disabilityMarks", "multiChoice"), when=has_disability),
        create_page(
            "carriedLosses",
            create_amount(f"{losses}.generalCents"),
            create_amount(f"{losses}.shareCents"),
            create_amount(f"{losses}.capitalCents"),
            create_amount(f"{losses}.cryptoCents"),
            create_amount(f"{losses}.serviceCents"),
            when=[require_topic("carriedLosses", person)],
        ),
    ]
