import type { ReactElement } from "react";

import { DetailsScreen } from "@/components/documents/DetailsScreen";
import { DocumentRoute } from "@/components/documents/DocumentRoute";

export default function DetailsRoute(): ReactElement {
  return <DocumentRoute screen={DetailsScreen} />;
}
