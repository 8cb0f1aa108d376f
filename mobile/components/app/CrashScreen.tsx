import type { ErrorBoundaryProps } from "expo-router";
import type { ReactElement } from "react";

import { Column, Header, Logo } from "@/components/ui";

import { FailureState } from "./FailureState";

/** Renders in place of AppShell, so it cannot use Screen, which needs the keyboard provider. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Column isFlexible>
      <Header title={<Logo />} />
      <FailureState errorCode="unexpected" onRetry={retry} />
    </Column>
  );
}
