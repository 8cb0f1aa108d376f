import type { ReactElement } from "react";

import { CaseLayout } from "@/components/app/CaseLayout";
import { fetchCase } from "@/lib/api/advisorConsole";
import { AdvisorCaseContext } from "@/lib/hooks/useStaffCase";

export default function AdvisorCaseLayout(): ReactElement {
  return <CaseLayout context={AdvisorCaseContext} fetchCase={fetchCase} />;
}
