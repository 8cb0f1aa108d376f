import { Stack } from "expo-router";
import type { ReactElement } from "react";

import { LinkOpener } from "@/components/links/LinkOpener";
import { useSession } from "@/lib/hooks/useEnvironment";

import { MessagesProvider } from "./MessagesProvider";

export function StaffLayout(): ReactElement | null {
  const user = useSession((state) => state.session?.user);
  if (!user) return null;
  return (
    <MessagesProvider key={user.id} user={user}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
      </Stack>
      <LinkOpener user={user} />
    </MessagesProvider>
  );
}
