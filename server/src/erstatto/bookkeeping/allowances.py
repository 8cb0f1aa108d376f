"""Expenses at statutory rates, which no payment shows: § 4 (5) nos. 5, 6 and 6c EStG, and R 4.12 EStR."""

from erstatto.tax import statutory_values as law
from erstatto.tax.answers.business import Business
from erstatto.tax.commute import calculate_distance_allowance
from erstatto.tax.year_table import YEAR_TABLE


def calculate_private_car_allowance(business: Business) -> int:
    return (business.driven_km or 0) * law.DRIVEN_KM_CENTS


def calculate_per_diems(business: Business) -> int:
    partial_cents = (business.partial_trip_day_count or 0) * law.PARTIAL_PER_DIEM_CENTS
    return partial_cents + (business.full_trip_day_count or 0) * law.FULL_PER_DIEM_CENTS


def calculate_premises_commute(business: Business, year: int) -> int:
    allowance_cents = calculate_distance_allowance(
        business.commute_distance_km or 0, business.commute_day_count or 0, YEAR_TABLE[year]
    )
    return allowance_cents if business.commutes_by_car else min(allowance_cents, law.COMMUTE_MAXIMUM_WITHOUT_CAR_CENTS)
