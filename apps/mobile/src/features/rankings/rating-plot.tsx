import { durations, fontFamilies, useColors } from "@remontada/ui";
import { memo, type ReactElement } from "react";
import { LineChart } from "react-native-gifted-charts";
import { useReducedMotion } from "react-native-reanimated";

import { getRatingAxis } from "./rating-series";

export const AXIS_WIDTH = 36;
export const PLOT_HEIGHT = 108;
/** Room above the highest rule for its label. */
export const PLOT_TOP = 10;

interface RatingPlotProps {
  ratings: number[];
  /** The distance between the first and the last point. */
  width: number;
}

/** Memoised: dragging across the chart moves only the marker above it. */
export const RatingPlot = memo(function RatingPlot({
  ratings,
  width,
}: RatingPlotProps): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const { minimum, step, sectionCount } = getRatingAxis(ratings);

  return (
    <LineChart
      data={ratings.map((rating) => ({ value: rating - minimum }))}
      width={width}
      height={PLOT_HEIGHT}
      spacing={width / (ratings.length - 1)}
      initialSpacing={0}
      endSpacing={0}
      disableScroll
      isAnimated={!isMotionReduced}
      animationDuration={durations.emphasis}
      color={colors.primary}
      thickness={2.5}
      strokeLinecap="round"
      hideDataPoints
      areaChart
      startFillColor={colors.primary}
      endFillColor={colors.primary}
      startOpacity={0.22}
      endOpacity={0.04}
      maxValue={step * sectionCount}
      noOfSections={sectionCount}
      yAxisLabelTexts={Array.from({ length: sectionCount + 1 }, (_, index) =>
        String(minimum + index * step),
      )}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisExtraHeight={0}
      yAxisThickness={0}
      yAxisTextStyle={{ color: colors.muted, fontFamily: fontFamilies.medium, fontSize: 10 }}
      rulesType="solid"
      rulesColor={colors.border}
      xAxisColor={colors.border}
    />
  );
});
