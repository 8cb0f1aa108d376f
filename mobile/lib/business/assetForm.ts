// Converts between an asset and the inputs of its form.
import type { TFunction } from "i18next";

import type { Asset, Transaction } from "@/lib/api/types";
import { ASSET_FIELDS } from "@/lib/generated/assetFields";
import type { Language } from "@/lib/i18n/format";
import { describeInputError, formatFieldInput, parseFieldInput } from "@/lib/input/fields";
import { getFieldName } from "@/lib/interview/paths";
import type { Field } from "@/lib/interview/types";

import { getNetPrice } from "./assets";

export type AssetFieldName = Exclude<keyof Asset, "kind">;
export type AssetInputs = Record<AssetFieldName, string> & { kind: Asset["kind"]; isDisposed: boolean };
export type AssetTexts = Partial<Record<AssetFieldName, string>>;

export const ASSET_FIELDS_BY_NAME = Object.fromEntries(
  ASSET_FIELDS.map((field) => [getFieldName(field.path), field]),
) as Record<AssetFieldName, Field>;

const FIELD_NAMES = Object.keys(ASSET_FIELDS_BY_NAME) as AssetFieldName[];

/** initialTexts fill the inputs for which asset has no value. */
export function createAssetInputs(
  asset: Partial<Asset> | undefined,
  language: Language,
  initialTexts: AssetTexts = {},
): AssetInputs {
  const texts = FIELD_NAMES.map((name) => [
    name,
    formatFieldInput(asset?.[name], ASSET_FIELDS_BY_NAME[name], language) || (initialTexts[name] ?? ""),
  ]);
  return { ...Object.fromEntries(texts), kind: asset?.kind ?? "other", isDisposed: !!asset?.disposalDate };
}

/** Returns the inputs that the payment for an asset answers. */
export function createPurchaseTexts(purchase: Transaction, chargesVat: boolean, language: Language): AssetTexts {
  const { purchaseDate, netCostCents, unclaimedVatCents, businessSharePercent } = createAssetInputs(
    {
      purchaseDate: purchase.bookingDate,
      netCostCents: getNetPrice(purchase),
      unclaimedVatCents: chargesVat ? 0 : Math.abs(purchase.includedVatCents),
      businessSharePercent: purchase.sorting?.businessSharePercent,
    },
    language,
  );
  return { purchaseDate, netCostCents, unclaimedVatCents, businessSharePercent };
}

function isFieldShown(name: AssetFieldName, inputs: AssetInputs): boolean {
  if (name === "usefulLifeYearCount") return inputs.kind === "other";
  return name !== "disposalDate" || inputs.isDisposed;
}

/** asset is valid only if errors is empty. */
export function parseAssetInputs(
  inputs: AssetInputs,
  year: number,
  t: TFunction,
): { asset: Asset; errors: AssetTexts } {
  const values: Record<string, unknown> = { kind: inputs.kind };
  const errors: AssetTexts = {};
  for (const name of FIELD_NAMES.filter((other) => isFieldShown(other, inputs))) {
    const field = ASSET_FIELDS_BY_NAME[name];
    const { value, error } = parseFieldInput(inputs[name], field, year);
    values[name] = value ?? field.defaultValue;
    if (error) errors[name] = describeInputError(error, t);
    else if (values[name] === null) errors[name] = t("validation.required");
  }
  const asset = values as Asset;
  if (asset.disposalDate && asset.disposalDate < asset.purchaseDate) {
    errors.disposalDate = t("business.asset.disposalBeforePurchase");
  }
  return { asset, errors };
}
