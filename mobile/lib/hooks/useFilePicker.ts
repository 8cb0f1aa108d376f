import { useRef, useState } from "react";
import { Platform } from "react-native";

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
  /** For a control outside the sheet. */
  pickFiles: (source: FileSource) => Promise<void>;
  /** Closes the sheet, and then picks files. */
  selectSource: (source: FileSource) => void;
  onSheetDismiss: () => void;
  /** True while files are being picked or prepared. */
  isPicking: boolean;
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
  const [refusedFiles, setRefusedFiles] = useState<RefusedFile[]>([]);
  const pendingSourceRef = useRef<FileSource | null>(null);

  const pick = useAction(async (source: FileSource) => {
    setRefusedFiles([]);
    const now = new Date().toISOString();
    const date = { day: formatDate(now, language, "day"), month: formatDate(now, language, "month") };
    const result = await addFiles(source, t("documents.photoName", date));
    if (result === "cameraDenied") {
      setIsCameraDenied(true);
      return setIsSheetVisible(true);
    }
    setRefusedFiles(result.refusedFiles);
    onPicked?.(result);
  });

  // iOS runs one modal transition at a time, and the image picker resolves before its own dismissal has ended.
  // A sheet that is dismissed during either transition can stay presented, invisible, and block all touches.
  function selectSource(source: FileSource): void {
    setIsSheetVisible(false);
    if (Platform.OS === "ios") pendingSourceRef.current = source;
    else void pick.run(source);
  }

  function pickFromPendingSource(): void {
    if (pendingSourceRef.current) void pick.run(pendingSourceRef.current);
    pendingSourceRef.current = null;
  }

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
    selectSource,
    onSheetDismiss: pickFromPendingSource,
    isPicking: pick.isRunning,
    hasFailed: pick.errorMessage !== undefined,
  };
}
