import { useId, useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput, type TextInputProps } from "react-native";

import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { createStyles } from "@/lib/theme/theme";
import { INPUT_TEXT_STYLES, MAX_FONT_SCALE, SIZES, SPACING } from "@/lib/theme/tokens";

import { BareInput } from "./BareInput";
import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

const MAX_LARGE_FONT_SCALE = 1.3;

export interface TextFieldProps extends Omit<TextInputProps, "style" | "onFocus" | "onBlur"> {
  label: string;
  error?: string;
  prefix?: string;
  suffix?: string;
  trailing?: ReactNode;
  /** For the only input of a question, whose title is its visible label. */
  isLarge?: boolean;
  isLabelHidden?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  error,
  prefix,
  suffix,
  trailing,
  isLarge,
  isLabelHidden = isLarge,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const labelId = useId();
  const renderAffix = (text: string | undefined): ReactNode =>
    !!text && (
      <Text variant={isLarge ? "figure" : "strong"} color="textSecondary" aria-hidden>
        {text}
      </Text>
    );

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        // VoiceOver skips it and reads aria-label. TalkBack needs it for aria-labelledby.
        <Text id={labelId} variant="captionStrong" color="textSecondary" accessible={false}>
          {label}
        </Text>
      )}
      <View style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        {renderAffix(prefix)}
        <BareInput
          aria-label={label}
          aria-labelledby={isLabelHidden ? undefined : labelId}
          accessibilityHint={error ?? prefix ?? suffix}
          // iOS puts this button above a number pad, with an English label unless one is given.
          inputAccessoryViewButtonLabel={t(inputProps.enterKeyHint === "next" ? "common.next" : "common.done")}
          autoCorrect={false}
          maxFontSizeMultiplier={isLarge ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
          style={[styles.input, isLarge && styles.largeInput, inputProps.multiline && styles.multiline]}
          onFocus={() => {
            setIsFocused(true);
            onFocus?.();
          }}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
        {renderAffix(suffix)}
        {trailing}
      </View>
      <FieldError label={label} message={error} />
    </Column>
  );
}

/** label names the input in the announcement, since several can become invalid at once. */
export function FieldError({ label, message }: { label?: string; message: string | undefined }): ReactElement | null {
  useAnnouncement(label && message ? `${label}: ${message}` : message);
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size="small" color="error" />
      <Text variant="caption" color="error" role="alert" isFlexible>
        {message}
      </Text>
    </Row>
  );
}

const useStyles = createStyles((palette) => ({
  // The padding makes up for the thicker border of the focused state, so that the content does not move.
  frame: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md + 1,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    backgroundColor: palette.surface,
  },
  focused: { paddingHorizontal: SPACING.md, paddingVertical: 0, borderWidth: 2, borderColor: palette.selected },
  invalid: { borderColor: palette.error },
  input: { minHeight: SIZES.control - 4, padding: 0 },
  multiline: { minHeight: 2 * SIZES.row, paddingVertical: SPACING.md, textAlignVertical: "top" },
  largeInput: { ...INPUT_TEXT_STYLES.large, minHeight: SIZES.largeInput - 4 },
}));
