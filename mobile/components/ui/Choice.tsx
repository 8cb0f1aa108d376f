import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { useIsNarrow } from "@/lib/hooks/useIsNarrow";
import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING, type TextVariant } from "@/lib/theme/tokens";

import { Icon, IconTile, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChoiceRole = "radio" | "checkbox";

export interface SingleChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

interface SelectionProps {
  isSelected: boolean;
  onPress: () => void;
}

interface ChoiceSurfaceProps extends SelectionProps {
  role: ChoiceRole;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChoiceSurface({ role, isSelected, onPress, style, children }: ChoiceSurfaceProps): ReactElement {
  const { services } = useEnvironment();
  const styles = useStyles();

  function handlePress(): void {
    services.triggerHaptic("selection");
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.surface, isSelected && styles.selected, style]}
    >
      {children}
    </Touchable>
  );
}

interface SegmentProps extends SelectionProps {
  label: string;
  textVariant: TextVariant;
  style: StyleProp<ViewStyle>;
}

/** An option of a single choice that is filled while it is selected. */
export function Segment({ label, textVariant, style, isSelected, onPress }: SegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.segment, style, isSelected && styles.selectedSegment]}
    >
      <Text variant={textVariant} color={isSelected ? "onSelected" : "text"} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

function Indicator({ role, isSelected }: { role: ChoiceRole; isSelected: boolean }): ReactElement {
  const [offIcon, onIcon] =
    role === "radio" ? (["radio-button-off", "radio-button-on"] as const) : (["square-outline", "checkbox"] as const);
  return <Icon name={isSelected ? onIcon : offIcon} color={isSelected ? "selected" : "inputBorder"} size="large" />;
}

interface ChoiceCardProps extends SelectionProps {
  role: ChoiceRole;
  label: string;
  description?: string;
  icon?: IconName;
}

export function ChoiceCard({ label, description, icon, ...props }: ChoiceCardProps): ReactElement {
  return (
    <ChoiceSurface {...props}>
      <Row>
        {icon && <IconTile name={icon} />}
        <Column isFlexible>
          <Text variant="strong">{label}</Text>
          {!!description && (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          )}
        </Column>
        <Indicator role={props.role} isSelected={props.isSelected} />
      </Row>
    </ChoiceSurface>
  );
}

export function ChoiceTile({
  label,
  description,
  icon,
  ...props
}: SelectionProps & { label: string; description: string; icon: IconName }): ReactElement {
  return (
    <ChoiceSurface role="checkbox" style={useStyles().tile} {...props}>
      <Row justify="space-between">
        <Icon name={icon} color="selected" size="large" />
        <Indicator role="checkbox" isSelected={props.isSelected} />
      </Row>
      <Column>
        <Text variant="strong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </Column>
    </ChoiceSurface>
  );
}

/** One of many single choices in a Grid. */
export function ChoiceChip({
  label,
  icon,
  ...props
}: SelectionProps & { label: string; icon?: IconName }): ReactElement {
  // Half of a narrow screen holds a long German word, but not an icon too.
  const isNarrow = useIsNarrow();
  return (
    <ChoiceSurface role="radio" style={useStyles().chip} {...props}>
      <Row gap="sm">
        {icon && !isNarrow && <Icon name={icon} color="selected" />}
        <Text variant="captionStrong" isFlexible>
          {label}
        </Text>
      </Row>
    </ChoiceSurface>
  );
}

export function CheckboxRow({ label, isSelected, onPress }: SelectionProps & { label: string }): ReactElement {
  return (
    <ChoiceSurface role="checkbox" isSelected={isSelected} onPress={onPress}>
      <Row align="flex-start">
        <Indicator role="checkbox" isSelected={isSelected} />
        <Text variant="caption" isFlexible>
          {label}
        </Text>
      </Row>
    </ChoiceSurface>
  );
}

/** A checkbox as a row of a list, which draws the border. */
export function CheckRow({ isSelected, onPress, children }: SelectionProps & { children: ReactNode }): ReactElement {
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={useStyles().checkRow}>
      <Row>
        <Indicator role="checkbox" isSelected={isSelected} />
        {children}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  // The padding makes up for the thicker border of the selected state, so that the content does not move.
  surface: {
    minHeight: SIZES.row,
    justifyContent: "center",
    padding: SPACING.md + 1,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  selected: {
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: palette.selected,
    backgroundColor: palette.accentContainer,
  },
  segment: { minHeight: SIZES.touchTarget, justifyContent: "center" },
  selectedSegment: { backgroundColor: palette.selected, borderColor: palette.selected },
  checkRow: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  chip: { flex: 1, minHeight: SIZES.control, paddingVertical: SPACING.xs },
  tile: { flex: 1, justifyContent: "flex-start", gap: SPACING.sm },
}));
