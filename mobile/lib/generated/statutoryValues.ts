// Written by npm run generate. Do not edit.
export const SOLI_BASIS_POINTS: number = 550;

export const SOLI_MITIGATION_BASIS_POINTS: number = 1190;

export const CHURCH_TAX_PERCENT: number = 9;

export const REDUCED_CHURCH_TAX_PERCENT: number = 8;

export const CHURCH_TAX_CAP_BASIS_POINTS: Record<string, number> = {
  BE: 300,
  BB: 300,
  MV: 300,
  HH: 300,
  SH: 300,
  HB: 350,
  NI: 350,
  SN: 350,
  ST: 350,
  TH: 350,
};

export const CHURCH_LEVY_STEPS_EURO: number[][] = [
  [0, 96],
  [7500, 156],
  [20000, 276],
  [32500, 396],
  [45000, 540],
  [57500, 696],
  [70000, 840],
  [95000, 1200],
  [120000, 1560],
  [145000, 1860],
  [170000, 2220],
  [220000, 2940],
  [270000, 3600],
];

export const STATES_WITHOUT_CHURCH_LEVY: Record<string, string[]> = {
  catholic: ["BY", "BW", "NW"],
  protestant: ["BY"],
};

export const EMPLOYEE_ALLOWANCE_CENTS: number = 123000;

export const COMMUTE_FAR_RATE_CENTS: number = 38;

export const COMMUTE_NEAR_DISTANCE_KM: number = 20;

export const COMMUTE_MAXIMUM_WITHOUT_CAR_CENTS: number = 450000;

export const DRIVEN_KM_CENTS: number = 30;

export const HOME_OFFICE_DAY_CENTS: number = 600;

export const HOME_OFFICE_MAXIMUM_DAY_COUNT: number = 210;

export const FULL_PER_DIEM_CENTS: number = 2800;

export const PARTIAL_PER_DIEM_CENTS: number = 1400;

export const BREAKFAST_REDUCTION_CENTS: number = 560;

export const MEAL_REDUCTION_CENTS: number = 1120;

export const SECOND_HOME_MONTH_MAXIMUM_CENTS: number = 100000;

export const LOW_VALUE_GROSS_LIMIT_CENTS: number = 95200;

export const USEFUL_LIFE_YEAR_COUNTS: Record<string, number> = { phone: 5, furniture: 13 };

export const MOVING_RATE_CHANGE_DATE: string = "2024-03-01";

export const EARLIER_MOVING_RATES_CENTS: number[] = [88600, 59000, 17700];

export const MOVING_RATES_CENTS: number[] = [96400, 64300, 19300];

export const MOBILITY_PREMIUM_PERCENT: number = 14;

export const MOBILITY_PREMIUM_MINIMUM_CENTS: number = 1000;

export const SAVER_ALLOWANCE_CENTS: number = 100000;

export const TREATY_DIVIDEND_TAX_PERCENT: number = 15;

export const FUND_EXEMPTION_PERCENTS: Record<string, number> = {
  equity: 30,
  mixed: 15,
  property: 60,
  foreignProperty: 80,
  other: 0,
};

export const FUND_BASE_YIELD_PERCENT: number = 70;

export const SERVICE_THRESHOLD_CENTS: number = 25600;

export const HARDSHIP_THRESHOLD_CENTS: number = 41000;

export const BUILDING_DEPRECIATION_RATES: number[][] = [
  [2023, 300],
  [1925, 200],
  [0, 250],
];

export const FULL_DEDUCTION_RENT_PERCENT: number = 66;

export const FORECAST_RENT_PERCENT: number = 50;

export const ACQUISITION_REPAIR_PERCENT: number = 15;

export const LOW_VALUE_NET_LIMIT_CENTS: number = 80000;

export const DEDUCTIBLE_MEAL_PERCENT: number = 70;

export const STANDARD_VAT_PERCENT: number = 19;

export const REDUCED_VAT_PERCENT: number = 7;

export const INPUT_VAT_MINIMUM_SHARE_PERCENT: number = 10;

export const UNRESTRICTED_BUSINESS_INTEREST_CENTS: number = 205000;

export const TRADE_TAX_ALLOWANCE_CENTS: number = 2450000;

export const TRADE_TAX_BASE_BASIS_POINTS: number = 350;

export const TRADE_TAX_CREDIT_FACTOR: number = 4;

export const OLD_AGE_RELIEF_BY_COHORT: Record<string, number[]> = {
  "2005": [4000, 1900],
  "2006": [3840, 1824],
  "2007": [3680, 1748],
  "2008": [3520, 1672],
  "2009": [3360, 1596],
  "2010": [3200, 1520],
  "2011": [3040, 1444],
  "2012": [2880, 1368],
  "2013": [2720, 1292],
  "2014": [2560, 1216],
  "2015": [2400, 1140],
  "2016": [2240, 1064],
  "2017": [2080, 988],
  "2018": [1920, 912],
  "2019": [1760, 836],
  "2020": [1600, 760],
  "2021": [1520, 722],
  "2022": [1440, 684],
  "2023": [1400, 665],
  "2024": [1360, 646],
  "2025": [1320, 627],
  "2026": [1280, 608],
};

