// User-facing texts for a document.
import type { TFunction } from "i18next";

import type { Language } from "@/lib/i18n/format";

import { MAX_NAME_LENGTH } from "./limits";

const EXTENSIONS: Partial<Record<string, string>> = {
  "application/pdf": ".pdf",
  "image/jpeg": ".jpg",
  "image/png": ".png",
  "image/webp": ".webp",
};

/** Returns text as the server accepts it for a name. The result can be empty. */
export function normalizeName(text: string): string {
  return [
    ...text
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim(),
  ]
    .slice(0, MAX_NAME_LENGTH)
    .join("")
    .trim();
}

export function getPickedName(fileName: string | null, defaultName: string): string {
  return normalizeName(fileName?.replace(/\.\w{2,4}$/, "") ?? "") || normalizeName(defaultName);
}

export function createFileName(name: string, mime: string): string {
  return name.replace(/[^\p{L}\p{N} _-]/gu, "_").slice(0, 60) + (EXTENSIONS[mime] ?? "");
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobyteCount = Math.ceil(sizeBytes / 1000);
  if (kilobyteCount < 1000) return `${kilobyteCount} KB`;
  const [value, unit] = kilobyteCount < 1_000_000 ? [kilobyteCount / 1000, "MB"] : [kilobyteCount / 1_000_000, "GB"];
  return `${value.toLocaleString(language, { maximumFractionDigits: 1 })} ${unit}`;
}

/** code is an API error code or one of the phone's own reasons. */
export function describeFileError(code: string, t: TFunction): string {
  return t([`documents.errors.${code}`, `errors.${code}`, "documents.errors.uploadRefused"]);
}
