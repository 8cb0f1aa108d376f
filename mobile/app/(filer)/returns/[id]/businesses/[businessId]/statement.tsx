import type { ReactElement } from "react";

import { BusinessRoute } from "@/components/business/BusinessRoute";
import { StatementScreen } from "@/components/business/StatementScreen";

export default function StatementRoute(): ReactElement {
  return <BusinessRoute screen={StatementScreen} />;
}
