import { useEffect } from "react";
import {
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

/** Runs from 0 to 1 once, after mounting. Starts at 1 under reduced motion. */
export function useEntranceProgress(duration: number): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    progress.set(withTiming(1, { duration, easing: Easing.out(Easing.cubic) }));
  }, [progress, duration]);

  return progress;
}
