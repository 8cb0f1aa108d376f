import type { ReactElement } from "react";

import { CaseLayout } from "@/components/app/CaseLayout";
import { fetchSupportCase } from "@/lib/api/supportConsole";
import { SupportCaseContext } from "@/lib/hooks/useStaffCase";

export default function SupportCaseLayout(): ReactElement {
  return <CaseLayout context={SupportCaseContext} fetchCase={fetchSupportCase} />;
}
