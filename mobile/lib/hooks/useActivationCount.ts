import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Rises whenever the app returns to the foreground. An effect lists it to check what may have changed meanwhile. */
export function useActivationCount(): number {
  const [activationCount, setActivationCount] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") setActivationCount((count) => count + 1);
    });
    return () => subscription.remove();
  }, []);
  return activationCount;
}
