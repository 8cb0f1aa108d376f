import { useRouter } from "expo-router";
import type { ReactElement, ReactNode } from "react";

import type { NoticeProps } from "@/components/notice/NoticeRoute";
import { ObjectionDeadline } from "@/components/notice/ObjectionDeadline";
import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Card, Column, List, ListRow, Text, TextButton } from "@/components/ui";
import { useText } from "@/lib/hooks/useText";
import { formatMoney } from "@/lib/i18n/format";
import { describeResultChange, describeResultLabel, describeVerdict, getFirstName } from "@/lib/notice/descriptions";
import { getEstimatedRefund, hasAdvisor, isAdverse, listMissingRoles } from "@/lib/notice/notices";
import { getNoticePath } from "@/lib/notice/routes";

interface ResultCardProps {
  refundCents: number;
  name: string | null;
  verdict: string;
  children: ReactNode;
}

function ResultCard({ refundCents, name, verdict, children }: ResultCardProps): ReactElement {
  const { t, language } = useText();
  return (
    <Card isMarked>
      <Column gap="xs">
        <Text variant="label" color="textSecondary">
          {describeResultLabel(refundCents, name, t)}
        </Text>
        <Text variant="question" color={refundCents < 0 ? "error" : "text"}>
          {formatMoney(Math.abs(refundCents), language)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {verdict}
        </Text>
      </Column>
      {children}
    </Card>
  );
}

function NoticeCard({ view, notice }: NoticeProps): ReactElement {
  const { t } = useText();
  const router = useRouter();
  const { role, refundCents, objectionDueDate } = notice;
  return (
    <ResultCard refundCents={refundCents} name={role && getFirstName(role, view)} verdict={describeVerdict(notice, t)}>
      {isAdverse(notice) && !!objectionDueDate && <ObjectionDeadline dueDate={objectionDueDate} />}
      {isAdverse(notice) && hasAdvisor(view.serverCopy) && (
        <Text variant="caption">
          {t("notice.advice.advisor.title", { name: view.serverCopy.advisorReview?.advisorName })}
        </Text>
      )}
      <TextButton
        icon="search-outline"
        label={t("notice.openCheck")}
        onPress={() => router.push(getNoticePath(view.id, "notice-check", role))}
      />
    </ResultCard>
  );
}

/** The results of the tax notices beside the estimate. */
export function AssessmentResult({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const router = useRouter();
  const { id, serverCopy } = view;
  const { assessedRefundCents, notices } = serverCopy;
  const [missingRole] = listMissingRoles(serverCopy);
  const enterNotice = (): void => router.push(getNoticePath(id, "notice", notices.length > 0 ? missingRole : null));

  if (notices.length > 0) {
    return (
      <>
        {notices.map((notice) => (
          <NoticeCard key={String(notice.role)} view={view} notice={notice} />
        ))}
        {!!missingRole && (
          <List>
            <ListRow
              icon="mail-open-outline"
              title={t("notice.enterOther", { name: getFirstName(missingRole, view) })}
              onPress={enterNotice}
            />
          </List>
        )}
      </>
    );
  }
  // A result can be stored without its notices, such as the sum of two.
  if (assessedRefundCents === null) return null;
  const verdict = describeResultChange(assessedRefundCents - getEstimatedRefund(serverCopy, null), t);
  return (
    <ResultCard refundCents={assessedRefundCents} name={null} verdict={verdict}>
      <TextButton icon="search-outline" label={t("notice.openCheck")} onPress={enterNotice} />
    </ResultCard>
  );
}
