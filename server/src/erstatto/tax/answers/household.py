"""The answers that spouses share."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field, StrictBool, StringConstraints

from erstatto.tax.answers.value_types import (
    Cents,
    Items,
    Month,
    MonthCount,
    Options,
    Percent,
    PostalCode,
    ShortText,
    TaxNumber,
    Text,
)
from erstatto.tax.camel_model import CamelModel
from erstatto.tax.identifiers import Iban, TaxId

IncomeType = Literal["employment", "selfEmployed", "trade", "capital", "crypto", "rental", "foreign", "side"]
UnsupportedIncomeType = Literal["pension", "partnership", "agriculture", "corporation"]
FederalState = Literal["BW", "BY", "BE", "BB", "HB", "HH", "HE", "MV", "NI", "NW", "RP", "SL", "SN", "ST", "SH", "TH"]
PersonCircumstance = Literal["furtherEmployers", "wageReplacement", "studying", "miniJob"]
Circumstance = Literal[PersonCircumstance, "children", "movedAcrossBorder"]
PersonTopic = Literal[
    "businessTrips",
    "doubleHousehold",
    "workMove",
    "otherInsurance",
    "pensionPlan",
    "riester",
    "churchTax",
    "disability",
    "carriedLosses",
]
Topic = Literal["householdServices", "donations", "medical", PersonTopic, "care", "maintenance", "advanceTaxPayments"]
FilingDutyTrigger = Literal["requestedByTaxOffice", "withholdingAllowance", "capitalLetterS"]


class Household(CamelModel):
    """circumstances and topics are the taxpayer's own and the shared ones."""

    marital_status: Literal["single", "married", "separated", "divorced", "widowed"] | None = None
    marital_status_date: date | None = None
    assessment_type: Literal["joint", "individual"] | None = None
    person_a: Literal["taxpayer", "spouse"] | None = None  # whom a joint return names first
    federal_state: FederalState | None = None
    circumstances: Options[Circumstance] | None = None
    topics: Options[Topic] | None = None
    spouse_income_types: Options[Literal[IncomeType, UnsupportedIncomeType]] | None = None
    spouse_circumstances: Options[Literal[PersonCircumstance, "spouseAbroad"]] | None = None
    spouse_topics: Options[PersonTopic] | None = None
    is_single_parent: StrictBool | None = None
    single_parent_start_month: Month | None = None
    single_parent_end_month: Month | None = None
    border_move: Literal["arrived", "left"] | None = None
    border_move_date: date | None = None
    departure_facts: Options[Literal["plansReturn", "lowTaxCountry", "companyStake"]] | None = None
    filing_duty_triggers: Options[FilingDutyTrigger] | None = None
    waives_loss_carry_back: StrictBool | None = None


class Child(CamelModel):
    first_name: Text | None = None
    birth_date: date | None = None
    parentage: Literal["both", "taxpayer", "spouse"] | None = None
    other_parent: Literal["sharesAllowances", "careAllowanceTransferred", "absent"] | None = None
    lives_in_household: StrictBool | None = None
    adult_status: Literal["training", "trainingAway", "jobSeeking", "disabled", "none"] | None = None
    status_start_month: Month | None = None
    status_end_month: Month | None = None
    topics: Options[Literal["childcare", "schoolFees", "healthInsurance", "disability", "otherRelationship"]] | None = (
        None
    )
    childcare_cents: Cents | None = None
    other_parent_childcare_cents: Cents | None = None  # part of childcare_cents
    childcare_provider: Text | None = None
    school_fee_cents: Cents | None = None
    other_parent_school_fee_cents: Cents | None = None  # part of school_fee_cents
    school_name: Text | None = None
    health_insurance_cents: Cents | None = None
    disability_degree: Percent | None = None
    is_helpless: StrictBool | None = None
    last_name: Text | None = None
    tax_id: TaxId | None = None
    benefits_office: Text | None = None  # Familienkasse
    relationship: Literal["own", "foster", "step"] | None = None  # "own" while unanswered
    other_parent_name: Text | None = None
    absence_reason: Literal["noMaintenance", "abroad", "deceased", "unknown"] | None = None
    other_parent_death_date: date | None = None
    parents_live_together: StrictBool | None = None
    training_stage: Literal["first", "further", "furtherWithMiniJob", "furtherWithJob"] | None = None
    weekly_work_hour_count: Annotated[int, Field(strict=True, ge=1, le=20)] | None = None
    away_address: Text | None = None
    policyholder: Literal["parent", "child"] | None = None
    care_insurance_cents: Cents | None = None  # part of health_insurance_cents


