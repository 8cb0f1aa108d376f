import type { ReactElement } from "react";

import { Skeleton } from "@/components/ui";

import { FailureState } from "./FailureState";

interface RequestFallbackProps {
  errorCode: string | undefined;
  onRetry: () => void;
  /** The number of skeleton rows. */
  rowCount?: number;
}

/** Replaces the result of a request while it loads, or after it has failed. */
export function RequestFallback({ errorCode, onRetry, rowCount }: RequestFallbackProps): ReactElement {
  return errorCode ? <FailureState errorCode={errorCode} onRetry={onRetry} /> : <Skeleton rowCount={rowCount} />;
}
