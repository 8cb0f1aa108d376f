// The income tax tariff with splitting, the progression clause and the one-fifth rule.
import { adjustDetails, createDetail } from "./explanation";
import { floorDivide } from "./money";
import type { Details, Tariff } from "./types";

// § 32a measures income above a zone's lower bound in units of 10,000 euros.
const ZONE_UNIT_EURO = 10_000;
// Four decimals of a percent.
const RATE_SCALE = 1_000_000;

function calculateZoneTaxEuro(
  excessEuro: number,
  quadraticCents: number,
  linearCents: number,
  constantCents: number,
): number {
  const scaledTax = (quadraticCents * excessEuro + linearCents * ZONE_UNIT_EURO) * excessEuro;
  return floorDivide(scaledTax + constantCents * ZONE_UNIT_EURO ** 2, 100 * ZONE_UNIT_EURO ** 2);
}

/** Grundtarif, § 32a (1) EStG, rounded down to whole euros. */
export function calculateBasicTaxEuro(incomeEuro: number, tariff: Tariff): number {
  if (incomeEuro <= tariff.basicAllowanceEuro) return 0;
  if (incomeEuro <= tariff.zone2BoundEuro) {
    const excessEuro = incomeEuro - tariff.basicAllowanceEuro;
    return calculateZoneTaxEuro(excessEuro, tariff.zone2QuadraticCents, tariff.zone2LinearCents, 0);
  }
  if (incomeEuro <= tariff.zone3BoundEuro) {
    const excessEuro = incomeEuro - tariff.zone2BoundEuro;
    return calculateZoneTaxEuro(
      excessEuro,
      tariff.zone3QuadraticCents,
      tariff.zone3LinearCents,
      tariff.zone3ConstantCents,
    );
  }
  if (incomeEuro <= tariff.zone4BoundEuro) {
    return floorDivide(tariff.zone4RatePercent * incomeEuro - tariff.zone4SubtrahendCents, 100);
  }
  return floorDivide(tariff.zone5RatePercent * incomeEuro - tariff.zone5SubtrahendCents, 100);
}

/** § 32a (5) EStG: splitting doubles the tax on half the income, rounded down. */
function calculateTariffTaxEuro(incomeEuro: number, hasSplitting: boolean, tariff: Tariff): number {
  if (hasSplitting) return 2 * calculateBasicTaxEuro(floorDivide(incomeEuro, 2), tariff);
  return calculateBasicTaxEuro(incomeEuro, tariff);
}

/** Progressionsvorbehalt, § 32b EStG. The rate is truncated to four decimals of a percent (H 32b EStH). */
function calculateProgressionTaxEuro(
  incomeEuro: number,
  progressionEuro: number,
  hasSplitting: boolean,
  tariff: Tariff,
): number {
  if (progressionEuro === 0) return calculateTariffTaxEuro(incomeEuro, hasSplitting, tariff);
  const rateBaseEuro = incomeEuro + progressionEuro;
  if (rateBaseEuro <= 0) return 0;
  const rate = floorDivide(calculateTariffTaxEuro(rateBaseEuro, hasSplitting, tariff) * RATE_SCALE, rateBaseEuro);
  return floorDivide(incomeEuro * rate, RATE_SCALE);
}

/** Fünftelregelung, § 34 (1) EStG and H 34.2 EStH. incomeEuro includes severanceEuro. */
export function calculateOneFifthTaxEuro(
  incomeEuro: number,
  severanceEuro: number,
  progressionEuro: number,
  hasSplitting: boolean,
  tariff: Tariff,
): number {
  if (severanceEuro === 0) return calculateProgressionTaxEuro(incomeEuro, progressionEuro, hasSplitting, tariff);
  const remainderEuro = incomeEuro - severanceEuro;
  if (remainderEuro < 0) {
    const reducedEuro = progressionEuro > 0 ? Math.max(0, progressionEuro + remainderEuro) : progressionEuro;
    return 5 * calculateProgressionTaxEuro(floorDivide(incomeEuro, 5), reducedEuro, hasSplitting, tariff);
  }
  const remainderTaxEuro = calculateProgressionTaxEuro(remainderEuro, progressionEuro, hasSplitting, tariff);
  const raisedIncomeEuro = remainderEuro + floorDivide(severanceEuro, 5);
  const raisedTaxEuro = calculateProgressionTaxEuro(raisedIncomeEuro, progressionEuro, hasSplitting, tariff);
  return remainderTaxEuro + 5 * (raisedTaxEuro - remainderTaxEuro);
}

/** All amounts are whole euros, given in cents. */
export function itemizeIncomeTax(
  taxableIncomeCents: number,
  severanceCents: number,
  progressionCents: number,
  hasSplitting: boolean,
  tariff: Tariff,
): Details {
  const incomeEuro = floorDivide(taxableIncomeCents, 100);
  const progressionEuro = floorDivide(progressionCents, 100);
  const severanceEuro = floorDivide(severanceCents, 100);
  const tariffEuro = calculateTariffTaxEuro(incomeEuro, hasSplitting, tariff);
  const withProgressionEuro = calculateProgressionTaxEuro(incomeEuro, progressionEuro, hasSplitting, tariff);
  const finalEuro = calculateOneFifthTaxEuro(incomeEuro, severanceEuro, progressionEuro, hasSplitting, tariff);

  const allowanceCents = tariff.basicAllowanceEuro * (hasSplitting ? 200 : 100);
  const key = hasSplitting ? "splittingTariff" : "tariff";
  let details = [createDetail(key, tariffEuro * 100, { incomeCents: taxableIncomeCents, allowanceCents })];
  details = adjustDetails(details, withProgressionEuro * 100, "progression", { benefitCents: progressionCents });
  return adjustDetails(details, finalEuro * 100, "oneFifthRule", { severanceCents });
}
