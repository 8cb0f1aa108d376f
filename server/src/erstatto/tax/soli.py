"""Solidaritätszuschlag, §§ 3 and 4 SolzG, truncated to the cent."""

from erstatto.tax import statutory_values as law
from erstatto.tax.explanation import Details, DetailValues, adjust_details, create_detail, itemize_amount
from erstatto.tax.tax_unit import TaxUnit


def itemize_soli(unit: TaxUnit, base_cents: int, flat_tax_cents: int) -> Details:
    """The threshold does not apply to the flat tax on capital income."""
    threshold_cents = unit.parameters.soli_threshold_cents * (2 if unit.has_splitting else 1)
    values: DetailValues = {"thresholdCents": threshold_cents}
    flat_cents = flat_tax_cents * law.SOLI_BASIS_POINTS // 10_000
    flat_details = itemize_amount("capitalSoli", flat_cents, {"baseCents": flat_tax_cents})
    if base_cents <= threshold_cents:
        return [create_detail("soliExempt", 0, values), *flat_details]
    full_cents = base_cents * law.SOLI_BASIS_POINTS // 10_000
    mitigated_cents = (base_cents - threshold_cents) * law.SOLI_MITIGATION_BASIS_POINTS // 10_000
    details = [create_detail("soli", full_cents, {"baseCents": base_cents})]
    return adjust_details(details, min(full_cents, mitigated_cents), "soliMitigation", values) + flat_details
