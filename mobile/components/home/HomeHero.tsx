import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { SectionProgressBar } from "@/components/interview/SectionProgressBar";
import { Button, Column, HeroHeading, Row, Text } from "@/components/ui";
import { useHasWaitingStatements } from "@/lib/hooks/useHasWaitingStatements";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { findResumeStep, listSections } from "@/lib/interview/navigation";
import { describeMissingEstimate, getAssessedResult, getHeadline } from "@/lib/returns/descriptions";
import { getContinuationPath } from "@/lib/returns/routes";
import { isLocked, isOverdue, needsFiler } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

function ResultHeading({ view }: { view: ReturnView }): ReactElement {
  const { t, language } = useText();
  const { estimate, year } = view;
  const assessedResult = getAssessedResult(view.serverCopy);
  const result = assessedResult ?? (estimate && getHeadline(estimate));
  if (!result) {
    return <HeroHeading label={t("returns.title", { year })} title={describeMissingEstimate(view, "long", t)} />;
  }
  return (
    <HeroHeading
      isFigure
      isNegative={result.kind === "payment"}
      label={t(`home.${assessedResult ? "assessedHero" : "hero"}.${result.kind}`, { year })}
      title={formatMoney(result.amountCents, language)}
    />
  );
}

export function HomeHero({ view }: { view: ReturnView }): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { estimate, year, serverCopy } = view;
  const isFiled = isLocked(serverCopy);
  const isStale = useHasWaitingStatements(view);
  const sections = listSections(view.steps, view.answers);
  const resumeStep = findResumeStep(view.steps, view.lastStepKey, view.answers);
  const completeCount = sections.filter((section) => section.openSteps.length === 0).length;
  const nextLabel = resumeStep ? t(`sections.${resumeStep.sectionId}`) : t(`nextActions.${serverCopy.nextAction}`);

  return (
    <>
      <ResultHeading view={view} />
      {isStale && estimate && (
        <Text variant="caption" color="onHeaderSecondary">
          {t("business.stale.short")}
        </Text>
      )}
      {isFiled && needsFiler(serverCopy) && (
        <Text variant="caption" color="onHeaderSecondary">
          {t("home.next", { label: nextLabel })}
        </Text>
      )}
      {!isFiled && (
        <Column gap="sm">
          <Row justify="space-between" isWrapping>
            <Text variant="caption" color="onHeaderSecondary">
              {isOverdue(serverCopy)
                ? t("filingDuty.pastDeadlineTitle", { year })
                : t("home.next", { label: nextLabel })}
            </Text>
            {resumeStep && (
              <Text variant="caption" color="onHeaderSecondary">
                {t("home.sectionCount", { completeCount, totalCount: sections.length })}
              </Text>
            )}
          </Row>
          <SectionProgressBar view={view} />
        </Column>
      )}
      <Button
        label={t(isFiled || (!resumeStep && !needsFiler(serverCopy)) ? "home.showStatus" : "home.continueReturn")}
        onPress={() => router.push(getContinuationPath(view))}
      />
    </>
  );
}
