import { type ReactElement, useEffect, useRef, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { Text, type TextProps } from "../primitives/text";
import { durations } from "../theme/metrics";

const STEP_COUNT = 20;

type CountingNumberProps = Omit<TextProps, "children"> & {
  value: number;
  /** Where the first count starts. By default the first value appears at once. */
  initialValue?: number;
};

/** An integer that counts to each new value. */
export function CountingNumber({
  value,
  initialValue = value,
  ...textProps
}: CountingNumberProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const [displayedValue, setDisplayedValue] = useState(initialValue);
  const displayedValueRef = useRef(initialValue);

  useEffect(() => {
    const startValue = displayedValueRef.current;
    if (isMotionReduced || startValue === value) {
      return undefined;
    }
    let step = 0;
    const interval = setInterval(() => {
      step += 1;
      const easedProgress = 1 - (1 - step / STEP_COUNT) ** 2;
      displayedValueRef.current = Math.round(startValue + (value - startValue) * easedProgress);
      setDisplayedValue(displayedValueRef.current);
      if (step === STEP_COUNT) {
        clearInterval(interval);
      }
    }, durations.emphasis / STEP_COUNT);
    return () => clearInterval(interval);
  }, [value, isMotionReduced]);

  return <Text {...textProps}>{isMotionReduced ? value : displayedValue}</Text>;
}
