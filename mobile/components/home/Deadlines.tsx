import dayjs from "dayjs";
import type { ReactElement } from "react";

import { Card, Column, Footnote, Row, Text } from "@/components/ui";
import type { Deadline, TaxReturn } from "@/lib/api/types";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { countDaysUntil, findNextDeadline } from "@/lib/returns/deadlines";

interface DeadlineProps {
  deadlines: Deadline[];
  taxReturns: TaxReturn[];
}

export function DeadlineCard({ deadlines, taxReturns }: DeadlineProps): ReactElement | null {
  const { t, language } = useText();
  const advisedYears = taxReturns.filter(({ advisorReview }) => advisorReview).map(({ year }) => year);
  const ownDeadlines = deadlines.filter(
    ({ year, kind }) => kind === (advisedYears.includes(year) ? "advised" : "selfFiled"),
  );
  const deadline = findNextDeadline(ownDeadlines, taxReturns, dayjs());
  if (!deadline) return null;

  const isCompulsory = taxReturns.some(
    ({ year, filingDutyReasons }) => year === deadline.year && filingDutyReasons.length > 0,
  );
  const remainingTime = t("deadlines.remaining", { count: countDaysUntil(deadline.dueDate, dayjs()) });
  return (
    <Card isMarked>
      <Row gap="lg">
        <Column align="center">
          <Text variant="figure">{formatDate(deadline.dueDate, language, "day")}</Text>
          <Text variant="label" color="textSecondary">
            {formatDate(deadline.dueDate, language, "month")}
          </Text>
        </Column>
        <Column isFlexible>
          <Text variant="strong">{t("deadlines.title", { year: deadline.year })}</Text>
          <Text variant="caption" color="textSecondary">
            {t(isCompulsory ? "deadlines.compulsory" : "deadlines.conditional", { remainingTime })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function VoluntaryDeadlineNote({ deadlines, taxReturns }: DeadlineProps): ReactElement | null {
  const { t } = useText();
  const compulsoryYears = taxReturns.filter((r) => r.filingDutyReasons.length > 0).map((r) => r.year);
  const voluntaryDeadlines = deadlines.filter(
    ({ year, kind }) => kind === "voluntary" && !compulsoryYears.includes(year),
  );
  const deadline = findNextDeadline(voluntaryDeadlines, taxReturns, dayjs());
  return deadline ? <Footnote text={t("deadlines.voluntary", { ...deadline })} /> : null;
}
