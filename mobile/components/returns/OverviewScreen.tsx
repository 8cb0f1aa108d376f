import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Suggestions } from "@/components/advice/Suggestions";
import { AdvisorLink } from "@/components/advisor/AdvisorLink";
import { BusinessRows } from "@/components/business/BusinessRows";
import { DeleteReturnButton } from "@/components/dataRights/DeleteReturnButton";
import { DocumentsRow } from "@/components/documents/DocumentsRow";
import { EstimateChip } from "@/components/estimate/EstimateChip";
import { SectionProgressBar } from "@/components/interview/SectionProgressBar";
import { Badge, Button, Icon, List, ListRow, Screen, Section, type IconName } from "@/components/ui";
import { useHasLargeText } from "@/lib/hooks/useHasLargeText";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import { findResumeStep, listSections, type SectionProgress } from "@/lib/interview/navigation";
import type { SectionId } from "@/lib/interview/types";
import { describeMissingEstimate } from "@/lib/returns/descriptions";
import { getContinuationPath, getReturnPath, getStepPath } from "@/lib/returns/routes";
import { hasAcceptedFiling } from "@/lib/returns/status";
import { describeSection } from "@/lib/returns/summary";

import { ReturnNotices } from "./ReturnNotices";
import type { ReturnScreenProps } from "./ReturnRoute";
import { ServiceLinks } from "./ServiceLinks";

const SECTION_ICONS: Record<SectionId, IconName> = {
  personal: "person-outline",
  employment: "briefcase-outline",
  expenses: "receipt-outline",
  selfEmployment: "laptop-outline",
  capital: "stats-chart-outline",
  rental: "key-outline",
  foreign: "earth-outline",
  identity: "id-card-outline",
};

export function OverviewScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const sections = listSections(view.steps, view.answers);
  const resumeStep = findResumeStep(view.steps, view.lastStepKey, view.answers);
  const openCount = sections.flatMap((section) => section.openSteps).length;
  const hasAnsweredExpenses = sections.some(({ id, openSteps }) => id === "expenses" && openSteps.length === 0);

  function renderSection({ id, steps, openSteps }: SectionProgress): ReactElement {
    const isComplete = openSteps.length === 0;
    // With large text, the badge leaves no room for the title. The footer names the next section too.
    const hasBadge = id === resumeStep?.sectionId && !hasLargeText;
    const nextBadge = hasBadge ? <Badge label={t("overview.upNext")} tone="accent" /> : undefined;
    return (
      <ListRow
        key={id}
        icon={SECTION_ICONS[id]}
        title={t(`sections.${id}`)}
        description={isComplete ? describeSection(id, view, t) : t("overview.openCount", { count: openSteps.length })}
        trailing={isComplete ? <Icon name="checkmark-circle" color="success" size="large" /> : nextBadge}
        onPress={() => router.push(getStepPath(view.id, (openSteps[0] ?? steps[0]).key))}
      />
    );
  }

  const continueLabel = resumeStep
    ? t("overview.continueWith", { section: t(`sections.${resumeStep.sectionId}`) })
    : t(view.serverCopy.advisorReview ? "common.continue" : "overview.continueToFiling");
  return (
    <Screen
      title={t(isNarrow ? "overview.shortTitle" : "returns.title", { year: view.year })}
      onBack={router.back}
      trailing={<EstimateChip view={view} />}
      progress={<SectionProgressBar view={view} />}
      footer={<Button label={continueLabel} onPress={() => router.push(getContinuationPath(view))} />}
    >
      <ReturnNotices view={view} />
      <AdvisorLink view={view} />
      <Section title={t("overview.questions")}>
        <List>{sections.map(renderSection)}</List>
      </Section>
      <BusinessRows view={view} />
      <Section title={t("overview.result")}>
        <List>
          <DocumentsRow view={view} />
          <ListRow
            icon="calculator-outline"
            title={t("overview.estimate")}
            description={view.estimate ? t("welcome.explained") : describeMissingEstimate(view, "long", t)}
            onPress={() => router.push(getReturnPath(view.id, "estimate"))}
          />
          <ListRow
            icon="checkmark-done-outline"
            title={t("review.open")}
            description={openCount > 0 ? t("overview.openCount", { count: openCount }) : t("review.completeTitle")}
            onPress={() => router.push(getReturnPath(view.id, "review"))}
          />
        </List>
      </Section>
      {hasAnsweredExpenses && <Suggestions view={view} />}
      <ServiceLinks view={view} />
      {!hasAcceptedFiling(view.serverCopy) && <DeleteReturnButton view={view} />}
    </Screen>
  );
}
