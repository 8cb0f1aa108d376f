import { Redirect, useRouter } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";

import { RejectionNotices } from "@/components/filing/FilingNotices";
import { StatusTimeline } from "@/components/filing/StatusTimeline";
import { ThreadLink } from "@/components/messages/ThreadLink";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { ServiceLinks } from "@/components/returns/ServiceLinks";
import {
  Button,
  Column,
  ConfirmationSheet,
  ErrorCallout,
  HeaderPanel,
  HeroHeading,
  Icon,
  List,
  ListRow,
  Row,
  Screen,
  Section,
  Text,
  TextButton,
} from "@/components/ui";
import { isOpenTask, listShownNotes } from "@/lib/advisor/notes";
import { getAdvisorStage, type AdvisorStage } from "@/lib/advisor/stages";
import { leavePlan } from "@/lib/api/plans";
import type { AdvisorReview } from "@/lib/api/types";
import { useDocumentRefresh } from "@/lib/hooks/useDocuments";
import { useReturnAction } from "@/lib/hooks/useReturnAction";
import { useText } from "@/lib/hooks/useText";
import { getNextActionPath, getReturnPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";

import { FilerNotes } from "./FilerNotes";

// In these stages, another screen has the filer's next step.
const LINKED_STAGES: AdvisorStage[] = [
  "draft",
  "quote",
  "payment",
  "consent",
  "sending",
  "rejected",
  "noticeCheck",
  "objection",
  "filed",
  "assessed",
];

function AdvisorPanel({ review, stage }: { review: AdvisorReview; stage: AdvisorStage }): ReactElement {
  const { t } = useText();
  // A payment in progress is queued as the filer's turn, although the filer has nothing to do.
  const isNobodysTurn = review.queueState === "filed" || stage === "paymentInProgress";
  return (
    <HeaderPanel>
      <Icon name={review.advisorName ? "ribbon-outline" : "hourglass-outline"} color="accent" size="large" />
      <Column isFlexible>
        <Text variant="strong" color="onHeader">
          {review.advisorName ?? t("advisor.nobody")}
        </Text>
        <Text variant="caption" color="onHeaderSecondary">
          {isNobodysTurn
            ? t("advisor.represents")
            : t(`advisor.since.${review.queueState}`, { since: review.queueStateSince })}
        </Text>
      </Column>
    </HeaderPanel>
  );
}

function LeaveButton({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const [isConfirming, setIsConfirming] = useState(false);
  const leaving = useReturnAction((client) => leavePlan(client, view.id));
  return (
    <>
      <ErrorCallout message={leaving.errorMessage} />
      <Row justify="center">
        <TextButton color="error" label={t("advisor.leave.label")} onPress={() => setIsConfirming(true)} />
      </Row>
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t("advisor.leave.title")}
        text={t(view.serverCopy.isPastDeadline ? "advisor.leave.lateText" : "advisor.leave.text")}
        confirmLabel={t("advisor.leave.confirm")}
        onConfirm={() => {
          setIsConfirming(false);
          void leaving.run();
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

/** Who has the return, what they did, and what happens next. */
export function AdvisorScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { id, serverCopy } = view;
  const review = serverCopy.advisorReview;
  useDocumentRefresh(id);
  if (!review) return <Redirect href={getNextActionPath(serverCopy)} />;

  const stage = getAdvisorStage(serverCopy);
  const notes = listShownNotes(serverCopy);
  const isEditable = !isLocked(serverCopy);

  function renderFooter(): ReactNode {
    if (!LINKED_STAGES.includes(stage)) return null;
    const path = isEditable ? getNextActionPath(serverCopy) : getReturnPath(id, "status");
    return <Button label={t([`advisor.actions.${stage}`, "home.showStatus"])} onPress={() => router.navigate(path)} />;
  }

  const hero = (
    <>
      <Column gap="sm">
        <HeroHeading label={t("returns.title", { year: view.year })} title={t(`advisor.stages.${stage}.title`)} />
        <Text color="onHeaderSecondary">{t(`advisor.stages.${stage}.text`)}</Text>
      </Column>
      {stage !== "advisorLeft" && <AdvisorPanel review={review} stage={stage} />}
    </>
  );
  return (
    <Screen title={t("advisor.title")} onBack={router.back} hero={hero} footer={renderFooter()}>
      {serverCopy.status === "rejected" && <RejectionNotices view={view} />}
      <FilerNotes view={view} title={t("advisor.tasks")} notes={notes.filter(isOpenTask)} />
      <List>
        {!!review.advisorName && <ThreadLink threadId={id} title={t("advisor.write", { name: review.advisorName })} />}
        {isEditable && (
          <ListRow
            icon="list-outline"
            title={t("advisor.answers")}
            description={t(review.isApproved ? "advisor.answersApproved" : "advisor.answersOpen")}
            onPress={() => router.push(getReturnPath(id, "review"))}
          />
        )}
      </List>
      <FilerNotes view={view} notes={notes.filter((note) => !isOpenTask(note))} />
      <Section title={t("advisor.progress")}>
        <StatusTimeline view={view} />
      </Section>
      <ServiceLinks view={view} />
      {isEditable && <LeaveButton view={view} />}
    </Screen>
  );
}
