import type { ReactElement } from "react";

import { Column, List, Row, RowFrame, Section, Text } from "@/components/ui";
import {
  calculateInterest,
  calculateMonthlyInterest,
  calculateSurcharge,
  calculateUnpaidIncomeTax,
  countLateMonths,
  getInterestStartDate,
  INTEREST_RATE_CHANGE_DATE,
} from "@/lib/deadlines/lateCosts";
import * as law from "@/lib/generated/statutoryValues";
import { useText } from "@/lib/hooks/useText";
import { formatShortMoney } from "@/lib/i18n/format";

import type { ScheduleProps } from "./YearDates";

interface CostRowProps {
  title: string;
  figure: string | undefined;
  /** Those that are false are left out. */
  sentences: (string | false)[];
}

function CostRow({ title, figure, sentences }: CostRowProps): ReactElement {
  return (
    <RowFrame>
      <Column isFlexible gap="xs">
        <Row justify="space-between" isWrapping>
          <Text variant="strong">{title}</Text>
          {!!figure && <Text variant="header">{figure}</Text>}
        </Row>
        <Text variant="caption" color="textSecondary">
          {sentences.filter(Boolean).join(" ")}
        </Text>
      </Column>
    </RowFrame>
  );
}

interface CostProps extends ScheduleProps {
  /** Undefined if the user's own figures cannot be given. */
  unpaidCents: number | undefined;
}

function SurchargeRow({ schedule: { dueDates, ownKind }, today, unpaidCents }: CostProps): ReactElement {
  const { t } = useText();
  const monthCount = countLateMonths(dueDates[ownKind], today);
  const isKnown = unpaidCents !== undefined;
  const cents = isKnown ? calculateSurcharge(unpaidCents, Math.max(1, monthCount)) : undefined;
  const rule = {
    basisPoints: law.LATE_SURCHARGE_BASIS_POINTS,
    minimumCents: law.LATE_SURCHARGE_MONTH_MINIMUM_CENTS,
    maximumCents: law.LATE_SURCHARGE_MAXIMUM_CENTS,
  };
  const discretionKey = dueDates.advised < today ? "lateCosts.mandatory" : "lateCosts.mandatoryLater";
  return (
    <CostRow
      title={t("lateCosts.surcharge")}
      figure={isKnown ? t(monthCount > 0 ? "lateCosts.soFar" : "lateCosts.firstMonth", { cents }) : undefined}
      sentences={[
        isKnown && monthCount > 0 && t("lateCosts.lateMonths", { count: monthCount }),
        t("lateCosts.surchargeRule", rule),
        unpaidCents === 0 ? t("lateCosts.discretionary") : t(discretionKey, { dueDate: dueDates.advised }),
      ]}
    />
  );
}

function InterestRow({ schedule: { year }, today, unpaidCents }: CostProps): ReactElement {
  const { t } = useText();
  const startDate = getInterestStartDate(year);
  const accruedCents = calculateInterest(unpaidCents ?? 0, year, today);
  const monthlyCents = calculateMonthlyInterest(unpaidCents ?? 0);

  function getFigure(): string | undefined {
    if (unpaidCents === undefined) return undefined;
    if (accruedCents > 0) return t("lateCosts.soFar", { cents: accruedCents });
    return monthlyCents > 0 ? t("lateCosts.perMonth", { cents: monthlyCents }) : t("lateCosts.none");
  }

  return (
    <CostRow
      title={t("lateCosts.interest")}
      figure={getFigure()}
      sentences={[
        t("lateCosts.interestRule", { startDate, basisPoints: law.INTEREST_BASIS_POINTS }),
        startDate < INTEREST_RATE_CHANGE_DATE &&
          t("lateCosts.earlierRate", { basisPoints: law.INTEREST_BASIS_POINTS_UNTIL_2026 }),
      ]}
    />
  );
}

export function LateCosts({ schedule, today }: ScheduleProps): ReactElement | null {
  const { t, language } = useText();
  const { duty, view } = schedule;
  if (duty === "filed") return null;

  if (duty === "voluntary") {
    const refundCents = view?.estimate?.resultCents ?? 0;
    return (
      <Section title={t("lateCosts.title")}>
        <List>
          <CostRow
            title={t(refundCents > 0 ? "lateCosts.lostRefund" : "lateCosts.noSurcharge")}
            figure={refundCents > 0 ? formatShortMoney(refundCents, language) : undefined}
            sentences={[t("lateCosts.voluntaryRule")]}
          />
        </List>
      </Section>
    );
  }

  const unpaidCents = view && duty === "compulsory" ? calculateUnpaidIncomeTax(view) : undefined;
  return (
    <Section title={t(duty === "compulsory" ? "lateCosts.title" : "lateCosts.conditionalTitle")}>
      <List>
        <SurchargeRow schedule={schedule} today={today} unpaidCents={unpaidCents} />
        <InterestRow schedule={schedule} today={today} unpaidCents={unpaidCents} />
      </List>
      {unpaidCents !== undefined && (
        <Text variant="caption" color="textSecondary">
          {unpaidCents > 0 ? t("lateCosts.basis", { unpaidCents }) : t("lateCosts.nothingUnpaid")}
        </Text>
      )}
    </Section>
  );
}
