import type { PersonRole } from "@/lib/tax/types";

export const NEW_ASSET_ID = "new";

export function getBusinessPath(
  returnId: string,
  businessId: string,
  screen: "statement" | "assets" | "transactions",
): string {
  return `/returns/${returnId}/businesses/${businessId}/${screen}`;
}

export function getAssetPath(returnId: string, businessId: string, assetId: string): string {
  return `${getBusinessPath(returnId, businessId, "assets")}/${assetId}`;
}

export function getVatPath(returnId: string, role: PersonRole): string {
  return `/returns/${returnId}/vat/${role}`;
}
