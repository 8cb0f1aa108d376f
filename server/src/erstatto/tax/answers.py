"""The answers document of one tax return. Every field is optional, and None means unanswered, not zero."""

from datetime import date
from typing import Annotated, Any, Literal, TypeVar

from pydantic import Field, PastDate, StrictBool, StringConstraints

from erstatto.tax.camel_model import CamelModel
from erstatto.tax.identifiers import Iban, TaxId

MAX_AMOUNT_CENTS = 10_000_000_00
MAX_ITEM_COUNT = 200

Cents = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT_CENTS)]
SignedCents = Annotated[int, Field(strict=True, ge=-MAX_AMOUNT_CENTS, le=MAX_AMOUNT_CENTS)]
DayCount = Annotated[int, Field(strict=True, ge=0, le=366)]
Text = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
ItemId = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9_-]{0,39}$")]

ItemT = TypeVar("ItemT")
Items = Annotated[dict[ItemId, ItemT], Field(max_length=MAX_ITEM_COUNT)]
Options = Annotated[list[ItemT], Field(max_length=MAX_ITEM_COUNT)]

IncomeType = Literal["employment", "selfEmployed", "trade", "capital", "crypto", "rental", "foreign", "side"]
FederalState = Literal["BW", "BY", "BE", "BB", "HB", "HH", "HE", "MV", "NI", "NW", "RP", "SL", "SN", "ST", "SH", "TH"]
Circumstance = Literal["furtherEmployers", "wageReplacement", "children", "movedAcrossBorder"]
FilingDutyTrigger = Literal["requestedByTaxOffice", "withholdingAllowance", "capitalLetterS"]
StatementLine = Literal[
    "pensionPayments",
    "severance",
    "wageReplacement",
    "exemptForeignWage",
    "commuteSubsidy",
    "professionalPension",
    "healthSubsidy",
]


class Employment(CamelModel):
    """One wage statement (Lohnsteuerbescheinigung). Comments give its line numbers."""

    employer_name: Text | None = None
    tax_class: Literal["I", "II", "III", "IV", "V", "VI"] | None = None
    further_lines: Options[StatementLine] | None = None
    printed_gross_wage_cents: Cents | None = None  # 3, which includes line 10 from 2025
    gross_wage_cents: Cents | None = None  # derived from line 3; excludes severance_pay_cents in every year
    wage_tax_cents: Cents | None = None  # 4
    soli_cents: Cents | None = None  # 5
    church_tax_cents: Cents | None = None  # 6
    severance_pay_cents: Cents | None = None  # 10
    severance_wage_tax_cents: Cents | None = None  # 11, until 2024
    severance_soli_cents: Cents | None = None  # 12, until 2024
    severance_church_tax_cents: Cents | None = None  # 13, until 2024
    included_severance_cents: Cents | None = None  # 19, until 2024; part of line 3
    is_severance_concentrated: StrictBool | None = None  # Zusammenballung, the condition of § 34 EStG
    wage_replacement_cents: Cents | None = None  # 15
    tax_free_commute_subsidy_cents: Cents | None = None  # 17
    flat_taxed_commute_subsidy_cents: Cents | None = None  # 18
    pension_employer_cents: Cents | None = None  # 22a
    professional_pension_employer_cents: Cents | None = None  # 22b
    pension_employee_cents: Cents | None = None  # 23a
    professional_pension_employee_cents: Cents | None = None  # 23b
    statutory_health_subsidy_cents: Cents | None = None  # 24a
    private_health_subsidy_cents: Cents | None = None  # 24b
    care_subsidy_cents: Cents | None = None  # 24c
    health_insurance_cents: Cents | None = None  # 25
    care_insurance_cents: Cents | None = None  # 26
    unemployment_insurance_cents: Cents | None = None  # 27


class Commute(CamelModel):
    distance_km: Annotated[int, Field(strict=True, ge=0, le=1000)] | None = None
    day_count: DayCount | None = None
    transport_mode: Literal["car", "publicTransport", "other"] | None = None
    uses_car: StrictBool | None = None  # derived from transport_mode
    ticket_cents: Cents | None = None


class WorkExpense(CamelModel):
    category: Literal["equipment", "training", "union", "other"] | None = None
    label: Text | None = None
    amount_cents: Cents | None = None
    work_share_percent: Annotated[int, Field(strict=True, ge=1, le=100)] | None = None
    equipment_kind: Literal["computer", "phone", "furniture", "other"] | None = None
    purchase_date: date | None = None
    useful_life_year_count: Annotated[int, Field(strict=True, ge=1, le=30)] | None = None


class Insurance(CamelModel):
    """Contributions paid outside payroll."""

    health_insurance_type: Literal["none", "private", "statutoryWithSickPay", "statutoryWithoutSickPay"] | None = None
    basic_health_cents: Cents | None = None
    care_cents: Cents | None = None
    health_refund_cents: Cents | None = None
    basic_pension_cents: Cents | None = None
    other_insurance_cents: Cents | None = None


class Person(CamelModel):
    first_name: Text | None = None
    last_name: Text | None = None
    birth_date: PastDate | None = None
    tax_id: TaxId | None = None
    religion: Literal["none", "catholic", "protestant", "otherTaxing"] | None = None
    church_month_count: Annotated[int, Field(strict=True, ge=1, le=12)] | None = None
    church_tax_refund_cents: Cents | None = None
    church_tax_arrears_cents: Cents | None = None
    home_office_day_count: DayCount | None = None
    wage_replacement_cents: SignedCents | None = None  # negative for a net repayment
    employments: Items[Employment] | None = None
    commutes: Items[Commute] | None = None
    work_expenses: Items[WorkExpense] | None = None
    insurance: Insurance | None = None


class Household(CamelModel):
    marital_status: Literal["single", "divorced", "married", "widowed"] | None = None
    assessment_type: Literal["joint"] | None = None
    federal_state: FederalState | None = None
    is_single_parent: Literal[False] | None = None
    circumstances: Options[Circumstance] | None = None
    filing_duty_triggers: Options[FilingDutyTrigger] | None = None


class Address(CamelModel):
    street: Text | None = None
    house_number: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=12)] | None = None
    postal_code: Annotated[str, StringConstraints(pattern=r"^[0-9]{5}$")] | None = None
    city: Text | None = None


class BankAccount(CamelModel):
    iban: Iban | None = None


class Answers(CamelModel):
    income_types: Annotated[Options[IncomeType], Field(min_length=1)] | None = None
    household: Household | None = None
    taxpayer: Person | None = None
    spouse: Person | None = None
    address: Address | None = None
    bank_account: BankAccount | None = None


AnswersDocument = dict[str, Any]


def dump_answers(answers: Answers) -> AnswersDocument:
    """Return the JSON form of answers, without the unanswered fields."""
    return answers.model_dump(mode="json", exclude_none=True)
