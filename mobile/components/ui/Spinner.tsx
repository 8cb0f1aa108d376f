import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native-paper";

import { usePalette } from "@/lib/theme/theme";
import type { ColorName } from "@/lib/theme/tokens";

export function Spinner({ label, color = "accentText" }: { label: string; color?: ColorName }): ReactElement {
  return <ActivityIndicator aria-label={label} color={usePalette()[color]} />;
}
