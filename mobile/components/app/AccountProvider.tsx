import { useCallback, useEffect, type ReactElement, type ReactNode } from "react";

import { ReminderScheduler } from "@/components/deadlines/ReminderScheduler";
import { getProfileVersion } from "@/lib/account/profile";
import type { User } from "@/lib/api/types";
import { AccountContext, useAccount, useAccountState } from "@/lib/hooks/useAccount";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useReturnChanges } from "@/lib/hooks/useLiveUpdates";
import { useMessages } from "@/lib/hooks/useMessages";
import { useUserRefresh } from "@/lib/hooks/useUserRefresh";
import { removeReturnMessages } from "@/lib/sync/deletions";
import { eraseAccountData, openAccount } from "@/lib/sync/openAccount";

import { MessagesProvider } from "./MessagesProvider";
import { StoredDataGate } from "./StoredDataGate";

function AccountUpdater(): null {
  const { handleChange, documents } = useAccount();
  const messages = useMessages();
  const deletedReturnIds = useAccountState((state) => state.deletedReturnIds);
  useEffect(() => {
    for (const returnId of deletedReturnIds) {
      documents.removeReturn(returnId);
      removeReturnMessages(messages, returnId);
    }
  }, [deletedReturnIds, documents, messages]);
  useReturnChanges(undefined, handleChange);
  useUserRefresh(useAccountState((state) => getProfileVersion(Object.values(state.returnsById))));
  return null;
}

/** A filer's returns, documents and messages. Give it the user's id as its key, so that accounts share no state. */
export function AccountProvider({ user, children }: { user: User; children: ReactNode }): ReactElement {
  const environment = useEnvironment();
  const openData = useCallback(() => openAccount(environment, user.id), [environment, user.id]);
  return (
    <StoredDataGate
      context={AccountContext}
      openData={openData}
      eraseData={() => eraseAccountData(environment.services, user.id)}
      resetTextKey="storageReset.text"
    >
      <MessagesProvider user={user}>
        <AccountUpdater />
        <ReminderScheduler userId={user.id} />
        {children}
      </MessagesProvider>
    </StoredDataGate>
  );
}
