import type { ReactElement, ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { useEnvironment } from "@/lib/hooks/useEnvironment";
import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Icon, IconTile, type IconName } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

type ChoiceRole = "radio" | "checkbox";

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
  icon,
  ...props
}: SelectionProps & { label: string; icon: IconName }): ReactElement {
  return (
    <ChoiceSurface role="checkbox" style={useStyles().tile} {...props}>
      <Row justify="space-between">
        <Icon name={icon} color="selected" size="large" />
        <Indicator role="checkbox" isSelected={props.isSelected} />
      </Row>
      <Text variant="strong">{label}</Text>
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
  tile: { flex: 1, justifyContent: "space-between", gap: SPACING.lg },
}));
