import type { ReactElement } from "react";

import { AccessLogScreen } from "@/components/returns/AccessLogScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function AccessLogRoute(): ReactElement {
  return <ReturnRoute screen={AccessLogScreen} allowsLocked />;
}
