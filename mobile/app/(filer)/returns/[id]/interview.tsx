import type { ReactElement } from "react";

import { InterviewScreen } from "@/components/interview/InterviewScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function InterviewRoute(): ReactElement {
  return <ReturnRoute screen={InterviewScreen} />;
}
