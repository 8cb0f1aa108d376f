import type { ReactElement, ReactNode } from "react";

import { Column } from "./Layout";
import { Text } from "./Text";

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
