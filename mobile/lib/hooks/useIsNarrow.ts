import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 370;

/** True on a small phone or with large text, where what stands side by side has to be stacked. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
