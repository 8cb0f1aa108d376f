import type { ReactElement } from "react";

import { DocumentRoute } from "@/components/documents/DocumentRoute";
import { ScanScreen } from "@/components/documents/ScanScreen";

export default function ScanRoute(): ReactElement {
  return <DocumentRoute screen={ScanScreen} />;
}
