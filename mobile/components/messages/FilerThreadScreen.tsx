import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useReturnView } from "@/lib/hooks/useAccount";
import { useUser } from "@/lib/hooks/useMessages";
import { useThread } from "@/lib/hooks/useThreads";
import { SUPPORT_THREAD_ALIAS } from "@/lib/messages/routes";
import { describeAnswerPath } from "@/lib/returns/descriptions";
import { getReturnPath } from "@/lib/returns/routes";

import { ReturnLink } from "./ReturnLink";
import { ThreadScreen } from "./ThreadScreen";

export function FilerThreadScreen(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const user = useUser();
  const { id, returnId = "" } = useLocalSearchParams<{ id: string; returnId?: string }>();
  const threadId = id === SUPPORT_THREAD_ALIAS ? user.id : id;
  const advisedView = useReturnView(threadId);
  const subjectView = useReturnView(returnId);
  const notePath = getReturnPath(threadId, "advisor");

  return (
    <ThreadScreen
      threadId={threadId}
      openThread={useThread(threadId)}
      subject={subjectView && { id: subjectView.id, year: subjectView.year }}
      onRemoveSubject={() => router.setParams({ returnId: "" })}
      links={
        advisedView?.serverCopy.advisorReview && <ReturnLink label={t("messages.openAdvisorPage")} path={notePath} />
      }
      notePath={notePath}
      describeAnswer={(path) => advisedView && describeAnswerPath(path, advisedView, t)}
    />
  );
}
