import type { RatingPoint } from "@remontada/api-client";
import { formatSignedNumber, Text, XStack } from "@remontada/ui";
import { type ReactElement, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";

import { useFormatters } from "../../hooks/use-formatters";
import { RatingMarker } from "./rating-marker";
import { AXIS_WIDTH, PLOT_HEIGHT, PLOT_TOP, RatingPlot } from "./rating-plot";
import { getRatingAxis, getRatingSeries } from "./rating-series";

export const CHART_HEIGHT = PLOT_TOP + PLOT_HEIGHT + 22;
/** Leaves room for the marker of the last point. */
const END_MARGIN = 6;
const ADJUST_ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/** The dates of the first, middle and last match, without repeats. */
function DateAxis({ points }: { points: RatingPoint[] }): ReactElement {
  const { languageTag } = useFormatters();
  const labelledPoints = [points[0], points[Math.floor((points.length - 1) / 2)], points.at(-1)];
  const labels = new Set(
    labelledPoints.map(
      (point) =>
        point &&
        new Date(point.playedAt).toLocaleDateString(languageTag, {
          day: "numeric",
          month: "short",
        }),
    ),
  );

  return (
    <XStack
      position="absolute"
      left={AXIS_WIDTH}
      right={0}
      bottom={0}
      justifyContent={labels.size > 1 ? "space-between" : "flex-end"}
    >
      {[...labels].map((label) => (
        <Text
          key={label}
          variant="caption"
          fontSize={10}
          color="$muted"
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
      ))}
    </XStack>
  );
}

interface RatingChartProps {
  /** At least one, oldest first. */
  points: RatingPoint[];
  selectedPoint: RatingPoint | undefined;
  /** Receives undefined when a touch turns into a scroll. */
  onSelect: (point: RatingPoint | undefined) => void;
}

/** A touch or a drag selects the nearest match. Screen readers step through the matches. */
export function RatingChart({ points, selectedPoint, onSelect }: RatingChartProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const [chartWidth, setChartWidth] = useState(0);
  const ratings = useMemo(() => getRatingSeries(points), [points]);
  const axis = getRatingAxis(ratings);
  const plotWidth = chartWidth - AXIS_WIDTH - END_MARGIN;
  // Index 0 of the series is the rating before the first match.
  const seriesIndex = selectedPoint ? points.indexOf(selectedPoint) + 1 : points.length;
  const markedPoint = points[seriesIndex - 1];

  function selectSeriesIndex(index: number): void {
    onSelect(points[Math.min(Math.max(index, 1), points.length) - 1]);
  }

  function selectTouchedPoint({ nativeEvent }: GestureResponderEvent): void {
    selectSeriesIndex(
      Math.round(((nativeEvent.locationX - AXIS_WIDTH) / plotWidth) * points.length),
    );
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={t("rankings.history.summary", {
        count: points.length,
        first: ratings[0],
        last: ratings.at(-1),
        highest: Math.max(...ratings),
        lowest: Math.min(...ratings),
      })}
      aria-valuemin={1}
      aria-valuemax={points.length}
      aria-valuenow={seriesIndex}
      aria-valuetext={
        markedPoint &&
        t("rankings.history.point", {
          date: formatDay(markedPoint.playedAt),
          rating: markedPoint.rating,
          delta: formatSignedNumber(markedPoint.delta),
        })
      }
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        selectSeriesIndex(seriesIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
      }
      // The library's own pointer never yields the gesture, which would block the list's scrolling.
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedPoint}
      onResponderMove={selectTouchedPoint}
      onResponderTerminate={() => onSelect(undefined)}
      onLayout={({ nativeEvent }) => setChartWidth(nativeEvent.layout.width)}
      style={styles.chart}
    >
      {plotWidth > 0 && markedPoint && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.drawing]}>
          {/* The library animates to the width that it had when it mounted. */}
          <RatingPlot key={`${plotWidth}:${points.length}`} ratings={ratings} width={plotWidth} />
          <DateAxis points={points} />
          <RatingMarker
            x={AXIS_WIDTH + (seriesIndex / points.length) * plotWidth}
            heightFraction={(markedPoint.rating - axis.minimum) / (axis.step * axis.sectionCount)}
            hasGuideLine={selectedPoint !== undefined}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // With "box-only", `locationX` is relative to the chart instead of a touched child.
  chart: { height: CHART_HEIGHT, pointerEvents: "box-only" },
  drawing: { paddingTop: PLOT_TOP, overflow: "hidden", pointerEvents: "none" },
});
