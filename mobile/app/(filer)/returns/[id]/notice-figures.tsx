import type { ReactElement } from "react";

import { NoticeFiguresScreen } from "@/components/notice/NoticeFiguresScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function NoticeFiguresRoute(): ReactElement {
  return <ReturnRoute screen={NoticeFiguresScreen} allowsLocked />;
}
