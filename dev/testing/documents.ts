// Sample files and the document routes, for the screen tests and the end-to-end tests.
import { execFileSync } from "node:child_process";

import type { DocumentDetails, StoredDocument } from "@/lib/api/types";

import { getPython, SERVER_DIRECTORY } from "../scripts/python";

import type { TestFiler } from "./testServer";

/** The shape that Playwright's file chooser takes. */
export interface SampleFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

const buffersByName: Partial<Record<string, Buffer>> = {};

function createSampleBuffer(name: string): Buffer {
  const { path, env } = getPython();
  return execFileSync(path, ["-m", "erstatto_dev.sample_files", name], { cwd: SERVER_DIRECTORY, env, maxBuffer: 20e6 });
}

/** sampleName is a key of SAMPLE_FILES in erstatto_dev/sample_files.py. */
export function getSampleFile(sampleName: string, name = sampleName): SampleFile {
  const buffer = (buffersByName[sampleName] ??= createSampleBuffer(sampleName));
  return { name, mimeType: sampleName.endsWith(".pdf") ? "application/pdf" : "image/jpeg", buffer };
}

export async function uploadFile(
  filer: TestFiler,
  returnId: string,
  { name, buffer }: SampleFile,
  details: Partial<DocumentDetails & Pick<StoredDocument, "requestId">> = {},
): Promise<StoredDocument> {
  const form = new FormData();
  for (const [key, value] of Object.entries({ type: "invoice", ...details })) form.append(key, value ?? "");
  form.append("file", new Blob([new Uint8Array(buffer)]), name);
  return (await filer.http.post(`/returns/${returnId}/documents`, form)).data;
}

export async function listStoredDocuments(filer: TestFiler, returnId: string): Promise<StoredDocument[]> {
  return (await filer.http.get(`/returns/${returnId}/documents`)).data;
}
