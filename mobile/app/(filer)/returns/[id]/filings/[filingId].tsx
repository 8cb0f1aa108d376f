import type { ReactElement } from "react";

import { FilingScreen } from "@/components/filing/FilingScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function FilingRoute(): ReactElement {
  return <ReturnRoute screen={FilingScreen} allowsLocked />;
}
