import { createContext, use, useMemo } from "react";
import { useStore } from "zustand";

import { createReturnView, type ReturnView } from "@/lib/returns/view";
import type { AccountState } from "@/lib/store/accountStore";
import type { Account } from "@/lib/sync/openAccount";

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error("useAccount requires AccountProvider");
  return account;
}

export function useAccountState<Selection>(selector: (state: AccountState) => Selection): Selection {
  return useStore(useAccount().store, selector);
}

/** Newest year first. */
export function useReturnViews(): ReturnView[] {
  const returnsById = useAccountState((state) => state.returnsById);
  return useMemo(
    () =>
      Object.values(returnsById)
        .map(createReturnView)
        .sort((first, second) => second.year - first.year),
    [returnsById],
  );
}

export function useReturnView(id: string): ReturnView | undefined {
  const cached = useAccountState((state) => state.returnsById[id]);
  return useMemo(() => cached && createReturnView(cached), [cached]);
}
