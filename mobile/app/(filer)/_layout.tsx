import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { AccountProvider } from "@/components/app/AccountProvider";
import { LinkOpener } from "@/components/links/LinkOpener";
import { useSession } from "@/lib/hooks/useEnvironment";

// A deep link pushes its screen on top of the tabs.
export const unstable_settings = { anchor: "(tabs)" };

export default function FilerLayout(): ReactElement | null {
  const user = useSession((state) => state.session?.user);
  if (!user) return null;
  return (
    <AccountProvider key={user.id} user={user}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <LinkOpener user={user} />
    </AccountProvider>
  );
}
