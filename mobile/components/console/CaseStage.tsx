import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Callout, TextButton } from "@/components/ui";
import { getClientName } from "@/lib/advisor/descriptions";
import { getNoticeRequestPath } from "@/lib/advisor/routes";
import type { AdvisorStage } from "@/lib/advisor/stages";
import { useAdvisorCase } from "@/lib/hooks/useStaffCase";

const OWN_STAGES: AdvisorStage[] = ["review", "readyToFile", "rejected", "noticeCheck", "objection"];
const NOTICE_STAGES: AdvisorStage[] = ["noticeCheck", "objection"];

/** Whose turn it is, and what the advisor can do. */
export function CaseStage({ stage }: { stage: AdvisorStage }): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { view } = useAdvisorCase();
  const isOwnTurn = OWN_STAGES.includes(stage);
  const values = { name: getClientName(view, t), amountCents: Math.abs(view.serverCopy.balanceCents) };
  return (
    <Callout
      tone={isOwnTurn ? "accent" : "info"}
      icon={isOwnTurn ? "hand-right-outline" : stage === "assessed" ? "checkmark-circle-outline" : "time-outline"}
      title={t(`case.stages.${stage}.title`)}
      text={t(`case.stages.${stage}.text`, values)}
    >
      {NOTICE_STAGES.includes(stage) && (
        <TextButton
          isSmall
          icon="document-attach-outline"
          label={t("case.requestNotice")}
          onPress={() => router.push(getNoticeRequestPath(view.id))}
        />
      )}
    </Callout>
  );
}
