"""Capital income at German banks and foreign brokers."""

from erstatto.interview.builders import (
    PersonPaths,
    create_amount,
    create_count,
    create_field,
    create_income_amount,
    create_page,
    create_required_collection,
    require_option,
    require_selection,
)
from erstatto.interview.catalog_model import Condition, Entry, Page
from erstatto.interview.sections.employment import require_church_member


def create_certificate_pages(person: PersonPaths, certificate: str) -> list[Page]:
    income = f"{certificate}.incomeCents"

    def require_line(option: str) -> list[Condition]:
        return [require_selection(f"{certificate}.furtherLines", option)]

    return [
        create_page(
            "bankIncome",
            create_field(f"{certificate}.label", "text"),
            create_income_amount(income),
            create_amount(f"{certificate}.usedAllowanceCents", limit_path=income),
        ),
        create_page(
            "bankTaxes",
            create_amount(f"{certificate}.withheldTaxCents", is_needed_for_estimate=True, limit_path=income),
            create_amount(f"{certificate}.withheldSoliCents", limit_path=income),
            create_amount(
                f"{certificate}.withheldChurchTaxCents", limit_path=income, conditions=[require_church_member(person)]
            ),
        ),
        create_page("bankLines", create_field(f"{certificate}.furtherLines", "multiChoice")),
        create_page(
            "bankShareGains",
            create_field(f"{certificate}.shareGainCents", "money", limit_path=income),
            when=require_line("shareGains"),
        ),
        create_page(
            "bankLosses",
            create_amount(f"{certificate}.otherLossCents"),
            create_amount(f"{certificate}.shareLossCents"),
            when=require_line("losses"),
        ),
        create_page(
            "bankForeignTax",
            create_amount(f"{certificate}.creditedForeignTaxCents"),
            create_amount(f"{certificate}.creditableForeignTaxCents"),
            when=require_line("foreignTax"),
        ),
    ]


def create_fund_pages(fund: str) -> list[Page]:
    return [
        create_page(
            "fundName",
            create_field(f"{fund}.label", "text"),
            create_amount(f"{fund}.distributionCents", is_needed_for_estimate=True),
        ),
        create_page("fundType", create_field(f"{fund}.fundType", "choice")),
        # The base rate for 2022 was negative, so 2023 has no Vorabpauschale.
        create_page("fundHolding", create_field(f"{fund}.wasHeldAtYearStart", "boolean", first_year=2024)),
        create_page(
            "fundAdvance",
            create_field(f"{fund}.previousStartValueCents", "money"),
            create_field(f"{fund}.previousEndValueCents", "money"),
            create_amount(f"{fund}.previousDistributionCents"),
            create_count(f"{fund}.purchaseMonth", default_value=1),
            when=[require_option(f"{fund}.wasHeldAtYearStart", True)],
        ),
        create_page("fundSold", create_field(f"{fund}.wasSold", "boolean")),
        create_page(
            "fundSale",
            create_income_amount(f"{fund}.proceedsCents"),
            create_income_amount(f"{fund}.costCents"),
            create_amount(f"{fund}.taxedAdvanceCents"),
            when=[require_option(f"{fund}.wasSold", True)],
        ),
    ]


def create_capital_entries(person: PersonPaths) -> list[Entry]:
    capital = f"{person.role}.capital"
    broker, sources = f"{capital}.broker", f"{capital}.sources"
    has_broker = [require_selection(sources, "foreignBroker")]
    return [
        create_page(
            "capitalSources",
            create_field(
                sources,
                "multiChoice",
                blocking_options=["companyStake"],
                is_needed_for_estimate=True,
                derived_path=f"{capital}.incomeCents",
            ),
            when=[require_selection(person.income_types, "capital")],
        ),
        create_required_collection(
            "certificates",
            f"{capital}.certificates",
            require_selection(sources, "germanBank"),
            create_certificate_pages(person, f"{capital}.certificates.*"),
        ),
        create_page(
            "brokerIncome",
            create_amount(f"{broker}.interestCents", is_needed_for_estimate=True),
            create_amount(f"{broker}.dividendCents"),
            create_amount(f"{broker}.dividendTaxCents", limit_path=f"{broker}.dividendCents"),
            when=has_broker,
        ),
        create_page(
            "brokerSales",
            create_amount(f"{broker}.shareGainCents", is_needed_for_estimate=True),
            create_amount(f"{broker}.shareLossCents"),
            create_amount(f"{broker}.otherGainCents"),
            create_amount(f"{broker}.otherLossCents"),
            when=has_broker,
        ),
        create_required_collection(
            "funds",
            f"{capital}.funds",
            require_selection(sources, "foreignFunds"),
            create_fund_pages(f"{capital}.funds.*"),
        ),
    ]
