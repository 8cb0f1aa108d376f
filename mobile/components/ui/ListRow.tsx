import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useHasLargeText } from "@/lib/hooks/useHasLargeText";
import { SIZES, SPACING, type ColorName } from "@/lib/theme/tokens";

import { Icon, IconTile, type IconName } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface RowFrameProps {
  onPress?: () => void;
  /** What a screen reader says in place of the content of a pressable row. */
  label?: string;
  isCompact?: boolean;
  isExpanded?: boolean;
  /** Makes a pressable row a switch in this state. */
  isOn?: boolean;
  children: ReactNode;
}

export function RowFrame({ onPress, label, isCompact, isExpanded, isOn, children }: RowFrameProps): ReactElement {
  const style = [styles.row, isCompact && styles.compact];
  if (!onPress) {
    return (
      <View accessible style={style}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      role={isOn === undefined ? "button" : "switch"}
      aria-checked={isOn}
      onPress={onPress}
      aria-label={label}
      aria-expanded={isExpanded}
      style={style}
    >
      {children}
    </Touchable>
  );
}

/** Controls that belong to the row above. They are not nested in it, where a screen reader could not reach them. */
export function RowFooter({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.footer}>{children}</View>;
}

interface ListRowProps extends Pick<RowFrameProps, "label" | "isOn"> {
  title: string;
  description?: string;
  descriptionColor?: ColorName;
  icon?: IconName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  descriptionColor = "textSecondary",
  icon,
  trailing,
  label,
  isOn,
  onPress,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <RowFrame onPress={onPress} label={label} isOn={isOn}>
      {icon && !hasLargeText && <IconTile name={icon} />}
      <Column isFlexible>
        <Text variant="strong">{title}</Text>
        {!!description && (
          <Text variant="caption" color={descriptionColor}>
            {description}
          </Text>
        )}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-forward" color="textSecondary" />)}
    </RowFrame>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  note?: string;
  isError?: boolean;
  onPress?: () => void;
}

export function ValueRow({ label, value, note, isError, onPress }: ValueRowProps): ReactElement {
  return (
    <RowFrame onPress={onPress} isCompact>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text variant="strong" color={isError ? "error" : "text"}>
          {value}
        </Text>
        {!!note && (
          <Text variant="caption" color="textSecondary">
            {note}
          </Text>
        )}
      </Column>
      {onPress && (
        <Icon name={isError ? "alert-circle" : "chevron-forward"} color={isError ? "error" : "textSecondary"} />
      )}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.row,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  footer: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  compact: { minHeight: SIZES.touchTarget, paddingVertical: SPACING.sm },
});
