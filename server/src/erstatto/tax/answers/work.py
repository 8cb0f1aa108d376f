"""Answers about one person's jobs and studies, and what they cost."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field, StrictBool

from erstatto.tax.answers.value_types import Cents, DayCount, DistanceKm, MonthCount, Options, PersonCount, Text
from erstatto.tax.answers.work_abroad import Secondment
from erstatto.tax.camel_model import CamelModel

WageStatementLine = Literal[
    "spouseChurchTax",
    "pensionPayments",
    "severance",
    "wageReplacement",
    "exemptForeignWage",
    "commuteSubsidy",
    "travelSubsidy",
    "professionalPension",
    "healthSubsidy",
]


class Employment(CamelModel):
    """One wage statement (Lohnsteuerbescheinigung). Comments give its line numbers."""

    employer_name: Text | None = None
    source: Literal["wageStatement", "payslip"] | None = None
    tax_class: Literal["I", "II", "III", "IV", "IVWithFactor", "V", "VI"] | None = None
    is_civil_servant: StrictBool | None = None  # or otherwise earning a pension without contributions
    further_lines: Options[WageStatementLine] | None = None
    printed_gross_wage_cents: Cents | None = None  # 3, which includes line 10 from 2025
    gross_wage_cents: Cents | None = None  # derived from line 3; excludes severance_pay_cents in every year
    wage_tax_cents: Cents | None = None  # 4
    soli_cents: Cents | None = None  # 5
    church_tax_cents: Cents | None = None  # 6
    spouse_church_tax_cents: Cents | None = None  # 7
    severance_pay_cents: Cents | None = None  # 10
    severance_wage_tax_cents: Cents | None = None  # 11, until 2024
    severance_soli_cents: Cents | None = None  # 12, until 2024
    severance_church_tax_cents: Cents | None = None  # 13, until 2024
    severance_spouse_church_tax_cents: Cents | None = None  # 14, until 2024
    included_severance_cents: Cents | None = None  # 19, until 2024; part of line 3
    is_severance_concentrated: StrictBool | None = None  # Zusammenballung, the condition of § 34 EStG
    wage_replacement_cents: Cents | None = None  # 15
    treaty_exempt_wage_cents: Cents | None = None  # 16a
    decree_exempt_wage_cents: Cents | None = None  # 16b
    tax_free_commute_subsidy_cents: Cents | None = None  # 17
    flat_taxed_commute_subsidy_cents: Cents | None = None  # 18
    meal_subsidy_cents: Cents | None = None  # 20
    double_household_subsidy_cents: Cents | None = None  # 21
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
    work_abroad: Secondment | None = None  # behind line 16


class Commute(CamelModel):
    distance_km: DistanceKm | None = None
    day_count: DayCount | None = None
    transport_mode: Literal["car", "publicTransport", "parkAndRide", "other"] | None = None
    uses_car: StrictBool | None = None  # derived from transport_mode
    car_distance_km: DistanceKm | None = None  # the part of distance_km driven with park and ride
    ticket_cents: Cents | None = None
    workplace_address: Text | None = None


class WorkExpense(CamelModel):
    category: Literal["equipment", "training", "union", "other"] | None = None
    label: Text | None = None
    amount_cents: Cents | None = None
    work_share_percent: Annotated[int, Field(strict=True, ge=1, le=100)] | None = None
    equipment_kind: Literal["computer", "phone", "furniture", "other"] | None = None
    purchase_date: date | None = None
    useful_life_year_count: Annotated[int, Field(strict=True, ge=1, le=30)] | None = None


class BusinessTrips(CamelModel):
    """Auswärtstätigkeit: the year's totals."""

    driven_km: Annotated[int, Field(strict=True, ge=0, le=200_000)] | None = None
    cost_cents: Cents | None = None
    reimbursed_cents: Cents | None = None
    partial_day_count: DayCount | None = None  # more than 8 hours, without a night
    travel_day_count: DayCount | None = None  # first and last days of overnight trips
    full_day_count: DayCount | None = None
    breakfast_count: DayCount | None = None
    meal_count: Annotated[int, Field(strict=True, ge=0, le=732)] | None = None
    vehicle_night_count: DayCount | None = None
    foreign_per_diem_cents: Cents | None = None


class DoubleHousehold(CamelModel):
    """Doppelte Haushaltsführung, with the second home in Germany."""

    has_main_household: StrictBool | None = None
    month_count: MonthCount | None = None
    lodging_cents: Cents | None = None
    furniture_cents: Cents | None = None
    distance_km: DistanceKm | None = None
    trip_count: Annotated[int, Field(strict=True, ge=0, le=53)] | None = None
    travel_day_count: Annotated[int, Field(strict=True, ge=0, le=92)] | None = None
    full_day_count: Annotated[int, Field(strict=True, ge=0, le=92)] | None = None
    reason: Text | None = None
    work_city: Text | None = None
    start_date: date | None = None
    end_date: date | None = None  # asked unless month_count is 12
    main_city: Text | None = None
    main_start_date: date | None = None


class WorkMove(CamelModel):
    loading_date: date | None = None
    further_person_count: PersonCount | None = None
    has_own_dwelling: StrictBool | None = None  # both before and after the move
    cost_cents: Cents | None = None


class Education(CamelModel):
    """Studies or vocational training. `first` is an Erstausbildung outside an employment, § 9 (6) EStG."""

    stage: Literal["first", "withinEmployment", "further"] | None = None
    label: Text | None = None
    fee_cents: Cents | None = None
    material_cents: Cents | None = None
    other_cents: Cents | None = None
    distance_km: DistanceKm | None = None
    day_count: DayCount | None = None
    uses_car: StrictBool | None = None
    home_day_count: DayCount | None = None
    campus_address: Text | None = None
