import { createStore } from "zustand";

import type { User } from "@/lib/api/types";
import type { DeviceServices } from "@/lib/device/types";
import { recordWriteResult } from "@/lib/store/connectionStore";
import { createEncryptedFiles, type EncryptedFiles } from "@/lib/store/encryptedFiles";
import { createEncryptedStorage } from "@/lib/store/encryptedStorage";
import type { AppEnvironment } from "@/lib/store/environment";
import {
  createOutboxStore,
  getOutboxStorageName,
  listNextMessages,
  removeOutgoingMessage,
  setOutgoingError,
} from "@/lib/store/outboxStore";
import { createThreadStore, getThreadStorageName, type ThreadListName } from "@/lib/store/threadStore";

import { deleteOrphanedAttachments } from "./attachments";
import { openLiveUpdates, type LiveUpdates } from "./liveUpdates";
import { deleteLocalFiles } from "./localFiles";
import { pushMessage, type MessageContext } from "./pushMessage";
import { startRetryQueue } from "./retryQueue";
import { createThreadSync, type ThreadSync } from "./threadSync";

const OFFLINE_POLL_INTERVAL_MS = 10_000;

/** The threads, the outbox and the socket of a signed-in user of any role. */
export interface Messages extends MessageContext, ThreadSync {
  user: User;
  liveUpdates: LiveUpdates;
  /** Reloads the list that the tab's badge counts. It never rejects: the list's screen reports a failure. */
  refreshBadge: () => void;
  retryMessage: (id: string) => void;
  discardMessage: (id: string) => void;
  /** Stops syncing. The stored data stays for the same user's next sign-in. */
  close: () => Promise<void>;
  /** Closes, and removes the data and its keys from the device. */
  erase: () => Promise<void>;
}

function openAttachmentFiles(services: DeviceServices, userId: string): EncryptedFiles {
  return createEncryptedFiles(services, `${userId}.outbox`);
}

export async function eraseMessageData(services: DeviceServices, userId: string): Promise<void> {
  const storage = createEncryptedStorage(services, () => undefined);
  await storage.removeItem(getThreadStorageName(userId));
  await storage.removeItem(getOutboxStorageName(userId));
  await openAttachmentFiles(services, userId).erase();
  services.deleteTemporaryFiles();
  services.deleteSharedFiles();
}

export async function openMessages(environment: AppEnvironment, user: User): Promise<Messages> {
  const { services, client, connectionStore } = environment;
  const storage = createEncryptedStorage(services, (name, isSaved) =>
    recordWriteResult(connectionStore, name, isSaved),
  );
  const threadStore = createThreadStore(user, storage);
  const outboxStore = createOutboxStore(user.id, storage);
  await Promise.all([threadStore.persist.rehydrate(), outboxStore.persist.rehydrate()]);
  // Starting with an empty outbox would overwrite the unsent messages. The threads can be loaded again.
  if (!outboxStore.persist.hasHydrated()) throw new Error(`the outbox of userId=${user.id} could not be read`);

  const files = openAttachmentFiles(services, user.id);
  const uploadStore: MessageContext["uploadStore"] = createStore(() => ({ upload: null }));
  const context: MessageContext = { client, services, threadStore, outboxStore, uploadStore, files };
  await deleteOrphanedAttachments(context).catch(() => undefined);
  // A filer's documents have done this, and may be uploading by now.
  if (user.role !== "filer") services.deleteTemporaryFiles();

  const sync = createThreadSync(client, threadStore);
  const queue = startRetryQueue(
    outboxStore,
    listNextMessages,
    (message, controller) => pushMessage(context, message, controller),
    connectionStore,
  );
  const badgeListName: ThreadListName = user.role === "agent" ? "open" : "own";
  const refreshBadge = (): void => void sync.refreshList(badgeListName).catch(() => undefined);

  const liveUpdates = openLiveUpdates(environment);
  liveUpdates.addListener("threadChanged", (threadId) => {
    if (!threadId) queue.resume();
    refreshBadge();
  });
  // An advisor who loses a return gets no further event about its thread.
  if (user.role === "advisor") liveUpdates.addListener("returnChanged", refreshBadge);
  // A request can fail while the socket stays open. Only another request then finds that the server is back.
  const pollTimer = setInterval(() => connectionStore.getState().isOnline || refreshBadge(), OFFLINE_POLL_INTERVAL_MS);
  refreshBadge();

  async function close(): Promise<void> {
    clearInterval(pollTimer);
    liveUpdates.close();
    queue.stop();
    await Promise.all([files.close(), storage.close()]);
    connectionStore.setState({ unsavedItemNames: [] });
  }

  return {
    ...context,
    ...sync,
    user,
    liveUpdates,
    refreshBadge,
    close,
    retryMessage(id) {
      setOutgoingError(outboxStore, id, undefined);
      queue.resume();
    },
    discardMessage(id) {
      removeOutgoingMessage(outboxStore, id);
      queue.resetItem(id);
      deleteLocalFiles(files, id);
    },
    async erase() {
      await close();
      await eraseMessageData(services, user.id);
    },
  };
}
