import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { getDraftKey, LETTER_KINDS, type LetterDraft, type LetterSubject } from "@/lib/notice/letterDraft";
import { isFiled, listNoticeRoles, type NoticeRole } from "@/lib/notice/notices";
import type { ReturnView } from "@/lib/returns/view";

import { useAccount, useAccountState } from "./useAccount";
import { useDebouncedValue } from "./useDebouncedValue";

const DRAFT_SAVE_DELAY_MS = 500;

/** The role that the route names. Undefined if the return has no such notice, or the route leaves the spouse open. */
export function useNoticeRole({ serverCopy }: ReturnView): NoticeRole | undefined {
  const { role = null } = useLocalSearchParams<{ role?: string }>();
  return listNoticeRoles(serverCopy).find((candidate) => candidate === role);
}

/** The letter that the route names, if the return can have it. */
export function useLetterSubject(view: ReturnView): LetterSubject | undefined {
  const parameters = useLocalSearchParams<{ kind: string }>();
  const role = useNoticeRole(view);
  const kind = LETTER_KINDS.find((candidate) => candidate === parameters.kind);
  return kind && role !== undefined && isFiled(view.serverCopy) ? { returnId: view.id, kind, role } : undefined;
}

export function useStoredDraft(subject: LetterSubject): LetterDraft | undefined {
  return useAccountState((state) => state.letterDraftsByKey[getDraftKey(subject)]);
}

/** Stores draft after a pause in typing, and when the screen closes. Returns the function that stores it at once. */
export function useDraftStorage(subject: LetterSubject, draft: LetterDraft): (draft: LetterDraft) => void {
  const { store } = useAccount();

  function storeDraft(newDraft: LetterDraft): void {
    store.setState(({ letterDraftsByKey }) => ({
      letterDraftsByKey: { ...letterDraftsByKey, [getDraftKey(subject)]: newDraft },
    }));
  }

  const storeCurrentDraft = useEffectEvent(() => storeDraft(draft));
  const settledDraft = useDebouncedValue(draft, DRAFT_SAVE_DELAY_MS);
  // The clean-up runs both when settledDraft changes and on unmount.
  useEffect(() => () => storeCurrentDraft(), [settledDraft]);
  return storeDraft;
}
