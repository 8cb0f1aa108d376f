import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { List, ListRow, Section } from "@/components/ui";

export function SecuritySection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Section title={t("settings.security")}>
      <List>
        <ListRow icon="mail-outline" title={t("settings.email")} onPress={() => router.push("/account/email")} />
        <ListRow icon="key-outline" title={t("settings.password")} onPress={() => router.push("/account/password")} />
        <ListRow
          icon="phone-portrait-outline"
          title={t("devices.header")}
          onPress={() => router.push("/account/devices")}
        />
      </List>
    </Section>
  );
}
