export const DAYS_PER_WEEK = 7;
const DEFAULT_START_HOUR = 19;
const MAX_DAYS_AHEAD = 365;
const DAY_MS = 24 * 60 * 60 * 1000;

/** Adds calendar days, so the local time of day holds across a daylight-saving change. */
export function addDays(date: Date, dayCount: number): Date {
  const result = new Date(date);
  result.setDate(result.getDate() + dayCount);
  return result;
}

/** Returns the first Monday 00:00 after `now`, in local time. */
export function getNextWeekStart(now: Date): Date {
  const daysSinceMonday = (now.getDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return new Date(
    now.getFullYear(),
    now.getMonth(),
    now.getDate() + DAYS_PER_WEEK - daysSinceMonday,
  );
}

/** Returns the same weekday and local time one week after `start`, or the first one after `now`. */
export function getNextWeeklyStart(start: Date, now: Date): Date {
  let weekCount = 1;
  while (addDays(start, weekCount * DAYS_PER_WEEK) <= now) {
    weekCount += 1;
  }
  return addDays(start, weekCount * DAYS_PER_WEEK);
}

/** Returns tomorrow evening. */
export function getDefaultStart(now: Date): Date {
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1, DEFAULT_START_HOUR);
}

export function getLatestStart(now: Date): Date {
  return new Date(now.getTime() + MAX_DAYS_AHEAD * DAY_MS);
}
