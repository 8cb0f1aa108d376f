import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { PaymentRow } from "@/components/billing/PaymentRow";
import { createTimelineEntries } from "@/components/filing/timelineEntries";
import {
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
import type { Schemas } from "@/lib/api/types";
import { useSupportCase } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { formatDate } from "@/lib/i18n/format";
import { isLocked } from "@/lib/returns/status";

function SubmissionRow({
  submission,
  onResolve,
}: {
  submission: Schemas["SubmissionSummary"];
  onResolve: () => void;
}): ReactElement {
  const { t, language } = useText();
  const { form, state, rejectionCode, sentAt, isReplaceable } = submission;
  return (
    <Column padding="lg" gap="xs">
      <Text variant="strong" color={state === "rejected" || state === "unknown" ? "error" : "text"}>
        {t(`supportCase.submissionStates.${state}`)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {[t(`supportCase.forms.${form}`), ...(sentAt ? [formatDate(sentAt, language, "dateTime")] : [])].join(" · ")}
      </Text>
      {!!rejectionCode && (
        <Text variant="caption" selectable>
          {t("supportCase.rejectionCode", { rejectionCode })}
        </Text>
      )}
      {isReplaceable && <Text variant="caption">{t("supportCase.correction.allowed")}</Text>}
      {state === "unknown" && (
        <TextButton isSmall icon="create-outline" label={t("supportCase.outcome.header")} onPress={onResolve} />
      )}
    </Column>
  );
}

export function SupportCaseScreen(): ReactElement {
  const { t, language } = useText();
  const router = useRouter();
  const { current, reload } = useSupportCase();
  const { id, year, status, planId, queueState, advisorName, payments, submissions } = current;
  const openAction = (path: string): void => router.push(`${getSupportCasePath(id)}/${path}`);
  const canAllowCorrection =
    !isLocked(current) && submissions.some(({ state, isReplaceable }) => state === "accepted" && !isReplaceable);

  return (
    <Screen
      title={<HeaderTitle title={t("returns.title", { year })} subtitle={current.filerEmail} />}
      onBack={router.back}
      trailing={<IconButton icon="refresh" color="accent" label={t("supportCase.reload")} onPress={reload} />}
      hero={
        <HeroHeading
          label={planId ? t("supportCase.plan", { plan: t(`plans.${planId}.name`) }) : t("supportCase.noPlan")}
          title={t(`statuses.${status}`)}
        />
      }
    >
      {queueState && (
        <Section title={t("supportCase.advisor")}>
          <List>
            <ListRow
              icon="ribbon-outline"
              title={advisorName ?? t("advisor.nobody")}
              description={t(`supportCase.queueStates.${queueState}`)}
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
                onResolve={() => openAction(`outcome?submissionId=${submission.id}`)}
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
