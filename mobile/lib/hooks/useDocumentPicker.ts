import { useState } from "react";

import type { FileSource } from "@/lib/device/types";
import { formatDate } from "@/lib/i18n/format";
import type { DocumentDraft } from "@/lib/store/documentStore";
import { pickDocuments, type PickResult, type RefusedFile } from "@/lib/sync/addDocuments";

import { useAccount } from "./useAccount";
import { useAction } from "./useAction";
import { useText } from "./useText";

interface PickerOptions {
  draft: Omit<DocumentDraft, "name"> & { name?: string };
  allowsMultiple: boolean;
  /** Called if at least one file was added. */
  onAdded?: (result: PickResult) => void;
}

export interface DocumentPicker {
  isSheetVisible: boolean;
  isCameraDenied: boolean;
  openSheet: () => void;
  closeSheet: () => void;
  pickFiles: (source: FileSource) => Promise<void>;
  /** The source from which files are being picked or prepared. */
  activeSource: FileSource | null;
  /** Of the last pick. */
  refusedFiles: RefusedFile[];
  hasFailed: boolean;
}

export function useDocumentPicker({ draft, allowsMultiple, onAdded }: PickerOptions): DocumentPicker {
  const { t, language } = useText();
  const { documents } = useAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [lastSource, setLastSource] = useState<FileSource | null>(null);
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);

  const pick = useAction(async (source: FileSource) => {
    setLastSource(source);
    setRefusedFiles([]);
    const now = new Date().toISOString();
    const date = { day: formatDate(now, language, "day"), month: formatDate(now, language, "month") };
    const name = draft.name ?? t("documents.photoName", date);
    // The sheet closes afterwards, because iOS presents no picker while a modal is being dismissed.
    const result = await pickDocuments(documents, { ...draft, name }, source, allowsMultiple).catch(
      (error: unknown) => {
        setIsSheetVisible(false);
        throw error;
      },
    );
    setIsSheetVisible(result === "cameraDenied");
    if (result === "cameraDenied") return setIsCameraDenied(true);
    setRefusedFiles(result.refusedFiles);
    if (result.addedDocuments.length > 0) onAdded?.(result);
  });

  return {
    isSheetVisible,
    isCameraDenied,
    refusedFiles,
    openSheet() {
      setIsCameraDenied(false);
      setIsSheetVisible(true);
    },
    closeSheet: () => setIsSheetVisible(false),
    pickFiles: pick.run,
    activeSource: pick.isRunning ? lastSource : null,
    hasFailed: pick.errorMessage !== undefined,
  };
}
