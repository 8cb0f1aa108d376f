import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { getCasePath } from "@/lib/advisor/routes";
import { useThread } from "@/lib/hooks/useThreads";

import { ReturnLink } from "./ReturnLink";
import { ThreadScreen } from "./ThreadScreen";

export function AdvisorThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const casePath = getCasePath(id);
  return (
    <ThreadScreen
      threadId={id}
      openThread={useThread(id)}
      links={<ReturnLink label={t("messages.openCase")} path={casePath} />}
      notePath={casePath}
    />
  );
}
