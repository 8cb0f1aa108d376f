import type { ReactElement } from "react";

import { Badge, Column, DateTile, List, RowFooter, RowFrame, Text } from "@/components/ui";
import { createCalendarEvent, describeRemainingTime } from "@/lib/deadlines/descriptions";
import {
  findCalendarDeadline,
  getOwnDeadline,
  isLate,
  type FilingKind,
  type OwnDeadline,
  type YearSchedule,
} from "@/lib/deadlines/schedule";
import { useText } from "@/lib/hooks/useText";

import { CalendarButton } from "./CalendarButton";

const FILING_KINDS: FilingKind[] = ["selfFiled", "advised", "voluntary"];

export interface ScheduleProps {
  schedule: YearSchedule;
  today: string;
}

function DateRow({
  schedule,
  today,
  kind,
  dueDate,
}: ScheduleProps & Pick<OwnDeadline, "kind" | "dueDate">): ReactElement {
  const { t } = useText();
  const { duty, ownKind } = schedule;
  const hasPassed = dueDate < today;
  const isOwn = kind === "objection" ? !hasPassed : kind === ownKind && (duty === "compulsory" || duty === "voluntary");
  const isPossible = duty === "unknown" && (kind === ownKind || kind === "voluntary");
  const isOverdue = isOwn && isLate(schedule, today);

  function describeState(): string {
    if (duty === "filed" && kind !== "objection") return t("deadlines.settled");
    if (duty === (kind === "voluntary" ? "compulsory" : "voluntary")) return t("deadlines.notApplicable");
    return hasPassed && !isOverdue ? t("deadlines.passed") : describeRemainingTime(dueDate, today, t);
  }

  return (
    <RowFrame isCompact>
      <DateTile date={dueDate} isSelected={isOwn} />
      <Column isFlexible gap="xs" align="flex-start">
        <Column>
          <Text variant="strong">{t(`deadlines.kinds.${kind}.name`)}</Text>
          <Text variant="caption" color={isOverdue ? "error" : "textSecondary"}>
            {describeState()}
          </Text>
        </Column>
        {isOwn && <Badge tone={isOverdue ? "error" : "accent"} label={t("deadlines.own")} />}
        {isPossible && (
          <Badge tone="info" label={t(kind === "voluntary" ? "deadlines.ifVoluntary" : "deadlines.ifCompulsory")} />
        )}
      </Column>
    </RowFrame>
  );
}

export function YearDates({ schedule, today }: ScheduleProps): ReactElement {
  const { t } = useText();
  const ownDeadline = getOwnDeadline(schedule);
  const calendarDeadline = findCalendarDeadline(schedule, today);
  const dates = [
    ...FILING_KINDS.map((kind) => ({ kind, dueDate: schedule.dueDates[kind] })),
    ...(ownDeadline?.kind === "objection" ? [ownDeadline] : []),
  ];
  return (
    <List>
      {dates.map(({ kind, dueDate }) => (
        <Column key={kind}>
          <DateRow schedule={schedule} today={today} kind={kind} dueDate={dueDate} />
          {calendarDeadline?.kind === kind && (
            <RowFooter>
              <CalendarButton {...createCalendarEvent(calendarDeadline, t)} />
            </RowFooter>
          )}
        </Column>
      ))}
    </List>
  );
}
