import type { Client } from "@/lib/api/client";
import { ApiError } from "@/lib/api/errors";
import { fetchTaxReturn, saveAnswers } from "@/lib/api/taxReturns";
import { applyEdits, isEditApplied, type Edit } from "@/lib/interview/edits";
import { isWithinPath } from "@/lib/interview/paths";
import { isLocked } from "@/lib/returns/status";
import {
  dequeueEdits,
  rejectEdits,
  storeServerCopy,
  updateCachedReturn,
  type AccountStore,
} from "@/lib/store/accountStore";

/** An error on a collection (too many items) refuses the last item that was added to it. */
function findRefusedEdits(edits: Edit[], fieldErrors: ApiError["fieldErrors"]): Edit[] {
  const paths = Object.keys(fieldErrors).map((path) => path.replace(/^answers\./, ""));
  const refusedEdits = paths.flatMap((path) =>
    edits
      .filter((edit) =>
        edit.type === "set" ? isWithinPath(path, edit.path) : edit.type === "addItem" && isWithinPath(edit.path, path),
      )
      .slice(-1),
  );
  return [...new Set(refusedEdits)];
}

/**
 * Sends the edits that are pending now, or resolves one conflict that blocks them. Call it until none is pending.
 * It throws if the edits have to wait for a later attempt.
 */
export async function pushEdits(client: Client, store: AccountStore, id: string): Promise<void> {
  const { clientId, returnsById } = store.getState();
  const { serverCopy, pendingEdits } = returnsById[id];
  if (isLocked(serverCopy)) {
    const lostEdits = pendingEdits.filter((edit) => !isEditApplied(serverCopy.answers, edit));
    rejectEdits(store, id, lostEdits, "returnLocked");
    dequeueEdits(store, id, pendingEdits);
    return;
  }
  const { answers, orphanedEdits } = applyEdits(serverCopy.answers, pendingEdits);
  if (orphanedEdits.length > 0) {
    rejectEdits(store, id, orphanedEdits, "itemRemoved");
    return;
  }

  const { sequenceNumber } = pendingEdits[pendingEdits.length - 1];
  const lastEdit = sequenceNumber ? { clientId, sequenceNumber } : null;
  try {
    const savedCopy = await saveAnswers(client, id, { revision: serverCopy.revision, answers, lastEdit });
    storeServerCopy(store, savedCopy, pendingEdits);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === "staleRevision" || error.code === "returnLocked") {
      const currentCopy = await fetchTaxReturn(client, id);
      storeServerCopy(store, currentCopy);
      // currentCopy replaces serverCopy even if it is older, as after a restored backup.
      if (store.getState().returnsById[id]?.serverCopy === serverCopy)
        updateCachedReturn(store, id, () => ({ serverCopy: currentCopy }));
      return;
    }
    const refusedEdits = findRefusedEdits(pendingEdits, error.fieldErrors);
    if (refusedEdits.length === 0) throw error;
    rejectEdits(store, id, refusedEdits, "invalidValue");
  }
}
