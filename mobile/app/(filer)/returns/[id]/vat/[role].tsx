import type { ReactElement } from "react";

import { VatScreen } from "@/components/business/VatScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function VatRoute(): ReactElement {
  return <ReturnRoute screen={VatScreen} allowsLocked />;
}
