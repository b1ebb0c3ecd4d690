import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Circle, Polyline } from "react-native-svg";

import { useEntranceProgress } from "../primitives/use-entrance-progress";
import type { ColorName } from "../theme/colors";
import { durations } from "../theme/metrics";
import { useColors } from "../theme/use-colors";

const DOT_RADIUS = 4.5;

interface SparklineProps {
  /** Oldest first. Fewer than two values draw nothing. */
  values: readonly number[];
  width?: number;
  height?: number;
  color?: ColorName;
}

export function Sparkline({
  values,
  width = 130,
  height = 50,
  color = "accent",
}: SparklineProps): ReactElement | null {
  const colors = useColors();
  const progress = useEntranceProgress(durations.emphasis);
  const revealStyle = useAnimatedStyle(() => ({ width: width * progress.get() }));

  const minimum = Math.min(...values);
  const range = Math.max(...values) - minimum;
  const points = values.map((value, index) => ({
    x: DOT_RADIUS + (index / (values.length - 1)) * (width - 2 * DOT_RADIUS),
    y:
      height -
      DOT_RADIUS -
      (range === 0 ? 0.5 : (value - minimum) / range) * (height - 2 * DOT_RADIUS),
  }));
  const lastPoint = points.at(-1);
  if (lastPoint === undefined || points.length < 2) {
    return null;
  }

  return (
    <View aria-hidden style={{ width, height }}>
      <Animated.View style={[{ overflow: "hidden" }, revealStyle]}>
        <Svg width={width} height={height}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={DOT_RADIUS} fill={colors[color]} />
        </Svg>
      </Animated.View>
    </View>
  );
}
