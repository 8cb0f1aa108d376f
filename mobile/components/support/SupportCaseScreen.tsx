import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import { PaymentRow } from "@/components/billing/PaymentRow";
import { createTimelineEntries } from "@/components/filing/timelineEntries";
import { ThreadLink } from "@/components/messages/ThreadLink";
import {
  Button,
  Column,
  Footnote,
  HeaderTitle,
  HeroHeading,
  IconButton,
  List,
  ListRow,
  Screen,
  Section,
  Text,
  TextButton,
  Timeline,
} from "@/components/ui";
import { getSupportCasePath } from "@/lib/advisor/routes";
import type { SupportCase } from "@/lib/api/types";
import { useSupportCase } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { splitEmail } from "@/lib/messages/descriptions";
import { isLocked } from "@/lib/returns/status";

import { SubmissionRow } from "./SubmissionRow";

/** The parent of the translation keys title and text. */
function getStateKey({ problem, nextAction }: SupportCase, canAllowCorrection: boolean): string {
  if (problem) return `supportCase.problems.${problem}`;
  return canAllowCorrection ? "supportCase.partlyAccepted" : `supportCase.nextActions.${nextAction}`;
}

export function SupportCaseScreen(): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { current, reload } = useSupportCase();
  const { id, year, filerId, problem, planId, queueState, advisorName, payments, submissions } = current;
  const openAction = (path: string): void => router.push(`${getSupportCasePath(id)}/${path}`);
  const canAllowCorrection =
    !isLocked(current) && submissions.some(({ state, isReplaceable }) => state === "accepted" && !isReplaceable);
  const stateKey = getStateKey(current, canAllowCorrection);
  const reassignLabel = t("supportCase.reassign.header", { context: advisorName ? "change" : undefined });
  // The footer resolves the first submission with an unknown outcome, and each further one has its own link.
  const [firstUnknownId, ...furtherUnknownIds] = submissions
    .filter(({ state }) => state === "unknown")
    .map(({ id }) => id);
  const openOutcome = (submissionId: string): void => openAction(`outcome?submissionId=${submissionId}`);

  function renderFooter(): ReactNode {
    if (firstUnknownId)
      return <Button label={t("supportCase.outcome.header")} onPress={() => openOutcome(firstUnknownId)} />;
    return problem === "noAdvisor" && <Button label={reassignLabel} onPress={() => openAction("reassign")} />;
  }

  return (
    <Screen
      title={<HeaderTitle {...splitEmail(current.filerEmail)} />}
      onBack={router.back}
      trailing={<IconButton icon="refresh" color="accent" label={t("supportCase.reload")} onPress={reload} />}
      hero={
        <Column gap="sm">
          <HeroHeading
            label={[t("returns.title", { year }), ...(planId ? [t(`plans.${planId}.name`)] : [])].join(" · ")}
            title={t(`${stateKey}.title`)}
          />
          <Text color="onHeaderSecondary">{t(`${stateKey}.text`)}</Text>
        </Column>
      }
      footer={renderFooter()}
    >
      <List>
        <ThreadLink threadId={filerId} title={t("supportCase.writeMessage")} />
      </List>
      {queueState && problem !== "noAdvisor" && (
        <Section title={t("supportCase.advisor")}>
          <List>
            <ListRow
              icon="ribbon-outline"
              title={advisorName ?? t("advisor.nobody")}
              description={reassignLabel}
              onPress={() => openAction("reassign")}
            />
          </List>
        </Section>
      )}
      {submissions.length > 0 && (
        <Section title={t("supportCase.submissions")}>
          <List>
            {submissions.map((submission) => (
              <SubmissionRow
                key={submission.id}
                submission={submission}
                onResolve={furtherUnknownIds.includes(submission.id) ? () => openOutcome(submission.id) : undefined}
              />
            ))}
          </List>
          {canAllowCorrection && (
            <TextButton
              icon="create-outline"
              label={t("supportCase.correction.header")}
              onPress={() => openAction("correction")}
            />
          )}
        </Section>
      )}
      {payments.length > 0 && (
        <Section title={t("billing.payments")}>
          <List>
            {payments.map((payment) => (
              <PaymentRow key={payment.id} payment={payment}>
                {payment.retainedCents > 0 && (
                  <TextButton
                    isSmall
                    icon="arrow-undo-outline"
                    label={t("supportCase.refund.header")}
                    onPress={() => openAction(`refund?paymentId=${payment.id}`)}
                  />
                )}
              </PaymentRow>
            ))}
          </List>
        </Section>
      )}
      <Section title={t("advisor.progress")}>
        <Timeline entries={createTimelineEntries(current.timeline, { t, language })} />
      </Section>
      <Footnote text={t("supportCase.privacy")} />
    </Screen>
  );
}
