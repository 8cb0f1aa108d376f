import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { useAccount } from "@/lib/hooks/useAccount";
import { useDocumentPicker } from "@/lib/hooks/useDocumentPicker";
import type { CachedDocument } from "@/lib/store/documentStore";

import { PickerNotice } from "./PickerNotice";
import { SourceSheet } from "./SourceSheet";

/** Adds a document with the same type and link, shows it in the current route, and deletes this one. */
export function ReplaceFileButton({ document }: { document: CachedDocument }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { documents } = useAccount();
  const { id, returnId, type, linkedAnswer, requestId } = document;
  const picker = useDocumentPicker({
    draft: { returnId, type, linkedAnswer, requestId: requestId ?? undefined, name: t(`documents.types.${type}`) },
    allowsMultiple: false,
    onAdded({ addedDocuments }) {
      router.setParams({ documentId: addedDocuments[0].id });
      documents.deleteDocument(id);
    },
  });
  return (
    <>
      <PickerNotice picker={picker} />
      <Button label={t("documents.scan.replace")} onPress={picker.openSheet} />
      <SourceSheet picker={picker} title={t("documents.scan.replace")} text={t("documents.scan.replaceText")} />
    </>
  );
}
