import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { usePalette } from "@/lib/theme/theme";
import { SIZES, SPACING, TONES, type Tone } from "@/lib/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

interface CalloutProps {
  tone: Tone;
  icon?: IconName;
  title?: string;
  text?: string;
  children?: ReactNode;
}

export function Callout({ tone, icon, title, text, children }: CalloutProps): ReactElement {
  const palette = usePalette();
  const { color, container } = TONES[tone];
  const colors = { backgroundColor: palette[container], borderLeftColor: palette[tone] };
  return (
    <View role={tone === "error" ? "alert" : undefined} style={[styles.callout, colors]}>
      {icon && <Icon name={icon} color={color} />}
      <Column isFlexible gap="xs" justify="center">
        {!!title && <Text variant="strong">{title}</Text>}
        {!!text && (
          <Text variant="caption" color={title ? "textSecondary" : "text"}>
            {text}
          </Text>
        )}
        {children}
      </Column>
    </View>
  );
}

/** Renders nothing without a message. */
export function ErrorCallout({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  return message ? <Callout tone="error" icon="alert-circle-outline" text={message} /> : null;
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderLeftWidth: SIZES.marker,
  },
});
