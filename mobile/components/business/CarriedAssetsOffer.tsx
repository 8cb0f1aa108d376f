import type { ReactElement } from "react";

import { Callout, TextButton } from "@/components/ui";
import { createAssetCopyEdits, findMissingAssets } from "@/lib/business/assets";
import { useAccount, useReturnViews } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";

import type { BusinessScreenProps } from "./BusinessRoute";

/** Offers the assets of an earlier return whose depreciation this one would otherwise lose. */
export function CarriedAssetsOffer({ view, entry }: BusinessScreenProps): ReactElement | null {
  const { t } = useText();
  const { sync } = useAccount();
  const missing = findMissingAssets(entry, view, useReturnViews());
  if (!missing || isLocked(view.serverCopy)) return null;
  const { year, assets } = missing;
  return (
    <Callout
      tone="accent"
      icon="arrow-redo-outline"
      title={t("business.assets.carryOverTitle", { count: assets.length, year })}
      text={assets.map(([, asset]) => asset.label).join(", ")}
    >
      <TextButton
        isSmall
        label={t("business.assets.carryOver")}
        onPress={() => sync.saveEdits(view.id, createAssetCopyEdits(entry.path, assets))}
      />
    </Callout>
  );
}
