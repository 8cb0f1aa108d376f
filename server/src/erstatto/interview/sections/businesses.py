"""The pages that repeat for each business."""

from typing import Any, get_args

from erstatto.interview.builders import (
    PersonPaths,
    create_amount,
    create_count,
    create_field,
    create_income_amount,
    create_page,
    exclude_option,
    require_above,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Collection, Condition, Field, Page
from erstatto.interview.sections.work_expenses import UNCAPPED_DISTANCE_KM
from erstatto.tax import statutory_values as law
from erstatto.tax.answers.business import SalesTotals, TotalCategory, UnsupportedBusinessTopic
from erstatto.tax.year_table import YEAR_TABLE

# Sales up to this amount are within every small-business limit of every year.
LOWEST_TURNOVER_LIMIT_CENTS = min(
    parameters.small_business_rule.previous_limit_cents for parameters in YEAR_TABLE.values()
)


def require_business(person: PersonPaths) -> Condition:
    return require_selection(person.income_types, "selfEmployed", "trade")


def create_total(path: str, **attributes: Any) -> Field:
    """Create an amount that may be left empty for zero, but that the estimate waits for."""
    return create_amount(path, is_needed_for_estimate=True, **attributes)


def create_general_pages(business: str) -> list[Page]:
    has_totals = require_option(f"{business}.recordKeeping", "totals")
    return [
        # The app answers this page for the first business if the person has only one of the two income types.
        create_page("businessKind", create_field(f"{business}.kind", "choice", is_needed_for_estimate=True)),
        create_page("businessName", create_field(f"{business}.label", "text")),
        create_page(
            "accounting",
            create_field(f"{business}.accounting", "choice", blocking_options=["doubleEntry", "partnership"]),
        ),
        create_page("recordKeeping", create_field(f"{business}.recordKeeping", "choice")),
        create_page(
            "businessTopics",
            create_field(
                f"{business}.topics",
                "multiChoice",
                blocking_options=list(get_args(UnsupportedBusinessTopic)),
                option_conditions={"servicesFromAbroad": has_totals, "otherRevenue": has_totals},
            ),
        ),
    ]


def create_total_pages(business: str, vat: str) -> list[Page]:
    has_totals = require_option(f"{business}.recordKeeping", "totals")
    charges_vat = require_option(f"{vat}.status", "regular")
    charges_no_vat = exclude_option(f"{vat}.status", "regular")
    return [
        create_page(
            "businessSales", create_income_amount(f"{business}.revenueCents"), when=[has_totals, charges_no_vat]
        ),
        create_page(
            "excludedSales",
            create_amount(f"{business}.excludedSalesCents", limit_path=f"{business}.revenueCents"),
            when=[
                has_totals,
                require_option(f"{vat}.status", "smallBusiness"),
                require_above(f"{business}.revenueCents", LOWEST_TURNOVER_LIMIT_CENTS),
            ],
        ),
        create_page(
            "taxableSales",
            *(create_total(f"{business}.sales.{field.alias}") for field in SalesTotals.model_fields.values()),
            when=[has_totals, charges_vat],
        ),
        create_page(
            "otherRevenue",
            create_total(f"{business}.otherRevenueCents"),
            create_total(f"{business}.assetSaleCents"),
            create_total(f"{business}.vatRefundCents", conditions=[charges_no_vat]),
            when=[has_totals, require_selection(f"{business}.topics", "otherRevenue")],
        ),
        create_page(
            "expenseCategories",
            create_field(
                f"{business}.expenseCategories", "multiChoice", option_conditions={"vatPayment": charges_no_vat}
            ),
            when=[has_totals],
        ),
        create_page(
            "businessExpenses",
            *(
                create_total(
                    f"{business}.expenses.{category}Cents",
                    conditions=[require_selection(f"{business}.expenseCategories", category)],
                )
                for category in get_args(TotalCategory)
            ),
            create_total(
                f"{business}.vatPaymentCents",
                conditions=[charges_no_vat, require_selection(f"{business}.expenseCategories", "vatPayment")],
            ),
            create_total(f"{business}.expenseCents"),
            when=[has_totals],
        ),
        create_page(
            "vatAmounts",
            create_total(f"{business}.inputVatCents"),
            create_total(f"{business}.vatPaymentCents"),
            create_total(f"{business}.vatRefundCents"),
            when=[has_totals, charges_vat],
        ),
        create_page(
            "servicesFromAbroad",
            create_amount(f"{business}.euPurchaseCents"),
            create_amount(f"{business}.nonEuPurchaseCents"),
            when=[has_totals, require_selection(f"{business}.topics", "servicesFromAbroad")],
        ),
    ]


def create_topic_pages(business: str) -> list[Page]:
    def create_topic_page(page_id: str, topic: str, *fields: Field) -> Page:
        return create_page(page_id, *fields, when=[require_selection(f"{business}.topics", topic)])

    return [
        create_topic_page("businessHomeOffice", "homeOffice", create_count(f"{business}.homeOfficeDayCount", "days")),
        create_topic_page(
            "privateCar", "privateCar", create_field(f"{business}.drivenKm", "distance", unit="km", default_value=0)
        ),
        create_topic_page(
            "businessTripDays",
            "tripDays",
            create_count(f"{business}.partialTripDayCount", "days"),
            create_count(f"{business}.fullTripDayCount", "days"),
        ),
        create_topic_page(
            "premisesCommute",
            "premisesCommute",
            create_field(f"{business}.commuteDistanceKm", "distance", unit="km"),
            create_field(f"{business}.commuteDayCount", "integer", unit="days"),
        ),
        create_page(
            "premisesCommuteByCar",
            create_field(f"{business}.commutesByCar", "boolean"),
            when=[require_above(f"{business}.commuteDistanceKm", UNCAPPED_DISTANCE_KM)],
        ),
        create_topic_page(
            "businessAccount",
            "businessAccount",
            create_amount(f"{business}.withdrawalCents"),
            create_amount(f"{business}.contributionCents"),
        ),
    ]


def create_result_pages(business: str) -> list[Page]:
    """The server answers the statement's page. Until recordKeeping is chosen, two plain totals give an estimate."""
    revenue_path, expense_path = f"{business}.revenueCents", f"{business}.expenseCents"
    return [
        create_page(
            "businessStatement",
            create_income_amount(f"{business}.statement.revenueCents", derived_path=revenue_path),
            create_income_amount(f"{business}.statement.expenseCents", derived_path=expense_path),
            create_field(f"{business}.statement.profitCents", "money", derived_path=revenue_path),
        ),
        create_page(
            "tradeTaxRate",
            create_field(f"{business}.tradeTaxRatePercent", "integer", unit="percent"),
            when=[
                require_option(f"{business}.kind", "trade"),
                require_above(f"{business}.statement.profitCents", law.TRADE_TAX_ALLOWANCE_CENTS),
            ],
        ),
        create_page(
            "investmentInterest",
            create_amount(f"{business}.investmentInterestCents", limit_path=f"{business}.statement.interestCents"),
            when=[require_above(f"{business}.statement.interestCents", law.UNRESTRICTED_BUSINESS_INTEREST_CENTS)],
        ),
    ]


def create_business_collection(person: PersonPaths) -> Collection:
    businesses = f"{person.role}.businesses"
    business = f"{businesses}.*"
    return Collection(
        id="businesses",
        path=businesses,
        pages=[
            *create_general_pages(business),
            *create_total_pages(business, f"{person.role}.vat"),
            *create_topic_pages(business),
            *create_result_pages(business),
        ],
        conditions=[require_business(person)],
        item_conditions=[require_selection(person.income_types, kind) for kind in ("selfEmployed", "trade")],
        name_field="label",
    )
