import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Footnote, ScreenFrame, SegmentedControl } from "@/components/ui";
import type { SupportState } from "@/lib/api/types";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import { useThreadState } from "@/lib/hooks/useMessages";
import { SUPPORT_STATES } from "@/lib/messages/descriptions";

import { ThreadList } from "./ThreadList";

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const [state, setState] = useState<SupportState>("open");
  const isNarrow = useIsNarrow();
  const counts = useThreadState(({ inboxCounts }) => inboxCounts);
  const options = SUPPORT_STATES.map((value) => {
    const label = t(`inbox.states.${value}.label`);
    const isCounted = value === "open" || (value === "waiting" && !isNarrow);
    return { value, label: isCounted && counts?.[value] ? `${label} (${counts[value]})` : label };
  });

  return (
    <ScreenFrame title={t("inbox.title")}>
      <ThreadList
        name={state}
        header={<SegmentedControl label={t("inbox.state")} options={options} value={state} onChange={setState} />}
        footer={<Footnote text={t(`inbox.states.${state}.note`)} />}
        emptyState={
          <EmptyState
            illustration={state === "open" ? "check" : "message"}
            title={t(`inbox.states.${state}.emptyTitle`)}
            text={t(`inbox.states.${state}.emptyText`)}
          />
        }
      />
    </ScreenFrame>
  );
}
