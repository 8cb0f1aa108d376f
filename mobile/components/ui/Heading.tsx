import type { ReactElement } from "react";

import { Column } from "./Layout";
import { Text } from "./Text";

export function Heading({ title, text }: { title: string; text?: string }): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="question" role="heading">
        {title}
      </Text>
      {!!text && <Text color="textSecondary">{text}</Text>}
    </Column>
  );
}

interface HeroHeadingProps {
  label: string;
  title: string;
  isFigure?: boolean;
  isNegative?: boolean;
}

export function HeroHeading({ label, title, isFigure, isNegative }: HeroHeadingProps): ReactElement {
  return (
    <Column gap="xs">
      <Text variant="label" color="accent">
        {label}
      </Text>
      <Text variant={isFigure ? "hero" : "question"} color={isNegative ? "onHeaderError" : "onHeader"} role="heading">
        {title}
      </Text>
    </Column>
  );
}

/** Explains the control above it. */
export function Hint({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary">
      {text}
    </Text>
  );
}

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" align="center">
      {text}
    </Text>
  );
}
