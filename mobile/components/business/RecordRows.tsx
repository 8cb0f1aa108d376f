import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { List, ListRow } from "@/components/ui";
import { getBusinessPath } from "@/lib/business/routes";
import { useText } from "@/lib/hooks/useText";

import type { BusinessScreenProps } from "./BusinessRoute";

/** Links to the transactions and the assets of a business. children are further rows. */
export function RecordRows({ view, entry, children }: BusinessScreenProps & { children: ReactNode }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { recordKeeping, statement, assets } = entry.business;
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
      <ListRow
        icon="desktop-outline"
        title={t("business.assets.name")}
        description={t("business.assets.count", { count: Object.keys(assets ?? {}).length })}
        onPress={() => router.push(getBusinessPath(view.id, entry.id, "assets"))}
      />
      {children}
    </List>
  );
}
