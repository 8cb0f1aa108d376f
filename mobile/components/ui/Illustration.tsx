import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import Svg, { Circle, Path, Rect } from "react-native-svg";

import { usePalette } from "@/lib/theme/theme";

// Below this window height, the drawing shrinks so that the action under it stays in view.
export const MIN_FULL_SIZE_HEIGHT = 700;
// Strokes on the coin, centred on (128, 122).
export const SYMBOL_PATHS = {
  euro: "M137 113a12 12 0 1 0 0 18M113 119h17M113 125.5h15",
  check: "M116 122l9 9 16-17",
  clock: "M128 107v16l11 7",
  alert: "M128 107v19M128 131v5",
  message: "M115 111h26v19h-14l-7 6v-6h-5z",
  offline: "M116 110l24 24M140 110l-24 24",
};

export type IllustrationName = keyof typeof SYMBOL_PATHS;

/** A tax form with a coin that shows the state. */
export function Illustration({ name }: { name: IllustrationName }): ReactElement {
  const palette = usePalette();
  const scale = useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT ? 0.6 : 1;
  return (
    <Svg width={160 * scale} height={156 * scale} viewBox="0 0 160 156" aria-hidden>
      <Path d="M6 18l100-14 18 134-100 14z" fill={palette.divider} />
      <Rect x={21} y={4} width={104} height={134} fill={palette.surface} stroke={palette.selected} strokeWidth={2} />
      <Rect x={35} y={20} width={43} height={9} fill={palette.selected} />
      <Path
        d="M35 45h48M94 45h18M35 62h48M94 62h18M35 79h48M94 79h18"
        stroke={palette.inputBorder}
        strokeOpacity={0.45}
        strokeWidth={5}
      />
      <Path d="M35 96h77" stroke={palette.selected} strokeWidth={2} />
      <Circle cx={128} cy={122} r={28} fill={palette.accent} />
      <Path d={SYMBOL_PATHS[name]} fill="none" stroke={palette.onAccent} strokeWidth={4} />
    </Svg>
  );
}
