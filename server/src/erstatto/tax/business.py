"""Profit from self-employment and trade (§§ 4 (3), 15 and 18 EStG), and the trade tax on it."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.business import Business
from erstatto.tax.answers.person import Person
from erstatto.tax.explanation import Details, create_detail
from erstatto.tax.money import floor_to_euro


def list_businesses(person: Person) -> list[Business]:
    return list((person.businesses or {}).values())


def list_trades(person: Person) -> list[Business]:
    return [business for business in list_businesses(person) if business.kind == "trade"]


def calculate_profit(business: Business) -> int:
    return floor_to_euro((business.revenue_cents or 0) - (business.expense_cents or 0))


def itemize_businesses(person: Person) -> Details:
    return [
        create_detail(
            "business",
            calculate_profit(business),
            {
                "label": business.label or "",
                "revenueCents": business.revenue_cents or 0,
                "expenseCents": business.expense_cents or 0,
            },
        )
        for business in list_businesses(person)
    ]


def calculate_trade_tax_base(trade: Business) -> int:
    """Steuermessbetrag, § 11 GewStG. The profit is rounded down to a multiple of 100 euros first."""
    trade_income_cents = calculate_profit(trade) // 100_00 * 100_00
    taxable_cents = max(0, trade_income_cents - law.TRADE_TAX_ALLOWANCE_CENTS)
    return floor_to_euro(taxable_cents * law.TRADE_TAX_BASE_BASIS_POINTS // 10_000)


def calculate_trade_tax(trade: Business) -> int:
    """An unanswered multiplier counts as the one that the credit of § 35 EStG just covers."""
    return calculate_trade_tax_base(trade) * (trade.trade_tax_rate_percent or 100 * law.TRADE_TAX_CREDIT_FACTOR) // 100


def calculate_creditable_trade_tax(trade: Business) -> int:
    """§ 35 (1) EStG, before the limit to the income tax on the trade income."""
    return min(law.TRADE_TAX_CREDIT_FACTOR * calculate_trade_tax_base(trade), calculate_trade_tax(trade))
