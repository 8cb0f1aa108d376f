import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { List, ListRow } from "@/components/ui";
import { hasUnregisteredPurchase } from "@/lib/business/assets";
import { getAssetPath, getBusinessPath, NEW_ASSET_ID } from "@/lib/business/routes";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";

import type { BusinessScreenProps } from "./BusinessRoute";

/** Links to the transactions and the assets of a business. children are further rows. */
export function RecordRows({ view, entry, children }: BusinessScreenProps & { children: ReactNode }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { recordKeeping, statement, assets } = entry.business;
  const assetCount = Object.keys(assets ?? {}).length;
  const registerPath = getBusinessPath(view.id, entry.id, "assets");
  return (
    <List>
      {recordKeeping === "transactions" && (
        <ListRow
          icon="swap-vertical-outline"
          title={t("business.transactionsRow.title")}
          description={t("business.transactionsRow.count", { count: statement?.transactionCount ?? 0 })}
          onPress={() => router.push(getBusinessPath(view.id, entry.id, "transactions"))}
        />
      )}
      {assetCount > 0 && (
        <ListRow
          icon="desktop-outline"
          title={t("business.assets.name")}
          description={t("business.assets.count", { count: assetCount })}
          onPress={() => router.push(registerPath)}
        />
      )}
      {assetCount === 0 && !isLocked(view.serverCopy) && (
        <ListRow
          icon="desktop-outline"
          title={t("business.assets.prompt")}
          description={t("business.assets.promptDescription")}
          onPress={() =>
            router.push(
              hasUnregisteredPurchase(entry.business) ? registerPath : getAssetPath(view.id, entry.id, NEW_ASSET_ID),
            )
          }
        />
      )}
      {children}
    </List>
  );
}
