import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SPACING } from "@/lib/theme/tokens";

import { Illustration, type IllustrationName } from "./Illustration";
import { Column } from "./Layout";
import { Text } from "./Text";

interface EmptyStateProps {
  /** A search without a match has none, so that its text stays in view above the keyboard. */
  illustration?: IllustrationName;
  title: string;
  text: string;
  /** The actions. */
  children?: ReactNode;
}

export function EmptyState({ illustration, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {illustration && (
        <Column align="center">
          <Illustration name={illustration} />
        </Column>
      )}
      <Column gap="sm">
        <Text variant="question" align="center" role="heading">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {text}
        </Text>
      </Column>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: "center", gap: SPACING.xl, padding: SPACING.lg },
});
