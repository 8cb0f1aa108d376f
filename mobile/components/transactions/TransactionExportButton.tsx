import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ShareButton } from "@/components/app/ShareButton";
import { Column } from "@/components/ui";
import { downloadTransactionsCsv, type BusinessIds } from "@/lib/api/transactions";
import { useAction } from "@/lib/hooks/useAction";
import { useEnvironment } from "@/lib/hooks/useEnvironment";

/** Downloads a business's transactions as CSV and opens the share sheet. It serves filers and advisors. */
export function TransactionExportButton(ids: BusinessIds): ReactElement {
  const { t } = useTranslation();
  const { client, services } = useEnvironment();
  const share = useAction(async () =>
    services.shareFile(`${t("transactions.title")}.csv`, await downloadTransactionsCsv(client, ids), "text/csv"),
  );
  return (
    <Column gap="sm">
      <ShareButton label={t("transactions.export")} action={share} />
    </Column>
  );
}
