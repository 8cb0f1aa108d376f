import type { ReactElement } from "react";

import { AssetsScreen } from "@/components/business/AssetsScreen";
import { BusinessRoute } from "@/components/business/BusinessRoute";

export default function AssetsRoute(): ReactElement {
  return <BusinessRoute screen={AssetsScreen} />;
}
