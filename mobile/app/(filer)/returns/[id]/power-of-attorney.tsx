import type { ReactElement } from "react";

import { PowerOfAttorneyScreen } from "@/components/plans/PowerOfAttorneyScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function PowerOfAttorneyRoute(): ReactElement {
  return <ReturnRoute screen={PowerOfAttorneyScreen} />;
}
