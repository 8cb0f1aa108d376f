// Divides a household into the returns that the tax office assesses: one, or one per spouse (§ 26a EStG).
import type { Answers, Person, Schemas } from "@/lib/api/types";

import { calculateCapitalIncomes, type CapitalIncome } from "./capital";
import { listChildClaims, type ChildClaim } from "./children";
import { getYear } from "./dates";
import { joinDetails } from "./explanation";
import { ceilDivide, ceilToEuro } from "./money";
import { calculatePersonIncome, type PersonIncome } from "./personIncome";
import type { Details, Household, PersonRole, YearParameters } from "./types";

type OptionalNumber = number | null | undefined;

export interface TaxUnit {
  parameters: YearParameters;
  household: Household;
  incomes: PersonIncome[];
  capitalIncomes: CapitalIncome[];
  childClaims: ChildClaim[];
  deductions: Schemas["Deductions"];
  advanceTaxPayments: Schemas["AdvanceTaxPayments"];
  shares: Schemas["TaxpayerShares"];
  hasSplitting: boolean;
  /** The spouse whose individual assessment this is. */
  individualRole: PersonRole | null;
}

export function listPersons(unit: TaxUnit): Person[] {
  return unit.incomes.map((income) => income.person);
}

export function itemizeByPerson(unit: TaxUnit, itemize: (income: PersonIncome, index: number) => Details): Details {
  return joinDetails(unit.incomes.map(itemize));
}

/** Returns the unit's part of an amount that spouses share. The two parts add up to the amount. */
export function calculateShare(unit: TaxUnit, amountCents: OptionalNumber, taxpayerPercent: OptionalNumber): number {
  const cents = amountCents ?? 0;
  if (unit.individualRole === null) return cents;
  const taxpayerCents = ceilDivide(cents * (taxpayerPercent ?? 50), 100);
  return unit.individualRole === "taxpayer" ? taxpayerCents : cents - taxpayerCents;
}

export function calculateCostShare(unit: TaxUnit, cents: OptionalNumber, taxpayerPercent: OptionalNumber): number {
  return ceilToEuro(calculateShare(unit, cents, taxpayerPercent));
}

/** The costs of one spouse's own child stay with that spouse. */
export function calculateChildCostShare(unit: TaxUnit, claim: ChildClaim, cents: number): number {
  const isShared = (claim.child.parentage ?? "both") === "both";
  return isShared ? calculateCostShare(unit, cents, unit.shares.childCostPercent) : ceilToEuro(cents);
}

/** § 32a (6) no. 1 EStG: the year after the spouse's death. */
function hasWidowedSplitting({ maritalStatus, maritalStatusDate }: Household, year: number): boolean {
  return maritalStatus === "widowed" && !!maritalStatusDate && getYear(maritalStatusDate) === year - 1;
}

function listPersonIncomes(answers: Answers, parameters: YearParameters): PersonIncome[] {
  const taxpayer = answers.taxpayer ?? {};
  if (answers.household?.maritalStatus !== "married")
    return [calculatePersonIncome("taxpayer", taxpayer, null, false, parameters)];
  const spouse = answers.spouse ?? {};
  const isJoint = answers.household.assessmentType !== "individual";
  return [
    calculatePersonIncome("taxpayer", taxpayer, spouse, isJoint, parameters),
    calculatePersonIncome("spouse", spouse, taxpayer, isJoint, parameters),
  ];
}

export function listTaxUnits(answers: Answers, parameters: YearParameters): TaxUnit[] {
  const household = answers.household ?? {};
  const children = Object.values(answers.children ?? {});

  function createUnit(incomes: PersonIncome[], individualRole: PersonRole | null): TaxUnit {
    const persons = incomes.map(({ person }) => person);
    const roles = incomes.map(({ role }) => role);
    return {
      parameters,
      household,
      incomes,
      capitalIncomes: calculateCapitalIncomes(persons, parameters),
      childClaims: listChildClaims(children, household, roles, parameters),
      deductions: answers.deductions ?? {},
      advanceTaxPayments: answers.advanceTaxPayments ?? {},
      shares: answers.taxpayerShares ?? {},
      hasSplitting: incomes.length === 2 || hasWidowedSplitting(household, parameters.year),
      individualRole,
    };
  }

  const incomes = listPersonIncomes(answers, parameters);
  const isIndividual = incomes.length === 2 && household.assessmentType === "individual";
  return isIndividual ? incomes.map((income) => createUnit([income], income.role)) : [createUnit(incomes, null)];
}
