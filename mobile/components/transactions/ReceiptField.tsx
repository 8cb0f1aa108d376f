import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentRow } from "@/components/documents/DocumentRow";
import { ExistingDocuments } from "@/components/documents/ExistingDocuments";
import { PickerNotice } from "@/components/documents/PickerNotice";
import { SourceSheet } from "@/components/documents/SourceSheet";
import { List, ListRow, Section, TextButton } from "@/components/ui";
import { useDocumentPicker } from "@/lib/hooks/useDocumentPicker";
import { useDocuments } from "@/lib/hooks/useDocuments";

interface ReceiptFieldProps {
  returnId: string;
  /** Names a new photo. */
  counterparty: string;
  receiptId: string | null;
  /** Missing after filing. */
  onChange?: (receiptId: string | null) => void;
}

export function ReceiptField({ returnId, counterparty, receiptId, onChange }: ReceiptFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const documents = useDocuments(returnId);
  const picker = useDocumentPicker({
    draft: { returnId, name: counterparty.trim() || undefined, type: "receipt", linkedAnswer: null },
    allowsMultiple: false,
    onAdded: ({ addedDocuments }) => onChange?.(addedDocuments[0].id),
  });
  const receipt = documents.find(({ id }) => id === receiptId);
  const candidates = documents.filter(({ type, uploadState }) => type !== "wageStatement" && uploadState !== "failed");
  if (!onChange && !receipt) return null;

  function linkDocument(id: string): void {
    onChange?.(id);
    picker.closeSheet();
  }

  return (
    <Section title={t("transactions.form.receipt")}>
      <PickerNotice picker={picker} />
      {receipt && (
        <List>
          <DocumentRow document={receipt} />
        </List>
      )}
      {onChange && receiptId && (
        <TextButton icon="close" label={t("transactions.form.removeReceipt")} onPress={() => onChange(null)} />
      )}
      {!receiptId && (
        <List>
          <ListRow icon="attach-outline" title={t("documents.attach.receipt")} onPress={picker.openSheet} />
        </List>
      )}
      <SourceSheet picker={picker} title={t("documents.attach.receipt")}>
        <ExistingDocuments documents={candidates} onSelect={linkDocument} />
      </SourceSheet>
    </Section>
  );
}
