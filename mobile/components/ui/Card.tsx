import { Children, Fragment, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { createStyles } from "@/lib/theme/theme";
import { SPACING } from "@/lib/theme/tokens";

import { Column } from "./Layout";
import { Text } from "./Text";

export function Card({ children, isMarked }: { children: ReactNode; isMarked?: boolean }): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.card, isMarked && [styles.marker, styles.marked]]}>{children}</View>;
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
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

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}

export function Inset({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().inset}>{children}</View>;
}

const useStyles = createStyles((palette) => ({
  surface: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.divider },
  card: { padding: SPACING.lg, gap: SPACING.md },
  marker: { borderLeftWidth: SPACING.xs, borderLeftColor: palette.accent },
  marked: { paddingVertical: SPACING.md },
  divider: { height: 1, backgroundColor: palette.divider },
  inset: {
    backgroundColor: palette.background,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    gap: SPACING.sm,
  },
}));