class CaredPerson(CamelModel):
    label: Text | None = None
    tax_id: TaxId | None = None
    care_level: Literal["two", "three", "fourOrFive"] | None = None
    carer_count: Annotated[int, Field(strict=True, ge=1, le=10)] | None = None  # spouses count as one
    carer: Literal["taxpayer", "spouse", "both"] | None = None  # for joint assessment
    birth_date: date | None = None
    relationship: Text | None = None
    address: Text | None = None
    lives_in_germany: StrictBool | None = None


class SupportedPerson(CamelModel):
    """A recipient of maintenance, § 33a (1) EStG. The amounts are those of the months of support."""

    label: Text | None = None
    is_eligible: StrictBool | None = None
    residence: Literal["household", "germany", "group1", "group2", "group3", "group4"] | None = None
    month_count: MonthCount | None = None
    paid_cents: Cents | None = None
    health_insurance_cents: Cents | None = None
    income_cents: Cents | None = None
    benefit_cents: Cents | None = None
    grant_cents: Cents | None = None
    other_support_cents: Cents | None = None  # from anyone but the spouses
    other_supporter: Text | None = None
    tax_id: TaxId | None = None
    birth_date: date | None = None
    relationship: Text | None = None
    occupation: Text | None = None  # with the marital status
    asset_cents: Cents | None = None
    first_month: Month | None = None
    address: Text | None = None
    country: Text | None = None
    household_size: Annotated[int, Field(strict=True, ge=1, le=20)] | None = None
    has_need_certificate: StrictBool | None = None  # Unterhaltserklärung


class Deductions(CamelModel):
    donation_cents: Cents | None = None
    party_donation_cents: Cents | None = None
    medical_cents: Cents | None = None
    medical_refund_cents: Cents | None = None
    household_service_cents: Cents | None = None
    craftsman_labor_cents: Cents | None = None
    household_mini_job_cents: Cents | None = None
    cared_persons: Items[CaredPerson] | None = None
    supported_persons: Items[SupportedPerson] | None = None


class TaxpayerShares(CamelModel):
    """The part of each shared cost that the taxpayer paid. Only individual assessment needs it; the default is half."""

    child_cost_percent: Percent | None = None
    household_service_percent: Percent | None = None
    donation_percent: Percent | None = None
    medical_percent: Percent | None = None
    care_percent: Percent | None = None
    maintenance_percent: Percent | None = None
    advance_payment_percent: Percent | None = None


class AdvanceTaxPayments(CamelModel):
    income_tax_cents: Cents | None = None
    soli_cents: Cents | None = None
    church_tax_cents: Cents | None = None


class Address(CamelModel):
    street: Text | None = None
    house_number: ShortText | None = None
    postal_code: PostalCode | None = None
    foreign_postal_code: ShortText | None = None
    city: Text | None = None
    country: Text | None = None


class TaxOffice(CamelModel):
    has_tax_number: StrictBool | None = None
    tax_number: TaxNumber | None = None
    office_number: Annotated[str, StringConstraints(pattern=r"^[0-9]{4}$")] | None = None
    # With individual assessment.
    has_spouse_tax_number: StrictBool | None = None
    spouse_tax_number: TaxNumber | None = None


class BankAccount(CamelModel):
    has_account: StrictBool | None = None
    iban: Iban | None = None
    bic: ShortText | None = None
    holder: Literal["taxpayer", "spouse", "both"] | None = None