export const PENSION_CONTRIBUTION_BASIS_POINTS: number = 1860;

export const SICK_PAY_REDUCTION_PERCENT: number = 4;

export const SUBSIDIZED_INSURANCE_MAXIMUM_CENTS: number = 190000;

export const INSURANCE_MAXIMUM_CENTS: number = 280000;

export const SPECIAL_EXPENSE_ALLOWANCE_CENTS: number = 3600;

export const FIRST_EDUCATION_MAXIMUM_CENTS: number = 600000;

export const DONATION_INCOME_PERCENT: number = 20;

export const DONATION_REVENUE_BASIS_POINTS: number = 40;

export const PARTY_CREDIT_PERCENT: number = 50;

export const CHILDCARE_AGE_LIMIT: number = 14;

export const SCHOOL_FEE_PERCENT: number = 30;

export const SCHOOL_FEE_MAXIMUM_CENTS: number = 500000;

export const UNRESTRICTED_LOSS_DEDUCTION_CENTS: number = 100000000;

export const RIESTER_MAXIMUM_CENTS: number = 210000;

export const RIESTER_BASIC_SUBSIDY_CENTS: number = 17500;

export const RIESTER_OLDER_CHILD_SUBSIDY_CENTS: number = 18500;

export const RIESTER_YOUNGER_CHILD_SUBSIDY_CENTS: number = 30000;

export const RIESTER_MINIMUM_PERCENT: number = 4;

export const RIESTER_MINIMUM_CENTS: number = 6000;

export const CHILD_CARE_AND_EDUCATION_ALLOWANCE_CENTS: number = 146400;

export const CHILD_AGE_LIMITS: Record<string, number> = { none: 18, jobSeeking: 21, training: 25, trainingAway: 25 };

export const SINGLE_PARENT_RELIEF_CENTS: number = 426000;

export const FURTHER_CHILD_RELIEF_CENTS: number = 24000;

export const EDUCATION_ALLOWANCE_CENTS: number = 120000;

export const REASONABLE_BURDEN_BOUNDS_CENTS: number[] = [1534000, 5113000];

export const REASONABLE_BURDEN_PERCENTS: Record<string, number[]> = {
  basic: [5, 6, 7],
  splitting: [4, 5, 6],
  children: [2, 3, 4],
  manyChildren: [1, 1, 2],
};

export const DISABILITY_ALLOWANCES_CENTS: Record<string, number> = {
  "20": 38400,
  "30": 62000,
  "40": 86000,
  "50": 114000,
  "60": 144000,
  "70": 178000,
  "80": 212000,
  "90": 246000,
  "100": 284000,
};

export const HELPLESS_ALLOWANCE_CENTS: number = 740000;

export const DISABILITY_TRAVEL_CENTS: number = 90000;

export const SEVERE_DISABILITY_TRAVEL_CENTS: number = 450000;

export const CARE_ALLOWANCES_CENTS: Record<string, number> = { two: 60000, three: 110000, fourOrFive: 180000 };

export const MAINTENANCE_INCOME_ALLOWANCE_CENTS: number = 62400;

export const MAINTENANCE_BENEFIT_ALLOWANCE_CENTS: number = 18000;

export const MAINTENANCE_COUNTRY_PERCENTS: Record<string, number> = {
  household: 100,
  germany: 100,
  group1: 100,
  group2: 75,
  group3: 50,
  group4: 25,
};

export const HOUSEHOLD_CREDIT_PERCENT: number = 20;

export const HOUSEHOLD_MINI_JOB_CREDIT_MAXIMUM_CENTS: number = 51000;

export const HOUSEHOLD_SERVICE_CREDIT_MAXIMUM_CENTS: number = 400000;

export const CRAFTSMAN_CREDIT_MAXIMUM_CENTS: number = 120000;

export const PAYROLL_INSURANCE_PERCENT: number = 12;

export const CLASS_THREE_PAYROLL_INSURANCE_CENTS: number = 300000;

export const FILING_DUTY_THRESHOLD_CENTS: number = 41000;

export const ADVANCE_PAYMENT_MINIMUM_CENTS: number = 40000;

export const LATE_SURCHARGE_BASIS_POINTS: number = 25;

export const LATE_SURCHARGE_MONTH_MINIMUM_CENTS: number = 2500;

export const LATE_SURCHARGE_MAXIMUM_CENTS: number = 2500000;

export const INTEREST_BASIS_POINTS: number = 30;

export const INTEREST_BASIS_POINTS_UNTIL_2026: number = 15;

export const INTEREST_BASE_STEP_CENTS: number = 5000;

export const INTEREST_MINIMUM_CENTS: number = 1000;
