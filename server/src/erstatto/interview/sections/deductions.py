"""The rarer deductions, and the "Which of these apply?" page that gates them."""

from erstatto.interview.builders import (
    TAXPAYER,
    PersonPaths,
    create_amount,
    create_count,
    create_field,
    create_page,
    create_required_collection,
    exclude_option,
    repeat_per_person,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Condition, Entry
from erstatto.interview.sections.employment import require_church_member

CARED = "deductions.caredPersons.*"
SUPPORTED = "deductions.supportedPersons.*"


def create_topics_page(person: PersonPaths) -> list[Entry]:
    has_job = require_selection(person.income_types, "employment")
    option_conditions = dict.fromkeys(["businessTrips", "doubleHousehold", "workMove"], has_job)
    return [create_page("topics", create_field(person.topics, "multiChoice", option_conditions=option_conditions))]


def require_topic(topic: str, person: PersonPaths = TAXPAYER) -> Condition:
    return require_selection(person.topics, topic)


TOPIC_ENTRIES = repeat_per_person(create_topics_page)

CARED_PERSON_PAGES = [
    create_page(
        "caredPerson", create_field(f"{CARED}.label", "text"), create_count(f"{CARED}.carerCount", default_value=1)
    ),
    create_page("careLevel", create_field(f"{CARED}.careLevel", "choice")),
]

IS_SUPPORT_ELIGIBLE = require_option(f"{SUPPORTED}.isEligible", True)
SUPPORTED_PERSON_PAGES = [
    create_page("supportedPerson", create_field(f"{SUPPORTED}.label", "text")),
    create_page("supportEligibility", create_field(f"{SUPPORTED}.isEligible", "boolean")),
    create_page("supportResidence", create_field(f"{SUPPORTED}.residence", "choice"), when=[IS_SUPPORT_ELIGIBLE]),
    create_page(
        "supportPayments",
        create_field(
            f"{SUPPORTED}.paidCents", "money", conditions=[exclude_option(f"{SUPPORTED}.residence", "household")]
        ),
        create_count(f"{SUPPORTED}.monthCount", "months", default_value=12),
        create_amount(f"{SUPPORTED}.healthInsuranceCents", limit_path=f"{SUPPORTED}.paidCents"),
        create_amount(f"{SUPPORTED}.otherSupportCents"),
        when=[IS_SUPPORT_ELIGIBLE],
    ),
    create_page(
        "supportIncome",
        create_amount(f"{SUPPORTED}.incomeCents"),
        create_amount(f"{SUPPORTED}.benefitCents"),
        create_amount(f"{SUPPORTED}.grantCents"),
        when=[IS_SUPPORT_ELIGIBLE],
    ),
]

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
    create_required_collection("caredPersons", "deductions.caredPersons", require_topic("care"), CARED_PERSON_PAGES),
    create_required_collection(
        "supportedPersons", "deductions.supportedPersons", require_topic("maintenance"), SUPPORTED_PERSON_PAGES
    ),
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
