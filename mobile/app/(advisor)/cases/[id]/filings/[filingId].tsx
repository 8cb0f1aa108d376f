import type { ReactElement } from "react";

import { FilingScreen } from "@/components/filing/FilingScreen";
import { useAdvisorCase } from "@/lib/hooks/useStaffCase";

export default function CaseFilingRoute(): ReactElement {
  return <FilingScreen view={useAdvisorCase().view} />;
}
