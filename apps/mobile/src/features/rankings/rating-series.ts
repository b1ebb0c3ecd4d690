import type { RatingPoint } from "@remontada/api-client";

const MIN_AXIS_STEP = 10;
const MAX_SECTION_COUNT = 4;
const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const WEEKS_PER_MONTH = 52 / 12;

interface RatingAxis {
  minimum: number;
  step: number;
  sectionCount: number;
}

interface RatingTrend {
  delta: number;
  unit: "matches" | "weeks" | "months";
  count: number;
}

/** Returns the rating before the first match and after each one, so one match draws a line. */
export function getRatingSeries(points: readonly RatingPoint[]): number[] {
  return points.flatMap(({ rating, delta }, index) =>
    index === 0 ? [rating - delta, rating] : [rating],
  );
}

/** Returns the finest axis with round labels that contains every rating. */
export function getRatingAxis(ratings: readonly number[]): RatingAxis {
  const lowest = Math.min(...ratings);
  const highest = Math.max(...ratings);

  for (let step = MIN_AXIS_STEP; ; step += step < 50 ? MIN_AXIS_STEP : 50) {
    const minimum = Math.floor(lowest / step) * step;
    const sectionCount = Math.max(1, Math.ceil((highest - minimum) / step));
    if (sectionCount <= MAX_SECTION_COUNT) {
      return { minimum, step, sectionCount };
    }
  }
}

/** Returns the change over `points`, and their span in the unit that reads best. */
export function getRatingTrend(points: readonly RatingPoint[], now: number): RatingTrend {
  const delta = points.reduce((sum, point) => sum + point.delta, 0);
  const weekCount = points[0] ? (now - Date.parse(points[0].playedAt)) / WEEK_MS : 0;

  if (weekCount < 2) {
    return { delta, unit: "matches", count: points.length };
  }
  if (weekCount < 2 * WEEKS_PER_MONTH) {
    return { delta, unit: "weeks", count: Math.round(weekCount) };
  }
  return { delta, unit: "months", count: Math.round(weekCount / WEEKS_PER_MONTH) };
}
