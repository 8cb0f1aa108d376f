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


class SmallBusinessRule(CamelModel):
    """Kleinunternehmer, § 19 UStG. The defaults apply from 2025."""

    previous_limit_cents: int = 25_000_00
    current_limit_cents: int = 100_000_00
    is_current_limit_forecast: bool = False
    is_turnover_gross: bool = False
    is_vat_return_due: bool = False


SMALL_BUSINESS_RULE_2024 = SmallBusinessRule(
    previous_limit_cents=22_000_00,
    current_limit_cents=50_000_00,
    is_current_limit_forecast=True,
    is_turnover_gross=True,
)


class YearParameters(CamelModel):
    """The values that have changed between the supported years. statutory_values.py holds the others."""

    year: int
    tariff: Tariff
    soli_threshold_cents: int  # § 3 (3) SolzG
    church_levy_start_euro: int = 50_000  # resolutions of the churches
    is_union_fee_additional: bool = False  # § 9a
    commute_near_rate_cents: int = 30  # § 9 (1) no. 4
    vehicle_night_cents: int = 9_00  # § 9 (1) no. 5b
    pension_maximum_cents: int  # § 10 (3)
    civil_servant_ceiling_cents: int  # § 10 (3) sentence 3: the contribution ceiling, East until 2024
    childcare_fraction: tuple[int, int] = (4, 5)  # § 10 (1) no. 5
    childcare_maximum_cents: int = 4_800_00  # § 10 (1) no. 5
    party_donation_tier_cents: int = 1_650_00  # §§ 10b (2), 34g: the amount of each of the two tiers
    loss_deduction_excess_percent: int = 70  # § 10d (2)
    child_allowance_cents: int  # § 32 (6), per parent
    child_benefit_month_cents: int  # § 66
    gift_limit_cents: int = 50_00  # § 4 (5) no. 1
    small_business_rule: SmallBusinessRule = SmallBusinessRule()
    crypto_threshold_cents: int = 1_000_00  # § 23 (3)
    instructor_allowance_cents: int = 3_000_00  # § 3 no. 26
    volunteer_allowance_cents: int = 840_00  # § 3 no. 26a
    fund_base_rate_basis_points: int  # § 18 (4) InvStG: the Basiszins of the previous year, at least zero
    health_refund_filing_threshold_cents: int | None = None  # § 46 (2) no. 3
    is_severance_in_gross_wage_line: bool  # layout of the wage statement, § 41b
    interest_free_month_count: int = 15  # § 233a (2) AO, Art. 97 § 36 EGAO: from the end of the tax year
    contribution_rates: ContributionRates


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
        church_levy_start_euro=40_000,
        vehicle_night_cents=8_00,
        pension_maximum_cents=26_528_00,
        civil_servant_ceiling_cents=85_200_00,
        childcare_fraction=(2, 3),
        childcare_maximum_cents=4_000_00,
        loss_deduction_excess_percent=60,
        child_allowance_cents=3_012_00,
        child_benefit_month_cents=250_00,
        gift_limit_cents=35_00,
        small_business_rule=SMALL_BUSINESS_RULE_2024.model_copy(update={"is_vat_return_due": True}),
        crypto_threshold_cents=600_00,
        fund_base_rate_basis_points=0,
        is_severance_in_gross_wage_line=False,
        interest_free_month_count=18,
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
        church_levy_start_euro=40_000,
        pension_maximum_cents=27_566_00,
        civil_servant_ceiling_cents=89_400_00,
        childcare_fraction=(2, 3),
        childcare_maximum_cents=4_000_00,
        child_allowance_cents=3_306_00,
        child_benefit_month_cents=250_00,
        small_business_rule=SMALL_BUSINESS_RULE_2024,
        fund_base_rate_basis_points=255,
        is_severance_in_gross_wage_line=False,
        interest_free_month_count=17,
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
        civil_servant_ceiling_cents=96_600_00,
        child_allowance_cents=3_336_00,
        child_benefit_month_cents=255_00,
        fund_base_rate_basis_points=229,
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
        civil_servant_ceiling_cents=101_400_00,
        party_donation_tier_cents=3_300_00,
        child_allowance_cents=3_414_00,
        child_benefit_month_cents=259_00,
        instructor_allowance_cents=3_300_00,
        volunteer_allowance_cents=960_00,
        fund_base_rate_basis_points=253,
        is_severance_in_gross_wage_line=True,
        contribution_rates=ContributionRates(
            pension_ceiling_cents=101_400_00,
            health_ceiling_cents=69_750_00,
            health_basis_points=875,
            care_basis_points=240,
        ),
    ),
}
