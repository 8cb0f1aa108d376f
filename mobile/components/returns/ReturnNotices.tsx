import type { ReactElement } from "react";

import { PartialFilingNotice, RejectionNotices } from "@/components/filing/FilingNotices";
import { Callout, Text, TextButton } from "@/components/ui";
import { useAccount } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";
import { findStepByPath } from "@/lib/interview/navigation";
import { resolvePath } from "@/lib/interview/paths";
import { formatAnswer, getFieldLabel } from "@/lib/returns/descriptions";
import { isOverdue } from "@/lib/returns/status";
import type { ReturnView } from "@/lib/returns/view";
import { updateCachedReturn, type RejectedEdit } from "@/lib/store/accountStore";

import { BlockMessage } from "./BlockMessage";

export function RejectedEditsNotice({ view }: { view: ReturnView }): ReactElement | null {
  const { t, language } = useText();
  const { store } = useAccount();
  if (view.rejectedEdits.length === 0) return null;

  function describeEdit({ edit, reason }: RejectedEdit): string {
    const step = findStepByPath(view.steps, edit.path);
    const field = step?.visibleFields.find(({ path }) => resolvePath(path, step.itemId) === edit.path);
    const label = step && field ? getFieldLabel(step, field, t) : t("rejectedEdits.change");
    const value =
      edit.type === "set" && edit.value !== null && step && field && formatAnswer(step, field, edit.value, language, t);
    return t(`rejectedEdits.${reason}`, { label: value ? `${label} (${value})` : label });
  }

  return (
    <Callout tone="error" icon="alert-circle-outline" title={t("rejectedEdits.title")}>
      {view.rejectedEdits.map((rejectedEdit, index) => (
        <Text key={index} variant="caption">
          {describeEdit(rejectedEdit)}
        </Text>
      ))}
      <TextButton
        isSmall
        label={t("common.understood")}
        onPress={() => updateCachedReturn(store, view.id, () => ({ rejectedEdits: [] }))}
      />
    </Callout>
  );
}

export function PastDeadlineNotice({ view, onClose }: { view: ReturnView; onClose?: () => void }): ReactElement | null {
  const { t } = useText();
  const { filingDutyReasons, minAdvisorFeeCents } = view.serverCopy;
  if (!isOverdue(view.serverCopy)) return null;
  const text = t("filingDuty.pastDeadlineText", {
    reason: t(`filingDuty.reasons.${filingDutyReasons[0]}`),
    minAdvisorFeeCents,
  });
  return (
    <Callout
      tone="error"
      icon="calendar-outline"
      title={t("filingDuty.pastDeadlineTitle", { year: view.year })}
      text={text}
    >
      {onClose && <TextButton isSmall label={t("common.understood")} onPress={onClose} />}
    </Callout>
  );
}

export function PlanNotice({ view }: { view: ReturnView }): ReactElement | null {
  const { t } = useText();
  const notice = view.serverCopy.planNotice;
  if (!notice) return null;
  const plan = t(`plans.${notice.planId}.name`);
  return (
    <Callout tone="accent" icon="information-circle-outline" title={t(`plans.notices.${notice.kind}.title`, { plan })}>
      {!!notice.reason && <Text selectable>{notice.reason}</Text>}
      <Text variant="caption" color="textSecondary">
        {t(`plans.notices.${notice.kind}.text`)}
      </Text>
    </Callout>
  );
}

/** Everything about a return that needs the user's attention. */
export function ReturnNotices({ view }: { view: ReturnView }): ReactElement {
  return (
    <>
      {view.blockReasons.length > 0 && <BlockMessage reasons={view.blockReasons} />}
      <RejectionNotices view={view} />
      <PartialFilingNotice view={view} />
      <PlanNotice view={view} />
      <PastDeadlineNotice view={view} />
      <RejectedEditsNotice view={view} />
    </>
  );
}
