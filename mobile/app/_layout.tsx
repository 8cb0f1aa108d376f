import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { AppShell } from "@/components/app/AppShell";
import { useSession } from "@/lib/hooks/useEnvironment";

export { CrashScreen as ErrorBoundary } from "@/components/app/CrashScreen";

export default function RootLayout(): ReactElement {
  const role = useSession((state) => state.session?.user.role);
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={role === undefined}>
          <Stack.Screen name="(auth)/welcome" />
          <Stack.Screen name="(auth)/sign-up" />
          <Stack.Screen name="(auth)/sign-in" />
          <Stack.Screen name="(auth)/password-reset" />
          <Stack.Screen name="(auth)/legal/[page]" />
        </Stack.Protected>
        <Stack.Protected guard={role === "filer"}>
          <Stack.Screen name="(filer)" />
        </Stack.Protected>
        <Stack.Protected guard={role === "advisor"}>
          <Stack.Screen name="(advisor)" />
        </Stack.Protected>
        <Stack.Protected guard={role === "agent"}>
          <Stack.Screen name="(support)" />
        </Stack.Protected>
        <Stack.Protected guard={role !== undefined}>
          <Stack.Screen name="account" />
        </Stack.Protected>
        <Stack.Screen name="open" options={{ animation: "none" }} />
      </Stack>
    </AppShell>
  );
}
