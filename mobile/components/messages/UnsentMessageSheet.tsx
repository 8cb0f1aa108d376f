import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button, Sheet } from "@/components/ui";
import { describeFileError } from "@/lib/documents/descriptions";
import { useMessages, useOutboxState } from "@/lib/hooks/useMessages";

interface UnsentMessageSheetProps {
  messageId: string | null;
  onCopy: (text: string) => void;
  onClose: () => void;
}

/** It disappears once the message has left the outbox. */
export function UnsentMessageSheet({ messageId, onCopy, onClose }: UnsentMessageSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { retryMessage, discardMessage } = useMessages();
  const message = useOutboxState((state) => state.messages.find(({ id }) => id === messageId));
  if (!message) return null;

  const { id, body, errorCode } = message;
  const closeAfter = (action: () => void) => () => {
    action();
    onClose();
  };
  return (
    <Sheet
      isVisible
      title={t(errorCode ? "messages.unsent.failedTitle" : "messages.unsent.waitingTitle")}
      text={errorCode ? describeFileError(errorCode, t) : t("messages.unsent.waitingText")}
      onClose={onClose}
    >
      {!!errorCode && <Button icon="refresh" label={t("common.retry")} onPress={closeAfter(() => retryMessage(id))} />}
      {!!body && (
        <Button
          variant="secondary"
          icon="copy-outline"
          label={t("messages.copy")}
          onPress={closeAfter(() => onCopy(body))}
        />
      )}
      <Button variant="danger" label={t("messages.unsent.discard")} onPress={closeAfter(() => discardMessage(id))} />
    </Sheet>
  );
}
