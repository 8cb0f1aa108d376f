import type { TaxReturn } from "@/lib/api/types";
import { createReturnView, type ReturnView } from "@/lib/returns/view";
import { EMPTY_LOCAL_STATE } from "@/lib/store/accountStore";

/** Nothing of a return is stored on an advisor's phone, so the view has no local state. */
export function createCaseView(serverCopy: TaxReturn): ReturnView {
  return { ...createReturnView({ ...EMPTY_LOCAL_STATE, serverCopy }), isAdvisorView: true };
}
