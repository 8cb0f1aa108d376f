import { AppState } from "react-native";

/** For useSyncExternalStore. */
export function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}
