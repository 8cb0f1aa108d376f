import dayjs from "dayjs";
import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { RequestFallback } from "@/components/app/RequestFallback";
import { StatusBadge } from "@/components/returns/StatusBadge";
import {
  Avatar,
  Badge,
  Column,
  CountTiles,
  EmptyState,
  Footnote,
  PagedList,
  Row,
  RowFrame,
  ScreenFrame,
  SearchField,
  Text,
} from "@/components/ui";
import { getCasePath } from "@/lib/advisor/routes";
import type { QueueState } from "@/lib/api/advisorConsole";
import type { QueueEntry } from "@/lib/api/types";
import { countDaysUntil } from "@/lib/deadlines/dates";
import { useToday } from "@/lib/hooks/useDeadlines";
import { useQueue } from "@/lib/hooks/useQueue";
import { useText } from "@/lib/hooks/useText";
import { useUnreadCount } from "@/lib/hooks/useThreads";
import { formatDate } from "@/lib/i18n/format";
import { isLocked } from "@/lib/returns/status";

const QUEUE_STATES: QueueState[] = ["advisorTurn", "filerTurn", "readyToFile", "filed"];
const MAX_SEARCH_LENGTH = 100;
const URGENT_DAY_COUNT = 30;

interface QueueRowProps {
  entry: QueueEntry;
  state: QueueState;
}

function DueDate({ entry }: { entry: QueueEntry }): ReactElement | null {
  const { t, language } = useText();
  const remainingDayCount = countDaysUntil(entry.dueDate, useToday());
  if (isLocked(entry) && !entry.hasObjectionDueDate) return null;
  const [openKey, passedKey] = entry.hasObjectionDueDate
    ? ["queue.objectionDue", "queue.objectionOverdue"]
    : ["queue.due", "queue.overdue"];
  return (
    <Text variant="captionStrong" color={remainingDayCount <= URGENT_DAY_COUNT ? "error" : "textSecondary"}>
      {t(remainingDayCount < 0 ? passedKey : openKey, { date: formatDate(entry.dueDate, language, "shortDate") })}
    </Text>
  );
}

/** A filed return that is back in a working list shows why it is there, whatever its status. */
function EntryBadge({ entry, state }: QueueRowProps): ReactElement {
  const { t } = useText();
  if (state === "filed" || !isLocked(entry)) return <StatusBadge status={entry.status} />;
  return <Badge tone="accent" label={t(state === "advisorTurn" ? "queue.tasks.notice" : "queue.tasks.document")} />;
}

function QueueRow({ entry, state }: QueueRowProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const unreadCount = useUnreadCount(entry.id);
  const waitingDayCount = Math.max(0, dayjs().startOf("day").diff(dayjs(entry.queueStateSince).startOf("day"), "day"));
  return (
    <RowFrame onPress={() => router.push(getCasePath(entry.id))}>
      <Row isFlexible align="flex-start">
        <Avatar name={entry.filerName} icon="person-outline" />
        <Column isFlexible gap="xs">
          <Column>
            <Text variant="strong">{entry.filerName}</Text>
            <Text variant="caption" color="textSecondary">
              {[
                entry.year,
                t(`plans.${entry.planId}.name`),
                ...(state === "filed" ? [] : [t("queue.waiting", { count: waitingDayCount })]),
              ].join(" · ")}
            </Text>
            <DueDate entry={entry} />
            {unreadCount > 0 && (
              <Text variant="captionStrong" color="accentText">
                {t("messages.unreadCount", { count: unreadCount })}
              </Text>
            )}
          </Column>
          {(isLocked(entry) || entry.status === "rejected") && (
            <Row>
              <EntryBadge entry={entry} state={state} />
            </Row>
          )}
        </Column>
      </Row>
    </RowFrame>
  );
}

export function QueueScreen(): ReactElement {
  const { t } = useText();
  const [state, setState] = useState<QueueState>("advisorTurn");
  const [searchText, setSearchText] = useState("");
  const search = searchText.trim();
  const { entries, counts, errorCode, retry, loadMore } = useQueue(state, search);

  function renderEmptyState(): ReactElement {
    if (!entries) return <RequestFallback errorCode={errorCode} onRetry={retry} />;
    const key = search ? "queue.noMatch" : `queue.states.${state}`;
    return (
      <EmptyState
        illustration={search ? undefined : "check"}
        title={t(`${key}.emptyTitle`)}
        text={t(`${key}.emptyText`)}
      />
    );
  }

  const header = (
    <Column gap="md">
      <CountTiles
        label={t("tabs.queue")}
        options={QUEUE_STATES.map((value) => ({
          value,
          label: t(`queue.states.${value}.label`),
          count: counts?.[value],
        }))}
        value={state}
        onChange={setState}
      />
      <SearchField
        label={t("queue.search")}
        clearLabel={t("queue.clearSearch")}
        value={searchText}
        onChange={setSearchText}
        maxLength={MAX_SEARCH_LENGTH}
      />
    </Column>
  );
  return (
    <ScreenFrame title={t("tabs.queue")}>
      <PagedList
        items={entries ?? []}
        renderRow={(entry) => <QueueRow entry={entry} state={state} />}
        header={header}
        footer={
          entries?.length ? <Footnote text={t(state === "filed" ? "queue.filedOrder" : "queue.order")} /> : undefined
        }
        emptyState={renderEmptyState()}
        loadMore={loadMore}
      />
    </ScreenFrame>
  );
}
