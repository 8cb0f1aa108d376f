from erstatto.tax.tax_unit import TaxUnit, calculate_share


def get_unequal_percent(unit: TaxUnit, taxpayer_percent: int | None) -> int | None:
    """Return an individually assessed spouse's share of a cap, or None where the statutory half applies."""
    percent = calculate_share(unit, 100, taxpayer_percent)
    return percent if unit.individual_role and percent != 50 else None
