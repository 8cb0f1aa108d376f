import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState, Footnote, ScreenFrame } from "@/components/ui";
import { useUser } from "@/lib/hooks/useMessages";

import { ThreadList } from "./ThreadList";

/** Only an advisor's list can be empty, because a filer always has the thread with support. */
export function ThreadListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenFrame title={t("messages.title")}>
      <ThreadList
        name="own"
        emptyState={
          <EmptyState
            illustration="message"
            title={t("messages.noThreads.title")}
            text={t("messages.noThreads.text")}
          />
        }
        footer={useUser().role === "filer" ? <Footnote text={t("messages.listNote")} /> : undefined}
      />
    </ScreenFrame>
  );
}
