import type { ReactElement } from "react";

import { ReturnRoute } from "@/components/returns/ReturnRoute";
import { ReviewScreen } from "@/components/review/ReviewScreen";

export default function ReviewRoute(): ReactElement {
  return <ReturnRoute screen={ReviewScreen} />;
}
