import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout } from "@/components/ui";
import { isLate } from "@/lib/deadlines/schedule";
import { useSchedules, useToday } from "@/lib/hooks/useDeadlines";
import { useText } from "@/lib/hooks/useText";
import type { Step } from "@/lib/interview/types";
import { isFilingNeedless } from "@/lib/returns/status";

import { ReasonList } from "./ReasonList";

/** Whether the user must file, why, and by when. The server decides it, so offline it is as of the last sync. */
export function FilingDutyNotice({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const today = useToday();
  const reasons = view.serverCopy.filingDutyReasons;
  const schedule = useSchedules([view]).find(({ year }) => year === view.year);
  if (!schedule || schedule.duty === "filed") return null;

  const { duty, dueDates, ownKind } = schedule;
  const dueDate = dueDates[ownKind];
  if (duty === "voluntary") {
    const text = t("filingDuty.voluntaryText", { dueDate });
    return <Callout tone="success" icon="calendar-outline" title={t("filingDuty.voluntaryTitle")} text={text} />;
  }
  if (duty === "unknown" && view.pendingEdits.length > 0) {
    return <Callout tone="info" icon="calendar-outline" text={t("filingDuty.pendingText")} />;
  }
  if (duty === "unknown") {
    const text = t("deadlines.duty.openText", { dueDate, voluntaryDate: dueDates.voluntary });
    return <Callout tone="info" icon="calendar-outline" title={t("filingDuty.openTitle")} text={text} />;
  }
  const hasPassed = isLate(schedule, today);
  return (
    <Callout
      tone={hasPassed ? "error" : "info"}
      icon="calendar-outline"
      title={t(hasPassed ? "filingDuty.lateTitle" : "filingDuty.compulsoryTitle", { dueDate })}
    >
      <ReasonList texts={reasons.map((reason) => t(`filingDuty.reasons.${reason}`))} />
    </Callout>
  );
}

/** The filing duty is as of the last sync, so a pending edit hides this, unless it was typed on the shown step. */
export function NeedlessFilingNotice({ view, step }: ReturnScreenProps & { step?: Step }): ReactElement | null {
  const { t } = useText();
  const isCurrent = view.pendingEdits.every((edit) => step?.visibleFields.some(({ path }) => path === edit.path));
  if (!isCurrent || !isFilingNeedless(view.serverCopy)) return null;
  return (
    <Callout tone="accent" icon="bulb-outline" title={t("plans.needNotFileTitle")} text={t("plans.needNotFileText")} />
  );
}
