import type { ReactElement } from "react";

import { StatusScreen } from "@/components/filing/StatusScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function StatusRoute(): ReactElement {
  return <ReturnRoute screen={StatusScreen} allowsLocked />;
}
