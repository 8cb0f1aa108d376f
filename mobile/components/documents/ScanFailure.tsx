import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, EmptyState, ScreenBody } from "@/components/ui";
import { useAccount } from "@/lib/hooks/useAccount";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useDocumentPicker } from "@/lib/hooks/useDocumentPicker";
import type { CachedDocument } from "@/lib/store/documentStore";

import { PickerNotice } from "./PickerNotice";
import { SourceSheet } from "./SourceSheet";

interface ScanFailureProps {
  document: CachedDocument;
  title: string;
  text: string;
  /** For a cause that is not the file. Without it, the user can replace the file. */
  onRetry?: () => void;
}

export function ScanFailure({ document, title, text, onRetry }: ScanFailureProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { documents } = useAccount();
  const { id, returnId, type, linkedAnswer } = document;
  const picker = useDocumentPicker({
    draft: { returnId, type, linkedAnswer, name: t("documents.types.wageStatement") },
    allowsMultiple: false,
    onAdded({ addedDocuments }) {
      router.setParams({ documentId: addedDocuments[0].id });
      documents.deleteDocument(id);
    },
  });
  useAnnouncement(title);

  return (
    <ScreenBody
      footer={
        <>
          <PickerNotice picker={picker} />
          <Button
            label={t(onRetry ? "common.retry" : "documents.scan.replace")}
            onPress={onRetry ?? picker.openSheet}
          />
          <Button variant="secondary" label={t("documents.scan.typeInstead")} onPress={router.back} />
        </>
      }
    >
      <EmptyState illustration="alert" title={title} text={text} />
      <SourceSheet picker={picker} title={t("documents.scan.replace")} text={t("documents.scan.replaceText")} />
    </ScreenBody>
  );
}
