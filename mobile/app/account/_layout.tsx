import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { useSession } from "@/lib/hooks/useEnvironment";

/** The screens that every role opens from Settings. */
export default function AccountLayout(): ReactElement | null {
  const isSignedIn = useSession((state) => state.session !== null);
  return isSignedIn ? <Stack screenOptions={{ headerShown: false }} /> : null;
}
