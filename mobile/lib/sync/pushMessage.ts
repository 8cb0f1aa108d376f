import type { StoreApi } from "zustand";

import type { Client } from "@/lib/api/client";
import { fetchMessages, sendAttachment, sendMessage } from "@/lib/api/messages";
import type { Message } from "@/lib/api/types";
import type { DeviceServices, FileDirectory } from "@/lib/device/types";
import { getContentFileName } from "@/lib/store/documentStore";
import {
  removeOutgoingMessage,
  setOutgoingError,
  type OutboxStore,
  type OutgoingMessage,
} from "@/lib/store/outboxStore";
import { storeMessages, type ThreadStore } from "@/lib/store/threadStore";

import { deleteLocalFiles } from "./localFiles";
import { getRefusalCode } from "./pushDocument";

export interface MessageContext {
  client: Client;
  services: DeviceServices;
  threadStore: ThreadStore;
  outboxStore: OutboxStore;
  /** The attachment that is being uploaded. */
  uploadStore: StoreApi<{ upload: { id: string; fraction: number } | null }>;
  files: FileDirectory;
}

/** Resolves with null if the attachment's file cannot be read and the server does not have the message. */
async function sendOutgoingMessage(
  { client, services, uploadStore, files }: MessageContext,
  { id, threadId, body, subject, attachment }: OutgoingMessage,
  controller: AbortController,
): Promise<Message | null> {
  const fields = { id, body, returnId: subject?.id };
  if (!attachment) return sendMessage(client, threadId, fields);

  const bytes = await files.readFile(getContentFileName(id)).catch(() => null);
  // The app may have ended after it deleted the sent file and before it wrote the outbox.
  if (!bytes) return (await fetchMessages(client, threadId, {})).messages.find((sent) => sent.id === id) ?? null;
  const formFile = services.createFormFile(bytes, attachment.mime);
  const onProgress = (fraction: number): void => uploadStore.setState({ upload: { id, fraction } });
  try {
    onProgress(0);
    const { name } = attachment;
    return await sendAttachment(client, threadId, { ...fields, name }, formFile.value, { controller, onProgress });
  } finally {
    uploadStore.setState({ upload: null });
    formFile.release();
  }
}

/** It throws if the message has to wait for a later attempt. */
export async function pushMessage(
  context: MessageContext,
  outgoing: OutgoingMessage,
  controller: AbortController,
): Promise<void> {
  const { threadStore, outboxStore, files } = context;
  try {
    const message = await sendOutgoingMessage(context, outgoing, controller);
    if (!message) return setOutgoingError(outboxStore, outgoing.id, "fileUnreadable");
    storeMessages(threadStore, outgoing.threadId, [message]);
    removeOutgoingMessage(outboxStore, outgoing.id);
    if (outgoing.attachment) deleteLocalFiles(files, outgoing.id);
  } catch (error) {
    const refusalCode = getRefusalCode(error);
    if (!refusalCode) throw error;
    setOutgoingError(outboxStore, outgoing.id, refusalCode);
  }
}
