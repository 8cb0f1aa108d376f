import type { ReactElement } from "react";

import { FilingOutcomes } from "@/components/filing/FilingOutcomes";
import { FilingPreviews } from "@/components/filing/FilingPreviews";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { useFilings } from "@/lib/hooks/useFilings";
import { isLocked } from "@/lib/returns/status";

function UnsentFilings({ view }: ReturnScreenProps): ReactElement {
  return <FilingPreviews view={view} request={useFilings(view)} />;
}

/** What the client sees on Submit and on the status screen. */
export function CaseFilings({ view }: ReturnScreenProps): ReactElement | null {
  if (isLocked(view.serverCopy)) return <FilingOutcomes view={view} />;
  return view.status === "draft" ? null : <UnsentFilings view={view} />;
}
