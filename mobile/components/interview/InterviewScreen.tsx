import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { CarryOverOffer, useCarryOverSources } from "@/components/advice/CarryOverOffer";
import { StatementPage } from "@/components/business/StatementPage";
import { VatPage } from "@/components/business/VatPage";
import { EstimateChip } from "@/components/estimate/EstimateChip";
import { PastDeadlineNotice } from "@/components/returns/ReturnNotices";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { PageTransition, ScreenFrame } from "@/components/ui";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useStepNavigation } from "@/lib/hooks/useStepNavigation";
import { getPageText } from "@/lib/returns/descriptions";

import { AssessmentPage } from "./AssessmentPage";
import { ChoicePage } from "./ChoicePage";
import { CollectionPage } from "./CollectionPage";
import { InputPage } from "./InputPage";
import { MonthRangePage } from "./MonthRangePage";
import { MultiChoicePage } from "./MultiChoicePage";
import { OfficePage } from "./OfficePage";
import type { PageProps } from "./QuestionLayout";
import { SectionProgressBar } from "./SectionProgressBar";

function StepPage(props: PageProps): ReactElement {
  const { entry, visibleFields } = props.navigation.step;
  if (entry.type === "collection") return <CollectionPage {...props} collection={entry} />;
  if (entry.id === "businessStatement") return <StatementPage {...props} />;
  if (entry.id === "vatReturn" || entry.id === "smallBusinessLimit") return <VatPage {...props} />;
  if (entry.id === "adultChildMonths" || entry.id === "singleParentMonths") return <MonthRangePage {...props} />;
  const [field] = visibleFields;
  if (entry.id === "assessmentType" && props.view.estimate) return <AssessmentPage {...props} field={field} />;
  if (entry.id === "officeNumber") return <OfficePage {...props} field={field} />;
  if (field.kind === "choice" || field.kind === "boolean") return <ChoicePage {...props} field={field} />;
  if (field.kind === "multiChoice") return <MultiChoicePage {...props} field={field} />;
  return <InputPage {...props} />;
}

export function InterviewScreen({ view }: ReturnScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStepNavigation(view);
  const { step } = navigation;
  const sources = useCarryOverSources(view);
  const [isOfferClosed, setIsOfferClosed] = useState(false);
  const isOffering = step.key === "maritalStatus" && sources.length > 0 && !isOfferClosed;
  useAnnouncement(isOffering ? undefined : getPageText(step, "title", view, t));
  const [isNoticeClosed, setIsNoticeClosed] = useState(false);
  const notice = !isNoticeClosed && <PastDeadlineNotice view={view} onClose={() => setIsNoticeClosed(true)} />;

  return (
    <ScreenFrame
      title={t(`sections.${step.sectionId}`)}
      onBack={navigation.goBack}
      trailing={<EstimateChip view={view} />}
      progress={<SectionProgressBar view={view} />}
    >
      <PageTransition key={step.key}>
        {isOffering ? (
          <CarryOverOffer view={view} sources={sources} onClose={() => setIsOfferClosed(true)} />
        ) : (
          <StepPage view={view} navigation={navigation} notice={notice} />
        )}
      </PageTransition>
    </ScreenFrame>
  );
}
