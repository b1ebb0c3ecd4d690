import { type ReactElement, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import type { ColorName } from "../theme/colors";
import { durations } from "../theme/metrics";
import { useColors } from "../theme/use-colors";

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** The accessible name. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  fraction,
  label,
  color = "success",
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percentage = Math.round(fraction * 100);
  const width = useSharedValue(percentage);
  const fillStyle = useAnimatedStyle(() => ({ width: `${width.get()}%` }));

  useEffect(() => {
    width.set(withTiming(percentage, { duration: durations.enter }));
  }, [width, percentage]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors[color] }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: 4, overflow: "hidden" } });
