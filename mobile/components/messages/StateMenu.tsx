import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ChoiceCard, ErrorCallout, HeaderPanel, Icon, Sheet, Text, Touchable } from "@/components/ui";
import { changeThreadState } from "@/lib/api/messages";
import type { SupportState, Thread } from "@/lib/api/types";
import { useAction } from "@/lib/hooks/useAction";
import { useMessages } from "@/lib/hooks/useMessages";
import { SUPPORT_STATES } from "@/lib/messages/descriptions";

function StateSheet({ thread, onClose }: { thread: Thread; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { client, refreshHistory } = useMessages();
  // The count from when the sheet opened, because the sheet hides a message that arrives afterwards.
  const [messageCount] = useState(thread.messageCount);
  const change = useAction(async (state: SupportState) => {
    await changeThreadState(client, thread.id, { state, messageCount });
    await refreshHistory(thread.id);
    onClose();
  });
  return (
    <Sheet isVisible title={t("inbox.state")} text={t("inbox.stateText")} onClose={onClose}>
      <ErrorCallout message={change.errorMessage} />
      {SUPPORT_STATES.map((state) => (
        <ChoiceCard
          key={state}
          role="radio"
          label={t(`inbox.states.${state}.label`)}
          description={t(`inbox.states.${state}.description`)}
          isSelected={state === thread.state}
          onPress={() => change.run(state)}
        />
      ))}
    </Sheet>
  );
}

export function StateMenu({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t(`inbox.states.${thread.state}.label`);
  return (
    <>
      <Touchable aria-label={t("inbox.changeState", { state: label })} onPress={() => setIsOpen(true)}>
        <HeaderPanel isCompact>
          <Text variant="captionStrong" color="onHeader">
            {label}
          </Text>
          <Icon name="chevron-down" size="small" color="onHeader" />
        </HeaderPanel>
      </Touchable>
      {isOpen && <StateSheet thread={thread} onClose={() => setIsOpen(false)} />}
    </>
  );
}
