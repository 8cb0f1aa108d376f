import type { ReactElement, ReactNode } from "react";
import { View, type FlexStyle } from "react-native";

import { SPACING, type SpacingName } from "@/lib/theme/tokens";

interface LayoutProps {
  gap?: SpacingName;
  padding?: SpacingName;
  align?: FlexStyle["alignItems"];
  justify?: FlexStyle["justifyContent"];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  /** Shrinks in a row whose width follows its content. */
  isShrinking?: boolean;
  maxWidth?: `${number}%`;
  children?: ReactNode;
}

function createLayoutStyle({
  gap = "none",
  padding = "none",
  align,
  justify,
  isFlexible,
  isShrinking,
  maxWidth,
}: LayoutProps): FlexStyle {
  return {
    gap: SPACING[gap],
    padding: SPACING[padding],
    alignItems: align,
    justifyContent: justify,
    maxWidth,
    ...(isFlexible && { flex: 1 }),
    ...(isShrinking && { flexShrink: 1 }),
  };
}

export function Column(props: LayoutProps): ReactElement {
  return <View style={createLayoutStyle(props)}>{props.children}</View>;
}

export function Row({ isWrapping, ...props }: LayoutProps & { isWrapping?: boolean }): ReactElement {
  const style = createLayoutStyle({ gap: "md", align: "center", ...props });
  return (
    <View style={[style, { flexDirection: "row" }, isWrapping && { flexWrap: "wrap", rowGap: SPACING.xs }]}>
      {props.children}
    </View>
  );
}
