"""Answers about one person's income other than wages."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field, StrictBool

from erstatto.tax.answers.value_types import Cents, DayCount, Items, Month, Options, Percent, PostalCode, Text
from erstatto.tax.answers.work_abroad import ForeignJob
from erstatto.tax.camel_model import CamelModel


class CertificateAmounts(CamelModel):
    """The amounts of a German bank's Steuerbescheinigung. Comments give the lines of Anlage KAP."""

    income_cents: Cents | None = None  # 7
    share_gain_cents: Cents | None = None  # 8, part of line 7
    other_loss_cents: Cents | None = None  # 12
    share_loss_cents: Cents | None = None  # 13
    used_allowance_cents: Cents | None = None  # 16
    withheld_tax_cents: Cents | None = None  # 37
    withheld_soli_cents: Cents | None = None  # 38
    withheld_church_tax_cents: Cents | None = None  # 39
    credited_foreign_tax_cents: Cents | None = None  # 40
    creditable_foreign_tax_cents: Cents | None = None  # 41


class BankCertificate(CertificateAmounts):
    label: Text | None = None
    further_lines: Options[Literal["shareGains", "losses", "foreignTax"]] | None = None


class BrokerTotals(CamelModel):
    """Income without German withholding, other than from funds."""

    interest_cents: Cents | None = None
    dividend_cents: Cents | None = None
    dividend_tax_cents: Cents | None = None
    share_gain_cents: Cents | None = None
    share_loss_cents: Cents | None = None
    other_gain_cents: Cents | None = None
    other_loss_cents: Cents | None = None


class Fund(CamelModel):
    """An investment fund without German withholding. The previous year's figures give the Vorabpauschale."""

    label: Text | None = None
    fund_type: Literal["equity", "mixed", "property", "foreignProperty", "other"] | None = None
    distribution_cents: Cents | None = None
    was_held_at_year_start: StrictBool | None = None
    previous_start_value_cents: Cents | None = None
    previous_end_value_cents: Cents | None = None
    previous_distribution_cents: Cents | None = None
    purchase_month: Month | None = None  # within the previous year; 1 for an earlier purchase
    was_sold: StrictBool | None = None
    proceeds_cents: Cents | None = None
    cost_cents: Cents | None = None
    taxed_advance_cents: Cents | None = None


class Capital(CertificateAmounts):
    """normalize_answers sums the certificates into the inherited amounts."""

    sources: Options[Literal["germanBank", "foreignBroker", "foreignFunds", "companyStake"]] | None = None
    certificates: Items[BankCertificate] | None = None
    broker: BrokerTotals | None = None
    funds: Items[Fund] | None = None


class CryptoSale(CamelModel):
    label: Text | None = None
    purchase_date: date | None = None
    sale_date: date | None = None
    cost_cents: Cents | None = None
    proceeds_cents: Cents | None = None
    fee_cents: Cents | None = None


class Crypto(CamelModel):
    """gain_cents and loss_cents are totals of sales within the holding period, as a tax report gives them."""

    sources: Options[Literal["sales", "report", "staking"]] | None = None
    sales: Items[CryptoSale] | None = None
    gain_cents: Cents | None = None
    loss_cents: Cents | None = None
    staking_cents: Cents | None = None


RentalFeature = Literal[
    "relatives", "belowMarket", "shortTerm", "holidayLet", "coOwnedProperty", "propertyAbroad", "rentWithVat"
]


class ShortTermLet(CamelModel):
    area_square_meters: Annotated[int, Field(strict=True, ge=1, le=10_000)] | None = None
    rented_day_count: DayCount | None = None
    vacant_day_count: DayCount | None = None
    own_use_day_count: DayCount | None = None
    is_own_use_reserved: StrictBool | None = None


class Rental(CamelModel):
    street: Text | None = None
    postal_code: PostalCode | None = None
    city: Text | None = None
    features: Options[RentalFeature] | None = None
    partner_share_percent: Percent | None = None  # the share of the other spouse
    rent_cents: Cents | None = None
    service_charge_cents: Cents | None = None
    market_rent_cents: Cents | None = None
    expects_surplus: StrictBool | None = None
    interest_cents: Cents | None = None
    repair_cents: Cents | None = None
    expense_cents: Cents | None = None  # all costs that have no field of their own
    depreciation_method: Literal["calculated", "known", "none"] | None = None
    building_cost_cents: Cents | None = None
    completion_year: Annotated[int, Field(strict=True, ge=1000, le=2100)] | None = None
    purchase_date: date | None = None
    depreciation_cents: Cents | None = None
    short_term_let: ShortTermLet | None = None


class ForeignIncome(CamelModel):
    sources: Options[Literal["exemptWage", "capital", "complexForeign"]] | None = None
    country: Text | None = None
    exempt_income_cents: Cents | None = None  # treaty-exempt wage that is on no German wage statement
    job: ForeignJob | None = None  # behind exempt_income_cents
    non_resident_income_cents: Cents | None = None  # net income in the non-resident part of a moving year


class SideIncome(CamelModel):
    sources: Options[Literal["services", "instructor", "volunteer"]] | None = None
    service_label: Text | None = None
    service_income_cents: Cents | None = None
    service_expense_cents: Cents | None = None
    instructor_income_cents: Cents | None = None
    instructor_expense_cents: Cents | None = None
    volunteer_income_cents: Cents | None = None
    volunteer_expense_cents: Cents | None = None


class Losses(CamelModel):
    """Verlustvortrag: the balances determined at the end of a year."""

    general_cents: Cents | None = None  # § 10d EStG
    share_cents: Cents | None = None  # § 20 (6) sentence 4
    capital_cents: Cents | None = None  # § 20 (6)
    crypto_cents: Cents | None = None  # § 23 (3)
    service_cents: Cents | None = None  # § 22 no. 3
