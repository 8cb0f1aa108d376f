import { openURL } from "expo-linking";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Row, TextButton } from "@/components/ui";
import { showToast } from "@/lib/feedback/showToast";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useOperator } from "@/lib/hooks/useOperator";

export function SupportAddress(): ReactElement | null {
  const { t } = useTranslation();
  const { services } = useEnvironment();
  const address = useOperator().result?.supportEmail;
  if (!address) return null;

  async function copyAddress(text: string): Promise<void> {
    await services.copyText(text);
    showToast(t("welcome.addressCopied"));
  }

  // openURL rejects on a phone without a mail app.
  const composeMail = (): Promise<unknown> => openURL(`mailto:${address}`).catch(() => copyAddress(address));
  return (
    <Row justify="center">
      <TextButton isSmall icon="mail-outline" label={t("welcome.support", { address })} onPress={composeMail} />
    </Row>
  );
}
