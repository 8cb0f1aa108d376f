import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { BusinessScreenProps } from "@/components/business/BusinessRoute";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, TextButton } from "@/components/ui";
import { listBusinessEntries, type BusinessEntry } from "@/lib/business/businesses";
import { getBusinessName } from "@/lib/business/descriptions";
import { useTransactionCounts } from "@/lib/hooks/useTransactions";
import { getSortPath } from "@/lib/transactions/routes";

function BusinessNotice({ view, entry }: BusinessScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const count = useTransactionCounts(view, entry.id).result?.unsortedCount;
  if (!count) return null;
  return (
    <Callout
      tone="accent"
      icon="alert-circle-outline"
      title={t("transactions.notice.title", { count })}
      text={t("transactions.notice.text", { name: getBusinessName(entry.business, t) })}
    >
      <TextButton
        isSmall
        label={t("transactions.notice.action")}
        onPress={() => router.push(getSortPath({ returnId: view.id, businessId: entry.id }))}
      />
    </Callout>
  );
}

/** For one business, or for all. Unsorted rows may all be private, so this warns and does not block. */
export function UnsortedNotice({ view, entry }: ReturnScreenProps & { entry?: BusinessEntry }): ReactElement[] {
  return (entry ? [entry] : listBusinessEntries(view.visibleAnswers))
    .filter(({ business }) => business.recordKeeping === "transactions")
    .map((other) => <BusinessNotice key={other.id} view={view} entry={other} />);
}
