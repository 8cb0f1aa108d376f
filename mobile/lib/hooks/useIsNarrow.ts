import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone or with large text, where a row has to become a column. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
