import type { ReactElement } from "react";

import { Icon } from "./Icon";
import { Column, Row } from "./Layout";
import { Text } from "./Text";

export function CheckList({ items }: { items: string[] }): ReactElement {
  return (
    <Column gap="sm">
      {items.map((item) => (
        <Row key={item} gap="sm" align="flex-start">
          <Icon name="checkmark" color="success" />
          <Text isFlexible>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}
