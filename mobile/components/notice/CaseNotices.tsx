import { Fragment, type ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Card, Column, Text } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { describeVerdict, getFirstName } from "@/lib/notice/descriptions";
import { isAdverse } from "@/lib/notice/notices";

import { Differences } from "./Differences";
import { ObjectionDeadline } from "./ObjectionDeadline";

/** What the advisor needs to decide on an objection. */
export function CaseNotices({ view }: ReturnScreenProps): ReactElement[] {
  const { t } = useText();
  return view.serverCopy.notices.map((notice) => {
    const { role, noticeDate, objectionDueDate } = notice;
    const title = t(noticeDate ? "notice.case.dated" : "notice.case.undated", { noticeDate });
    return (
      <Fragment key={String(role)}>
        <Card isMarked>
          <Column gap="xs">
            <Text variant="label" color="textSecondary">
              {role ? `${title} · ${getFirstName(role, view)}` : title}
            </Text>
            <Text variant="header">{describeVerdict(notice, t)}</Text>
            {isAdverse(notice) && (
              <Text variant="caption" color="textSecondary">
                {t("notice.case.task")}
              </Text>
            )}
          </Column>
          {!!objectionDueDate && <ObjectionDeadline dueDate={objectionDueDate} />}
        </Card>
        <Differences view={view} notice={notice} />
      </Fragment>
    );
  });
}
