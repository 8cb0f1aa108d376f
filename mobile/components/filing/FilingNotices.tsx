import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Callout, Column, Text, TextButton } from "@/components/ui";
import { getFilingId, getFilingTitle } from "@/lib/filing/descriptions";
import { useText } from "@/lib/hooks/useText";
import { getSupportThreadPath } from "@/lib/messages/routes";
import { getCorrectionPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";

import { QuestionLink } from "./QuestionLink";

interface RejectionNoticesProps {
  view: ReturnView;
  /** Runs before a question opens. */
  onCorrect?: () => void;
}

/** The gateway's text for each rejected filing, with the questions that caused it. */
export function RejectionNotices({ view, onCorrect }: RejectionNoticesProps): ReactElement | null {
  const { t } = useText();
  const router = useRouter();
  const { filings, rejectionText } = view.serverCopy;
  if (!rejectionText) return null;
  const canCorrect = !view.isAdvisorView && !isLocked(view.serverCopy);
  const rejections = filings
    .filter((filing) => filing.rejectionText)
    .map((filing) => ({
      id: getFilingId(filing),
      subject: filings.length > 1 ? getFilingTitle(filing, view, t) : undefined,
      text: filing.rejectionText,
      answerPaths: canCorrect ? filing.rejectedAnswerPaths : [],
    }));
  // A rejection from before the XML has its text on the return only.
  if (rejections.length === 0) rejections.push({ id: "", subject: undefined, text: rejectionText, answerPaths: [] });

  function openQuestion(stepKey: string): void {
    onCorrect?.();
    router.push(getCorrectionPath(view.id, stepKey));
  }

  return (
    <>
      {rejections.map(({ id, subject, text, answerPaths }) => (
        <Callout key={id} tone="error" icon="close-circle-outline" title={t("status.rejectionTitle")} text={subject}>
          <Text selectable accessibilityLanguage="de">
            {text}
          </Text>
          <Column>
            {answerPaths.length > 0 && (
              <Text variant="caption" color="textSecondary">
                {t("status.rejectedAnswers", { count: answerPaths.length })}
              </Text>
            )}
            {answerPaths.map((path) => (
              <QuestionLink key={path} view={view} answerPath={path} onOpen={openQuestion} />
            ))}
            {canCorrect && (
              <TextButton
                isSmall
                icon="chatbubbles-outline"
                label={t("status.rejectionHelp")}
                onPress={() => router.push(getSupportThreadPath(view.id))}
              />
            )}
          </Column>
        </Callout>
      ))}
    </>
  );
}

/** The tax office can accept one filing of a return and reject another. */
export function PartialFilingNotice({ view }: { view: ReturnView }): ReactElement | null {
  const { t } = useText();
  const titles = view.serverCopy.filings
    .filter(({ state }) => state === "accepted")
    .map((filing) => getFilingTitle(filing, view, t));
  if (isLocked(view.serverCopy) || titles.length === 0) return null;
  const text = t("filings.partlyAccepted", { titles: titles.join(", ") });
  return <Callout tone="info" icon="checkmark-circle-outline" text={text} />;
}
