import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";

import type { DeviceServices } from "@/lib/device/types";

import { AppProviders } from "./AppProviders";

const routeContext = require.context("../../app", true, /\.tsx$/);

export function AppRoot({ services, apiUrl }: { services: DeviceServices; apiUrl: string }): ReactElement {
  return (
    <AppProviders services={services} apiUrl={apiUrl}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
