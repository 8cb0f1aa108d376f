import { useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

const FRAME_COUNT = 12;
const FRAME_INTERVAL_MS = 30;

/** Returns a whole number that counts to targetValue whenever that changes. */
export function useCountingValue(targetValue: number): number {
  const isMotionReduced = useReducedMotion();
  const [value, setValue] = useState(targetValue);
  const previousTargetRef = useRef(targetValue);

  useEffect(() => {
    const startValue = previousTargetRef.current;
    previousTargetRef.current = targetValue;
    if (startValue === targetValue || isMotionReduced) return;
    let frameIndex = 0;
    const timer = setInterval(() => {
      frameIndex += 1;
      setValue(Math.round(startValue + ((targetValue - startValue) * frameIndex) / FRAME_COUNT));
      if (frameIndex === FRAME_COUNT) clearInterval(timer);
    }, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [targetValue, isMotionReduced]);

  return isMotionReduced ? targetValue : value;
}
