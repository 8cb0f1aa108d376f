import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { PageProps } from "@/components/interview/QuestionLayout";
import { List, ListRow } from "@/components/ui";
import { getStatementPath } from "@/lib/documents/links";
import { getScanPath } from "@/lib/documents/routes";
import { showToast } from "@/lib/feedback/showToast";
import { useDocumentPicker } from "@/lib/hooks/useDocumentPicker";
import { useScanConfirmation } from "@/lib/hooks/useDocuments";
import { findNextStep, isStepOpen } from "@/lib/interview/navigation";
import type { Step } from "@/lib/interview/types";

import { PickerNotice } from "./PickerNotice";
import { SourceSheet } from "./SourceSheet";

const OFFER_PAGE_IDS = ["employerName", "grossWage"];

export function hasScanOffer(step: Step): boolean {
  return OFFER_PAGE_IDS.includes(step.entry.id);
}

export function StatementScanOffer({ view, navigation }: PageProps): ReactElement | null {
  const { t } = useTranslation();
  const router = useRouter();
  const statementPath = getStatementPath(navigation.step);
  const picker = useDocumentPicker({
    draft: {
      returnId: view.id,
      type: "wageStatement",
      linkedAnswer: statementPath,
      name: t("documents.scan.name", { year: view.year }),
    },
    allowsMultiple: false,
    onAdded: ({ addedDocuments }) => router.push(getScanPath(addedDocuments[0])),
  });

  // The interview goes on with what the statement left open, or else with the page after this employment.
  useScanConfirmation(() => {
    if (!statementPath) return showToast(t("documents.scan.saved"));
    const itemSteps = view.steps.filter((step) => getStatementPath(step) === statementPath);
    const nextStep =
      itemSteps.find((step) => isStepOpen(step, view.answers)) ??
      findNextStep(view.steps, itemSteps[itemSteps.length - 1], view.answers);
    if (nextStep) navigation.openStep(nextStep.key);
  });

  if (!hasScanOffer(navigation.step)) return null;
  return (
    <>
      <List>
        <ListRow
          icon="scan-outline"
          title={t("documents.scan.offer")}
          description={t("documents.scan.offerText")}
          onPress={picker.openSheet}
        />
      </List>
      <PickerNotice picker={picker} />
      <SourceSheet picker={picker} title={t("documents.scan.sourceTitle")} text={t("documents.scan.sourceText")} />
    </>
  );
}
