import { Redirect } from "expo-router";
import type { ComponentType, ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import type { TaxNotice } from "@/lib/api/types";
import { useNoticeRole } from "@/lib/hooks/useNotice";
import { findNotice } from "@/lib/notice/notices";
import { getReturnPath } from "@/lib/returns/routes";

export interface NoticeProps extends ReturnScreenProps {
  notice: TaxNotice;
}

/** Renders a screen for the stored notice that the route names. */
export function NoticeRoute({
  view,
  screen: NoticeContent,
}: ReturnScreenProps & { screen: ComponentType<NoticeProps> }): ReactElement {
  const role = useNoticeRole(view);
  const notice = role === undefined ? undefined : findNotice(view.serverCopy, role);
  return notice ? <NoticeContent view={view} notice={notice} /> : <Redirect href={getReturnPath(view.id, "status")} />;
}
