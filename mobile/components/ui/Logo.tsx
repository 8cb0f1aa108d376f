import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";

import { usePalette } from "@/lib/theme/theme";

import { Row } from "./Layout";
import { Text } from "./Text";

const PRODUCT_NAME = "Erstatto";
const MARK_SIZE = 26;
// An E with the two strokes of the euro sign, as in assets/logo.svg.
const MARK_PATH = "M10 6h15v4H14v2.5h8v2.75h-8v1.5h8v2.75h-8V22h11v4H10v-6.5H6v-2.75h4v-1.5H6V12.5h4z";

export function Logo(): ReactElement {
  const palette = usePalette();
  return (
    <Row>
      <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 32 32" aria-hidden>
        <Rect width={32} height={32} fill={palette.accent} />
        <Path d={MARK_PATH} fill={palette.onAccent} />
      </Svg>
      <Text variant="header" color="onHeader" role="heading">
        {PRODUCT_NAME}
      </Text>
    </Row>
  );
}
