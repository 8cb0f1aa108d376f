import { openURL } from "expo-linking";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";
import { useStore } from "zustand";

import { Row, TextButton } from "@/components/ui";
import { fetchOperator } from "@/lib/api/operator";
import { useEnvironment } from "@/lib/hooks/useEnvironment";

export function SupportAddress(): ReactElement | null {
  const { t } = useTranslation();
  const { client, preferencesStore, services } = useEnvironment();
  const address = useStore(preferencesStore, (state) => state.supportEmail);
  useEffect(() => {
    fetchOperator(client).then(
      ({ supportEmail }) => preferencesStore.setState({ supportEmail }),
      () => undefined, // The stored address stays on screen.
    );
  }, [client, preferencesStore]);
  if (!address) return null;

  async function copyAddress(text: string): Promise<void> {
    await services.copyText(text);
    toast(t("welcome.addressCopied"));
  }

  // openURL rejects on a phone without a mail app.
  const composeMail = (): Promise<unknown> => openURL(`mailto:${address}`).catch(() => copyAddress(address));
  return (
    <Row justify="center">
      <TextButton isSmall icon="mail-outline" label={t("welcome.support", { address })} onPress={composeMail} />
    </Row>
  );
}
