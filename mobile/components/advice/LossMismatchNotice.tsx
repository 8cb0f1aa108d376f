import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, Text, TextButton } from "@/components/ui";
import { createLossCorrectionEdits } from "@/lib/advice/carryOver";
import { listLossMismatches, type LossMismatch } from "@/lib/advice/lossOutlook";
import { useAccount, useReturnViews } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";
import { getPersonName } from "@/lib/returns/descriptions";

/** The tax office's notice decides the balance, so a mismatch is pointed out but does not block the return. */
export function LossMismatchNotice({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const { sync } = useAccount();
  const views = useReturnViews();
  const mismatches = listLossMismatches(view, views);
  if (mismatches.length === 0) return null;

  function describeMismatch(mismatch: LossMismatch): string {
    const label = t(`pages.carriedLosses.fields.${mismatch.kind}`);
    const subject = mismatch.role === "spouse" ? `${getPersonName("spouse", view, t)}, ${label}` : label;
    return t("loss.mismatch", { ...mismatch, subject });
  }

  function correctLosses(): void {
    const roles = [...new Set(mismatches.map(({ role }) => role))];
    sync.saveEdits(
      view.id,
      roles.flatMap((role) => createLossCorrectionEdits(role, view, views)),
    );
  }

  const { sourceYear } = mismatches[0];
  return (
    <Callout
      tone="accent"
      icon="alert-circle-outline"
      title={t("loss.mismatchTitle", { sourceYear })}
      text={t("loss.mismatchText")}
    >
      {mismatches.map((mismatch) => (
        <Text key={mismatch.role + mismatch.kind} variant="captionStrong">
          {describeMismatch(mismatch)}
        </Text>
      ))}
      <TextButton isSmall label={t("loss.useSource", { sourceYear })} onPress={correctLosses} />
    </Callout>
  );
}
