import type { ReactElement } from "react";

import { DocumentRoute } from "@/components/documents/DocumentRoute";
import { DetailsScreen } from "@/components/documents/DetailsScreen";

export default function DetailsRoute(): ReactElement {
  return <DocumentRoute screen={DetailsScreen} />;
}
