import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "@/components/interview/QuestionLayout";
import { Column, List, TextButton } from "@/components/ui";
import { canHaveReceipt, listStepTargets, type LinkTarget } from "@/lib/documents/links";
import { useAccount } from "@/lib/hooks/useAccount";
import { useDocumentPicker } from "@/lib/hooks/useDocumentPicker";
import { useDocuments } from "@/lib/hooks/useDocuments";
import { isWithinPath } from "@/lib/interview/paths";
import type { CachedDocument } from "@/lib/store/documentStore";

import { DocumentRow } from "./DocumentRow";
import { ExistingDocuments } from "./ExistingDocuments";
import { PickerNotice } from "./PickerNotice";
import { SourceSheet } from "./SourceSheet";
import { hasScanOffer } from "./StatementScanOffer";

// Older ones are linked from their own screen.
const MAX_SUGGESTION_COUNT = 5;

interface AttachmentProps {
  returnId: string;
  target: LinkTarget;
  unlinkedDocuments: CachedDocument[];
}

function AttachButton({ returnId, target, unlinkedDocuments }: AttachmentProps): ReactElement {
  const { t } = useTranslation();
  const { documents } = useAccount();
  const picker = useDocumentPicker({
    draft: {
      returnId,
      name: target.label,
      linkedAnswer: target.path,
      type: target.isStatement ? "wageStatement" : "receipt",
    },
    allowsMultiple: true,
  });
  const label = t(target.isStatement ? "documents.attach.statement" : "documents.attach.receipt");

  function linkDocument(id: string): void {
    documents.changeDetails(id, { linkedAnswer: target.path });
    picker.closeSheet();
  }

  return (
    <>
      <PickerNotice picker={picker} />
      <TextButton icon="attach-outline" label={label} onPress={picker.openSheet} />
      <SourceSheet picker={picker} title={label}>
        <ExistingDocuments documents={unlinkedDocuments.slice(0, MAX_SUGGESTION_COUNT)} onSelect={linkDocument} />
      </SourceSheet>
    </>
  );
}

/** The documents that are linked to the amounts of a question. A new one is linked to the first amount. */
export function AnswerDocuments({ view, navigation: { step } }: PageProps): ReactElement | null {
  const { t } = useTranslation();
  const documents = useDocuments(view.id);
  const targets = listStepTargets(step, view, t);
  if (targets.length === 0) return null;

  const linkedDocuments = documents.filter(({ linkedAnswer }) =>
    targets.some(({ path }) => linkedAnswer !== null && isWithinPath(linkedAnswer, path)),
  );
  const canAttach = targets[0].isStatement ? linkedDocuments.length === 0 && !hasScanOffer(step) : canHaveReceipt(step);
  if (!canAttach && linkedDocuments.length === 0) return null;
  return (
    <Column gap="sm">
      {linkedDocuments.length > 0 && (
        <List>
          {linkedDocuments.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </List>
      )}
      {canAttach && (
        <AttachButton
          returnId={view.id}
          target={targets[0]}
          unlinkedDocuments={documents.filter(
            ({ linkedAnswer, uploadState }) => !linkedAnswer && uploadState !== "failed",
          )}
        />
      )}
    </Column>
  );
}
