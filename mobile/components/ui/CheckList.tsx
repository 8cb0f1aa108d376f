import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export function CheckList({ items, isOnHeader }: { items: string[]; isOnHeader?: boolean }): ReactElement {
  return (
    <Column gap="sm">
      {items.map((item) => (
        <Row key={item} gap="sm" align="flex-start">
          <Icon name="checkmark" color={isOnHeader ? "accent" : "success"} />
          <Text color={isOnHeader ? "onHeaderSecondary" : "text"} isFlexible>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
