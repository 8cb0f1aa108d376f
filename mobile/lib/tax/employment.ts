// Income from employment of one person, § 19 EStG.
import type { Person } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, sumDetails } from "./explanation";
import { ceilToEuro, floorToEuro, sumBy } from "./money";
import type { Details, YearParameters } from "./types";
import { listEmployments, sumTotalWage, sumWageStatementLines } from "./wageStatements";
import { itemizeWorkExpenses } from "./workExpenses";

export interface EmploymentIncome {
  wageDetails: Details;
  workExpenseDetails: Details;
  wageCents: number;
  actualExpenseCents: number;
  incomeCents: number;
  severanceCents: number;
  progressionCents: number;
}

function itemizeWages(person: Person): Details {
  const details = listEmployments(person).map((employment) =>
    createDetail("wage", sumTotalWage(employment), { label: employment.employerName ?? "" }),
  );
  return adjustDetails(details, floorToEuro(sumDetails(details)), "rounding");
}

/** § 32b (1) and (2) EStG. The employee allowance that the wage left unused reduces benefits and exempt wage. */
function calculateProgressionIncome(person: Person, unusedAllowanceCents: number): number {
  const foreign = person.foreign ?? {};
  // Each of these has a field of whole euros in the forms.
  let cents =
    floorToEuro(person.wageReplacementCents ?? 0) +
    floorToEuro(sumWageStatementLines(person, "wageReplacementCents")) +
    floorToEuro(foreign.exemptIncomeCents ?? 0) +
    sumBy(
      listEmployments(person),
      (employment) =>
        floorToEuro(employment.treatyExemptWageCents ?? 0) + floorToEuro(employment.decreeExemptWageCents ?? 0),
    );
  cents -= ceilToEuro(person.repaidWageReplacementCents ?? 0);
  if (cents > 0) cents = Math.max(0, cents - unusedAllowanceCents);
  return cents + floorToEuro(foreign.nonResidentIncomeCents ?? 0);
}

export function calculateEmploymentIncome(person: Person, parameters: YearParameters): EmploymentIncome {
  const wageDetails = itemizeWages(person);
  const wageCents = sumDetails(wageDetails);
  const { ordinaryDetails, additionalDetails } = itemizeWorkExpenses(person, parameters);
  const itemizedCents = sumDetails(ordinaryDetails);

  // § 9a EStG: the allowance is a minimum that cannot create a loss.
  const allowanceCents = Math.min(law.EMPLOYEE_ALLOWANCE_CENTS, wageCents);
  const deductedCents = Math.max(itemizedCents, allowanceCents);
  const key = itemizedCents ? "belowEmployeeAllowance" : "employeeAllowance";
  const workExpenseDetails = [
    ...adjustDetails(ordinaryDetails, deductedCents, key, { allowanceCents }),
    ...additionalDetails,
  ];

  // BFH XI R 63/97: the allowance reduces ordinary wage first, and severance only with its remainder.
  let severanceCents = floorToEuro(sumWageStatementLines(person, "severancePayCents"));
  if (itemizedCents < allowanceCents) severanceCents = Math.min(severanceCents, wageCents - allowanceCents);

  // BFH III R 61/12: expenses above the full allowance leave none of it for the progression income.
  const isAllowanceExceeded = itemizedCents > law.EMPLOYEE_ALLOWANCE_CENTS;
  const unusedAllowanceCents = isAllowanceExceeded ? 0 : law.EMPLOYEE_ALLOWANCE_CENTS - allowanceCents;

  return {
    wageDetails,
    workExpenseDetails,
    wageCents,
    actualExpenseCents: itemizedCents + sumDetails(additionalDetails),
    incomeCents: wageCents - sumDetails(workExpenseDetails),
    severanceCents,
    progressionCents: calculateProgressionIncome(person, unusedAllowanceCents),
  };
}
