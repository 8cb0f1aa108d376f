import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { AssessmentOptions } from "@/components/advice/AssessmentOptions";
import { FilingDutyNotice, PaymentDueNotice } from "@/components/advice/FilingNotices";
import { LossOutlook } from "@/components/advice/LossOutlook";
import { Suggestions } from "@/components/advice/Suggestions";
import { BusinessRows } from "@/components/business/BusinessRows";
import { StaleStatementsNotice } from "@/components/business/StaleStatementsNotice";
import { OpenExpensesNotice } from "@/components/interview/OpenExpensesNotice";
import { BlockMessage } from "@/components/returns/BlockMessage";
import { ReturnExportButton } from "@/components/returns/ExportButton";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { UnsortedNotice } from "@/components/transactions/UnsortedNotice";
import { Badge, Button, Callout, EmptyState, Footnote, List, Screen, Section, ValueRow } from "@/components/ui";
import { useAccount } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";
import { isFromPayslip } from "@/lib/interview/hints";
import { findStepByPath } from "@/lib/interview/navigation";
import { hasAssumedContributions } from "@/lib/interview/normalization";
import { describeMissingEstimate, getPersonName } from "@/lib/returns/descriptions";
import { getReturnPath, getStepPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";
import { PERSON_ROLES } from "@/lib/tax/types";

import { EstimateHero } from "./EstimateHero";
import { EstimateLineRow } from "./EstimateLineRow";
import { OtherTaxes } from "./OtherTaxes";

function AssessmentSection({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const { sync } = useAccount();
  const { household } = view.visibleAnswers;
  if (household?.maritalStatus !== "married") return null;
  if (!isLocked(view.serverCopy)) {
    return (
      <Section title={t("assessment.title")}>
        <AssessmentOptions
          view={view}
          selectedType={household.assessmentType ?? "joint"}
          onSelect={(value) => sync.saveEdits(view.id, [{ type: "set", path: "household.assessmentType", value }])}
        />
      </Section>
    );
  }
  if (household.assessmentType !== "individual") return null;
  return (
    <List>
      {PERSON_ROLES.map((role) => {
        const resultCents = view.estimate?.individualResultsCents?.[role] ?? 0;
        const value = t(`status.result.${resultCents < 0 ? "payment" : "refund"}`, {
          amountCents: Math.abs(resultCents),
        });
        return <ValueRow key={role} label={getPersonName(role, view, t)} value={value} />;
      })}
    </List>
  );
}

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
    trailing: <Badge label={t("estimate.free")} tone="accent" />,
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
      <OtherTaxes view={view} tradeTaxCents={estimate.tradeTaxCents ?? 0} />
      <PaymentDueNotice view={view} />
      <LossOutlook view={view} />
      <AssessmentSection view={view} />
      <Section title={t("estimate.breakdown")}>
        <List isDivided={false}>
          {estimate.lines.map((line) => (
            <EstimateLineRow key={line.key} line={line} view={view} />
          ))}
        </List>
      </Section>
      <BusinessRows view={view} />
      <FilingDutyNotice view={view} />
      {!isFiled && <Suggestions view={view} />}
      <Footnote text={t("estimate.disclaimer")} />
    </Screen>
  );
}
