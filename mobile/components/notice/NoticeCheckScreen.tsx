import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { CalendarButton } from "@/components/deadlines/CalendarButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Button, Callout, Card, Column, HeroHeading, List, ListRow, Screen, Text } from "@/components/ui";
import { createCalendarEvent } from "@/lib/deadlines/descriptions";
import { getFiledResultKind } from "@/lib/filing/descriptions";
import { useToday } from "@/lib/hooks/useDeadlines";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { getAdvisorThreadPath } from "@/lib/messages/routes";
import { describeResultLabel, describeVerdict, getFirstName } from "@/lib/notice/descriptions";
import { getNoticeStep, hasAdvisor, hasFigures, isAdverse, type NoticeStep } from "@/lib/notice/notices";
import { getLetterPath, getNoticePath } from "@/lib/notice/routes";
import { getReturnPath } from "@/lib/returns/routes";

import { Differences } from "./Differences";
import { NoticeRoute, type NoticeProps } from "./NoticeRoute";
import { ObjectionDeadline } from "./ObjectionDeadline";

function NoticeHero({ view, notice }: NoticeProps): ReactElement {
  const { t, language } = useText();
  const today = useToday();
  const { role, refundCents, comparison, objectionDueDate: dueDate } = notice;
  const { filedRefundCents } = comparison;
  return (
    <Column gap="sm">
      <HeroHeading
        isFigure
        isNegative={refundCents < 0}
        label={describeResultLabel(refundCents, role && getFirstName(role, view), t)}
        title={formatMoney(Math.abs(refundCents), language)}
      />
      <Column>
        <Text variant="strong" color={isAdverse(notice) ? "onHeaderError" : "onHeader"}>
          {describeVerdict(notice, t)}
        </Text>
        <Text variant="caption" color="onHeaderSecondary">
          {t(`notice.check.filed.${getFiledResultKind(filedRefundCents)}`, {
            amountCents: Math.abs(filedRefundCents),
          })}
        </Text>
        {isAdverse(notice) && !!dueDate && dueDate >= today && (
          <Text variant="captionStrong" color="accent">
            {t("notice.deadline.open", { dueDate })}
          </Text>
        )}
      </Column>
    </Column>
  );
}

function NoticeAdvice({ view, notice }: NoticeProps): ReactElement | null {
  const { t } = useText();
  const { verdict, differences } = notice.comparison;
  if (isAdverse(notice) && hasAdvisor(view.serverCopy)) {
    const name = view.serverCopy.advisorReview?.advisorName;
    return (
      <Callout
        tone="info"
        icon="person-outline"
        title={t("notice.advice.advisor.title", { name })}
        text={t("notice.advice.advisor.text")}
      />
    );
  }
  if (isAdverse(notice) && (hasFigures(notice) || !notice.objectionDueDate)) return null;
  const isSettled = verdict === "matches" || verdict === "better";
  const key = isSettled && differences.some(({ isObjectionable }) => isObjectionable) ? "mixed" : verdict;
  return (
    <Callout
      tone={isSettled ? "success" : "accent"}
      icon={isSettled ? "checkmark-circle-outline" : "search-outline"}
      title={t(`notice.advice.${key}.title`)}
      text={t(`notice.advice.${key}.text`)}
    />
  );
}

function DeadlineCard({ view, notice, dueDate }: NoticeProps & { dueDate: string }): ReactElement {
  const { t } = useText();
  const hasPassed = dueDate < useToday();
  const event = createCalendarEvent(
    { kind: "objection", year: view.year, dueDate, isConditional: false, role: notice.role },
    t,
  );
  return (
    <Card>
      <ObjectionDeadline dueDate={dueDate} />
      {(!hasPassed || isAdverse(notice)) && (
        <Text variant="caption" color="textSecondary">
          {t(hasPassed ? "notice.deadline.passedText" : "notice.deadline.openText")}
        </Text>
      )}
      {!hasPassed && <CalendarButton {...event} />}
    </Card>
  );
}

function NoticeCheck({ view, notice }: NoticeProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { id, serverCopy } = view;
  const { role, objectionDueDate } = notice;
  const nextStep = getNoticeStep(serverCopy, notice, useToday());
  const paths: Record<Exclude<NoticeStep, "finish">, string> = {
    enterFigures: getNoticePath(id, "notice-figures", role),
    enterDate: getNoticePath(id, "notice", role),
    askAdvisor: getAdvisorThreadPath(id, "filer"),
    object: getLetterPath(id, "objection", role),
    requestCorrection: getLetterPath(id, "correction", role),
  };

  function openStep(step: NoticeStep): void {
    if (step === "finish") router.dismissTo(getReturnPath(id, "status"));
    else router.push(paths[step]);
  }

  function getStepLabel(step: NoticeStep): string {
    return t(`notice.steps.${step === "enterFigures" && hasFigures(notice) ? "editFigures" : step}`);
  }

  return (
    <Screen
      title={t("notice.header", { year: view.year })}
      onBack={router.back}
      hero={<NoticeHero view={view} notice={notice} />}
      footer={<Button label={getStepLabel(nextStep)} onPress={() => openStep(nextStep)} />}
    >
      {nextStep === "enterDate" && (
        <Callout tone="accent" icon="calendar-outline" text={t("notice.deadline.unknown")} />
      )}
      <NoticeAdvice view={view} notice={notice} />
      <Differences view={view} notice={notice} />
      {!!objectionDueDate && <DeadlineCard view={view} notice={notice} dueDate={objectionDueDate} />}
      {notice.refundCents < 0 && <Callout tone="accent" icon="card-outline" text={t("notice.check.payOnTime")} />}
      <List>
        {nextStep !== "enterFigures" && (
          <ListRow icon="list-outline" title={getStepLabel("enterFigures")} onPress={() => openStep("enterFigures")} />
        )}
        <ListRow icon="create-outline" title={t("notice.correct")} onPress={() => openStep("enterDate")} />
        {nextStep !== "object" && !!objectionDueDate && (
          <ListRow
            icon="document-text-outline"
            title={t(hasAdvisor(serverCopy) ? "notice.steps.objectAlone" : "notice.steps.object")}
            onPress={() => openStep("object")}
          />
        )}
      </List>
    </Screen>
  );
}

export function NoticeCheckScreen({ view }: ReturnScreenProps): ReactElement {
  return <NoticeRoute view={view} screen={NoticeCheck} />;
}
