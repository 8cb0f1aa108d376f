import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type ReactElement, type RefObject } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmationSheet } from "@/components/ui";

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Set before leaving after a save, when hasChanges is still true. */
  isSavedRef: RefObject<boolean>;
  /** The parent of the translation keys discardTitle, discardText and discard. */
  textKey: string;
}

/** Asks before the back button or the back swipe leaves a screen with unsaved changes. */
export function DiscardGuard({ hasChanges, isSavedRef, textKey }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  // An action that is dispatched again passes the guard that prevented it. dispatch would make this route its source,
  // and a parent stack ignores an action whose source it does not hold.
  const repeatAction = (action: NavigationAction): void => navigation.dispatch({ source: undefined, ...action });
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSavedRef.current ? repeatAction(action) : setPendingAction(action),
  );

  function discardChanges(): void {
    setPendingAction(null);
    if (pendingAction) repeatAction(pendingAction);
  }

  return (
    <ConfirmationSheet
      isVisible={pendingAction !== null}
      title={t(`${textKey}.discardTitle`)}
      text={t(`${textKey}.discardText`)}
      confirmLabel={t(`${textKey}.discard`)}
      onConfirm={discardChanges}
      onClose={() => setPendingAction(null)}
    />
  );
}
