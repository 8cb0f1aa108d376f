import type { ReactElement } from "react";

import { PlanScreen } from "@/components/plans/PlanScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function PlanRoute(): ReactElement {
  return <ReturnRoute screen={PlanScreen} />;
}
