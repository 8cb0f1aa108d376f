// What the device does once a return or the account is deleted on the server.
import type { DeletionSchedule } from "@/lib/api/types";
import type { DeviceServices } from "@/lib/device/types";
import type { AccountState } from "@/lib/store/accountStore";
import { hasUnsentChanges, type DocumentState } from "@/lib/store/documentStore";
import { createEncryptedStorage } from "@/lib/store/encryptedStorage";
import { createOutboxStore } from "@/lib/store/outboxStore";
import { removeHistory } from "@/lib/store/threadStore";

import type { Messages } from "./openMessages";

/** From then on the request cannot be cancelled. */
export function isErasureDue(schedule: DeletionSchedule | null): boolean {
  return schedule !== null && Date.parse(schedule.erasureAt) <= Date.now();
}

export function hasPendingEdits({ returnsById }: AccountState): boolean {
  return Object.values(returnsById).some(({ pendingEdits }) => pendingEdits.length > 0);
}

export function hasUnsentDocuments({ documentsById }: DocumentState): boolean {
  return Object.values(documentsById).some(hasUnsentChanges);
}

/** An unreadable outbox may hold messages too. */
export async function hasStoredOutbox(services: DeviceServices, userId: string): Promise<boolean> {
  const outboxStore = createOutboxStore(
    userId,
    createEncryptedStorage(services, () => undefined),
  );
  await outboxStore.persist.rehydrate();
  return !outboxStore.persist.hasHydrated() || outboxStore.getState().messages.length > 0;
}

/** The advisor thread, which has the return's id, goes with it. A message to support only loses its subject. */
export function removeReturnMessages(context: Messages, returnId: string): void {
  const { threadStore, outboxStore, discardMessage } = context;
  removeHistory(threadStore, returnId);
  const threadMessages = outboxStore.getState().messages.filter(({ threadId }) => threadId === returnId);
  threadMessages.forEach(({ id }) => discardMessage(id));
  outboxStore.setState(({ messages, draftsByThreadId: { [returnId]: _removed, ...draftsByThreadId } }) => ({
    draftsByThreadId,
    messages: messages.map((message) =>
      message.subject?.id === returnId ? { ...message, subject: undefined, errorCode: undefined } : message,
    ),
  }));
}
