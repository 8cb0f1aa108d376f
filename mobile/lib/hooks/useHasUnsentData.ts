import { hasPendingEdits, hasUnsentDocuments } from "@/lib/sync/deletions";

import { useAccountState } from "./useAccount";
import { useDocumentState } from "./useDocuments";
import { useOutboxState } from "./useMessages";

/** Whether answers, documents or messages exist only on this device. */
export function useHasUnsentData(): boolean {
  const hasEdits = useAccountState(hasPendingEdits);
  const hasDocuments = useDocumentState(hasUnsentDocuments);
  const hasMessages = useOutboxState(({ messages }) => messages.length > 0);
  return hasEdits || hasDocuments || hasMessages;
}
