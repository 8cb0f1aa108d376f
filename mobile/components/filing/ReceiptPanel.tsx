import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Column, HeaderPanel, IconButton, Row, Text } from "@/components/ui";
import { showToast } from "@/lib/feedback/showToast";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";

export function ReceiptPanel({ label, receiptNumber }: { label: string; receiptNumber: string }): ReactElement {
  const { t } = useTranslation();
  const { services } = useEnvironment();
  // On a narrow screen, a receipt number of 32 characters needs the whole width.
  const isNarrow = useIsNarrow();

  async function copyReceiptNumber(): Promise<void> {
    await services.copyText(receiptNumber);
    showToast(t("status.receiptCopied"));
  }

  const copyButton = (
    <IconButton icon="copy-outline" color="accent" label={t("status.copyReceipt")} onPress={copyReceiptNumber} />
  );
  return (
    <HeaderPanel>
      <Column isFlexible>
        <Row>
          <Column isFlexible>
            <Text variant="caption" color="onHeaderSecondary">
              {label}
            </Text>
          </Column>
          {isNarrow && copyButton}
        </Row>
        <Text variant="code" color="onHeader" selectable>
          {receiptNumber}
        </Text>
      </Column>
      {!isNarrow && copyButton}
    </HeaderPanel>
  );
}
