// Riester contracts, §§ 10a and 84 to 86 EStG.
import type { Person, Schemas } from "@/lib/api/types";
import * as law from "@/lib/generated/statutoryValues";

import { ceilToEuro, floorDivide, floorToEuro } from "./money";

type Riester = Schemas["Riester"];

/** subsidyCents is the entitlement, whether or not it was applied for. */
export interface RiesterClaim {
  deductionCents: number;
  subsidyCents: number;
}

function calculateFullSubsidy(contract: Riester): number {
  return (
    law.RIESTER_BASIC_SUBSIDY_CENTS +
    (contract.olderChildCount ?? 0) * law.RIESTER_OLDER_CHILD_SUBSIDY_CENTS +
    (contract.youngerChildCount ?? 0) * law.RIESTER_YOUNGER_CHILD_SUBSIDY_CENTS
  );
}

/** § 79 sentence 2 EStG: the spouse is eligible through the other one after paying the minimum amount. */
function getIndirectContract(partner: Person | null): Riester | null {
  const contract = partner?.riester;
  if (contract?.eligibility !== "indirect") return null;
  return (contract.contributionCents ?? 0) >= law.RIESTER_MINIMUM_CENTS ? contract : null;
}

/** The claim of a directly eligible person covers the contract of an indirectly eligible spouse. */
export function calculateRiesterClaim(person: Person, partner: Person | null): RiesterClaim {
  const contract = person.riester;
  if (!contract?.contributionCents || contract.eligibility === "indirect")
    return { deductionCents: 0, subsidyCents: 0 };
  const indirect = getIndirectContract(partner);
  const fullCents = calculateFullSubsidy(contract) + (indirect ? calculateFullSubsidy(indirect) : 0);
  const payShareCents = floorDivide((contract.previousPayCents ?? 0) * law.RIESTER_MINIMUM_PERCENT, 100);
  const minimumCents = Math.max(
    law.RIESTER_MINIMUM_CENTS,
    Math.min(payShareCents, law.RIESTER_MAXIMUM_CENTS) - fullCents,
  );
  const subsidyCents = floorDivide(fullCents * Math.min(contract.contributionCents, minimumCents), minimumCents);
  let deductionCents = Math.min(contract.contributionCents + subsidyCents, law.RIESTER_MAXIMUM_CENTS);
  if (indirect) {
    const sharedMaximumCents = law.RIESTER_MAXIMUM_CENTS + law.RIESTER_MINIMUM_CENTS;
    deductionCents = Math.min(deductionCents + (indirect.contributionCents ?? 0), sharedMaximumCents);
  }
  return { deductionCents: ceilToEuro(deductionCents), subsidyCents: floorToEuro(subsidyCents) };
}
