import type { ReactElement, ReactNode } from "react";

import { useHasLargeText } from "@/lib/hooks/useHasLargeText";

import { Column, Row } from "./Layout";

interface FigureRowProps {
  figure: ReactNode;
  align?: "center" | "flex-start";
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
  /** The label. */
  children: ReactNode;
}

/** A label with its figure at the right edge. With large text, the figure gets a line of its own. */
export function FigureRow({ figure, align = "flex-start", isFlexible, children }: FigureRowProps): ReactElement {
  if (useHasLargeText()) {
    return (
      <Column isFlexible={isFlexible}>
        {children}
        <Column align="flex-end">{figure}</Column>
      </Column>
    );
  }
  return (
    <Row align={align} isFlexible={isFlexible}>
      <Column isFlexible>{children}</Column>
      {figure}
    </Row>
  );
}
