import { useRouter } from "expo-router";
import type { ReactElement } from "react";

import { Icon, LinkStrip, StripItem, Text } from "@/components/ui";

/** Leads from an advisor thread to its return. */
export function ReturnLink({ label, path }: { label: string; path: string }): ReactElement {
  const router = useRouter();
  return (
    <LinkStrip>
      <StripItem onPress={() => router.push(path)}>
        <Icon name="document-text-outline" color="accentText" />
        <Text variant="captionStrong">{label}</Text>
      </StripItem>
    </LinkStrip>
  );
}
