import type { ReactElement } from "react";

import { SubmitScreen } from "@/components/filing/SubmitScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function SubmitRoute(): ReactElement {
  return <ReturnRoute screen={SubmitScreen} allowsLocked />;
}
