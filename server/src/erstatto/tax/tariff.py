"""The income tax tariff with splitting, the progression clause and the one-fifth rule."""

from erstatto.tax.explanation import Details, adjust_details, create_detail
from erstatto.tax.year_table import Tariff

# § 32a measures income above a zone's lower bound in units of 10,000 euros.
ZONE_UNIT_EURO = 10_000
# Four decimals of a percent.
RATE_SCALE = 1_000_000


def calculate_zone_tax_euro(excess_euro: int, quadratic_cents: int, linear_cents: int, constant_cents: int) -> int:
    scaled_tax = (quadratic_cents * excess_euro + linear_cents * ZONE_UNIT_EURO) * excess_euro
    return (scaled_tax + constant_cents * ZONE_UNIT_EURO**2) // (100 * ZONE_UNIT_EURO**2)


def calculate_basic_tax_euro(income_euro: int, tariff: Tariff) -> int:
    """Grundtarif, § 32a (1) EStG, rounded down to whole euros."""
    if income_euro <= tariff.basic_allowance_euro:
        return 0
    if income_euro <= tariff.zone2_bound_euro:
        excess_euro = income_euro - tariff.basic_allowance_euro
        return calculate_zone_tax_euro(excess_euro, tariff.zone2_quadratic_cents, tariff.zone2_linear_cents, 0)
    if income_euro <= tariff.zone3_bound_euro:
        excess_euro = income_euro - tariff.zone2_bound_euro
        return calculate_zone_tax_euro(
            excess_euro, tariff.zone3_quadratic_cents, tariff.zone3_linear_cents, tariff.zone3_constant_cents
        )
    if income_euro <= tariff.zone4_bound_euro:
        return (tariff.zone4_rate_percent * income_euro - tariff.zone4_subtrahend_cents) // 100
    return (tariff.zone5_rate_percent * income_euro - tariff.zone5_subtrahend_cents) // 100


def calculate_tariff_tax_euro(income_euro: int, has_splitting: bool, tariff: Tariff) -> int:
    """§ 32a (5) EStG: splitting doubles the tax on half the income, rounded down."""
    if has_splitting:
        return 2 * calculate_basic_tax_euro(income_euro // 2, tariff)
    return calculate_basic_tax_euro(income_euro, tariff)


def calculate_progression_tax_euro(income_euro: int, progression_euro: int, has_splitting: bool, tariff: Tariff) -> int:
    """Progressionsvorbehalt, § 32b EStG. The rate is truncated to four decimals of a percent (H 32b EStH)."""
    if progression_euro == 0:
        return calculate_tariff_tax_euro(income_euro, has_splitting, tariff)
    rate_base_euro = income_euro + progression_euro
    if rate_base_euro <= 0:
        return 0
    rate = calculate_tariff_tax_euro(rate_base_euro, has_splitting, tariff) * RATE_SCALE // rate_base_euro
    return income_euro * rate // RATE_SCALE


def calculate_one_fifth_tax_euro(
    income_euro: int, severance_euro: int, progression_euro: int, has_splitting: bool, tariff: Tariff
) -> int:
    """Fünftelregelung, § 34 (1) EStG and H 34.2 EStH. income_euro includes severance_euro."""
    remainder_euro = income_euro - severance_euro
    if remainder_euro < 0:
        if progression_euro > 0:
            progression_euro = max(0, progression_euro + remainder_euro)
        return 5 * calculate_progression_tax_euro(income_euro // 5, progression_euro, has_splitting, tariff)
    remainder_tax_euro = calculate_progression_tax_euro(remainder_euro, progression_euro, has_splitting, tariff)
    raised_income_euro = remainder_euro + severance_euro // 5
    raised_tax_euro = calculate_progression_tax_euro(raised_income_euro, progression_euro, has_splitting, tariff)
    return remainder_tax_euro + 5 * (raised_tax_euro - remainder_tax_euro)


def itemize_income_tax(
    taxable_income_cents: int, severance_cents: int, progression_cents: int, has_splitting: bool, tariff: Tariff
) -> Details:
    """All amounts are whole euros, given in cents."""
    income_euro = taxable_income_cents // 100
    progression_euro = progression_cents // 100
    tariff_euro = calculate_tariff_tax_euro(income_euro, has_splitting, tariff)
    with_progression_euro = calculate_progression_tax_euro(income_euro, progression_euro, has_splitting, tariff)
    final_euro = calculate_one_fifth_tax_euro(
        income_euro, severance_cents // 100, progression_euro, has_splitting, tariff
    )

    allowance_cents = tariff.basic_allowance_euro * (200 if has_splitting else 100)
    details = [
        create_detail(
            "splittingTariff" if has_splitting else "tariff",
            tariff_euro * 100,
            {"incomeCents": taxable_income_cents, "allowanceCents": allowance_cents},
        )
    ]
    details = adjust_details(details, with_progression_euro * 100, "progression", {"benefitCents": progression_cents})
    return adjust_details(details, final_euro * 100, "oneFifthRule", {"severanceCents": severance_cents})
