import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout, TaskProgress, TextButton } from "@/components/ui";
import { describeFileError } from "@/lib/documents/descriptions";
import { useAccount } from "@/lib/hooks/useAccount";
import { useUploadFraction } from "@/lib/hooks/useDocuments";
import { useConnection } from "@/lib/hooks/useEnvironment";
import type { CachedDocument } from "@/lib/store/documentStore";

export function UploadNotice({ document }: { document: CachedDocument }): ReactElement {
  const { t } = useTranslation();
  const { documents } = useAccount();
  const isOnline = useConnection((state) => state.isOnline);
  const fraction = useUploadFraction(document.id);
  const retryButton = (
    <TextButton isSmall label={t("common.retry")} onPress={() => documents.retryUpload(document.id)} />
  );

  if (document.uploadState === "stored") {
    return <Callout tone="success" icon="lock-closed" text={t("documents.states.stored")} />;
  }
  if (document.uploadState === "failed") {
    return (
      <Callout
        tone="error"
        icon="alert-circle-outline"
        title={t("documents.states.failed")}
        text={describeFileError(document.errorCode ?? "", t)}
      >
        {retryButton}
      </Callout>
    );
  }
  if (fraction !== null) {
    return (
      <Callout
        tone="info"
        icon="cloud-upload-outline"
        text={t("documents.states.uploading", { percent: Math.round(100 * fraction) })}
      >
        <TaskProgress fraction={fraction} label={document.name} />
      </Callout>
    );
  }
  return (
    <Callout
      tone="accent"
      icon="phone-portrait-outline"
      title={t("documents.states.local")}
      text={t(isOnline ? "documents.states.queued" : "documents.states.offline")}
    >
      {isOnline && retryButton}
    </Callout>
  );
}
