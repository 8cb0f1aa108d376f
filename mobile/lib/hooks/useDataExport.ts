import { useCallback, useEffect, useRef, useState } from "react";

import { EXPORT_ARCHIVE_PATH, fetchExport } from "@/lib/api/dataRights";
import type { DataExport } from "@/lib/api/types";
import type { DownloadedFile } from "@/lib/device/types";

import { useAction, type Action } from "./useAction";
import { useEnvironment, useSession } from "./useEnvironment";
import { useRequest, type ReloadableRequest } from "./useRequest";

const POLL_INTERVAL_MS = 1_500;
const ARCHIVE_FILE_NAME = "Erstatto.zip";

/** Reloads the export while it is being prepared. */
export function useDataExport(): ReloadableRequest<DataExport> {
  const { client } = useEnvironment();
  const request = useRequest(useCallback(() => fetchExport(client), [client]));
  const { result, errorCode, reload } = request;
  useEffect(() => {
    if (result?.state !== "preparing") return;
    // A reload drops the response to the one before it, so the interval restarts with each response.
    const timer = setTimeout(reload, POLL_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [result, errorCode, reload]);
  return request;
}

export interface ExportDownload {
  /** Downloads the archive, unless that is done, and opens the share sheet. */
  share: Action<[]>;
  cancel: () => void;
  /** Null unless a download is running. */
  receivedBytes: number | null;
  problem: "noSpace" | "interrupted" | undefined;
}

/** Leaving the screen cancels the download. A failed one says no more than that, so onFailure asks the server why. */
export function useExportDownload(sizeBytes: number, onFailure: () => void): ExportDownload {
  const { services, apiUrl } = useEnvironment();
  const token = useSession((state) => state.session?.token);
  const controllerRef = useRef<AbortController>(undefined);
  const fileRef = useRef<DownloadedFile>(undefined);
  const [receivedBytes, setReceivedBytes] = useState<number | null>(null);
  const [problem, setProblem] = useState<ExportDownload["problem"]>();
  const cancel = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  async function downloadArchive(): Promise<DownloadedFile | undefined> {
    const { signal } = (controllerRef.current = new AbortController());
    setProblem(undefined);
    setReceivedBytes(0);
    try {
      const file = await services.downloadForSharing({
        url: apiUrl + EXPORT_ARCHIVE_PATH,
        headers: { Authorization: `Bearer ${token}` },
        fileName: ARCHIVE_FILE_NAME,
        mime: "application/zip",
        sizeBytes,
        signal,
        onProgress: setReceivedBytes,
      });
      if (file !== "noSpace") return file;
      setProblem(file);
    } catch {
      if (signal.aborted) return undefined;
      setProblem("interrupted");
      onFailure();
    } finally {
      setReceivedBytes(null);
    }
    return undefined;
  }

  const share = useAction(async () => {
    if (!fileRef.current?.isPresent()) fileRef.current = await downloadArchive();
    await fileRef.current?.share();
  });
  return { share, cancel, receivedBytes, problem };
}
