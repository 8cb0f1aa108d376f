import type { ReactElement } from "react";

import { NoticeScreen } from "@/components/notice/NoticeScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function NoticeRoute(): ReactElement {
  return <ReturnRoute screen={NoticeScreen} allowsLocked />;
}
