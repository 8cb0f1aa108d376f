import type { ReactElement } from "react";

import { LetterPreviewScreen } from "@/components/notice/LetterPreviewScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function LetterPreviewRoute(): ReactElement {
  return <ReturnRoute screen={LetterPreviewScreen} allowsLocked />;
}
