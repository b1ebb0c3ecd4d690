import { useEntranceProgress } from "@remontada/ui";
import type { ReactElement, ReactNode } from "react";
import Animated, { interpolate, useAnimatedStyle } from "react-native-reanimated";

const DURATION_MS = 1600;
// The progress eases out, so the late keyframes are close together in value but not in time.
const KEYFRAME_PROGRESS = [0, 0.5, 0.72, 0.86, 0.93, 0.97];
const KEYFRAME_OFFSETS = [-56, 0, -16, 0, -5, 0];

/** Drops its content into position with two bounces, once. Static under reduced motion. */
export function DropIn({ children }: { children: ReactNode }): ReactElement {
  const progress = useEntranceProgress(DURATION_MS);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.3], [0, 1], "clamp"),
    transform: [
      { translateY: interpolate(progress.get(), KEYFRAME_PROGRESS, KEYFRAME_OFFSETS, "clamp") },
    ],
  }));

  return <Animated.View style={style}>{children}</Animated.View>;
}
