// Finds what an asset register lacks: earlier years' assets and this year's purchases. The server depreciates them.
import type { Asset, Business, Transaction } from "@/lib/api/types";
import type { Edit } from "@/lib/interview/edits";
import type { ReturnView } from "@/lib/returns/view";
import { getYear } from "@/lib/tax/dates";

import { listBusinessEntries, type BusinessEntry } from "./businesses";

export type AssetEntry = [assetId: string, asset: Asset];

/** Returns the assets that the business owns during year. A later disposal is not known to that year yet. */
export function listCarriedAssets(business: Business, year: number): AssetEntry[] {
  return Object.entries(business.assets ?? {})
    .filter(([, asset]) => getYear(asset.purchaseDate) <= year)
    .filter(([, { disposalDate }]) => !disposalDate || getYear(disposalDate) >= year)
    .map(([assetId, { disposalDate, ...asset }]) => [
      assetId,
      disposalDate && getYear(disposalDate) === year ? { ...asset, disposalDate } : asset,
    ]);
}

export function hasUnregisteredPurchase({ statement }: Business): boolean {
  return !!statement?.notices?.includes("unregisteredAsset");
}

export function getNetPrice({ grossCents, includedVatCents }: Transaction): number {
  return Math.abs(grossCents - includedVatCents);
}

/** Each asset accounts for one payment with its net price. Its date of purchase can differ from that of the payment. */
export function listUnregisteredPurchases(purchases: Transaction[], business: Business): Transaction[] {
  let unregistered = purchases;
  for (const { netCostCents, purchaseDate } of Object.values(business.assets ?? {})) {
    const matches = unregistered.filter((purchase) => getNetPrice(purchase) === netCostCents);
    const payment = matches.find(({ bookingDate }) => bookingDate === purchaseDate) ?? matches[0];
    unregistered = unregistered.filter((purchase) => purchase !== payment);
  }
  return unregistered;
}

export function createAssetCopyEdits(businessPath: string, assets: AssetEntry[]): Edit[] {
  return assets.map(([assetId, value]) => ({ type: "set", path: `${businessPath}.assets.${assetId}`, value }));
}

/** The same business has the same name, or is its owner's only one in both years. */
function findSameBusiness(entry: BusinessEntry, view: ReturnView, source: ReturnView): Business | undefined {
  const [entries, sourceEntries] = [view, source].map(({ visibleAnswers }) =>
    listBusinessEntries(visibleAnswers).filter(({ role }) => role === entry.role),
  );
  if (entries.length === 1 && sourceEntries.length === 1) return sourceEntries[0].business;
  const label = entry.business.label?.toLowerCase();
  return sourceEntries.find(({ business }) => label && business.label?.toLowerCase() === label)?.business;
}

/** An asset that the user typed into both years has two ids, so its date and price identify it too. */
function isSameAsset([firstId, first]: AssetEntry, [secondId, second]: AssetEntry): boolean {
  return (
    firstId === secondId || (first.purchaseDate === second.purchaseDate && first.netCostCents === second.netCostCents)
  );
}

/** Returns the assets that the latest earlier return leaves a value for and that entry lacks. */
export function findMissingAssets(
  entry: BusinessEntry,
  view: ReturnView,
  views: ReturnView[],
): { year: number; assets: AssetEntry[] } | undefined {
  const [source] = views.filter(({ year }) => year < view.year).sort((first, second) => second.year - first.year);
  const business = source && findSameBusiness(entry, view, source);
  if (!business) return undefined;
  const ownAssets = Object.entries(entry.business.assets ?? {});
  const assets = listCarriedAssets(business, view.year)
    .filter(([assetId]) => business.statement?.assetYears?.[assetId]?.closingValueCents !== 0)
    .filter((asset) => !ownAssets.some((ownAsset) => isSameAsset(asset, ownAsset)));
  return assets.length > 0 ? { year: source.year, assets } : undefined;
}
