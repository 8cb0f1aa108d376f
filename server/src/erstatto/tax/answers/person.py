"""The answers that exist once per spouse."""

from typing import Literal

from pydantic import PastDate, StrictBool

from erstatto.tax.answers.business import Business, VatAnswers
from erstatto.tax.answers.income import Capital, Crypto, ForeignIncome, Losses, Rental, SideIncome
from erstatto.tax.answers.statements import VatSummary
from erstatto.tax.answers.value_types import (
    Cents,
    DayCount,
    Items,
    MonthCount,
    Options,
    Percent,
    PersonCount,
    SignedCents,
    Text,
)
from erstatto.tax.answers.work import (
    BusinessTrips,
    Commute,
    DoubleHousehold,
    Education,
    Employment,
    WorkExpense,
    WorkMove,
)
from erstatto.tax.camel_model import CamelModel
from erstatto.tax.identifiers import TaxId

PersonRole = Literal["taxpayer", "spouse"]
# Merkzeichen G, aG, and H, Bl or TBl.
DisabilityMark = Literal["walking", "severeWalking", "helpless"]
HealthInsuranceType = Literal["none", "private", "privateWithAid", "statutoryWithSickPay", "statutoryWithoutSickPay"]
TaxingCommunity = Literal[
    "oldCatholic",
    "reformed",
    "frenchReformed",
    "reformedBueckeburg",
    "reformedStadthagen",
    "jewishBaden",
    "jewishWuerttemberg",
    "jewishBavaria",
    "jewishHamburg",
    "jewishFrankfurt",
    "jewishHesse",
    "jewishNorthRhineWestphalia",
    "jewishKoblenz",
    "jewishSaarland",
    "freeBaden",
    "freeOffenbach",
    "freeAlzey",
    "freeMainz",
    "freePalatinate",
    "other",
]


class Insurance(CamelModel):
    """Contributions paid outside payroll."""

    health_insurance_type: HealthInsuranceType | None = None
    basic_health_cents: Cents | None = None
    care_cents: Cents | None = None
    health_refund_cents: Cents | None = None
    basic_pension_cents: Cents | None = None  # Rürup
    voluntary_pension_cents: Cents | None = None  # state pension or professional scheme
    voluntary_pension_scheme: Literal["state", "professional"] | None = None
    other_insurance_cents: Cents | None = None


class Riester(CamelModel):
    eligibility: Literal["direct", "indirect"] | None = None
    contribution_cents: Cents | None = None
    previous_pay_cents: Cents | None = None
    older_child_count: PersonCount | None = None  # born before 2008
    younger_child_count: PersonCount | None = None


class Person(CamelModel):
    first_name: Text | None = None
    last_name: Text | None = None
    birth_date: PastDate | None = None
    birth_city: Text | None = None
    nationality: Text | None = None
    tax_id: TaxId | None = None
    religion: Literal["none", "catholic", "protestant", "otherTaxing"] | None = None
    taxing_community: TaxingCommunity | None = None
    church_month_count: MonthCount | None = None
    church_change: Literal["left", "joined"] | None = None
    church_tax_refund_cents: Cents | None = None
    church_tax_arrears_cents: Cents | None = None
    disability_degree: Percent | None = None
    disability_marks: Options[DisabilityMark] | None = None

    employments: Items[Employment] | None = None
    mini_job_taxation: Literal["flatRate", "wageStatement"] | None = None
    wage_replacement_cents: SignedCents | None = None  # negative for a net repayment
    repaid_wage_replacement_cents: Cents | None = None
    commutes: Items[Commute] | None = None
    home_office_day_count: DayCount | None = None
    has_other_desk: StrictBool | None = None
    work_expenses: Items[WorkExpense] | None = None
    business_trips: BusinessTrips | None = None
    double_household: DoubleHousehold | None = None
    work_move: WorkMove | None = None
    education: Education | None = None

    businesses: Items[Business] | None = None
    vat: VatAnswers | None = None
    vat_summary: VatSummary | None = None
    capital: Capital | None = None
    crypto: Crypto | None = None
    rentals: Items[Rental] | None = None
    foreign: ForeignIncome | None = None
    side_income: SideIncome | None = None
    carried_losses: Losses | None = None

    insurance: Insurance | None = None
    riester: Riester | None = None
