import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BusinessStatements } from "@/components/business/BusinessStatements";
import { EstimateBreakdown } from "@/components/estimate/EstimateBreakdown";
import { EmptyState } from "@/components/ui";
import { useAdvisorCase } from "@/lib/hooks/useStaffCase";

import { CaseFilings } from "./CaseFilings";

export function CaseCalculation(): ReactElement {
  const { t } = useTranslation();
  const { view } = useAdvisorCase();
  if (!view.estimate)
    return <EmptyState illustration="euro" title={t("case.noEstimate")} text={t("case.stages.draft.text")} />;
  return (
    <>
      <CaseFilings view={view} />
      <EstimateBreakdown view={view} estimate={view.estimate} />
      {view.serverCopy.filerType === "business" && (
        <BusinessStatements key={view.serverCopy.revision} returnId={view.id} />
      )}
    </>
  );
}
