import { Children, type ReactElement, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { Column, Row } from "./Layout";

const MIN_TWO_COLUMN_WIDTH = 300;

/** Two columns of equal width, or one where large text leaves too little room. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;
  const cells = Children.toArray(children);
  return (
    <Column gap="sm">
      {Array.from({ length: Math.ceil(cells.length / columnCount) }, (_, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <Row key={columnIndex} align="stretch" isFlexible>
              {cells[rowIndex * columnCount + columnIndex]}
            </Row>
          ))}
        </Row>
      ))}
    </Column>
  );
}
