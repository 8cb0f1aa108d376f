import type { FileSource, PickedFile } from "@/lib/device/types";
import { getPickedName } from "@/lib/documents/descriptions";
import { MAX_DOCUMENT_COUNT } from "@/lib/documents/limits";
import { insertDocument, listDocuments, type CachedDocument, type DocumentDraft } from "@/lib/store/documentStore";

import { savePickedFile } from "./localFiles";
import type { DocumentContext } from "./pushDocument";

export interface RefusedFile {
  name: string;
  errorCode: string;
}

export interface PickResult {
  addedDocuments: CachedDocument[];
  refusedFiles: RefusedFile[];
}

/** Returns the queued document, or the code of the reason why the file is refused. */
async function addFile(
  { services, store, files }: DocumentContext,
  draft: DocumentDraft,
  file: PickedFile,
): Promise<CachedDocument | string> {
  const documents = listDocuments(store.getState().documentsById, draft.returnId);
  if (documents.filter(({ uploadState }) => uploadState !== "failed").length >= MAX_DOCUMENT_COUNT) {
    return "tooManyDocuments";
  }

  const id = services.createId();
  // The files come first, so that a crash leaves no entry without them.
  const saved = await savePickedFile(files, id, file);
  if (typeof saved === "string") return saved;
  const document: CachedDocument = {
    ...draft,
    ...saved,
    id,
    pageCount: 1,
    uploadState: "local",
    createdAt: new Date().toISOString(),
  };
  insertDocument(store, document);
  return document;
}

/** One refused file does not stop the others. */
async function addFiles(
  context: DocumentContext,
  draft: DocumentDraft,
  pickedFiles: PickedFile[],
): Promise<PickResult> {
  const result: PickResult = { addedDocuments: [], refusedFiles: [] };
  for (const file of pickedFiles) {
    const name = getPickedName(file.name, draft.name);
    const outcome = await addFile(context, { ...draft, name }, file).catch(() => "fileNotSaved");
    if (typeof outcome === "string") result.refusedFiles.push({ name, errorCode: outcome });
    else result.addedDocuments.push(outcome);
    file.deleteCopy();
  }
  return result;
}

export async function pickDocuments(
  context: DocumentContext,
  draft: DocumentDraft,
  source: FileSource,
  allowsMultiple: boolean,
): Promise<PickResult | "cameraDenied"> {
  context.store.setState({ pendingDraft: draft });
  try {
    const pickedFiles = await context.services.picker.pickFiles(source, allowsMultiple);
    return pickedFiles === "cameraDenied" ? pickedFiles : await addFiles(context, draft, pickedFiles);
  } finally {
    context.store.setState({ pendingDraft: null });
  }
}

/** Adds what the user picked while the system had ended the app. */
export async function recoverInterruptedPick(context: DocumentContext): Promise<void> {
  const { pendingDraft } = context.store.getState();
  if (!pendingDraft) return;
  context.store.setState({ pendingDraft: null });
  await addFiles(context, pendingDraft, await context.services.picker.takeInterruptedPick());
}
