import { useCallback, useRef, useState, type ReactElement, type ReactNode } from "react";

import { saveMailLanguage } from "@/lib/api/accounts";
import type { User } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { MessagesContext } from "@/lib/hooks/useMessages";
import { useRequest } from "@/lib/hooks/useRequest";
import { useText } from "@/lib/hooks/useText";
import { eraseMessageData, openMessages } from "@/lib/sync/openMessages";

import { StoredDataGate } from "./StoredDataGate";

/** The threads, the outbox and the socket. Give it the user's id as its key, so that accounts share no state. */
export function MessagesProvider({ user, children }: { user: User; children: ReactNode }): ReactElement {
  const environment = useEnvironment();
  const { language } = useText();
  // A changed profile or address must not reopen the stores.
  const [initialUser] = useState(user);
  const openData = useCallback(() => openMessages(environment, initialUser), [environment, initialUser]);
  const savedLanguageRef = useRef<string>(undefined);
  useRequest(
    useCallback(async () => {
      if (savedLanguageRef.current === language) return;
      savedLanguageRef.current = undefined;
      await saveMailLanguage(environment.client, language);
      savedLanguageRef.current = language;
    }, [environment, language]),
  );
  return (
    <StoredDataGate
      context={MessagesContext}
      openData={openData}
      eraseData={() => eraseMessageData(environment.services, user.id)}
      resetTextKey="messages.storageReset"
    >
      {children}
    </StoredDataGate>
  );
}
