import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Column, DateTile, Footnote, Icon, List, RowFrame, Text } from "@/components/ui";
import { describeDeadline, describeUrgency } from "@/lib/deadlines/descriptions";
import { getDeadlinesPath } from "@/lib/deadlines/routes";
import { findMostUrgentDeadline, type YearSchedule } from "@/lib/deadlines/schedule";
import { useToday } from "@/lib/hooks/useDeadlines";
import { useText } from "@/lib/hooks/useText";

interface DeadlineProps {
  schedules: YearSchedule[];
}

export function DeadlineCard({ schedules }: DeadlineProps): ReactElement | null {
  const { t } = useText();
  const router = useRouter();
  const today = useToday();
  const deadline = findMostUrgentDeadline(schedules, today);
  if (!deadline) return null;

  return (
    <List isMarked>
      <RowFrame isCompact onPress={() => router.navigate(getDeadlinesPath(deadline.year))}>
        <DateTile date={deadline.dueDate} />
        <Column isFlexible>
          <Text variant="strong">{describeDeadline(deadline, today, t)}</Text>
          <Text variant="caption" color={deadline.dueDate < today ? "error" : "textSecondary"}>
            {describeUrgency(deadline, today, t)}
          </Text>
        </Column>
        <Icon name="chevron-forward" color="textSecondary" />
      </RowFrame>
    </List>
  );
}

/** Names the oldest year that may still be filed voluntarily. */
export function VoluntaryDeadlineNote({ schedules }: DeadlineProps): ReactElement | null {
  const { t } = useText();
  const today = useToday();
  const schedule = schedules.filter(({ duty, dueDates }) => duty === "unknown" && dueDates.voluntary >= today).at(-1);
  if (!schedule) return null;
  return (
    <Footnote text={t("deadlines.voluntaryNote", { year: schedule.year, dueDate: schedule.dueDates.voluntary })} />
  );
}
