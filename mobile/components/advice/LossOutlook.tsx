import type { ReactElement } from "react";

import type { ReturnScreenProps } from "@/components/returns/ReturnRoute";
import { Callout, Text, TextButton } from "@/components/ui";
import { calculateWaiverGain, listLossUses } from "@/lib/advice/lossOutlook";
import { useAccount, useReturnViews } from "@/lib/hooks/useAccount";
import { useText } from "@/lib/hooks/useText";
import { isLocked } from "@/lib/returns/status";

/** Says which of the user's other years would use this year's loss, and whether that saves any tax. */
export function LossOutlook({ view }: ReturnScreenProps): ReactElement | null {
  const { t } = useText();
  const { sync } = useAccount();
  const views = useReturnViews();
  const lossCents = view.estimate?.lossCents;
  if (!lossCents || isLocked(view.serverCopy)) return null;

  const uses = listLossUses(view, views);
  const hasUseWithoutSaving = uses.some(({ savingCents }) => savingCents <= 0);
  const isWaived = !!view.answers.household?.waivesLossCarryBack;
  const toggleWaiver = (): void =>
    sync.saveEdits(view.id, [{ type: "set", path: "household.waivesLossCarryBack", value: !isWaived }]);
  const gainCents = calculateWaiverGain(view, views);
  const waiveLabel = t(gainCents > 0 ? "loss.waiveWithGain" : "loss.waiveCarryBack", { gainCents });
  return (
    <Callout
      tone={hasUseWithoutSaving ? "accent" : "info"}
      icon={hasUseWithoutSaving ? "alert-circle-outline" : "arrow-redo-outline"}
      title={t(hasUseWithoutSaving ? "loss.noSavingTitle" : "loss.title", { lossCents })}
      text={`${t(isWaived ? "loss.forwardText" : "loss.backText")} ${t("loss.otherYears")}`}
    >
      {uses.map((use) => (
        <Text key={use.year} variant="captionStrong">
          {t(use.savingCents > 0 ? "loss.saving" : "loss.noSaving", { ...use })}
        </Text>
      ))}
      <TextButton
        isSmall
        icon="swap-horizontal"
        label={isWaived ? t("loss.allowCarryBack") : waiveLabel}
        onPress={toggleWaiver}
      />
    </Callout>
  );
}
