import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { BareInput } from "./BareInput";
import { IconButton } from "./Button";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

const MAX_INPUT_HEIGHT = 132;

interface MessageInputProps {
  value: string;
  label: string;
  attachLabel: string;
  sendLabel: string;
  isInvalid: boolean;
  onChangeText: (text: string) => void;
  onAttach: () => void;
  /** Without it, the send button is disabled. */
  onSend?: () => void;
}

export function MessageInput({ label, isInvalid, onSend, ...props }: MessageInputProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.row}>
      <IconButton icon="attach" color="selected" label={props.attachLabel} onPress={props.onAttach} />
      <BareInput
        multiline
        aria-label={label}
        placeholder={label}
        value={props.value}
        onChangeText={props.onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focused, isInvalid && styles.invalid]}
      />
      <Touchable aria-label={props.sendLabel} onPress={onSend} style={[styles.sendButton, !onSend && styles.disabled]}>
        <Icon name="arrow-up" size="large" color={onSend ? "onAccent" : "textSecondary"} />
      </Touchable>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  // The attach icon, not its larger touch target, lines up with the content above.
  row: { flexDirection: "row", alignItems: "flex-end", marginLeft: -SPACING.md },
  input: {
    minHeight: SIZES.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.md - 1,
    paddingBottom: SPACING.md - 1,
    borderWidth: 1,
    borderColor: palette.inputBorder,
  },
  focused: { borderColor: palette.selected },
  invalid: { borderColor: palette.error },
  sendButton: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    marginLeft: SPACING.sm,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.accent,
  },
  disabled: { backgroundColor: palette.divider },
}));
