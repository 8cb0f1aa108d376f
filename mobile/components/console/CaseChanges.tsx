import type { ReactElement } from "react";

import { EffectBadge, ValueChange } from "@/components/advisor/ValueChange";
import { Card, Column, Section, Text } from "@/components/ui";
import { createCaseView } from "@/lib/advisor/caseView";
import { listAnswerChanges } from "@/lib/advisor/changes";
import { useAdvisorCase } from "@/lib/hooks/useStaffCase";
import { useText } from "@/lib/hooks/useText";
import { listSummaryGroups } from "@/lib/returns/summary";

/** What differs from the answers that the advisor last approved. */
export function CaseChanges(): ReactElement | null {
  const { t, language } = useText();
  const { current, view } = useAdvisorCase();
  if (!current.approvedAnswers) return null;
  const approvedView = createCaseView({ ...current.taxReturn, answers: current.approvedAnswers });
  const changes = listAnswerChanges(listSummaryGroups(approvedView, language, t), listSummaryGroups(view, language, t));
  const effectCents =
    view.estimate && approvedView.estimate && view.estimate.resultCents - approvedView.estimate.resultCents;
  // An asset or the category of a transaction can change while every row stays the same.
  const isChanged = JSON.stringify(approvedView.visibleAnswers) !== JSON.stringify(view.visibleAnswers);
  if (!isChanged) return null;
  return (
    <Section title={t("case.changes")}>
      <Card isMarked>
        {changes.length === 0 && <Text>{t("case.bookkeepingChanged")}</Text>}
        {changes.map(({ path, label, before, after }) => (
          <Column key={path}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            <ValueChange before={before} after={after} />
          </Column>
        ))}
        <EffectBadge effectCents={effectCents} />
      </Card>
    </Section>
  );
}
