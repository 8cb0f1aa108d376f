import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "@/lib/theme/theme";
import { CONTENT_COLUMN_STYLE, SPACING } from "@/lib/theme/tokens";

/** Put it directly into ScreenFrame, from whose top it measures. The content shrinks as the keyboard opens. */
export function ChatFrame({ bottomBar, children }: { bottomBar: ReactNode; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    // The keyboard covers the inset.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.flexible}>
      <View style={[styles.flexible, CONTENT_COLUMN_STYLE]}>{children}</View>
      {!!bottomBar && (
        <View style={[styles.bar, { paddingBottom: bottomInset }]}>
          <View style={[CONTENT_COLUMN_STYLE, styles.barContent]}>{bottomBar}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((palette) => ({
  flexible: { flex: 1 },
  bar: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.divider },
  barContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
