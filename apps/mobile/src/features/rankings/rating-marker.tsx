import { YStack } from "@remontada/ui";
import type { ReactElement } from "react";

import { PLOT_HEIGHT, PLOT_TOP } from "./rating-plot";

const DOT_SIZE = 13;

interface RatingMarkerProps {
  x: number;
  /** The rating's position on the axis, from 0 at the bottom to 1 at the top. */
  heightFraction: number;
  hasGuideLine: boolean;
}

export function RatingMarker({ x, heightFraction, hasGuideLine }: RatingMarkerProps): ReactElement {
  return (
    <YStack
      position="absolute"
      top={PLOT_TOP}
      left={x - DOT_SIZE / 2}
      width={DOT_SIZE}
      height={PLOT_HEIGHT}
      alignItems="center"
    >
      {hasGuideLine && <YStack flex={1} width={1} backgroundColor="$primary" />}
      <YStack
        position="absolute"
        top={(1 - heightFraction) * PLOT_HEIGHT - DOT_SIZE / 2}
        width={DOT_SIZE}
        height={DOT_SIZE}
        borderRadius="$pill"
        borderWidth={2}
        borderColor="$surface"
        backgroundColor="$primary"
      />
    </YStack>
  );
}
