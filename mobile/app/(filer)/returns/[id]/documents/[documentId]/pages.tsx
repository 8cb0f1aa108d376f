import type { ReactElement } from "react";

import { DocumentRoute } from "@/components/documents/DocumentRoute";
import { ViewerScreen } from "@/components/documents/ViewerScreen";

export default function ViewerRoute(): ReactElement {
  return <DocumentRoute screen={ViewerScreen} />;
}
