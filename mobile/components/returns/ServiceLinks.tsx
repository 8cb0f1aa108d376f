import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { List, ListRow, Section } from "@/components/ui";
import { getSupportThreadPath } from "@/lib/messages/routes";
import { getReturnPath } from "@/lib/returns/routes";

import type { ReturnScreenProps } from "./ReturnRoute";

export function ServiceLinks({ view: { id, serverCopy } }: ReturnScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Section title={t("service.title")}>
      <List>
        {(serverCopy.fee || serverCopy.payments.length > 0) && (
          <ListRow
            icon="receipt-outline"
            title={t("billing.title")}
            onPress={() => router.push(getReturnPath(id, "billing"))}
          />
        )}
        <ListRow
          icon="eye-outline"
          title={t("accessLog.title")}
          onPress={() => router.push(getReturnPath(id, "access-log"))}
        />
        <ListRow
          icon="chatbubbles-outline"
          title={t("service.support")}
          onPress={() => router.push(getSupportThreadPath(id))}
        />
      </List>
    </Section>
  );
}
