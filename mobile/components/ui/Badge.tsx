import type { ReactElement } from "react";
import { View } from "react-native";

import { usePalette } from "@/lib/theme/theme";
import { SPACING, TONES, type Tone } from "@/lib/theme/tokens";

import { Text } from "./Text";

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactElement {
  const backgroundColor = usePalette()[TONES[tone].container];
  return (
    <View style={{ backgroundColor, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs, flexShrink: 1 }}>
      <Text variant="tag" color={TONES[tone].color}>
        {label}
      </Text>
    </View>
  );
}
