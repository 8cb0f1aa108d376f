// Unterhaltsleistungen, § 33a (1) EStG.
import type { EstimateDetail, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { createDetail } from "./explanation";
import { ceilDivide, ceilToEuro, floorToEuro } from "./money";
import { calculateCostShare, type TaxUnit } from "./taxUnit";
import type { YearParameters } from "./types";

type SupportedPerson = Schemas["SupportedPerson"];

function getCountryPercent(recipient: SupportedPerson): number {
  return law.MAINTENANCE_COUNTRY_PERCENTS[recipient.residence ?? "germany"];
}

/** § 33a (3) EStG: percent of annualCents for the months of support. */
function prorateAnnualAmount(annualCents: number, recipient: SupportedPerson, percent: number): number {
  return ceilToEuro(ceilDivide(annualCents * (recipient.monthCount ?? 12) * percent, 12 * 100));
}

/** The maximum before the recipient's own income. */
function calculateMaintenanceNeed(recipient: SupportedPerson, parameters: YearParameters): number {
  const annualCents = parameters.tariff.basicAllowanceEuro * 100;
  const basicCents = prorateAnnualAmount(annualCents, recipient, getCountryPercent(recipient));
  return basicCents + ceilToEuro(recipient.healthInsuranceCents ?? 0);
}

/** Benefits and grants share one allowance, which is not scaled by country. */
function calculateMaintenanceMaximum(recipient: SupportedPerson, parameters: YearParameters): number {
  const benefitCents = floorToEuro(recipient.benefitCents ?? 0);
  const grantCents = floorToEuro(recipient.grantCents ?? 0);
  const allowanceCents = prorateAnnualAmount(law.MAINTENANCE_BENEFIT_ALLOWANCE_CENTS, recipient, 100);
  const incomeCents = floorToEuro(recipient.incomeCents ?? 0) + Math.max(0, benefitCents - allowanceCents);
  const exemptCents = prorateAnnualAmount(
    law.MAINTENANCE_INCOME_ALLOWANCE_CENTS,
    recipient,
    getCountryPercent(recipient),
  );
  const countedCents =
    Math.max(0, incomeCents - exemptCents) + Math.max(0, grantCents - Math.max(0, allowanceCents - benefitCents));
  return Math.max(0, calculateMaintenanceNeed(recipient, parameters) - countedCents);
}

/** For a member of the household, the maximum is presumed to have been spent (R 33a.1 EStR). */
function calculateMaintenancePayment(recipient: SupportedPerson, parameters: YearParameters): number {
  if (recipient.residence === "household") return calculateMaintenanceNeed(recipient, parameters);
  return ceilToEuro(recipient.paidCents ?? 0);
}

/** § 33a (1) sentence 7 EStG: everyone who paid shares the maximum in proportion to their payments. */
export function itemizeMaintenance(recipient: SupportedPerson, unit: TaxUnit): EstimateDetail {
  const label = recipient.label ?? "";
  if (recipient.isEligible === false) return createDetail("ineligibleMaintenance", 0, { label });
  let maximumCents = calculateMaintenanceMaximum(recipient, unit.parameters);
  const paidCents = calculateMaintenancePayment(recipient, unit.parameters);
  const otherCents = floorToEuro(recipient.otherSupportCents ?? 0);
  if (otherCents) {
    maximumCents = 100 * ceilDivide((maximumCents / 100) * (paidCents / 100), (paidCents + otherCents) / 100);
  }
  const shareCents = calculateCostShare(unit, Math.min(paidCents, maximumCents), unit.shares.maintenancePercent);
  return createDetail("maintenance", shareCents, { label, maximumCents });
}
