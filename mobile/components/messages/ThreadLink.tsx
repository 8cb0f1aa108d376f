import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListRow } from "@/components/ui";
import { useUser } from "@/lib/hooks/useMessages";
import { useUnreadCount } from "@/lib/hooks/useThreads";
import { getThreadPath } from "@/lib/messages/routes";

/** A list row that leads from a return to a thread, and names the unread messages in it. */
export function ThreadLink({ threadId, title }: { threadId: string; title: string }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { role } = useUser();
  const count = useUnreadCount(threadId);
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={title}
      description={count > 0 ? t("messages.unreadCount", { count }) : undefined}
      descriptionColor="accentText"
      onPress={() => router.push(getThreadPath(threadId, role))}
    />
  );
}
