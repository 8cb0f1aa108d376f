import { downloadAttachmentThumbnail } from "@/lib/api/messages";
import type { PickedFile } from "@/lib/device/types";
import { getPickedName } from "@/lib/documents/descriptions";
import { getContentFileName, getThumbnailFileName } from "@/lib/store/documentStore";
import { getDraft, updateDraft, type LocalAttachment } from "@/lib/store/outboxStore";

import type { RefusedFile } from "./addDocuments";
import { createDataUri } from "./documentContent";
import { deleteLocalFiles, deleteUnusedFiles, savePickedFile } from "./localFiles";
import type { MessageContext } from "./pushMessage";

/** Replaces the draft's attachment, or removes it. */
export function setDraftAttachment(
  { outboxStore, files }: MessageContext,
  threadId: string,
  attachment: LocalAttachment | undefined,
): void {
  const earlierAttachment = getDraft(outboxStore.getState(), threadId).attachment;
  updateDraft(outboxStore, threadId, { attachment });
  if (earlierAttachment) deleteLocalFiles(files, earlierAttachment.id);
}

/** Adds the file to the thread's draft, unless it resolves with the reason why not. */
export async function attachFile(
  context: MessageContext,
  threadId: string,
  file: PickedFile,
  defaultName: string,
): Promise<RefusedFile | undefined> {
  const name = getPickedName(file.name, defaultName);
  const id = context.services.createId();
  const saved = await savePickedFile(context.files, id, file).catch(() => "fileNotSaved");
  file.deleteCopy();
  if (typeof saved === "string") return { name, errorCode: saved };
  setDraftAttachment(context, threadId, { id, name, ...saved });
}

/** Resolves with null for a PDF that the server does not have yet. */
export async function loadAttachmentThumbnailUri(
  { client, files }: MessageContext,
  id: string,
  isSent: boolean,
): Promise<string | null> {
  const bytes = await (isSent ? downloadAttachmentThumbnail(client, id) : files.readFile(getThumbnailFileName(id)));
  return bytes && createDataUri(bytes);
}

/** Removes the files that a crash left without a draft or a message. */
export async function deleteOrphanedAttachments({ outboxStore, files }: MessageContext): Promise<void> {
  const { messages, draftsByThreadId } = outboxStore.getState();
  const ids = [...messages, ...Object.values(draftsByThreadId)].flatMap((draft) => draft?.attachment?.id ?? []);
  const usedNames = new Set([...ids.map(getContentFileName), ...ids.map(getThumbnailFileName)]);
  await deleteUnusedFiles(files, usedNames);
}
