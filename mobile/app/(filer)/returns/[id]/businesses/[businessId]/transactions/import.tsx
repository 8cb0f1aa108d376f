import type { ReactElement } from "react";

import { BusinessRoute } from "@/components/business/BusinessRoute";
import { ImportScreen } from "@/components/transactions/ImportScreen";

export default function ImportRoute(): ReactElement {
  return <BusinessRoute screen={ImportScreen} />;
}
