import { useNavigation } from "expo-router";
import { usePreventRemove, type NavigationAction } from "expo-router/react-navigation";
import { useState, type RefObject } from "react";

interface DiscardGuard {
  isAsking: boolean;
  leave: () => void;
  stay: () => void;
}

/** Holds back the back button and the back swipe while a screen has unsaved changes, until the user has decided. */
export function useDiscardGuard(hasChanges: boolean, isSavedRef: RefObject<boolean>): DiscardGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  // An action that is dispatched again passes the guard that held it.
  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isSavedRef.current ? navigation.dispatch(action) : setHeldAction(action),
  );
  return {
    isAsking: heldAction !== null,
    stay: () => setHeldAction(null),
    leave() {
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
