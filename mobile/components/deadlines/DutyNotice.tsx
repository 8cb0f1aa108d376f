import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { ReasonList } from "@/components/advice/ReasonList";
import { Callout, Text, TextButton } from "@/components/ui";
import { isLate } from "@/lib/deadlines/schedule";
import { useText } from "@/lib/hooks/useText";
import { getContinuationPath } from "@/lib/returns/routes";
import { isOverdue } from "@/lib/returns/status";

import type { ScheduleProps } from "./YearDates";

/** Why a year's date is the user's, and a link to the return. */
export function DutyNotice({ schedule, today }: ScheduleProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { year, view, duty, dueDates, ownKind } = schedule;

  if (!view) {
    return (
      <Callout tone="info" title={t("deadlines.duty.unknownTitle", { year })} text={t("deadlines.duty.notStarted")}>
        <TextButton
          icon="add"
          label={t("deadlines.startReturn", { year })}
          onPress={() => router.push(`/eligibility?year=${year}`)}
        />
      </Callout>
    );
  }

  const { serverCopy } = view;
  const returnLink = (
    <TextButton
      icon="arrow-forward"
      label={t("deadlines.openReturn", { year })}
      onPress={() => router.push(getContinuationPath(view))}
    />
  );
  if (duty === "compulsory") {
    const adviceKey = dueDates.advised < today ? "advisorCanFile" : "advisorExtends";
    return (
      <Callout tone={isLate(schedule, today) ? "error" : "info"} title={t("deadlines.duty.compulsoryTitle", { year })}>
        <ReasonList texts={serverCopy.filingDutyReasons.map((reason) => t(`filingDuty.reasons.${reason}`))} />
        <Text variant="caption" color="textSecondary">
          {isOverdue(serverCopy)
            ? t(`deadlines.duty.${adviceKey}`, { dueDate: dueDates.advised, feeCents: serverCopy.minAdvisorFeeCents })
            : t(`deadlines.duty.${ownKind}`)}
        </Text>
        {returnLink}
      </Callout>
    );
  }

  const isWaitingForSync = duty === "unknown" && view.missingFields.length === 0 && view.pendingEdits.length > 0;
  const isBeingSent = serverCopy.status === "submitting";
  const name = isBeingSent ? "sending" : duty;
  return (
    <Callout
      tone={duty === "unknown" || isBeingSent ? "info" : "success"}
      title={t(`deadlines.duty.${name}Title`, { year })}
      text={t(isWaitingForSync ? "filingDuty.pendingText" : `deadlines.duty.${name}Text`)}
    >
      {returnLink}
    </Callout>
  );
}
