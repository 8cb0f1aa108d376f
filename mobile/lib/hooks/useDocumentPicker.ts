import type { DocumentDraft } from "@/lib/store/documentStore";
import { pickDocuments, type PickResult } from "@/lib/sync/addDocuments";

import { useAccount } from "./useAccount";
import { useFilePicker, type FilePicker } from "./useFilePicker";

interface PickerOptions {
  draft: Omit<DocumentDraft, "name"> & { name?: string };
  allowsMultiple: boolean;
  /** Called if at least one file was added. */
  onAdded?: (result: PickResult) => void;
}

export function useDocumentPicker({ draft, allowsMultiple, onAdded }: PickerOptions): FilePicker {
  const { documents } = useAccount();
  return useFilePicker(
    (source, photoName) =>
      pickDocuments(documents, { ...draft, name: draft.name ?? photoName }, source, allowsMultiple),
    (result) => result.addedDocuments.length > 0 && onAdded?.(result),
  );
}
