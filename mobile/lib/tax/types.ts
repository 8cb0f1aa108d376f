import type { components } from "@/lib/generated/dataTypes";

export type YearParameters = components["schemas"]["YearParameters"];
export type Tariff = components["schemas"]["Tariff"];
export type ContributionRates = components["schemas"]["ContributionRates"];
