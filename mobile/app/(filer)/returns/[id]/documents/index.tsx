import type { ReactElement } from "react";

import { ReturnDocumentsScreen } from "@/components/documents/ReturnDocumentsScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function DocumentsRoute(): ReactElement {
  return <ReturnRoute screen={ReturnDocumentsScreen} allowsLocked />;
}
