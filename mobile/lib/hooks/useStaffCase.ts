import { createContext, use, useMemo } from "react";

import { createCaseView } from "@/lib/advisor/caseView";
import type { Client } from "@/lib/api/client";
import type { AdvisorCase, SupportCase } from "@/lib/api/types";
import type { ReturnView } from "@/lib/returns/view";

import { useAction, type Action } from "./useAction";
import { useEnvironment } from "./useEnvironment";

/** The return that a console has open. The screens beneath its layout share it. */
export interface OpenedCase<Case> {
  current: Case;
  replace: (next: Case) => void;
  reload: () => void;
}

export const AdvisorCaseContext = createContext<OpenedCase<AdvisorCase> | null>(null);
export const SupportCaseContext = createContext<OpenedCase<SupportCase> | null>(null);

export function useAdvisorCase(): OpenedCase<AdvisorCase> & { view: ReturnView } {
  const opened = use(AdvisorCaseContext);
  if (!opened) throw new Error("useAdvisorCase requires AdvisorCaseContext");
  const { taxReturn } = opened.current;
  return { ...opened, view: useMemo(() => createCaseView(taxReturn), [taxReturn]) };
}

export function useSupportCase(): OpenedCase<SupportCase> {
  const opened = use(SupportCaseContext);
  if (!opened) throw new Error("useSupportCase requires SupportCaseContext");
  return opened;
}

/** An action whose request answers with the case. After a failure the case is reloaded, since it may be stale. */
export function useCaseAction<Case, Arguments extends unknown[]>(
  { replace, reload }: OpenedCase<Case>,
  request: (client: Client, ...parameters: Arguments) => Promise<Case>,
  onSuccess?: () => void,
): Action<Arguments> {
  const { client } = useEnvironment();
  return useAction(async (...parameters: Arguments) => {
    const next = await request(client, ...parameters).catch((error: unknown) => {
      reload();
      throw error;
    });
    replace(next);
    onSuccess?.();
  });
}
