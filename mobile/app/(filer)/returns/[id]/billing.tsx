import type { ReactElement } from "react";

import { BillingScreen } from "@/components/billing/BillingScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function BillingRoute(): ReactElement {
  return <ReturnRoute screen={BillingScreen} allowsLocked />;
}
