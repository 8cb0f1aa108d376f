import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";

import { createStyles, usePalette } from "@/lib/theme/theme";
import { SIZES, SPACING, type ColorName } from "@/lib/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const LABEL_COLORS = { primary: "onAccent", secondary: "text", danger: "error", disabled: "textSecondary" } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: "primary" | "secondary" | "danger";
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
}

/** Not Paper's Button, which truncates its label to one line. */
export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isLoading,
  isDisabled,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const appearance = isDisabled && !isLoading ? "disabled" : variant;
  const color = LABEL_COLORS[appearance];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      style={[styles.button, styles[appearance]]}
    >
      {isLoading ? <ActivityIndicator size={18} color={palette[color]} /> : icon && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: ColorName;
  isSmall?: boolean;
  /** Centres a label that is narrower than the touch target. */
  isCentered?: boolean;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = "accentText",
  isSmall,
  isCentered,
}: TextButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} aria-label={label} style={[styles.textButton, isCentered && styles.centered]}>
      {icon && <Icon name={icon} color={color} size={isSmall ? "small" : "medium"} />}
      <Text variant={isSmall ? "captionStrong" : "strong"} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

export function IconButton({ label, onPress, icon, color }: TextButtonProps & { icon: IconName }): ReactElement {
  return (
    <Touchable onPress={onPress} aria-label={label} style={useStyles().iconButton}>
      <Icon name={icon} color={color} size="large" />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  button: {
    minHeight: SIZES.control,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  primary: { backgroundColor: palette.accent },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.selected },
  danger: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.error },
  disabled: { backgroundColor: palette.divider },
  textButton: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.sm,
  },
  centered: { justifyContent: "center" },
  iconButton: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: "center", justifyContent: "center" },
}));
