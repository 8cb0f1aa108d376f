import { useRouter } from "expo-router";
import { useCallback, type ReactElement } from "react";

import { Hint, Icon, List, ListRow, Section } from "@/components/ui";
import { fetchTransactionPage } from "@/lib/api/transactions";
import type { Transaction } from "@/lib/api/types";
import { createPurchaseTexts } from "@/lib/business/assetForm";
import { listUnregisteredPurchases } from "@/lib/business/assets";
import { getAssetPath, NEW_ASSET_ID } from "@/lib/business/routes";
import { MAX_ITEM_COUNT } from "@/lib/generated/limits";
import { useText } from "@/lib/hooks/useText";
import { useBusinessIds, useRevisionRequest } from "@/lib/hooks/useTransactions";
import { getCounterpartyName } from "@/lib/transactions/descriptions";
import { isOwnerChargingVat } from "@/lib/transactions/sorting";

import type { BusinessScreenProps } from "./BusinessRoute";

const PURCHASE_QUERY = { category: "assetPurchase", isCredit: false, limit: MAX_ITEM_COUNT } as const;

/** The payments for equipment that the register lacks. Each opens the asset form with its date and price. */
export function UnregisteredPurchases({ view, entry }: BusinessScreenProps): ReactElement | null {
  const { t, language } = useText();
  const router = useRouter();
  const ids = useBusinessIds(view, entry.id);
  const { result } = useRevisionRequest(
    view,
    useCallback((client) => fetchTransactionPage(client, ids, PURCHASE_QUERY), [ids]),
  );
  const purchases = listUnregisteredPurchases(result?.items ?? [], entry.business);
  if (purchases.length === 0) return null;

  function openForm(purchase: Transaction): void {
    const params = createPurchaseTexts(purchase, isOwnerChargingVat(view, entry), language);
    router.push({ pathname: getAssetPath(view.id, entry.id, NEW_ASSET_ID), params });
  }

  return (
    <Section title={t("business.assets.purchases")}>
      <List>
        {purchases.map((purchase) => (
          <ListRow
            key={purchase.id}
            title={getCounterpartyName(purchase, t)}
            description={t("business.assets.bought", {
              costCents: -purchase.grossCents,
              purchaseDate: purchase.bookingDate,
            })}
            trailing={<Icon name="add-circle-outline" color="accentText" size="large" />}
            onPress={() => openForm(purchase)}
          />
        ))}
      </List>
      <Hint text={t("business.assets.purchasesHint")} />
    </Section>
  );
}
