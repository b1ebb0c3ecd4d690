import type { TFunction } from "i18next";

/** An ISO 8601 string, epoch milliseconds or a date. Each is shown in the device's time zone. */
type Instant = string | number | Date;

export interface DateFormatters {
  /** "19:30" */
  formatTime: (instant: Instant) => string;
  /** "Thu" */
  formatWeekday: (instant: Instant) => string;
  /** "Thu 7 Jan", with the year when it is not the current one. */
  formatDate: (instant: Instant) => string;
  /** "Today", "Tomorrow", "Yesterday" or the date. */
  formatDay: (instant: Instant) => string;
  /** "Today, 19:30" or "Thu 7 Jan, 19:30" */
  formatDateTime: (instant: Instant) => string;
  /** "2 h ago" or "in 2 days" */
  formatRelativeTime: (instant: Instant) => string;
}

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

/** Compares calendar dates, so a daylight-saving day of 23 or 25 hours counts as one. */
function countDaysFromToday(date: Date): number {
  const getDayIndex = (day: Date): number =>
    Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) / DAY_MS;
  return getDayIndex(date) - getDayIndex(new Date());
}

export function createDateFormatters(languageTag: string, t: TFunction): DateFormatters {
  function formatTime(instant: Instant): string {
    return new Date(instant).toLocaleTimeString(languageTag, {
      hour: "2-digit",
      minute: "2-digit",
    });
  }

  function formatWeekday(instant: Instant): string {
    return new Date(instant).toLocaleDateString(languageTag, { weekday: "short" });
  }

  function formatDate(instant: Instant): string {
    const date = new Date(instant);
    const year = date.getFullYear() === new Date().getFullYear() ? undefined : "numeric";
    return `${formatWeekday(date)} ${date.toLocaleDateString(languageTag, { day: "numeric", month: "short", year })}`;
  }

  function formatDay(instant: Instant): string {
    switch (countDaysFromToday(new Date(instant))) {
      case -1:
        return t("common.time.yesterday");
      case 0:
        return t("common.time.today");
      case 1:
        return t("common.time.tomorrow");
      default:
        return formatDate(instant);
    }
  }

  function formatDateTime(instant: Instant): string {
    return `${formatDay(instant)}, ${formatTime(instant)}`;
  }

  function formatDuration(durationMs: number, calendarDayCount: number): string {
    if (durationMs < HOUR_MS) {
      return t("common.time.minutes", { count: Math.floor(durationMs / MINUTE_MS) });
    }
    if (durationMs < DAY_MS) {
      return t("common.time.hours", { count: Math.floor(durationMs / HOUR_MS) });
    }
    return t("common.time.days", { count: Math.max(1, calendarDayCount) });
  }

  // Hermes has no Intl.RelativeTimeFormat.
  function formatRelativeTime(instant: Instant): string {
    const offsetMs = new Date(instant).getTime() - Date.now();
    if (Math.abs(offsetMs) < MINUTE_MS) {
      return t("common.time.now");
    }
    const dayOffset = countDaysFromToday(new Date(instant));
    const duration = formatDuration(Math.abs(offsetMs), Math.abs(dayOffset));
    return t(offsetMs < 0 ? "common.time.past" : "common.time.future", { duration });
  }

  return { formatTime, formatWeekday, formatDate, formatDay, formatDateTime, formatRelativeTime };
}
