import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";

import { AccountDataFallback } from "@/components/app/AccountDataFallback";
import { UpdateNotice } from "@/components/app/UpdateNotice";
import { Column, Footnote, HeroHeading, Screen, SegmentedControl, Text } from "@/components/ui";
import { describeDeadline, describeUrgency } from "@/lib/deadlines/descriptions";
import { findMostUrgentDeadline, type OwnDeadline } from "@/lib/deadlines/schedule";
import { useReturnViews } from "@/lib/hooks/useAccount";
import { useSchedules, useToday } from "@/lib/hooks/useDeadlines";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";

import { DutyNotice } from "./DutyNotice";
import { LateCosts } from "./LateCosts";
import { ReminderSetting } from "./ReminderSetting";
import { YearDates } from "./YearDates";

function DeadlineHero({ deadline, today }: { deadline: OwnDeadline | undefined; today: string }): ReactElement {
  const { t, language } = useText();
  if (!deadline) return <HeroHeading label={t("deadlines.noneLabel")} title={t("deadlines.noneTitle")} />;
  return (
    <Column gap="xs">
      <HeroHeading
        label={describeDeadline(deadline, today, t)}
        title={formatDate(deadline.dueDate, language)}
        isNegative={deadline.dueDate < today}
      />
      <Text color="onHeaderSecondary">{describeUrgency(deadline, today, t)}</Text>
    </Column>
  );
}

export function DeadlinesScreen(): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const params = useLocalSearchParams<{ year?: string }>();
  const schedules = useSchedules(useReturnViews());
  const today = useToday();
  if (schedules.length === 0) {
    return (
      <Screen title={t("deadlines.tab")}>
        <AccountDataFallback />
      </Screen>
    );
  }

  const urgentDeadline = findMostUrgentDeadline(schedules, today);
  const shownYear = params.year ? Number(params.year) : urgentDeadline?.year;
  const schedule = schedules.find(({ year }) => year === shownYear) ?? schedules[0];
  return (
    <Screen title={t("deadlines.tab")} hero={<DeadlineHero deadline={urgentDeadline} today={today} />}>
      <UpdateNotice />
      <SegmentedControl
        label={t("eligibility.year")}
        options={schedules.map(({ year }) => ({ value: year, label: String(year) })).reverse()}
        value={schedule.year}
        onChange={(year) => router.setParams({ year })}
      />
      <YearDates key={schedule.year} schedule={schedule} today={today} />
      <DutyNotice schedule={schedule} today={today} />
      <LateCosts schedule={schedule} today={today} />
      <ReminderSetting />
      <Footnote text={t("deadlines.footnote")} />
    </Screen>
  );
}
