import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { List, ListRow } from "@/components/ui";
import { getAdvisorStage } from "@/lib/advisor/stages";
import { getReturnPath } from "@/lib/returns/routes";

export function AdvisorLink({ view: { id, serverCopy } }: ReturnScreenProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const review = serverCopy.advisorReview;
  if (!review) return null;
  return (
    <List>
      <ListRow
        icon="ribbon-outline"
        title={review.advisorName ?? t("advisor.title")}
        description={t(`advisor.stages.${getAdvisorStage(serverCopy)}.title`)}
        onPress={() => router.push(getReturnPath(id, "advisor"))}
      />
    </List>
  );
}
