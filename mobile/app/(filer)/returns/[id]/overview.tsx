import type { ReactElement } from "react";

import { OverviewScreen } from "@/components/returns/OverviewScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function OverviewRoute(): ReactElement {
  return <ReturnRoute screen={OverviewScreen} />;
}
