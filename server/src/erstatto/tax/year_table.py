"""Statutory values by tax year. Sections are EStG unless another act is named."""

from erstatto.tax.camel_model import CamelModel


class Tariff(CamelModel):
    """§ 32a (1). Bounds are inclusive. The coefficients have two decimals in the statute and are scaled by 100."""

    basic_allowance_euro: int
    zone2_bound_euro: int
    zone3_bound_euro: int
    zone4_bound_euro: int = 277_825
    zone2_quadratic_cents: int
    zone2_linear_cents: int = 1_400_00
    zone3_quadratic_cents: int
    zone3_linear_cents: int = 2_397_00
    zone3_constant_cents: int
    zone4_rate_percent: int = 42
    zone4_subtrahend_cents: int
    zone5_rate_percent: int = 45
    zone5_subtrahend_cents: int


class ContributionRates(CamelModel):
    """Employee shares for a childless member with the average additional health rate. Used for assumptions only."""

    pension_ceiling_cents: int  # § 159 SGB VI, West
    health_ceiling_cents: int  # § 223 (3) SGB V
    pension_basis_points: int = 930  # § 158 SGB VI
    unemployment_basis_points: int = 130  # § 341 SGB III
    health_basis_points: int  # §§ 241, 242a SGB V
    care_basis_points: int  # § 55 SGB XI; 2023 is the mean of its two half-years


class YearParameters(CamelModel):
    year: int
    tariff: Tariff
    soli_threshold_cents: int  # § 3 (3) SolzG
    soli_basis_points: int = 550  # § 4 SolzG
    soli_mitigation_basis_points: int = 1190  # § 4 SolzG
    church_tax_percent: int = 9  # state law
    reduced_church_tax_percent: int = 8  # state law of BW and BY
    employee_allowance_cents: int = 1_230_00  # § 9a
    is_union_fee_additional: bool = False  # § 9a
    commute_near_rate_cents: int = 30  # § 9 (1) no. 4
    commute_far_rate_cents: int = 38  # § 9 (1) no. 4
    commute_near_distance_km: int = 20  # § 9 (1) no. 4
    commute_maximum_without_car_cents: int = 4_500_00  # § 9 (1) no. 4
    home_office_day_rate_cents: int = 6_00  # § 4 (5) no. 6c
    home_office_maximum_cents: int = 1_260_00  # § 4 (5) no. 6c
    pension_maximum_cents: int  # § 10 (3)
    sick_pay_reduction_percent: int = 4  # § 10 (1) no. 3
    insurance_maximum_cents: int = 1_900_00  # § 10 (4), with an employer's share or family insurance
    special_expense_allowance_cents: int = 36_00  # § 10c
    progression_filing_threshold_cents: int = 410_00  # § 46 (2) no. 1
    health_refund_filing_threshold_cents: int | None = None  # § 46 (2) no. 3
    is_severance_in_gross_wage_line: bool  # layout of the wage statement, § 41b
    contribution_rates: ContributionRates


# § 6 (2): 800 euros net, here with 19% VAT.
LOW_VALUE_ASSET_LIMIT_CENTS = 952_00

# AfA table of the Ministry of Finance. Computers are deductible at once (its letter of 22 February 2022).
USEFUL_LIFE_YEAR_COUNTS = {"phone": 5, "furniture": 13}

# § 24a: (rate in basis points, maximum in euros) by the year that follows the 64th birthday.
OLD_AGE_RELIEF_BY_COHORT = {
    2005: (4000, 1900), 2006: (3840, 1824), 2007: (3680, 1748), 2008: (3520, 1672), 2009: (3360, 1596),
    2010: (3200, 1520), 2011: (3040, 1444), 2012: (2880, 1368), 2013: (2720, 1292), 2014: (2560, 1216),
    2015: (2400, 1140), 2016: (2240, 1064), 2017: (2080, 988), 2018: (1920, 912), 2019: (1760, 836),
    2020: (1600, 760), 2021: (1520, 722), 2022: (1440, 684), 2023: (1400, 665), 2024: (1360, 646),
    2025: (1320, 627), 2026: (1280, 608),
}  # fmt: skip

YEAR_TABLE = {
    2023: YearParameters(
        year=2023,
        tariff=Tariff(
            basic_allowance_euro=10_908,
            zone2_bound_euro=15_999,
            zone3_bound_euro=62_809,
            zone2_quadratic_cents=979_18,
            zone3_quadratic_cents=192_59,
            zone3_constant_cents=966_53,
            zone4_subtrahend_cents=9_972_98,
            zone5_subtrahend_cents=18_307_73,
        ),
        soli_threshold_cents=17_543_00,
        pension_maximum_cents=26_528_00,
        is_severance_in_gross_wage_line=False,
        contribution_rates=ContributionRates(
            pension_ceiling_cents=87_600_00,
            health_ceiling_cents=59_850_00,
            health_basis_points=810,
            care_basis_points=209,
        ),
    ),
    2024: YearParameters(
        year=2024,
        tariff=Tariff(
            basic_allowance_euro=11_784,
            zone2_bound_euro=17_005,
            zone3_bound_euro=66_760,
            zone2_quadratic_cents=954_80,
            zone3_quadratic_cents=181_19,
            zone3_constant_cents=991_21,
            zone4_subtrahend_cents=10_636_31,
            zone5_subtrahend_cents=18_971_06,
        ),
        soli_threshold_cents=18_130_00,
        pension_maximum_cents=27_566_00,
        is_severance_in_gross_wage_line=False,
        contribution_rates=ContributionRates(
            pension_ceiling_cents=90_600_00,
            health_ceiling_cents=62_100_00,
            health_basis_points=815,
            care_basis_points=230,
        ),
    ),
    2025: YearParameters(
        year=2025,
        tariff=Tariff(
            basic_allowance_euro=12_096,
            zone2_bound_euro=17_443,
            zone3_bound_euro=68_480,
            zone2_quadratic_cents=932_30,
            zone3_quadratic_cents=176_64,
            zone3_constant_cents=1_015_13,
            zone4_subtrahend_cents=10_911_92,
            zone5_subtrahend_cents=19_246_67,
        ),
        soli_threshold_cents=19_950_00,
        pension_maximum_cents=29_344_00,
        is_severance_in_gross_wage_line=True,
        contribution_rates=ContributionRates(
            pension_ceiling_cents=96_600_00,
            health_ceiling_cents=66_150_00,
            health_basis_points=855,
            care_basis_points=240,
        ),
    ),
    2026: YearParameters(
        year=2026,
        tariff=Tariff(
            basic_allowance_euro=12_348,
            zone2_bound_euro=17_799,
            zone3_bound_euro=69_878,
            zone2_quadratic_cents=914_51,
            zone3_quadratic_cents=173_10,
            zone3_constant_cents=1_034_87,
            zone4_subtrahend_cents=11_135_63,
            zone5_subtrahend_cents=19_470_38,
        ),
        soli_threshold_cents=20_350_00,
        is_union_fee_additional=True,
        commute_near_rate_cents=38,
        health_refund_filing_threshold_cents=410_00,
        pension_maximum_cents=30_826_00,
        is_severance_in_gross_wage_line=True,
        contribution_rates=ContributionRates(
            pension_ceiling_cents=101_400_00,
            health_ceiling_cents=69_750_00,
            health_basis_points=875,
            care_basis_points=240,
        ),
    ),
}
