import type { ReactElement } from "react";

import { AssessmentOptions } from "@/components/advice/AssessmentOptions";
import { IndividualResults } from "@/components/advice/IndividualResults";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Section } from "@/components/ui";
import type { Estimate } from "@/lib/api/types";
import { useAccount } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";

/** A couple's choice of assessment, and after filing individually, each spouse's result. */
export function AssessmentSection({ view, estimate }: ReturnScreenProps & { estimate: Estimate }): ReactElement | null {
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
  return <IndividualResults view={view} estimate={estimate} />;
}
