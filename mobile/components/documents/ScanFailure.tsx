import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ScreenBody } from "@/components/ui";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";

import type { DocumentScreenProps } from "./DocumentRoute";
import { ManualEntryButton } from "./ManualEntryButton";
import { ReplaceFileButton } from "./ReplaceFileButton";

interface ScanFailureProps extends DocumentScreenProps {
  title: string;
  text: string;
  /** For a cause that is not the file. Without it, the user can replace the file. */
  onRetry?: () => void;
}

export function ScanFailure({ view, document, title, text, onRetry }: ScanFailureProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);
  const footer = (
    <>
      {onRetry ? <Button label={t("common.retry")} onPress={onRetry} /> : <ReplaceFileButton document={document} />}
      <ManualEntryButton view={view} document={document} />
    </>
  );
  return (
    <ScreenBody footer={footer}>
      <EmptyState illustration="alert" title={title} text={text} />
    </ScreenBody>
  );
}
