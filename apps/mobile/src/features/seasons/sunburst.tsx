import { useColors, useEntranceProgress } from "@remontada/ui";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Defs, Path, RadialGradient, Stop } from "react-native-svg";

const RADIUS = 210;
const RAY_COUNT = 14;
const DURATION_MS = 2200;

function formatRimPoint(angle: number): string {
  return `${RADIUS * (1 + Math.sin(angle))} ${RADIUS * (1 - Math.cos(angle))}`;
}

/** One triangle per ray, with gaps of the same width. */
const RAY_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const rayAngle = Math.PI / RAY_COUNT;
  const startAngle = (2 * index - 0.5) * rayAngle;
  return `M${RADIUS} ${RADIUS}L${formatRimPoint(startAngle)}L${formatRimPoint(startAngle + rayAngle)}Z`;
}).join("");

/** Rays that open out from the centre of a positioned parent. An ancestor must clip them. */
export function Sunburst(): ReactElement {
  const { onHeroMuted } = useColors();
  const progress = useEntranceProgress(DURATION_MS);
  const entranceStyle = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${(progress.get() - 1) * 60}deg` }],
  }));

  return (
    <Animated.View aria-hidden style={[styles.layer, entranceStyle]}>
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        <Defs>
          <RadialGradient
            id="sunburst"
            cx={RADIUS}
            cy={RADIUS}
            r={RADIUS}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0.2} stopColor={onHeroMuted} stopOpacity={0.26} />
            <Stop offset={0.5} stopColor={onHeroMuted} stopOpacity={0.08} />
            <Stop offset={1} stopColor={onHeroMuted} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Path d={RAY_PATH} fill="url(#sunburst)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    top: "50%",
    left: "50%",
    marginTop: -RADIUS,
    marginLeft: -RADIUS,
    pointerEvents: "none",
  },
});
