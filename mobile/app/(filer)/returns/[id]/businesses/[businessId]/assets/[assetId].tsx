import type { ReactElement } from "react";

import { AssetScreen } from "@/components/business/AssetScreen";
import { BusinessRoute } from "@/components/business/BusinessRoute";

export default function AssetRoute(): ReactElement {
  return <BusinessRoute screen={AssetScreen} />;
}
