import { useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, useWindowDimensions, View, type ViewProps } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "@/lib/theme/theme";
import { CONTENT_COLUMN_STYLE, SPACING } from "@/lib/theme/tokens";

import { ConnectionBanner } from "./ConnectionBanner";
import { Header, type HeaderProps } from "./Header";

// With large text, a footer that holds a message scrolls instead of covering the content.
const MAX_FOOTER_SHARE = 0.45;

interface BodyProps {
  /** Continues the header and scrolls with the content. */
  hero?: ReactNode;
  /** Pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** For content whose first row is a touch target with spacing of its own. */
  isFlush?: boolean;
  children?: ReactNode;
}

interface FooterProps {
  onLayout?: ViewProps["onLayout"];
  children: ReactNode;
}

/** ScreenBody has its own. This is for a body that scrolls by itself, such as a SectionedList. */
export function ScreenFooter({ onLayout, children }: FooterProps): ReactElement {
  const styles = useStyles();
  return (
    <View onLayout={onLayout} style={[styles.footer, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <ScrollView
        style={{ maxHeight: useWindowDimensions().height * MAX_FOOTER_SHARE }}
        contentContainerStyle={[styles.column, styles.footerContent]}
        keyboardShouldPersistTaps="always"
        alwaysBounceVertical={false}
      >
        {children}
      </ScrollView>
    </View>
  );
}

export function ScreenBody({ hero, footer, isFlush, children }: BodyProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useSafeAreaInsets().bottom;
  const [measuredHeight, setMeasuredHeight] = useState(0);
  // Above the keyboard, the footer moves down by the inset, which the keyboard covers.
  const footerHeight = footer ? Math.max(0, measuredHeight - bottomInset) : 0;

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xxl}
        extraKeyboardSpace={footer ? -bottomInset : 0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.scrollContent}
      >
        {!!hero && (
          <View style={styles.hero}>
            <View style={styles.overscroll} />
            <View style={[styles.column, styles.heroContent]}>{hero}</View>
          </View>
        )}
        <View
          style={[
            styles.column,
            styles.content,
            isFlush && styles.flush,
            !footer && { paddingBottom: SPACING.lg + bottomInset },
          ]}
        >
          {children}
        </View>
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <ScreenFooter onLayout={(event) => setMeasuredHeight(event.nativeEvent.layout.height)}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}

interface FrameProps extends HeaderProps {
  hasConnectionBanner?: boolean;
  children?: ReactNode;
}

/** The header alone, for a screen whose ScreenBody changes beneath it. */
export function ScreenFrame({ hasConnectionBanner = true, children, ...headerProps }: FrameProps): ReactElement {
  return (
    <View style={useStyles().screen}>
      <Header {...headerProps} />
      {hasConnectionBanner && <ConnectionBanner />}
      {children}
    </View>
  );
}

export function Screen({
  hero,
  footer,
  children,
  ...frameProps
}: FrameProps & Omit<BodyProps, "isFlush">): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScreenBody hero={hero} footer={footer}>
        {children}
      </ScreenBody>
    </ScreenFrame>
  );
}

const useStyles = createStyles((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  scrollContent: { flexGrow: 1 },
  column: { ...CONTENT_COLUMN_STYLE, padding: SPACING.lg },
  hero: { backgroundColor: palette.header },
  // Keeps the header's colour above the hero when iOS bounces at the top.
  overscroll: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: "100%",
    height: 1000,
    backgroundColor: palette.header,
  },
  heroContent: { paddingTop: SPACING.md, paddingBottom: SPACING.xl, gap: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.lg },
  flush: { paddingTop: SPACING.xs },
  footer: { backgroundColor: palette.surface, borderTopWidth: 1, borderTopColor: palette.divider },
  footerContent: { paddingVertical: SPACING.md, gap: SPACING.sm },
}));
