import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { fetchQueue, type QueueState } from "@/lib/api/advisorConsole";
import type { Client } from "@/lib/api/client";
import type { QueueEntry, QueuePage } from "@/lib/api/types";

import { useEnvironment } from "./useEnvironment";
import { useReturnChanges } from "./useLiveUpdates";
import { useRequest } from "./useRequest";

interface Queue {
  /** Undefined until the first page of this state has arrived. */
  entries?: QueueEntry[];
  counts?: QueuePage["countsByState"];
  errorCode?: string;
  retry: () => void;
  loadMore?: () => Promise<void>;
}

async function fetchPages(client: Client, state: QueueState, search: string, pageCount: number): Promise<QueuePage[]> {
  const pages = [await fetchQueue(client, state, search, 0)];
  for (
    let offset = pages[0].nextOffset;
    offset !== null && pages.length < pageCount;
    offset = pages.at(-1)!.nextOffset
  ) {
    pages.push(await fetchQueue(client, state, search, offset));
  }
  return pages;
}

/** A change can move a return between pages, so all shown pages are loaded again. */
export function useQueue(state: QueueState, search: string): Queue {
  const { client } = useEnvironment();
  const listKey = `${state} ${search}`;
  const [extent, setExtent] = useState({ listKey, pageCount: 1 });
  const pageCount = extent.listKey === listKey ? extent.pageCount : 1;
  const { result, errorCode, retry, reload } = useRequest(
    useCallback(
      async () => ({ state, pages: await fetchPages(client, state, search, pageCount) }),
      [client, state, search, pageCount],
    ),
  );
  useReturnChanges(undefined, reload);
  useFocusEffect(reload);

  const pages = result?.state === state ? result.pages : undefined;
  const entriesById = new Map(pages?.flatMap(({ entries }) => entries.map((entry) => [entry.id, entry])));
  return {
    entries: pages && [...entriesById.values()],
    counts: result?.pages[0].countsByState,
    errorCode,
    retry,
    loadMore: pages?.at(-1)?.nextOffset ? async () => setExtent({ listKey, pageCount: pages.length + 1 }) : undefined,
  };
}
