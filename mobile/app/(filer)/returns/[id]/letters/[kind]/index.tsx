import type { ReactElement } from "react";

import { LetterScreen } from "@/components/notice/LetterScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function LetterRoute(): ReactElement {
  return <ReturnRoute screen={LetterScreen} allowsLocked />;
}
