import type { ReactElement } from "react";

import { NoticeCheckScreen } from "@/components/notice/NoticeCheckScreen";
import { ReturnRoute } from "@/components/returns/ReturnRoute";

export default function NoticeCheckRoute(): ReactElement {
  return <ReturnRoute screen={NoticeCheckScreen} allowsLocked />;
}
