// What the filer has entered for a letter. It stays on the phone.
import type { TFunction } from "i18next";

import type { FigureKey, LetterDefaults, LetterKind, LetterRequest } from "@/lib/api/types";
import { LETTER_LIMITS } from "@/lib/generated/limits";
import { parseDateInput } from "@/lib/input/dates";
import { dropValidFields } from "@/lib/input/requiredText";

import type { NoticeRole } from "./notices";

export const LETTER_KINDS: LetterKind[] = ["objection", "correction", "receipts"];

export interface LetterDraft {
  sender: string;
  recipient: string;
  taxNumber: string;
  text: string;
  documentIds: string[];
  acceptedKeys: FigureKey[];
  requestsSuspension: boolean;
  raisesTax: boolean;
  requestDate: string;
}

export interface LetterSubject {
  returnId: string;
  kind: LetterKind;
  role: NoticeRole;
}

export function getDraftKey({ returnId, kind, role }: LetterSubject): string {
  return [returnId, kind, role].join(".");
}

export function createLetterDraft({ senderLines, recipientLines, taxNumber }: LetterDefaults): LetterDraft {
  return {
    sender: senderLines.join("\n"),
    recipient: recipientLines.join("\n"),
    taxNumber,
    text: "",
    documentIds: [],
    acceptedKeys: [],
    requestsSuspension: false,
    raisesTax: false,
    requestDate: "",
  };
}

function splitLines(text: string): string[] {
  return text.split("\n").flatMap((line) => line.trim() || []);
}

function validateLength(text: string, maxLength: number, t: TFunction): string | undefined {
  return text.trim().length > maxLength ? t("validation.tooLong", { maxLength }) : undefined;
}

function validateAddress(text: string, t: TFunction): string | undefined {
  const lines = splitLines(text);
  if (lines.length === 0) return t("form.required");
  if (lines.length > LETTER_LIMITS.addressLineCount)
    return t("letters.tooManyLines", { lineCount: LETTER_LIMITS.addressLineCount });
  return lines.map((line) => validateLength(line, LETTER_LIMITS.addressLineLength, t)).find(Boolean);
}

function validateText({ text }: LetterDraft, kind: LetterKind, t: TFunction): string | undefined {
  if (text.trim()) return validateLength(text, LETTER_LIMITS.textLength, t);
  return kind === "correction" ? t("form.required") : undefined;
}

export function validateLetterDraft(draft: LetterDraft, kind: LetterKind, t: TFunction): Record<string, string> {
  const isEmpty = kind === "receipts" && draft.documentIds.length === 0 && !draft.text.trim();
  return dropValidFields({
    documentIds: isEmpty ? t("letters.receipts.empty") : undefined,
    sender: validateAddress(draft.sender, t),
    recipient: validateAddress(draft.recipient, t),
    taxNumber: validateLength(draft.taxNumber, LETTER_LIMITS.taxNumberLength, t),
    text: validateText(draft, kind, t),
    requestDate: draft.requestDate.trim() && !parseDateInput(draft.requestDate) ? t("validation.date") : undefined,
  });
}

export function createLetterRequest(
  { sender, recipient, requestDate, ...fields }: LetterDraft,
  { kind, role }: Pick<LetterSubject, "kind" | "role">,
): LetterRequest {
  return {
    ...fields,
    kind,
    role,
    senderLines: splitLines(sender),
    recipientLines: splitLines(recipient),
    requestDate: parseDateInput(requestDate),
  };
}
