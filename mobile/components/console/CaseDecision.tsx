import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { OnlineButton } from "@/components/returns/OnlineButton";
import { Button, Sheet } from "@/components/ui";
import type { AdvisorStage } from "@/lib/advisor/stages";
import { approveReturn, confirmNotice, fileReturn } from "@/lib/api/advisorConsole";
import type { TaxReturn } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useAdvisorCase, useCaseAction } from "@/lib/hooks/useStaffCase";

export const DECISION_STAGES: AdvisorStage[] = ["review", "readyToFile", "noticeCheck"];

/** The advisor's one next step. It applies to the return as it was when the sheet opened, or the server refuses it. */
export function CaseDecision({ stage }: { stage: AdvisorStage }): ReactElement {
  const { t } = useTranslation();
  const { services } = useEnvironment();
  const opened = useAdvisorCase();
  const [shownReturn, setShownReturn] = useState<TaxReturn | null>(null);
  const decision = useCaseAction(
    opened,
    (client, { id, filingHash, assessedRefundCents }: TaxReturn) => {
      if (stage === "noticeCheck") return confirmNotice(client, id, assessedRefundCents ?? 0);
      return (stage === "review" ? approveReturn : fileReturn)(client, id, filingHash);
    },
    () => services.triggerHaptic("success"),
  );

  function confirmDecision(): void {
    setShownReturn(null);
    if (shownReturn) void decision.run(shownReturn);
  }

  const key = `case.decisions.${stage}`;
  return (
    <>
      <OnlineButton
        label={t(`${key}.label`)}
        action={decision}
        onPress={() => setShownReturn(opened.current.taxReturn)}
      />
      <Sheet
        isVisible={!!shownReturn}
        title={t(`${key}.title`)}
        text={t(`${key}.text`)}
        onClose={() => setShownReturn(null)}
      >
        <Button label={t(`${key}.confirm`)} onPress={confirmDecision} />
        <Button variant="secondary" label={t("common.cancel")} onPress={() => setShownReturn(null)} />
      </Sheet>
    </>
  );
}
