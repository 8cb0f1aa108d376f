import type { ReactElement } from "react";

import { BusinessRoute } from "@/components/business/BusinessRoute";
import { SortScreen } from "@/components/transactions/SortScreen";

export default function SortRoute(): ReactElement {
  return <BusinessRoute screen={SortScreen} />;
}
