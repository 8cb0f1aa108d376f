// One return, with the three comparisons (Günstigerprüfungen) that the tax office makes.
// They nest: for each way of taxing capital income, Riester is decided first and then each child.
import { itemizeChurchTax } from "./churchTax";
import { adjustDetails, createDetail, itemizeAmount, joinDetails, sumDetails } from "./explanation";
import { calculateCreditableForeignTax, itemizeFlatTax } from "./flatTax";
import { INCOME_TAX_LINES, sumLines, TAX_DUE_LINES } from "./lines";
import { itemizeMobilityPremium } from "./mobilityPremium";
import { floorDivide, sumBy, sumCents } from "./money";
import { itemizeSoli } from "./soli";
import { calculateOneFifthTaxEuro, itemizeIncomeTax } from "./tariff";
import { calculateIncomeBase, type IncomeBase } from "./taxableIncome";
import { itemizeTaxCredits } from "./taxCredits";
import type { TaxUnit } from "./taxUnit";
import type { Details, DetailsByLine } from "./types";
import { itemizeWithholding } from "./withholding";

interface Assessment {
  base: IncomeBase;
  details: DetailsByLine;
}

function sumSeverance(unit: TaxUnit): number {
  return sumBy(unit.incomes, (income) => income.employment.severanceCents);
}

function sumProgressionIncome(unit: TaxUnit): number {
  return sumBy(unit.incomes, (income) => income.employment.progressionCents);
}

function calculateTariffTax(unit: TaxUnit, incomeCents: number): number {
  const taxEuro = calculateOneFifthTaxEuro(
    floorDivide(Math.max(0, incomeCents), 100),
    floorDivide(sumSeverance(unit), 100),
    floorDivide(sumProgressionIncome(unit), 100),
    unit.hasSplitting,
    unit.parameters.tariff,
  );
  return taxEuro * 100;
}

function calculateTaxSaving(unit: TaxUnit, incomeCents: number, deductionCents: number): number {
  return calculateTariffTax(unit, incomeCents) - calculateTariffTax(unit, incomeCents - deductionCents);
}

/** § 32d (6) EStG credits foreign tax only against the tariff tax that the capital income adds. */
function itemizeCredits(unit: TaxUnit, base: IncomeBase, incomeCents: number, hasTradeCredit = true): Details {
  const taxCents = calculateTariffTax(unit, incomeCents);
  let foreignCents = 0;
  if (base.isCapitalInTariff) {
    const addedCents = taxCents - calculateTariffTax(unit, incomeCents - sumCents(...base.capitalAmountsCents));
    foreignCents = Math.max(0, Math.min(addedCents, sumBy(unit.capitalIncomes, calculateCreditableForeignTax)));
  }
  return itemizeTaxCredits(unit, base, taxCents, foreignCents, hasTradeCredit);
}

/** § 31 EStG, one child at a time. Returns the allowances, and the child benefit that is added back for them. */
function compareChildAllowances(unit: TaxUnit, incomeCents: number): [Details, Details] {
  const allowances: Details = [];
  const benefits: Details = [];
  for (const { label, allowanceCents, benefitCents } of unit.childClaims) {
    const remainderCents = incomeCents - sumDetails(allowances);
    const savingCents = calculateTaxSaving(unit, remainderCents, allowanceCents);
    const values = { label, savingCents, benefitCents };
    if (savingCents > benefitCents) {
      allowances.push(createDetail("childAllowance", allowanceCents, values));
      benefits.push(createDetail("childBenefit", benefitCents, { label }));
    } else {
      allowances.push(createDetail("childBenefitIsBetter", 0, values));
    }
  }
  return [allowances, benefits];
}

