import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";
import { ScrollView } from "react-native";

import { Column, Header, Logo } from "@/components/ui";
import { createStyles } from "@/lib/theme/theme";

import { FailureState } from "./FailureState";

/** Renders in place of AppShell, so it cannot use Screen, which needs the keyboard provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const styles = useStyles();
  return (
    <Column isFlexible>
      <Header title={<Logo />} />
      <ScrollView style={styles.body} contentContainerStyle={styles.content}>
        <FailureState errorCode="unexpected" onRetry={retry} />
      </ScrollView>
    </Column>
  );
}

const useStyles = createStyles((palette) => ({
  body: { backgroundColor: palette.background },
  content: { flexGrow: 1 },
}));
