import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { List, ListRow, Section } from "@/components/ui";
import { useAccountState } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";

import { DeletionNotice } from "./DeletionNotice";

export function ExportRow(): ReactElement {
  const { t } = useText();
  const router = useRouter();
  return (
    <ListRow
      icon="download-outline"
      title={t("dataExport.open")}
      description={t("dataExport.openHint")}
      onPress={() => router.push("/export")}
    />
  );
}

export function DataSection(): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const isPending = useAccountState((state) => state.deletionSchedule !== null);
  return (
    <Section title={t("dataRights.title")}>
      <DeletionNotice />
      <List>
        <ExportRow />
        <ListRow
          icon="trash-outline"
          title={t(isPending ? "deletion.openPending" : "deletion.open")}
          description={t("deletion.openHint")}
          onPress={() => router.push("/delete-account")}
        />
      </List>
    </Section>
  );
}
