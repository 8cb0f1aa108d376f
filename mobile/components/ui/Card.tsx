import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { Divider as PaperDivider } from "react-native-paper";

import { createStyles } from "@/lib/theme/theme";
import { SIZES, SPACING } from "@/lib/theme/tokens";

export function Card({ children, isMarked }: { children: ReactNode; isMarked?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.card, isMarked && [styles.marker, styles.marked]]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <PaperDivider bold />;
}

interface ListProps {
  children: ReactNode;
  isDivided?: boolean;
  isMarked?: boolean;
}

/** Rows on one surface. With isDivided, the default, a hairline separates them. */
export function List({ children, isDivided = true, isMarked }: ListProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isMarked && styles.marker]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={(child as ReactElement).key}>
          {isDivided && index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** A row of a virtualized list. Consecutive cells have the appearance of a List. */
export function ListCell({ isFirst, children }: { isFirst: boolean; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, !isFirst && styles.followingCell]}>{children}</View>;
}

export function Inset({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().inset}>{children}</View>;
}

const useStyles = createStyles((palette) => ({
  surface: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.divider },
  card: { padding: SPACING.lg, gap: SPACING.md },
  marker: { borderLeftWidth: SIZES.marker, borderLeftColor: palette.accent },
  marked: { paddingVertical: SPACING.md },
  followingCell: { borderTopWidth: 0 },
  inset: {
    backgroundColor: palette.background,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    gap: SPACING.sm,
  },
}));
