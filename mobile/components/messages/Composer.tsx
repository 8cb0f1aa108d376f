import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PickerNotice } from "@/components/documents/PickerNotice";
import { SourceSheet } from "@/components/documents/SourceSheet";
import { Column, FieldError, Icon, IconButton, MessageInput, Row, Text } from "@/components/ui";
import { MAX_MESSAGE_LENGTH } from "@/lib/generated/limits";
import { useFilePicker } from "@/lib/hooks/useFilePicker";
import { useMessages, useOutboxState } from "@/lib/hooks/useMessages";
import { enqueueDraft, getDraft, isDraftEmpty, updateDraft, type Subject } from "@/lib/store/outboxStore";
import { attachFile, setDraftAttachment } from "@/lib/sync/attachments";

import { AttachmentSummary } from "./AttachmentSummary";

const COUNTDOWN_LENGTH = 500;

/** Text above the limit stays in the field, so that pasting loses nothing. */
function LengthNotice({ remainingCount }: { remainingCount: number }): ReactElement | null {
  const { t } = useTranslation();
  if (remainingCount > COUNTDOWN_LENGTH) return null;
  if (remainingCount < 0)
    return <FieldError message={t("messages.tooLong", { count: -remainingCount, maxLength: MAX_MESSAGE_LENGTH })} />;
  return (
    <Text variant="caption" color="textSecondary" align="right" isTabular>
      {t("messages.remainingCount", { count: remainingCount })}
    </Text>
  );
}

export interface ComposerProps {
  threadId: string;
  subject?: Subject;
  onRemoveSubject?: () => void;
}

export function Composer({ threadId, subject, onRemoveSubject }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const messages = useMessages();
  const { services, outboxStore } = messages;
  const draft = useOutboxState((state) => getDraft(state, threadId));
  // The server counts code points, whereas length counts an emoji twice.
  const remainingCount = MAX_MESSAGE_LENGTH - [...draft.body.trim()].length;

  const picker = useFilePicker(async (source, photoName) => {
    const files = await services.picker.pickFiles(source, false);
    if (files === "cameraDenied") return files;
    const refusedFile = files.length > 0 && (await attachFile(messages, threadId, files[0], photoName));
    return { refusedFiles: refusedFile ? [refusedFile] : [] };
  });

  // During a pick, the message would be sent without its attachment.
  const canSend = !isDraftEmpty(draft) && remainingCount >= 0 && !picker.isPicking;

  function sendDraft(): void {
    enqueueDraft(outboxStore, threadId, services.createId(), subject);
    services.triggerHaptic("selection");
  }

  return (
    <>
      <PickerNotice picker={picker} />
      {subject && onRemoveSubject && (
        <Row gap="sm">
          <Icon name="document-text-outline" color="accentText" />
          <Text variant="captionStrong" isFlexible>
            {t("messages.subject", { year: subject.year })}
          </Text>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t("messages.removeSubject")}
            onPress={onRemoveSubject}
          />
        </Row>
      )}
      {draft.attachment && (
        <Row>
          <Column isFlexible>
            <AttachmentSummary key={draft.attachment.id} {...draft.attachment} isSent={false} />
          </Column>
          <IconButton
            icon="close"
            color="textSecondary"
            label={t("messages.attachment.remove")}
            onPress={() => setDraftAttachment(messages, threadId, undefined)}
          />
        </Row>
      )}
      <LengthNotice remainingCount={remainingCount} />
      <MessageInput
        value={draft.body}
        label={t("messages.input")}
        attachLabel={t("messages.attachment.add")}
        sendLabel={t("messages.send")}
        isInvalid={remainingCount < 0}
        onChangeText={(body) => updateDraft(outboxStore, threadId, { body })}
        onAttach={picker.openSheet}
        onSend={canSend ? sendDraft : undefined}
      />
      <SourceSheet picker={picker} title={t("messages.attachment.add")} text={t("messages.attachment.limits")} />
    </>
  );
}
