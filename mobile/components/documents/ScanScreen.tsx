import { Redirect, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, ScreenBody, ScreenFrame, Spinner } from "@/components/ui";
import { describeFileError } from "@/lib/documents/descriptions";
import { findStatementStep } from "@/lib/documents/links";
import { getDocumentPath } from "@/lib/documents/routes";
import { useConnection } from "@/lib/hooks/useEnvironment";
import { useRecognition } from "@/lib/hooks/useRecognition";
import type { Step } from "@/lib/interview/types";
import { isLocked } from "@/lib/returns/status";

import type { DocumentScreenProps } from "./DocumentRoute";
import { ManualEntryButton } from "./ManualEntryButton";
import { ScanFailure } from "./ScanFailure";
import { StatementForm } from "./StatementForm";
import { UploadNotice } from "./UploadNotice";

function ScanProgress({ view, document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useConnection((state) => state.isOnline);
  return (
    <ScreenBody footer={<ManualEntryButton view={view} document={document} />}>
      {isOnline ? (
        <EmptyState
          illustration="clock"
          title={t("documents.scan.reading.title")}
          text={t("documents.scan.reading.text")}
        >
          {document.uploadState === "stored" ? (
            <Spinner label={t("common.loading")} />
          ) : (
            <UploadNotice document={document} />
          )}
        </EmptyState>
      ) : (
        <EmptyState illustration="offline" title={t("connection.required")} text={t("documents.scan.offlineText")} />
      )}
    </ScreenBody>
  );
}

function RecognitionOutcome({ view, document, step }: DocumentScreenProps & { step: Step }): ReactElement {
  const { t } = useTranslation();
  const { result, errorCode, retry } = useRecognition(document.id);
  if (errorCode) {
    return (
      <ScanFailure
        view={view}
        document={document}
        title={t("errors.title")}
        text={t(`errors.${errorCode}`)}
        onRetry={retry}
      />
    );
  }
  if (!result) return <ScanProgress view={view} document={document} />;
  if (result.statement)
    return <StatementForm view={view} document={document} step={step} statement={result.statement} />;

  const values = { year: view.year, statementYear: result.statementYear };
  return (
    <ScanFailure
      view={view}
      document={document}
      title={t(`documents.scan.failures.${result.state}.title`, values)}
      text={t(`documents.scan.failures.${result.state}.text`, values)}
      onRetry={result.state === "interrupted" ? retry : undefined}
    />
  );
}

/** Follows a wage statement from its upload to the values that the user confirms. */
export function ScanScreen({ view, document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const step = findStatementStep(view.steps, document.linkedAnswer);
  // Another device can file the return or remove the employment meanwhile.
  if (!step || isLocked(view.serverCopy)) return <Redirect href={getDocumentPath(document)} />;

  return (
    <ScreenFrame title={t("documents.scan.title")} onBack={router.back}>
      {document.uploadState === "local" && <ScanProgress view={view} document={document} />}
      {document.uploadState === "stored" && <RecognitionOutcome view={view} document={document} step={step} />}
      {document.uploadState === "failed" && (
        <ScanFailure
          view={view}
          document={document}
          title={t("documents.scan.uploadFailed")}
          text={describeFileError(document.errorCode ?? "", t)}
        />
      )}
    </ScreenFrame>
  );
}
