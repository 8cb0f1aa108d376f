import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { OnlineButton } from "@/components/returns/OnlineButton";
import {
  Button,
  Callout,
  ErrorCallout,
  HeroHeading,
  List,
  Screen,
  TaskProgress,
  Text,
  TextButton,
  ValueRow,
} from "@/components/ui";
import { formatFileSize } from "@/lib/documents/descriptions";
import type { Action } from "@/lib/hooks/useAction";
import { useExportDownload } from "@/lib/hooks/useDataExport";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";

interface ReadyExportScreenProps {
  sizeBytes: number;
  expiresAt: string;
  create: Action<[]>;
  reload: () => void;
}

export function ReadyExportScreen({ sizeBytes, expiresAt, create, reload }: ReadyExportScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { share, cancel, receivedBytes, problem } = useExportDownload(sizeBytes, reload);
  const size = formatFileSize(sizeBytes, language);

  function renderFooter(): ReactElement {
    if (receivedBytes === null) {
      const errorMessage = problem ? t(`dataExport.problems.${problem}`, { size }) : share.errorMessage;
      return <OnlineButton label={t("dataExport.share")} action={{ ...share, errorMessage }} onPress={share.run} />;
    }
    const label = t("dataExport.downloading", { received: formatFileSize(receivedBytes, language), size });
    return (
      <>
        <Text variant="captionStrong" color="textSecondary" align="center">
          {label}
        </Text>
        <TaskProgress fraction={receivedBytes / sizeBytes} label={label} />
        <Button variant="secondary" label={t("common.cancel")} onPress={cancel} />
      </>
    );
  }

  return (
    <Screen
      title={t("dataExport.title")}
      onBack={router.back}
      hero={<HeroHeading label={t("dataExport.readyLabel")} title={t("dataExport.readyTitle")} />}
      footer={renderFooter()}
    >
      <List>
        <ValueRow label={t("dataExport.file")} value={t("dataExport.fileValue", { size })} />
        <ValueRow label={t("dataExport.expiry")} value={formatDate(expiresAt, language, "dateTime")} />
      </List>
      <Callout tone="info" icon="lock-open-outline" title={t("dataExport.careTitle")} text={t("dataExport.careText")} />
      <ErrorCallout message={create.errorMessage} />
      <TextButton icon="refresh" label={t("dataExport.recreate")} onPress={create.run} />
    </Screen>
  );
}
