import { downloadAttachmentThumbnail } from "@/lib/api/messages";
import type { PickedFile } from "@/lib/device/types";
import { getPickedName } from "@/lib/documents/descriptions";
import { prepareFile } from "@/lib/documents/prepareFile";
import { getContentFileName, getThumbnailFileName } from "@/lib/store/documentStore";
import { getDraft, updateDraft, type LocalAttachment } from "@/lib/store/outboxStore";

import type { RefusedFile } from "./addDocuments";
import { createDataUri } from "./documentContent";
import { deleteAttachmentFiles, type MessageContext } from "./pushMessage";

/** Replaces the draft's attachment, or removes it. */
export function setDraftAttachment(
  { outboxStore, files }: MessageContext,
  threadId: string,
  attachment: LocalAttachment | undefined,
): void {
  const earlierAttachment = getDraft(outboxStore.getState(), threadId).attachment;
  updateDraft(outboxStore, threadId, { attachment });
  if (earlierAttachment) deleteAttachmentFiles(files, earlierAttachment.id);
}

/** Returns the attachment, or the code of the reason why the file is refused. */
async function saveAttachment(
  { services, files }: MessageContext,
  file: PickedFile,
  name: string,
): Promise<LocalAttachment | string> {
  const prepared = await prepareFile(file);
  if (typeof prepared === "string") return prepared;
  const id = services.createId();
  await files.writeFile(getContentFileName(id), prepared.bytes);
  if (prepared.thumbnail) await files.writeFile(getThumbnailFileName(id), prepared.thumbnail);
  return { id, name, mime: prepared.mime, sizeBytes: prepared.bytes.length };
}

/** Adds the file to the thread's draft, unless it resolves with the reason why not. */
export async function attachFile(
  context: MessageContext,
  threadId: string,
  file: PickedFile,
  defaultName: string,
): Promise<RefusedFile | undefined> {
  const name = getPickedName(file.name, defaultName);
  const outcome = await saveAttachment(context, file, name).catch(() => "fileNotSaved");
  file.deleteCopy();
  if (typeof outcome === "string") return { name, errorCode: outcome };
  setDraftAttachment(context, threadId, outcome);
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
export async function deleteLeftoverAttachments({ outboxStore, files }: MessageContext): Promise<void> {
  const { messages, draftsByThreadId } = outboxStore.getState();
  const ids = [...messages, ...Object.values(draftsByThreadId)].flatMap((draft) => draft?.attachment?.id ?? []);
  const usedNames = new Set([...ids.map(getContentFileName), ...ids.map(getThumbnailFileName)]);
  await Promise.all((await files.listNames()).filter((name) => !usedNames.has(name)).map(files.deleteFile));
}
