import type { ReactElement } from "react";

import { EstimateScreen } from "@/components/estimate/EstimateScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function EstimateRoute(): ReactElement {
  return <ReturnRoute screen={EstimateScreen} allowsLocked />;
}
