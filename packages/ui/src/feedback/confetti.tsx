import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from "react-native-reanimated";

import { useEntranceProgress } from "../primitives/use-entrance-progress";
import { useColors } from "../theme/use-colors";

const PARTICLE_COUNT = 32;
const DURATION = 2200;
// Multiples of an irrational number spread the particles evenly, without randomness.
const GOLDEN_RATIO = 1.618034;

interface ParticleProps {
  index: number;
  progress: SharedValue<number>;
}

function Particle({ index, progress }: ParticleProps): ReactElement {
  const colors = useColors();
  const { width } = useWindowDimensions();
  const palette = [colors.accent, colors.primary, colors.gold, colors.bronze];
  const horizontalReach = (((index * GOLDEN_RATIO) % 1) - 0.5) * width * 1.1;
  const launchHeight = 120 + ((index * Math.SQRT2) % 1) * 420;
  const isBall = index % 4 === 0;

  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    return {
      opacity: interpolate(time, [0, 0.05, 0.85, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: horizontalReach * time },
        { translateY: 520 * time ** 3 - launchHeight * time },
        { rotate: `${time * (360 + index * 25)}deg` },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.particle,
        isBall && styles.ball,
        { backgroundColor: palette[index % palette.length] },
        flightStyle,
      ]}
    />
  );
}

/** One short burst over its parent when it mounts; change `key` to repeat it. Nothing under reduced motion. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useEntranceProgress(DURATION);
  if (isMotionReduced) {
    return null;
  }
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      {Array.from({ length: PARTICLE_COUNT }, (_, index) => (
        <Particle key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { overflow: "hidden", pointerEvents: "none" },
  particle: {
    position: "absolute",
    top: "24%",
    left: "50%",
    width: 7,
    height: 13,
    borderRadius: 2,
  },
  ball: { width: 13, borderRadius: 7 },
});
