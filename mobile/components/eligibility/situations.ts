import { CIRCUMSTANCE_ICONS, INCOME_TYPE_ICONS, UNSUPPORTED_INCOME_ICONS } from "@/components/interview/optionIcons";
import type { IconName } from "@/components/ui";
import type { Schemas } from "@/lib/api/types";

const BLOCKING_ICONS = { ...UNSUPPORTED_INCOME_ICONS, complexForeign: "globe-outline" } as const;

/** The tiles of Eligibility. The group ids are translation keys under `eligibility.groups`. */
export const SITUATION_GROUPS: Record<string, Record<string, IconName>> = {
  income: INCOME_TYPE_ICONS,
  circumstances: { ...CIRCUMSTANCE_ICONS, children: "happy-outline", noIncome: "remove-circle-outline" },
  rare: BLOCKING_ICONS,
};

export function listBlockingSituations(situations: string[]): string[] {
  return situations.filter((situation) => situation in BLOCKING_ICONS);
}

export function createReturnRequest(year: number, situations: string[]): Schemas["CreateReturnRequest"] {
  return {
    year,
    incomeTypes: situations.filter((situation) => situation in INCOME_TYPE_ICONS),
    circumstances: situations.filter((situation) => situation in CIRCUMSTANCE_ICONS || situation === "children"),
  } as Schemas["CreateReturnRequest"];
}
