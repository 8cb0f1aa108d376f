import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { FilingDutyNotice } from "@/components/advice/FilingNotices";
import { LossOutlook } from "@/components/advice/LossOutlook";
import { PaymentDueNotice } from "@/components/advice/PaymentDueNotice";
import { Suggestions } from "@/components/advice/Suggestions";
import { BusinessRows } from "@/components/business/BusinessRows";
import { StaleStatementsNotice } from "@/components/business/StaleStatementsNotice";
import { OpenExpensesNotice } from "@/components/interview/OpenExpensesNotice";
import { BlockMessage } from "@/components/returns/BlockMessage";
import { ReturnExportButton } from "@/components/returns/ExportButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { UnsortedNotice } from "@/components/transactions/UnsortedNotice";
import { Badge, Button, Callout, EmptyState, Hint, Screen } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { isFromPayslip } from "@/lib/interview/hints";
import { findStepByPath } from "@/lib/interview/navigation";
import { hasAssumedContributions } from "@/lib/interview/normalization";
import { describeMissingEstimate } from "@/lib/returns/descriptions";
import { getReturnPath, getStepPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";

import { AssessmentSection } from "./AssessmentSection";
import { EstimateBreakdown } from "./EstimateBreakdown";
import { EstimateHero } from "./EstimateHero";
import { OtherTaxes } from "./OtherTaxes";

function MissingEstimate({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  if (view.blockReasons.length > 0) {
    return (
      <>
        <BlockMessage reasons={view.blockReasons} />
        <ReturnExportButton view={view} />
      </>
    );
  }
  const step = findStepByPath(view.steps, view.estimateGaps[0]);
  return (
    <EmptyState illustration="euro" title={describeMissingEstimate(view, "long", t)} text={t("estimate.gapText")}>
      {step && (
        <Button label={t("estimate.answerNow")} onPress={() => router.replace(getStepPath(view.id, step.key))} />
      )}
    </EmptyState>
  );
}

export function EstimateScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { estimate, year } = view;
  const isFiled = isLocked(view.serverCopy);
  const header = {
    title: t("estimate.title", { year }),
    onBack: router.back,
    trailing: !isFiled && <Badge label={t("estimate.free")} tone="accent" />,
  };
  if (!estimate) {
    return (
      <Screen {...header}>
        <MissingEstimate view={view} />
      </Screen>
    );
  }

  const isComplete = view.missingFields.length === 0;
  const footer = isComplete ? (
    <Button label={t("review.open")} onPress={() => router.dismissTo(getReturnPath(view.id, "review"))} />
  ) : (
    <Button
      label={t("estimate.backToQuestions")}
      onPress={() => router.dismissTo(getReturnPath(view.id, "interview"))}
    />
  );
  return (
    <Screen {...header} hero={<EstimateHero estimate={estimate} />} footer={!isFiled && footer}>
      {view.steps.some((step) => isFromPayslip(step, view.answers)) && (
        <Callout
          tone="accent"
          icon="time-outline"
          title={t("estimate.provisionalTitle")}
          text={t("estimate.provisionalText")}
        />
      )}
      {hasAssumedContributions(view.visibleAnswers, year) && (
        <Callout
          tone="info"
          icon="information-circle-outline"
          title={t("estimate.assumedTitle")}
          text={t("estimate.assumedText")}
        />
      )}
      <OpenExpensesNotice view={view} />
      <StaleStatementsNotice view={view} />
      {!isFiled && <UnsortedNotice view={view} />}
      <PaymentDueNotice view={view} />
      <OtherTaxes view={view} tradeTaxCents={estimate.tradeTaxCents ?? 0} />
      <LossOutlook view={view} />
      <EstimateBreakdown view={view} estimate={estimate} />
      <Hint text={t("estimate.disclaimer")} />
      <AssessmentSection view={view} estimate={estimate} />
      <BusinessRows view={view} />
      {!isFiled && <Suggestions view={view} />}
      <FilingDutyNotice view={view} />
    </Screen>
  );
}