/** § 3 (2) SolzG and § 51a (2) EStG: the tax is computed again with the annual allowances of all children. */
function itemizeSurcharges(unit: TaxUnit, base: IncomeBase, incomeCents: number, subsidyCents: number): DetailsByLine {
  const reducedCents = Math.max(0, incomeCents - sumBy(unit.childClaims, (claim) => claim.annualAllowanceCents));
  const taxCents = calculateTariffTax(unit, reducedCents) + subsidyCents;
  const credits = itemizeCredits(unit, base, reducedCents);
  const soliBaseCents = taxCents - sumDetails(credits);
  // The two bases differ only by the trade tax credit.
  const churchBaseCents = credits.some(({ key }) => key === "tradeTaxCredit")
    ? taxCents - sumDetails(itemizeCredits(unit, base, reducedCents, false))
    : soliBaseCents;
  const flatDetails = unit.incomes.map(({ person }, index) =>
    base.isCapitalInTariff ? [] : itemizeFlatTax(unit, person, unit.capitalIncomes[index]),
  );
  const flatTaxesCents = flatDetails.map(sumDetails);
  return {
    capitalTax: joinDetails(flatDetails),
    soli: itemizeSoli(unit, soliBaseCents, sumCents(...flatTaxesCents)),
    churchTax: itemizeChurchTax(unit, churchBaseCents, reducedCents, base.incomesCents, flatTaxesCents),
  };
}

function itemizeTaxes(unit: TaxUnit, base: IncomeBase, riesterDetails: Details, subsidyCents: number): DetailsByLine {
  const incomeCents = base.preliminaryIncomeCents - sumDetails(riesterDetails);
  const [allowances, benefits] = compareChildAllowances(unit, incomeCents);
  const remainderCents = incomeCents - sumDetails(allowances);
  const taxableCents = Math.max(0, remainderCents);
  const surcharges = itemizeSurcharges(unit, base, incomeCents, subsidyCents);
  // Object.assign is several times faster here than a literal with two spreads.
  return Object.assign({}, base.details, surcharges, {
    riester: riesterDetails,
    childAllowances: allowances,
    unusedDeductions: adjustDetails([], taxableCents - remainderCents, "unusedDeductions"),
    incomeTax: itemizeIncomeTax(
      taxableCents,
      sumSeverance(unit),
      sumProgressionIncome(unit),
      unit.hasSplitting,
      unit.parameters.tariff,
    ),
    taxCredits: itemizeCredits(unit, base, taxableCents),
    benefitOffset: [...itemizeAmount("riesterSubsidy", subsidyCents), ...benefits],
    withheld: itemizeWithholding(unit),
    mobilityPremium: itemizeMobilityPremium(unit, taxableCents),
  });
}

/** § 10a (2) EStG. The deduction is also dropped if it would raise the assessed tax (BFH X R 11/21). */
function compareRiester(unit: TaxUnit, base: IncomeBase): DetailsByLine {
  const deductionCents = sumBy(unit.incomes, (income) => income.riester.deductionCents);
  if (deductionCents === 0) return itemizeTaxes(unit, base, [], 0);
  const subsidyCents = sumBy(unit.incomes, (income) => income.riester.subsidyCents);
  const savingCents = calculateTaxSaving(unit, base.preliminaryIncomeCents, deductionCents);
  const values = { savingCents, subsidyCents };
  const withoutDeduction = itemizeTaxes(unit, base, [createDetail("riesterSubsidyIsBetter", 0, values)], 0);
  if (savingCents <= subsidyCents) return withoutDeduction;
  const withDeduction = itemizeTaxes(unit, base, [createDetail("riester", deductionCents, values)], subsidyCents);
  const raisesTax = sumLines(withDeduction, INCOME_TAX_LINES) > sumLines(withoutDeduction, INCOME_TAX_LINES);
  return raisesTax ? withoutDeduction : withDeduction;
}

/** § 32d (6) EStG: capital income falls under the tariff if that lowers the tax including both surcharges. */
export function assessUnit(unit: TaxUnit): Assessment {
  const flatBase = calculateIncomeBase(unit, false);
  const flat = { base: flatBase, details: compareRiester(unit, flatBase) };
  if (!unit.capitalIncomes.some((capital) => sumDetails(capital.details))) return flat;
  const tariffBase = calculateIncomeBase(unit, true);
  const tariff = { base: tariffBase, details: compareRiester(unit, tariffBase) };
  return sumLines(tariff.details, TAX_DUE_LINES) < sumLines(flat.details, TAX_DUE_LINES) ? tariff : flat;
}
