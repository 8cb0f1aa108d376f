import type { Schemas } from "./types";

export type ErrorCode = Schemas["ErrorResponse"]["code"] | "unreachable";

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fieldErrors: Record<string, string[]> = {},
    /** Undefined if there was no response. */
    readonly statusCode?: number,
    /** The values that the text for code quotes. */
    readonly details?: Record<string, string> | null,
  ) {
    super(message);
    this.name = "ApiError";
  }
}

/** The translation key of error under `errors`. Anything that is not an API response counts as "unexpected". */
export function getErrorCode(error: unknown): ErrorCode | "unexpected" {
  return error instanceof ApiError ? error.code : "unexpected";
}
