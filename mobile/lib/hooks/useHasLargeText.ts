import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 280;

/** True at font sizes at which a long German word needs a whole line: from 140% on a phone of 390 points. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
