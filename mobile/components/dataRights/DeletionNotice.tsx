import type { ReactElement } from "react";

import { Callout, Text, TextButton } from "@/components/ui";
import { describePendingDeletion } from "@/lib/dataRights/descriptions";
import { useAccountState } from "@/lib/hooks/useAccount";
import { useCancelDeletion } from "@/lib/hooks/useCancelDeletion";
import { useText } from "@/lib/hooks/useText";
import { isErasureDue } from "@/lib/sync/deletions";

/** Renders nothing unless the account's deletion is requested. */
export function DeletionNotice(): ReactElement | null {
  const context = useText();
  const schedule = useAccountState((state) => state.deletionSchedule);
  const cancel = useCancelDeletion();
  if (!schedule) return null;
  return (
    <Callout tone="error" icon="trash-outline" {...describePendingDeletion(schedule, context)}>
      {!isErasureDue(schedule) && (
        <TextButton icon="arrow-undo-outline" color="text" label={context.t("deletion.cancel")} onPress={cancel.run} />
      )}
      {!!cancel.errorMessage && (
        <Text variant="captionStrong" color="error">
          {cancel.errorMessage}
        </Text>
      )}
    </Callout>
  );
}
