import type { ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface PagerProps {
  label: string;
  previousLabel: string;
  nextLabel: string;
  /** Without its handler, a button is disabled. */
  onPrevious?: () => void;
  onNext?: () => void;
}

/** The bottom bar of a screen that shows one page of several. */
export function Pager({ label, previousLabel, nextLabel, onPrevious, onNext }: PagerProps): ReactElement {
  const styles = useStyles();
  const renderButton = (icon: IconName, buttonLabel: string, onPress?: () => void): ReactElement => (
    <Touchable aria-label={buttonLabel} onPress={onPress} style={styles.button}>
      <Icon name={icon} size="large" color={onPress ? "selected" : "divider"} />
    </Touchable>
  );
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {renderButton("chevron-back", previousLabel, onPrevious)}
      <Text variant="strong" align="center" isTabular isFlexible>
        {label}
      </Text>
      {renderButton("chevron-forward", nextLabel, onNext)}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.surface,
  },
  button: { height: SIZES.row, justifyContent: "center", paddingHorizontal: SPACING.xl },
}));
