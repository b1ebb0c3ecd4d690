import { durations } from "@remontada/ui";
import type { ReactElement } from "react";
import type { CellRendererProps } from "react-native";
import Animated, { LinearTransition } from "react-native-reanimated";

const ROW_TRANSITION = LinearTransition.duration(durations.emphasis / 2);

/** A list's `CellRendererComponent`: a row slides to its new position when the order changes. */
export function SlidingCell({
  children,
  style,
  onLayout,
}: CellRendererProps<unknown>): ReactElement {
  return (
    <Animated.View layout={ROW_TRANSITION} style={style} onLayout={onLayout}>
      {children}
    </Animated.View>
  );
}
