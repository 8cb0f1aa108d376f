from erstatto.pricing.fees import QuoteFactors
from erstatto.pricing.plans import Complexity
from erstatto.tax.answers import Answers, list_income_types
from erstatto.tax.business import list_businesses


def collect_quote_factors(answers: Answers, has_vat_return: bool) -> QuoteFactors:
    """answers must be normalized, so that a hidden answer costs nothing."""
    income_types = list_income_types(answers)
    businesses = [b for person in (answers.taxpayer, answers.spouse) if person for b in list_businesses(person)]
    applies_by_complexity: dict[Complexity, bool] = {
        "vatReturn": has_vat_return,
        "rental": "rental" in income_types,
        "investments": "capital" in income_types or "crypto" in income_types,
        "foreign": "foreign" in income_types,
        "secondBusiness": len(businesses) > 1,
    }
    return QuoteFactors(
        revenue_cents=sum(business.revenue_cents or 0 for business in businesses),
        complexities=[complexity for complexity, applies in applies_by_complexity.items() if applies],
    )
