import type { ReactElement } from "react";

import { BusinessRoute } from "@/components/business/BusinessRoute";
import { TransactionListScreen } from "@/components/transactions/TransactionListScreen";

export default function TransactionListRoute(): ReactElement {
  return <BusinessRoute screen={TransactionListScreen} />;
}
