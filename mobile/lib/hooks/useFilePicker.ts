import { useState } from "react";

import type { FileSource } from "@/lib/device/types";
import { formatDate } from "@/lib/i18n/format";
import type { RefusedFile } from "@/lib/sync/addDocuments";

import { useAction } from "./useAction";
import { useText } from "./useText";

export interface FilePicker {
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

/** The state of SourceSheet. addFiles opens the picker, and photoName is for a file without a name. */
export function useFilePicker<Result extends { refusedFiles: RefusedFile[] }>(
  addFiles: (source: FileSource, photoName: string) => Promise<Result | "cameraDenied">,
  onPicked?: (result: Result) => void,
): FilePicker {
  const { t, language } = useText();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const [lastSource, setLastSource] = useState<FileSource | null>(null);
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);

  const pick = useAction(async (source: FileSource) => {
    setLastSource(source);
    setRefusedFiles([]);
    const now = new Date().toISOString();
    const date = { day: formatDate(now, language, "day"), month: formatDate(now, language, "month") };
    // The sheet closes afterwards, because iOS presents no picker while a modal is being dismissed.
    const result = await addFiles(source, t("documents.photoName", date)).catch((error: unknown) => {
      setIsSheetVisible(false);
      throw error;
    });
    setIsSheetVisible(result === "cameraDenied");
    if (result === "cameraDenied") return setIsCameraDenied(true);
    setRefusedFiles(result.refusedFiles);
    onPicked?.(result);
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
