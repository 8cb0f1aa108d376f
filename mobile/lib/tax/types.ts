import type { EstimateDetail, EstimateLine, Schemas } from "@/lib/api/types";
import type { components } from "@/lib/generated/dataTypes";

export type YearParameters = components["schemas"]["YearParameters"];
export type Tariff = components["schemas"]["Tariff"];
export type ContributionRates = components["schemas"]["ContributionRates"];

export const PERSON_ROLES = ["taxpayer", "spouse"] as const;
export type PersonRole = (typeof PERSON_ROLES)[number];
export type Details = EstimateDetail[];
export type DetailValues = EstimateDetail["values"];
export type LineKey = EstimateLine["key"];
export type DetailsByLine = Partial<Record<LineKey, Details>>;

export type Household = Schemas["Household"];
export type Child = Schemas["Child"];
export type Losses = Schemas["Losses"];
export type LossBalances = Schemas["LossBalances"];
