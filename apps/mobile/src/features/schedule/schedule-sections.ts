import { addDays, DAYS_PER_WEEK, getNextWeekStart } from "./schedule-dates";
import { hasStarted, type ScheduledMatch } from "./scheduled-match";

/** In display order. Further pages hold later matches, so they only extend the list's end. */
const SECTIONS = ["thisWeek", "awaitingResult", "nextWeek", "later"] as const;

export type ScheduleSection = (typeof SECTIONS)[number];

export interface ScheduleRow {
  match: ScheduledMatch;
  /** Set on the first row of each section. */
  heading: ScheduleSection | null;
}

function getSection(match: ScheduledMatch, now: Date): ScheduleSection {
  if (hasStarted(match, now)) {
    return "awaitingResult";
  }
  const start = new Date(match.scheduledAt);
  const nextWeekStart = getNextWeekStart(now);
  if (start < nextWeekStart) {
    return "thisWeek";
  }
  return start < addDays(nextWeekStart, DAYS_PER_WEEK) ? "nextWeek" : "later";
}

/** Groups `matches` into sections, keeping their order within each. */
export function buildScheduleRows(matches: readonly ScheduledMatch[], now: Date): ScheduleRow[] {
  return SECTIONS.flatMap((section) =>
    matches
      .filter((match) => getSection(match, now) === section)
      .map((match, index) => ({ match, heading: index === 0 ? section : null })),
  );
}
