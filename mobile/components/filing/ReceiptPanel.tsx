import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, HeaderPanel, IconButton, Text } from "@/components/ui";
import { showToast } from "@/lib/feedback/showToast";
import { useEnvironment } from "@/lib/hooks/useEnvironment";

export function ReceiptPanel({ label, receiptNumber }: { label: string; receiptNumber: string }): ReactElement {
  const { t } = useTranslation();
  const { services } = useEnvironment();

  async function copyReceiptNumber(): Promise<void> {
    await services.copyText(receiptNumber);
    showToast(t("status.receiptCopied"));
  }

  return (
    <HeaderPanel>
      <Column isFlexible>
        <Text variant="caption" color="onHeaderSecondary">
          {label}
        </Text>
        <Text variant="code" color="onHeader" selectable>
          {receiptNumber}
        </Text>
      </Column>
      <IconButton icon="copy-outline" color="accent" label={t("status.copyReceipt")} onPress={copyReceiptNumber} />
    </HeaderPanel>
  );
}
