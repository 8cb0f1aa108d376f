import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import Svg, { Circle, G, Path, Rect } from "react-native-svg";

import { usePalette } from "@/lib/theme/theme";

import { MIN_FULL_SIZE_HEIGHT, SYMBOL_PATHS } from "./Illustration";

/** A wage statement, a question and a refund, for the header's colour. A short window leaves it out. */
export function HeroIllustration(): ReactElement | null {
  const { accent, onAccent, onHeader, onHeaderSecondary, headerRaised, headerBar } = usePalette();
  if (useWindowDimensions().height < MIN_FULL_SIZE_HEIGHT) return null;
  return (
    <Svg width="100%" height={140} viewBox="0 0 358 140" preserveAspectRatio="xMinYMid" aria-hidden>
      <Path d="M1 30V16h14M87 16h14v14M101 110v14H87M15 124H1v-14" fill="none" stroke={accent} strokeWidth={2} />
      <Rect x={11} y={26} width={80} height={88} fill={headerRaised} />
      <Rect x={21} y={37} width={32} height={7} fill={onHeaderSecondary} />
      <Path
        d="M21 57h36M67 57h14M21 71h36M67 71h14M21 85h36M67 85h14M21 99h36M67 99h14"
        stroke={headerBar}
        strokeWidth={4}
      />

      <Rect x={116} width={126} height={140} fill={onHeader} />
      <Rect x={116} width={82} height={4} fill={accent} />
      <Path d="M128 23h92M128 37h56" stroke={onAccent} strokeWidth={8} />
      <Rect x={128} y={56} width={102} height={32} fill={accent} />
      <Path d="M138 72h48" stroke={onAccent} strokeWidth={5} />
      <Path d="M205 72l5 5 10-11" fill="none" stroke={onAccent} strokeWidth={3} />
      <Rect x={128.5} y={96.5} width={101} height={31} fill="none" stroke={onHeaderSecondary} />
      <Path d="M138 112h60" stroke={onHeaderSecondary} strokeWidth={5} />

      <Path d="M258 124v-18h28v18zM294 124V90h28v34z" fill={headerRaised} />
      <Rect x={330} y={68} width={28} height={56} fill={headerBar} />
      <G transform="translate(162 -74)">
        <Circle cx={128} cy={122} r={30} fill={accent} />
        <Path d={SYMBOL_PATHS.euro} fill="none" stroke={onAccent} strokeWidth={4} />
      </G>
    </Svg>
  );
}
