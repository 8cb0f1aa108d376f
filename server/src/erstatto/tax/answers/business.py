"""Answers about a business and its owner's VAT."""

from datetime import date
from typing import Annotated, Literal, Self

from pydantic import Field, StrictBool, model_validator

from erstatto.tax.answers.statements import IncomeSurplusStatement
from erstatto.tax.answers.value_types import Cents, DayCount, DistanceKm, Items, Options, TaxNumber, Text
from erstatto.tax.camel_model import CamelModel

UnsupportedBusinessTopic = Literal[
    "businessCar", "crossBorderGoods", "privateUseOfGoods", "specialDepreciation", "specialVatScheme", "businessClosed"
]
BusinessTopic = Literal[
    "homeOffice",
    "privateCar",
    "tripDays",
    "premisesCommute",
    "servicesFromAbroad",
    "otherRevenue",
    "businessAccount",
    UnsupportedBusinessTopic,
]
TotalCategory = Literal[
    "goods",
    "subcontractors",
    "wages",
    "rent",
    "phone",
    "software",
    "supplies",
    "lowValueAssets",
    "transport",
    "accommodation",
    "meals",
    "gifts",
    "advertising",
    "training",
    "advice",
    "feesAndInsurance",
    "interest",
]


class SalesTotals(CamelModel):
    """The sales of an owner who charges VAT, without the VAT."""

    standard_cents: Cents | None = None
    reduced_cents: Cents | None = None
    exempt_cents: Cents | None = None
    eu_business_cents: Cents | None = None
    non_eu_business_cents: Cents | None = None


class ExpenseTotals(CamelModel):
    """One amount per TotalCategory, without the VAT that the owner deducts."""

    goods_cents: Cents | None = None
    subcontractors_cents: Cents | None = None
    wages_cents: Cents | None = None
    rent_cents: Cents | None = None
    phone_cents: Cents | None = None
    software_cents: Cents | None = None
    supplies_cents: Cents | None = None
    low_value_assets_cents: Cents | None = None
    transport_cents: Cents | None = None
    accommodation_cents: Cents | None = None
    meals_cents: Cents | None = None
    gifts_cents: Cents | None = None
    advertising_cents: Cents | None = None
    training_cents: Cents | None = None
    advice_cents: Cents | None = None
    fees_and_insurance_cents: Cents | None = None
    interest_cents: Cents | None = None


class Asset(CamelModel):
    """An entry of the asset register. The app saves it as a whole, so its fields are required."""

    label: Text
    kind: Literal["computer", "phone", "furniture", "other"]
    purchase_date: date
    net_cost_cents: Cents
    # VAT that was not deductible in the year of purchase is part of the cost, § 9b (1) EStG.
    unclaimed_vat_cents: Cents
    business_share_percent: Annotated[int, Field(strict=True, ge=10, le=100)]
    # For the kind other. The Ministry of Finance's table gives the rest.
    useful_life_year_count: Annotated[int, Field(strict=True, ge=2, le=50)] | None = None
    disposal_date: date | None = None

    @model_validator(mode="after")
    def check_consistency(self) -> Self:
        if self.kind == "other" and self.useful_life_year_count is None:
            raise ValueError("kind=other requires usefulLifeYearCount")
        if self.disposal_date and self.disposal_date < self.purchase_date:
            raise ValueError("disposalDate is before purchaseDate")
        return self


class Business(CamelModel):
    kind: Literal["selfEmployed", "trade"] | None = None
    label: Text | None = None
    accounting: Literal["cashBasis", "doubleEntry", "partnership"] | None = None
    record_keeping: Literal["totals", "transactions"] | None = None
    topics: Options[BusinessTopic] | None = None
    # The part of the interest that is for loans for fixed assets.
    investment_interest_cents: Cents | None = None
    trade_tax_rate_percent: Annotated[int, Field(strict=True, ge=200, le=1200)] | None = None

    # Typed yearly totals. revenue_cents are the sales of an owner who charges no VAT, and expense_cents are the costs
    # without a field of their own. normalize_answers replaces both with the totals of the statement, if there is one.
    revenue_cents: Cents | None = None
    expense_cents: Cents | None = None
    # The part of a small business's revenue_cents that is exempt or not taxable in Germany, and so is no turnover.
    excluded_sales_cents: Cents | None = None
    sales: SalesTotals | None = None
    other_revenue_cents: Cents | None = None
    asset_sale_cents: Cents | None = None
    expense_categories: Options[Literal[TotalCategory, "vatPayment"]] | None = None
    expenses: ExpenseTotals | None = None
    input_vat_cents: Cents | None = None
    vat_payment_cents: Cents | None = None
    vat_refund_cents: Cents | None = None
    # Services from abroad. They are among the expenses already, and these two count for VAT only.
    eu_purchase_cents: Cents | None = None
    non_eu_purchase_cents: Cents | None = None

    # What no payment shows.
    assets: Items[Asset] | None = None
    home_office_day_count: DayCount | None = None
    driven_km: Annotated[int, Field(strict=True, ge=0, le=200_000)] | None = None
    partial_trip_day_count: DayCount | None = None
    full_trip_day_count: DayCount | None = None
    commute_distance_km: DistanceKm | None = None
    commute_day_count: DayCount | None = None
    commutes_by_car: StrictBool | None = None
    withdrawal_cents: Cents | None = None
    contribution_cents: Cents | None = None

    has_tax_number: StrictBool | None = None
    tax_number: TaxNumber | None = None

    statement: IncomeSurplusStatement | None = None


class VatAnswers(CamelModel):
    """One set for all businesses of a person, which form one enterprise: § 2 (1) UStG."""

    status: Literal["smallBusiness", "regular", "exempt", "vatStatusChange"] | None = None
    is_first_year: StrictBool | None = None
    previous_turnover_cents: Cents | None = None
    # Ist- or Soll-Versteuerung, §§ 16 and 20 UStG.
    method: Literal["cash", "accrual"] | None = None
    # Customers' unpaid invoices on 1 January and 31 December, including VAT.
    opening_standard_cents: Cents | None = None
    closing_standard_cents: Cents | None = None
    opening_reduced_cents: Cents | None = None
    closing_reduced_cents: Cents | None = None
    # The VAT in suppliers' unpaid invoices on those days.
    opening_input_vat_cents: Cents | None = None
    closing_input_vat_cents: Cents | None = None
    # What the advance returns for the year declared, whenever it was paid.
    advance_payment_cents: Cents | None = None
    advance_refund_cents: Cents | None = None
    exemption: (
        Literal["medicalCare", "teaching", "nursing", "youthWork", "insuranceAgent", "letting", "other"] | None
    ) = None
    # The owner files the VAT return outside the app.
    sends_own_return: StrictBool | None = None

    @property
    def charges_vat(self) -> bool:
        """Only an owner who charges VAT deducts input VAT."""
        return self.status == "regular"
