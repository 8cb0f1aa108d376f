// The message routes, for the screen tests and the end-to-end tests.
import { randomUUID } from "node:crypto";

import type { Message, Schemas } from "@/lib/api/types";

import type { SampleFile } from "./documents";
import type { TestFiler } from "./testServer";

export async function postMessage(user: TestFiler, threadId: string, body: string, returnId?: string): Promise<void> {
  await user.http.post(`/threads/${threadId}/messages`, { id: randomUUID(), body, returnId });
}

export async function postFile(user: TestFiler, threadId: string, file: SampleFile, body = ""): Promise<void> {
  const form = new FormData();
  form.append("id", randomUUID());
  form.append("body", body);
  form.append("file", new Blob([new Uint8Array(file.buffer)]), file.name);
  await user.http.post(`/threads/${threadId}/attachments`, form);
}

async function getMessagePage(user: TestFiler, threadId: string): Promise<Schemas["MessagePageResponse"]> {
  return (await user.http.get(`/threads/${threadId}/messages`)).data;
}

/** Oldest first. */
export async function listMessages(user: TestFiler, threadId: string): Promise<Message[]> {
  return (await getMessagePage(user, threadId)).messages.reverse();
}
