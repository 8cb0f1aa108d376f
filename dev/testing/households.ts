// Complete answers for 2026, with the results that the statute gives for them.
import type { Answers } from "@/lib/api/types";

import family from "../households/family.json";
import freelancer from "../households/freelancer.json";
import investor from "../households/investor.json";
import student from "../households/student.json";
import trader from "../households/trader.json";

export const FAMILY = family as Answers;
// 106,218 - 20,395 - 3,886 = 81,937, taxed at 15,034 less 300 for craftsmen. A child's allowances would save 3,038,
// less than 3,108. The church tax is 9% of 9,122 - 300.
export const FAMILY_RESULT_CENTS = 17_900_00 + 1_186_00 - 14_734_00 - 793_98;

export const STUDENT = student as Answers;
// 4,000 + 600 + 12 km × 0.38 × 120 + 100 × 6, less a wage of 3,000.
export const STUDENT_LOSS_CENTS = 2_748_00;

export const INVESTOR = investor as Answers;
// 66,770 + 700 + 2,485 - 13,342 - 36 = 56,577, taxed at 12,932. The flat tax is (2,800 - 4 × 120) / 4, with Soli.
export const INVESTOR_RESULT_CENTS = 13_527_50 - 12_932_00 - 580_00 - 31_90;

export const FREELANCER = freelancer as Answers;
// 12,400 - 930 of costs - 70% of 100 - 160 × 6 - 500 × 0.30 - 2,499 × 6/84.
export const FREELANCER_PROFIT_CENTS = 10_111_50;
// The job keeps 50 of its 70 home office days: 38,347 + 120 + 10,111 = 48,578, taxed at 10,052.
export const FREELANCER_RESULT_CENTS = 7_290_00 - 10_052_00;

/** Complete once the business has transactions. */
export const TRADER = trader as Answers;
