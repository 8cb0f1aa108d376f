import { useLocalSearchParams, useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui";
import { findStatementStep } from "@/lib/documents/links";
import { getStepPath } from "@/lib/returns/routes";

import type { DocumentScreenProps } from "./DocumentRoute";

/** Leaves a scan for its employment's questions. They are the previous screen, unless a document opened the scan. */
export function ManualEntryButton({ view, document }: DocumentScreenProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const { origin } = useLocalSearchParams<{ origin?: "document" }>();

  function openQuestions(): void {
    const step = findStatementStep(view.steps, document.linkedAnswer);
    if (origin === "document" && step) router.replace(getStepPath(view.id, step.key));
    else router.back();
  }

  return <Button variant="secondary" label={t("documents.scan.typeInstead")} onPress={openQuestions} />;
}
