import type { ReactElement } from "react";

import { Row, Text } from "@/components/ui";

/** A single reason has no bullet. */
export function ReasonList({ texts }: { texts: string[] }): ReactElement[] {
  return texts.map((text) => (
    <Row key={text} gap="sm" align="flex-start">
      {texts.length > 1 && (
        <Text variant="caption" aria-hidden>
          •
        </Text>
      )}
      <Text variant="caption" isFlexible>
        {text}
      </Text>
    </Row>
  ));
}
