import { useState, type ReactElement } from "react";

import { OnlineButton } from "@/components/returns/OnlineButton";
import { ConfirmationSheet } from "@/components/ui";
import { describeResult, getClientName } from "@/lib/advisor/descriptions";
import type { AdvisorStage } from "@/lib/advisor/stages";
import { approveReturn, confirmNotice, fileReturn } from "@/lib/api/advisorConsole";
import type { TaxReturn } from "@/lib/api/types";
import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useAdvisorCase, useCaseAction } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import type { ReturnView } from "@/lib/returns/view";

export const DECISION_STAGES: AdvisorStage[] = ["review", "readyToFile", "noticeCheck"];

/** The advisor's one next step. It applies to the return as it was when the sheet opened, or the server refuses it. */
export function CaseDecision({ stage }: { stage: AdvisorStage }): ReactElement {
  const { t, language } = useText();
  const { services } = useEnvironment();
  const opened = useAdvisorCase();
  const [shownView, setShownView] = useState<ReturnView | null>(null);
  const decision = useCaseAction(
    opened,
    (client, { id, filingHash, assessedRefundCents }: TaxReturn) => {
      if (stage === "noticeCheck") return confirmNotice(client, id, assessedRefundCents ?? 0);
      return (stage === "review" ? approveReturn : fileReturn)(client, id, filingHash);
    },
    () => services.triggerHaptic("success"),
  );

  function confirmDecision(): void {
    setShownView(null);
    if (shownView) void decision.run(shownView.serverCopy);
  }

  const key = `case.decisions.${stage}`;
  const result = describeResult(shownView ?? opened.view, language, t);
  const values = { name: getClientName(opened.view, t), result: result && `${result.label}: ${result.amountText}` };
  return (
    <>
      <OnlineButton label={t(`${key}.label`)} action={decision} onPress={() => setShownView(opened.view)} />
      <ConfirmationSheet
        isVisible={!!shownView}
        title={t(`${key}.title`)}
        text={t(`${key}.text`, values)}
        confirmLabel={t(`${key}.confirm`)}
        confirmVariant="primary"
        onConfirm={confirmDecision}
        onClose={() => setShownView(null)}
      />
    </>
  );
}
