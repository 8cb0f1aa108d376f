import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import {
  Button,
  ChipGroup,
  Column,
  ConfirmationSheet,
  ErrorCallout,
  Footnote,
  IconButton,
  Row,
  Screen,
  Spinner,
  Text,
} from "@/components/ui";
import type { DocumentType } from "@/lib/api/types";
import { createFileName, formatFileSize } from "@/lib/documents/descriptions";
import { useAccount } from "@/lib/hooks/useAccount";
import { useAction } from "@/lib/hooks/useAction";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";
import { loadContent } from "@/lib/sync/documentContent";

import { DocumentPreview } from "./DocumentPreview";
import type { DocumentScreenProps } from "./DocumentRoute";
import { LinkRow } from "./LinkRow";
import { NameField } from "./NameField";
import { ReplaceFileButton } from "./ReplaceFileButton";
import { canScanDocument, ScanButton } from "./ScanButton";
import { UploadNotice } from "./UploadNotice";

const TYPES: DocumentType[] = ["receipt", "invoice", "wageStatement", "bankStatement", "other"];

export function DetailsScreen({ view, document }: DocumentScreenProps): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { documents } = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, mime } = document;
  const share = useAction(async () =>
    documents.services.shareFile(createFileName(name, mime), await loadContent(documents, document), mime),
  );

  function deleteDocument(): void {
    setIsConfirming(false);
    router.back();
    documents.deleteDocument(id);
  }

  function renderPrimaryButton(): ReactElement | undefined {
    if (document.uploadState === "failed") return <ReplaceFileButton document={document} />;
    return canScanDocument({ view, document }) ? <ScanButton view={view} document={document} /> : undefined;
  }

  const primaryButton = renderPrimaryButton();
  const metadataTexts = [
    document.pageCount > 1 && t("documents.details.pageCount", { count: document.pageCount }),
    formatFileSize(document.sizeBytes, language),
    t("documents.details.addedOn", { date: document.createdAt }),
  ];
  return (
    <Screen
      title={t("documents.details.title")}
      onBack={router.back}
      trailing={
        <Row gap="xs">
          {share.isRunning ? (
            <Spinner label={t("common.loading")} color="accent" />
          ) : (
            <IconButton
              icon="share-outline"
              color="onHeader"
              label={t("documents.details.share")}
              onPress={share.run}
            />
          )}
          <IconButton
            icon="trash-outline"
            color="onHeader"
            label={t("documents.delete.open")}
            onPress={() => setIsConfirming(true)}
          />
        </Row>
      }
      footer={
        <>
          <ErrorCallout message={share.errorMessage} />
          {primaryButton}
          <Button variant={primaryButton ? "secondary" : "primary"} label={t("common.done")} onPress={router.back} />
        </>
      }
    >
      <Column>
        {document.uploadState !== "failed" && <DocumentPreview document={document} />}
        <UploadNotice document={document} />
      </Column>
      <NameField document={document} />
      <Column gap="xs">
        <Text variant="captionStrong" color="textSecondary" aria-hidden>
          {t("documents.details.type")}
        </Text>
        <ChipGroup
          label={t("documents.details.type")}
          options={TYPES.map((value) => ({ value, label: t(`documents.types.${value}`) }))}
          value={document.type}
          onChange={(type) => documents.changeDetails(id, { type })}
        />
      </Column>
      <LinkRow view={view} document={document} />
      <Footnote text={metadataTexts.filter(Boolean).join(" · ")} />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t("documents.delete.title", { name })}
        text={t(isLocked(view.serverCopy) ? "documents.delete.filedText" : "documents.delete.text")}
        confirmLabel={t("documents.delete.confirm")}
        onConfirm={deleteDocument}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
