import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout, TextButton } from "@/components/ui";
import type { BusinessIds } from "@/lib/api/transactions";
import type { Category, CounterpartyGroup } from "@/lib/api/types";
import { getGroupPath } from "@/lib/transactions/routes";
import { isTaxOffice } from "@/lib/transactions/sorting";

import { CATEGORY_ICONS } from "./categoryIcons";

interface TaxOfficeNoticeProps {
  ids: BusinessIds;
  group: CounterpartyGroup;
  /** Missing once a category is selected. */
  onSelect?: (category: Category) => void;
}

/** Income tax that is sorted as VAT would lower the profit. */
export function TaxOfficeNotice({ ids, group, onSelect }: TaxOfficeNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  if (!isTaxOffice(group)) return null;
  const count = group.rowCount;
  return (
    <Callout tone="info" title={t("transactions.taxOffice.title")} text={t("transactions.taxOffice.text")}>
      {count > 1 && (
        <TextButton
          isSmall
          icon="list-outline"
          label={t("transactions.taxOffice.sortSeparately")}
          onPress={() => router.push(getGroupPath(ids, group))}
        />
      )}
      {onSelect && (
        <TextButton
          isSmall
          icon={CATEGORY_ICONS.vatPayment}
          label={t("transactions.taxOffice.vat", { count })}
          onPress={() => onSelect(group.isCredit ? "vatRefund" : "vatPayment")}
        />
      )}
    </Callout>
  );
}
