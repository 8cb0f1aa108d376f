import type { ReactElement } from "react";

import { BusinessRoute } from "@/components/business/BusinessRoute";
import { TransactionScreen } from "@/components/transactions/TransactionScreen";

export default function TransactionRoute(): ReactElement {
  return <BusinessRoute screen={TransactionScreen} />;
}
