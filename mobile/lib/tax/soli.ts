// Solidaritätszuschlag, §§ 3 and 4 SolzG, truncated to the cent.
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, itemizeAmount } from "./explanation";
import { floorDivide } from "./money";
import type { TaxUnit } from "./taxUnit";
import type { Details } from "./types";

/** The threshold does not apply to the flat tax on capital income. */
export function itemizeSoli(unit: TaxUnit, baseCents: number, flatTaxCents: number): Details {
  const thresholdCents = unit.parameters.soliThresholdCents * (unit.hasSplitting ? 2 : 1);
  const flatCents = floorDivide(flatTaxCents * law.SOLI_BASIS_POINTS, 10_000);
  const flatDetails = itemizeAmount("capitalSoli", flatCents, { baseCents: flatTaxCents });
  if (baseCents <= thresholdCents) return [createDetail("soliExempt", 0, { thresholdCents }), ...flatDetails];
  const fullCents = floorDivide(baseCents * law.SOLI_BASIS_POINTS, 10_000);
  const mitigatedCents = floorDivide((baseCents - thresholdCents) * law.SOLI_MITIGATION_BASIS_POINTS, 10_000);
  const details = [createDetail("soli", fullCents, { baseCents })];
  return [
    ...adjustDetails(details, Math.min(fullCents, mitigatedCents), "soliMitigation", { thresholdCents }),
    ...flatDetails,
  ];
}
