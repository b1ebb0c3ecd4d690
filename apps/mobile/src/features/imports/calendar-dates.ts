import type { ImportPreview } from "@remontada/api-client";

/** Reads "2026-03-17" in the device's time zone. Without a time, `Date` would read it as UTC. */
export function parseCalendarDate(text: string): Date {
  return new Date(`${text}T12:00:00`);
}

/** Returns the device's calendar date of `date`, as "2026-03-17". */
export function formatCalendarDate(date: Date): string {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 10);
}

/** Returns "2026" or "2025–2026", or null while the file's dates are unknown. */
export function formatYearRange({ firstPlayedOn, lastPlayedOn }: ImportPreview): string | null {
  if (firstPlayedOn === null || lastPlayedOn === null) {
    return null;
  }
  return [...new Set([firstPlayedOn.slice(0, 4), lastPlayedOn.slice(0, 4)])].join("–");
}
