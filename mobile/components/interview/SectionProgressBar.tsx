import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ProgressBar } from "@/components/ui";
import { listSections } from "@/lib/interview/navigation";
import type { ReturnView } from "@/lib/returns/view";

export function SectionProgressBar({ view }: { view: ReturnView }): ReactElement {
  const { t } = useTranslation();
  const fractions = listSections(view.steps, view.answers).map(
    ({ steps, openSteps }) => 1 - openSteps.length / steps.length,
  );
  return <ProgressBar fractions={fractions} label={t("interview.progress")} />;
}
