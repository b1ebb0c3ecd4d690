import { styled } from "@tamagui/core";
import { XStack, YStack } from "@tamagui/stacks";
import { type ReactElement, type ReactNode, useEffect } from "react";
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

import { ListGroup } from "../lists/list-group";
import { durations, spacing } from "../theme/metrics";
import { useUiContext } from "../theme/ui-context";

const TITLE_WIDTHS = ["72%", "58%", "82%", "66%"] as const;

/** One grey block. Place blocks inside a `SkeletonGroup`. */
export const Skeleton = styled(YStack, {
  height: 12,
  borderRadius: 10,
  backgroundColor: "$surfaceVariant",
});

/** Pulses its children and announces them once as loading. */
export function SkeletonGroup({ children }: { children: ReactNode }): ReactElement {
  const { labels } = useUiContext();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(withRepeat(withTiming(0.55, { duration: durations.emphasis }), -1, true));
    }
    return () => cancelAnimation(opacity);
  }, [opacity, isMotionReduced]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={labels.loading}
      aria-busy
      style={[{ gap: spacing.card }, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonRowsProps {
  rowCount?: number;
  hasRank?: boolean;
  leading?: "avatar" | "tile";
}

/** The shape of a `ListGroup`. Place it inside a `SkeletonGroup`. */
export function SkeletonRows({
  rowCount = 6,
  hasRank = false,
  leading = "avatar",
}: SkeletonRowsProps): ReactElement {
  return (
    <ListGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <XStack key={index} paddingHorizontal={14} paddingVertical={9} gap={12} alignItems="center">
          {hasRank && <Skeleton width={22} height={16} />}
          {leading === "avatar" ? (
            <Skeleton width={36} height={36} borderRadius="$pill" />
          ) : (
            <Skeleton width={44} height={44} borderRadius="$field" />
          )}
          <YStack flex={1} gap={6}>
            <Skeleton width={TITLE_WIDTHS[index % TITLE_WIDTHS.length]} />
            <Skeleton width="40%" height={9} />
          </YStack>
          <Skeleton width={44} height={16} />
        </XStack>
      ))}
    </ListGroup>
  );
}
