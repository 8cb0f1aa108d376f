import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { getErrorCode } from "@/lib/api/errors";

export interface Action<Arguments extends unknown[]> {
  /** Never rejects. A call during a run, as from a double tap, is ignored. */
  run: (...parameters: Arguments) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | undefined;
}

export function useAction<Arguments extends unknown[]>(
  operation: (...parameters: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const { t } = useTranslation();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<string>();

  async function run(...parameters: Arguments): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorCode(undefined);
    try {
      await operation(...parameters);
    } catch (error) {
      setErrorCode(getErrorCode(error));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning, errorMessage: errorCode && t(`errors.${errorCode}`) };
}
