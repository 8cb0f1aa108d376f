import type { ReactElement } from "react";

import { ChipGroup, Column, Hint, Text } from "@/components/ui";

interface ChipFieldProps<Value> {
  label: string;
  hint?: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChipField<Value extends string>({ hint, ...props }: ChipFieldProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {props.label}
      </Text>
      <ChipGroup {...props} />
      {!!hint && <Hint text={hint} />}
    </Column>
  );
}
