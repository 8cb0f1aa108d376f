import { useEffect, useRef, useState } from "react";

import type { UploadOptions } from "@/lib/api/client";
import { ApiError, getErrorCode } from "@/lib/api/errors";
import { describeColumns, previewImport } from "@/lib/api/transactionImports";
import type { ColumnSuggestion, ImportPreview, TableDescription } from "@/lib/api/types";
import { MAX_FILE_BYTES } from "@/lib/documents/limits";

import { useAction } from "./useAction";
import { useEnvironment } from "./useEnvironment";
import { useText } from "./useText";

// The file is valid, but its columns need the user's mapping.
const QUESTION_CODES = [
  "bankLayoutUnknown",
  "bankSignsUnclear",
  "bankFeesUnclear",
  "bankStatusUnknown",
  "bankDateAmbiguous",
];
// The file may be damaged, or a column was taken for the wrong one.
const COLUMN_ERROR_CODES = ["bankDateInvalid", "bankAmountInvalid", "bankAmountAmbiguous", "bankAmountTooLarge"];

interface BankFile {
  name: string;
  bytes: Uint8Array;
}

export type ImportStep =
  | { kind: "start" }
  | { kind: "mapping"; table: TableDescription; question?: string }
  | { kind: "preview"; preview: ImportPreview; table?: TableDescription };

export interface BankFileReader {
  step: ImportStep;
  fileName: string;
  action: { isRunning: boolean; errorMessage: string | undefined };
  /** True after an error that choosing the columns by hand may solve. */
  offersMapping: boolean;
  pickFile: () => void;
  openMapping: () => void;
  applyMapping: (table: TableDescription, mapping: ColumnSuggestion) => void;
  reset: () => void;
}

/** Takes a bank file from the picker to its preview. The file stays in memory, to be sent again with a mapping. */
export function useBankFile(returnId: string): BankFileReader {
  const { t } = useText();
  const { client, services } = useEnvironment();
  const [file, setFile] = useState<BankFile>();
  const [step, setStep] = useState<ImportStep>({ kind: "start" });
  const [failure, setFailure] = useState<{ code: string; message: string }>();
  const controllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function describeFailure(error: unknown): { code: string; message: string } {
    const code = getErrorCode(error);
    // The usual text of fileTooLarge suggests a photo.
    const key = code === "fileTooLarge" ? "transactions.import.tooLarge" : `errors.${code}`;
    return { code, message: t(key, { replace: error instanceof ApiError ? error.details : undefined }) };
  }

  const task = useAction(async (operation: () => Promise<void>) => {
    setFailure(undefined);
    await operation().catch((error: unknown) => setFailure(describeFailure(error)));
  });

  async function sendFile<Result>(
    { bytes }: BankFile,
    send: (formFile: Blob, options: UploadOptions) => Promise<Result>,
  ): Promise<Result> {
    const formFile = services.createFormFile(bytes, "application/octet-stream");
    controllerRef.current = new AbortController();
    return send(formFile.value, { controller: controllerRef.current, onProgress: () => undefined }).finally(
      formFile.release,
    );
  }

  async function showMapping(source: BankFile, question?: string): Promise<void> {
    const table = await sendFile(source, (formFile, options) => describeColumns(client, returnId, formFile, options));
    setStep({ kind: "mapping", table, question });
  }

  async function showPreview(source: BankFile, table?: TableDescription): Promise<void> {
    const preview = await sendFile(source, (formFile, options) =>
      previewImport(client, returnId, { file: formFile, name: source.name, mapping: table?.suggestion }, options),
    );
    setStep({ kind: "preview", preview, table });
  }

  async function pickFile(): Promise<void> {
    const picked = await services.picker.pickBankFile();
    if (!picked) return;
    setStep({ kind: "start" });
    if (picked.sizeBytes > MAX_FILE_BYTES) {
      picked.deleteCopy();
      throw new ApiError("fileTooLarge", `sizeBytes=${picked.sizeBytes} exceeds MAX_FILE_BYTES=${MAX_FILE_BYTES}`);
    }
    const source = { name: picked.name ?? "", bytes: await picked.readBytes().finally(picked.deleteCopy) };
    setFile(source);
    await showPreview(source).catch((error: unknown) => {
      const { code, message } = describeFailure(error);
      if (!QUESTION_CODES.includes(code)) throw error;
      return showMapping(source, message);
    });
  }

  async function openMapping(): Promise<void> {
    if (step.kind === "preview" && step.table) setStep({ kind: "mapping", table: step.table });
    else await showMapping(file!);
  }

  return {
    step,
    fileName: file?.name ?? "",
    action: { isRunning: task.isRunning, errorMessage: failure?.message },
    offersMapping: COLUMN_ERROR_CODES.includes(failure?.code ?? "") && !/\.(xml|zip)$/i.test(file?.name ?? ""),
    pickFile: () => void task.run(pickFile),
    openMapping: () => void task.run(openMapping),
    applyMapping: (table, mapping) => void task.run(() => showPreview(file!, { ...table, suggestion: mapping })),
    reset() {
      setFailure(undefined);
      setStep({ kind: "start" });
    },
  };
}
