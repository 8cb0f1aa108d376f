// Income from investment funds without German withholding, §§ 16 to 20 InvStG.
import type { Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { adjustDetails, createDetail, dropZeroDetails, sumDetails } from "./explanation";
import { floorDivide, floorToEuro } from "./money";
import type { Details, YearParameters } from "./types";

type Fund = Schemas["Fund"];

/** Vorabpauschale, § 18 InvStG. That of the previous year counts as received on this year's first working day. */
function calculateAdvanceLumpSum(fund: Fund, parameters: YearParameters): number {
  const startCents = fund.previousStartValueCents ?? 0;
  const distributionCents = fund.previousDistributionCents ?? 0;
  const baseYieldCents = floorDivide(
    startCents * parameters.fundBaseRateBasisPoints * law.FUND_BASE_YIELD_PERCENT,
    1_000_000,
  );
  const increaseCents = (fund.previousEndValueCents ?? 0) - startCents + distributionCents;
  const annualCents = Math.max(0, Math.min(baseYieldCents, increaseCents) - distributionCents);
  return floorDivide(annualCents * (13 - (fund.purchaseMonth ?? 1)), 12);
}

function itemizeFund(fund: Fund, parameters: YearParameters): Details {
  const label = fund.label ?? "";
  const gainCents = (fund.proceedsCents ?? 0) - (fund.costCents ?? 0) - (fund.taxedAdvanceCents ?? 0);
  return dropZeroDetails([
    createDetail("fundDistributions", floorToEuro(fund.distributionCents ?? 0), { label }),
    createDetail("fundAdvance", floorToEuro(calculateAdvanceLumpSum(fund, parameters)), { label }),
    createDetail("fundSale", floorToEuro(gainCents), { label }),
  ]);
}

/** The Teilfreistellung applies to the sum of each fund type, and to losses as well. */
export function itemizeFunds(funds: Fund[], parameters: YearParameters): Details {
  if (funds.length === 0) return [];
  return Object.entries(law.FUND_EXEMPTION_PERCENTS).flatMap(([fundType, percent]) => {
    const ownFunds = funds.filter((fund) => (fund.fundType ?? "other") === fundType);
    const ownDetails = ownFunds.flatMap((fund) => itemizeFund(fund, parameters));
    const taxableCents = floorToEuro(floorDivide(sumDetails(ownDetails) * (100 - percent), 100));
    return adjustDetails(ownDetails, taxableCents, "fundExemption", { percent });
  });
}
