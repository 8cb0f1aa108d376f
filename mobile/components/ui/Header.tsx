import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

import { IconButton } from "./Button";
import { Text } from "./Text";

export interface HeaderProps {
  /** Without a title, the header covers the status bar only. */
  title?: string | ReactElement;
  onBack?: () => void;
  trailing?: ReactNode;
  progress?: ReactNode;
}

export function Header({ title, onBack, trailing, progress }: HeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      {!!title && (
        <View style={[styles.bar, onBack && styles.barWithBack]}>
          {onBack && <IconButton icon="arrow-back" color="accent" label={t("common.back")} onPress={onBack} />}
          <View style={styles.titleArea}>
            {typeof title === "string" ? (
              <Text variant="header" color="onHeader" role="heading">
                {title}
              </Text>
            ) : (
              title
            )}
            {trailing}
          </View>
        </View>
      )}
      {progress}
    </View>
  );
}

/** A title that wraps within the space that the header's trailing element leaves. */
export function HeaderTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <View style={useStyles().title}>
      <Text variant="header" color="onHeader" role="heading">
        {title}
      </Text>
      {!!subtitle && (
        <Text variant="caption" color="onHeaderSecondary">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

/** A raised area on the header's colour. */
export function HeaderPanel({ children, isCompact }: { children: ReactNode; isCompact?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.panel, isCompact && styles.compactPanel]}>{children}</View>;
}

const useStyles = createStyles((palette) => ({
  header: { backgroundColor: palette.header },
  bar: { minHeight: SIZES.control, flexDirection: "row", alignItems: "center", paddingHorizontal: SPACING.lg },
  barWithBack: { paddingLeft: SPACING.xs },
  titleArea: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  panel: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.md,
    backgroundColor: palette.headerRaised,
  },
  compactPanel: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    marginVertical: SPACING.xs + 1,
    gap: SPACING.xs,
  },
}));
