import type { Client, UploadOptions } from "./client";
import type { Message, Schemas, SupportState } from "./types";

type MessageFields = Schemas["SendMessageRequest"];

export function fetchThreads(client: Client, cursor: string | null): Promise<Schemas["ThreadListResponse"]> {
  return client.get("/threads", { cursor });
}

export function fetchInbox(
  client: Client,
  state: SupportState,
  cursor: string | null,
): Promise<Schemas["InboxResponse"]> {
  return client.get("/inbox", { state, cursor });
}

export function fetchMessages(
  client: Client,
  threadId: string,
  range: { before?: number; after?: number },
): Promise<Schemas["MessagePageResponse"]> {
  return client.get(`/threads/${threadId}/messages`, range);
}

export function sendMessage(client: Client, threadId: string, fields: MessageFields): Promise<Message> {
  return client.post(`/threads/${threadId}/messages`, fields);
}

export function sendAttachment(
  client: Client,
  threadId: string,
  fields: MessageFields & { name: string },
  file: Blob,
  options: UploadOptions,
): Promise<Message> {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) if (value) form.append(key, value);
  form.append("file", file);
  return client.upload(`/threads/${threadId}/attachments`, form, options);
}

export function markThreadRead(client: Client, threadId: string, sequenceNumber: number): Promise<void> {
  return client.put(`/threads/${threadId}/read-position`, { sequenceNumber });
}

export function changeThreadState(
  client: Client,
  threadId: string,
  body: Schemas["ChangeStateRequest"],
): Promise<void> {
  return client.put(`/threads/${threadId}/state`, body);
}

export function fetchFilerReturns(client: Client, threadId: string): Promise<Schemas["FilerReturnResponse"][]> {
  return client.get(`/threads/${threadId}/returns`);
}

export function downloadAttachment(client: Client, messageId: string): Promise<Uint8Array> {
  return client.download(`/attachments/${messageId}`);
}

export function downloadAttachmentThumbnail(client: Client, messageId: string): Promise<Uint8Array> {
  return client.download(`/attachments/${messageId}/thumbnail`);
}

export function downloadAttachmentPage(client: Client, messageId: string, pageNumber: number): Promise<Uint8Array> {
  return client.download(`/attachments/${messageId}/pages/${pageNumber}`);
}
