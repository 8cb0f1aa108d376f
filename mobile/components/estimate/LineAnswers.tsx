import { useRouter } from "expo-router";
import { useState, type ReactElement } from "react";

import { SummaryGroups } from "@/components/review/SummaryGroups";
import { Button, Column, Sheet, TextButton } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { listSourceSteps } from "@/lib/returns/lineSources";
import { getCorrectionPath } from "@/lib/returns/routes";
import { isLocked } from "@/lib/returns/status";
import { listSummaryGroups, type SummaryRow } from "@/lib/returns/summary";
import type { ReturnView } from "@/lib/returns/view";
import type { LineKey } from "@/lib/tax/types";

/** Opens the answers behind a line. Each leads to its question until the return is filed. */
export function LineAnswers({ lineKey, view }: { lineKey: LineKey; view: ReturnView }): ReactElement | null {
  const { t, language } = useText();
  const router = useRouter();
  const [isVisible, setIsVisible] = useState(false);
  const groups = listSummaryGroups(view, language, t, listSourceSteps(lineKey, view.steps));
  if (groups.length === 0) return null;
  const isEditable = !isLocked(view.serverCopy) && !view.isAdvisorView;

  function correctStep({ stepKey }: SummaryRow): void {
    setIsVisible(false);
    router.push(getCorrectionPath(view.id, stepKey));
  }

  return (
    <>
      <TextButton
        isSmall
        icon={isEditable ? "create-outline" : "list-outline"}
        label={t("estimate.showAnswers")}
        onPress={() => setIsVisible(true)}
      />
      <Sheet
        isVisible={isVisible}
        title={t(`estimate.lines.${lineKey}.label`)}
        text={t(
          view.isAdvisorView ? "case.lineAnswers" : isEditable ? "estimate.answersText" : "estimate.filedAnswersText",
        )}
        onClose={() => setIsVisible(false)}
      >
        <Column gap="lg">
          <SummaryGroups groups={groups} onSelect={isEditable ? correctStep : undefined} />
          <Button variant="secondary" label={t("common.close")} onPress={() => setIsVisible(false)} />
        </Column>
      </Sheet>
    </>
  );
}
