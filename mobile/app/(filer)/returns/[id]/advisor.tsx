import type { ReactElement } from "react";

import { AdvisorScreen } from "@/components/advisor/AdvisorScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function AdvisorRoute(): ReactElement {
  return <ReturnRoute screen={AdvisorScreen} allowsLocked />;
}
