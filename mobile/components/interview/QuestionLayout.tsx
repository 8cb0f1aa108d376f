import { useRouter } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NeedlessFilingNotice } from "@/components/advice/FilingNotices";
import { AnswerDocuments } from "@/components/documents/AnswerDocuments";
import { StatementScanOffer } from "@/components/documents/StatementScanOffer";
import { BlockMessage } from "@/components/returns/BlockMessage";
import { ReturnExportButton } from "@/components/returns/ExportButton";
import { Button, Column, Heading, IconButton, Row, ScreenBody, Sheet, Text, TextButton } from "@/components/ui";
import { useHasLargeText } from "@/lib/hooks/useHasLargeText";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import type { StepNavigation } from "@/lib/hooks/useStepNavigation";
import { listBlockingOptions } from "@/lib/interview/completeness";
import { findItemStep, isStartOfFilingDetails, isStepOpen } from "@/lib/interview/navigation";
import { getItemName, getPageText, listStepSubjects } from "@/lib/returns/descriptions";
import { getReturnPath } from "@/lib/returns/routes";
import type { ReturnView } from "@/lib/returns/view";

import { AlternativeButton } from "./AlternativeButton";
import { RemoveItemButton } from "./RemoveItemButton";

export interface PageProps {
  view: ReturnView;
  navigation: StepNavigation;
  /** A message about the whole return, shown below the question. */
  notice?: ReactNode;
}

interface QuestionLayoutProps extends PageProps {
  /** Replaces the page's title and hides its hint. */
  title?: string;
  footer?: ReactNode;
  onSkip?: () => void;
  children: ReactNode;
}

/** What all question pages share. An answer that blocks the return replaces the footer. */
export function QuestionLayout({
  view,
  navigation,
  notice,
  title,
  footer,
  onSkip,
  children,
}: QuestionLayoutProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const [hasLargeText, isNarrow] = [useHasLargeText(), useIsNarrow()];
  const { step } = navigation;
  const { parent, itemId } = findItemStep(view.steps, step, view.answers);
  // An item's name and its delete button leave no room for the label on a small screen.
  const OverviewButton = hasLargeText || (isNarrow && parent?.hasList) ? IconButton : TextButton;
  const topic = listStepSubjects(step, view, t).join(" · ") || t("returns.title", { year: view.year });
  const blockingOptions = listBlockingOptions(step, view.answers);
  const blockFooter = (
    <>
      <BlockMessage reasons={blockingOptions} />
      <ReturnExportButton view={view} />
    </>
  );

  return (
    <ScreenBody isFlush footer={blockingOptions.length > 0 ? blockFooter : footer}>
      <Column>
        <Row gap="xs">
          <Text variant="label" color="textSecondary" isFlexible>
            {topic}
          </Text>
          <OverviewButton
            isSmall
            color="accentText"
            icon="list-outline"
            label={t("interview.overview")}
            onPress={() => router.dismissTo(getReturnPath(view.id, "overview"))}
          />
          {parent?.hasList && itemId && (
            <RemoveItemButton
              collectionId={parent.id}
              name={getItemName(parent, itemId, view, t)}
              onConfirm={() => navigation.removeItem(itemId)}
            />
          )}
        </Row>
        <Heading
          title={title ?? getPageText(step, "title", view, t)}
          text={title ? undefined : getPageText(step, "hint", view, t)}
        />
      </Column>
      {isStartOfFilingDetails(view.steps, step, view.answers) && <NeedlessFilingNotice view={view} step={step} />}
      {children}
      <StatementScanOffer view={view} navigation={navigation} />
      <Column>
        <AlternativeButton view={view} navigation={navigation} />
        <AnswerDocuments view={view} navigation={navigation} />
        <Row justify="space-between" isWrapping>
          <TextButton icon="help-circle-outline" label={t("interview.why")} onPress={() => setIsHelpVisible(true)} />
          {blockingOptions.length === 0 && isStepOpen(step, view.answers) && (
            <TextButton color="textSecondary" label={t("interview.later")} onPress={onSkip ?? navigation.goForward} />
          )}
        </Row>
      </Column>
      {notice}
      <Sheet
        isVisible={isHelpVisible}
        title={t("interview.why")}
        text={getPageText(step, "help", view, t)}
        onClose={() => setIsHelpVisible(false)}
      >
        <Button label={t("common.understood")} onPress={() => setIsHelpVisible(false)} />
      </Sheet>
    </ScreenBody>
  );
}
