"""Whether the small-business rule of § 19 UStG applies to a person, and whether a VAT return is due."""

from erstatto.bookkeeping.businesses import ROLES
from erstatto.bookkeeping.sums import VAT_PERCENTS, BookingSum, calculate_net, sum_gross
from erstatto.bookkeeping.vat_return import calculate_vat_return
from erstatto.tax.answers import Answers
from erstatto.tax.answers.business import VatAnswers
from erstatto.tax.answers.person import Person
from erstatto.tax.answers.statements import VatStatusReason, VatSummary
from erstatto.tax.year_table import YEAR_TABLE, SmallBusinessRule

ABOVE_LIMIT_REASONS: tuple[VatStatusReason, ...] = ("previousTurnoverAboveLimit", "turnoverAboveLimit")


def calculate_turnover(sums: list[BookingSum], vat: VatAnswers, rule: SmallBusinessRule) -> int:
    """Gesamtumsatz: the domestic sales received, without exempt ones and without sales of assets."""
    if vat.status == "exempt":
        return 0
    if not vat.charges_vat:
        return sum_gross(sums, "sales", "standard", "reduced", "none")
    gross_amounts = {treatment: sum_gross(sums, "sales", treatment) for treatment in VAT_PERCENTS}
    if rule.is_turnover_gross:
        return sum(gross_amounts.values())
    return sum(calculate_net(cents, treatment) for treatment, cents in gross_amounts.items())


def get_turnover_limit(vat: VatAnswers, rule: SmallBusinessRule) -> int:
    """A first year has the lower of the two limits."""
    return rule.previous_limit_cents if vat.is_first_year else rule.current_limit_cents


def get_status_reason(vat: VatAnswers, turnover_cents: int, rule: SmallBusinessRule) -> VatStatusReason:
    if vat.status == "exempt":
        return "exemptSalesOnly"
    if vat.charges_vat:
        return "regularTaxation"
    if (vat.previous_turnover_cents or 0) > rule.previous_limit_cents:
        return "previousTurnoverAboveLimit"
    if turnover_cents > get_turnover_limit(vat, rule):
        return "aboveForecast" if rule.is_current_limit_forecast else "turnoverAboveLimit"
    return "firstYear" if vat.is_first_year else "withinLimits"


def is_return_always_due(vat: VatAnswers, year: int) -> bool:
    return vat.charges_vat or YEAR_TABLE[year].small_business_rule.is_vat_return_due


def summarize_vat(sums: list[BookingSum], vat: VatAnswers, year: int) -> VatSummary:
    """§ 18 (4a) UStG: a small business files too if it owes reverse-charge VAT."""
    rule = YEAR_TABLE[year].small_business_rule
    year_sums = [total for total in sums if total.key.is_in_vat_year]
    turnover_cents = calculate_turnover(year_sums, vat, rule)
    reason = get_status_reason(vat, turnover_cents, rule)
    is_blocked = reason in ABOVE_LIMIT_REASONS
    vat_return = calculate_vat_return(year_sums, vat)
    is_due = is_return_always_due(vat, year) or vat_return.annual_vat_cents != 0
    return VatSummary(
        reason=reason,
        turnover_cents=turnover_cents,
        limit_cents=get_turnover_limit(vat, rule),
        previous_limit_cents=rule.previous_limit_cents,
        block_reason="smallBusinessLimit" if is_blocked else None,
        vat_return=vat_return if is_due and not is_blocked else None,
    )


def owes_vat_return(person: Person, year: int) -> bool:
    """Return whether Erstatto files a VAT return for person."""
    if person.vat and person.vat.sends_own_return:
        return False
    has_derived_return = (person.vat_summary or VatSummary()).vat_return is not None
    return bool(person.businesses) and (has_derived_return or is_return_always_due(person.vat or VatAnswers(), year))


def has_vat_return(visible_answers: Answers, year: int) -> bool:
    """Return whether either spouse has to file a VAT return. visible_answers include their derived parts."""
    return any(owes_vat_return(getattr(visible_answers, role) or Person(), year) for role in ROLES)
