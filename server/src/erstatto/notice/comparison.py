"""Compares a notice with the estimate as it was filed, from the first line down."""

from typing import Literal

from erstatto.notice.figures import TERMS, collect_filed_figures, list_filed_lines
from erstatto.notice.models import Comparison, Difference, FigureKey, Figures, FiledLine, TaxNotice, Verdict
from erstatto.notice.projection import (
    DEDUCTION_SIGNS,
    INCOME_SIGNS,
    RESULT_SIGNS,
    TAX_SIGNS,
    FiledReturn,
    calculate_refund,
    calculate_year_loss,
    project_figures,
)
from erstatto.tax.answers import Answers
from erstatto.tax.answers.person import PersonRole
from erstatto.tax.assessment import assess_unit
from erstatto.tax.explanation import Estimate
from erstatto.tax.tax_unit import list_tax_units
from erstatto.tax.year_table import YEAR_TABLE

TotalKey = Literal[FigureKey, "result"]

# The engine's unconfirmed rounding rules can move a line by this much.
ROUNDING_TOLERANCE_CENTS = 2_00
ADDEND_KEYS: dict[TotalKey, list[FigureKey]] = {
    "totalIncome": [*INCOME_SIGNS],
    "taxableIncome": ["totalIncome", *DEDUCTION_SIGNS, "childAllowances"],
    "incomeTax": [*TAX_SIGNS],
    "result": [*RESULT_SIGNS],
}


def create_filed_return(answers: Answers, year: int, estimate: Estimate, role: PersonRole | None) -> FiledReturn:
    """answers are normalized."""
    unit = next(unit for unit in list_tax_units(answers, YEAR_TABLE[year]) if unit.individual_role == role)
    return FiledReturn(unit, assess_unit(unit).base, collect_filed_figures(estimate, role))


def trace_differences(filed: FiledReturn, figures: Figures, offsets: Figures) -> tuple[list[Difference], Figures]:
    """Take over one line of figures at a time and compute the rest again. Also return the offsets that this needed."""
    differences = []
    projected = project_figures(filed, offsets)
    for key in TERMS:
        if key not in figures or figures[key] == projected[key]:
            continue
        deviation_cents = figures[key] - projected[key]
        offsets = offsets | {key: offsets.get(key, 0) + deviation_cents}
        previous, projected = projected, project_figures(filed, offsets)
        tax_effect_cents = calculate_refund(projected) - calculate_refund(previous)
        loss_effect_cents = calculate_year_loss(projected) - calculate_year_loss(previous)
        # § 32d (6) EStG moves capital income from the flat rate to the tariff only if that lowers the tax.
        is_moved_to_tariff = key == "capitalIncome" and previous["capitalTax"] > 0 and figures.get("capitalTax", 0) == 0
        is_adverse = (tax_effect_cents < 0 or loss_effect_cents < 0) and not is_moved_to_tariff
        differences.append(
            Difference(
                key=key,
                expected_cents=previous[key],
                notice_cents=figures[key],
                tax_effect_cents=tax_effect_cents,
                loss_effect_cents=loss_effect_cents,
                is_objectionable=is_adverse and abs(deviation_cents) > ROUNDING_TOLERANCE_CENTS,
            )
        )
    return differences, offsets


def list_inconsistent_keys(
    lines: list[FiledLine], figures: Figures, gaps_cents: dict[TotalKey, int], unchanged_keys: set[TotalKey]
) -> list[TotalKey]:
    """gaps_cents holds how far each typed total is from what the lines above it give.

    An untyped line can account for a gap, unless the total is as filed, so that the gap only undoes the differences
    above it, or the deductions would have to be negative.
    """
    untyped_keys = {line.key for line in lines} - figures.keys()
    has_excess_refund = any(line.key == "excessRefund" for line in lines)
    exceeds_income = "totalIncome" in figures and figures.get("taxableIncome", 0) > max(0, figures["totalIncome"])
    return [
        key
        for key, addend_keys in ADDEND_KEYS.items()
        if abs(gaps_cents.get(key, 0)) > ROUNDING_TOLERANCE_CENTS
        and (
            untyped_keys.isdisjoint(addend_keys)
            or key in unchanged_keys
            or (key == "taxableIncome" and exceeds_income and not has_excess_refund)
        )
    ]


def derive_verdict(refund_change_cents: int, loss_change_cents: int, is_loss_unchecked: bool) -> Verdict:
    if refund_change_cents < -ROUNDING_TOLERANCE_CENTS:
        return "worse"
    if loss_change_cents < -ROUNDING_TOLERANCE_CENTS:
        return "lossReduced"
    if is_loss_unchecked:
        return "lossUnchecked"
    return "better" if refund_change_cents > ROUNDING_TOLERANCE_CENTS else "matches"


def compare_notice(filed: FiledReturn, notice: TaxNotice) -> Comparison:
    # These offsets are empty unless the engine has changed since the return was filed.
    _, filed_offsets = trace_differences(filed, filed.figures, {})
    differences, _ = trace_differences(filed, notice.figures, filed_offsets)

    filed_refund_cents = calculate_refund(filed.figures)
    refund_change_cents = notice.refund_cents - filed_refund_cents
    unexplained_cents = refund_change_cents - sum(difference.tax_effect_cents for difference in differences)
    loss_change_cents = sum(difference.loss_effect_cents for difference in differences)
    is_loss_unchecked = calculate_year_loss(filed.figures) > 0 and "totalIncome" not in notice.figures

    gaps_cents: dict[TotalKey, int] = {each.key: each.notice_cents - each.expected_cents for each in differences}
    unchanged_keys: set[TotalKey] = {key for key, cents in notice.figures.items() if cents == filed.figures[key]}
    if refund_change_cents == 0:
        unchanged_keys.add("result")
    lines = list_filed_lines(filed.figures)
    return Comparison(
        verdict=derive_verdict(refund_change_cents, loss_change_cents, is_loss_unchecked),
        filed_refund_cents=filed_refund_cents,
        lines=lines,
        differences=differences,
        unexplained_cents=unexplained_cents,
        inconsistent_keys=list_inconsistent_keys(
            lines, notice.figures, gaps_cents | {"result": unexplained_cents}, unchanged_keys
        ),
    )
