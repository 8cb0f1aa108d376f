import type { IconName } from "@/components/ui";
import type { IncomeType } from "@/lib/api/types";

/** The income types, and the cases that the return has no income type for. */
export type Situation = IncomeType | "pension" | "agriculture" | "corporation" | "partnership" | "complexForeign";

export const SITUATION_ICONS: Record<Situation, IconName> = {
  employment: "briefcase-outline",
  selfEmployed: "laptop-outline",
  trade: "storefront-outline",
  capital: "stats-chart-outline",
  crypto: "logo-bitcoin",
  rental: "key-outline",
  foreign: "earth-outline",
  side: "sparkles-outline",
  agriculture: "leaf-outline",
  corporation: "business-outline",
  pension: "hourglass-outline",
  partnership: "people-outline",
  complexForeign: "airplane-outline",
};

export const SITUATIONS = Object.keys(SITUATION_ICONS) as Situation[];
