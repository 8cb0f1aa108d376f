import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DocumentRow } from "@/components/documents/DocumentRow";
import { PickerNotice } from "@/components/documents/PickerNotice";
import { SourceSheet } from "@/components/documents/SourceSheet";
import { OnlineButton } from "@/components/returns/OnlineButton";
import { Button, ConfirmationSheet, ErrorCallout, List, Row, Section, TextButton } from "@/components/ui";
import { findQuestion, isOpenTask } from "@/lib/advisor/notes";
import { answerNote } from "@/lib/api/taxReturns";
import type { AdvisorNote } from "@/lib/api/types";
import { useAccount } from "@/lib/hooks/useAccount";
import type { Action } from "@/lib/hooks/useAction";
import { useDocumentPicker } from "@/lib/hooks/useDocumentPicker";
import { useDocuments } from "@/lib/hooks/useDocuments";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import type { ReturnView } from "@/lib/returns/view";

import { NoteCard, type NoteProps } from "./NoteCard";

/** Pending edits go first, so that none of them overwrites the accepted value. */
function useNoteAnswer({ note, view }: NoteProps, isAccepted: boolean): Action<[]> {
  const { sync } = useAccount();
  return useReturnAction(async (client) => {
    await sync.flushEdits(view.id);
    return answerNote(client, view.id, note.id, isAccepted);
  });
}

function DeclineButton(props: NoteProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const decline = useNoteAnswer(props, false);
  const { kind } = props.note;
  return (
    <>
      <ErrorCallout message={decline.errorMessage} />
      <Row justify="center">
        <TextButton label={t(`notes.decline.${kind}.label`)} onPress={() => setIsConfirming(true)} />
      </Row>
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t(`notes.decline.${kind}.title`)}
        text={t("notes.decline.text")}
        confirmLabel={t("notes.decline.confirm")}
        confirmVariant="primary"
        onConfirm={() => {
          setIsConfirming(false);
          void decline.run();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ProposalActions(props: NoteProps): ReactElement {
  const { t } = useTranslation();
  const acceptance = useNoteAnswer(props, true);
  return (
    <>
      {findQuestion(props.view.steps, props.note.answerPath) && (
        <OnlineButton label={t("notes.accept")} action={acceptance} onPress={acceptance.run} />
      )}
      <DeclineButton {...props} />
    </>
  );
}

/** The upload is queued like any other, and completes the request when it arrives. */
function RequestActions(props: NoteProps): ReactElement {
  const { t } = useTranslation();
  const { note, view } = props;
  const documents = useDocuments(view.id).filter(({ requestId }) => requestId === note.id);
  const picker = useDocumentPicker({
    draft: { returnId: view.id, requestId: note.id, type: "other", linkedAnswer: note.answerPath },
    allowsMultiple: true,
  });
  const isUnanswered = isOpenTask(note) && documents.every(({ uploadState }) => uploadState === "failed");
  return (
    <>
      {documents.length > 0 && (
        <List>
          {documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
        </List>
      )}
      <PickerNotice picker={picker} />
      {isUnanswered ? (
        <>
          <Button icon="cloud-upload-outline" label={t("notes.upload")} onPress={picker.openSheet} />
          <DeclineButton {...props} />
        </>
      ) : (
        <TextButton isSmall icon="add" label={t("notes.uploadMore")} onPress={picker.openSheet} />
      )}
      <SourceSheet picker={picker} title={t("notes.upload")} />
    </>
  );
}

export function FilerNote(props: NoteProps): ReactElement {
  const { note } = props;
  return (
    <NoteCard {...props}>
      {note.kind === "proposal" && isOpenTask(note) && <ProposalActions {...props} />}
      {note.kind === "documentRequest" && <RequestActions {...props} />}
    </NoteCard>
  );
}

export function FilerNotes({
  view,
  notes,
  title,
}: {
  view: ReturnView;
  notes: AdvisorNote[];
  title?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (notes.length === 0) return null;
  return (
    <Section title={title ?? t("notes.title")}>
      {notes.map((note) => (
        <FilerNote key={note.id} note={note} view={view} />
      ))}
    </Section>
  );
}
