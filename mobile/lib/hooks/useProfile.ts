import { useMemo } from "react";

import { applyPendingEdits, type Profile } from "@/lib/account/profile";

import { useAccountState } from "./useAccount";
import { useUser } from "./useMessages";

export function useProfile(): Profile {
  const user = useUser();
  const returnsById = useAccountState((state) => state.returnsById);
  return useMemo(() => applyPendingEdits(user, Object.values(returnsById)), [user, returnsById]);
}
